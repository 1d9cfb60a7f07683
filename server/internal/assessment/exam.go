package assessment

import (
	"math"
	"time"

	"gangway/api"
	"gangway/internal/entitlement"
)

const (
	passPercent       = 70
	examRetryInterval = 24 * time.Hour
)

var durationsByKind = map[api.ExamAttemptKind]time.Duration{
	api.ExamAttemptKindLevel:     40 * time.Minute,
	api.ExamAttemptKindScreening: 30 * time.Minute,
}

// examAttempt is a level exam or a screening test. A screening test has no Level and is never Passed.
type examAttempt struct {
	ID          string
	UserID      string
	Kind        api.ExamAttemptKind
	StudyLang   api.StudyLang
	Level       api.Level
	Questions   questionList `gorm:"serializer:json;<-:create"`
	Answers     []int        `gorm:"serializer:json"`
	StartedAt   time.Time
	DeadlineAt  time.Time
	SubmittedAt *time.Time
	Passed      bool
}

func (a *examAttempt) acceptsAnswers(now time.Time) bool {
	return a.SubmittedAt == nil && now.Before(a.DeadlineAt)
}

func (a *examAttempt) hasPassingScore() bool {
	return a.Kind == api.ExamAttemptKindLevel && 100*a.Questions.countCorrect(a.Answers) >= passPercent*len(a.Questions)
}

// getRetryAt returns nil unless this attempt keeps a learner with plan from starting another at now.
func (a *examAttempt) getRetryAt(plan entitlement.Entitlement, now time.Time) *time.Time {
	isFailedExam := a.Kind == api.ExamAttemptKindLevel && a.SubmittedAt != nil && !a.Passed
	hasGold := plan.Tier == api.EntitlementTierGold && plan.Unlocks(now)
	if !isFailedExam || hasGold || now.Sub(*a.SubmittedAt) >= examRetryInterval {
		return nil
	}
	return new(a.SubmittedAt.Add(examRetryInterval))
}

// toSummary returns the API's attempt without questions, answers, mistakes and certificate.
func (a *examAttempt) toSummary(plan entitlement.Entitlement, now time.Time) api.ExamAttempt {
	summary := api.ExamAttempt{
		ID:            a.ID,
		Kind:          a.Kind,
		StudyLang:     a.StudyLang,
		StartedAt:     a.StartedAt,
		SubmittedAt:   a.SubmittedAt,
		QuestionCount: len(a.Questions),
	}
	if a.Kind == api.ExamAttemptKindLevel {
		summary.Level = &a.Level
	}
	if a.SubmittedAt == nil {
		summary.RemainingSeconds = countSecondsUntil(a.DeadlineAt, now)
		return summary
	}
	correctCount := a.Questions.countCorrect(a.Answers)
	summary.CorrectCount = &correctCount
	summary.ScorePct = new(int(math.Round(100 * float64(correctCount) / float64(len(a.Questions)))))
	summary.Passed = &a.Passed
	summary.SkillScores = new(a.Questions.scoreSkills(a.Answers))
	if summary.RetryAt = a.getRetryAt(plan, now); summary.RetryAt != nil {
		summary.RetrySeconds = new(countSecondsUntil(*summary.RetryAt, now))
	}
	return summary
}

func (a *examAttempt) addDetails(summary api.ExamAttempt) api.ExamAttempt {
	summary.Questions, summary.Answers = new(a.Questions.toAPI()), &a.Answers
	// A level exam never reveals its key, since a retry draws from the same bank.
	if a.Kind == api.ExamAttemptKindScreening && a.SubmittedAt != nil {
		summary.Mistakes = new(a.Questions.listMistakes(a.Answers))
	}
	return summary
}

func countSecondsUntil(instant, now time.Time) int {
	return max(int(math.Ceil(instant.Sub(now).Seconds())), 0)
}
