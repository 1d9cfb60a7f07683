package assessment_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

func TestStartScreening_RequiresASubscription(t *testing.T) {
	t.Parallel()
	client := apptest.NewWithSubset(t, "en/screening").SignIn(apptest.CandidateEmail)

	client.Post("/screenings", englishTestBody).RequireError(http.StatusForbidden, "plan_required")
}

func startScreening(t *testing.T) (apptest.ExamCandidate, api.ExamAttempt) {
	server := apptest.NewWithSubset(t, "en/screening")
	client := server.SignIn(apptest.CandidateEmail)
	server.GrantSubscription(client, api.PaidTierPremium, 1)
	return apptest.ExamCandidate{Client: client, Server: server}, apptest.Decode[api.ExamAttempt](client.Post("/screenings", englishTestBody))
}

func TestStartScreening_Gives50QuestionsIn30Minutes(t *testing.T) {
	t.Parallel()

	_, actual := startScreening(t)

	assert.Len(t, *actual.Questions, 50)
	assert.Equal(t, 30*60, actual.RemainingSeconds)
}

func TestStartScreening_GivesAFullNewAttemptWithoutARetryWait(t *testing.T) {
	t.Parallel()
	candidate, first := startScreening(t)
	candidate.SubmitExam(first, 0).RequireStatus(http.StatusOK)

	second := apptest.Decode[api.ExamAttempt](candidate.Post("/screenings", englishTestBody))

	assert.Len(t, *second.Questions, 50)
	assert.Equal(t, 30*60, second.RemainingSeconds)
}

func TestSubmitExam_ExplainsScreeningMistakes(t *testing.T) {
	t.Parallel()
	candidate, attempt := startScreening(t)

	mistakes := *apptest.Decode[api.ExamAttempt](candidate.SubmitExam(attempt, 49)).Mistakes

	require.Len(t, mistakes, 1)
	assert.Equal(t, seedtest.CorrectOption, (*attempt.Questions)[mistakes[0].QuestionIndex].Options[mistakes[0].CorrectOptionIndex])
	assert.Contains(t, mistakes[0].ExplanationTr, "açıklaması")
}

func TestSubmitExam_CertifiesNoScreening(t *testing.T) {
	t.Parallel()
	candidate, attempt := startScreening(t)

	candidate.SubmitExam(attempt, 49).RequireStatus(http.StatusOK)

	assert.Empty(t, candidate.ListCertificates().Unissued)
}

// takeScreenings submits count screening tests, ten minutes apart, and returns their ids, newest first.
func takeScreenings(candidate apptest.ExamCandidate, count int) (ids []string) {
	for range count {
		attempt := apptest.Decode[api.ExamAttempt](candidate.Post("/screenings", englishTestBody))
		candidate.SubmitExam(attempt, 25).RequireStatus(http.StatusOK)
		candidate.Server.Clock.Advance(10 * time.Minute)
		ids = slices.Insert(ids, 0, attempt.ID)
	}
	return ids
}

func TestStartScreening_LimitsALearnerTo30StartsIn24Hours(t *testing.T) {
	t.Parallel()
	candidate, first := startScreening(t)
	takeScreenings(candidate, 30)

	actual := candidate.Post("/screenings", englishTestBody).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.WithinDuration(t, first.StartedAt.Add(24*time.Hour), *actual.RetryAt, 0)
}

func TestListExams_ReturnsTheLast20ScreeningsNewestFirst(t *testing.T) {
	t.Parallel()
	candidate, _ := startScreening(t)

	expected := takeScreenings(candidate, 21)[:20]

	assert.Equal(t, expected, listAttemptIDs(candidate))
}
