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

// Schedule is the scheduling state of one card.
type Schedule struct {
	IntervalDays     int         `json:"intervalDays"`
	EaseTenths       int         `json:"easeTenths"`
	DueDate          civil.Date  `json:"dueDate" gorm:"type:date"`
	Lapses           int         `json:"lapses,omitzero"`
	ReviewCount      int         `json:"reviewCount,omitzero"`
	LastReviewDate   *civil.Date `json:"lastReviewDate,omitzero" gorm:"type:date"`
	LastPracticeDate *civil.Date `json:"lastPracticeDate,omitzero" gorm:"type:date"`
}

// Answer is a rating of a card, from the daily review or from practice.
type Answer struct {
	Rating     api.SyncEventRating
	LocalDate  civil.Date
	IsPractice bool
}

// NewSchedule returns the state of a card that was added on date.
func NewSchedule(date civil.Date) Schedule {
	return Schedule{IntervalDays: initialIntervalDays, EaseTenths: initialEaseTenths, DueDate: date.AddDays(initialIntervalDays)}
}

// ApplyAnswer returns the state after answer.
func (s Schedule) ApplyAnswer(answer Answer) Schedule {
	if !s.acceptsAnswer(answer) {
		return s
	}
	if answer.Rating == api.SyncEventRatingKnew {
		s.IntervalDays = (s.IntervalDays*s.EaseTenths + 5) / 10 // Rounds half up.
		s.EaseTenths = min(s.EaseTenths+knewEaseIncrement, maxEaseTenths)
	} else {
		s.IntervalDays = initialIntervalDays
		s.EaseTenths = max(s.EaseTenths-forgotEaseDecrement, minEaseTenths)
		s.Lapses++
	}
	s.DueDate = answer.LocalDate.AddDays(s.IntervalDays)
	s.ReviewCount++
	if answer.IsPractice {
		s.LastPracticeDate = &answer.LocalDate
	} else {
		s.LastReviewDate = &answer.LocalDate
	}
	return s
}

// acceptsAnswer holds for a due card. It also holds for a "forgot" dated after the last answer,
// which comes from a device that had not received that answer.
func (s Schedule) acceptsAnswer(answer Answer) bool {
	isDue := !answer.LocalDate.Before(s.DueDate)
	isAfterLastAnswer := s.ReviewCount > 0 && answer.LocalDate.After(s.DueDate.AddDays(-s.IntervalDays))
	return isDue || (answer.Rating == api.SyncEventRatingForgot && isAfterLastAnswer)
}
