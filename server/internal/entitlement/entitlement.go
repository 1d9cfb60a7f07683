// Package entitlement derives a learner's subscription from their prepaid payments. It does no I/O.
package entitlement

import (
	"time"

	"gangway/api"
)

// Entitlement is the subscription at one instant.
type Entitlement api.Entitlement

// Unlocks reports whether the subscription opens all content at now.
func (e Entitlement) Unlocks(now time.Time) bool {
	isPaid := e.Status == api.EntitlementStatusActive || e.Status == api.EntitlementStatusCanceled
	return e.Tier != api.EntitlementTierFree && isPaid && e.PeriodEnd != nil && now.Before(*e.PeriodEnd)
}

// GetEntitlement returns the subscription at now. After the last period the tier is free, the status is
// expired and PeriodEnd tells when the subscription ended.
func (s Schedule) GetEntitlement(now time.Time) Entitlement {
	result := Entitlement{Tier: api.EntitlementTierFree, Status: api.EntitlementStatusActive, UpcomingPeriods: []api.Period{}}
	if len(s) == 0 {
		return result
	}
	_, unused := s.splitAt(now)
	if len(unused) == 0 {
		result.Status = api.EntitlementStatusExpired
		result.PeriodEnd = &s[len(s)-1].EndsAt
		return result
	}
	current, merged := unused[0], unused.mergeByTier()
	return Entitlement{
		Tier:                   api.EntitlementTier(current.Tier),
		Status:                 current.Status,
		PlanMonths:             &current.PlanMonths,
		ProviderSubscriptionID: current.PaymentID,
		PeriodEnd:              &merged[0].EndsAt,
		UpcomingPeriods:        merged[1:],
	}
}

// mergeByTier joins consecutive periods of one tier, and omits the unpaid time after the first.
func (s Schedule) mergeByTier() []api.Period {
	merged := []api.Period{s[0].Period}
	for _, period := range s[1:] {
		if period.Status == api.EntitlementStatusPastDue {
			break
		}
		if last := &merged[len(merged)-1]; last.Tier == period.Tier {
			last.EndsAt = period.EndsAt
		} else {
			merged = append(merged, period.Period)
		}
	}
	return merged
}
