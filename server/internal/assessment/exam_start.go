package assessment

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/account"
	"gangway/internal/seed"
)

// StartExam returns the user's open attempt of the level exam, or starts one.
func (s *Service) StartExam(ctx context.Context, user *account.User, exam api.LanguageLevel) (api.ExamAttempt, error) {
	bankKey := seed.BankKey{Language: string(exam.StudyLang), Kind: seed.BankExam, Level: string(exam.Level)}
	return s.startAttempt(ctx, user, bankKey, examAttempt{Kind: api.ExamAttemptKindLevel, StudyLang: exam.StudyLang, Level: exam.Level})
}

// StartScreening returns the user's open screening test, or starts one.
func (s *Service) StartScreening(ctx context.Context, user *account.User, studyLang api.StudyLang) (api.ExamAttempt, error) {
	bankKey := seed.BankKey{Language: string(studyLang), Kind: seed.BankScreening}
	return s.startAttempt(ctx, user, bankKey, examAttempt{Kind: api.ExamAttemptKindScreening, StudyLang: studyLang})
}

// startAttempt takes an attempt that has only its Kind, StudyLang and Level.
func (s *Service) startAttempt(ctx context.Context, user *account.User, bankKey seed.BankKey, attempt examAttempt) (api.ExamAttempt, error) {
	err := account.RunWithUserLock(s.DB.WithContext(ctx), user.ID, func(tx *gorm.DB, user *account.User) (err error) {
		previousAttempts := tx.Model(&examAttempt{}).
			Where("user_id = ? AND study_lang = ? AND level = ?", user.ID, attempt.StudyLang, attempt.Level).
			Session(&gorm.Session{})
		var newest examAttempt
		if err := previousAttempts.Omit("questions").Order("sequence_number DESC").Limit(1).Find(&newest).Error; err != nil {
			return err
		}
		// An open attempt resumes even if the plan has ended since it started.
		if newest.ID != "" && newest.SubmittedAt == nil {
			attempt.ID = newest.ID
			return nil
		}
		now := s.Clock.Now()
		if err := checkEligibility(tx, user, attempt, now); err != nil {
			return err
		}
		if retryAt := newest.getRetryAt(user.GetEntitlement(now), now); retryAt != nil {
			return errRetryNotAvailable.WithRetryAt(*retryAt)
		}
		if attempt.Questions, err = drawTest(tx, bankKey, previousAttempts); err != nil {
			return err
		}
		attempt.ID, attempt.UserID = uuid.NewString(), user.ID
		attempt.Answers = slices.Repeat([]int{noAnswer}, len(attempt.Questions))
		attempt.StartedAt, attempt.DeadlineAt = now, now.Add(durationsByKind[attempt.Kind])
		return tx.Create(&attempt).Error
	})
	if err != nil {
		return api.ExamAttempt{}, fmt.Errorf("start attempt on %s: %w", bankKey.ID(), err)
	}
	return s.GetExam(ctx, user, attempt.ID)
}

func checkEligibility(tx *gorm.DB, user *account.User, attempt examAttempt, now time.Time) error {
	isCurrentLevelExam := attempt.Level == user.GetLevel(attempt.StudyLang)
	if !isCurrentLevelExam && !user.GetEntitlement(now).Unlocks(now) {
		return access.ErrPlanRequired
	}
	if attempt.Kind == api.ExamAttemptKindScreening {
		return nil
	}
	var counts struct{ LessonCount, DoneCount int }
	err := tx.Raw(`
		SELECT count(*) AS lesson_count, count(completed_at) AS done_count
		FROM lessons
		JOIN courses ON courses.id = course_id
		LEFT JOIN lesson_progress ON lesson_id = lessons.id AND user_id = ?
		WHERE study_lang = ? AND level = ? AND NOT lessons.is_retired`, user.ID, attempt.StudyLang, attempt.Level).Scan(&counts).Error
	switch {
	case err != nil:
		return fmt.Errorf("count finished lessons: %w", err)
	case counts.LessonCount == 0:
		return errTestUnavailable
	case counts.DoneCount < counts.LessonCount:
		return errLessonsIncomplete
	default:
		return nil
	}
}
