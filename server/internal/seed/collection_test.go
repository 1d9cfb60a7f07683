package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

const (
	phrasebookFile = "en/phrasebook/common.yaml"
	questionsFile  = "en/interview/questions.yaml"
)

func TestLoad_ReportsEachViolationOfACollection(t *testing.T) {
	for _, violation := range []struct{ file, oldText, newText, expected string }{
		{phrasebookFile, "id: p3", "id: p1", `duplicate id "p1"`},
		{phrasebookFile, "    image: fluent-emoji-flat:wine-glass\n", "", "image is required"},
		{questionsFile, "id: teamwork", "id: strength", `duplicate id "strength"`},
		{questionsFile, "position: bar", "position: deck", `position is "deck"`},
		{questionsFile, "Adım {name}.", "Adım {isim}.", "tr has the blanks [{isim} {strength}]; expected each of [{name} {strength}] once"},
	} {
		t.Run(violation.expected, func(t *testing.T) {
			_, errs := seed.Load(editFile(violation.file, violation.oldText, violation.newText))

			assert.ErrorContains(t, errs, violation.expected)
			assert.Len(t, errs, 1)
		})
	}
}

func TestLoad_GivesTheModelAnswerTheOtherVoice(t *testing.T) {
	question := loadFirstLesson(t, seedtest.NewSubsetFS(questionsFile)).InterviewQuestion

	assert.Equal(t, []string{"female", "male"}, []string{question.Clip.Voice, question.ModelAnswer.Clip.Voice})
}

func TestIsFreeLesson_LocksAPositionPhrasebookWhenTheCommonOneIsMissing(t *testing.T) {
	course := loadValidContent(t, seedtest.NewSubsetFS("en/phrasebook/bar")).Courses[0]

	assert.False(t, course.IsFreeLesson(course.Lessons[0], 0))
}

func TestCheckEditorialRules_ReportsAShortPhrasebook(t *testing.T) {
	assert.Contains(t, getEditorialReport(t, seedtest.NewSubsetFS(phrasebookFile)), "the file has 4 phrases; expected at least 60")
}
