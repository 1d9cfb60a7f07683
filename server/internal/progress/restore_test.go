package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// backUpLearners copies the tables that these tests write, and returns a function that restores them.
func (f syncFixture) backUpLearners() (restoreBackup func()) {
	tables := []string{"users", "sessions", "sync_events", "revision_ranges", "study_dates"}
	for _, table := range tables {
		require.NoError(f.t, f.server.DB.Exec("CREATE TABLE backup_"+table+" AS TABLE "+table).Error)
	}
	return func() {
		require.NoError(f.t, f.server.DB.Exec("DELETE FROM users").Error)
		for _, table := range tables {
			require.NoError(f.t, f.server.DB.Exec("INSERT INTO "+table+" TABLE backup_"+table).Error)
		}
	}
}

// loseLessonInRestore returns the cursors at the backup, which has one review, and after the lost lesson.
func (f syncFixture) loseLessonInRestore() (backupCursor, lostCursor int64) {
	backupCursor = f.syncEvents(newReviewFinished(f.now.Add(-oneDay), 1)).Cursor
	restoreBackup := f.backUpLearners()
	lostCursor = f.syncEvents(newLessonFinished(f.now)).Cursor
	restoreBackup()
	return backupCursor, lostCursor
}

func TestSync_ResetsDeviceWithLostChangesAndAppliesItsEvents(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	_, lostCursor := f.loseLessonInRestore()

	actual := f.server.SyncSince(f.client, lostCursor, newReviewFinished(f.now, 1))

	assert.Equal(t, new(true), actual.IsReset)
	assert.Len(t, actual.StudyDates, 2)
}

func TestSync_RepeatsResetWhoseResponseWasLost(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	_, lostCursor := f.loseLessonInRestore()
	events := buildEventsForEveryTable(f.now)
	f.server.SyncSince(f.client, lostCursor, events...)

	assert.Equal(t, new(true), f.server.SyncSince(f.client, lostCursor, events...).IsReset)
}

func TestSync_ResetsDeviceAfterOtherDeviceHasWrittenAsManyRows(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	backupCursor, lostCursor := f.loseLessonInRestore()
	f.server.SyncSince(f.client, backupCursor, newLessonFinished(f.now))

	assert.Equal(t, new(true), f.server.SyncSince(f.client, lostCursor).IsReset)
}

func TestSync_KeepsCursorThatBackupContains(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	backupCursor, _ := f.loseLessonInRestore()
	f.syncEvents(newLessonFinished(f.now))

	assert.Nil(t, f.server.SyncSince(f.client, backupCursor).IsReset)
}
