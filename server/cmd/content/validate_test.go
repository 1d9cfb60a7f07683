package main

import (
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/seed/seedtest"
)

// writeBankAndDraft returns a directory with a valid published bank and an invalid draft bank.
func writeBankAndDraft(t *testing.T) string {
	files := seedtest.NewSubsetFS("en/placement")
	files["en/screening.draft.yaml"] = &fstest.MapFile{Data: []byte("\nquestion: []\n")}
	return writeDirectory(t, files)
}

func TestValidate_IgnoresDraftsWithoutAPath(t *testing.T) {
	output, err := runCommand(t, "validate", "--directory", writeBankAndDraft(t))

	require.NoError(t, err)
	assert.Equal(t, "Valid. Files checked: 1\n", output)
}

func TestValidate_ChecksTheDraftsUnderAPath(t *testing.T) {
	directory := writeBankAndDraft(t)

	_, err := runCommand(t, "validate", "--directory", directory, filepath.Join(directory, "en"))

	assert.ErrorContains(t, err, filepath.Join(directory, `en/screening.draft.yaml:2: unknown key "question"`))
}

func TestValidate_OmitsTheErrorsOfOtherFiles(t *testing.T) {
	directory := writeBankAndDraft(t)

	_, err := runCommand(t, "validate", "--directory", directory, filepath.Join(directory, "en/placement.yaml"))

	assert.NoError(t, err)
}

func TestValidate_RefusesAPathThatMatchesNothing(t *testing.T) {
	directory := writeBankAndDraft(t)

	_, err := runCommand(t, "validate", "--directory", directory, filepath.Join(directory, "en/placement"))

	assert.ErrorContains(t, err, "matches no seed file")
}

func TestValidate_RefusesAMissingDirectory(t *testing.T) {
	_, err := runCommand(t, "validate", "--directory", filepath.Join(t.TempDir(), "absent"))

	assert.ErrorContains(t, err, "cannot read")
}

func TestValidate_RequiresTheWholeCurriculumWithComplete(t *testing.T) {
	_, err := runCommand(t, "validate", "--complete", "--directory", writeDirectory(t, seedtest.NewSubsetFS("en/bar")))

	assert.ErrorContains(t, err, "lessons has 4 items; expected 22")
	assert.ErrorContains(t, err, "de/cabin/course.yaml:1: the file is not published")
	assert.ErrorContains(t, err, "en/c2/exam.yaml:1: the file is not published")
}
