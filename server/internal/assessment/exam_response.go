package assessment

import (
	"math"
	"time"

	"gangway/api"
	"gangway/internal/account"
)

// toSummary returns the API's attempt without what addDetails adds, and without the certificate.
func (a *examAttempt) toSummary(user *account.User, now time.Time) api.ExamAttempt {
	subject := a.BankID.Subject()
	summary := api.ExamAttempt{
		ID:            a.ID,
		Kind:          getKind(subject),
		StudyLang:     subject.StudyLang,
		Level:         subject.Level,
		Position:      subject.Position,
		StartedAt:     a.StartedAt,
		SubmittedAt:   a.SubmittedAt,
		QuestionCount: len(a.Answers),
	}
	if a.isOpen() {
		summary.RemainingSeconds = countSecondsUntil(a.DeadlineAt, now)
		summary.ElapsedMs = new(a.getElapsedMs(now))
		summary.Answers, summary.AnswerTimesMs = &a.Answers, &a.AnswerTimesMs
		return summary
	}
	summary.CorrectCount = new(a.countCorrect())
	summary.ScorePct = new(int(math.Round(100 * float64(a.countCorrect()) / float64(len(a.Answers)))))
	summary.Passed = &a.Passed
	summary.SkillScores = new(a.listVisibleSkillScores())
	summary.IsTimedOut, summary.IsVoid = new(a.isTimedOut()), new(a.isVoid())
	summary.LateAnswerCount = &a.LateAnswerCount
	if summary.RetryAt = a.getRetryAt(user.GetEntitlement(now), now); summary.RetryAt != nil {
		summary.RetrySeconds = new(countSecondsUntil(*summary.RetryAt, now))
	}
	if a.Passed {
		summary.CurrentLevel = new(user.GetLevel(subject.StudyLang))
	}
	return summary
}

// listVisibleSkillScores hides the scores of a mostly blank attempt, since with few answers to a
// skill they reveal the key.
func (a *examAttempt) listVisibleSkillScores() []api.SkillScore {
	if 2*a.countAnswered() < len(a.Answers) {
		return []api.SkillScore{}
	}
	return a.SkillScores
}

func (a *examAttempt) addDetails(summary api.ExamAttempt) api.ExamAttempt {
	summary.Questions, summary.Answers = new(a.Questions.toAPI()), &a.Answers
	// An exam never reveals its key, since a retry draws from the same bank.
	if !a.BankID.IsExam() && !a.isOpen() {
		summary.Mistakes = new(a.Questions.listMistakes(a.Answers))
	}
	return summary
}

func getKind(subject api.ExamSubject) api.ExamAttemptKind {
	switch {
	case subject.Level != nil:
		return api.ExamAttemptKindLevel
	case subject.Position != nil:
		return api.ExamAttemptKindPosition
	default:
		return api.ExamAttemptKindScreening
	}
}

func countSecondsUntil(instant, now time.Time) int {
	return max(int(math.Ceil(instant.Sub(now).Seconds())), 0)
}
