package assessment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func listAttemptIDs(candidate apptest.ExamCandidate) (ids []string) {
	for _, attempt := range apptest.Decode[struct{ Attempts []api.ExamAttempt }](candidate.Get("/exams")).Attempts {
		ids = append(ids, attempt.ID)
	}
	return ids
}

func TestExamEndpoints_RefuseIndexesOutsideTheAttempt(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExam(apptest.A1Exam)

	candidate.SaveAnswer(attempt, 30, 0).RequireInvalidField("questionIndex")
	candidate.SaveAnswer(attempt, -1, 0).RequireInvalidField("questionIndex")
	candidate.SaveAnswer(attempt, 0, 4).RequireInvalidField("optionIndex")
	candidate.Post("/exams/"+attempt.ID+"/submit", apptest.JSON{"answers": make([]int, 31)}).RequireInvalidField("answers")
}

func TestExamEndpoints_HideAnotherLearnersAttempt(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExam(apptest.A1Exam)
	other := apptest.ExamCandidate{Client: candidate.Server.SignIn("other@example.com")}

	other.Get("/exams/"+attempt.ID).RequireError(http.StatusNotFound, "not_found")
	other.Get("/exams/malformed-id").RequireError(http.StatusNotFound, "not_found")
	other.SaveAnswer(attempt, 0, 0).RequireError(http.StatusNotFound, "not_found")
	other.Patch("/exams/"+attempt.ID, newFirstAnswerUpdate(0, 0)).RequireError(http.StatusNotFound, "not_found")
	other.SubmitExam(attempt, 30).RequireError(http.StatusNotFound, "not_found")
	assert.JSONEq(t, `{"attempts": []}`, string(other.Get("/exams?studyLang=en").Body))
}

func TestListExams_ReturnsTheNewestAttemptWithoutQuestions(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "Deniz Kaya")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierGold, 1)
	candidate.TakeExam(apptest.A1Exam, 0)
	expected := candidate.TakeExam(apptest.A1Exam, 23)
	expected.Questions, expected.Answers = nil, nil

	actual := apptest.Decode[struct{ Attempts []api.ExamAttempt }](candidate.Get("/exams?studyLang=en"))

	assert.Equal(t, []api.ExamAttempt{expected}, actual.Attempts)
}

func TestListExams_OmitsTheOtherLanguage(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.StartExam(apptest.A1Exam)

	assert.JSONEq(t, `{"attempts": []}`, string(candidate.Get("/exams?studyLang=de").Body))
}
