// Package assessment draws, times and scores placement tests, exams and screening tests.
package assessment

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/internal/apperror"
	"gangway/internal/certificate"
	"gangway/internal/clock"
	"gangway/internal/realtime"
)

var (
	errTestUnavailable   = apperror.New(apperror.KindNotFound, "test_unavailable", "this test is not published")
	errRetryNotAvailable = apperror.New(apperror.KindConflict, "retry_not_available", "the test cannot be taken again before retryAt")
	errLessonsIncomplete = apperror.New(apperror.KindForbidden, "lessons_incomplete", "every lesson of the course must be finished first")
	errExamClosed        = apperror.New(apperror.KindConflict, "exam_closed", "the attempt is submitted or past its deadline")
)

// Service implements the assessment operations.
type Service struct {
	DB           *gorm.DB
	Clock        clock.Clock
	Hub          *realtime.Hub
	Certificates *certificate.Service
}

// findAttempt returns apperror.ErrNotFound for another user's attempt too, which hides that it exists.
func findAttempt[Attempt any](db *gorm.DB, userID, attemptID string) (*Attempt, error) {
	id, err := uuid.Parse(attemptID)
	if err != nil {
		return nil, apperror.ErrNotFound
	}
	var attempt Attempt
	err = db.Take(&attempt, "id = ? AND user_id = ?", id, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.ErrNotFound
	}
	return &attempt, err
}
