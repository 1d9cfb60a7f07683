package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

const (
	smallSignInLimit  = "SIGN_IN_REQUESTS_PER_HOUR=2"
	untrustedLoopback = "TRUSTED_PROXIES=10.0.0.0/8"
)

func submitWrongCode(client *apptest.Client) *apptest.Response {
	return client.Post("/auth/email/verify", apptest.JSON{"email": signInEmail, "code": "wrong"})
}

// isLimitReached sends 10 requests whose X-Forwarded-For is headerFormat with the request's index.
func isLimitReached(client *apptest.Client, headerFormat string) (isLimited bool) {
	for index := range 10 {
		isLimited = submitWrongCode(client.WithClientIP(fmt.Sprintf(headerFormat, index))).Status == http.StatusTooManyRequests
	}
	return isLimited
}

func TestSignInLimit_SeparatesClientsBehindPrivateProxyByDefault(t *testing.T) {
	t.Parallel()
	client := apptest.New(t, smallSignInLimit).NewClient()

	require.True(t, isLimitReached(client, "198.51.100.%d, 192.0.2.1"), "a forged first entry must not evade the limit")

	submitWrongCode(client.WithClientIP("192.0.2.2")).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestSignInLimit_IgnoresForwardedForFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	client := apptest.New(t, smallSignInLimit, untrustedLoopback).NewClient()

	assert.True(t, isLimitReached(client, "192.0.2.%d"))
}

func TestSignInLimit_IsCheckedBeforeBody(t *testing.T) {
	t.Parallel()
	client := apptest.New(t, smallSignInLimit, untrustedLoopback).NewClient()
	require.True(t, isLimitReached(client, "192.0.2.%d"))

	client.Post("/auth/email/start", oversizedSettings).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignIn_LogsWarningOnlyIfProxyHidesClient(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		trustedProxies    string
		forwardedFor      string
		isWarningExpected bool
	}{
		"trusted proxy":         {"TRUSTED_PROXIES=", "192.0.2.1", false},
		"untrusted proxy":       {untrustedLoopback, "192.0.2.1", true},
		"untrusted outer proxy": {"TRUSTED_PROXIES=", "192.0.2.1, 198.51.100.1", true},
		"missing header":        {"TRUSTED_PROXIES=", "", true},
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.New(t, testCase.trustedProxies)

			submitWrongCode(server.NewClient().WithClientIP(testCase.forwardedFor))

			assert.Equal(t, testCase.isWarningExpected, strings.Contains(server.Logs.String(), "TRUSTED_PROXIES"))
		})
	}
}
