package progress_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"gangway/internal/app/apptest"
	"gangway/internal/streak"
)

// generatedEvent is an event with the points that it must earn exactly once.
type generatedEvent struct {
	Fields apptest.JSON
	Points int
}

func newEventGenerator(now time.Time) *rapid.Generator[generatedEvent] {
	return rapid.Custom(func(t *rapid.T) generatedEvent {
		occurredAt := now.Add(-12 * time.Hour * time.Duration(rapid.IntRange(0, 10).Draw(t, "halfDaysAgo")))
		itemID := rapid.SampledFrom([]string{syncWordID, syncPhraseID}).Draw(t, "itemID")
		count := rapid.IntRange(0, 4).Draw(t, "count")
		return rapid.SampledFrom([]generatedEvent{
			{newLessonFinished(occurredAt, []string{"e1", "e2", "e3", "e4"}[:count]...), 50 + 10*count},
			{newReviewFinished(occurredAt, count), 20 * min(count, 1)},
			{newCardReviewed(occurredAt, itemID, []string{"knew", "forgot"}[count%2]), 0},
			{newLessonStep(occurredAt, count), 0},
			{newPhraseSaved(occurredAt, occurredAt.String()), 0},
			{newFavoriteChanged(occurredAt, itemID, count%2 == 0), 0},
			{newSettingsChanged(occurredAt, apptest.JSON{"displayName": occurredAt.String()}), 0},
			{newPracticeAnswered(occurredAt, itemID, count%2 == 1), 10 * (count % 2)},
			{newCardAdded(occurredAt, syncWordID), 0},
			{newPhraseDeleted(occurredAt), 0},
		}).Draw(t, "event")
	})
}

func TestSync_ConvergesUnderReorderingDuplicatesAndLostResponses(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	rapid.Check(t, func(t *rapid.T) {
		f.client = f.server.SignIn(uuid.NewString() + "@example.com")
		devices := []*deviceReplica{newDeviceReplica(), newDeviceReplica()}
		queues := make([][]apptest.JSON, len(devices))
		var expectedPoints int
		var expectedDates []streak.Day

		for _, batch := range rapid.SliceOfN(rapid.SliceOfN(newEventGenerator(f.now), 1, 6), 1, 8).Draw(t, "batches") {
			index := rapid.IntRange(0, len(devices)-1).Draw(t, "deviceIndex")
			for _, event := range batch {
				queues[index] = append(queues[index], event.Fields)
				if expectedPoints += event.Points; event.Points > 0 && event.Fields["type"] != "practice_answered" {
					expectedDates = append(expectedDates, streak.Day{Date: civil.DateOf(event.Fields["occurredAt"].(time.Time))})
				}
			}
			if rapid.Bool().Draw(t, "isResponseLost") {
				f.server.SyncSince(f.client, devices[index].Cursor, queues[index]...)
			} else {
				f.syncReplica(devices[index], queues[index]...)
				queues[index] = nil
			}
		}

		newDevice := newDeviceReplica()
		f.syncReplica(newDevice)
		require.Equal(t, expectedPoints, newDevice.User.Points)
		require.Equal(t, streak.Streak{}.Extend(expectedDates).CountDays(streak.Day{Date: civil.DateOf(f.now)}), newDevice.User.StreakDays)
		for _, device := range devices {
			f.syncReplica(device)
			require.Equal(t, newDevice, device)
		}
	})
}
