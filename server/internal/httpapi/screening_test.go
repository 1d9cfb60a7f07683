package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

func TestStartScreening_RequiresAPlan(t *testing.T) {
	t.Parallel()
	client := apptest.NewWithSubset(t, "en/screening").SignIn(signInEmail)

	client.Post("/screenings", englishTestBody).RequireError(http.StatusForbidden, "plan_required")
}

func startScreening(t *testing.T) (examCandidate, api.ExamAttempt) {
	server := apptest.NewWithSubset(t, "en/screening")
	client := server.SignIn(signInEmail)
	server.GrantPlan(client, api.PaidTierPremium, 1)
	return examCandidate{Client: client, server: server}, apptest.Decode[api.ExamAttempt](client.Post("/screenings", englishTestBody))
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
	submitExam(candidate.Client, first, 0).RequireStatus(http.StatusOK)

	second := apptest.Decode[api.ExamAttempt](candidate.Post("/screenings", englishTestBody))

	assert.Len(t, *second.Questions, 50)
	assert.Equal(t, 30*60, second.RemainingSeconds)
}

func TestSubmitExam_ExplainsScreeningMistakes(t *testing.T) {
	t.Parallel()
	candidate, attempt := startScreening(t)

	mistakes := *apptest.Decode[api.ExamAttempt](submitExam(candidate.Client, attempt, 49)).Mistakes

	require.Len(t, mistakes, 1)
	assert.Equal(t, seedtest.CorrectOption, (*attempt.Questions)[mistakes[0].QuestionIndex].Options[mistakes[0].CorrectOptionIndex])
	assert.Contains(t, mistakes[0].ExplanationTr, "açıklaması")
}

func TestSubmitExam_CertifiesNoScreening(t *testing.T) {
	t.Parallel()
	candidate, attempt := startScreening(t)

	submitExam(candidate.Client, attempt, 49).RequireStatus(http.StatusOK)

	assert.Empty(t, candidate.listCertificates().Unissued)
}
