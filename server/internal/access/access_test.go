package access_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/entitlement"
	"gangway/internal/vectortest"
)

type vector struct {
	Name        string
	Now         time.Time
	User        struct{ Track, Position, CurrentLevel string }
	Course      struct{ Kind, Track, Position, Level string }
	FreeTier    bool
	IsFinished  bool
	Entitlement entitlement.Entitlement
	Expected    bool
}

func TestCanOpenLesson_MatchesSharedVectors(t *testing.T) {
	for _, v := range vectortest.Load[vector](t, "access") {
		t.Run(v.Name, func(t *testing.T) {
			learner := access.Learner{Track: v.User.Track, Position: v.User.Position, Level: v.User.CurrentLevel, Entitlement: v.Entitlement}
			lesson := access.Lesson{
				FreeTier: v.FreeTier, IsFinished: v.IsFinished, CourseKind: api.CourseKind(v.Course.Kind),
				Track: v.Course.Track, Position: v.Course.Position, Level: v.Course.Level,
			}

			assert.Equal(t, v.Expected, access.CanOpenLesson(learner, lesson, v.Now))
		})
	}
}

func TestCanOpenLesson_LocksOtherLevelBeforeOnboarding(t *testing.T) {
	assert.False(t, access.CanOpenLesson(access.Learner{Level: "A1"}, access.Lesson{FreeTier: true, Level: "B1"}, time.Now()))
}
