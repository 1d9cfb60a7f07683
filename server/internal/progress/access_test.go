package progress_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func (f syncFixture) newFinishOf(lessonID string) apptest.JSON {
	return setEventField(newLessonFinished(f.now), "lessonId", lessonID)
}

func TestSync_RejectsPaidLessonOfLearnerWhoNeverSubscribed(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.requireRejection(f.newFinishOf(syncPaidLessonID), "plan_required")

	assert.Zero(t, actual.User.Points)
}

func TestSync_RejectsFirstInterviewLessonOfLearnerWhoNeverSubscribed(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	f.requireRejection(f.newFinishOf("en-interview-lesson-1"), "plan_required")
}

func (f syncFixture) grantAndRefundSubscription() {
	grant := f.server.GrantSubscription(f.client, api.PaidTierPremium, 1)
	f.server.Clock.Advance(time.Hour)
	f.server.NewAdminClient().Delete("/admin/entitlements/" + grant.GrantID).RequireStatus(http.StatusNoContent)
}

func TestSync_RejectsPaidLessonAfterRefund(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.grantAndRefundSubscription()

	actual := f.requireRejection(f.newFinishOf(syncPaidLessonID), "plan_required")

	assert.Empty(t, actual.ReviewCards)
}

func TestSync_AcceptsPaidLessonWhenOnlyLaterPaymentWasRefunded(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.server.GrantSubscription(f.client, api.PaidTierPremium, 1)
	f.server.Clock.Advance(60 * oneDay)

	f.grantAndRefundSubscription()

	assert.Equal(t, 50, f.server.FinishLessons(f.client, syncPaidLessonID).User.Points)
}

func TestSync_AcceptsPaidLessonLongAfterSubscriptionEnded(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.server.GrantSubscription(f.client, api.PaidTierPremium, 1)

	f.server.Clock.Advance(210 * oneDay)

	assert.Equal(t, 50, f.server.FinishLessons(f.client, syncPaidLessonID).User.Points)
}

func TestSync_AcceptsFreeTierLessonOfAnyCourse(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	assert.Equal(t, 50, f.server.FinishLessons(f.client, "de-c2-lesson-1").User.Points)
}

func TestSync_AcceptsLessonThatWasRetiredMeanwhile(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	content := seedtest.NewFS()
	seedtest.ReplaceText(content, seed.CoursePath("en", "a1"), "  - lesson-1\n", "")

	f.server.PublishContent(content)

	assert.Equal(t, 60, f.syncEvents(newLessonFinished(f.now, "e1")).User.Points)
}

func TestSync_AcceptsLessonThatLeftFreeTierMeanwhile(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	content := seedtest.NewFS()
	seedtest.ReplaceText(content, seed.CoursePath("en", "a1"), "  - lesson-3\n  - lesson-4\n", "  - lesson-4\n  - lesson-3\n")

	f.server.PublishContent(content)

	f.client.Get("/lessons/en-a1-lesson-3").RequireStatus(http.StatusForbidden)
	assert.Equal(t, 50, f.server.FinishLessons(f.client, "en-a1-lesson-3").User.Points)
}

func TestSync_RejectsRequestedCardOfPaidLesson(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	f.requireRejection(newCardAdded(f.now, syncPaidLessonID+".s1"), "plan_required")
}

func TestSync_RejectsRequestedCardOfExercise(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	f.requireRejection(newCardAdded(f.now, syncLessonID+".e1"), "not_found")
}

func TestSync_AddsCardForCommonShiftPhraseOfFreeLearner(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	phrase := apptest.Decode[api.Lesson](f.client.Get("/lessons/en-phrasebook-common")).Items[1]

	response := f.syncEvents(newCardAdded(f.now, phrase.ID))

	assert.Equal(t, &phrase.TextTarget, f.findCard(response, phrase.ID).TextTarget)
}

func TestSync_SendsTextOfFavoriteFromUnfinishedLesson(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newFavoriteChanged(f.now, syncWordID, true))

	assert.Equal(t, new("wine"), actual.Favorites[0].Item.TextTarget)
}

func TestSync_OmitsPaidTextOfFavorite(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newFavoriteChanged(f.now, syncPaidLessonID+".w1", true))

	assert.Nil(t, actual.Favorites[0].Item)
}

func TestGetLesson_OpensFinishedFreeLessonAfterChangeOfPosition(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(f.newFinishOf("en-bar-lesson-1"), setEventField(newLessonStep(f.now, 1), "lessonId", "en-bar-lesson-2"))

	f.client.Patch("/me", apptest.JSON{"position": "cabin"})

	f.client.Get("/lessons/en-bar-lesson-1").RequireStatus(http.StatusOK)
	f.client.Get("/lessons/en-bar-lesson-2").RequireError(http.StatusForbidden, "plan_required")
}
