package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/account"
	"gangway/internal/vectortest"
)

func TestNormalizeCertificateName_MatchesTheSharedVectors(t *testing.T) {
	t.Parallel()
	// Expected is empty for a refused name.
	for _, vector := range vectortest.Load[struct{ Name, Input, Expected string }](t, "certificateName") {
		actual, err := account.NormalizeCertificateName(vector.Input)

		assert.Equal(t, vector.Expected, actual, vector.Name)
		assert.Equal(t, vector.Expected == "", err != nil, vector.Name)
	}
}
