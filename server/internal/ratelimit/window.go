package ratelimit

import (
	"time"

	"gangway/internal/apperror"
)

// Window allows MaxCount actions in any period of Duration. The caller stores the actions' times.
type Window struct {
	MaxCount int
	Duration time.Duration
}

// Check returns apperror.ErrRateLimited with the retry time unless an action is allowed at now.
// earlierTimes are the times of the earlier actions, newest first.
func (w Window) Check(earlierTimes []time.Time, now time.Time) error {
	if len(earlierTimes) < w.MaxCount {
		return nil
	}
	if retryAt := earlierTimes[w.MaxCount-1].Add(w.Duration); retryAt.After(now) {
		return apperror.ErrRateLimited.WithRetryAt(retryAt)
	}
	return nil
}
