package main

import (
	"io/fs"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const barLessonFile = "en/bar/lessons/lesson-1.yaml"

func runCommand(t testing.TB, arguments ...string) (output string, err error) {
	t.Helper()
	var writer strings.Builder
	command := newRootCommand()
	command.Writer, command.ErrWriter = &writer, &writer
	err = command.Run(t.Context(), append([]string{"content"}, arguments...))
	return writer.String(), err
}

func writeDirectory(t testing.TB, files fs.FS) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, files))
	return directory
}
