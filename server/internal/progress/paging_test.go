package progress_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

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
			card.Speaker, card.Plural, card.ReplyToItemID = stored.Speaker, stored.Plural, stored.ReplyToItemID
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

// savePhrases adds phraseCount phrases, each with a card.
func (f syncFixture) savePhrases(phraseCount int) {
	var events []apptest.JSON
	for index := range phraseCount {
		events = append(events, setEventField(newPhraseSaved(f.now, "Cheers"), "phraseId", fmt.Sprintf("phrase-%036d", index)))
	}
	var cursor int64
	for batch := range slices.Chunk(events, 500) {
		cursor = f.server.SyncSince(f.client, cursor, batch...).Cursor
	}
}

// addTwoPages adds 1,004 cards, the lesson's first.
func (f syncFixture) addTwoPages() {
	f.syncEvents(newLessonFinished(f.now.Add(-oneDay)))
	f.savePhrases(1000)
}

func TestSync_PagesRowsOfRequestBehindOlderOnes(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.savePhrases(998)
	device := newDeviceReplica()

	pageCount := f.syncReplica(device, newLessonFinished(f.now))

	assert.Equal(t, 2, pageCount)
	assert.Len(t, device.Cards, 4+998)
	assert.Len(t, device.Rows, 2+998)
}

func TestSync_SendsEachCardOnceToNewDevice(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.addTwoPages()

	firstPage := f.syncEvents(newCardReviewed(f.now, syncWordID, "knew"))
	secondPage := f.server.SyncSince(f.client, firstPage.Cursor)

	assert.False(t, secondPage.HasMore)
	assert.Equal(t, 1004, len(firstPage.ReviewCards)+len(secondPage.ReviewCards))
}

func TestSync_SendsTextOfCardWhoseLastChangeIsOnLaterPage(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.addTwoPages()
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
	f.addTwoPages()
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
