package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestSubmitExam_CountsNoAnswerAfterTheDeadline(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExamWithAnswers(5)
	candidate.server.Clock.Advance(examDuration)

	candidate.saveAnswer(attempt, 5, buildAnswers(*attempt.Questions, 30)[5]).RequireError(http.StatusConflict, "exam_closed")
	actual := apptest.Decode[api.ExamAttempt](submitExam(candidate.Client, attempt, 30))

	assert.Equal(t, 5, *actual.CorrectCount)
}

func TestGetExam_ScoresAnAbandonedAttemptAsOfItsDeadline(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExamWithAnswers(5)
	candidate.server.Clock.Advance(examDuration + time.Hour)

	actual := apptest.Decode[api.ExamAttempt](candidate.Get("/exams/" + attempt.ID))

	assert.Equal(t, 5, *actual.CorrectCount)
	assert.Equal(t, 23*60*60, *actual.RetrySeconds)
}

func TestCloseExpiredAttempts_NotifiesTheLearnerOfAPass(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	candidate.startExamWithAnswers(21)
	socket := candidate.Subscribe()
	candidate.server.Clock.Advance(examDuration)

	require.NoError(t, candidate.server.App.Assessments.CloseExpiredAttempts(t.Context()))

	socket.WaitForHint("certificates")
	assert.Len(t, candidate.listCertificates().Certificates, 1)
}

func TestGetMe_ReflectsAnAbandonedPassWithoutTheBackgroundJob(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	candidate.startExamWithAnswers(21)

	candidate.server.Clock.Advance(examDuration)

	assert.Equal(t, api.LevelA2, candidate.getLevel())
}
