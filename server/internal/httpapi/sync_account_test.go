package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func buildEventsForEveryTable(now time.Time) []apptest.JSON {
	return []apptest.JSON{newLessonFinished(now), newPhraseSaved(now, "Cheers"), newFavoriteChanged(now, syncWordID, true)}
}

func TestSync_KeepsLastWritePerSettingsField(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.client.Patch("/me", apptest.JSON{"position": "bar"})

	f.syncEvents(newSettingsChanged(f.now.Add(-time.Hour), apptest.JSON{"position": "cabin", "studyLang": "de"}))

	actual := apptest.Decode[api.User](f.client.Get("/me"))
	assert.Equal(t, new(api.PositionBar), actual.Position)
	assert.Equal(t, api.StudyLangDe, actual.StudyLang)
}

func TestUpdateMe_OverridesEventFromClockThatRunsAhead(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newSettingsChanged(f.now.Add(time.Hour), apptest.JSON{"certificateName": "Old Name"}))

	actual := apptest.Decode[api.User](f.client.Patch("/me", apptest.JSON{"certificateName": "New Name"}))

	assert.Equal(t, "New Name", actual.CertificateName)
}

func TestSync_ReturnsNothingOfAnotherLearner(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.server.Sync(f.server.SignIn("other@example.com"), buildEventsForEveryTable(f.now)...)

	actual := f.syncEvents(buildStreakEvents(f.now.Add(-oneDay), 20)...)

	assert.Empty(t, actual.LessonProgress)
	assert.Empty(t, actual.ReviewCards)
	assert.Empty(t, actual.Phrases)
	assert.Empty(t, actual.Favorites)
	assert.NotContains(t, actual.StudyDates, newJanuaryDate(8))
}

func TestSync_AppliesEventWhoseIDAnotherLearnerUsed(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	event := newLessonFinished(f.now)
	f.server.Sync(f.server.SignIn("other@example.com"), event)

	assert.Equal(t, 50, f.syncEvents(event).User.Points)
}

func TestSync_RenewsTokenAfterOneWeek(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	require.Nil(t, f.syncEvents().Token)
	f.server.Clock.Advance(7 * oneDay)

	renewedToken := f.syncEvents().Token

	require.NotNil(t, renewedToken)
	f.client.Get("/me").RequireStatus(http.StatusOK)
	f.server.Clock.Advance(269 * oneDay)
	require.NoError(t, f.server.App.Accounts.PurgeExpired(t.Context()))
	f.client.WithToken(*renewedToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestDeleteMe_LeavesNoRowOfUser(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(buildEventsForEveryTable(f.now)...)
	f.server.GrantPlan(f.client, api.PaidTierGold, 1)
	requestCode(f.server)

	f.client.Delete("/me").RequireStatus(http.StatusNoContent)

	tables, err := f.server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var tablesWithUser []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, f.server.DB.Table(table+" AS t").Where("t::text ~ ?", f.client.UserID+"|"+signInEmail).Count(&rowCount).Error)
		if rowCount > 0 {
			tablesWithUser = append(tablesWithUser, table)
		}
	}
	assert.Equal(t, []string{"deleted_users"}, tablesWithUser)
}

func TestPurgeExpired_DeletesOnlyRowsWithoutEffect(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	submitCode(server, requestCode(server))
	server.Clock.Advance(270 * oneDay)
	submitCode(server, requestCode(server))

	require.NoError(t, server.App.Accounts.PurgeExpired(t.Context()))

	for _, table := range []string{"sessions", "sign_in_codes"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		assert.EqualValues(t, 1, rowCount, table)
	}
}
