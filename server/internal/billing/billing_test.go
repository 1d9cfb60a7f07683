package billing_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/app/apptest"
	"gangway/internal/billing/billingtest"
)

func newBillingServer(t *testing.T) (*apptest.Server, *apptest.Client) {
	t.Helper()
	server := apptest.New(t, billingtest.GetEnvironment("https://pay.example.com/checkout?shop=gangway")...)
	return server, server.SignIn(signInEmail)
}

func getEntitlement(client *apptest.Client) api.Entitlement {
	return apptest.Decode[api.Entitlement](client.Get("/billing/entitlement"))
}

func requestPremiumCheckout(client *apptest.Client) *apptest.Response {
	return client.Post("/billing/checkouts", apptest.JSON{"tier": "premium", "planMonths": 3})
}

func createPremiumCheckout(client *apptest.Client) api.Checkout {
	return apptest.Decode[api.Checkout](requestPremiumCheckout(client))
}

// sendDuringDeletion deletes the client's account while the request of send waits for its row.
func sendDuringDeletion(server *apptest.Server, client *apptest.Client, send func() *apptest.Response) (response *apptest.Response) {
	server.RunWhileUserIsLocked(client.UserID, func() { response = send() }, func(tx *gorm.DB) error {
		return tx.Delete(&account.User{ID: client.UserID}).Error
	})
	return response
}

func TestListPlans_ReturnsConfiguredPrices(t *testing.T) {
	t.Parallel()
	_, client := newBillingServer(t)

	actual := apptest.Decode[api.PlanList](client.Get("/billing/plans"))

	assert.True(t, actual.PurchasesAvailable)
	assert.Equal(t, new("EUR"), actual.Currency)
	assert.Len(t, actual.Plans, 6)
	assert.Contains(t, actual.Plans, api.Plan{Tier: api.PaidTierGold, PlanMonths: 6, PriceMinorUnits: 5999})
}

func TestBilling_IsUnavailableWithoutProvider(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)

	assert.Equal(t, api.PlanList{Plans: []api.Plan{}, SupportEmail: new("hello@example.com")}, apptest.Decode[api.PlanList](client.Get("/billing/plans")))
	client.Post("/billing/checkouts", apptest.JSON{"tier": "gold", "planMonths": 1}).RequireError(http.StatusConflict, "purchases_unavailable")
}

func TestCreateCheckout_AddsReferenceAndPriceToProviderURL(t *testing.T) {
	t.Parallel()
	_, client := newBillingServer(t)

	checkout := createPremiumCheckout(client)

	expectedQuery := url.Values{
		"shop": {"gangway"}, "checkoutId": {checkout.ID}, "tier": {"premium"}, "planMonths": {"3"},
		"priceMinorUnits": {"2499"}, "currency": {"EUR"}, "returnUrl": {"gangway://checkout"},
	}
	assert.Equal(t, "https://pay.example.com/checkout?"+expectedQuery.Encode(), checkout.URL)
}

func TestCreateCheckout_GrantsNothing(t *testing.T) {
	t.Parallel()
	_, client := newBillingServer(t)

	createPremiumCheckout(client)

	assert.Equal(t, api.EntitlementTierFree, getEntitlement(client).Tier)
}

func TestCreateCheckout_AllowsThirtyInOneDay(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)
	for range 30 {
		createPremiumCheckout(client)
	}

	actual := requestPremiumCheckout(client).RequireError(http.StatusTooManyRequests, "rate_limited")

	require.Equal(t, new(server.Clock.Now().Add(24*time.Hour)), actual.RetryAt)
	server.Clock.Set(*actual.RetryAt)
	requestPremiumCheckout(client).RequireStatus(http.StatusOK)
}

func TestCreateCheckout_ReportsConcurrentAccountDeletion(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)

	actual := sendDuringDeletion(server, client, func() *apptest.Response { return requestPremiumCheckout(client) })

	actual.RequireError(http.StatusUnauthorized, "account_deleted")
}

func TestCreateCheckout_RejectsUnlistedDuration(t *testing.T) {
	t.Parallel()
	_, client := newBillingServer(t)

	client.Post("/billing/checkouts", apptest.JSON{"tier": "gold", "planMonths": 12}).RequireInvalidField("planMonths")
}

func TestGetEntitlement_ExpiresAtPeriodEndWithoutJob(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)
	periodEnd := server.GrantSubscription(client, api.PaidTierGold, 1).Entitlement.PeriodEnd

	server.Clock.Set(*periodEnd)

	expected := api.Entitlement{Tier: "free", Status: "expired", PeriodEnd: periodEnd, UpcomingPeriods: []api.Period{}}
	assert.Equal(t, expected, getEntitlement(client))
}

func TestExpirePeriods_HintsDevicesAtEndOfEachPeriod(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)
	socket := client.Subscribe()
	for _, tier := range []api.PaidTier{api.PaidTierPremium, api.PaidTierGold} {
		server.GrantSubscription(client, tier, 1)
		socket.WaitForHint("entitlement")
	}

	for range 2 {
		server.Clock.Set(*getEntitlement(client).PeriodEnd)
		require.NoError(t, server.App.Billing.ExpirePeriods(t.Context()))

		assert.Equal(t, "entitlement", socket.ReadHint().Type)
	}
}

func TestGrantPlan_AddsOnePeriodForRepeatedGrantID(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)
	body := apptest.JSON{"email": signInEmail, "tier": "gold", "planMonths": 1, "grantId": "ticket-7"}

	for range 2 {
		server.NewAdminClient().Post("/admin/entitlements", body).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, new(server.Clock.Now().AddDate(0, 1, 0)), getEntitlement(client).PeriodEnd)
}

func TestGrantPlan_RejectsUnknownAddress(t *testing.T) {
	t.Parallel()
	body := apptest.JSON{"email": "unknown@example.com", "tier": "gold", "planMonths": 1}

	apptest.New(t).NewAdminClient().Post("/admin/entitlements", body).RequireError(http.StatusNotFound, "not_found")
}

func TestRevokeGrant_EndsSubscription(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)
	grant := server.GrantSubscription(client, api.PaidTierGold, 6)
	server.Clock.Advance(time.Hour)

	server.NewAdminClient().Delete("/admin/entitlements/" + grant.GrantID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.EntitlementTierFree, getEntitlement(client).Tier)
}
