package assessment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/bank"
	"gangway/internal/certificate"
	"gangway/internal/realtime"
)

const placementRetryInterval = 7 * 24 * time.Hour

type placementAttempt struct {
	ID           string
	UserID       string
	StudyLang    api.StudyLang
	Questions    questionList `gorm:"serializer:json;<-:create"`
	Answers      []int        `gorm:"serializer:json"`
	CorrectCount int
	Level        *api.Level
	TakenAt      *time.Time
}

// StartPlacement returns the user's unfinished placement test of studyLang, or draws a new one.
func (s *Service) StartPlacement(ctx context.Context, userID string, studyLang api.StudyLang) (api.Placement, error) {
	var attempt placementAttempt
	err := account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, user *account.User) error {
		if retryAt := user.GetPlacementRetryAt(studyLang); retryAt != nil && s.Clock.Now().Before(*retryAt) {
			return errRetryNotAvailable.WithRetryAt(*retryAt)
		}
		attempts := tx.Model(&placementAttempt{}).Where("user_id = ? AND study_lang = ?", userID, studyLang).Session(&gorm.Session{})
		if result := attempts.Find(&attempt, "taken_at IS NULL"); result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
		questions, err := drawTest(tx, bank.NewPlacementID(studyLang).Key(), attempts)
		if err != nil {
			return err
		}
		attempt = placementAttempt{ID: uuid.NewString(), UserID: userID, StudyLang: studyLang, Questions: questions}
		return tx.Create(&attempt).Error
	})
	if err != nil {
		return api.Placement{}, fmt.Errorf("start placement test: %w", err)
	}
	return api.Placement{ID: attempt.ID, Questions: attempt.Questions.toAPI()}, nil
}

// SubmitPlacement scores a test and sets the user's level. A repeated call returns the first result.
func (s *Service) SubmitPlacement(ctx context.Context, userID, attemptID string, answers []int) (api.PlacementResult, error) {
	var attempt *placementAttempt
	err := account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, user *account.User) (err error) {
		if attempt, err = findAttempt[placementAttempt](tx, userID, attemptID); err != nil || attempt.TakenAt != nil {
			return err
		}
		if err := attempt.Questions.validateAnswers(answers); err != nil {
			return err
		}
		passedBankIDs, err := certificate.ListPassedBanks(tx, userID)
		if err != nil {
			return err
		}
		minimumLevel := getMinimumLevel(attempt.StudyLang, user.GetLevel(attempt.StudyLang), passedBankIDs)
		now := s.Clock.Now()
		attempt.Answers, attempt.TakenAt = answers, &now
		attempt.CorrectCount = attempt.Questions.countCorrect(answers)
		attempt.Level = new(max(getPlacementLevel(attempt.CorrectCount), minimumLevel))
		if err := tx.Save(attempt).Error; err != nil {
			return err
		}
		user.SetLevel(attempt.StudyLang, *attempt.Level)
		user.SetPlacementRetryAt(attempt.StudyLang, now.Add(placementRetryInterval))
		return tx.Save(user).Error
	})
	if err != nil {
		return api.PlacementResult{}, fmt.Errorf("submit placement test: %w", err)
	}
	s.Hub.Publish(userID, realtime.TopicProgress)
	return api.PlacementResult{
		Correct:     attempt.CorrectCount,
		Level:       *attempt.Level,
		ScoredLevel: getPlacementLevel(attempt.CorrectCount),
		RetryAt:     attempt.TakenAt.Add(placementRetryInterval),
	}, nil
}
