package streak_test

import (
	"slices"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"gangway/internal/streak"
	"gangway/internal/vectortest"
)

type vector struct {
	Name       string
	StudyDates []civil.Date
	StudyTimes map[civil.Date]time.Time
	Now        time.Time
	Today      civil.Date
	Expected   int
}

func buildStreak(dates []civil.Date, times map[civil.Date]time.Time) streak.Streak {
	var days []streak.Day
	for _, date := range dates {
		days = append(days, streak.Day{Date: date, Time: times[date]})
	}
	return streak.Streak{}.Extend(days)
}

func TestCountDays_MatchesSharedVectors(t *testing.T) {
	for _, v := range vectortest.Load[vector](t, "streak") {
		t.Run(v.Name, func(t *testing.T) {
			actual := buildStreak(v.StudyDates, v.StudyTimes).CountDays(streak.Day{Date: v.Today, Time: v.Now})

			assert.Equal(t, v.Expected, actual)
		})
	}
}

func TestExtend_EqualsCountingBackFromNewestDate(t *testing.T) {
	dateGenerator := rapid.Map(rapid.IntRange(0, 15), civil.Date{Year: 2028, Month: 2, Day: 20}.AddDays)
	rapid.Check(t, func(t *rapid.T) {
		dates := rapid.SliceOfN(dateGenerator, 1, 30).Draw(t, "dates")
		expected := 0
		for date := slices.MaxFunc(dates, civil.Date.Compare); slices.Contains(dates, date); date = date.AddDays(-1) {
			expected++
		}

		require.Equal(t, expected, buildStreak(dates, nil).Length)
	})
}
