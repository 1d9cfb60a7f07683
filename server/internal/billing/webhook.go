package billing

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"

	"gangway/api"
	"gangway/internal/apperror"
)

// Errors of the webhook.
var (
	ErrInvalidSignature = apperror.New(apperror.KindUnauthenticated, "invalid_signature", "the webhook signature or timestamp is invalid")
	ErrPriceMismatch    = apperror.New(apperror.KindConflict, "price_mismatch", "priceMinorUnits and currency differ from the checkout's")
)

// VerifySignature checks the Standard Webhooks signature over the message id, timestamp and body.
func (s *Service) VerifySignature(header http.Header, body []byte) error {
	if s.Config.WebhookSecret == "" {
		return ErrInvalidSignature
	}
	webhook, err := standardwebhooks.NewWebhook(s.Config.WebhookSecret)
	if err != nil {
		return fmt.Errorf("decode BILLING_WEBHOOK_SECRET: %w", err)
	}
	if webhook.Verify(body, header) != nil {
		return ErrInvalidSignature
	}
	return nil
}

// ApplyEvent records a verified event. Repeated and reordered events give the same status.
func (s *Service) ApplyEvent(ctx context.Context, event api.PaymentEvent) error {
	checkout, err := s.GetCheckout(ctx, event.CheckoutID)
	if err != nil || event.Status == api.PaymentStatusFailed {
		return err
	}
	// The learner can edit the checkout URL, so the provider may have charged for a cheaper subscription.
	if event.Status == api.PaymentStatusPaid && (event.PriceMinorUnits != checkout.PriceMinorUnits || !strings.EqualFold(event.Currency, checkout.Currency)) {
		return ErrPriceMismatch
	}
	_, err = s.recordPayment(ctx, payment{
		ID:              event.PaymentID,
		UserID:          checkout.UserID,
		Tier:            checkout.Tier,
		PlanMonths:      checkout.PlanMonths,
		PriceMinorUnits: &checkout.PriceMinorUnits,
		Currency:        &checkout.Currency,
		Status:          event.Status,
		StatusChangedAt: event.OccurredAt,
	})
	return err
}
