package main

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestMain(m *testing.M) {
	os.Exit(apptest.RunWithTemplates(m))
}

// tryCommand returns what the command writes to both of its outputs.
func tryCommand(t *testing.T, server *apptest.Server, args ...string) (string, error) {
	t.Helper()
	t.Setenv("ADMIN_TOKEN", apptest.AdminToken)
	var output strings.Builder
	root := newRootCommand()
	root.Writer, root.ErrWriter = &output, &output
	err := root.Run(t.Context(), slices.Concat([]string{"support"}, args, []string{"--server", server.URL}))
	return output.String(), err
}

func runCommand(t *testing.T, server *apptest.Server, args ...string) string {
	t.Helper()
	output, err := tryCommand(t, server, args...)
	require.NoError(t, err)
	return output
}

func buildGrantArguments(t *testing.T, fileContent string) []string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "candidates.csv")
	require.NoError(t, os.WriteFile(path, []byte(fileContent), 0o600))
	return []string{"grant", "--tier=gold", "--months=3", "--batch=invoice-17", path}
}

func TestFindLearner_PrintsSubscriptionTestAndCertificate(t *testing.T) {
	server := apptest.NewWithContent(t)
	code := server.EarnCertificate(server.SignIn("deniz@example.com"), "Çağrı Işık").Code

	actual := runCommand(t, server, "find-learner", code)

	assert.Regexp(t, `(?s)deniz@example.com.*premium, active.*en A1, .*100%.*`+code+`, valid, "Çağrı Işık"`, actual)
}

func TestFindLearner_FailsWithoutMatch(t *testing.T) {
	_, err := tryCommand(t, apptest.New(t), "find-learner", "deniz@example.com")

	assert.ErrorContains(t, err, "no learner matches")
}

func TestChangeEmail_MovesAccount(t *testing.T) {
	server := apptest.New(t)
	expected := server.SignIn("old@example.com").UserID

	runCommand(t, server, "change-email", "old@example.com", "new@example.com")

	assert.Equal(t, expected, server.SignIn("new@example.com").UserID)
}

func TestCertificateCommands_PrintUpdatedCertificate(t *testing.T) {
	server := apptest.NewWithContent(t)
	code := server.EarnCertificate(server.SignIn("deniz@example.com"), "Deniz Kya").Code

	assert.Contains(t, runCommand(t, server, "revoke-certificate", code), `revoked, "Deniz Kya"`)
	assert.Contains(t, runCommand(t, server, "correct-certificate", code, "Deniz Kaya"), `revoked, "Deniz Kaya"`)
	assert.Contains(t, runCommand(t, server, "reinstate-certificate", code), `valid, "Deniz Kaya"`)
}

func TestGrant_ReadsSpreadsheetInEachEncoding(t *testing.T) {
	server := apptest.New(t)
	for _, fileEncoding := range []encoding.Encoding{unicode.UTF8, unicode.UTF8BOM, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), charmap.Windows1254} {
		content, err := fileEncoding.NewEncoder().String("cagri@example.com;Çağrı\r\n\r\nece.example.com;Ece\r\n\"Deniz <Deniz@example.com>\"\r\n")
		require.NoError(t, err)

		actual := runCommand(t, server, buildGrantArguments(t, content)...)

		assert.Regexp(t, `(?s):3: skipped.*\ncagri@example.com\tpending.*\ndeniz@example.com\tpending.*0 granted, 2 pending`, actual)
	}
}

func TestGrant_NamesCauseForWorkbook(t *testing.T) {
	_, err := tryCommand(t, apptest.New(t), buildGrantArguments(t, "PK\x03\x04\x14\x00@")...)

	assert.ErrorContains(t, err, "save it as CSV")
}

func TestRevokeGrant_TakesIDThatGrantPrints(t *testing.T) {
	server := apptest.New(t)
	learner := server.SignIn("deniz@example.com")
	grantID := strings.Fields(runCommand(t, server, buildGrantArguments(t, "deniz@example.com")...))[2]

	runCommand(t, server, "revoke-grant", grantID)

	assert.Equal(t, api.EntitlementTierFree, apptest.Decode[api.Entitlement](learner.Get("/billing/entitlement")).Tier)
}
