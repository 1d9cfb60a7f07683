// Package billing sells prepaid subscriptions through any provider that can call a signed webhook.
// docs/billing.md describes the protocol.
package billing

import (
	"context"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/clock"
	"gangway/internal/config"
	"gangway/internal/ratelimit"
	"gangway/internal/realtime"
)

// ReturnURL is the deep link to which the provider sends the learner after a checkout.
const ReturnURL = "gangway://checkout"

// ErrPurchasesUnavailable means that no provider is configured.
var ErrPurchasesUnavailable = apperror.New(apperror.KindConflict, "purchases_unavailable", "no payment provider is configured")

var checkoutLimit = ratelimit.Window{MaxCount: 30, Duration: 24 * time.Hour}

// Service implements the billing operations.
type Service struct {
	DB           *gorm.DB
	Clock        clock.Clock
	Hub          *realtime.Hub
	Config       config.Billing
	Accounts     *account.Service
	SupportEmail string
}

// Checkout is a row of the checkouts table.
type Checkout struct {
	ID              string
	UserID          string
	Tier            api.PaidTier
	PlanMonths      api.PlanMonths
	PriceMinorUnits int
	Currency        string
	CreatedAt       time.Time
}

// ListPlans returns the price list, which is empty without a provider.
func (s *Service) ListPlans() api.PlanList {
	if s.Config.CheckoutURL == "" {
		return api.PlanList{Plans: []api.Plan{}, SupportEmail: &s.SupportEmail}
	}
	list := api.PlanList{PurchasesAvailable: true, Currency: &s.Config.Currency}
	for _, tier := range []api.PaidTier{api.PaidTierPremium, api.PaidTierGold} {
		for _, planMonths := range []api.PlanMonths{1, 3, 6} {
			list.Plans = append(list.Plans, api.Plan{Tier: tier, PlanMonths: planMonths, PriceMinorUnits: s.getPrice(tier, planMonths)})
		}
	}
	return list
}

// CreateCheckout records the learner's choice and returns the provider's page. It grants nothing.
func (s *Service) CreateCheckout(ctx context.Context, userID string, tier api.PaidTier, planMonths api.PlanMonths) (api.Checkout, error) {
	if s.Config.CheckoutURL == "" {
		return api.Checkout{}, ErrPurchasesUnavailable
	}
	checkout := Checkout{
		ID:              uuid.NewString(),
		UserID:          userID,
		Tier:            tier,
		PlanMonths:      planMonths,
		PriceMinorUnits: s.getPrice(tier, planMonths),
		Currency:        s.Config.Currency,
		CreatedAt:       s.Clock.Now(),
	}
	err := account.RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, _ *account.User) error {
		if err := checkCheckoutLimit(tx, checkout); err != nil {
			return err
		}
		return tx.Create(&checkout).Error
	})
	if err != nil {
		return api.Checkout{}, fmt.Errorf("create checkout: %w", err)
	}
	pageURL, err := s.buildPageURL(checkout)
	return api.Checkout{ID: checkout.ID, URL: pageURL, ReturnURL: ReturnURL}, err
}

// checkCheckoutLimit returns apperror.ErrRateLimited if the learner has started too many checkouts.
func checkCheckoutLimit(tx *gorm.DB, checkout Checkout) error {
	var startTimes []time.Time
	err := tx.Model(&Checkout{}).Where("user_id = ?", checkout.UserID).
		Order("created_at DESC").Limit(checkoutLimit.MaxCount).Pluck("created_at", &startTimes).Error
	if err != nil {
		return err
	}
	return checkoutLimit.Check(startTimes, checkout.CreatedAt)
}

// GetCheckout returns apperror.ErrNotFound for an unknown checkout, or one of a deleted account.
func (s *Service) GetCheckout(ctx context.Context, checkoutID string) (Checkout, error) {
	var checkout Checkout
	if id, err := uuid.Parse(checkoutID); err == nil {
		if err := s.DB.WithContext(ctx).Find(&checkout, "id = ?", id).Error; err != nil {
			return Checkout{}, fmt.Errorf("load checkout %s: %w", id, err)
		}
	}
	if checkout.ID == "" {
		return Checkout{}, apperror.ErrNotFound.WithMessage("checkoutId: no such checkout")
	}
	return checkout, nil
}

func (s *Service) buildPageURL(checkout Checkout) (string, error) {
	pageURL, err := url.Parse(s.Config.CheckoutURL)
	if err != nil {
		return "", fmt.Errorf("parse BILLING_CHECKOUT_URL: %w", err)
	}
	query := pageURL.Query()
	query.Set("checkoutId", checkout.ID)
	query.Set("tier", string(checkout.Tier))
	query.Set("planMonths", strconv.Itoa(int(checkout.PlanMonths)))
	query.Set("priceMinorUnits", strconv.Itoa(checkout.PriceMinorUnits))
	query.Set("currency", checkout.Currency)
	query.Set("returnUrl", ReturnURL)
	pageURL.RawQuery = query.Encode()
	return pageURL.String(), nil
}

func (s *Service) getPrice(tier api.PaidTier, planMonths api.PlanMonths) int {
	if tier == api.PaidTierGold {
		return s.Config.GoldPrices[int(planMonths)]
	}
	return s.Config.PremiumPrices[int(planMonths)]
}
