package progress_test

import (
	"os"
	"slices"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

const (
	signInEmail      = "deniz@example.com"
	syncLessonID     = "en-a1-lesson-1"
	syncPaidLessonID = "en-a1-lesson-4"
	syncWordID       = syncLessonID + ".w1"
	syncPhraseID     = "phrase-00000000-0000-4000-8000-000000000001"
	oneDay           = 24 * time.Hour
)

func TestMain(m *testing.M) {
	os.Exit(apptest.RunWithTemplates(m))
}

// syncFixture is a free learner on a server with the fixture content, at noon on 8 January 2027.
type syncFixture struct {
	t      *testing.T
	server *apptest.Server
	client *apptest.Client
	now    time.Time
}

func newSyncFixture(t *testing.T) syncFixture {
	t.Helper()
	server := apptest.NewWithContent(t)
	return syncFixture{t: t, server: server, client: server.SignIn(signInEmail), now: server.Clock.Now()}
}

// syncEvents requires that every event is accepted, and returns the learner's whole state.
func (f syncFixture) syncEvents(events ...apptest.JSON) api.SyncResponse {
	f.t.Helper()
	response := f.server.Sync(f.client, events...)
	require.Empty(f.t, response.RejectedEvents)
	return response
}

// requireRejection requires that event is rejected with code, and returns the learner's whole state.
func (f syncFixture) requireRejection(event apptest.JSON, code string) api.SyncResponse {
	f.t.Helper()
	response := f.server.Sync(f.client, event)
	require.Equal(f.t, []api.RejectedEvent{{ID: event["id"].(string), Code: code}}, response.RejectedEvents)
	return response
}

func (f syncFixture) syncEventsSentAt(sentAt time.Time, events ...apptest.JSON) api.SyncResponse {
	f.t.Helper()
	return apptest.Decode[api.SyncResponse](f.client.Post("/sync", apptest.NewSyncRequest(sentAt, 0, events...)))
}

func (f syncFixture) findCard(response api.SyncResponse, itemID string) api.ReviewCard {
	f.t.Helper()
	index := slices.IndexFunc(response.ReviewCards, func(card api.ReviewCard) bool { return card.ItemID == itemID })
	require.GreaterOrEqual(f.t, index, 0, "no card for %s", itemID)
	return response.ReviewCards[index]
}

func newJanuaryDate(day int) civil.Date {
	return civil.Date{Year: 2027, Month: time.January, Day: day}
}

func buildItemIDs(names ...string) []string {
	itemIDs := []string{}
	for _, name := range names {
		itemIDs = append(itemIDs, syncLessonID+"."+name)
	}
	return itemIDs
}

func newLessonFinished(occurredAt time.Time, correctItemNames ...string) apptest.JSON {
	return apptest.NewEvent("lesson_finished", occurredAt, apptest.JSON{"lessonId": syncLessonID, "correctItemIds": buildItemIDs(correctItemNames...)})
}

func newLessonStep(occurredAt time.Time, stepIndex int) apptest.JSON {
	return apptest.NewEvent("lesson_step", occurredAt, apptest.JSON{
		"lessonId": syncLessonID, "stepIndex": stepIndex, "correctItemIds": buildItemIDs("e1"), "retryItemIds": buildItemIDs("e3", "e2"),
	})
}

func newCardReviewed(occurredAt time.Time, itemID, rating string) apptest.JSON {
	return apptest.NewEvent("card_reviewed", occurredAt, apptest.JSON{"itemId": itemID, "rating": rating})
}

func newCardAdded(occurredAt time.Time, itemID string) apptest.JSON {
	return apptest.NewEvent("card_added", occurredAt, apptest.JSON{"itemId": itemID})
}

func newPracticeAnswered(occurredAt time.Time, itemID string, isCorrect bool) apptest.JSON {
	return apptest.NewEvent("practice_answered", occurredAt, apptest.JSON{"itemId": itemID, "isCorrect": isCorrect})
}

func newReviewFinished(occurredAt time.Time, answeredCount int) apptest.JSON {
	return apptest.NewEvent("review_finished", occurredAt, apptest.JSON{"studyLang": "en", "answeredCount": answeredCount})
}

func newSettingsChanged(occurredAt time.Time, settings apptest.JSON) apptest.JSON {
	return apptest.NewEvent("settings_changed", occurredAt, apptest.JSON{"settings": settings})
}

func newPhraseSaved(occurredAt time.Time, textTarget string) apptest.JSON {
	return apptest.NewEvent("phrase_saved", occurredAt, apptest.JSON{
		"phraseId": syncPhraseID, "studyLang": "en", "textTarget": textTarget, "explanation": "Afiyet olsun",
	})
}

func newPhraseDeleted(occurredAt time.Time) apptest.JSON {
	return apptest.NewEvent("phrase_deleted", occurredAt, apptest.JSON{"phraseId": syncPhraseID})
}

func newFavoriteChanged(occurredAt time.Time, itemID string, isFavorite bool) apptest.JSON {
	return apptest.NewEvent("favorite_changed", occurredAt, apptest.JSON{"itemId": itemID, "isFavorite": isFavorite})
}

// setOrigin makes event the one at sequence in the queue of a device that had synced up to cursor.
func setOrigin(event apptest.JSON, queueID string, sequence int, cursor int64) apptest.JSON {
	return setEventField(event, "origin", apptest.JSON{"queueId": queueID, "sequence": sequence, "cursor": cursor})
}

func setEventField(event apptest.JSON, field string, value any) apptest.JSON {
	event[field] = value
	return event
}
