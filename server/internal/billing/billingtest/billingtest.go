// Package billingtest implements the payment provider's side of the webhook, for tests and the dev server.
package billingtest

import (
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
)

// WebhookSecret is the Base64 form of "gangway-fake-webhook-secret".
const WebhookSecret = "Z2FuZ3dheS1mYWtlLXdlYmhvb2stc2VjcmV0"

// GetEnvironment returns the variables that configure a provider, as KEY=value entries.
func GetEnvironment(checkoutURL string) []string {
	return []string{
		"BILLING_CHECKOUT_URL=" + checkoutURL,
		"BILLING_WEBHOOK_SECRET=" + WebhookSecret,
		"BILLING_CURRENCY=EUR",
		"BILLING_PREMIUM_PRICES=1:999,3:2499,6:3999",
		"BILLING_GOLD_PRICES=1:1499,3:3699,6:5999",
	}
}

// SignBody returns the headers of a webhook request with body.
func SignBody(secret string, sentAt time.Time, body []byte) (http.Header, error) {
	webhook, err := standardwebhooks.NewWebhook(secret)
	if err != nil {
		return nil, err
	}
	messageID := uuid.NewString()
	signature, err := webhook.Sign(messageID, sentAt, body)
	return http.Header{
		"Content-Type":      {"application/json"},
		"Webhook-Id":        {messageID},
		"Webhook-Timestamp": {strconv.FormatInt(sentAt.Unix(), 10)},
		"Webhook-Signature": {signature},
	}, err
}
