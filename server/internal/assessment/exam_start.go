package assessment

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/bank"
	"gangway/internal/realtime"
)

// StartExam returns the user's open or passed attempt of the exam, or starts one.
func (s *Service) StartExam(ctx context.Context, user *account.User, request api.ExamStart) (api.ExamAttempt, error) {
	bankID, err := bank.NewExamID(api.ExamSubject{StudyLang: request.StudyLang, Level: request.Level, Position: request.Position})
	if err != nil {
		return api.ExamAttempt{}, err
	}
	return s.startAttempt(ctx, user, bankID, request.UtcOffsetMinutes)
}

// StartScreening returns the user's open screening test, or starts one.
func (s *Service) StartScreening(ctx context.Context, user *account.User, studyLang api.StudyLang) (api.ExamAttempt, error) {
	return s.startAttempt(ctx, user, bank.NewScreeningID(studyLang), 0)
}

func (s *Service) startAttempt(ctx context.Context, user *account.User, bankID bank.ID, utcOffsetMinutes int) (api.ExamAttempt, error) {
	attemptID := uuid.NewString()
	err := account.RunWithUserLock(s.DB.WithContext(ctx), user.ID, func(tx *gorm.DB, user *account.User) error {
		previousAttempts := tx.Model(&examAttempt{}).Where("user_id = ? AND bank_id = ?", user.ID, bankID).Session(&gorm.Session{})
		var current examAttempt
		if err := previousAttempts.Omit("questions").Order(currentFirst).Limit(1).Find(&current).Error; err != nil {
			return err
		}
		// These are returned even if the subscription has ended since they started.
		if current.ID != "" && (current.isOpen() || current.Passed) {
			attemptID = current.ID
			return nil
		}
		now := s.Clock.Now()
		if err := checkEligibility(tx, user, bankID, now); err != nil {
			return err
		}
		if retryAt := current.getRetryAt(user.GetEntitlement(now), now); retryAt != nil {
			return errRetryNotAvailable.WithRetryAt(*retryAt)
		}
		if err := checkStartLimits(previousAttempts, now); err != nil {
			return err
		}
		questions, err := drawTest(tx, bankID.Key(), previousAttempts)
		if err != nil {
			return err
		}
		return tx.Create(&examAttempt{
			ID:               attemptID,
			UserID:           user.ID,
			BankID:           bankID,
			Questions:        questions,
			Answers:          slices.Repeat([]int{noAnswer}, len(questions)),
			AnswerTimesMs:    make([]int, len(questions)),
			UTCOffsetMinutes: utcOffsetMinutes,
			StartedAt:        now,
			DeadlineAt:       now.Add(getDuration(bankID)),
		}).Error
	})
	if err != nil {
		return api.ExamAttempt{}, fmt.Errorf("start attempt on %s: %w", bankID, err)
	}
	s.Hub.Publish(user.ID, realtime.TopicExams)
	return s.GetExam(ctx, user, attemptID)
}
