package httpapi_test

import (
	"net/http"
	"os"
	"path"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

var fileFaults = map[string]func(path string) error{
	"missing":     os.Remove,
	"empty":       func(path string) error { return os.Truncate(path, 0) },
	"truncated":   func(path string) error { return os.Truncate(path, 100) },
	"overwritten": func(path string) error { return os.WriteFile(path, make([]byte, 288), 0o644) },
}

func TestServeMedia_RefusesAndLogsADamagedClip(t *testing.T) {
	t.Parallel()
	for faultName, damageFile := range fileFaults {
		t.Run(faultName, func(t *testing.T) {
			t.Parallel()
			server, client := newBarLearner(t)
			url := *apptest.Decode[api.Lesson](client.Get(barLessonPath)).Items[0].AudioURL
			require.NoError(t, damageFile(filepath.Join(server.Config.MediaDirectory, path.Base(url))))

			response := client.Get(url).RequireStatus(http.StatusNotFound)

			assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
			assert.Contains(t, server.Logs.String(), path.Base(url))
		})
	}
}

func TestGetLessonPack_NeverHoldsADamagedClip(t *testing.T) {
	t.Parallel()
	server, client := newBarLearner(t)
	name := path.Base(*apptest.Decode[api.Lesson](client.Get(barLessonPath)).Items[0].AudioURL)
	require.NoError(t, os.Truncate(filepath.Join(server.Config.MediaDirectory, name), 0))

	client.Get(barLessonPath+"/pack").RequireError(http.StatusNotFound, "not_found")

	assert.Contains(t, server.Logs.String(), name)
}

func TestGetLessonPack_IsServedWhenItCannotBeStored(t *testing.T) {
	t.Parallel()
	server, client := newBarLearner(t)
	// A file at the path of the pack directory fails every write, also for the root user.
	require.NoError(t, os.WriteFile(filepath.Join(server.Config.MediaDirectory, "packs"), nil, 0o644))
	expectedByteCount := *listEnglishCourses(client)[0].Lessons[0].PackBytes

	for range 2 {
		assert.Len(t, client.Get(barLessonPath+"/pack").RequireStatus(http.StatusOK).Body, expectedByteCount)
	}
}

func TestGetLessonPack_ReplacesATruncatedPack(t *testing.T) {
	t.Parallel()
	server, client := newBarLearner(t)
	expected := client.Get(barLessonPath + "/pack")
	packPath := filepath.Join(server.Config.MediaDirectory, "packs", expected.Header.Get("X-Content-SHA256")+".zip")
	require.NoError(t, os.Truncate(packPath, 0))

	assert.Equal(t, expected.Body, client.Get(barLessonPath+"/pack").Body)

	stored, err := os.ReadFile(packPath)
	require.NoError(t, err)
	assert.Equal(t, expected.Body, stored)
}
