package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
)

func newNameChanged(occurredAt time.Time, name string) apptest.JSON {
	return newSettingsChanged(occurredAt, apptest.JSON{"displayName": name})
}

func TestSync_PrefersLaterEventOfSameQueueAfterClockWasSetBack(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(setOrigin(newLessonStep(f.now, 3), "a", 1, 0))

	actual := f.syncEvents(setOrigin(newLessonStep(f.now.Add(-time.Hour), 7), "a", 2, 0))

	assert.Equal(t, 7, actual.LessonProgress[0].StepIndex)
}

func TestSync_IgnoresDelayedEarlierEventOfSameQueue(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(setOrigin(newLessonStep(f.now.Add(-time.Hour), 7), "a", 2, 0))

	actual := f.syncEvents(setOrigin(newLessonStep(f.now, 3), "a", 1, 0))

	assert.Equal(t, 7, actual.LessonProgress[0].StepIndex)
}

func TestSync_PrefersWriteOfSlowClockOverWriteItHasSeen(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	cursor := f.syncEvents(setOrigin(newNameChanged(f.now, "First"), "a", 1, 0)).Cursor

	actual := f.syncEvents(setOrigin(newNameChanged(f.now.Add(-time.Hour), "Second"), "b", 1, cursor))

	assert.Equal(t, "Second", actual.User.DisplayName)
}

func TestSync_ComparesTimeWithWriteFetchedAfterEventWasRecorded(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	cursor := f.syncEvents(setOrigin(newNameChanged(f.now, "Newer"), "a", 1, 0)).Cursor

	actual := f.server.SyncSince(f.client, cursor, setOrigin(newNameChanged(f.now.Add(-time.Hour), "Older"), "b", 1, 0))

	assert.Equal(t, "Newer", actual.User.DisplayName)
}

func TestSync_AssumesRecentEventWithoutOriginHasSeenRequestCursor(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	cursor := f.syncEvents(newNameChanged(f.now, "First")).Cursor

	actual := f.server.SyncSince(f.client, cursor, newNameChanged(f.now.Add(-time.Hour), "Second"))

	assert.Equal(t, "Second", actual.User.DisplayName)
}

func TestSync_ComparesTimeOfBacklogEventWithoutOrigin(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	cursor := f.syncEvents(newNameChanged(f.now, "Newer")).Cursor

	actual := f.server.SyncSince(f.client, cursor, newNameChanged(f.now.Add(-30*oneDay), "Older"))

	assert.Equal(t, "Newer", actual.User.DisplayName)
}

func TestSync_PrefersLaterUnrelatedWriteOverOneFromClockThatRanAhead(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEventsSentAt(f.now.Add(time.Hour), newNameChanged(f.now.Add(time.Hour), "First"))
	f.server.Clock.Advance(time.Minute)

	actual := f.syncEvents(newNameChanged(f.now.Add(time.Minute), "Second"))

	assert.Equal(t, "Second", actual.User.DisplayName)
}
