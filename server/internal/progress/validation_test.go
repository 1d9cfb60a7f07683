package progress_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestSync_RejectsInvalidEventAndAppliesOthers(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	eventsByInvalidField := map[string]apptest.JSON{
		"id":                 setEventField(newLessonFinished(f.now), "id", strings.Repeat("a", 65)),
		"type":               setEventField(newLessonFinished(f.now), "type", "points_awarded"),
		"occurredAt":         setEventField(newLessonFinished(f.now), "occurredAt", "0000-01-01T00:00:00Z"),
		"localDate":          setEventField(newLessonFinished(f.now), "localDate", "2027-02-30"),
		"lessonId":           setEventField(newLessonFinished(f.now), "lessonId", "a\x00b"),
		"correctItemIds.0":   setEventField(newLessonFinished(f.now), "correctItemIds", []int{1}),
		"stepIndex":          setEventField(newLessonStep(f.now, 0), "stepIndex", 1e30),
		"answeredCount":      newReviewFinished(f.now, -1),
		"rating":             apptest.NewEvent("card_reviewed", f.now, apptest.JSON{"itemId": syncWordID}),
		"settings":           newSettingsChanged(f.now, apptest.JSON{"points": 1000}),
		"settings.studyLang": newSettingsChanged(f.now, apptest.JSON{"studyLang": "fr"}),
		"certificateName":    newSettingsChanged(f.now, apptest.JSON{"certificateName": "A"}),
		"textTarget":         newPhraseSaved(f.now, "  "),
		"phraseId":           setEventField(newPhraseDeleted(f.now), "phraseId", syncWordID),
	}
	var events []apptest.JSON
	var expected []api.RejectedEvent
	for field, event := range eventsByInvalidField {
		events = append(events, event)
		expected = append(expected, api.RejectedEvent{ID: event["id"].(string), Code: "invalid_event", Field: &field})
	}

	actual := f.server.Sync(f.client, append(events, newLessonFinished(f.now))...)

	assert.Equal(t, expected, actual.RejectedEvents)
	assert.Equal(t, 50, actual.User.Points)
}

func TestSync_RejectsEventThatIsNotAnObjectAndAppliesOthers(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	request := apptest.NewSyncRequest(f.now, 0)
	request["events"] = []any{nil, 7, "text", []int{}, newLessonFinished(f.now)}

	actual := apptest.Decode[api.SyncResponse](f.client.Post("/sync", request))

	assert.Len(t, actual.RejectedEvents, 4)
	assert.Equal(t, 50, actual.User.Points)
}

func TestSync_RejectsEventForUnknownTarget(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	events := []apptest.JSON{
		setEventField(newLessonFinished(f.now), "lessonId", `unknown"{lesson},\`),
		newCardReviewed(f.now, syncWordID, "knew"),
		newFavoriteChanged(f.now, syncPhraseID, true),
	}
	for _, event := range events {
		actual := f.server.Sync(f.client, event).RejectedEvents

		assert.Equal(t, []api.RejectedEvent{{ID: event["id"].(string), Code: "not_found"}}, actual)
	}
}

func TestSync_NamesInvalidRequestField(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	for field, values := range map[string][]any{"sentAt": {"yesterday"}, "localDate": {"2027-13-01"}, "cursor": {-1, 1e30, 1.5}} {
		for _, value := range values {
			request := apptest.NewSyncRequest(f.now, 0)
			request[field] = value

			f.client.Post("/sync", request).RequireInvalidField(field)
		}
	}
}

func TestSync_RejectsMoreThan500Events(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	events := slices.Repeat([]apptest.JSON{newLessonFinished(f.now)}, 501)

	actual := f.client.Post("/sync", apptest.NewSyncRequest(f.now, 0, events...)).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, "events: maximum number of items is 500", actual.Message)
}
