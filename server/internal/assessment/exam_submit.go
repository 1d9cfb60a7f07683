package assessment

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/realtime"
	"gangway/internal/seed"
)

// SaveAnswer stores one answer of an open attempt. noAnswer clears it.
func (s *Service) SaveAnswer(ctx context.Context, userID, attemptID string, questionIndex, optionIndex int) error {
	return account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, _ *account.User) error {
		attempt, err := findAttempt[examAttempt](tx.Omit("questions"), userID, attemptID)
		if err != nil {
			return err
		}
		if questionIndex >= len(attempt.Answers) {
			return apperror.NewInvalidField("questionIndex", fmt.Sprintf("must be less than %d", len(attempt.Answers)))
		}
		if !attempt.acceptsAnswers(s.Clock.Now()) {
			return errExamClosed
		}
		attempt.Answers[questionIndex] = optionIndex
		return tx.Save(attempt).Error
	})
}

// SubmitExam closes an attempt and returns its result. answers counts only while the attempt is
// open, and noAnswer keeps the saved answer.
func (s *Service) SubmitExam(ctx context.Context, user *account.User, attemptID string, answers []int) (api.ExamAttempt, error) {
	err := s.closeAttempt(ctx, user.ID, attemptID, func(attempt *examAttempt) error {
		now := s.Clock.Now()
		if !attempt.acceptsAnswers(now) {
			return submitAtDeadline(attempt)
		}
		if err := attempt.Questions.validateAnswers(answers); err != nil {
			return err
		}
		for index, answer := range answers {
			if answer != noAnswer {
				attempt.Answers[index] = answer
			}
		}
		attempt.SubmittedAt = &now
		return nil
	})
	if err != nil {
		return api.ExamAttempt{}, err
	}
	return s.GetExam(ctx, user, attemptID)
}

// CloseExpiredAttempts scores the saved answers of every attempt that is past its deadline.
func (s *Service) CloseExpiredAttempts(ctx context.Context) error {
	return s.closeExpiredAttempts(ctx, s.DB)
}

// CloseExpiredAttemptsOfUser runs when a request is authenticated, so that every response is correct
// while the background job is not running.
func (s *Service) CloseExpiredAttemptsOfUser(ctx context.Context, userID string) error {
	return s.closeExpiredAttempts(ctx, s.DB.Where("user_id = ?", userID))
}

func (s *Service) closeExpiredAttempts(ctx context.Context, scope *gorm.DB) error {
	var attempts []examAttempt
	err := scope.WithContext(ctx).Select("id", "user_id").Order("deadline_at").
		Find(&attempts, "submitted_at IS NULL AND deadline_at <= ?", s.Clock.Now()).Error
	for _, attempt := range attempts {
		err = errors.Join(err, s.closeAttempt(ctx, attempt.UserID, attempt.ID, submitAtDeadline))
	}
	return err
}

func submitAtDeadline(attempt *examAttempt) error {
	attempt.SubmittedAt = &attempt.DeadlineAt
	return nil
}

// closeAttempt calls submit to set an open attempt's final answers and SubmittedAt, then scores it.
// It leaves a closed attempt as it is.
func (s *Service) closeAttempt(ctx context.Context, userID, attemptID string, submit func(*examAttempt) error) error {
	var isNewPass bool
	err := account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, user *account.User) error {
		attempt, err := findAttempt[examAttempt](tx, userID, attemptID)
		if err != nil || attempt.SubmittedAt != nil {
			return err
		}
		if err := submit(attempt); err != nil {
			return err
		}
		attempt.Passed = attempt.hasPassingScore()
		if err := tx.Save(attempt).Error; err != nil || !attempt.Passed {
			return err
		}
		isNewPass = true
		return s.applyPass(tx, user, attempt)
	})
	if err != nil {
		return fmt.Errorf("close attempt: %w", err)
	}
	if isNewPass {
		s.Hub.Publish(userID, realtime.TopicProgress)
		s.Hub.Publish(userID, realtime.TopicCertificates)
	}
	return nil
}

func (s *Service) applyPass(tx *gorm.DB, user *account.User, attempt *examAttempt) error {
	nextLevelIndex := slices.Index(seed.Levels, string(attempt.Level)) + 1
	if attempt.Level == user.GetLevel(attempt.StudyLang) && nextLevelIndex < len(seed.Levels) {
		user.SetLevel(attempt.StudyLang, api.Level(seed.Levels[nextLevelIndex]))
		if err := tx.Save(user).Error; err != nil {
			return err
		}
	}
	return s.Certificates.IssuePending(tx, user)
}
