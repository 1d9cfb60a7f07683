package main

import (
	"sync/atomic"
	"time"

	"gangway/internal/clock"
)

// FakeClock runs at an adjustable offset from real time.
type FakeClock struct {
	offset atomic.Int64
}

// Now implements clock.Clock.
func (f *FakeClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(f.offset.Load()))
}

func (f *FakeClock) setOffset(offset time.Duration) {
	f.offset.Store(int64(offset.Truncate(time.Millisecond)))
}
