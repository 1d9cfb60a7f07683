package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"testing"
	"testing/fstest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

const examDuration = 40 * time.Minute

var a1ExamBody = apptest.JSON{"studyLang": "en", "level": "A1"}

// examCandidate is a free learner who has finished every lesson of English A1.
type examCandidate struct {
	*apptest.Client
	server *apptest.Server
}

func listA1LessonIDs(lessonCount int) (ids []string) {
	for number := 1; number <= lessonCount; number++ {
		ids = append(ids, fmt.Sprintf("en-a1-lesson-%d", number))
	}
	return ids
}

// newExamCandidate starts a server whose A1 course has only its three free lessons.
func newExamCandidate(t *testing.T, certificateName string) examCandidate {
	files := seedtest.NewSubsetFS("en/a1", "en/c2")
	shortenedCourse, _, _ := bytes.Cut(files["en/a1/course.yaml"].Data, []byte("  - lesson-4\n"))
	files["en/a1/course.yaml"] = &fstest.MapFile{Data: shortenedCourse}
	server := apptest.New(t)
	server.PublishContent(files)
	return addExamCandidate(server, signInEmail, certificateName)
}

// addExamCandidate leaves certificateName unset if it is empty.
func addExamCandidate(server *apptest.Server, email, certificateName string) examCandidate {
	client := server.SignIn(email)
	server.FinishLessons(client, listA1LessonIDs(3)...)
	if certificateName != "" {
		client.Patch("/me", apptest.JSON{"certificateName": certificateName}).RequireStatus(http.StatusOK)
	}
	return examCandidate{Client: client, server: server}
}

func (c examCandidate) startExam() api.ExamAttempt {
	return apptest.Decode[api.ExamAttempt](c.Post("/exams", a1ExamBody))
}

func (c examCandidate) saveAnswer(attempt api.ExamAttempt, questionIndex, optionIndex int) *apptest.Response {
	return c.Put(fmt.Sprintf("/exams/%s/answers/%d", attempt.ID, questionIndex), apptest.JSON{"optionIndex": optionIndex})
}

// startExamWithAnswers returns an open attempt whose first correctCount answers are saved and correct.
func (c examCandidate) startExamWithAnswers(correctCount int) api.ExamAttempt {
	attempt := c.startExam()
	for index, answer := range buildAnswers(*attempt.Questions, correctCount)[:correctCount] {
		c.saveAnswer(attempt, index, answer).RequireStatus(http.StatusNoContent)
	}
	return attempt
}

func (c examCandidate) takeExam(correctCount int) api.ExamAttempt {
	return apptest.Decode[api.ExamAttempt](submitExam(c.Client, c.startExam(), correctCount))
}

func (c examCandidate) getLevel() api.Level {
	return apptest.Decode[api.User](c.Get("/me")).CurrentLevel
}

func (c examCandidate) listCertificates() api.CertificateList {
	return apptest.Decode[api.CertificateList](c.Get("/certificates"))
}

func submitExam(client *apptest.Client, attempt api.ExamAttempt, correctCount int) *apptest.Response {
	return client.Post("/exams/"+attempt.ID+"/submit", apptest.JSON{"answers": buildAnswers(*attempt.Questions, correctCount)})
}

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

func TestSubmitExam_CountsNoAnswerAfterTheDeadline(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExamWithAnswers(5)
	candidate.server.Clock.Advance(examDuration)

	candidate.saveAnswer(attempt, 5, buildAnswers(*attempt.Questions, 30)[5]).RequireError(http.StatusConflict, "exam_closed")
	actual := apptest.Decode[api.ExamAttempt](submitExam(candidate.Client, attempt, 30))

	assert.Equal(t, 5, *actual.CorrectCount)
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

func TestExamEndpoints_RefuseIndexesOutsideTheAttempt(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExam()

	candidate.saveAnswer(attempt, 30, 0).RequireInvalidField("questionIndex")
	candidate.saveAnswer(attempt, -1, 0).RequireInvalidField("questionIndex")
	candidate.saveAnswer(attempt, 0, 4).RequireInvalidField("optionIndex")
	candidate.Post("/exams/"+attempt.ID+"/submit", apptest.JSON{"answers": make([]int, 31)}).RequireInvalidField("answers")
}

func TestExamEndpoints_HideAnotherLearnersAttempt(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "")
	attempt := candidate.startExam()
	other := examCandidate{Client: candidate.server.SignIn("other@example.com")}

	other.Get("/exams/"+attempt.ID).RequireError(http.StatusNotFound, "not_found")
	other.Get("/exams/malformed-id").RequireError(http.StatusNotFound, "not_found")
	other.saveAnswer(attempt, 0, 0).RequireError(http.StatusNotFound, "not_found")
	submitExam(other.Client, attempt, 30).RequireError(http.StatusNotFound, "not_found")
	assert.JSONEq(t, `{"attempts": []}`, string(other.Get("/exams?studyLang=en").Body))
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

func TestListExams_ReturnsTheNewestAttemptWithoutQuestions(t *testing.T) {
	t.Parallel()
	candidate := newExamCandidate(t, "Deniz Kaya")
	candidate.server.GrantPlan(candidate.Client, api.PaidTierGold, 1)
	candidate.takeExam(0)
	expected := candidate.takeExam(23)
	expected.Questions, expected.Answers = nil, nil

	actual := apptest.Decode[struct{ Attempts []api.ExamAttempt }](candidate.Get("/exams?studyLang=en"))

	assert.Equal(t, []api.ExamAttempt{expected}, actual.Attempts)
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

func TestStartScreening_Gives50QuestionsIn30MinutesWithoutARetryWait(t *testing.T) {
	t.Parallel()
	candidate, first := startScreening(t)
	submitExam(candidate.Client, first, 0).RequireStatus(http.StatusOK)

	second := apptest.Decode[api.ExamAttempt](candidate.Post("/screenings", englishTestBody))

	assert.Len(t, *second.Questions, 50)
	assert.Equal(t, 30*60, second.RemainingSeconds)
}

func TestSubmitExam_ExplainsScreeningMistakesAndCertifiesNothing(t *testing.T) {
	t.Parallel()
	candidate, attempt := startScreening(t)

	mistakes := *apptest.Decode[api.ExamAttempt](submitExam(candidate.Client, attempt, 49)).Mistakes

	require.Len(t, mistakes, 1)
	assert.Equal(t, seedtest.CorrectOption, (*attempt.Questions)[mistakes[0].QuestionIndex].Options[mistakes[0].CorrectOptionIndex])
	assert.Contains(t, mistakes[0].ExplanationTr, "açıklaması")
	assert.Empty(t, candidate.listCertificates().Unissued)
}
