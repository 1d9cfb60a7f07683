package account_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

// backUpAccounts copies the account tables and returns the function that restores them.
func backUpAccounts(t *testing.T, server *apptest.Server) (restoreBackup func()) {
	t.Helper()
	require.NoError(t, server.DB.Exec("CREATE TABLE users_backup AS TABLE users; CREATE TABLE sessions_backup AS TABLE sessions").Error)
	return func() {
		require.NoError(t, server.DB.Exec(`
			DELETE FROM users; DELETE FROM deleted_users;
			INSERT INTO users TABLE users_backup; INSERT INTO sessions TABLE sessions_backup`).Error)
		require.NoError(t, server.App.Accounts.ApplyTombstones(t.Context()))
	}
}

func TestApplyTombstones_RevokesOnlySessionThatSignedOutAfterBackup(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	signedOut, otherDevice := server.SignIn(signInEmail), server.SignIn(signInEmail)
	restoreBackup := backUpAccounts(t, server)
	signedOut.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	restoreBackup()

	signedOut.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	otherDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestApplyTombstones_DeletesAccountsCreatedBeforeAndAfterBackup(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	earlier := server.SignIn(signInEmail)
	restoreBackup := backUpAccounts(t, server)
	later := server.SignIn("later@example.com")
	earlier.Delete("/me").RequireStatus(http.StatusNoContent)
	later.Delete("/me").RequireStatus(http.StatusNoContent)

	restoreBackup()

	earlier.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
	later.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestApplyTombstones_WritesTombstoneThatDeletionCouldNotWrite(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client, directory := server.SignIn(signInEmail), server.App.Accounts.TombstoneDirectory
	client.Get("/me") // Every instance has started.
	require.NoError(t, os.WriteFile(directory, nil, 0o644))
	client.Delete("/me").RequireStatus(http.StatusNoContent)
	require.Contains(t, server.Logs.String(), "tombstone was not written")
	require.NoError(t, os.Remove(directory))

	require.NoError(t, server.App.Accounts.ApplyTombstones(t.Context()))

	assert.FileExists(t, filepath.Join(directory, "users", client.UserID))
}
