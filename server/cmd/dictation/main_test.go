package main

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"gangway/internal/seed"
)

func TestRenderDictation_WritesAndImportsOneClipForEachSentence(t *testing.T) {
	directory := t.TempDir()
	for _, name := range []string{"en.json", "de.json"} {
		source := `{"voice": "male", "sentences": [{"text": "first"}, {"text": "second"}]}`
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), []byte(source), 0o644))
	}
	renderFakeClip := func(_ context.Context, clip seed.Clip) ([]byte, error) {
		return []byte(clip.Language + " " + clip.Voice + " " + clip.SpokenText), nil
	}

	require.NoError(t, renderDictation(t.Context(), directory, renderFakeClip))

	clip, err := os.ReadFile(filepath.Join(directory, "de", "001.mp3"))
	require.NoError(t, err)
	require.Equal(t, "de male second", string(clip))
	module, err := os.ReadFile(filepath.Join(directory, "clips.js"))
	require.NoError(t, err)
	require.Contains(t, string(module), `require("./de/001.mp3")`)
}
