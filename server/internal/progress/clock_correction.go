package progress

import (
	"time"

	"cloud.google.com/go/civil"

	"gangway/internal/streak"
)

// A clock that was set by hand to a ship's time stays within this. One with a wrong date does not.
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
	c.today = c.addOffset(sent)
	return c
}

// correctDay returns the date and time of an event. An event from the future happened at the
// latest now; otherwise it would mark a future date and win against every later write.
func (c clockCorrection) correctDay(recorded streak.Day) streak.Day {
	corrected := c.addOffset(recorded)
	if corrected.Time.After(c.now) {
		return streak.Day{Date: getEarlierDate(corrected.Date, c.today.Date), Time: c.now.In(recorded.Time.Location())}
	}
	return corrected
}

// addOffset moves the date by as many days as the offset moves the time.
func (c clockCorrection) addOffset(recorded streak.Day) streak.Day {
	shifted := recorded.Time.Add(c.offset)
	if shifted.Sub(c.now) > maxClockSkew {
		shifted = recorded.Time // It was recorded before the clock was set back.
	}
	date := recorded.Date.AddDays(civil.DateOf(shifted).DaysSince(civil.DateOf(recorded.Time)))
	return streak.Day{Date: getEarlierDate(date, civil.DateOf(c.now.In(easternmostZone))), Time: shifted.Truncate(time.Millisecond)}
}

func getEarlierDate(a, b civil.Date) civil.Date {
	if a.Before(b) {
		return a
	}
	return b
}
