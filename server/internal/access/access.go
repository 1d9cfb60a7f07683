// Package access decides which lessons a learner may open. It does no I/O.
package access

import (
	"time"

	"gangway/internal/apperror"
	"gangway/internal/entitlement"
)

// ErrPlanRequired means that the content needs Premium or Gold.
var ErrPlanRequired = apperror.New(apperror.KindForbidden, "plan_required", "this content requires a Premium or Gold plan")

// Lesson holds a lesson's FreeTier flag and its course's attributes, empty where they do not apply.
type Lesson struct {
	FreeTier  bool
	StudyLang string
	Track     string
	Position  string
	Level     string
}

// Learner holds the user's attributes. Level is the current level in the lesson's language.
type Learner struct {
	Track       string
	Position    string
	Level       string
	Entitlement entitlement.Entitlement
}

// CanOpenLesson reports whether the learner has a plan, or the lesson is a free one of their own
// track, position or level.
func CanOpenLesson(learner Learner, lesson Lesson, now time.Time) bool {
	isOwnCourse := isMatch(lesson.Track, learner.Track) ||
		isMatch(lesson.Position, learner.Position) ||
		isMatch(lesson.Level, learner.Level)
	return learner.Entitlement.Unlocks(now) || (lesson.FreeTier && isOwnCourse)
}

func isMatch(courseValue, learnerValue string) bool {
	return courseValue != "" && courseValue == learnerValue
}
