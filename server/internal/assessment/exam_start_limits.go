package assessment

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"gangway/internal/apperror"
	"gangway/internal/ratelimit"
)

// A script that learns the key from its scores needs about 25 low scores before it passes. The wait
// spreads them over months.
const (
	maxLowScoreCount      = 10
	lowScoreRetryInterval = 5 * 24 * time.Hour
)

// startLimits bounds what a script can store. The longest window is first, since its retry time is
// the latest.
var startLimits = []ratelimit.Window{{MaxCount: 30, Duration: 24 * time.Hour}, {MaxCount: 10, Duration: time.Hour}}

// checkStartLimits limits the starts of one learner on one bank, whose attempts previousAttempts selects.
func checkStartLimits(previousAttempts *gorm.DB, now time.Time) error {
	var attempts []examAttempt
	if err := previousAttempts.Omit("questions").Order("sequence_number DESC").Find(&attempts).Error; err != nil {
		return fmt.Errorf("read previous attempts: %w", err)
	}
	if err := checkLowScores(attempts, now); err != nil {
		return err
	}
	startTimes := make([]time.Time, len(attempts))
	for index, attempt := range attempts {
		startTimes[index] = attempt.StartedAt
	}
	for _, limit := range startLimits {
		if err := limit.Check(startTimes, now); err != nil {
			return err
		}
	}
	return nil
}

// checkLowScores makes every low score from number maxLowScoreCount on wait. attempts are closed, newest first.
func checkLowScores(attempts []examAttempt, now time.Time) error {
	lowScoreCount := 0
	for _, attempt := range attempts {
		if attempt.isLowScore() {
			lowScoreCount++
		}
	}
	if lowScoreCount < maxLowScoreCount || !attempts[0].isLowScore() {
		return nil
	}
	if retryAt := attempts[0].SubmittedAt.Add(lowScoreRetryInterval); retryAt.After(now) {
		return apperror.ErrRateLimited.WithRetryAt(retryAt)
	}
	return nil
}
