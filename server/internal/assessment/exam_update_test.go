package assessment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/assessment"
)

func updateExam(candidate apptest.ExamCandidate, attempt api.ExamAttempt, update api.ExamUpdate) api.ExamAttempt {
	return apptest.Decode[api.ExamAttempt](candidate.Patch("/exams/"+attempt.ID, update))
}

// newFirstAnswerUpdate returns the update of a device on which the first question was answered chosenAfter the start.
func newFirstAnswerUpdate(optionIndex int, chosenAfter time.Duration) api.ExamUpdate {
	return api.ExamUpdate{Answers: []api.ExamAnswer{{OptionIndex: optionIndex, TimeMs: new(int(chosenAfter.Milliseconds()))}}}
}

func newCorrectSubmission(attempt api.ExamAttempt, answerCount int) api.ExamUpdate {
	update := api.ExamUpdate{IsSubmitted: true}
	for index, optionIndex := range apptest.BuildAnswers(*attempt.Questions, answerCount)[:answerCount] {
		update.Answers = append(update.Answers, api.ExamAnswer{QuestionIndex: index, OptionIndex: optionIndex, TimeMs: new(1000)})
	}
	return update
}

func TestUpdateExam_KeepsTheLatestChoiceWhenAnEarlierOneArrivesLast(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExam(apptest.A1Exam)
	candidate.Server.Clock.Advance(10 * time.Minute)
	updateExam(candidate, attempt, newFirstAnswerUpdate(2, 5*time.Minute))

	actual := updateExam(candidate, attempt, newFirstAnswerUpdate(1, time.Minute))

	assert.Equal(t, 2, (*actual.Answers)[0])
}

func TestUpdateExam_LetsALaterChoiceReplaceOneDatedInTheFuture(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExam(apptest.A1Exam)
	updateExam(candidate, attempt, newFirstAnswerUpdate(1, time.Hour))
	candidate.Server.Clock.Advance(time.Minute)

	actual := updateExam(candidate, attempt, newFirstAnswerUpdate(2, time.Minute))

	assert.Equal(t, 2, (*actual.Answers)[0])
}

func TestUpdateExam_OmitsTheQuestionsOfAnOpenAttempt(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")

	actual := updateExam(candidate, candidate.StartExam(apptest.A1Exam), newFirstAnswerUpdate(1, 0))

	assert.Nil(t, actual.Questions)
}

func TestUpdateExam_Reports25LateAnswersAlsoWhenTheRequestRepeats(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExamWithAnswers(5)
	candidate.Server.Clock.Advance(assessment.ExamDuration)

	for range 2 {
		actual := updateExam(candidate, attempt, newCorrectSubmission(attempt, 30))

		assert.Equal(t, 5, *actual.CorrectCount)
		assert.Equal(t, 25, *actual.LateAnswerCount)
	}
}

func TestUpdateExam_ReportsNoLateAnswersForARepeatedSubmission(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	attempt := candidate.StartExam(apptest.A1Exam)
	updateExam(candidate, attempt, newCorrectSubmission(attempt, 30))

	actual := updateExam(candidate, attempt, newCorrectSubmission(attempt, 30))

	assert.Zero(t, *actual.LateAnswerCount)
}

func TestUpdateExam_ShowsSkillScoresOnlyWhenHalfIsAnswered(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	candidate.Server.GrantSubscription(candidate.Client, api.PaidTierGold, 1)

	for answerCount, expectedScoreCount := range map[int]int{14: 0, 15: 4} {
		attempt := candidate.StartExam(apptest.A1Exam)
		actual := updateExam(candidate, attempt, newCorrectSubmission(attempt, answerCount))

		assert.Len(t, *actual.SkillScores, expectedScoreCount, "answerCount %d", answerCount)
	}
}

func TestUpdateExam_TellsTheOtherPhoneOfASubmission(t *testing.T) {
	t.Parallel()
	candidate := apptest.NewExamCandidate(t, "")
	socket := candidate.Server.SignIn(apptest.CandidateEmail).Subscribe()
	attempt := candidate.StartExam(apptest.A1Exam)
	socket.WaitForHint("exams")

	updateExam(candidate, attempt, newCorrectSubmission(attempt, 1))

	socket.WaitForHint("exams")
}
