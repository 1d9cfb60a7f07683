package progress_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

var (
	//go:embed testdata/version_1_rows.sql
	version1Rows string
	//go:embed testdata/version_1_sync_response.json
	version1Response []byte
)

// newUpgradedFixture also returns what version 1.0.0 answered to a new device on the same rows.
func newUpgradedFixture(t *testing.T) (f syncFixture, released api.SyncResponse) {
	require.NoError(t, json.Unmarshal(version1Response, &released))
	server := apptest.NewUpgraded(t, version1Rows)
	return syncFixture{t: t, server: server, client: server.SignIn(signInEmail), now: server.Clock.Now()}, released
}

func TestUpgrade_KeepsAllProgressAndSettings(t *testing.T) {
	t.Parallel()
	f, expected := newUpgradedFixture(t)

	actual := f.syncEvents()

	for index := range actual.ReviewCards {
		actual.ReviewCards[index].Speaker, actual.ReviewCards[index].ReplyToItemID = nil, nil
	}
	actual.Favorites[0].Item = nil
	assert.Equal(t, expected.User, actual.User)
	assert.ElementsMatch(t, expected.LessonProgress, actual.LessonProgress)
	assert.ElementsMatch(t, expected.ReviewCards, actual.ReviewCards)
	assert.ElementsMatch(t, expected.StudyDates, actual.StudyDates)
	assert.ElementsMatch(t, expected.Phrases, actual.Phrases)
	assert.ElementsMatch(t, expected.Favorites, actual.Favorites)
}

func TestUpgrade_KeepsCursorsOfDevices(t *testing.T) {
	t.Parallel()
	f, released := newUpgradedFixture(t)

	actual := f.server.SyncSince(f.client, released.Cursor-1)

	assert.Nil(t, actual.IsReset)
	assert.Len(t, actual.LessonProgress, 1)
	assert.Empty(t, actual.ReviewCards)
}

func TestUpgrade_KeepsWriteTimesAgainstOlderEvents(t *testing.T) {
	t.Parallel()
	f, released := newUpgradedFixture(t)
	occurredAt := released.User.CreatedAt

	actual := f.syncEvents(newNameChanged(occurredAt, "Older"), newPhraseSaved(occurredAt, "Older"))

	assert.Equal(t, released.User.DisplayName, actual.User.DisplayName)
	assert.ElementsMatch(t, released.Phrases, actual.Phrases)
}

func TestUpgrade_ContinuesStreak(t *testing.T) {
	t.Parallel()
	f, _ := newUpgradedFixture(t)

	assert.Equal(t, 3, f.syncEvents(newLessonFinished(f.now.Add(-oneDay))).User.StreakDays)
}
