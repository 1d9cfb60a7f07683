package billing_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/billing/billingtest"
)

// webhookFixture is a learner with an open checkout for three months of Premium.
type webhookFixture struct {
	t          *testing.T
	server     *apptest.Server
	client     *apptest.Client
	checkoutID string
}

func newWebhookFixture(t *testing.T) webhookFixture {
	t.Helper()
	server, client := newBillingServer(t)
	return webhookFixture{t: t, server: server, client: client, checkoutID: createPremiumCheckout(client).ID}
}

func (f webhookFixture) buildBody(status api.PaymentStatus, minuteOffset int) []byte {
	body, err := json.Marshal(api.PaymentEvent{
		CheckoutID: f.checkoutID, PaymentID: "payment-1", Status: status, PriceMinorUnits: 2499, Currency: "EUR",
		OccurredAt: f.server.Clock.Now().Add(time.Duration(minuteOffset) * time.Minute),
	})
	require.NoError(f.t, err)
	return body
}

func (f webhookFixture) newSignedClient(secret string, sentAt time.Time, body []byte) *apptest.Client {
	header, err := billingtest.SignBody(secret, sentAt, body)
	require.NoError(f.t, err)
	client := f.server.NewClient()
	for name := range header {
		client = client.WithHeader(name, header.Get(name))
	}
	return client
}

func (f webhookFixture) sendBody(body []byte) *apptest.Response {
	return f.newSignedClient(billingtest.WebhookSecret, time.Now(), body).Post("/billing/webhook", body)
}

func TestWebhook_PaidEventStartsSubscription(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)

	f.sendBody(f.buildBody("paid", 0)).RequireStatus(http.StatusNoContent)

	expected := api.Entitlement{
		Tier: "premium", Status: "active", PlanMonths: new(3), PeriodEnd: new(f.server.Clock.Now().AddDate(0, 3, 0)),
		ProviderSubscriptionID: "payment-1", UpcomingPeriods: []api.Period{},
	}
	assert.Equal(t, expected, getEntitlement(f.client))
}

func TestWebhook_ParallelReplaysAddOnePeriod(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)

	statuses := apptest.CountParallelStatuses(10, func() *apptest.Response { return f.sendBody(f.buildBody("paid", 0)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, statuses)
	assert.Equal(t, new(f.server.Clock.Now().AddDate(0, 3, 0)), getEntitlement(f.client).PeriodEnd)
}

func TestWebhook_RejectsForgedRequest(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)
	body := f.buildBody("paid", 0)
	clients := map[string]*apptest.Client{
		"no signature":    f.client,
		"another secret":  f.newSignedClient("b3RoZXI=", time.Now(), body),
		"another body":    f.newSignedClient(billingtest.WebhookSecret, time.Now(), f.buildBody("failed", 0)),
		"stale timestamp": f.newSignedClient(billingtest.WebhookSecret, time.Now().Add(-time.Hour), body),
	}
	for name, client := range clients {
		client.Post("/billing/webhook", body).RequireError(http.StatusUnauthorized, "invalid_signature")

		assert.Equal(t, api.EntitlementTierFree, getEntitlement(f.client).Tier, name)
	}
}

func TestWebhook_RejectsPaymentOfAnotherPrice(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)

	f.sendBody(bytes.Replace(f.buildBody("paid", 0), []byte(":2499"), []byte(":999"), 1)).RequireError(http.StatusConflict, "price_mismatch")

	assert.Equal(t, api.EntitlementTierFree, getEntitlement(f.client).Tier)
}

func TestWebhook_AcceptsLowerCaseCurrency(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)

	f.sendBody(bytes.Replace(f.buildBody("paid", 0), []byte("EUR"), []byte("eur"), 1)).RequireStatus(http.StatusNoContent)
}

func TestWebhook_RejectsPaymentInAnotherCurrency(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)

	f.sendBody(bytes.Replace(f.buildBody("paid", 0), []byte("EUR"), []byte("USD"), 1)).RequireError(http.StatusConflict, "price_mismatch")
}

func TestWebhook_RejectsPaymentIDOfAnotherLearner(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)
	f.sendBody(f.buildBody("paid", 0))

	f.checkoutID = createPremiumCheckout(f.server.SignIn("other@example.com")).ID

	f.sendBody(f.buildBody("paid", 0)).RequireError(http.StatusConflict, "payment_conflict")
}

func TestWebhook_RejectsMalformedCheckoutID(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)
	f.checkoutID = "not-a-uuid\x00"

	f.sendBody(f.buildBody("paid", 0)).RequireError(http.StatusNotFound, "not_found")
}

func TestWebhook_RejectsCheckoutOfDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)
	f.client.Delete("/me").RequireStatus(http.StatusNoContent)

	f.sendBody(f.buildBody("paid", 0)).RequireError(http.StatusNotFound, "not_found")
}

func TestWebhook_RejectsCheckoutOfConcurrentlyDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)

	actual := sendDuringDeletion(f.server, f.client, func() *apptest.Response { return f.sendBody(f.buildBody("paid", 0)) })

	actual.RequireError(http.StatusNotFound, "not_found")
}

func TestDeleteMe_KeepsPaymentWithoutItsLearner(t *testing.T) {
	t.Parallel()
	f := newWebhookFixture(t)
	f.sendBody(f.buildBody("paid", 0))

	f.client.Delete("/me").RequireStatus(http.StatusNoContent)

	actual := map[string]any{}
	require.NoError(t, f.server.DB.Table("payments").Take(&actual).Error)
	assert.Subset(t, actual, map[string]any{"id": "payment-1", "user_id": nil, "price_minor_units": int32(2499), "currency": "EUR"})
}

func TestWebhook_GivesSameEntitlementInEitherDeliveryOrder(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		statuses       [2]api.PaymentStatus
		expectedTier   api.EntitlementTier
		expectedStatus api.EntitlementStatus
	}{
		"refund":               {[2]api.PaymentStatus{"paid", "refunded"}, "free", "active"},
		"payment after refund": {[2]api.PaymentStatus{"refunded", "paid"}, "free", "active"},
		"cancellation":         {[2]api.PaymentStatus{"paid", "canceled"}, "premium", "canceled"},
		"dispute":              {[2]api.PaymentStatus{"paid", "past_due"}, "premium", "past_due"},
		"settled dispute":      {[2]api.PaymentStatus{"past_due", "paid"}, "premium", "active"},
		"failure after paying": {[2]api.PaymentStatus{"paid", "failed"}, "premium", "active"},
		"never paid":           {[2]api.PaymentStatus{"failed", "canceled"}, "free", "active"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			for _, deliveryOrder := range [][]int{{0, 1}, {1, 0}} {
				f := newWebhookFixture(t)

				for _, index := range deliveryOrder {
					f.sendBody(f.buildBody(testCase.statuses[index], index)).RequireStatus(http.StatusNoContent)
				}

				actual := getEntitlement(f.client)
				assert.Equal(t, testCase.expectedTier, actual.Tier, "delivery order %v", deliveryOrder)
				assert.Equal(t, testCase.expectedStatus, actual.Status, "delivery order %v", deliveryOrder)
			}
		})
	}
}
