package progress

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/streak"
)

// A clock that was set manually to a ship's time stays within this. One with a wrong date does not.
const maxClockSkew = 23 * time.Hour

// No time zone has a later date than this one.
var easternmostZone = time.FixedZone("UTC+14", 14*60*60)

// clockCorrection converts a device's timestamps and dates to server time.
type clockCorrection struct {
	now    time.Time
	offset time.Duration
	// today is the device's corrected date and time at the request.
	today streak.Day
}

// newClockCorrection trusts a device whose clock, at the request, is within maxClockSkew of now.
func newClockCorrection(sent streak.Day, now time.Time) clockCorrection {
	c := clockCorrection{now: now.Truncate(time.Millisecond)}
	if offset := c.now.Sub(sent.Time); offset.Abs() > maxClockSkew {
		c.offset = offset
	}
	c.today = c.shiftDay(sent, c.offset)
	return c
}

// correctEvents converts the times and dates of events, which are in the order of their recording.
func (c clockCorrection) correctEvents(events []api.SyncEvent, user *account.User) {
	for index, offset := range c.chooseOffsets(events, getLaterTime(user.CreatedAt, user.Streak.LastTime)) {
		event := &events[index]
		day := c.shiftDay(streak.Day{Date: event.LocalDate, Time: event.OccurredAt}, offset)
		// An event from the future would mark a future date and win against every later write.
		if day.Time.After(c.now) {
			day = streak.Day{Date: getEarlierDate(day.Date, c.today.Date), Time: c.now.In(day.Time.Location())}
		}
		event.LocalDate, event.OccurredAt = day.Date, day.Time
	}
}

// chooseOffsets returns for each event c.offset, or 0 if the device's clock was still correct when
// it recorded the event. It takes the offset that puts the event nearer to the range from
// earliestTime to now. Where both put it inside, the event takes the offset of the next one.
func (c clockCorrection) chooseOffsets(events []api.SyncEvent, earliestTime time.Time) (offsets []time.Duration) {
	fillOffsets := func(length int, offset time.Duration) {
		offsets = append(offsets, slices.Repeat([]time.Duration{offset}, length-len(offsets))...)
	}
	for index, event := range events {
		recordedDistance := getDistanceToRange(event.OccurredAt, earliestTime, c.now)
		shiftedDistance := getDistanceToRange(event.OccurredAt.Add(c.offset), earliestTime, c.now)
		if shiftedDistance < recordedDistance {
			fillOffsets(index+1, c.offset)
		} else if recordedDistance < shiftedDistance {
			fillOffsets(index+1, 0)
			if recordedDistance == 0 {
				earliestTime = event.OccurredAt
			}
		}
	}
	fillOffsets(len(events), c.offset)
	return offsets
}

// shiftDay moves the date by as many days as offset moves the time.
func (c clockCorrection) shiftDay(recorded streak.Day, offset time.Duration) streak.Day {
	shifted := recorded.Time.Add(offset)
	date := recorded.Date.AddDays(civil.DateOf(shifted).DaysSince(civil.DateOf(recorded.Time)))
	return streak.Day{Date: getEarlierDate(date, civil.DateOf(c.now.In(easternmostZone))), Time: shifted.Truncate(time.Millisecond)}
}

func getDistanceToRange(instant, start, end time.Time) time.Duration {
	return max(start.Sub(instant), instant.Sub(end), 0)
}

func getLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}

func getEarlierDate(a, b civil.Date) civil.Date {
	if a.Before(b) {
		return a
	}
	return b
}
