package entitlement_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"gangway/api"
	"gangway/internal/entitlement"
)

const (
	premium = api.PaidTierPremium
	gold    = api.PaidTierGold
)

func newDate(month time.Month, day int) time.Time {
	return time.Date(2027, month, day, 0, 0, 0, 0, time.UTC)
}

// newJanuarySchedule covers 1 January to 1 February with the payment "first".
func newJanuarySchedule(tier api.PaidTier) entitlement.Schedule {
	return entitlement.Schedule{}.AddPayment("first", tier, 1, newDate(time.January, 1))
}

func TestAddPayment_ClampsToEndOfMonth(t *testing.T) {
	for year, expectedDay := range map[int]int{2026: 28, 2027: 29} {
		paidAt := time.Date(year, time.August, 31, 9, 0, 0, 0, time.UTC)

		actual := entitlement.Schedule{}.AddPayment("first", premium, 6, paidAt).GetEntitlement(paidAt)

		assert.Equal(t, time.Date(year+1, time.February, expectedDay, 9, 0, 0, 0, time.UTC), *actual.PeriodEnd)
	}
}

func TestAddPayment_StartsWhenRunningPeriodEnds(t *testing.T) {
	now := newDate(time.January, 10)
	for _, tier := range []api.PaidTier{premium, gold} {
		actual := newJanuarySchedule(tier).AddPayment("second", tier, 1, now).GetEntitlement(now)

		assert.Equal(t, newDate(time.March, 1), *actual.PeriodEnd)
		assert.Empty(t, actual.UpcomingPeriods)
	}
}

func TestAddPayment_StartsAtOnceAfterExpiry(t *testing.T) {
	now := newDate(time.May, 5)

	actual := newJanuarySchedule(premium).AddPayment("second", premium, 1, now).GetEntitlement(now)

	assert.Equal(t, newDate(time.June, 5), *actual.PeriodEnd)
}

func TestAddPayment_StartsGoldAtOnceAndPostponesPremiumDays(t *testing.T) {
	now := newDate(time.January, 22)

	actual := newJanuarySchedule(premium).AddPayment("second", gold, 1, now).GetEntitlement(now)

	assert.Equal(t, api.EntitlementTierGold, actual.Tier)
	assert.Equal(t, []api.Period{{Tier: premium, StartsAt: newDate(time.February, 22), EndsAt: newDate(time.March, 4)}}, actual.UpcomingPeriods)
}

func TestAddPayment_QueuesPremiumBehindGold(t *testing.T) {
	schedule := newJanuarySchedule(gold).AddPayment("second", premium, 6, newDate(time.January, 2))

	assert.Equal(t, api.EntitlementTierGold, schedule.GetEntitlement(newDate(time.January, 31)).Tier)
	assert.Equal(t, api.EntitlementTierPremium, schedule.GetEntitlement(newDate(time.February, 1)).Tier)
}

func TestRemovePayment_StartsNextPeriodWithAllItsDays(t *testing.T) {
	schedule := newJanuarySchedule(gold).AddPayment("second", premium, 1, newDate(time.January, 2))
	now := newDate(time.January, 11)

	actual := schedule.RemovePayment("first", now).GetEntitlement(now)

	assert.Equal(t, api.EntitlementTierPremium, actual.Tier)
	assert.Equal(t, now.AddDate(0, 0, 28), *actual.PeriodEnd)
}

func TestRemovePayment_LeavesRunningPeriodWhenRefundedOneIsOver(t *testing.T) {
	schedule := newJanuarySchedule(premium).AddPayment("second", premium, 1, newDate(time.January, 2))
	now := newDate(time.February, 15)

	actual := schedule.RemovePayment("first", now).GetEntitlement(now)

	assert.Equal(t, newDate(time.March, 1), *actual.PeriodEnd)
}

func TestSetStatus_OrdersPaidPeriodBeforePastDueOne(t *testing.T) {
	schedule := newJanuarySchedule(gold).AddPayment("second", premium, 1, newDate(time.January, 2))
	now := newDate(time.January, 11)

	actual := schedule.SetStatus("first", api.EntitlementStatusPastDue, now).GetEntitlement(now)

	assert.True(t, actual.Unlocks(now))
	assert.Equal(t, api.EntitlementTierPremium, actual.Tier)
	assert.Empty(t, actual.UpcomingPeriods)
}

func TestSetStatus_RestoresPastDueDaysOfSettledPayment(t *testing.T) {
	disputed := newJanuarySchedule(gold).SetStatus("first", api.EntitlementStatusPastDue, newDate(time.January, 22))
	now := newDate(time.February, 5)

	actual := disputed.SetStatus("first", api.EntitlementStatusActive, now).GetEntitlement(now)

	assert.True(t, actual.Unlocks(now))
	assert.Equal(t, new(newDate(time.February, 15)), actual.PeriodEnd)
}

func TestSchedule_KeepsEveryPaidDayWithoutOverlap(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var schedule entitlement.Schedule
		now := newDate(time.January, 1)
		paidMonths := map[string]int{}
		for index := range rapid.IntRange(1, 10).Draw(t, "operationCount") {
			now = now.AddDate(0, 0, rapid.IntRange(0, 90).Draw(t, "dayOffset"))
			if rapid.IntRange(0, 3).Draw(t, "operation") == 0 {
				paymentID := strconv.Itoa(rapid.IntRange(0, index).Draw(t, "refundedIndex"))
				schedule = schedule.RemovePayment(paymentID, now)
				delete(paidMonths, paymentID)
				continue
			}
			paymentID := strconv.Itoa(index)
			paidMonths[paymentID] = rapid.SampledFrom([]int{1, 3, 6}).Draw(t, "planMonths")
			schedule = schedule.AddPayment(paymentID, rapid.SampledFrom([]api.PaidTier{premium, gold}).Draw(t, "tier"), paidMonths[paymentID], now)
		}

		dayCounts := map[string]int{}
		for index, period := range schedule {
			dayCounts[period.PaymentID] += int(period.EndsAt.Sub(period.StartsAt) / (24 * time.Hour))
			require.False(t, index > 0 && period.StartsAt.Before(schedule[index-1].EndsAt), "period %d overlaps its predecessor", index)
		}
		for paymentID, months := range paidMonths {
			require.InDelta(t, 30.4*float64(months), dayCounts[paymentID], 2.5, "days of payment %s", paymentID)
		}
	})
}
