package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func parseTimestamp(t *testing.T, text string) time.Time {
	t.Helper()
	timestamp, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return timestamp
}

// buildStreakEvents returns one review on each of dayCount days, the last at lastTime.
func buildStreakEvents(lastTime time.Time, dayCount int) (events []apptest.JSON) {
	for daysBefore := range dayCount {
		events = append(events, newReviewFinished(lastTime.AddDate(0, 0, -daysBefore), 1))
	}
	return events
}

func TestStreak_CountsTwoLessonsOnSameDateOnce(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(buildStreakEvents(f.now.Add(-oneDay), 4)...)

	f.syncEvents(newLessonFinished(f.now))
	actual := f.syncEvents(newLessonFinished(f.now)).User

	assert.Equal(t, 5, actual.StreakDays)
	assert.Equal(t, new(newJanuaryDate(8)), actual.LastStudyDate)
}

func TestStreak_ReadsZeroAfterMissedDay(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	f.syncEvents(buildStreakEvents(f.now.Add(-2*oneDay), 4)...)

	assert.Zero(t, apptest.Decode[api.User](f.client.Get("/me")).StreakDays)
}

func TestStreak_RestartsAtOneAfterMissedDay(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(buildStreakEvents(f.now.Add(-2*oneDay), 4)...)

	assert.Equal(t, 1, f.syncEvents(newReviewFinished(f.now, 3)).User.StreakDays)
}

func TestStreak_JoinsTwoRunsWhenMissingDateArrivesLate(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(buildStreakEvents(f.now.Add(-3*oneDay), 3)...)
	f.syncEvents(buildStreakEvents(f.now, 2)...)

	assert.Equal(t, 6, f.syncEvents(newLessonFinished(f.now.Add(-2*oneDay))).User.StreakDays)
}

func TestStreak_CountsLocalDatesOfOfflineLessons(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	sentAt := parseTimestamp(t, "2027-01-09T12:00:00+03:00")
	f.server.Clock.Set(sentAt)

	actual := f.syncEventsSentAt(sentAt,
		newLessonFinished(parseTimestamp(t, "2027-01-07T02:00:00+03:00")),
		newLessonFinished(parseTimestamp(t, "2027-01-08T22:00:00+03:00")),
		newLessonFinished(parseTimestamp(t, "2027-01-09T02:00:00+03:00")))

	assert.Equal(t, 3, actual.User.StreakDays)
}

func TestStreak_Counts25HourDayOnce(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	dayStart, dayEnd := parseTimestamp(t, "2027-10-31T00:10:00+02:00"), parseTimestamp(t, "2027-10-31T23:50:00+01:00")
	f.server.Clock.Set(dayEnd)
	f.client = f.server.SignIn(signInEmail)
	f.syncEvents(buildStreakEvents(dayStart.Add(-oneDay), 4)...)

	actual := f.syncEventsSentAt(dayEnd, newLessonFinished(dayStart), newLessonFinished(dayEnd))

	assert.Equal(t, 5, actual.User.StreakDays)
}

func TestStreak_UsesDeviceDateWestOfUTC(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	sentAt := parseTimestamp(t, "2027-01-08T21:00:00-05:00")
	f.server.Clock.Set(sentAt)

	assert.Equal(t, 1, f.syncEventsSentAt(sentAt, newLessonFinished(sentAt.Add(-oneDay))).User.StreakDays)
}

func TestStreak_ContinuesWestAcrossDateLine(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	before, after := parseTimestamp(t, "2027-03-10T20:00:00-11:00"), parseTimestamp(t, "2027-03-12T22:00:00+13:00")
	f.server.Clock.Set(before)
	f.syncEventsSentAt(before, buildStreakEvents(before, 5)...)
	f.server.Clock.Set(after)

	assert.Equal(t, 5, f.syncEventsSentAt(after).User.StreakDays)
	assert.Equal(t, 6, f.syncEventsSentAt(after, newLessonFinished(after)).User.StreakDays)
}
