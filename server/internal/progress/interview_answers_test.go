package progress_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
)

const syncQuestionID = "en-interview-questions-about-yourself"

func newAnswerSaved(occurredAt time.Time, text string) apptest.JSON {
	return apptest.NewEvent("interview_answer_saved", occurredAt, apptest.JSON{
		"lessonId": syncQuestionID, "answerText": text, "blankValues": apptest.JSON{"name": "Deniz"},
	})
}

func TestSync_KeepsNewestInterviewAnswer(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(newAnswerSaved(f.now, "newest"))

	actual := f.syncEvents(newAnswerSaved(f.now.Add(-time.Minute), "late"))

	assert.Equal(t, "newest", actual.InterviewAnswers[0].Text)
}

func TestSync_KeepsInterviewAnswerAgainstNewerDraftOfOtherDevice(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	complete, draft := newAnswerSaved(f.now.Add(-time.Hour), "complete"), newAnswerSaved(f.now, "")

	for email, events := range map[string][2]apptest.JSON{"a@example.com": {complete, draft}, "b@example.com": {draft, complete}} {
		f.client = f.server.SignIn(email)
		f.syncEvents(events[0])

		assert.Equal(t, "complete", f.syncEvents(events[1]).InterviewAnswers[0].Text, email)
	}
}

func TestSync_NormalizesEachLineOfInterviewAnswer(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	actual := f.syncEvents(newAnswerSaved(f.now, " I am  Deniz. \r\n\nI am calm.\n"))

	assert.Equal(t, "I am Deniz.\n\nI am calm.", actual.InterviewAnswers[0].Text)
}

func TestSync_AcceptsInterviewAnswerOf1500CodePoints(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	expected := strings.Repeat("😀", 1500)

	assert.Equal(t, expected, f.syncEvents(newAnswerSaved(f.now, expected)).InterviewAnswers[0].Text)
}

func TestSync_RejectsInvalidInterviewAnswer(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	for name, testCase := range map[string]struct {
		field        string
		value        any
		expectedCode string
	}{
		"long text":       {"answerText", strings.Repeat("a\n", 751), "invalid_event"},
		"NUL in value":    {"blankValues", apptest.JSON{"name": "a\x00"}, "invalid_event"},
		"NUL in key":      {"blankValues", apptest.JSON{"a\x00": "Deniz"}, "invalid_event"},
		"ordinary lesson": {"lessonId", syncLessonID, "not_found"},
		"unknown lesson":  {"lessonId", "en-unknown", "not_found"},
		"paid question":   {"lessonId", "en-interview-questions-strength", "plan_required"},
	} {
		actual := f.server.Sync(f.client, setEventField(newAnswerSaved(f.now, "Hello"), testCase.field, testCase.value))

		require.Len(t, actual.RejectedEvents, 1, name)
		assert.EqualValues(t, testCase.expectedCode, actual.RejectedEvents[0].Code, name)
		assert.Empty(t, actual.InterviewAnswers, name)
	}
}
