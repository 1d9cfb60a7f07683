package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

func TestEmailSignIn_SendsFiveCodesAmongParallelRequests(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	actual := apptest.CountParallelStatuses(12, func() *apptest.Response { return startSignIn(server) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, actual)
}

func TestEmailSignIn_SendsCodeAgainAtRetryAt(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	expectedRetryAt := server.Clock.Now().Add(time.Hour)
	for range 5 {
		requestCode(server)
		server.Clock.Advance(time.Minute)
	}

	actual := startSignIn(server).RequireError(http.StatusTooManyRequests, "rate_limited")

	require.Equal(t, &expectedRetryAt, actual.RetryAt)
	server.Clock.Set(expectedRetryAt)
	startSignIn(server).RequireStatus(http.StatusNoContent)
}

func TestEmailSignIn_DoesNotCountFailedMailAgainstLimit(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	server.Mail.IsRejecting.Store(true)
	for range 5 {
		startSignIn(server).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}

	server.Mail.IsRejecting.Store(false)

	startSignIn(server).RequireStatus(http.StatusNoContent)
}

// countRateLimitedSignIns sends 10 requests, each with its own X-Forwarded-For address.
func countRateLimitedSignIns(server *apptest.Server) (count int) {
	client := server.NewClient()
	for index := range 10 {
		response := client.WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index)).
			Post("/auth/email/verify", apptest.JSON{"email": signInEmail, "code": "wrong"})
		if response.Status == http.StatusTooManyRequests {
			count++
		}
	}
	return count
}

func TestSignInLimit_IgnoresForwardedForFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apptest.New(t, "SIGN_IN_REQUESTS_PER_HOUR=2")

	assert.Positive(t, countRateLimitedSignIns(server))
}

func TestSignInLimit_CountsForwardedForFromTrustedProxy(t *testing.T) {
	t.Parallel()
	server := apptest.New(t, "SIGN_IN_REQUESTS_PER_HOUR=2", "TRUSTED_PROXIES=127.0.0.0/8")

	assert.Zero(t, countRateLimitedSignIns(server))
}
