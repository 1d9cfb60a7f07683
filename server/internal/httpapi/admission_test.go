package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/internal/app/apptest"
)

func TestAdmission_AppliesBodyLimitOfOperation(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	for path, expectedLimit := range map[string]int{"/auth/email/start": 4 << 10, "/billing/checkouts": 16 << 10, "/sync": 1 << 20} {
		body := []byte(strings.Repeat(" ", expectedLimit+1))

		plain := client.Post(path, body)
		compressed := client.WithHeader("Content-Encoding", "gzip").Post(path, apptest.Compress(t, body))

		for _, response := range []*apptest.Response{plain, compressed} {
			actual := response.RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
			assert.Contains(t, actual.Message, fmt.Sprintf(" %d bytes", expectedLimit))
		}
	}
}

func TestAdmission_AuthenticatesBeforeItChecksBody(t *testing.T) {
	t.Parallel()
	apptest.New(t).NewClient().Post("/sync", oversizedSettings).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestAdmission_RefusesDenseOrDeepJSON(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	for _, body := range []string{"[" + strings.Repeat("0,", 50_000) + "0]", strings.Repeat("[", 33)} {
		client.Post("/sync", []byte(body)).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
	}
}

func TestAdmission_AcceptsLargestSyncMoreOftenThanItHasSlots(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client, now := server.SignIn(signInEmail), server.Clock.Now()
	itemIDs := strings.Fields(strings.Repeat("en-restaurant-taking-an-order.w10 ", 40))
	var events []apptest.JSON
	for range 500 {
		events = append(events, apptest.NewEvent("lesson_finished", now, apptest.JSON{"cardItemIds": itemIDs}))
	}

	for range 17 {
		client.Post("/sync", apptest.NewSyncRequest(now, 0, events...)).RequireStatus(http.StatusOK)
	}
}

func TestAdmission_ServesAccountWhileItsEarlierUploadIsStalled(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)

	client.StartUpload("/sync", 100).WaitUntilServerReads()

	assert.Equal(t, client.UserID, server.Sync(client).User.ID)
}

func TestAdmission_RefusesRequestBeyond100InProgressForOneAccount(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := apptest.NewClient(t, server.URL).WithToken(server.SignIn(signInEmail).Token)

	for range 100 {
		client.StartUpload("/sync", 100).WaitUntilServerReads()
	}

	client.Get("/me").RequireError(http.StatusTooManyRequests, "rate_limited")
	server.SignIn("other@example.com").Get("/me").RequireStatus(http.StatusOK)
}

func TestAdmission_KeepsPoolAvailableWhileRequestsOfOneAccountAreBlocked(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	blocked, other := server.SignIn(signInEmail), server.SignIn("other@example.com")
	var statuses map[int]int

	server.RunWhileUserIsLocked(blocked.UserID, func() {
		statuses = apptest.CountParallelStatuses(80, func() *apptest.Response { return blocked.Patch("/me", apptest.JSON{"displayName": "Deniz"}) })
	}, func(*gorm.DB) error {
		for range 20 {
			other.Get("/me").RequireStatus(http.StatusOK)
		}
		return nil
	})

	require.Equal(t, map[int]int{http.StatusOK: 80}, statuses)
}
