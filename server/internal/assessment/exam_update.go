package assessment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/realtime"
)

// UpdateExam records answers and may submit the attempt. While the attempt is open the result omits
// the questions, which the caller has.
func (s *Service) UpdateExam(ctx context.Context, userID, attemptID string, update api.ExamUpdate) (api.ExamAttempt, error) {
	attempt, user, err := s.changeAttempt(ctx, userID, attemptID, func(attempt *examAttempt, now time.Time) error {
		return attempt.applyUpdate(update, now)
	})
	if err != nil {
		return api.ExamAttempt{}, err
	}
	if attempt.isOpen() {
		return attempt.toSummary(user, s.Clock.Now()), nil
	}
	return s.GetExam(ctx, user, attemptID)
}

// SaveAnswer is UpdateExam for one answer, and fails if the attempt is closed. noAnswer clears it.
func (s *Service) SaveAnswer(ctx context.Context, userID, attemptID string, answer api.ExamAnswer) error {
	attempt, err := s.UpdateExam(ctx, userID, attemptID, api.ExamUpdate{Answers: []api.ExamAnswer{answer}})
	if err == nil && attempt.SubmittedAt != nil {
		return errExamClosed
	}
	return err
}

// SubmitExam closes an attempt with one option index for each question. noAnswer keeps the saved answer.
func (s *Service) SubmitExam(ctx context.Context, userID, attemptID string, optionIndexes []int) (api.ExamAttempt, error) {
	update := api.ExamUpdate{IsSubmitted: true}
	for questionIndex, optionIndex := range optionIndexes {
		if optionIndex != noAnswer {
			update.Answers = append(update.Answers, api.ExamAnswer{QuestionIndex: questionIndex, OptionIndex: optionIndex})
		}
	}
	_, user, err := s.changeAttempt(ctx, userID, attemptID, func(attempt *examAttempt, now time.Time) error {
		if err := attempt.Questions.validateAnswers(optionIndexes); err != nil && attempt.isOpen() {
			return err
		}
		return attempt.applyUpdate(update, now)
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
		_, updateErr := s.UpdateExam(ctx, attempt.UserID, attempt.ID, api.ExamUpdate{})
		err = errors.Join(err, updateErr)
	}
	return err
}

// changeAttempt is the only writer of a started attempt. It returns the attempt and the user as saved.
func (s *Service) changeAttempt(
	ctx context.Context, userID, attemptID string, change func(*examAttempt, time.Time) error,
) (attempt *examAttempt, user *account.User, err error) {
	var isNewlyClosed bool
	err = account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, lockedUser *account.User) (err error) {
		user = lockedUser
		if attempt, err = findAttempt[examAttempt](tx, userID, attemptID); err != nil {
			return err
		}
		wasOpen := attempt.isOpen()
		if err := change(attempt, s.Clock.Now()); err != nil {
			return err
		}
		if err := tx.Save(attempt).Error; err != nil {
			return err
		}
		if isNewlyClosed = wasOpen && !attempt.isOpen(); isNewlyClosed && attempt.Passed {
			return s.applyPass(tx, user, attempt)
		}
		return nil
	})
	if err != nil {
		return nil, nil, fmt.Errorf("change attempt: %w", err)
	}
	if isNewlyClosed {
		s.Hub.Publish(userID, realtime.TopicExams)
	}
	if isNewlyClosed && attempt.Passed {
		s.Hub.Publish(userID, realtime.TopicProgress)
		s.Hub.Publish(userID, realtime.TopicCertificates)
	}
	return attempt, user, nil
}

// applyPass advances the current level if it is the one passed. Without a name, the certificate
// waits until the learner confirms one.
func (s *Service) applyPass(tx *gorm.DB, user *account.User, attempt *examAttempt) error {
	if subject := attempt.BankID.Subject(); subject.Level != nil && *subject.Level == user.GetLevel(subject.StudyLang) {
		user.SetLevel(subject.StudyLang, getNextLevel(*subject.Level))
		if err := tx.Save(user).Error; err != nil {
			return err
		}
	}
	if !account.IsValidCertificateName(user.CertificateName) {
		return nil
	}
	_, err := s.Certificates.Issue(tx, user.ID, attempt.BankID, user.CertificateName, attempt.UTCOffsetMinutes)
	return err
}
