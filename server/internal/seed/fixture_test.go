package seed_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"gangway/internal/seed"
	"gangway/internal/seed/seedtest"
)

const (
	courseFile = "en/bar/course.yaml"
	lessonFile = "en/bar/lessons/lesson-1.yaml"
)

// editFile returns the course or the bank of file, with one replacement made in file.
func editFile(file, oldText, newText string) fstest.MapFS {
	files := seedtest.NewSubsetFS(file[:len("en/bar")])
	seedtest.ReplaceText(files, file, oldText, newText)
	return files
}

func loadValidContent(t *testing.T, files fstest.MapFS) *seed.Content {
	t.Helper()
	content, errs := seed.Load(files)
	require.NoError(t, errs.Err())
	return content
}

func loadFirstLesson(t *testing.T, files fstest.MapFS) *seed.Lesson {
	t.Helper()
	return loadValidContent(t, files).Courses[0].Lessons[0]
}

func getLoadError(files fstest.MapFS) error {
	_, errs := seed.Load(files)
	return errs.Err()
}
