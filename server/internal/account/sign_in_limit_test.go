package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

func newStranger(server *apptest.Server, index int) *apptest.Client {
	return server.NewClient().WithClientIP(fmt.Sprintf("192.0.2.%d", index))
}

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
	require.Equal(t, new(55*60), actual.RetrySeconds)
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

func TestEmailSignIn_SharesLimitAmongVariantsOfOneMailbox(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	actual := map[int]int{}

	for index := range 30 {
		email := fmt.Sprintf([]string{"deniz+%d@gmail.com", "de.niz+%d@googlemail.com"}[index%2], index)
		actual[newStranger(server, index).Post("/auth/email/start", apptest.JSON{"email": email}).Status]++
	}

	assert.Equal(t, map[int]int{http.StatusNoContent: 20, http.StatusTooManyRequests: 10}, actual)
}

func TestEmailSignIn_SucceedsAfterStrangerRequestsFiveCodes(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	for range 6 {
		newStranger(server, 1).Post("/auth/email/start", apptest.JSON{"email": signInEmail})
	}

	submitCode(server, requestCode(server)).RequireStatus(http.StatusOK)
}

func TestEmailSignIn_SendsAccountOneCodeAfterStrangersExhaustMailboxLimit(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	server.SignIn(signInEmail)
	for index := range 20 {
		newStranger(server, index).Post("/auth/email/start", apptest.JSON{"email": strings.Replace(signInEmail, "@", "+tag@", 1)})
	}

	code := requestCode(server)

	startSignIn(server).RequireError(http.StatusTooManyRequests, "rate_limited")
	submitCode(server, code).RequireStatus(http.StatusOK)
}

func TestEmailSignIn_AcceptsCodeOnFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)

	for range 4 {
		submitCode(server, "wrong")
	}

	submitCode(server, code).RequireStatus(http.StatusOK)
}

func TestEmailSignIn_ReportsExhaustedAttemptsUntilNewCodeIsRequested(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)

	apptest.CountParallelStatuses(5, func() *apptest.Response { return submitCode(server, "wrong") })

	submitCode(server, code).RequireError(http.StatusUnauthorized, "code_attempts_exhausted")
	submitCode(server, requestCode(server)).RequireStatus(http.StatusOK)
}

func TestEmailSignIn_AcceptsCodeAfterStrangerExhaustsAttempts(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)

	for range 6 {
		newStranger(server, 1).Post("/auth/email/verify", apptest.JSON{"email": signInEmail, "code": "wrong"})
	}

	submitCode(server, code).RequireStatus(http.StatusOK)
}

func TestEmailSignIn_AcceptsCodeAfterPhoneChangesNetwork(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	body := apptest.JSON{"email": signInEmail, "code": requestCode(server)}

	server.NewClient().WithClientIP("2001:db8::1").Post("/auth/email/verify", body).RequireStatus(http.StatusOK)
}

// guessForOneDay makes every attempt that the limits allow strangerCount clients in 24 hours, with
// five valid codes each hour. It returns how many codes the attempts were compared with.
func guessForOneDay(server *apptest.Server, strangerCount int) (comparisonCount int) {
	for hour := range 24 {
		server.Clock.Advance(time.Hour)
		for codeIndex := range 5 {
			stranger := newStranger(server, (hour*5+codeIndex)%strangerCount)
			stranger.Post("/auth/email/start", apptest.JSON{"email": signInEmail}).RequireStatus(http.StatusNoContent)
			for strings.Contains(string(stranger.Post("/auth/email/verify", apptest.JSON{"email": signInEmail, "code": "wrong"}).Body), "invalid_code") {
				comparisonCount += codeIndex + 1
			}
		}
	}
	return comparisonCount
}

func TestEmailSignIn_KeepsDailyChanceOfGuessingBelowOneInThousand(t *testing.T) {
	t.Parallel()

	comparisonCount := guessForOneDay(apptest.New(t), 120)

	assert.Less(t, float64(comparisonCount)/1_000_000, 0.001)
}

func TestEmailSignIn_SucceedsAfterTenStrangersGuessForOneDay(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	guessForOneDay(server, 10)

	submitCode(server, requestCode(server)).RequireStatus(http.StatusOK)
}
