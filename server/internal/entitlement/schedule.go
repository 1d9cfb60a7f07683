package entitlement

import (
	"slices"
	"time"

	"gangway/api"
)

// Period is the time that one payment covers, or one part of it.
type Period struct {
	api.Period
	PaymentID  string `json:"paymentId"`
	PlanMonths int    `json:"planMonths"`
	// Status is active, canceled or past_due.
	Status api.EntitlementStatus `json:"status"`
}

// Schedule lists periods that do not overlap, oldest first. A change never moves time that has
// unlocked content, so no paid day is lost.
type Schedule []Period

// AddPayment returns the schedule with planMonths of tier bought at now.
func (s Schedule) AddPayment(paymentID string, tier api.PaidTier, planMonths int, now time.Time) Schedule {
	added := Period{Period: api.Period{Tier: tier}, PaymentID: paymentID, PlanMonths: planMonths, Status: api.EntitlementStatusActive}
	used, unused := s.splitAt(now)
	// The length of the months depends on when they start.
	added.StartsAt = now
	for _, period := range unused {
		if period.getRank() <= added.getRank() {
			added.StartsAt = added.StartsAt.Add(period.getDuration())
		}
	}
	added.EndsAt = addMonths(added.StartsAt, planMonths)
	return used.appendByRank(append(unused, added), now)
}

// RemovePayment returns the schedule without the payment's unused time. The result is never nil.
func (s Schedule) RemovePayment(paymentID string, now time.Time) Schedule {
	used, unused := s.splitAt(now)
	unused = slices.DeleteFunc(unused, func(period Period) bool { return period.PaymentID == paymentID })
	return used.appendByRank(unused, now)
}

// SetStatus returns the schedule with status on the payment's unused time. When a payment becomes
// active again, its past_due time counts as unused, since it unlocked nothing.
func (s Schedule) SetStatus(paymentID string, status api.EntitlementStatus, now time.Time) Schedule {
	elapsed, unused := s.splitAt(now)
	used := Schedule{}
	for _, period := range elapsed {
		if status == api.EntitlementStatusActive && period.PaymentID == paymentID && period.Status == api.EntitlementStatusPastDue {
			unused = append(unused, period)
		} else {
			used = append(used, period)
		}
	}
	for index := range unused {
		if unused[index].PaymentID == paymentID {
			unused[index].Status = status
		}
	}
	return used.appendByRank(unused, now)
}

// GetNextChange returns the end of the period that runs at now, or nil if none does.
func (s Schedule) GetNextChange(now time.Time) *time.Time {
	if _, unused := s.splitAt(now); len(unused) > 0 {
		return &unused[0].EndsAt
	}
	return nil
}

func (s Schedule) splitAt(now time.Time) (used, unused Schedule) {
	used = Schedule{}
	for _, period := range s {
		switch {
		case !period.EndsAt.After(now):
			used = append(used, period)
		case period.StartsAt.Before(now):
			before, after := period, period
			before.EndsAt, after.StartsAt = now, now
			used, unused = append(used, before), append(unused, after)
		default:
			unused = append(unused, period)
		}
	}
	return used, unused
}

// appendByRank appends periods back to back from startsAt, each with its duration.
func (s Schedule) appendByRank(periods Schedule, startsAt time.Time) Schedule {
	slices.SortStableFunc(periods, func(a, b Period) int { return a.getRank() - b.getRank() })
	for _, period := range periods {
		period.StartsAt, period.EndsAt = startsAt, startsAt.Add(period.getDuration())
		s, startsAt = append(s, period), period.EndsAt
	}
	return s
}

// getRank orders unused time: Gold starts at once, Premium follows, and unpaid time delays neither.
func (p Period) getRank() int {
	switch {
	case p.Status == api.EntitlementStatusPastDue:
		return 2
	case p.Tier == api.PaidTierPremium:
		return 1
	default:
		return 0
	}
}

func (p Period) getDuration() time.Duration {
	return p.EndsAt.Sub(p.StartsAt)
}

// addMonths clamps to the end of a shorter month, where time.AddDate overflows into the next one.
func addMonths(start time.Time, months int) time.Time {
	end := start.AddDate(0, months, 0)
	if end.Day() != start.Day() {
		return end.AddDate(0, 0, -end.Day())
	}
	return end
}
