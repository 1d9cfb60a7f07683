package realtime_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func syncSettingsChange(server *apptest.Server, client *apptest.Client) {
	server.Sync(client, apptest.NewEvent("settings_changed", server.Clock.Now(), apptest.JSON{"settings": apptest.JSON{"studyLang": "de"}}))
}

func TestWebSocket_HintsOtherDeviceAfterSync(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	socket := server.SignIn(signInEmail).Subscribe()

	syncSettingsChange(server, server.SignIn(signInEmail))

	assert.Equal(t, "progress", socket.ReadHint().Type)
}

func TestWebSocket_SendsNoHintForOwnSyncOrAnotherLearner(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := server.SignIn(signInEmail)
	socket := client.Subscribe()

	syncSettingsChange(server, client)
	syncSettingsChange(server, server.SignIn("other@example.com"))
	server.GrantSubscription(client, api.PaidTierGold, 1)

	assert.Equal(t, "entitlement", socket.ReadHint().Type)
}

func TestWebSocket_ClosesOnInvalidToken(t *testing.T) {
	t.Parallel()
	socket := apptest.New(t).NewClient().WithToken("forged").DialWebSocket()

	assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "unauthorized"}, socket.ReadClose())
}

func TestWebSocket_ClosesOnlyRevokedSession(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	revoked, otherDevice := server.SignIn(signInEmail), server.SignIn(signInEmail)
	revokedSocket, otherSocket := revoked.Subscribe(), otherDevice.Subscribe()

	revoked.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "unauthorized"}, revokedSocket.ReadClose())
	server.GrantSubscription(otherDevice, api.PaidTierGold, 1)
	assert.Equal(t, "entitlement", otherSocket.ReadHint().Type)
}

func TestWebSocket_ClosesOnAccountDeletion(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail)
	socket := client.Subscribe()

	client.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, &websocket.CloseError{Code: 4401, Text: "account_deleted"}, socket.ReadClose())
}

func TestWebSocket_HintsEveryTopicAfterListenerReconnects(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	socket := server.SignIn(signInEmail).Subscribe()

	require.NoError(t, server.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'").Error)

	actual := []string{socket.ReadHint().Type, socket.ReadHint().Type, socket.ReadHint().Type, socket.ReadHint().Type}
	assert.ElementsMatch(t, []string{"entitlement", "progress", "exams", "certificates"}, actual)
}

func TestWebSocket_RefusesConnectionBeyondTwentyForOneAccount(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	client := apptest.NewClient(t, server.URL).WithToken(server.SignIn(signInEmail).Token)

	for range 20 {
		client.Subscribe()
	}

	assert.Equal(t, &websocket.CloseError{Code: 1013, Text: "rate_limited"}, client.DialWebSocket().ReadClose())
	server.SignIn("other@example.com").Subscribe()
}
