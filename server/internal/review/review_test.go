package review_test

import (
	"math"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"gangway/api"
	"gangway/internal/review"
	"gangway/internal/vectortest"
)

type vectorCard struct {
	IntervalDays int
	Ease         float64
	DueDate      civil.Date
	Lapses       int
}

type vector struct {
	Name     string
	Card     vectorCard
	Answers  []review.Answer
	Expected vectorCard
}

func TestApplyAnswer_MatchesSharedVectors(t *testing.T) {
	for _, v := range vectortest.Load[vector](t, "review") {
		t.Run(v.Name, func(t *testing.T) {
			schedule := review.Schedule{
				IntervalDays: v.Card.IntervalDays, EaseTenths: int(math.Round(v.Card.Ease * 10)), DueDate: v.Card.DueDate, Lapses: v.Card.Lapses,
			}

			for _, answer := range v.Answers {
				schedule = schedule.ApplyAnswer(answer)
			}

			assert.Equal(t, v.Expected, vectorCard{schedule.IntervalDays, float64(schedule.EaseTenths) / 10, schedule.DueDate, schedule.Lapses})
		})
	}
}

func TestApplyAnswer_KeepsEaseInRangeAndDueDateInFuture(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		date := civil.Date{Year: 2027, Month: 1, Day: 8}
		schedule := review.NewSchedule(date)
		for range rapid.IntRange(1, 40).Draw(t, "answerCount") {
			date = date.AddDays(rapid.IntRange(0, 400).Draw(t, "dayOffset"))
			rating := rapid.SampledFrom([]api.SyncEventRating{"knew", "forgot"}).Draw(t, "rating")

			schedule = schedule.ApplyAnswer(review.Answer{Rating: rating, LocalDate: date})

			require.GreaterOrEqual(t, schedule.EaseTenths, 13)
			require.LessOrEqual(t, schedule.EaseTenths, 30)
			require.True(t, schedule.DueDate.After(date))
		}
	})
}
