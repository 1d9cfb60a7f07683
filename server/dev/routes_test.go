package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/billing/billingtest"
)

const learnerEmail = "deniz@example.com"

// routerFixture is a signed-in learner behind the dev router.
type routerFixture struct {
	*apptest.Client
	clock  *FakeClock
	output *apptest.LogBuffer
}

func newRouterFixture(t *testing.T) routerFixture {
	t.Helper()
	server := apptest.New(t, billingtest.GetEnvironment(apptest.PublicURL+checkoutPagePath)...)
	f := routerFixture{clock: &FakeClock{}, output: &apptest.LogBuffer{}}
	mailer := &FakeMailer{output: f.output}
	server.App.Accounts.Mailer = mailer
	devServer := httptest.NewServer(newRouter(server.App, f.clock, mailer, server.URL))
	t.Cleanup(devServer.Close)
	f.Client = apptest.NewClient(t, devServer.URL).WithToken(server.SignIn(learnerEmail).Token)
	return f
}

func (f routerFixture) createCheckout() api.Checkout {
	return apptest.Decode[api.Checkout](f.Post("/billing/checkouts", apptest.JSON{"tier": "premium", "planMonths": 3}))
}

func (f routerFixture) getTier() api.EntitlementTier {
	return apptest.Decode[api.Entitlement](f.Get("/billing/entitlement")).Tier
}

func TestGetSignInCode_ReturnsPrintedCode(t *testing.T) {
	t.Parallel()
	f := newRouterFixture(t)
	f.Post("/auth/email/start", apptest.JSON{"email": learnerEmail})

	code := apptest.Decode[map[string]string](f.Get("/dev/sign-in-codes?email=" + learnerEmail))["code"]

	f.Post("/auth/email/verify", apptest.JSON{"email": learnerEmail, "code": code}).RequireStatus(http.StatusOK)
	assert.Contains(t, f.output.String(), code)
}

func TestSetClock_ReplacesOffsetFromRealTime(t *testing.T) {
	t.Parallel()
	f := newRouterFixture(t)

	for range 2 {
		f.Post("/dev/clock", apptest.JSON{"offsetSeconds": 86400}).RequireStatus(http.StatusNoContent)
	}

	assert.WithinDuration(t, time.Now().Add(24*time.Hour), f.clock.Now(), time.Hour)
}

func TestGrantSubscription_SetsTier(t *testing.T) {
	t.Parallel()
	f := newRouterFixture(t)

	f.Post("/dev/entitlements", apptest.JSON{"email": learnerEmail, "tier": "gold", "planMonths": 1}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.EntitlementTierGold, f.getTier())
}

func TestCheckoutPage_PaysAndRedirectsToApp(t *testing.T) {
	t.Parallel()
	f := newRouterFixture(t)
	pagePath := strings.TrimPrefix(f.createCheckout().URL, apptest.PublicURL)
	assert.Contains(t, string(f.Get(pagePath).RequireStatus(http.StatusOK).Body), "Pay 24.99 EUR")

	response := f.WithHeader("Content-Type", "application/x-www-form-urlencoded").Post(pagePath, []byte("outcome=completed"))

	assert.Equal(t, "gangway://checkout?status=completed", response.Header.Get("Location"))
	assert.Equal(t, api.EntitlementTierPremium, f.getTier())
}

func TestFinishCheckout_GrantsSubscriptionOnlyWhenCompleted(t *testing.T) {
	t.Parallel()
	f := newRouterFixture(t)
	var actual []api.EntitlementTier

	for _, outcome := range []string{"canceled", "failed", "completed"} {
		f.Post("/dev/checkouts/"+f.createCheckout().ID, apptest.JSON{"outcome": outcome}).RequireStatus(http.StatusNoContent)
		actual = append(actual, f.getTier())
	}

	assert.Equal(t, []api.EntitlementTier{"free", "free", "premium"}, actual)
}

func TestRouter_ExposesHeadersToBrowserPreview(t *testing.T) {
	t.Parallel()

	header := newRouterFixture(t).WithHeader("Origin", "http://localhost:8081").Get("/me").RequireStatus(http.StatusOK).Header

	assert.Equal(t, "http://localhost:8081", header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Etag,X-Content-Sha256", header.Get("Access-Control-Expose-Headers"))
}

func TestRouter_RefusesRequestFromOtherWebsite(t *testing.T) {
	t.Parallel()
	f := newRouterFixture(t)

	for _, origin := range []string{"https://example.com", "http://localhost.example.com", "null"} {
		f.WithHeader("Origin", origin).Post("/dev/clock", apptest.JSON{"offsetSeconds": 86400}).RequireStatus(http.StatusForbidden)
	}

	assert.WithinDuration(t, time.Now(), f.clock.Now(), time.Hour)
}

func TestRouter_RefusesDomainNameOfOtherWebsite(t *testing.T) {
	t.Parallel()
	router := newRouter(apptest.New(t).App, &FakeClock{}, &FakeMailer{}, "")
	actual := httptest.NewRecorder()

	router.ServeHTTP(actual, httptest.NewRequest(http.MethodGet, "http://example.com:8080/dev/sign-in-codes?email="+learnerEmail, nil))

	assert.Equal(t, http.StatusForbidden, actual.Code)
}
