// Package clock provides the current time as a dependency.
package clock

import "time"

// Clock returns the current time in UTC.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now has the millisecond precision of the app's clock, which also survives storage in PostgreSQL.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
