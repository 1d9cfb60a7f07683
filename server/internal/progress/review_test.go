package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func TestSync_AddsWordsAndSentencesAsCardsDueNextDay(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	response := f.syncEvents(newLessonFinished(f.now))

	assert.Len(t, response.ReviewCards, 4)
	actual := f.findCard(response, syncWordID)
	assert.Equal(t, api.ReviewCard{
		ItemID: syncWordID, StudyLang: "en", IntervalDays: 1, Ease: 2.5, DueDate: newJanuaryDate(9), AddedAt: f.now,
		TextTarget: new("wine"), ExplanationTr: new("şarap"), ExplanationEn: new("A drink made from grapes."),
		ImageURL: actual.ImageURL, AudioURL: actual.AudioURL, IsRecording: new(false),
	}, actual)
	assert.Regexp(t, `^/media/\w+\.webp$`, *actual.ImageURL)
	assert.Regexp(t, `^/media/\w+\.mp3$`, *actual.AudioURL)
}

func TestSync_SchedulesKnownCardThreeDaysLaterWithinOneBatch(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	response := f.syncEvents(newLessonFinished(f.now.Add(-oneDay)), newCardReviewed(f.now, syncWordID, "knew"))

	actual := f.findCard(response, syncWordID)
	assert.Equal(t, newJanuaryDate(11), actual.DueDate)
	assert.Equal(t, new(newJanuaryDate(8)), actual.LastReviewDate)
	assert.Equal(t, 1, actual.ReviewCount)
}

func TestSync_GivesTwoDayIntervalAfterFiveLapses(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newLessonFinished(f.now.AddDate(0, 0, -6)))
	for index := range 5 {
		f.syncEvents(newCardReviewed(f.now.AddDate(0, 0, index-5), syncWordID, "forgot"))
	}

	actual := f.findCard(f.syncEvents(newCardReviewed(f.now, syncWordID, "knew")), syncWordID)

	assert.Equal(t, 2, actual.IntervalDays)
	assert.Equal(t, 1.6, actual.Ease)
	assert.Equal(t, 5, actual.Lapses)
}

func TestSync_AcceptsAnswerForCardThatIsNotDueWithoutChange(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	expected := f.syncEvents(newLessonFinished(f.now)).ReviewCards

	actual := f.syncEvents(newCardReviewed(f.now, syncWordID, "forgot")).ReviewCards

	assert.ElementsMatch(t, expected, actual)
}

func TestSync_KeepsCardsWhenLessonIsReplayed(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	expected := f.syncEvents(newLessonFinished(f.now.Add(-oneDay)), newCardReviewed(f.now, syncWordID, "knew")).ReviewCards

	actual := f.syncEvents(newLessonFinished(f.now)).ReviewCards

	assert.ElementsMatch(t, expected, actual)
}

func TestSync_Awards20PointsForReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	assert.Equal(t, 20, f.syncEvents(newReviewFinished(f.now, 1)).User.Points)
}

func TestSync_AwardsNothingForReviewWithoutAnswers(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newReviewFinished(f.now, 0))

	assert.Zero(t, actual.User.Points)
	assert.Empty(t, actual.StudyDates)
}

func TestSync_OmitsItemTextThatDeviceHas(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	cursor := f.syncEvents(newLessonFinished(f.now.Add(-oneDay))).Cursor

	sender := f.server.SyncSince(f.client, cursor, newCardReviewed(f.now, syncWordID, "knew"))
	otherDevice := f.server.SyncSince(f.client, cursor)

	assert.Len(t, sender.ReviewCards, 1)
	assert.Nil(t, f.findCard(sender, syncWordID).TextTarget)
	assert.Equal(t, sender, otherDevice)
}

func TestSync_ResendsCorrectedTextAndKeepsSchedule(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	before := f.syncEvents(newLessonFinished(f.now.Add(-oneDay)), newCardReviewed(f.now, syncWordID, "knew"))
	content := seedtest.NewFS()
	seedtest.ReplaceText(content, seed.LessonPath("en", "a1", "lesson-1"), "tr: şarap", "tr: kırmızı şarap")

	f.server.PublishContent(content)
	after := f.server.SyncSince(f.client, before.Cursor)

	expected := f.findCard(before, syncWordID)
	expected.ExplanationTr = new("kırmızı şarap")
	assert.Equal(t, []api.ReviewCard{expected}, after.ReviewCards)
	assert.Empty(t, f.server.SyncSince(f.client, after.Cursor).ReviewCards)
}

func TestSync_SendsSpeakerAndAnsweredLineOfDialogue(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	response := f.syncEvents(newLessonFinished(f.now))

	firstLine, secondLine := f.findCard(response, syncLessonID+".s1"), f.findCard(response, syncLessonID+".s2")
	assert.Nil(t, firstLine.ReplyToItemID)
	assert.Equal(t, &firstLine.ItemID, secondLine.ReplyToItemID)
	assert.Equal(t, new(api.ItemSpeakerPartner), secondLine.Speaker)
}

func TestSync_SendsPluralOfNoun(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	response := f.server.FinishLessons(f.client, "de-a1-lesson-1")

	assert.Equal(t, new("die Weine"), f.findCard(response, "de-a1-lesson-1.w1").Plural)
}

func TestSync_CountsRatingsThatFollowEarlierCompletionArrivingLate(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newLessonFinished(f.now))

	response := f.syncEvents(newLessonFinished(f.now.Add(-3*oneDay)), newCardReviewed(f.now.Add(-2*oneDay), syncWordID, "knew"))

	assert.Equal(t, 3, f.findCard(response, syncWordID).IntervalDays)
}

func newReviewUndone(occurredAt time.Time, undone apptest.JSON) apptest.JSON {
	return apptest.NewEvent("card_review_undone", occurredAt, apptest.JSON{"itemId": undone["itemId"], "reviewEventId": undone["id"]})
}

func TestSync_IgnoresUndoOnceOtherDeviceHasRatedCard(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	undone := newCardReviewed(f.now.Add(-oneDay), syncWordID, "knew")
	expected := f.syncEvents(newLessonFinished(f.now.Add(-2*oneDay)), undone, newCardReviewed(f.now, syncWordID, "forgot"))

	actual := f.syncEvents(newReviewUndone(f.now.Add(-oneDay), undone))

	assert.Equal(t, expected.ReviewCards, actual.ReviewCards)
}

func TestSync_KeepsMistakeMadeAgainAfterLatePracticeAnswer(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(setEventField(newLessonFinished(f.now), "missedItemIds", buildItemIDs("e1")))

	actual := f.syncEvents(newPracticeAnswered(f.now.Add(-oneDay), syncLessonID+".e1", true))

	assert.Equal(t, buildItemIDs("e1"), actual.LessonProgress[0].MistakeItemIds)
}
