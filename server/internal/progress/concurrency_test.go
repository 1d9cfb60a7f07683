package progress_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"gangway/api"
	"gangway/internal/app/apptest"
)

// finishLessonDuringWrite commits query, whose parameter is the user id, while a sync that has
// already authenticated waits for the user's row lock.
func (f syncFixture) finishLessonDuringWrite(query string) (response *apptest.Response) {
	f.t.Helper()
	tx := f.server.DB.Begin()
	defer tx.Rollback()
	require.NoError(f.t, tx.Exec(query, f.client.UserID).Error)
	var request errgroup.Group
	request.Go(func() (err error) {
		response, err = f.client.TryDo(http.MethodPost, "/sync", apptest.NewSyncRequest(f.now, 0, newLessonFinished(f.now)))
		return err
	})
	require.Eventually(f.t, f.isQueryBlocked, time.Minute, 10*time.Millisecond)
	require.NoError(f.t, tx.Commit().Error)
	require.NoError(f.t, request.Wait())
	return response
}

func (f syncFixture) isQueryBlocked() (isBlocked bool) {
	f.server.DB.Raw("SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')").Scan(&isBlocked)
	return isBlocked
}

func TestSync_KeepsPointsOfConcurrentWrite(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents()

	response := f.finishLessonDuringWrite("UPDATE users SET points = 20 WHERE id = ?")

	assert.Equal(t, 70, apptest.Decode[api.SyncResponse](response).User.Points)
}

func TestSync_AddsNoCardsForConcurrentlyDeletedUser(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents()

	response := f.finishLessonDuringWrite("DELETE FROM users WHERE id = ?")

	response.RequireError(http.StatusUnauthorized, "account_deleted")
	var cardCount int64
	require.NoError(t, f.server.DB.Table("review_cards").Count(&cardCount).Error)
	assert.Zero(t, cardCount)
}
