package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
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

func TestSync_DeletesPhraseAndCardPermanently(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newPhraseSaved(f.now, "Cheers"))
	f.syncEvents(newPhraseDeleted(f.now))

	actual := f.syncEvents(newPhraseSaved(f.now.Add(time.Hour), "Cheers again"))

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
