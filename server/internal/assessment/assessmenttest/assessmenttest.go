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
	var answers []int
	for _, table := range []string{"exam_attempts", "placement_attempts"} {
		var attempt struct {
			Questions []catalog.BankQuestion `gorm:"serializer:json"`
		}
		if err := db.WithContext(ctx).Table(table).Find(&attempt, "id::text = ?", attemptID).Error; err != nil {
			return nil, err
		}
		for _, question := range attempt.Questions {
			answers = append(answers, question.CorrectOptionIndex)
		}
	}
	if answers == nil {
		return nil, apperror.ErrNotFound
	}
	return answers, nil
}
