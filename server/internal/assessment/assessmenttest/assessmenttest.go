// Package assessmenttest reveals answer keys to tests and to the dev server.
package assessmenttest

import (
	"context"

	"gorm.io/gorm"

	"gangway/internal/apperror"
	"gangway/internal/catalog"
)

// GetAnswerKey returns the correct option indexes of an exam, screening or placement attempt.
func GetAnswerKey(ctx context.Context, db *gorm.DB, attemptID string) ([]int, error) {
	var attempt struct {
		Questions []catalog.BankQuestion `gorm:"serializer:json"`
	}
	err := db.WithContext(ctx).Raw(`
		SELECT questions FROM exam_attempts WHERE id::text = ?
		UNION ALL SELECT questions FROM placement_attempts WHERE id::text = ?`, attemptID, attemptID).Scan(&attempt).Error
	if err != nil {
		return nil, err
	}
	if attempt.Questions == nil {
		return nil, apperror.ErrNotFound
	}
	answers := make([]int, len(attempt.Questions))
	for index, question := range attempt.Questions {
		answers[index] = question.CorrectOptionIndex
	}
	return answers, nil
}
