package assessment_test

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
	client := server.SignIn(apptest.CandidateEmail)
	server.GrantSubscription(client, api.PaidTierPremium, 1)
	server.FinishLessons(client, apptest.ListLessonIDs("en-a1", 39)...)

	client.Post("/exams", apptest.A1Exam).RequireError(http.StatusForbidden, "lessons_incomplete")
}

func TestStartExam_RequiresASubscriptionForAnotherLevel(t *testing.T) {
	t.Parallel()
	client := apptest.NewWithSubset(t, "en/c2").SignIn(apptest.CandidateEmail)

	client.Post("/exams", apptest.JSON{"studyLang": "en", "level": "C2"}).RequireError(http.StatusForbidden, "plan_required")
}

func TestStartExam_SendsNeitherKeyNorTranscript(t *testing.T) {
	t.Parallel()

	questions := apptest.Decode[struct{ Questions []apptest.JSON }](apptest.NewExamCandidate(t, "").Post("/exams", apptest.A1Exam)).Questions

	require.Len(t, questions, 30)
	for _, question := range questions {
		for key := range question {
			assert.Contains(t, []string{"skill", "prompt", "options", "passage", "audioUrl"}, key)
		}
	}
}

func TestStartExam_ResumesWithSavedAnswersAndRemainingTime(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	expected := candidate.StartExam(apptest.A1Exam)
	candidate.SaveAnswer(expected, 1, 3)
	candidate.Server.Clock.Advance(30 * time.Minute)

	actual := candidate.StartExam(apptest.A1Exam)

	assert.Equal(t, expected.Questions, actual.Questions)
	assert.Equal(t, []int{-1, 3, -1}, (*actual.Answers)[:3])
	assert.Equal(t, 600, actual.RemainingSeconds)
}

func TestStartExam_Waits24HoursAfterAFailWithPremium(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierPremium, 1)

	result := candidate.TakeExam(apptest.A1Exam, 18)

	assert.Equal(t, 24*60*60, *result.RetrySeconds)
	candidate.Server.Clock.Advance(24*time.Hour - time.Second)
	assert.Equal(t, result.RetryAt, candidate.Post("/exams", apptest.A1Exam).RequireError(http.StatusConflict, "retry_not_available").RetryAt)
	candidate.Server.Clock.Advance(time.Second)
	assert.NotEqual(t, result.ID, candidate.StartExam(apptest.A1Exam).ID)
}

func TestStartExam_GivesGoldThreeImmediateAttemptsWithoutARepeatedQuestion(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierGold, 1)

	prompts := map[string]bool{}
	for range 3 {
		for _, question := range *candidate.TakeExam(apptest.A1Exam, 0).Questions {
			prompts[question.Prompt] = true
		}
	}

	assert.Len(t, prompts, 90)
}

func TestStartExam_LimitsGoldTo10StartsAnHour(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierGold, 1)
	expectedRetryAt := candidate.Server.Clock.Now().Add(time.Hour)
	for range 10 {
		candidate.TakeExam(apptest.A1Exam, 0)
		candidate.Server.Clock.Advance(time.Minute)
	}

	actual := candidate.Post("/exams", apptest.A1Exam).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.WithinDuration(t, expectedRetryAt, *actual.RetryAt, 0)
	candidate.Server.Clock.Set(expectedRetryAt)
	candidate.Post("/exams", apptest.A1Exam).RequireStatus(http.StatusOK)
}

func TestStartExam_RequiresEitherALevelOrAPosition(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(apptest.CandidateEmail)

	client.Post("/exams", apptest.JSON{"studyLang": "en"}).RequireInvalidField("level")
	client.Post("/exams", apptest.JSON{"studyLang": "en", "level": "A1", "position": "bar"}).RequireInvalidField("level")
}
