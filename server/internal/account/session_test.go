package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

const oneDay = 24 * time.Hour

func TestSession_RejectsForgedToken(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(client.Token, claims)
	require.NoError(t, err)
	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another-secret"),
		jwt.SigningMethodHS512: []byte(apptest.JWTSecret),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		client.WithToken(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestSession_ExpiresAfter270Days(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)

	server.Clock.Advance(270*24*time.Hour - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSession_IsUnauthorizedRatherThanDeletedWhenBackupLacksUser(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)

	require.NoError(t, server.DB.Exec("DELETE FROM users").Error)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeleteSession_RevokesOnlyCallersSession(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	caller, otherDevice := server.SignIn(signInEmail), server.SignIn(signInEmail)

	caller.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	caller.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	otherDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestSync_RenewsTokenAfterOneWeek(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)
	require.Nil(t, server.Sync(client).Token)
	server.Clock.Advance(7 * oneDay)

	renewedToken := server.Sync(client).Token

	require.NotNil(t, renewedToken)
	client.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(269 * oneDay)
	require.NoError(t, server.App.Accounts.PurgeExpired(t.Context()))
	client.WithToken(*renewedToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestPurgeExpired_DeletesOnlyRowsWithoutEffect(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	for range 2 {
		server.Clock.Advance(270 * oneDay)
		code := requestCode(server)
		submitCode(server, "wrong")
		submitCode(server, code)
	}

	require.NoError(t, server.App.Accounts.PurgeExpired(t.Context()))

	for _, table := range []string{"sessions", "sign_in_codes", "failed_sign_ins"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		assert.EqualValues(t, 1, rowCount, table)
	}
}
