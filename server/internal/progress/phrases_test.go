package progress_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestSync_SavesPhraseWithCardDueNextDay(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newPhraseSaved(f.now, ` Enjoy "your" meal `))

	assert.Equal(t, []api.Phrase{{
		ID: syncPhraseID, StudyLang: new(api.StudyLangEn), TextTarget: new(`Enjoy "your" meal`), Explanation: new("Afiyet olsun"), UpdatedAt: f.now,
	}}, actual.Phrases)
	assert.Equal(t, []api.ReviewCard{{
		ItemID: syncPhraseID, StudyLang: "en", IntervalDays: 1, Ease: 2.5, DueDate: newJanuaryDate(9), AddedAt: f.now,
	}}, actual.ReviewCards)
}

func TestSync_KeepsNewestPhraseText(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newPhraseSaved(f.now.Add(-time.Hour), "first"))
	f.syncEvents(newPhraseSaved(f.now, "newest"))

	actual := f.syncEvents(newPhraseSaved(f.now.Add(-time.Minute), "late"))

	assert.Equal(t, new("newest"), actual.Phrases[0].TextTarget)
}

func TestSync_MovesCardWithItsScheduleWhenPhraseChangesLanguage(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	expected := f.syncEvents(newPhraseSaved(f.now.Add(-oneDay), "Cheers"), newCardReviewed(f.now, syncPhraseID, "knew")).ReviewCards

	actual := f.syncEvents(setEventField(newPhraseSaved(f.now, "Prost"), "studyLang", "de")).ReviewCards

	expected[0].StudyLang = api.StudyLangDe
	assert.Equal(t, expected, actual)
}

func TestSync_KeepsPhraseEditedAfterDeletionOnOtherDevice(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newPhraseSaved(f.now, "Cheers"))

	actual := f.syncEvents(newPhraseDeleted(f.now.Add(-time.Hour)))

	assert.False(t, actual.Phrases[0].IsDeleted)
	assert.Len(t, actual.ReviewCards, 1)
}

func TestSync_LimitsPhrasesTo5000(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.savePhrases(4999)
	extra := setEventField(newPhraseSaved(f.now, "One more"), "phraseId", "phrase-"+uuid.NewString())
	sendEvents := func(events ...apptest.JSON) []api.RejectedEvent {
		return f.server.Sync(f.client, events...).RejectedEvents
	}

	expected := []api.RejectedEvent{{ID: extra["id"].(string), Code: "phrase_limit_reached"}}
	assert.Equal(t, expected, sendEvents(newPhraseSaved(f.now, "Last"), extra))
	assert.Empty(t, sendEvents(newPhraseSaved(f.now, "Edited")), "an edit at the limit")
	assert.Empty(t, sendEvents(newPhraseDeleted(f.now), extra), "a save after a deletion")
}

func TestSync_KeepsPhraseDeletedWhenOlderEditArrives(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newPhraseSaved(f.now.Add(-oneDay), "Cheers"))
	f.syncEvents(newPhraseDeleted(f.now))

	actual := f.syncEvents(newPhraseSaved(f.now.Add(-time.Hour), "Cheers again"))

	assert.Equal(t, []api.Phrase{{ID: syncPhraseID, IsDeleted: true, UpdatedAt: f.now}}, actual.Phrases)
	assert.Empty(t, actual.ReviewCards)
}

func TestSync_KeepsNewestFavoriteState(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newFavoriteChanged(f.now.Add(-time.Hour), syncWordID, true))
	f.syncEvents(newFavoriteChanged(f.now, syncWordID, false))

	actual := f.syncEvents(newFavoriteChanged(f.now.Add(-time.Minute), syncWordID, true))

	assert.Equal(t, []api.Favorite{{ItemID: syncWordID, IsFavorite: false}}, actual.Favorites)
}

func TestSync_AcceptsFavoriteOfPhraseFromSameBatch(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newPhraseSaved(f.now, "Cheers"), newFavoriteChanged(f.now, syncPhraseID, true))

	assert.Equal(t, []api.Favorite{{ItemID: syncPhraseID, IsFavorite: true}}, actual.Favorites)
}
