package progress_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

// The fixture repeats its texts and media, which would compress far better than real lessons.
const makeItemsDistinctQuery = `
	UPDATE items SET
	    source = source || jsonb_build_object('textTarget', md5(id), 'explanationTr', md5(id || 'tr'), 'explanationEn', md5(id || 'en')),
	    audio_url = '/media/' || encode(sha256(id::bytea), 'hex') || '.mp3',
	    image_url = CASE WHEN type = 'word' THEN '/media/' || encode(sha256(reverse(id)::bytea), 'hex') || '.webp' END`

func TestSync_TransfersAtMost8KBForOneDay(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	require.NoError(t, f.server.DB.Exec(makeItemsDistinctQuery).Error)
	f.server.GrantSubscription(f.client, api.PaidTierPremium, 1)
	var lessonIDs []string
	for index := range 40 {
		lessonIDs = append(lessonIDs, fmt.Sprintf("en-a1-lesson-%d", index+1))
	}
	history := f.server.FinishLessons(f.client, lessonIDs[:36]...)
	f.server.Clock.Advance(oneDay)
	now := f.server.Clock.Now()
	events := []apptest.JSON{newReviewFinished(now, 20)}
	for index, card := range history.ReviewCards[:20] {
		events = append(events, newCardReviewed(now.Add(-time.Duration(index)*4321*time.Millisecond), card.ItemID, "knew"))
	}
	for _, lessonID := range lessonIDs[36:] { // Four fixture lessons have the 16 cards of a real one.
		events = append(events, setEventField(newLessonFinished(now, "e1", "e2"), "lessonId", lessonID))
	}
	for index, card := range history.ReviewCards[20:50] {
		events = append(events, newPracticeAnswered(now.Add(-time.Duration(index)*7654*time.Millisecond), card.ItemID, index%4 > 0))
	}
	for index, event := range events {
		setOrigin(event, "0123456789ab", index, history.Cursor)
	}
	plainBody, err := json.Marshal(apptest.NewSyncRequest(now, history.Cursor, events...))
	require.NoError(t, err)
	requestBody := apptest.Compress(t, plainBody)

	response := f.client.WithHeader("Content-Encoding", "gzip").WithHeader("Accept-Encoding", "gzip").Post("/sync", requestBody)

	assert.LessOrEqual(t, len(requestBody)+len(response.RequireStatus(http.StatusOK).Body), 8000)
	assert.Len(t, f.server.SyncSince(f.client, history.Cursor).ReviewCards, 16+20+30)
}
