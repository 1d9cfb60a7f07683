package progress

import (
	"time"

	"cloud.google.com/go/civil"
)

const maxClockSkew = 24 * time.Hour

// clockCorrection converts a device's timestamps and dates to server time.
type clockCorrection struct {
	now    time.Time
	offset time.Duration
}

// newClockCorrection trusts a device whose sentAt is within maxClockSkew of now.
func newClockCorrection(sentAt, now time.Time) clockCorrection {
	offset := now.Sub(sentAt)
	if offset.Abs() <= maxClockSkew {
		return clockCorrection{now: now}
	}
	return clockCorrection{now: now, offset: offset}
}

func (c clockCorrection) correctTime(deviceTime time.Time) time.Time {
	corrected := c.addOffset(deviceTime).UTC().Truncate(time.Millisecond)
	if c.isInFuture(corrected) {
		return c.now // Otherwise it would win against every later write.
	}
	return corrected
}

// correctDate moves deviceDate by as many days as the offset moves deviceTime. It returns no date
// after tomorrow (UTC), which no time zone has reached.
func (c clockCorrection) correctDate(deviceDate civil.Date, deviceTime time.Time) civil.Date {
	offsetDays := civil.DateOf(c.addOffset(deviceTime)).DaysSince(civil.DateOf(deviceTime))
	corrected, tomorrow := deviceDate.AddDays(offsetDays), civil.DateOf(c.now).AddDays(1)
	if corrected.After(tomorrow) {
		return tomorrow
	}
	return corrected
}

// addOffset leaves a time long after sentAt unchanged: it was recorded before the clock was set back.
func (c clockCorrection) addOffset(deviceTime time.Time) time.Time {
	shifted := deviceTime.Add(c.offset)
	if c.isInFuture(shifted) {
		return deviceTime
	}
	return shifted
}

func (c clockCorrection) isInFuture(instant time.Time) bool {
	return instant.Sub(c.now) > maxClockSkew
}
