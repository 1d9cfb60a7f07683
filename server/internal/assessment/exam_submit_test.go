package assessment_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestSubmitExam_PassesAt21Correct(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")

	actual := candidate.TakeExam(apptest.A1Exam, 21)

	assert.True(t, *actual.Passed)
	assert.Equal(t, 70, *actual.ScorePct)
	assert.Equal(t, api.LevelA2, candidate.GetLevel())
}

func TestSubmitExam_FailsAt20CorrectWithScoresBySkill(t *testing.T) {
	t.Parallel()

	actual := apptest.NewExamCandidate(t, "Deniz Kaya").TakeExam(apptest.A1Exam, 20)

	assert.False(t, *actual.Passed)
	assert.Nil(t, actual.Certificate)
	assert.Nil(t, actual.Mistakes)
	assert.Equal(t, []api.SkillScore{
		{Skill: api.SkillListening, CorrectCount: 8, QuestionCount: 8},
		{Skill: api.SkillReading, CorrectCount: 4, QuestionCount: 4},
		{Skill: api.SkillGrammar, CorrectCount: 8, QuestionCount: 10},
		{Skill: api.SkillVocabulary, CorrectCount: 0, QuestionCount: 8},
	}, *actual.SkillScores)
}

func TestSubmitExam_KeepsTheLevelAfterPassingAnotherLevel(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierPremium, 1)
	candidate.Server.FinishLessons(candidate.Client, "en-c2-lesson-1", "en-c2-lesson-2", "en-c2-lesson-3", "en-c2-lesson-4")
	attempt := apptest.Decode[api.ExamAttempt](candidate.Post("/exams", apptest.JSON{"studyLang": "en", "level": "C2"}))

	require.True(t, *apptest.Decode[api.ExamAttempt](candidate.SubmitExam(attempt, 30)).Passed)

	assert.Equal(t, api.LevelA1, candidate.GetLevel())
}

func TestSubmitExam_KeepsSavedAnswersThatItOmits(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExamWithAnswers(5)

	response := candidate.Post("/exams/"+attempt.ID+"/submit", apptest.JSON{"answers": slices.Repeat([]int{-1}, 30)})

	assert.Equal(t, 5, *apptest.Decode[api.ExamAttempt](response).CorrectCount)
}

func TestSubmitExam_GivesOneResultAndCertificateFor20ParallelCalls(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	attempt := candidate.StartExam(apptest.A1Exam)
	bodies := make(chan []byte, 20)

	statuses := apptest.CountParallelStatuses(20, func() *apptest.Response {
		response := candidate.SubmitExam(attempt, 23)
		bodies <- response.Body
		return response
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statuses)
	expected := candidate.Get("/exams/" + attempt.ID).Body
	for range 20 {
		assert.Equal(t, expected, <-bodies)
	}
	assert.Len(t, candidate.ListCertificates().Certificates, 1)
}

func TestSubmitExam_ScoresItsOwnCopyOfADeletedBank(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExam(apptest.A1Exam)

	candidate.Server.NewAdminClient().Delete("/admin/banks/en-a1-exam").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 23, *apptest.Decode[api.ExamAttempt](candidate.SubmitExam(attempt, 23)).CorrectCount)
}
