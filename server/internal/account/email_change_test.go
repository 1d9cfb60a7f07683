package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
)

const newEmail = "new@example.com"

func changeEmail(server *apptest.Server, newEmail string) *apptest.Response {
	return server.NewAdminClient().Post("/admin/email-changes", apptest.JSON{"email": signInEmail, "newEmail": newEmail})
}

func TestChangeEmail_MovesAccountAndForgetsOldAddress(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	userID := server.SignIn(signInEmail).UserID

	response := changeEmail(server, " New@Example.com").RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), signInEmail)
	assert.Equal(t, userID, server.SignIn(newEmail).UserID)
	assert.NotEqual(t, userID, server.SignIn(signInEmail).UserID)
}

func TestChangeEmail_EndsSessions(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)

	changeEmail(server, newEmail)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestChangeEmail_ChangesNothingForTakenOrInvalidAddress(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)
	server.SignIn(newEmail)

	changeEmail(server, newEmail).RequireError(http.StatusConflict, "email_taken")
	changeEmail(server, "new@example").RequireInvalidField("newEmail")

	client.Get("/me").RequireStatus(http.StatusOK)
}
