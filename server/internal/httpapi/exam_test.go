package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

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
