package progress_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
	"gangway/internal/vectortest"
)

// eventVector holds one device's events. Expected maps a path in the resulting state to its value.
type eventVector struct {
	Name     string
	Events   []apptest.JSON
	Expected map[string]any
}

// readVectorState returns the learner's state in the shape of the app's reducer.
func (f syncFixture) readVectorState() apptest.JSON {
	page := apptest.Decode[apptest.JSON](f.client.Post("/sync", apptest.NewSyncRequest(f.now, 0)))
	indexRows := func(listName, keyName string) apptest.JSON {
		rows := apptest.JSON{}
		for _, row := range page[listName].([]any) {
			rows[row.(apptest.JSON)[keyName].(string)] = row
		}
		return rows
	}
	favoriteIDs := []any{}
	for itemID, row := range indexRows("favorites", "itemId") {
		if row.(apptest.JSON)["isFavorite"].(bool) {
			favoriteIDs = append(favoriteIDs, itemID)
		}
	}
	return apptest.JSON{
		"user": page["user"], "studyDates": page["studyDates"], "favoriteIds": favoriteIDs,
		"lessons": indexRows("lessonProgress", "lessonId"), "cards": indexRows("reviewCards", "itemId"), "phrases": indexRows("phrases", "id"),
		"interviewAnswers": indexRows("interviewAnswers", "lessonId"),
	}
}

func getValueAtPath(value any, path string) any {
	for key := range strings.SplitSeq(path, "/") {
		value = value.(apptest.JSON)[key]
	}
	return value
}

func TestSync_MatchesSharedVectors(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	for _, vector := range vectortest.Load[eventVector](t, "events") {
		for index, event := range vector.Events {
			if setOrigin(event, "a", index, 0); event["id"] == nil {
				event["id"] = uuid.NewString()
			}
		}
		for _, batchSize := range []int{1, len(vector.Events)} {
			f.client = f.server.SignIn(uuid.NewString() + "@example.com")

			for batch := range slices.Chunk(vector.Events, batchSize) {
				f.syncEvents(batch...)
			}

			state := f.readVectorState()
			for path, expected := range vector.Expected {
				assert.Equal(t, expected, getValueAtPath(state, path), "%s, in batches of %d: %s", vector.Name, batchSize, path)
			}
		}
	}
}
