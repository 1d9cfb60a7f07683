package httpapi_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

// deviceReplica merges sync responses as the app does.
type deviceReplica struct {
	Cursor int64
	User   api.User
	Cards  map[string]api.ReviewCard
	// Rows holds the other rows, by kind and key.
	Rows map[string]any
}

func newDeviceReplica() *deviceReplica {
	return &deviceReplica{Cards: map[string]api.ReviewCard{}, Rows: map[string]any{}}
}

func (d *deviceReplica) mergePage(page api.SyncResponse) {
	d.Cursor, d.User = page.Cursor, page.User
	for _, card := range page.ReviewCards {
		if stored := d.Cards[card.ItemID]; card.TextTarget == nil {
			card.TextTarget, card.ExplanationTr, card.ExplanationEn = stored.TextTarget, stored.ExplanationTr, stored.ExplanationEn
			card.ImageURL, card.AudioURL, card.IsRecording = stored.ImageURL, stored.AudioURL, stored.IsRecording
		}
		d.Cards[card.ItemID] = card
	}
	for _, progress := range page.LessonProgress {
		d.Rows["lesson "+progress.LessonID] = progress
	}
	for _, date := range page.StudyDates {
		d.Rows["date "+date.String()] = date
	}
	for _, favorite := range page.Favorites {
		d.Rows["favorite "+favorite.ItemID] = favorite
	}
	for _, phrase := range page.Phrases {
		d.Rows[phrase.ID] = phrase
		if phrase.IsDeleted {
			delete(d.Cards, phrase.ID)
		}
	}
}

// syncReplica sends events and follows hasMore.
func (f syncFixture) syncReplica(device *deviceReplica, events ...apptest.JSON) (pageCount int) {
	for hasMore := true; hasMore; pageCount++ {
		page := f.server.SyncSince(f.client, device.Cursor, events...)
		device.mergePage(page)
		hasMore, events = page.HasMore, nil
	}
	return pageCount
}

// buildTwoPageBatch returns 500 events that add 1,004 rows, the lesson's cards first.
func (f syncFixture) buildTwoPageBatch() []apptest.JSON {
	events := []apptest.JSON{newLessonFinished(f.now.Add(-oneDay))}
	for index := range 499 {
		events = append(events, setEventField(newPhraseSaved(f.now, "Cheers"), "phraseId", fmt.Sprintf("phrase-%036d", index)))
	}
	return events
}

func TestSync_PagesRowsOfOneLargeBatch(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	device := newDeviceReplica()

	pageCount := f.syncReplica(device, f.buildTwoPageBatch()...)

	assert.Equal(t, 2, pageCount)
	assert.Len(t, device.Cards, 4+499)
	assert.Len(t, device.Rows, 2+499)
}

func TestSync_SendsTextOfCardWhoseLastChangeIsOnLaterPage(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(f.buildTwoPageBatch()...)
	f.syncEvents(newCardReviewed(f.now, syncWordID, "knew"))
	newDevice := newDeviceReplica()

	f.syncReplica(newDevice)

	assert.Equal(t, new("wine"), newDevice.Cards[syncWordID].TextTarget)
	assert.Equal(t, 3, newDevice.Cards[syncWordID].IntervalDays)
}

func TestSync_LosesNoChangeThatHappensBetweenPages(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	expected, actual := newDeviceReplica(), newDeviceReplica()
	f.syncReplica(expected, f.buildTwoPageBatch()...)
	actual.mergePage(f.syncEvents())

	f.syncReplica(expected, newCardReviewed(f.now, syncWordID, "knew"), newLessonStep(f.now, 3))
	f.syncReplica(actual)

	assert.Equal(t, expected, actual)
}

func TestSync_ReturnsNoRowsAtCurrentCursor(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	first := f.syncEvents(buildEventsForEveryTable(f.now)...)

	actual := f.server.SyncSince(f.client, first.Cursor)

	assert.Equal(t, first.Cursor, actual.Cursor)
	assert.Equal(t, first.User, actual.User)
	assert.Zero(t, slices.Max([]int{len(actual.LessonProgress), len(actual.ReviewCards), len(actual.StudyDates), len(actual.Phrases), len(actual.Favorites)}))
}

func TestSync_ResetsDeviceWhoseCursorIsAheadOfServer(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	serverCursor := f.syncEvents(newPhraseSaved(f.now, "Cheers")).Cursor

	actual := f.server.SyncSince(f.client, serverCursor+1, newLessonFinished(f.now))

	require.Equal(t, new(true), actual.IsReset)
	assert.Len(t, actual.Phrases, 1)
	assert.Len(t, actual.ReviewCards, 5)
}
