// Package access decides which lessons a learner may open. It does no I/O.
package access

import (
	"slices"
	"time"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/entitlement"
)

// ErrPlanRequired means that the content needs Premium or Gold.
var ErrPlanRequired = apperror.New(apperror.KindForbidden, "plan_required", "this content requires a Premium or Gold plan")

// commonCourseKinds are the courses whose free tier every learner has.
var commonCourseKinds = []api.CourseKind{api.CourseKindStarter, api.CourseKindPhrasebook, api.CourseKindInterviewQuestions}

// Lesson holds a lesson's FreeTier flag and its course's attributes, empty where they do not apply.
type Lesson struct {
	FreeTier   bool
	CourseKind api.CourseKind
	StudyLang  string
	Track      string
	Position   string
	Level      string
	// IsFinished reports that the learner has finished the lesson.
	IsFinished bool
}

// Learner holds the user's attributes. Level is the current level in the lesson's language.
type Learner struct {
	Track       string
	Position    string
	Level       string
	Entitlement entitlement.Entitlement
}

// CanOpenLesson reports whether the learner has a subscription, or the lesson is a free one of a
// common course, of their own track, position or level, or of one that they had when they finished it.
func CanOpenLesson(learner Learner, lesson Lesson, now time.Time) bool {
	hasFreeTier := slices.Contains(commonCourseKinds, lesson.CourseKind) ||
		isMatch(lesson.Track, learner.Track) ||
		isMatch(lesson.Position, learner.Position) ||
		isMatch(lesson.Level, learner.Level) ||
		(lesson.IsFinished && lesson.CourseKind != api.CourseKindInterview)
	return learner.Entitlement.Unlocks(now) || (lesson.FreeTier && hasFreeTier)
}

func isMatch(courseValue, learnerValue string) bool {
	return courseValue != "" && courseValue == learnerValue
}
