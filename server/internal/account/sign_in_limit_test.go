package account_test

import (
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
