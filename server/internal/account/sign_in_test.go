package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func startSignIn(server *apptest.Server) *apptest.Response {
	return server.NewClient().Post("/auth/email/start", apptest.JSON{"email": signInEmail})
}

func requestCode(server *apptest.Server) string {
	startSignIn(server).RequireStatus(http.StatusNoContent)
	return server.Mail.GetSignInCode(signInEmail)
}

func submitCode(server *apptest.Server, code string) *apptest.Response {
	return server.NewClient().Post("/auth/email/verify", apptest.JSON{"email": signInEmail, "code": code})
}

func TestEmailSignIn_CreatesAccountWithWorkingToken(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	session := apptest.Decode[api.Session](submitCode(server, requestCode(server)))

	actual := apptest.Decode[api.User](server.NewClient().WithToken(session.Token).Get("/me"))
	assert.Equal(t, session.User, actual)
	assert.Equal(t, signInEmail, actual.Email)
	assert.Equal(t, api.LevelA1, actual.CurrentLevel)
	assert.Nil(t, actual.Track)
}

func TestEmailSignIn_TrimsAndLowerCasesAddress(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	server.NewClient().Post("/auth/email/start", apptest.JSON{"email": " DENİZ@Example.COM "}).RequireStatus(http.StatusNoContent)

	submitCode(server, server.Mail.GetSignInCode(signInEmail)).RequireStatus(http.StatusOK)
}

func TestEmailSignIn_UsesExplainLangForMailAndNewAccount(t *testing.T) {
	t.Parallel()
	for explainLang, expectedText := range map[api.ExplainLang]string{"tr": "10 dakika içinde", "en": "within 10 minutes"} {
		t.Run(string(explainLang), func(t *testing.T) {
			server := apptest.New(t)

			server.NewClient().Post("/auth/email/start", apptest.JSON{"email": signInEmail, "explainLang": explainLang})
			session := apptest.Decode[api.Session](submitCode(server, server.Mail.GetSignInCode(signInEmail)))

			assert.Contains(t, server.Mail.GetMessages(signInEmail)[0].Body, expectedText)
			assert.Equal(t, explainLang, session.User.ExplainLang)
		})
	}
}

func TestEmailSignIn_RejectsMalformedAddress(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).NewClient()
	emails := []string{
		"", "deniz", "deniz@localhost", "Deniz <deniz@example.com>", "a@example.com, b@example.com",
		"a@example.com\r\nBcc: b@example.com", "a\x00@example.com", "çağrı@example.com", strings.Repeat("a", 250) + "@example.com",
	}
	for _, email := range emails {
		client.Post("/auth/email/start", apptest.JSON{"email": email}).RequireInvalidField("email")
	}
}

func TestEmailSignIn_RejectsWrongCode(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	requestCode(server)

	submitCode(server, "wrong\x00").RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestEmailSignIn_RejectsCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)

	server.Clock.Advance(10 * time.Minute)

	submitCode(server, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestEmailSignIn_AcceptsCodeOnceAmongParallelRequests(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)

	actual := apptest.CountParallelStatuses(4, func() *apptest.Response { return submitCode(server, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, actual)
}

func TestEmailSignIn_AcceptsEitherOfTwoCodes(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	for _, code := range []string{requestCode(server), requestCode(server)} {
		submitCode(server, code).RequireStatus(http.StatusOK)
	}
}

func TestEmailSignIn_IgnoresCharactersPastedWithCode(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)

	submitCode(server, "\u200b"+code[:3]+" "+code[3:]+".").RequireStatus(http.StatusOK)
}

func TestEmailSignIn_KeepsSecretsOutOfLogs(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestCode(server)
	session := apptest.Decode[api.Session](submitCode(server, code))
	server.NewClient().WithToken(session.Token).Get("/me?email=" + signInEmail)

	logs := server.Logs.String()

	assert.Contains(t, logs, "route=/auth/email/start")
	assert.NotRegexp(t, `\b`+code+`\b`, logs)
	assert.NotContains(t, logs, session.Token)
	assert.NotContains(t, logs, signInEmail)
}

func TestSocialSignIn_JoinsAccountWithSameAddress(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	expected := apptest.Decode[api.Session](submitCode(server, requestCode(server))).User.ID

	actual := server.SignIn("Deniz@Example.com").UserID

	assert.Equal(t, expected, actual)
}

func TestSocialSignIn_RejectsInvalidToken(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).NewClient()

	client.Post("/auth/social", apptest.JSON{"provider": "google", "idToken": "forged"}).
		RequireError(http.StatusUnauthorized, "invalid_id_token")
}
