package account

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/conflict"
	"gangway/internal/entitlement"
	"gangway/internal/streak"
)

// User is a row of the users table, whose migration explains the columns.
type User struct {
	ID        string
	AuthID    string
	Email     string
	CreatedAt time.Time

	DisplayName        string
	CertificateName    string
	StudyLang          api.StudyLang
	ExplainLang        api.ExplainLang
	Track              *api.Track
	Position           *api.Position
	ReminderTime       *string
	TargetDate         *civil.Date `gorm:"type:date"`
	PlanStartDate      *civil.Date `gorm:"type:date"`
	TargetKind         api.TargetKind
	Goal               *api.Goal
	DailyMinutes       *int
	PlannedLessonCount *int
	SettingsWrites     map[string]conflict.Stamp `gorm:"serializer:json"`

	Levels           map[api.StudyLang]api.Level  `gorm:"serializer:json"`
	PlacementRetryAt map[api.StudyLang]*time.Time `gorm:"serializer:json"`

	Points          int
	Streak          streak.Streak    `gorm:"embedded;embeddedPrefix:streak_"`
	DailyReview     *api.DailyReview `gorm:"serializer:json"`
	Revision        int64
	ContentRevision int64

	SubscriptionSchedule entitlement.Schedule `gorm:"column:plan_schedule;serializer:json"`
	PeriodEndsAt         *time.Time
}

// LockUser loads a user and locks the row until tx ends. Every transaction that writes a user's
// data takes this lock first.
func LockUser(tx *gorm.DB, userID string) (*User, error) {
	var user User
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrAccountDeleted
	}
	if err != nil {
		return nil, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return &user, nil
}

// RunWithUserLock runs change in a transaction of db that holds the lock of LockUser.
func RunWithUserLock(db *gorm.DB, userID string, change func(tx *gorm.DB, user *User) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		return change(tx, user)
	})
}

// GetLevel returns the current level in studyLang.
func (u *User) GetLevel(studyLang api.StudyLang) api.Level {
	return cmp.Or(u.Levels[studyLang], api.LevelA1)
}

// SetLevel sets the current level in studyLang.
func (u *User) SetLevel(studyLang api.StudyLang, level api.Level) {
	u.Levels[studyLang] = level
}

// GetPlacementRetryAt returns when the placement test of studyLang reopens, or nil if it was never taken.
func (u *User) GetPlacementRetryAt(studyLang api.StudyLang) *time.Time {
	return u.PlacementRetryAt[studyLang]
}

// SetPlacementRetryAt sets when the placement test of studyLang reopens.
func (u *User) SetPlacementRetryAt(studyLang api.StudyLang, retryAt time.Time) {
	u.PlacementRetryAt[studyLang] = &retryAt
}

// GetEntitlement returns the user's subscription at now.
func (u *User) GetEntitlement(now time.Time) entitlement.Entitlement {
	return u.SubscriptionSchedule.GetEntitlement(now)
}

// CanOpenLesson applies the access rule to the user.
func (u *User) CanOpenLesson(lesson access.Lesson, now time.Time) bool {
	learner := access.Learner{
		Level:       string(u.GetLevel(api.StudyLang(lesson.StudyLang))),
		Entitlement: u.GetEntitlement(now),
	}
	if u.Track != nil {
		learner.Track = string(*u.Track)
	}
	if u.Position != nil {
		learner.Position = string(*u.Position)
	}
	return access.CanOpenLesson(learner, lesson, now)
}

// ToAPI returns the API's User, with the streak as of today.
func (u *User) ToAPI(today civil.Date) api.User {
	result := api.User{
		ID:                 u.ID,
		AuthID:             u.AuthID,
		Email:              u.Email,
		CreatedAt:          u.CreatedAt,
		DisplayName:        u.DisplayName,
		CertificateName:    u.CertificateName,
		StudyLang:          u.StudyLang,
		ExplainLang:        u.ExplainLang,
		Track:              u.Track,
		Position:           u.Position,
		ReminderTime:       u.ReminderTime,
		TargetDate:         u.TargetDate,
		PlanStartDate:      u.PlanStartDate,
		TargetKind:         u.TargetKind,
		Goal:               u.Goal,
		DailyMinutes:       u.DailyMinutes,
		PlannedLessonCount: u.PlannedLessonCount,
		CurrentLevel:       u.GetLevel(u.StudyLang),
		Points:             u.Points,
		StreakDays:         u.Streak.CountDays(streak.Day{Date: today}),
		LastStudyDate:      u.Streak.LastDate,
		DailyReview:        u.DailyReview,
	}
	result.Levels.En, result.Levels.De = u.GetLevel(api.StudyLangEn), u.GetLevel(api.StudyLangDe)
	result.PlacementRetryAt.En, result.PlacementRetryAt.De = u.GetPlacementRetryAt(api.StudyLangEn), u.GetPlacementRetryAt(api.StudyLangDe)
	return result
}
