package progress_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
)

func TestSync_ShiftsEventsByOffsetOfWrongDeviceClock(t *testing.T) {
	t.Parallel()
	for _, deviceTime := range []string{"1970-01-02T00:10:00Z", "2099-06-01T23:00:00Z"} {
		t.Run(deviceTime, func(t *testing.T) {
			f := newSyncFixture(t)
			sentAt := parseTimestamp(t, deviceTime)

			actual := f.syncEventsSentAt(sentAt, newLessonFinished(sentAt.Add(-oneDay)), newReviewFinished(sentAt, 4))

			assert.ElementsMatch(t, []civil.Date{newJanuaryDate(7), newJanuaryDate(8)}, actual.StudyDates)
			assert.Equal(t, new(f.now.Add(-oneDay)), actual.LessonProgress[0].CompletedAt)
			assert.Equal(t, 2, actual.User.StreakDays)
		})
	}
}

func TestSync_ShiftsDateIndependentlyOfHourOfSync(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	const clockError = -36 * time.Hour
	finishedAt, sentAt := parseTimestamp(t, "2027-01-11T13:00:00Z"), parseTimestamp(t, "2027-01-12T08:00:00Z")
	f.server.Clock.Set(sentAt)

	actual := f.syncEventsSentAt(sentAt.Add(clockError), newLessonFinished(finishedAt.Add(clockError)))

	assert.Equal(t, []civil.Date{newJanuaryDate(11)}, actual.StudyDates)
}

func TestSync_KeepsDatesRecordedBeforeClockWasSetBack(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEventsSentAt(f.now.AddDate(-10, 0, 0), buildStreakEvents(f.now, 5)...)

	assert.Equal(t, 5, actual.User.StreakDays)
}

func TestSync_CountsEventFromFutureForToday(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newLessonFinished(f.now.AddDate(0, 1, 0)))

	assert.Equal(t, []civil.Date{newJanuaryDate(8)}, actual.StudyDates)
	assert.Equal(t, f.now, actual.LessonProgress[0].UpdatedAt)
}

func TestSync_MarksNoFutureDateForClockOneDayAhead(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	sentAt := f.now.Add(oneDay - time.Second)

	assert.Equal(t, []civil.Date{newJanuaryDate(8)}, f.syncEventsSentAt(sentAt, newReviewFinished(sentAt, 1)).StudyDates)
}

func TestSync_KeepsLaterDateFromBeforeCrossingDateLineEastward(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	before, after := parseTimestamp(t, "2027-01-10T08:00:00+13:00"), parseTimestamp(t, "2027-01-09T20:00:00-11:00")
	f.server.Clock.Set(after)

	assert.Equal(t, []civil.Date{newJanuaryDate(10)}, f.syncEventsSentAt(after, newLessonFinished(before)).StudyDates)
}

// queueDailyReviews returns a correctly dated review on each of the next 10 days, oldest first, and
// their dates. It sets the server's clock to an hour after the last one.
func (f syncFixture) queueDailyReviews() (events []apptest.JSON, dates []civil.Date) {
	for dayCount := 1; dayCount <= 10; dayCount++ {
		occurredAt := f.now.AddDate(0, 0, dayCount)
		events, dates = append(events, newReviewFinished(occurredAt, 1)), append(dates, civil.DateOf(occurredAt))
		f.server.Clock.Set(occurredAt.Add(time.Hour))
	}
	return events, dates
}

func TestSync_KeepsDatesOfBacklogWhenClockChangesBeforeSync(t *testing.T) {
	t.Parallel()
	for _, clockError := range []time.Duration{2 * oneDay, 365 * oneDay, -2 * oneDay} {
		t.Run(clockError.String(), func(t *testing.T) {
			f := newSyncFixture(t)
			events, expected := f.queueDailyReviews()

			actual := f.syncEventsSentAt(f.server.Clock.Now().Add(clockError), events...)

			assert.ElementsMatch(t, expected, actual.StudyDates)
		})
	}
}

func TestSync_KeepsDatesOfSecondBatchWhenClockWasSetAhead(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	events, expected := f.queueDailyReviews()
	sentAt := f.server.Clock.Now().Add(2 * oneDay)
	f.syncEventsSentAt(sentAt, events[:5]...)

	assert.ElementsMatch(t, expected, f.syncEventsSentAt(sentAt, events[5:]...).StudyDates)
}

func TestSync_ShiftsOnlyEventsRecordedAfterClockChange(t *testing.T) {
	t.Parallel()
	for _, clockError := range []time.Duration{3 * oneDay, -30 * oneDay} {
		t.Run(clockError.String(), func(t *testing.T) {
			f := newSyncFixture(t)
			events, expected := f.queueDailyReviews()
			for index := 5; index < len(events); index++ {
				events[index] = newReviewFinished(f.now.AddDate(0, 0, index+1).Add(clockError), 1)
			}

			actual := f.syncEventsSentAt(f.server.Clock.Now().Add(clockError), events...)

			assert.ElementsMatch(t, expected, actual.StudyDates)
		})
	}
}
