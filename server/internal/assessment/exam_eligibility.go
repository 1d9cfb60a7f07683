package assessment

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"gangway/internal/access"
	"gangway/internal/account"
	"gangway/internal/bank"
	"gangway/internal/ratelimit"
)

// startLimits applies to each learner and bank. It bounds what a script can store, and learn of the
// key from scores. The longest window is first, since its retry time is the latest.
var startLimits = []ratelimit.Window{{MaxCount: 30, Duration: 24 * time.Hour}, {MaxCount: 10, Duration: time.Hour}}

func checkStartLimits(previousAttempts *gorm.DB, now time.Time) error {
	var startTimes []time.Time
	err := previousAttempts.Order("sequence_number DESC").Limit(startLimits[0].MaxCount).Pluck("started_at", &startTimes).Error
	if err != nil {
		return fmt.Errorf("read previous start times: %w", err)
	}
	for _, limit := range startLimits {
		if err := limit.Check(startTimes, now); err != nil {
			return err
		}
	}
	return nil
}

// checkEligibility requires a subscription, except for the exams of the learner's own level and
// position, and for an exam every lesson of its course.
func checkEligibility(tx *gorm.DB, user *account.User, bankID bank.ID, now time.Time) error {
	subject := bankID.Subject()
	isOwnLevel := subject.Level != nil && *subject.Level == user.GetLevel(subject.StudyLang)
	isOwnPosition := subject.Position != nil && user.Position != nil && *subject.Position == *user.Position
	if !isOwnLevel && !isOwnPosition && !user.GetEntitlement(now).Unlocks(now) {
		return access.ErrPlanRequired
	}
	if !bankID.IsExam() {
		return nil
	}
	var counts struct{ LessonCount, DoneCount int }
	err := tx.Table("lessons").Select("count(*) AS lesson_count, count(completed_at) AS done_count").
		Joins("JOIN courses ON courses.id = lessons.course_id").
		Joins("LEFT JOIN lesson_progress ON lesson_id = lessons.id AND user_id = ?", user.ID).
		Where("courses.study_lang = ? AND NOT lessons.is_retired", subject.StudyLang).
		Where("courses.level = ? OR courses.position = ?", subject.Level, subject.Position).
		Scan(&counts).Error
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
