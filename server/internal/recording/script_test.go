package recording_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/recording"
	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

const textColumn = 2

func loadContent(t *testing.T, files fstest.MapFS) *seed.Content {
	t.Helper()
	content, errs := seed.Load(files)
	require.NoError(t, errs.Err())
	return content
}

func listTexts(t *testing.T, files fstest.MapFS, filter recording.ScriptFilter) []string {
	t.Helper()
	var texts []string
	for _, row := range recording.BuildScript(loadContent(t, files), filter) {
		texts = append(texts, row[textColumn])
	}
	return texts
}

func TestBuildScript_GivesADialogueLineItsSpeakerAndTheLineBefore(t *testing.T) {
	actual := recording.BuildScript(loadContent(t, seedtest.NewSubsetFS("de/bar")), recording.ScriptFilter{})

	assert.Contains(t, actual, []string{
		"de-ein-glas-wasser-bitte-22fc30ff.wav", "female", "Ein Glas Wasser, bitte.", "Gast", "Was möchten Sie?", "de/bar/lessons/lesson-1.yaml",
	})
}

func TestBuildScript_ListsASharedLineOnceAndGroupsByVoice(t *testing.T) {
	actual := listTexts(t, seedtest.NewFS(), recording.ScriptFilter{CourseID: "de-bar"})

	assert.Equal(t, []string{
		"der Wein", "Tisch 1", "Ein Glas Wasser, bitte.", "Ich wohne in Kabine fünfzehn.", "Tisch 2", "Tisch 3", "Tisch 4", "Was möchten Sie?",
	}, actual)
}

func TestBuildScript_IncludesTheExamOfACourse(t *testing.T) {
	assert.Contains(t, listTexts(t, seedtest.NewFS(), recording.ScriptFilter{CourseID: "de-restaurant"}), seedtest.ListeningTranscript)
}

func TestBuildScript_SelectsTheFreeLessonsOfALanguage(t *testing.T) {
	files := seedtest.NewSubsetFS("de/bar", "de/phrasebook", "en/bar")

	actual := listTexts(t, files, recording.ScriptFilter{Language: "de", IsFreeOnly: true})

	assert.Subset(t, actual, []string{"Tisch 3", "Gern geschehen."})
	for _, text := range []string{"Tisch 4", "Ich bringe ein Handtuch.", "wine"} {
		assert.NotContains(t, actual, text)
	}
}

func TestBuildScript_OmitsARecordedLine(t *testing.T) {
	files := seedtest.NewSubsetFS("de/bar")
	seedtest.AddRecording(files, "der Wein")

	assert.NotContains(t, listTexts(t, files, recording.ScriptFilter{}), "der Wein")
	assert.Contains(t, listTexts(t, files, recording.ScriptFilter{IncludeRecorded: true}), "der Wein")
}
