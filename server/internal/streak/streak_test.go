package streak_test

import (
	"slices"
	"testing"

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
	Today      civil.Date
	Expected   int
}

func TestCountDays_MatchesSharedVectors(t *testing.T) {
	for _, v := range vectortest.Load[vector](t, "streak") {
		t.Run(v.Name, func(t *testing.T) {
			assert.Equal(t, v.Expected, streak.Streak{}.Extend(v.StudyDates).CountDays(v.Today))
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

		require.Equal(t, expected, streak.Streak{}.Extend(dates).Length)
	})
}
