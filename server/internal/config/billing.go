package config

import (
	"errors"
	"fmt"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"golang.org/x/text/currency"
)

// Billing describes the checkout provider. Prices map planMonths to hundredths of Currency.
type Billing struct {
	CheckoutURL   string      `env:"CHECKOUT_URL"`
	WebhookSecret string      `env:"WEBHOOK_SECRET"`
	Currency      string      `env:"CURRENCY"`
	PremiumPrices map[int]int `env:"PREMIUM_PRICES"`
	GoldPrices    map[int]int `env:"GOLD_PRICES"`
}

func (b Billing) validate() error {
	if b.CheckoutURL == "" && b.WebhookSecret == "" {
		return nil
	}
	errs := []error{
		validateHTTPURL("BILLING_CHECKOUT_URL", b.CheckoutURL),
		validateSecret("BILLING_WEBHOOK_SECRET", b.WebhookSecret),
		validatePrices("BILLING_PREMIUM_PRICES", b.PremiumPrices),
		validatePrices("BILLING_GOLD_PRICES", b.GoldPrices),
	}
	if _, err := standardwebhooks.NewWebhook(b.WebhookSecret); err != nil {
		errs = append(errs, errors.New("BILLING_WEBHOOK_SECRET must be Base64, with an optional whsec_ prefix"))
	}
	if unit, err := currency.ParseISO(b.Currency); err != nil || unit.String() != b.Currency {
		errs = append(errs, fmt.Errorf("BILLING_CURRENCY must be an ISO 4217 code such as EUR, got %q", b.Currency))
	}
	return errors.Join(errs...)
}

func validatePrices(name string, prices map[int]int) error {
	if len(prices) != 3 || prices[1] <= 0 || prices[3] <= 0 || prices[6] <= 0 {
		return fmt.Errorf("%s must give positive prices for 1, 3 and 6 months, such as 1:999,3:2499,6:3999", name)
	}
	return nil
}
