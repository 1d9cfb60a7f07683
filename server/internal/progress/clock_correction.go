package progress

import (
	"time"

	"cloud.google.com/go/civil"
)

const maxClockSkew = 24 * time.Hour

// clockCorrection converts a device's timestamps and dates to server time.
type clockCorrection struct {
	now        time.Time
	offset     time.Duration
	offsetDays int
}

// newClockCorrection trusts a device whose sentAt is within maxClockSkew of now.
func newClockCorrection(sentAt, now time.Time) clockCorrection {
	offset := now.Sub(sentAt)
	if offset.Abs() <= maxClockSkew {
		return clockCorrection{now: now}
	}
	// Every date moves by the same number of days, so consecutive dates stay consecutive.
	return clockCorrection{now: now, offset: offset, offsetDays: civil.DateOf(now).DaysSince(civil.DateOf(sentAt.UTC()))}
}

func (c clockCorrection) correctTime(deviceTime time.Time) time.Time {
	corrected := deviceTime.Add(c.offset).UTC().Truncate(time.Millisecond)
	if corrected.Sub(c.now) > maxClockSkew {
		return c.now // A timestamp far in the future would win against every later write.
	}
	return corrected
}

// correctDate clamps to tomorrow (UTC), the latest date that any time zone can have.
func (c clockCorrection) correctDate(deviceDate civil.Date) civil.Date {
	corrected, tomorrow := deviceDate.AddDays(c.offsetDays), civil.DateOf(c.now).AddDays(1)
	if corrected.After(tomorrow) {
		return tomorrow
	}
	return corrected
}
