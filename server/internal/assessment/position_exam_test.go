package assessment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestPositionExam_Asks12Listening3Reading7GrammarAnd8VocabularyQuestions(t *testing.T) {
	t.Parallel()

	actual := apptest.NewExamCandidate(t, "").TakeExam(apptest.RestaurantExam, 0)

	assert.Equal(t, []api.SkillScore{
		{Skill: api.SkillListening, QuestionCount: 12},
		{Skill: api.SkillReading, QuestionCount: 3},
		{Skill: api.SkillGrammar, QuestionCount: 7},
		{Skill: api.SkillVocabulary, QuestionCount: 8},
	}, *actual.SkillScores)
}

func TestPositionExam_CertifiesThePositionAndNoLevel(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")

	actual := candidate.TakeExam(apptest.RestaurantExam, 21).Certificate

	assert.Equal(t, api.PositionRestaurant, *actual.Position)
	assert.Nil(t, actual.Level)
	assert.Equal(t, api.LevelA1, candidate.GetLevel())
}

func TestPositionExam_IsLockedUntilEveryLessonIsFinished(t *testing.T) {
	t.Parallel()
	server := apptest.NewWithSubset(t, "en/restaurant")
	client := server.SignIn(apptest.CandidateEmail)
	server.GrantSubscription(client, api.PaidTierPremium, 1)
	server.FinishLessons(client, apptest.ListLessonIDs("en-restaurant", 3)...)

	client.Post("/exams", apptest.RestaurantExam).RequireError(http.StatusForbidden, "lessons_incomplete")
}

func TestPositionExam_RequiresASubscriptionForAnotherPosition(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Patch("/me", apptest.JSON{"position": "bar"})

	candidate.Post("/exams", apptest.RestaurantExam).RequireError(http.StatusForbidden, "plan_required")
}

func TestPositionExam_WaitsAfterAFailWithoutDelayingAnotherExam(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")

	candidate.TakeExam(apptest.RestaurantExam, 20)

	candidate.Post("/exams", apptest.RestaurantExam).RequireError(http.StatusConflict, "retry_not_available")
	candidate.Post("/exams", apptest.A1Exam).RequireStatus(http.StatusOK)
}
