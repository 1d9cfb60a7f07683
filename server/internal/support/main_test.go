package support_test

import (
	"os"
	"testing"

	"gangway/internal/app/apptest"
)

const signInEmail = "deniz@example.com"

func TestMain(m *testing.M) {
	os.Exit(apptest.RunWithTemplates(m))
}
