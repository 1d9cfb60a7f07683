// Package streak counts consecutive study dates.
package streak

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
)

// Only a journey west across the date line raises the UTC offset by this much: from Los Angeles
// to Tokyo it is 16 hours, and on a ship about 24.
const dateLineOffsetChange = 16 * time.Hour

// Day is a local date and an instant of it, in the device's UTC offset. Time is zero if unknown.
type Day struct {
	Date civil.Date
	Time time.Time
}

// Streak is the newest run of consecutive study dates. The zero value has no dates.
type Streak struct {
	LastDate *civil.Date
	LastTime time.Time `gorm:"serializer:json"`
	Length   int
}

// CountDays returns the length of the run, or 0 once a day has been missed since its last date.
func (s Streak) CountDays(today Day) int {
	if s.LastDate == nil || hasMissedDay(Day{Date: *s.LastDate, Time: s.LastTime}, today) {
		return 0
	}
	return s.Length
}

// EndsAfter reports whether day precedes the run's last date. Such a day can join the run to an
// older one, so the streak must be rebuilt from every study date.
func (s Streak) EndsAfter(day Day) bool {
	return s.LastDate != nil && s.LastDate.After(day.Date)
}

// Extend returns the streak with days added in any order. Days up to LastDate have no effect.
func (s Streak) Extend(days []Day) Streak {
	for _, day := range slices.SortedFunc(slices.Values(days), func(a, b Day) int { return a.Date.Compare(b.Date) }) {
		if s.LastDate == nil || day.Date.After(*s.LastDate) {
			s = Streak{LastDate: &day.Date, LastTime: day.Time, Length: s.CountDays(day) + 1}
		}
	}
	return s
}

func hasMissedDay(previous, next Day) bool {
	dayCount := next.Date.DaysSince(previous.Date)
	return dayCount > 2 || (dayCount == 2 && !hasCrossedDateLine(previous.Time, next.Time))
}

// hasCrossedDateLine takes two instants whose local dates are two days apart.
func hasCrossedDateLine(previous, next time.Time) bool {
	if previous.IsZero() || next.IsZero() {
		return false
	}
	_, previousOffset := previous.Zone()
	_, nextOffset := next.Zone()
	if nextOffset == previousOffset {
		// Timestamps in UTC hide the offset, but can still leave no room for a whole date.
		return next.Sub(previous) <= 24*time.Hour
	}
	return time.Duration(nextOffset-previousOffset)*time.Second >= dateLineOffsetChange
}
