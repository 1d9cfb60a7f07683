package catalog_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/media"
	"gangway/internal/seed/seedtest"
)

// newRecording returns audio that differs from every rendered clip of the fixture.
func newRecording(variant byte) []byte {
	return append(seedtest.NewMP3(variant), seedtest.NewMP3(variant)...)
}

func (f *fixture) uploadMedia(itemID string, data []byte) media.File {
	file, err := media.NewFile(data)
	require.NoError(f.t, err)
	_, err = f.service.SetItemMedia(f.t.Context(), itemID, api.MediaKind(file.Kind()), file)
	require.NoError(f.t, err)
	return file
}

func (f *fixture) deleteMedia(files ...media.File) {
	for _, file := range files {
		require.NoError(f.t, os.Remove(filepath.Join(f.mediaDirectory, file.Name)))
	}
}

func TestItemMedia_RepairsTwoMissingRecordingsOneAtATime(t *testing.T) {
	f := newFixture(t)
	f.deleteMedia(f.uploadMedia(lessonID+".w1", newRecording(1)), f.uploadMedia(lessonID+".w2", newRecording(2)))

	f.uploadMedia(lessonID+".w1", newRecording(3))
	_, err := f.service.ResetItemMedia(t.Context(), lessonID+".w2", api.MediaKindAudio)

	require.NoError(t, err)
	lesson, err := f.service.GetLesson(t.Context(), f.getRevision(), lessonID)
	require.NoError(t, err)
	pack, err := f.service.OpenPack(lesson)
	require.NoError(t, err)
	defer pack.File.Close()
	var packBytes int64
	require.NoError(t, f.db.Raw("SELECT pack_bytes FROM lessons WHERE id = ?", lessonID).Scan(&packBytes).Error)
	assert.Equal(t, pack.ByteCount, packBytes)
}

func TestResetItemMedia_IgnoresTheMissingRecordingOfAnotherItem(t *testing.T) {
	f := newFixture(t)
	expected := f.getLesson(lessonID).Items[0]
	f.deleteMedia(f.uploadMedia(lessonID+".w1", newRecording(1)), f.uploadMedia(lessonID+".w2", newRecording(2)))

	_, err := f.service.ResetItemMedia(t.Context(), lessonID+".w1", api.MediaKindAudio)

	require.NoError(t, err)
	assert.Equal(t, expected, f.getLesson(lessonID).Items[0])
}

func TestImportCourse_NamesTheItemAndRemedyOfEachMissingUpload(t *testing.T) {
	f := newFixture(t)
	f.deleteMedia(f.uploadMedia("en-bar-lesson-1.w1", newRecording(1)), f.uploadMedia("en-bar-lesson-2.w2", []byte("\x89PNG\r\n\x1a\n")))
	seedtest.ReplaceText(f.files, courseFile, "lesson-1\n  - lesson-2", "lesson-2\n  - lesson-1")

	err := f.importFiles()

	assert.ErrorContains(t, err, `"content upload en-bar-lesson-1.w1 FILE" or "content reset-media en-bar-lesson-1.w1 audio"`)
	assert.ErrorContains(t, err, `"content reset-media en-bar-lesson-2.w2 image"`)
}
