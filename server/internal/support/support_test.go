package support_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/billing/billingtest"
)

// newActiveLearner returns a learner with data of every kind, on a server that has another learner too.
func newActiveLearner(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.NewWithContent(t, billingtest.GetEnvironment("https://pay.example.com")...)
	var client *apptest.Client
	for _, learner := range [][2]string{{"other@example.com", "Ece Aydın"}, {signInEmail, "Deniz Kaya"}} {
		client = server.SignIn(learner[0])
		server.EarnCertificate(client, learner[1])
		client.Post("/billing/checkouts", apptest.JSON{"tier": "gold", "planMonths": 1}).RequireStatus(http.StatusOK)
		placement := apptest.Decode[api.Placement](client.Post("/placements", apptest.JSON{"studyLang": "en"}))
		client.Post("/placements/"+placement.ID+"/submit", apptest.JSON{"answers": make([]int, 20)}).RequireStatus(http.StatusOK)
		require.Empty(t, server.Sync(client,
			apptest.NewEvent("interview_answer_saved", server.Clock.Now(), apptest.JSON{
				"lessonId": "en-interview-questions-about-yourself", "answerText": "I am Deniz.", "blankValues": apptest.JSON{},
			}),
			apptest.NewEvent("phrase_saved", server.Clock.Now(), apptest.JSON{
				"phraseId": "phrase-" + uuid.NewString(), "studyLang": "en", "textTarget": "Cheers", "explanation": "Şerefe",
			}),
			apptest.NewEvent("problem_reported", server.Clock.Now(), apptest.JSON{"itemId": "en-a1-lesson-1.w1", "reason": "other", "note": "Typo"}),
		).RejectedEvents)
	}
	return server, client
}

func findLearners(server *apptest.Server, query string) []api.Learner {
	return apptest.Decode[api.LearnerList](server.NewAdminClient().Get("/admin/learners?query=" + url.QueryEscape(query))).Learners
}

func TestExport_HoldsEveryKindOfOwnDataAndNoTestQuestions(t *testing.T) {
	t.Parallel()
	_, client := newActiveLearner(t)

	actual := apptest.Decode[api.DataExport](client.Get("/me/export"))

	assert.Equal(t, signInEmail, actual.Account.User.Email)
	assert.Len(t, actual.Progress.LessonProgress, 40)
	for name, list := range map[string]any{
		"payments": actual.Account.Payments, "examAttempts": actual.Account.ExamAttempts, "certificates": actual.Account.Certificates,
		"phrases": actual.Progress.Phrases, "placements": actual.Placements, "checkouts": actual.Checkouts, "reports": actual.Reports,
		"interviewAnswers": actual.Progress.InterviewAnswers,
	} {
		require.Len(t, list, 1, name)
	}
	assert.Nil(t, actual.Account.ExamAttempts[0].Questions)
}

func TestExport_IsLimitedToTenAnHour(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := apptest.NewClient(t, server.URL).WithToken(server.SignIn(signInEmail).Token)

	actual := apptest.CountParallelStatuses(11, func() *apptest.Response { return client.Get("/me/export") })

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusTooManyRequests: 1}, actual)
}

func TestFindLearners_MatchesAddressNameIDCertificateOrPayment(t *testing.T) {
	t.Parallel()
	server, client := newActiveLearner(t)
	expected := apptest.Decode[api.DataExport](client.Get("/me/export")).Account

	for _, query := range []string{" Deniz@Example.com", "deniz kaya", client.UserID, strings.ToLower(expected.Certificates[0].Code), expected.Payments[0].ID} {
		assert.Equal(t, []api.Learner{expected}, findLearners(server, query), query)
	}
}

func TestFindLearners_TreatsQueryAsText(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	server.SignIn(signInEmail)

	assert.Empty(t, findLearners(server, "%' OR true --"))
	server.NewAdminClient().Get("/admin/learners?query=+").RequireInvalidField("query")
}
