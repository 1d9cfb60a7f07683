package entitlement

import (
	"slices"
	"time"

	"gangway/api"
)

// Payment buys PlanMonths of Tier. Status is active, canceled or past_due.
type Payment struct {
	ID         string
	Tier       api.PaidTier
	PlanMonths int
	Status     api.EntitlementStatus
	PaidAt     time.Time
}

// Period is the time that one payment covers, or one part of it.
type Period struct {
	api.Period
	PaymentID  string                `json:"paymentId"`
	PlanMonths int                   `json:"planMonths"`
	Status     api.EntitlementStatus `json:"status"`
}

// Schedule lists periods that do not overlap, oldest first.
type Schedule []Period

// BuildSchedule lays out payments in the order of PaidAt. The result is never nil.
func BuildSchedule(payments []Payment) Schedule {
	payments = slices.SortedStableFunc(slices.Values(payments), func(a, b Payment) int { return a.PaidAt.Compare(b.PaidAt) })
	schedule := Schedule{}
	var pastDuePayments []Payment
	for _, payment := range payments {
		switch {
		case payment.Status == api.EntitlementStatusPastDue:
			pastDuePayments = append(pastDuePayments, payment)
		case payment.Tier == api.PaidTierGold:
			schedule = schedule.insertGoldPeriod(payment)
		default:
			schedule = schedule.appendPeriod(payment)
		}
	}
	// Unpaid time goes last, so that it never delays paid time.
	for _, payment := range pastDuePayments {
		schedule = schedule.appendPeriod(payment)
	}
	return schedule
}

// appendPeriod starts the payment's period when the last one ends, or at PaidAt if that is later.
func (s Schedule) appendPeriod(payment Payment) Schedule {
	startsAt := payment.PaidAt
	if len(s) > 0 && s[len(s)-1].EndsAt.After(startsAt) {
		startsAt = s[len(s)-1].EndsAt
	}
	return append(s, Period{
		Period:     api.Period{Tier: payment.Tier, StartsAt: startsAt, EndsAt: addMonths(startsAt, payment.PlanMonths)},
		PaymentID:  payment.ID,
		PlanMonths: payment.PlanMonths,
		Status:     payment.Status,
	})
}

// insertGoldPeriod puts the payment's period before the Premium time that is unused at PaidAt.
func (s Schedule) insertGoldPeriod(payment Payment) Schedule {
	var result, postponed Schedule
	for _, period := range s {
		switch {
		case period.Tier == api.PaidTierGold || !period.EndsAt.After(payment.PaidAt):
			result = append(result, period)
		case period.StartsAt.Before(payment.PaidAt):
			used, unused := period, period
			used.EndsAt, unused.StartsAt = payment.PaidAt, payment.PaidAt
			result, postponed = append(result, used), append(postponed, unused)
		default:
			postponed = append(postponed, period)
		}
	}
	result = result.appendPeriod(payment)
	for _, period := range postponed {
		duration := period.EndsAt.Sub(period.StartsAt)
		period.StartsAt = result[len(result)-1].EndsAt
		period.EndsAt = period.StartsAt.Add(duration)
		result = append(result, period)
	}
	return result
}

// addMonths clamps to the end of a shorter month, where time.AddDate overflows into the next one.
func addMonths(start time.Time, months int) time.Time {
	end := start.AddDate(0, months, 0)
	if end.Day() != start.Day() {
		return end.AddDate(0, 0, -end.Day())
	}
	return end
}
