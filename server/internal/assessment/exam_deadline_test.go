package assessment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/assessment"
)

func TestSubmitExam_CountsNoAnswerAfterTheDeadline(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExamWithAnswers(5)
	candidate.Server.Clock.Advance(assessment.ExamDuration)

	candidate.SaveAnswer(attempt, 5, apptest.BuildAnswers(*attempt.Questions, 30)[5]).RequireError(http.StatusConflict, "exam_closed")
	actual := apptest.Decode[api.ExamAttempt](candidate.SubmitExam(attempt, 30))

	assert.Equal(t, 5, *actual.CorrectCount)
}

func TestGetExam_ScoresAnAbandonedAttemptAsOfItsDeadline(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExamWithAnswers(5)
	candidate.Server.Clock.Advance(assessment.ExamDuration + time.Hour)

	actual := apptest.Decode[api.ExamAttempt](candidate.Get("/exams/" + attempt.ID))

	assert.Equal(t, 5, *actual.CorrectCount)
	assert.Equal(t, 23*60*60, *actual.RetrySeconds)
}

func TestCloseExpiredAttempts_NotifiesTheLearnerOfAPass(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.StartExamWithAnswers(21)
	socket := candidate.Subscribe()
	candidate.Server.Clock.Advance(assessment.ExamDuration)

	require.NoError(t, candidate.Server.App.Assessments.CloseExpiredAttempts(t.Context()))

	socket.WaitForHint("certificates")
	assert.Len(t, candidate.ListCertificates().Certificates, 1)
}

func TestGetMe_ReflectsAnAbandonedPassWithoutTheBackgroundJob(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.StartExamWithAnswers(21)

	candidate.Server.Clock.Advance(assessment.ExamDuration)

	assert.Equal(t, api.LevelA2, candidate.GetLevel())
}

func TestStartExam_ReturnsThePassThatTimedOut(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierPremium, 1)
	expected := candidate.StartExamWithAnswers(25)
	candidate.Server.Clock.Advance(assessment.ExamDuration)

	actual := candidate.StartExam(apptest.A1Exam)

	assert.Equal(t, expected.ID, actual.ID)
	assert.True(t, *actual.Passed)
}

func TestStartExam_DoesNotWaitAfterATimeoutWithoutAnswers(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	unseen := candidate.StartExam(apptest.A1Exam)
	candidate.Server.Clock.Advance(41 * time.Minute)

	assert.True(t, *apptest.Decode[api.ExamAttempt](candidate.Get("/exams/" + unseen.ID)).IsVoid)
	assert.NotEqual(t, unseen.ID, candidate.StartExam(apptest.A1Exam).ID)
}

func TestStartExam_WaitsAfterABlankSubmission(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")

	updateExam(candidate, candidate.StartExam(apptest.A1Exam), api.ExamUpdate{Answers: []api.ExamAnswer{}, IsSubmitted: true})

	candidate.Post("/exams", apptest.A1Exam).RequireError(http.StatusConflict, "retry_not_available")
}
