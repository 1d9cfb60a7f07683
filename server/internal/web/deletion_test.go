package web_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
)

const learnerEmail = "deniz@example.com"

func postDeletionForm(server *apptest.Server, form url.Values) *apptest.Response {
	return server.NewClient().WithHeader("Content-Type", "application/x-www-form-urlencoded").Post("/delete-account", []byte(form.Encode()))
}

func requestDeletionCode(server *apptest.Server) string {
	postDeletionForm(server, url.Values{"email": {learnerEmail}}).RequireStatus(http.StatusOK)
	return server.Mail.GetSignInCode(learnerEmail)
}

func submitDeletionCode(server *apptest.Server, code string) string {
	return string(postDeletionForm(server, url.Values{"email": {learnerEmail}, "code": {code}}).Body)
}

func TestDeletion_DeletesTheAccountOnlyAfterTheCode(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	learner := server.SignIn(learnerEmail)
	code := requestDeletionCode(server)
	learner.Get("/me").RequireStatus(http.StatusOK)

	assert.Contains(t, submitDeletionCode(server, code), "Your account is deleted")

	learner.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestDeletion_RefusesASignInCodeAndKeepsTheCodeField(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	learner := server.SignIn(learnerEmail)
	learner.Post("/auth/email/start", apptest.JSON{"email": learnerEmail})

	actual := submitDeletionCode(server, server.Mail.GetSignInCode(learnerEmail))

	assert.Regexp(t, `(?s)name="code".*wrong or has expired`, actual)
	learner.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletion_SendsACodeThatCannotSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	body := apptest.JSON{"email": learnerEmail, "code": requestDeletionCode(server)}

	server.NewClient().Post("/auth/email/verify", body).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestDeletion_EndsAfterFiveWrongCodes(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	code := requestDeletionCode(server)

	for range 5 {
		submitDeletionCode(server, "wrong")
	}

	assert.Contains(t, submitDeletionCode(server, code), "You have used all 5 tries")
}

func TestDeletion_ShowsTheWaitAndTheCodeFieldAtTheHourlyLimit(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	for range 5 {
		requestDeletionCode(server)
	}

	actual := postDeletionForm(server, url.Values{"email": {learnerEmail}}).RequireStatus(http.StatusTooManyRequests)

	assert.Regexp(t, `(?s)name="code".*in 60 min`, string(actual.Body))
}

func TestDeletion_SaysThatThereIsNoAccountOnlyAfterTheCode(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	assert.Contains(t, submitDeletionCode(server, requestDeletionCode(server)), "No Gangway account has this address")
}

func TestDeletion_KeepsAnInvalidAddressAsTextAndRefusesAnOversizedOne(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	for email, expected := range map[string]string{`"><b>`: `value="&#34;&gt;&lt;b&gt;"`, strings.Repeat("a", 5000): `value=""`} {
		actual := postDeletionForm(server, url.Values{"email": {email}}).RequireStatus(http.StatusBadRequest)

		assert.Contains(t, string(actual.Body), expected)
	}
}
