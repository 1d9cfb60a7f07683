package assessment

import (
	"fmt"
	"time"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/bank"
	"gangway/internal/entitlement"
)

// The rules of a level exam and of a position exam.
const (
	ExamDuration = 40 * time.Minute
	PassPercent  = 70
)

const (
	screeningDuration = 30 * time.Minute
	examRetryInterval = 24 * time.Hour
)

// examAttempt is an exam or a screening test. A screening test is never Passed. The migrations
// explain the columns.
type examAttempt struct {
	ID               string
	UserID           string
	BankID           bank.ID
	Questions        questionList `gorm:"serializer:json;<-:create"`
	Answers          []int        `gorm:"serializer:json"`
	AnswerTimesMs    []int        `gorm:"serializer:json"`
	LateAnswerCount  int
	UTCOffsetMinutes int
	StartedAt        time.Time
	DeadlineAt       time.Time
	SubmittedAt      *time.Time
	SkillScores      []api.SkillScore `gorm:"serializer:json"`
	Passed           bool
}

// currentFirst orders the attempts of one bank so that the first one decides what the learner can
// do next: an open attempt, else a pass, else the newest.
const currentFirst = "submitted_at IS NULL DESC, passed DESC, sequence_number DESC"

func getDuration(bankID bank.ID) time.Duration {
	if bankID.IsExam() {
		return ExamDuration
	}
	return screeningDuration
}

func (a *examAttempt) isOpen() bool {
	return a.SubmittedAt == nil
}

func (a *examAttempt) isTimedOut() bool {
	return !a.isOpen() && a.SubmittedAt.Equal(a.DeadlineAt)
}

// isVoid is true for an attempt that the learner may never have seen, so it does not count as a fail.
func (a *examAttempt) isVoid() bool {
	return a.isTimedOut() && a.countAnswered() == 0
}

func (a *examAttempt) countAnswered() (count int) {
	for _, answer := range a.Answers {
		if answer != noAnswer {
			count++
		}
	}
	return count
}

func (a *examAttempt) countCorrect() (count int) {
	for _, score := range a.SkillScores {
		count += score.CorrectCount
	}
	return count
}

func (a *examAttempt) getElapsedMs(now time.Time) int {
	return max(int(now.Sub(a.StartedAt).Milliseconds()), 0)
}

// applyUpdate enforces the deadline, then records the answers, then submits.
func (a *examAttempt) applyUpdate(update api.ExamUpdate, now time.Time) error {
	if a.isOpen() && !now.Before(a.DeadlineAt) {
		a.closeAt(a.DeadlineAt)
	}
	if err := a.recordAnswers(update.Answers, now); err != nil {
		return err
	}
	if a.isOpen() && update.IsSubmitted {
		a.closeAt(now)
	}
	return nil
}

// recordAnswers keeps the latest choice for each question. A closed attempt only counts the answers
// that would have changed it.
func (a *examAttempt) recordAnswers(answers []api.ExamAnswer, now time.Time) error {
	lateCount := 0
	for _, answer := range answers {
		index := answer.QuestionIndex
		if index >= len(a.Answers) {
			return apperror.NewInvalidField("questionIndex", fmt.Sprintf("must be less than %d", len(a.Answers)))
		}
		// A time in the future would block every later choice.
		timeMs := a.getElapsedMs(now)
		if answer.TimeMs != nil {
			timeMs = min(timeMs, *answer.TimeMs)
		}
		if timeMs < a.AnswerTimesMs[index] {
			continue
		}
		if a.isOpen() {
			a.Answers[index], a.AnswerTimesMs[index] = answer.OptionIndex, timeMs
		} else if answer.OptionIndex != a.Answers[index] {
			lateCount++
		}
	}
	// A sum would count a repeated request twice.
	a.LateAnswerCount = max(a.LateAnswerCount, lateCount)
	return nil
}

func (a *examAttempt) closeAt(submittedAt time.Time) {
	a.SubmittedAt = &submittedAt
	a.SkillScores = a.Questions.scoreSkills(a.Answers)
	a.Passed = a.BankID.IsExam() && 100*a.countCorrect() >= PassPercent*len(a.Answers)
}

// getRetryAt returns nil unless this attempt keeps the learner from starting another at now.
func (a *examAttempt) getRetryAt(subscription entitlement.Entitlement, now time.Time) *time.Time {
	isFailedExam := a.BankID.IsExam() && !a.isOpen() && !a.Passed && !a.isVoid()
	hasGold := subscription.Tier == api.EntitlementTierGold && subscription.Unlocks(now)
	if !isFailedExam || hasGold || now.Sub(*a.SubmittedAt) >= examRetryInterval {
		return nil
	}
	return new(a.SubmittedAt.Add(examRetryInterval))
}
