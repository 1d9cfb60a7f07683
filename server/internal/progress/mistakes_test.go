package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func (f syncFixture) publishEdit(path, oldText, newText string) {
	content := seedtest.NewFS()
	seedtest.ReplaceText(content, path, oldText, newText)
	f.server.PublishContent(content)
}

func (f syncFixture) retireFirstExercise() {
	f.publishEdit(seed.LessonPath("en", "a1", "lesson-1"), "id: e1\n", "id: e9\n")
}

func (f syncFixture) newLessonWithTwoMistakes() apptest.JSON {
	return setEventField(newLessonFinished(f.now), "missedItemIds", buildItemIDs("e1", "e2"))
}

func TestSync_DropsAMistakeWhoseExerciseIsRetired(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(f.newLessonWithTwoMistakes())

	f.retireFirstExercise()

	assert.Equal(t, buildItemIDs("e2"), f.syncEvents().LessonProgress[0].MistakeItemIds)
}

func TestSync_DropsTheMistakesOfARetiredLesson(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.syncEvents(f.newLessonWithTwoMistakes())

	f.publishEdit(seed.CoursePath("en", "a1"), "  - lesson-1\n", "")

	assert.Empty(t, f.syncEvents().LessonProgress[0].MistakeItemIds)
}

func TestSync_IgnoresALateMistakeInARetiredExercise(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.retireFirstExercise()

	actual := f.syncEvents(f.newLessonWithTwoMistakes())

	assert.Equal(t, buildItemIDs("e2"), actual.LessonProgress[0].MistakeItemIds)
}
