package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

var oversizedSettings = []byte(`{"displayName": "` + strings.Repeat("a", 1<<20) + `"}`)

func TestGetHealth_Returns200(t *testing.T) {
	t.Parallel()
	apptest.New(t).NewClient().Get("/healthz").RequireStatus(http.StatusOK)
}

func TestRouter_ReportsUnknownPathAndMethodAsJSON(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).NewClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
	client.Delete("/healthz").RequireError(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestContract_RejectsMissingTokenAndTokenOfOtherScheme(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	anonymous, learner, admin := server.NewClient(), server.SignIn(signInEmail), server.NewAdminClient()
	parameterPattern := regexp.MustCompile(`\{\w+\}`)
	for pathTemplate, pathItem := range api.GetSpec().Paths.Map() {
		path := parameterPattern.ReplaceAllString(pathTemplate, "1")
		for method, operation := range pathItem.Operations() {
			otherScheme := admin
			if operation.Security != nil {
				if len(*operation.Security) == 0 {
					assert.NotContains(t, path, "/admin/")
					continue
				}
				otherScheme = learner
			}
			anonymous.Do(method, path, nil).RequireError(http.StatusUnauthorized, "unauthorized")
			otherScheme.Do(method, path, nil).RequireError(http.StatusUnauthorized, "unauthorized")
		}
	}
}

func TestContract_RejectsMalformedBody(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	for _, body := range []string{"", "null", "[]", `{"displayName":`, "{} {}", "<html>"} {
		client.Patch("/me", []byte(body)).RequireInvalidField("body")
	}
}

func TestContract_NamesMissingField(t *testing.T) {
	t.Parallel()
	apptest.New(t).NewClient().Post("/auth/email/verify", apptest.JSON{"email": signInEmail}).RequireInvalidField("code")
}

func TestContract_NamesFieldWithInvalidUTF8(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)

	client.Patch("/me", []byte("{\"displayName\": \"a\xffb\"}")).RequireInvalidField("displayName")
}

func TestContract_IgnoresKeyThatDiffersFromFieldInCase(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	server.NewClient().Post("/auth/email/start", apptest.JSON{"email": signInEmail, "ExplainLang": "fr"})

	assert.Contains(t, server.Mail.GetMessages(signInEmail)[0].Subject, "Your Gangway code")
}
