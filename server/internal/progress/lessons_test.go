package progress_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestSync_MarksFinishedLessonDone(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newLessonStep(f.now, 8), newLessonFinished(f.now, "e1", "e2"))

	expected := api.LessonProgress{
		LessonID: syncLessonID, Status: "done", Score: 2, CorrectItemIds: []string{}, RetryItemIds: []string{},
		CompletedAt: &f.now, ScoredAt: &f.now, UpdatedAt: f.now,
	}
	assert.Equal(t, []api.LessonProgress{expected}, actual.LessonProgress)
}

func TestSync_AwardsPointsOnceWhenRequestIsRetried(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	request := apptest.NewSyncRequest(f.now, 0, newLessonFinished(f.now, "e1", "e2", "e3", "e4"))

	statuses := apptest.CountParallelStatuses(4, func() *apptest.Response { return f.client.Post("/sync", request) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	assert.Equal(t, 90, f.syncEvents().User.Points)
}

func TestSync_AppliesEventOnceWhenBatchRepeatsIt(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	event := newLessonFinished(f.now)

	assert.Equal(t, 50, f.syncEvents(event, event).User.Points)
}

func TestSync_ScoresOnlyDistinctExercisesOfLesson(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	itemIDs := append(buildItemIDs("e1", "e1", "w1", "unknown\x00"), "en-a1-lesson-2.e1")

	actual := f.syncEvents(setEventField(newLessonFinished(f.now), "correctItemIds", itemIDs))

	assert.Equal(t, 60, actual.User.Points)
}

func TestSync_KeepsNewestScoreAndEarliestCompletionWhenRunsArriveOutOfOrder(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	earlier := f.now.Add(-time.Hour)
	f.syncEvents(newLessonFinished(f.now, "e1"))

	actual := f.syncEvents(newLessonFinished(earlier, "e1", "e2", "e3"))

	assert.Equal(t, 1, actual.LessonProgress[0].Score)
	assert.Equal(t, &earlier, actual.LessonProgress[0].CompletedAt)
	assert.Equal(t, 60+80, actual.User.Points)
}

func TestSync_KeepsNewestStepWhenStepsArriveOutOfOrder(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newLessonStep(f.now, 8))

	actual := f.syncEvents(newLessonStep(f.now.Add(-time.Minute), 2))

	expected := api.LessonProgress{
		LessonID: syncLessonID, Status: "in_progress", StepIndex: 8,
		CorrectItemIds: buildItemIDs("e1"), RetryItemIds: buildItemIDs("e3", "e2"), UpdatedAt: f.now,
	}
	assert.Equal(t, []api.LessonProgress{expected}, actual.LessonProgress)
}

func TestSync_KeepsLessonDoneAfterLaterStepFromOtherDevice(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newLessonFinished(f.now.Add(-2 * time.Hour)))

	actual := f.server.Sync(f.server.SignIn(signInEmail), newLessonStep(f.now.Add(-time.Hour), 2)).LessonProgress[0]

	assert.Equal(t, api.LessonProgressStatusDone, actual.Status)
	assert.Equal(t, 2, actual.StepIndex)
}

func TestSync_ClampsStepIndexToStepCount(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	assert.Equal(t, 9, f.syncEvents(newLessonStep(f.now, 1<<40)).LessonProgress[0].StepIndex)
}

func TestSync_CapsResentScoreAtExerciseCount(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	assert.Equal(t, 90, f.syncEvents(setEventField(newLessonFinished(f.now), "score", 1000)).User.Points)
}
