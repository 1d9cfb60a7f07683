package seed_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func getEditorialReport(t *testing.T, files fstest.MapFS) string {
	t.Helper()
	return seed.CheckEditorialRules(loadValidContent(t, files)).Error()
}

func TestCheckEditorialRules_ReportsTheCountsOfAShortLesson(t *testing.T) {
	actual := getEditorialReport(t, seedtest.NewSubsetFS("en/bar"))

	for _, expected := range []string{
		lessonFile + ":16: words has 2 items; expected 8",
		"1 words have an image; expected at least 2",
		"sentences has 2 items; expected 6 to 8",
		"examples has 1 items; expected 2 to 3",
		"exercises has 4 items; expected 8",
	} {
		assert.Contains(t, actual, expected)
	}
}

func TestCheckEditorialRules_ReportsEachViolation(t *testing.T) {
	for _, violation := range []struct{ file, oldText, newText, expected string }{
		{lessonFile, "voice: female", "voice: male", "expected different voices"},
		{lessonFile, "speaker: partner", "speaker: learner", "no sentence has the speaker partner"},
		{lessonFile, "en: A drink made from grapes.", "en: Wine.", "en copies text"},
		{lessonFile, "listen_and_pick\n    audioText: I am in cabin fifteen.", "multiple_choice", "no exercise has the format listen_and_pick"},
		{lessonFile, "    instruction:\n      tr: İçeceği seçin.\n", "", "needs an instruction"},
		{lessonFile, "the soup of the day", "the soup", "answer has 2 tiles"},
		{lessonFile, "the soup of the day", "the soup of the day.", `tile "day." has punctuation`},
		{lessonFile, "text: table 1", "text: Table 2", `"table 2" is also at en/bar/lessons/lesson-2.yaml:23`},
		{"de/bar/lessons/lesson-1.yaml", "Ein Glas", "1 Glas", `write the numbers of "1 Glas`},
		{"en/placement.yaml", "level: A1", "level: A2", "the bank has 14 A1 questions; expected 15"},
		{"en/placement.yaml", "A1 question 2", "A1 question 1", "must repeat no other question"},
	} {
		t.Run(violation.expected, func(t *testing.T) {
			assert.NotContains(t, getEditorialReport(t, editFile(violation.file, "", "")), violation.expected)
			assert.Contains(t, getEditorialReport(t, editFile(violation.file, violation.oldText, violation.newText)), violation.expected)
		})
	}
}

func TestCheckEditorialRules_AllowsAFiveWordSentenceInTwoLessons(t *testing.T) {
	twoLessons := getEditorialReport(t, editFile(courseFile, "  - lesson-3\n  - lesson-4\n", ""))
	threeLessons := getEditorialReport(t, editFile(courseFile, "  - lesson-4\n", ""))

	assert.NotContains(t, twoLessons, "a glass of water please")
	assert.Contains(t, threeLessons, "a glass of water please")
	assert.NotContains(t, threeLessons, "what would you like")
}

func TestCheckEditorialRules_AllowsTheLongestAnswerIn35Percent(t *testing.T) {
	files := seedtest.NewSubsetFS("en/placement")
	lengthenAnswer := func() {
		seedtest.ReplaceText(files, "en/placement.yaml", seedtest.CorrectOption, "by far the longest of the options")
	}
	for range 21 {
		lengthenAnswer()
	}
	assert.Empty(t, getEditorialReport(t, files))

	lengthenAnswer()

	assert.Contains(t, getEditorialReport(t, files), "longest option in 22 of 60")
}

func TestCheckEditorialRules_ReportsAQuestionThatRepeatsAnExercise(t *testing.T) {
	files := seedtest.NewSubsetFS("en/bar", "en/placement")
	seedtest.ReplaceText(files, "en/placement.yaml", "A1 question 1\n    answer: correct option", "Which one is a drink?\n    answer: juice")

	assert.Contains(t, getEditorialReport(t, files), "en/placement.yaml:5: a bank question must repeat no other question or exercise")
}
