//go:build audio

package main

import (
	"encoding/csv"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

// These tests need SoX, with its MP3 format, and LAME.

const toneEffects = "synth 1 sine 300 gain -12"

type recordingSession struct {
	t                *testing.T
	contentDirectory string
	sourceDirectory  string
	// fileNames are those of the exported script.
	fileNames []string
}

func newRecordingSession(t *testing.T) *recordingSession {
	session := &recordingSession{t: t, contentDirectory: writeDirectory(t, seedtest.NewSubsetFS("de/bar")), sourceDirectory: t.TempDir()}
	script, err := runCommand(t, "export-script", "--directory", session.contentDirectory, "--course", "de-bar")
	require.NoError(t, err)
	rows, err := csv.NewReader(strings.NewReader(script)).ReadAll()
	require.NoError(t, err)
	for _, row := range rows[1:] {
		session.fileNames = append(session.fileNames, row[0])
	}
	return session
}

func (s *recordingSession) synthesizeFile(name, formatOptions, effects string) {
	arguments := slices.Concat([]string{"-n"}, strings.Fields(formatOptions), []string{filepath.Join(s.sourceDirectory, name)}, strings.Fields(effects))
	output, err := exec.CommandContext(s.t.Context(), "sox", arguments...).CombinedOutput()
	require.NoError(s.t, err, string(output))
}

func (s *recordingSession) runImport(flags ...string) (string, error) {
	return runCommand(s.t, slices.Concat([]string{"import-recordings", "--directory", s.contentDirectory}, flags, []string{s.sourceDirectory})...)
}

func (s *recordingSession) listRecordings() []string {
	paths, err := filepath.Glob(filepath.Join(s.contentDirectory, "recordings/de/*"))
	require.NoError(s.t, err)
	return paths
}

func TestImportRecordings_ReplacesEveryClipOfAnExportedScript(t *testing.T) {
	t.Setenv("ADMIN_TOKEN", apptest.AdminToken)
	session, server := newRecordingSession(t), apptest.New(t)
	for _, name := range session.fileNames {
		session.synthesizeFile(name, "-r 44100", toneEffects)
	}

	_, err := session.runImport()
	require.NoError(t, err)
	_, err = runCommand(t, "publish", "--directory", session.contentDirectory, "--server", server.URL)
	require.NoError(t, err)

	actual, err := runCommand(t, "list-audio", "--server", server.URL)
	require.NoError(t, err)
	assert.Equal(t, 20, strings.Count(actual, "\trecorded\t"))
	assert.NotContains(t, actual, "\trendered\t")
}

func TestImportRecordings_TrimsEachFormatToTheSameLength(t *testing.T) {
	session := newRecordingSession(t)
	const effects = toneEffects + " pad 2 3"
	session.synthesizeFile(strings.ToUpper(session.fileNames[0]), "-r 96000 -b 24 -c 2", effects)
	session.synthesizeFile(strings.Replace(session.fileNames[1], ".wav", ".flac", 1), "-r 8000 -c 6", effects)
	session.synthesizeFile(strings.Replace(session.fileNames[2], ".wav", ".Mp3", 1), "-r 44100 -c 1", effects)

	_, err := session.runImport()

	require.NoError(t, err)
	require.Len(t, session.listRecordings(), 3)
	for _, path := range session.listRecordings() {
		info, err := os.Stat(path)
		require.NoError(t, err)
		assert.InDelta(t, 1.25, float64(info.Size())*8/48000, 0.1, "duration of %s in seconds", path)
	}
}

func TestImportRecordings_NamesARefusedFileAndImportsTheRest(t *testing.T) {
	for effects, expected := range map[string]string{
		"synth 1 whitenoise gain -60": "the audio is silent",
		"synth 1 sine 300 gain 6":     "the audio is clipped",
		"synth 20 sine 300 gain -12":  "the audio is too long: 20.1 s",
		"synth 200 sine 300 gain -12": "the audio is too long: over 63 s",
	} {
		t.Run(expected, func(t *testing.T) {
			session := newRecordingSession(t)
			session.synthesizeFile(session.fileNames[0], "-r 16000 -b 16", effects)
			session.synthesizeFile(session.fileNames[1], "", toneEffects)

			actual, err := session.runImport()

			assert.EqualError(t, err, "files refused: 1 of 2")
			assert.Contains(t, actual, session.fileNames[0]+": "+expected)
			assert.Len(t, session.listRecordings(), 1)
		})
	}
}

func TestImportRecordings_NamesFilesThatMatchNoSingleLine(t *testing.T) {
	session := newRecordingSession(t)
	for _, name := range []string{"take 1.wav", "notes.aiff", "._hidden.wav", session.fileNames[0], strings.Replace(session.fileNames[0], ".wav", ".flac", 1)} {
		session.synthesizeFile(name, "", toneEffects)
	}

	actual, err := session.runImport()

	assert.EqualError(t, err, "files refused: 4 of 4")
	assert.Contains(t, actual, "take 1.wav: unknown name")
	assert.Contains(t, actual, "notes.aiff: unknown format")
	assert.Contains(t, actual, session.fileNames[0]+": 2 files have this name")
}

func TestImportRecordings_WritesNothingInADryRun(t *testing.T) {
	session := newRecordingSession(t)
	session.synthesizeFile(session.fileNames[0], "", toneEffects)

	actual, err := session.runImport("--dry-run")

	require.NoError(t, err)
	assert.Equal(t, "Recordings accepted: 1. Dry run: nothing was written.\n", actual)
	assert.Empty(t, session.listRecordings())
}
