package web_test

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

var relativeURLPattern = regexp.MustCompile(`(?:href|action)="([^":]*)"`)

func TestPages_ExistInBothLanguagesAndLinkOnlyToPagesThatExist(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).NewClient()
	for _, path := range []string{"/", "/privacy", "/terms", "/support", "/delete-account", "/verify/-"} {
		for _, language := range []string{"en", "tr"} {
			page := string(client.WithHeader("Accept-Language", language).Get(path).RequireStatus(http.StatusOK).Body)

			assert.Contains(t, page, `<html lang="`+language+`">`)
			matches := relativeURLPattern.FindAllStringSubmatch(page, -1)
			require.NotEmpty(t, matches)
			for _, match := range matches {
				target, err := (&url.URL{Path: path}).Parse(html.UnescapeString(match[1]))
				require.NoError(t, err)
				client.Get(target.String()).RequireStatus(http.StatusOK)
			}
		}
	}
}

func TestPages_NameTheConfiguredOperatorAsText(t *testing.T) {
	t.Parallel()
	client := apptest.New(t, "OPERATOR_NAME=A & B <C>", "OPERATOR_ADDRESS=İzmir", "SUPPORT_EMAIL=help@example.com").NewClient()
	for _, path := range []string{"/privacy", "/terms", "/support", "/privacy?lang=tr", "/terms?lang=tr", "/support?lang=tr"} {
		actual := string(client.Get(path).Body)

		assert.Contains(t, actual, "A &amp; B &lt;C&gt; (İzmir)", path)
		assert.Contains(t, actual, `href="mailto:help@example.com"`, path)
	}
}

func TestHome_HasTheCodeField(t *testing.T) {
	t.Parallel()
	assert.Regexp(t, `(?s)action="verify".*name="code"`, string(apptest.New(t).NewClient().Get("/").Body))
}

func TestVerify_DoesNotSayThatTheAccountWasClosedIfTheOperatorRevoked(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	code := candidate.TakeExam(apptest.A1Exam, 30).Certificate.Code

	candidate.Server.NewAdminClient().Patch("/admin/certificates/"+code, apptest.JSON{"revoked": true})

	actual := string(candidate.Get("/verify/" + code).Body)
	assert.Contains(t, actual, "Gangway withdrew this certificate")
	assert.NotRegexp(t, "closed the account|Deniz Kaya", actual)
}
