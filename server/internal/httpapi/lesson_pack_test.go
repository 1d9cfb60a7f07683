package httpapi_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestGetLessonPack_HoldsTheLessonAndItsMedia(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)
	word := apptest.Decode[api.Lesson](client.Get(barLessonPath)).Items[0]

	pack := client.Get(barLessonPath + "/pack").Body

	archive, err := zip.NewReader(bytes.NewReader(pack), int64(len(pack)))
	require.NoError(t, err)
	assert.Len(t, archive.File, 7, "lesson.json, 5 clips and 1 picture")
	for entryName, url := range map[string]string{"lesson.json": barLessonPath, (*word.AudioURL)[1:]: *word.AudioURL, (*word.ImageURL)[1:]: *word.ImageURL} {
		actual, err := fs.ReadFile(archive, entryName)
		require.NoError(t, err)
		assert.Equal(t, client.Get(url).Body, actual)
	}
}

func TestGetLessonPack_MatchesItsDigestAndItsSizeInTheCatalog(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	first, second := client.Get(barLessonPath+"/pack"), client.Get(barLessonPath+"/pack")

	assert.Equal(t, fmt.Sprintf("%x", sha256.Sum256(first.Body)), second.Header.Get("X-Content-SHA256"))
	assert.Len(t, first.Body, *listEnglishCourses(client)[0].Lessons[0].PackBytes)
}

func TestGetLessonPack_RebuildsDeletedPack(t *testing.T) {
	t.Parallel()
	server, client := newBarLearner(t)
	expected := client.Get(barLessonPath + "/pack").Body
	packDirectory := filepath.Join(server.Config.MediaDirectory, "packs")
	require.DirExists(t, packDirectory)
	require.NoError(t, os.RemoveAll(packDirectory))

	actual := client.Get(barLessonPath + "/pack").RequireStatus(http.StatusOK).Body

	assert.Equal(t, expected, actual)
}

func TestGetLessonPack_IsNotServedAsPublicMedia(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	digest := client.Get(barLessonPath + "/pack").RequireStatus(http.StatusOK).Header.Get("X-Content-SHA256")

	client.Get("/media/"+digest+".zip").RequireError(http.StatusNotFound, "not_found")
}
