package main

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

func renderFakeClip(_ context.Context, clip seed.Clip) ([]byte, error) {
	return []byte(clip.SpokenText), nil
}

// writeEditedCourse returns a directory with the 8 clips of the course before the edit.
func writeEditedCourse(t *testing.T, oldText, newText string) string {
	files := seedtest.NewSubsetFS("en/bar")
	seedtest.ReplaceText(files, barLessonFile, oldText, newText)
	return writeDirectory(t, files)
}

func countClips(t *testing.T, directory string) int {
	paths, err := filepath.Glob(filepath.Join(directory, "audio/en/*"))
	require.NoError(t, err)
	return len(paths)
}

func TestRenderAudio_ReplacesOnlyTheClipOfAnEditedText(t *testing.T) {
	directory := writeEditedCourse(t, "text: table 1", "text: counter")

	actual, err := renderAudio(t.Context(), directory, renderFakeClip)

	require.NoError(t, err)
	assert.Equal(t, audioSummary{renderedCount: 1, removedCount: 1, keptCount: 7}, actual)
	content, _ := seed.Load(os.DirFS(directory))
	assert.Empty(t, seed.CheckAssets(content, os.DirFS(directory)))
	assert.Equal(t, 8, countClips(t, directory))
}

func TestRenderAudio_RemovesNothingWhenALessonIsInvalid(t *testing.T) {
	directory := writeEditedCourse(t, "words:", "wrds:")

	_, err := renderAudio(t.Context(), directory, renderFakeClip)

	assert.ErrorContains(t, err, `unknown key "wrds"`)
	assert.Equal(t, 8, countClips(t, directory))
}

func TestRenderAudio_NamesTheLineWhoseClipFails(t *testing.T) {
	directory := writeEditedCourse(t, "text: table 1", "text: counter")

	_, err := renderAudio(t.Context(), directory, func(context.Context, seed.Clip) ([]byte, error) { return nil, errors.New("no engine") })

	assert.ErrorContains(t, err, barLessonFile+`:22: render "counter": no engine`)
}

func TestRenderAudio_RefusesAPathArgument(t *testing.T) {
	_, err := runCommand(t, "render-audio", "--directory", t.TempDir(), "en/bar")

	assert.ErrorContains(t, err, "render-audio takes 0 arguments")
}
