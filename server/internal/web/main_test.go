package web_test

import (
	"os"
	"testing"

	"gangway/internal/app/apptest"
)

func TestMain(m *testing.M) {
	os.Exit(apptest.RunWithTemplates(m))
}
