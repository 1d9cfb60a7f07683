package billing

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/entitlement"
	"gangway/internal/realtime"
)

// ErrPaymentConflict means that one id was used for two different purchases.
var ErrPaymentConflict = apperror.New(apperror.KindConflict, "payment_conflict", "the id is already used for another learner or subscription")

// Of two events with the same time, the status that comes later in this list wins.
var statusOrder = []api.PaymentStatus{api.PaymentStatusPastDue, api.PaymentStatusPaid, api.PaymentStatusCanceled}

var entitlementStatuses = map[api.PaymentStatus]api.EntitlementStatus{
	api.PaymentStatusPaid:     api.EntitlementStatusActive,
	api.PaymentStatusPastDue:  api.EntitlementStatusPastDue,
	api.PaymentStatusCanceled: api.EntitlementStatusCanceled,
}

// payment outlives its account, whose deletion empties UserID.
type payment struct {
	ID              string
	UserID          string
	Tier            api.PaidTier
	PlanMonths      api.PlanMonths
	Status          api.PaymentStatus
	StatusChangedAt time.Time
	PaidAt          *time.Time
	PriceMinorUnits *int
	Currency        *string
}

// recordPayment merges update into the stored payment and returns the user's subscription. It is the only
// code that changes a subscription.
func (s *Service) recordPayment(ctx context.Context, update payment) (entitlement.Entitlement, error) {
	update.StatusChangedAt = update.StatusChangedAt.Truncate(time.Microsecond) // The precision of timestamptz.
	var result entitlement.Entitlement
	err := account.RunWithUserLock(s.DB.WithContext(ctx), update.UserID, func(tx *gorm.DB, user *account.User) error {
		var stored payment
		if err := tx.Attrs(update).FirstOrCreate(&stored, "id = ?", update.ID).Error; err != nil {
			return err
		}
		if stored.UserID != update.UserID || stored.Tier != update.Tier || stored.PlanMonths != update.PlanMonths {
			return ErrPaymentConflict
		}
		now := s.Clock.Now()
		user.SubscriptionSchedule = stored.applyUpdate(update, user.SubscriptionSchedule, now)
		result = user.GetEntitlement(now)
		if err := tx.Save(&stored).Error; err != nil {
			return err
		}
		return saveSchedule(tx, user, now)
	})
	if errors.Is(err, account.ErrAccountDeleted) {
		// The caller is the provider or an admin, whose own credentials are valid.
		return result, apperror.ErrNotFound.WithMessage("the account was deleted")
	}
	if err != nil {
		return result, fmt.Errorf("record payment %s: %w", update.ID, err)
	}
	s.Hub.Publish(update.UserID, realtime.TopicEntitlement)
	return result, nil
}

// applyUpdate merges update into p and returns the schedule that results. Only a "paid" event adds
// a period, whichever status arrives first.
func (p *payment) applyUpdate(update payment, schedule entitlement.Schedule, now time.Time) entitlement.Schedule {
	if update.supersedes(*p) {
		p.Status, p.StatusChangedAt = update.Status, update.StatusChangedAt
	}
	if update.Status == api.PaymentStatusPaid && p.PaidAt == nil {
		// The period counts from the event's arrival, so a delayed webhook costs the learner nothing.
		p.PaidAt = &now
		schedule = schedule.AddPayment(p.ID, p.Tier, int(p.PlanMonths), now)
	}
	switch {
	case p.PaidAt == nil:
		return schedule
	case p.Status == api.PaymentStatusRefunded:
		return schedule.RemovePayment(p.ID, now)
	default:
		return schedule.SetStatus(p.ID, entitlementStatuses[p.Status], now)
	}
}

// supersedes reports whether p's status replaces that of stored. A refund is final.
func (p *payment) supersedes(stored payment) bool {
	if p.Status == api.PaymentStatusRefunded || stored.Status == api.PaymentStatusRefunded {
		return stored.Status != api.PaymentStatusRefunded
	}
	return cmp.Or(
		p.StatusChangedAt.Compare(stored.StatusChangedAt),
		slices.Index(statusOrder, p.Status)-slices.Index(statusOrder, stored.Status),
	) > 0
}

func saveSchedule(tx *gorm.DB, user *account.User, now time.Time) error {
	user.PeriodEndsAt = user.SubscriptionSchedule.GetNextChange(now)
	return tx.Select("SubscriptionSchedule", "PeriodEndsAt").Updates(user).Error
}
