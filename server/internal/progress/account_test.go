package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func buildEventsForEveryTable(now time.Time) []apptest.JSON {
	return []apptest.JSON{newLessonFinished(now), newPhraseSaved(now, "Cheers"), newFavoriteChanged(now, syncWordID, true), newAnswerSaved(now, "Hello")}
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
	assert.Empty(t, actual.InterviewAnswers)
	assert.NotContains(t, actual.StudyDates, newJanuaryDate(8))
}

func TestSync_AppliesEventWhoseIDAnotherLearnerUsed(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	event := newLessonFinished(f.now)
	f.server.Sync(f.server.SignIn("other@example.com"), event)

	assert.Equal(t, 50, f.syncEvents(event).User.Points)
}
