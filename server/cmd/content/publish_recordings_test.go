package main

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/seed/seedtest"
)

const detachedWineLine = `detach recording en-bar-lesson-1.w1 (the text changes from "wine" to "red wine")`

func (s *editorSession) uploadWineAudio(data []byte) error {
	path := filepath.Join(s.t.TempDir(), "wine")
	require.NoError(s.t, os.WriteFile(path, data, 0o644))
	_, err := s.runCommand("upload", "en-bar-lesson-1.w1", path)
	return err
}

func (s *editorSession) editFirstLesson(oldText, newText string) {
	seedtest.ReplaceText(s.files, barLessonFile, oldText, newText)
	seedtest.AddMedia(s.files)
}

func TestPublish_SendsTheRecordingOfAShiftPhrase(t *testing.T) {
	session := newEditorSession(t)
	session.files = seedtest.NewSubsetFS("de/phrasebook")
	seedtest.AddRecording(session.files, "Gern geschehen.")

	session.requireOutput("publish")

	assert.Equal(t, "de-phrasebook-common.p3\trecorded\tGern geschehen.\n", session.requireOutput("list-audio", "--status", "recorded"))
}

func TestPublish_SendsTheRecordingOfABankQuestion(t *testing.T) {
	session := newPublishedSession(t)
	seedtest.AddRecording(session.files, seedtest.ListeningTranscript)

	assert.Equal(t, "update bank   en-screening\nupload media  files: 1 (0.0 MB)\nPublished.\n", session.requireOutput("publish"))
	assert.Equal(t, "The server is up to date.\n", session.requireOutput("publish"))
}

func TestPublish_NamesTheItemWhoseEditDetachesAnImportedRecording(t *testing.T) {
	session := newEditorSession(t)
	seedtest.AddRecording(session.files, "wine")
	session.requireOutput("publish")

	session.editFirstLesson("text: wine", "text: red wine")

	assert.Contains(t, session.requireOutput("publish", "--dry-run"), detachedWineLine)
}

func TestPublish_NamesTheItemWhoseEditDetachesAnUpload(t *testing.T) {
	session := newPublishedSession(t)
	require.NoError(t, session.uploadWineAudio(seedtest.NewMP3(1)))

	session.editFirstLesson("text: wine", "text: red wine")

	assert.Contains(t, session.requireOutput("publish"), detachedWineLine)
}

func TestPublish_NamesARecordingThatMatchesNoText(t *testing.T) {
	session := newEditorSession(t)
	path := seedtest.AddRecording(session.files, "table 1")

	session.editFirstLesson("text: table 1", "text: counter")

	assert.Contains(t, session.requireOutput("publish"), "matches no published text: "+path)
}

func TestUpload_RefusesAudioThatIsLargeForItsText(t *testing.T) {
	err := newPublishedSession(t).uploadWineAudio(bytes.Repeat(seedtest.NewMP3(1), 2000))

	assert.ErrorContains(t, err, "the file has 576000 bytes; the limit for this item is 39680")
}

func TestRenderAudio_KeepsRecordings(t *testing.T) {
	files := seedtest.NewSubsetFS("en/bar")
	path := seedtest.AddRecording(files, "wine")
	directory := writeDirectory(t, files)

	actual, err := renderAudio(t.Context(), directory, renderFakeClip)

	require.NoError(t, err)
	assert.Equal(t, audioSummary{keptCount: 8}, actual)
	assert.FileExists(t, filepath.Join(directory, path))
}
