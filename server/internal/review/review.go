// Package review schedules flashcards with a simplified SM-2. It does no I/O.
package review

import (
	"cloud.google.com/go/civil"

	"gangway/api"
)

// Ease is in integer tenths, because repeated floating-point steps drift below a rounding boundary.
const (
	initialIntervalDays = 1
	initialEaseTenths   = 25
	minEaseTenths       = 13
	maxEaseTenths       = 30
	knewEaseIncrement   = 1
	forgotEaseDecrement = 2
)

// Schedule is the scheduling state of one card. The JSON names are its column names.
type Schedule struct {
	IntervalDays   int         `json:"interval_days"`
	EaseTenths     int         `json:"ease_tenths"`
	DueDate        civil.Date  `json:"due_date"`
	Lapses         int         `json:"lapses"`
	ReviewCount    int         `json:"review_count"`
	LastReviewDate *civil.Date `json:"last_review_date"`
}

// NewSchedule returns the state of a card that was added on date.
func NewSchedule(date civil.Date) Schedule {
	return Schedule{IntervalDays: initialIntervalDays, EaseTenths: initialEaseTenths, DueDate: date.AddDays(initialIntervalDays)}
}

// Answer returns the state after a rating on date. A card that is not due stays unchanged.
func (s Schedule) Answer(rating api.SyncEventRating, date civil.Date) Schedule {
	if date.Before(s.DueDate) {
		return s
	}
	if rating == api.SyncEventRatingKnew {
		s.IntervalDays = (s.IntervalDays*s.EaseTenths + 5) / 10 // Rounds half up.
		s.EaseTenths = min(s.EaseTenths+knewEaseIncrement, maxEaseTenths)
	} else {
		s.IntervalDays = initialIntervalDays
		s.EaseTenths = max(s.EaseTenths-forgotEaseDecrement, minEaseTenths)
		s.Lapses++
	}
	s.DueDate = date.AddDays(s.IntervalDays)
	s.ReviewCount++
	s.LastReviewDate = &date
	return s
}
