package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

const candidateEmail = "candidate@example.com"

func requestBatch(server *apptest.Server, emails ...string) *apptest.Response {
	return server.NewAdminClient().Post("/admin/grant-batches", apptest.JSON{"batchId": "invoice-17", "tier": "gold", "planMonths": 1, "emails": emails})
}

func grantBatch(server *apptest.Server, emails ...string) (statuses []api.BatchGrantStatus) {
	for _, grant := range apptest.Decode[api.GrantBatch](requestBatch(server, emails...)).Grants {
		statuses = append(statuses, grant.Status)
	}
	return statuses
}

func TestGrantBatch_AddsOnePeriodWhenAddressOrBatchIsRepeated(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)

	assert.Equal(t, []api.BatchGrantStatus{"granted", "pending"}, grantBatch(server, signInEmail, candidateEmail, " Deniz@Example.com"))
	assert.Equal(t, []api.BatchGrantStatus{"repeated", "pending"}, grantBatch(server, signInEmail, candidateEmail))

	for _, learner := range []*apptest.Client{client, server.SignIn(candidateEmail), server.SignIn(candidateEmail)} {
		assert.Equal(t, new(server.Clock.Now().AddDate(0, 1, 0)), getEntitlement(learner).PeriodEnd)
	}
}

func TestGrantBatch_StartsPendingPeriodAtFirstSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	grantBatch(server, candidateEmail)
	server.Clock.Advance(40 * 24 * time.Hour)

	actual := getEntitlement(server.NewClient().SignInByEmail(server.Mail, candidateEmail))

	assert.Equal(t, new(server.Clock.Now().AddDate(0, 1, 0)), actual.PeriodEnd)
}

func TestGrantBatch_GrantsNothingIfOneAddressIsInvalid(t *testing.T) {
	t.Parallel()
	server, client := newBillingServer(t)

	actual := requestBatch(server, signInEmail, "ece@example").RequireError(http.StatusBadRequest, "invalid_request")

	assert.Contains(t, actual.Message, `"ece@example"`)
	assert.Equal(t, api.EntitlementTierFree, getEntitlement(client).Tier)
}

func TestPurgeExpiredGrants_DeletesAddressAfterOneYear(t *testing.T) {
	t.Parallel()
	server := apptest.New(t, "JOB_INTERVAL=1s")
	grantBatch(server, candidateEmail)

	server.Clock.Advance(365 * 24 * time.Hour)

	require.Eventually(t, func() bool {
		var rowCount int64
		return server.DB.Table("pending_grants").Count(&rowCount).Error == nil && rowCount == 0
	}, time.Minute, 50*time.Millisecond)
}

func TestRevokeGrant_DeletesPendingGrant(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	grantID := apptest.Decode[api.GrantBatch](requestBatch(server, candidateEmail)).Grants[0].GrantID

	server.NewAdminClient().Delete("/admin/entitlements/" + grantID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.EntitlementTierFree, getEntitlement(server.SignIn(candidateEmail)).Tier)
}
