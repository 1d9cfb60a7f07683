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

func TestStartExam_IsLockedAt39Of40Lessons(t *testing.T) {
	t.Parallel()
	server := apptest.NewWithSubset(t, "en/a1")
	client := server.SignIn(signInEmail)
	server.GrantPlan(client, api.PaidTierPremium, 1)
	server.FinishLessons(client, listA1LessonIDs(39)...)

	client.Post("/exams", a1ExamBody).RequireError(http.StatusForbidden, "lessons_incomplete")
}

func TestStartExam_RequiresAPlanForAnotherLevel(t *testing.T) {
	t.Parallel()
	client := apptest.NewWithSubset(t, "en/c2").SignIn(signInEmail)

	client.Post("/exams", apptest.JSON{"studyLang": "en", "level": "C2"}).RequireError(http.StatusForbidden, "plan_required")
}

func TestStartExam_SendsNeitherKeyNorTranscript(t *testing.T) {
	t.Parallel()

	questions := apptest.Decode[struct{ Questions []apptest.JSON }](newExamCandidate(t, "").Post("/exams", a1ExamBody)).Questions

	require.Len(t, questions, 30)
	for _, question := range questions {
		for key := range question {
			assert.Contains(t, []string{"skill", "prompt", "options", "passage", "audioUrl"}, key)
		}
	}
}

func TestStartExam_ResumesWithSavedAnswersAndRemainingTime(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	expected := candidate.startExam()
	candidate.saveAnswer(expected, 1, 3)
	candidate.server.Clock.Advance(30 * time.Minute)

	actual := candidate.startExam()

	assert.Equal(t, expected.Questions, actual.Questions)
	assert.Equal(t, []int{-1, 3, -1}, (*actual.Answers)[:3])
	assert.Equal(t, 600, actual.RemainingSeconds)
}

func TestStartExam_Waits24HoursAfterAFailWithPremium(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	candidate.server.GrantPlan(candidate.Client, api.PaidTierPremium, 1)

	result := candidate.takeExam(18)

	assert.Equal(t, 24*60*60, *result.RetrySeconds)
	candidate.server.Clock.Advance(24*time.Hour - time.Second)
	assert.Equal(t, result.RetryAt, candidate.Post("/exams", a1ExamBody).RequireError(http.StatusConflict, "retry_not_available").RetryAt)
	candidate.server.Clock.Advance(time.Second)
	assert.NotEqual(t, result.ID, candidate.startExam().ID)
}

func TestStartExam_GivesGoldThreeImmediateAttemptsWithoutARepeatedQuestion(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	candidate.server.GrantPlan(candidate.Client, api.PaidTierGold, 1)

	prompts := map[string]bool{}
	for range 3 {
		for _, question := range *candidate.takeExam(0).Questions {
			prompts[question.Prompt] = true
		}
	}

	assert.Len(t, prompts, 90)
}
