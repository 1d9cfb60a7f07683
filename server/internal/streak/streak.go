// Package streak counts consecutive study dates.
package streak

import (
	"slices"

	"cloud.google.com/go/civil"
)

// Streak is the newest run of consecutive study dates. The zero value has no dates.
type Streak struct {
	LastDate *civil.Date
	Length   int
}

// CountDays returns the length of the run, or 0 once its last date is before yesterday.
func (s Streak) CountDays(today civil.Date) int {
	if s.LastDate == nil || today.DaysSince(*s.LastDate) > 1 {
		return 0
	}
	return s.Length
}

// StartsAfter reports whether date precedes the run. Such a date can join the run to an older one,
// so the streak must be rebuilt from every study date.
func (s Streak) StartsAfter(date civil.Date) bool {
	return s.LastDate != nil && s.LastDate.DaysSince(date) >= s.Length
}

// Extend returns the streak with dates added in any order. Dates up to LastDate have no effect.
func (s Streak) Extend(dates []civil.Date) Streak {
	for _, date := range slices.SortedFunc(slices.Values(dates), civil.Date.Compare) {
		if s.LastDate == nil || date.After(*s.LastDate) {
			s = Streak{LastDate: &date, Length: s.CountDays(date) + 1}
		}
	}
	return s
}

// Contains reports whether date is one of the run's dates.
func (s Streak) Contains(date civil.Date) bool {
	return s.LastDate != nil && !date.After(*s.LastDate) && !s.StartsAfter(date)
}
