package seed_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func TestLoad_FollowsTheOrderOfCourseYAML(t *testing.T) {
	files := editFile(courseFile, "lesson-1\n  - lesson-2", "lesson-2\n  - lesson-1")

	assert.Equal(t, "en-bar-lesson-2", loadFirstLesson(t, files).ID)
}

func TestLoad_IgnoresBrokenDrafts(t *testing.T) {
	files := seedtest.NewSubsetFS("en/bar")
	for _, file := range []string{"en/bar/lessons/unlisted.yaml", "en/cabin/lessons/no-course.yaml", "en/a1/exam.draft.yaml", "en/galley/course.yaml"} {
		files[file] = &fstest.MapFile{Data: []byte("title: a: b\nlessons: []")}
	}

	content := loadValidContent(t, files)

	assert.Len(t, content.Courses, 1)
	assert.Len(t, content.Courses[0].Lessons, 4)
}

func TestLoad_ReportsABrokenPublishedCourse(t *testing.T) {
	assert.ErrorContains(t, getLoadError(editFile(courseFile, "lessons:", "lesons:")), `unknown key "lesons"`)
}

func TestLoad_ReportsEachStructuralViolation(t *testing.T) {
	for _, violation := range []struct{ file, oldText, newText, expected string }{
		{courseFile, "kind: position", "kind: job", `:1: kind is "job"`},
		{courseFile, "position: bar", "position: bar\nlevel: A1", ":3: level does not apply to kind position"},
		{courseFile, "order: 5", "order: 99999999999999999999", "expected an integer"},
		{courseFile, "lesson-2", "lesson-1", `:14: lessons lists "lesson-1" twice`},
		{courseFile, "lesson-2", "../lesson-2", `:14: lessons: "../lesson-2" must be`},
		{courseFile, "lesson-2", "absent", "en/bar/course.yaml:14: en/bar/lessons/absent.yaml does not exist"},
		{courseFile, "\n  - lesson-1\n  - lesson-2\n  - lesson-3\n  - lesson-4", "", "lessons is required"},
		{lessonFile, "id: e1", "id: w1", `duplicate id "w1" (first on line 17)`},
		{lessonFile, "tr: şarap", "tr:", ":19: tr is required"},
		{lessonFile, "voice: male", "voice: bass", `:11: voice is "bass"`},
		{lessonFile, "roles:", "position: waiter\nroles:", `position is "waiter"`},
		{lessonFile, "roles:", "track: sea\nroles:", `track is "sea"`},
		{lessonFile, "roles:", "topic: drills\nroles:", `topic is "drills"`},
		{lessonFile, "speaker: partner", "speaker: guest", `speaker is "guest"`},
		{lessonFile, "fluent-emoji-flat:", "photos:", `:21: image is "photos:wine-glass"`},
		{lessonFile, "      en: Ask with a smile.\n", "", "en is required"},
		{lessonFile, "- bread", "- Juice", `distractor "Juice" equals the answer`},
		{lessonFile, "- bread", "- spoon", `duplicate distractor "spoon"`},
		{lessonFile, "      - bread\n", "", "distractors has 2 items"},
		{lessonFile, "___ bring", "I bring", "prompt has 0 gaps"},
		{lessonFile, "of the day", "of the day\n    acceptedAnswers:\n      - the day of soup", "does not use the tiles"},
		{lessonFile, "    audioText: I am in cabin fifteen.\n", "", "audioText is required"},
		{"de/bar/lessons/lesson-1.yaml", "    en: Waiter\n", "", ":10: en is required"},
		{"en/a1/exam.yaml", "    passage: The passage of q25.\n", "", "passage is required"},
		{"en/placement.yaml", "    level: A1\n", "", `level is ""`},
		{"en/placement.yaml", "skill: grammar", "skill: listening", `:3: skill is "listening"`},
	} {
		t.Run(violation.expected, func(t *testing.T) {
			_, errs := seed.Load(editFile(violation.file, violation.oldText, violation.newText))

			assert.ErrorContains(t, errs, violation.expected)
			assert.Len(t, errs, 1)
		})
	}
}

func TestLoad_ReportsOtherErrorsOfAFileWithAnUnknownKey(t *testing.T) {
	for _, violation := range []struct{ file, oldText, newText, expected string }{
		{lessonFile, "answer: juice", "acceptedAnswer: tea\n    answer: bread", `distractor "bread" equals the answer`},
		{courseFile, "kind: position", "acceptedAnswer: tea\nkind: job", `kind is "job"`},
		{"en/placement.yaml", "skill: grammar", "acceptedAnswer: tea\n    skill: hearing", `skill is "hearing"`},
	} {
		t.Run(violation.file, func(t *testing.T) {
			err := getLoadError(editFile(violation.file, violation.oldText, violation.newText))

			assert.ErrorContains(t, err, `unknown key "acceptedAnswer"`)
			assert.ErrorContains(t, err, violation.expected)
		})
	}
}

func TestLoad_ReportsARefusedValueOnce(t *testing.T) {
	for oldText, newText := range map[string]string{
		"text: wine": "text: [wine]",
		"- bread":    "- bread: white",
		"- id: w2":   "- table\n  - id: w2",
		"instruction:\n      tr: İçeceği seçin.": "instruction: İçeceği seçin.",
	} {
		_, errs := seed.Load(editFile(lessonFile, oldText, newText))

		assert.Len(t, errs, 1, newText)
	}
}

func TestCheckAssets_NamesTheItemOfAMissingClipAndPicture(t *testing.T) {
	files := seedtest.NewSubsetFS("en/bar")
	word := loadFirstLesson(t, files).Words[0]
	delete(files, word.Clip.Path())
	delete(files, word.Image.Path())

	errs := seed.CheckAssets(loadValidContent(t, files), files)

	assert.ErrorContains(t, errs, lessonFile+":17: missing media file "+word.Clip.Path())
	assert.ErrorContains(t, errs, lessonFile+":17: missing media file pictures/fluent-emoji-flat/wine-glass.webp")
}

func TestCheckAssets_RequiresNoMediaOfADraft(t *testing.T) {
	files := editFile(courseFile, "  - lesson-1\n", "")
	seedtest.ReplaceText(files, lessonFile, "text: wine", "text: red wine")

	content, _ := seed.LoadWithDrafts(files)

	assert.Len(t, content.Courses[0].Lessons, 4)
	assert.Empty(t, seed.CheckAssets(content, files))
}
