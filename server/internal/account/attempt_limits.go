package account

import (
	"bytes"
	"time"

	"gangway/internal/apperror"
)

const (
	maxAttemptsPerCode = 5
	failureWindow      = 24 * time.Hour
	// An attempt is compared with every valid code, and each comparison matches with a probability of
	// 1 in 1,000,000. Fewer comparisons than this keep an address's daily total below 1 in 1,000.
	comparisonBudget = 1000
	// A client may use a tenth of the budget that remains, so that a few clients cannot exhaust it.
	clientShareDivisor = 10
)

// ErrAttemptsExhausted means that the client must request a new code before its next attempt.
var ErrAttemptsExhausted = apperror.New(apperror.KindUnauthenticated, "code_attempts_exhausted", "the attempts are used up; request a new code")

type failedSignIn struct {
	ID           int64
	Email        string
	ClientHash   []byte
	CodeCount    int
	NewestCodeID int64
	CreatedAt    time.Time
}

// checkAttemptLimits decides whether attempt may be made. failures are those of its address in the
// last failureWindow, newest first.
func checkAttemptLimits(attempt failedSignIn, failures []failedSignIn) error {
	addressComparisonCount, clientComparisonCount := attempt.CodeCount, attempt.CodeCount
	failureCountSinceNewestCode := 0
	for _, failure := range failures {
		addressComparisonCount += failure.CodeCount
		if bytes.Equal(failure.ClientHash, attempt.ClientHash) {
			clientComparisonCount += failure.CodeCount
			if failure.NewestCodeID >= attempt.NewestCodeID {
				failureCountSinceNewestCode++
			}
		}
		if clientComparisonCount > (comparisonBudget-addressComparisonCount)/clientShareDivisor {
			return apperror.ErrRateLimited.WithRetryAt(failure.CreatedAt.Add(failureWindow))
		}
	}
	if failureCountSinceNewestCode >= maxAttemptsPerCode {
		return ErrAttemptsExhausted
	}
	return nil
}
