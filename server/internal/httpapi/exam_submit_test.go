package httpapi_test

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
	candidate := newExamCandidate(t, "")

	actual := candidate.takeExam(21)

	assert.True(t, *actual.Passed)
	assert.Equal(t, 70, *actual.ScorePct)
	assert.Equal(t, api.LevelA2, candidate.getLevel())
}

func TestSubmitExam_FailsAt20CorrectWithScoresBySkill(t *testing.T) {
	t.Parallel()

	actual := newExamCandidate(t, "Deniz Kaya").takeExam(20)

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
	candidate := newExamCandidate(t, "")
	candidate.server.GrantPlan(candidate.Client, api.PaidTierPremium, 1)
	candidate.server.FinishLessons(candidate.Client, "en-c2-lesson-1", "en-c2-lesson-2", "en-c2-lesson-3", "en-c2-lesson-4")
	attempt := apptest.Decode[api.ExamAttempt](candidate.Post("/exams", apptest.JSON{"studyLang": "en", "level": "C2"}))

	require.True(t, *apptest.Decode[api.ExamAttempt](submitExam(candidate.Client, attempt, 30)).Passed)

	assert.Equal(t, api.LevelA1, candidate.getLevel())
}

func TestSubmitExam_KeepsSavedAnswersThatItOmits(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExamWithAnswers(5)

	response := candidate.Post("/exams/"+attempt.ID+"/submit", apptest.JSON{"answers": slices.Repeat([]int{-1}, 30)})

	assert.Equal(t, 5, *apptest.Decode[api.ExamAttempt](response).CorrectCount)
}

func TestSubmitExam_GivesOneResultAndCertificateFor20ParallelCalls(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	attempt := candidate.startExam()
	bodies := make(chan []byte, 20)

	statuses := apptest.CountParallelStatuses(20, func() *apptest.Response {
		response := submitExam(candidate.Client, attempt, 23)
		bodies <- response.Body
		return response
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statuses)
	expected := candidate.Get("/exams/" + attempt.ID).Body
	for range 20 {
		assert.Equal(t, expected, <-bodies)
	}
	assert.Len(t, candidate.listCertificates().Certificates, 1)
}

func TestSubmitExam_ScoresItsOwnCopyOfADeletedBank(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExam()

	candidate.server.NewAdminClient().Delete("/admin/banks/en-a1-exam").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 23, *apptest.Decode[api.ExamAttempt](submitExam(candidate.Client, attempt, 23)).CorrectCount)
}
