// Package clocktest provides a clock that only its test moves.
package clocktest

import (
	"sync"
	"time"
)

// Fake is a stopped clock, safe for concurrent use.
type Fake struct {
	mutex sync.Mutex
	now   time.Time
}

// NewFake returns a clock stopped at 2027-01-08T12:00:00Z.
func NewFake() *Fake {
	return &Fake{now: time.Date(2027, time.January, 8, 12, 0, 0, 0, time.UTC)}
}

// Now implements clock.Clock.
func (f *Fake) Now() time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.now
}

// Set moves the clock to now.
func (f *Fake) Set(now time.Time) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = now.UTC()
}

// Advance moves the clock by duration.
func (f *Fake) Advance(duration time.Duration) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = f.now.Add(duration)
}
