package httpapi_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/andybalholm/brotli"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

const barLessonPath = "/lessons/en-bar-lesson-1"

// newBarLearner returns a server with the course en-bar and a free learner whose position it is.
func newBarLearner(t *testing.T, otherPrefixes ...string) (*apptest.Server, *apptest.Client) {
	server := apptest.NewWithSubset(t, append(otherPrefixes, "en/bar")...)
	client := server.SignIn(signInEmail)
	client.Patch("/me", apptest.JSON{"track": "ocean", "position": "bar"}).RequireStatus(http.StatusOK)
	return server, client
}

func listEnglishCourses(client *apptest.Client) []api.Course {
	return apptest.Decode[struct{ Courses []api.Course }](client.Get("/courses?studyLang=en")).Courses
}

func TestListCourses_ReturnsOneLanguageInOrder(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t, "en/a2", "en/b1/course", "en/b1/lessons", "de/bar")

	var actual []string
	for _, course := range listEnglishCourses(client) {
		actual = append(actual, fmt.Sprintf("%s lessons=%d exam=%t", course.ID, len(course.Lessons), course.HasExam))
	}

	assert.Equal(t, []string{"en-bar lessons=4 exam=false", "en-a2 lessons=4 exam=true", "en-b1 lessons=4 exam=false"}, actual)
}

func TestListCourses_ReturnsAnEmptyListWithoutContent(t *testing.T) {
	t.Parallel()

	response := apptest.New(t).SignIn(signInEmail).Get("/courses?studyLang=de")

	assert.JSONEq(t, `{"courses": []}`, string(response.Body))
}

func TestListCourses_Returns304ForTheCurrentETag(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)
	client = client.WithHeader("If-None-Match", client.Get("/courses?studyLang=en").Header.Get("ETag"))

	client.Get("/courses?studyLang=en").RequireStatus(http.StatusNotModified)
	client.Get("/courses?studyLang=de").RequireStatus(http.StatusOK)
}

func TestGetLesson_ReturnsTheItemsInTeachingOrder(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	lesson := apptest.Decode[api.Lesson](client.Get(barLessonPath))

	var actual []string
	for _, item := range lesson.Items {
		actual = append(actual, fmt.Sprintf("%s audio=%t", item.Type, item.AudioURL != nil))
	}
	assert.Equal(t, []string{
		"word audio=true", "word audio=true", "sentence audio=true", "sentence audio=true", "grammar audio=false",
		"exercise audio=false", "exercise audio=false", "exercise audio=false", "exercise audio=true",
	}, actual)
	assert.Equal(t, lesson.Items[0].ImageURL, lesson.ImageURL)
}

func TestGetLesson_SortsOptionsAndKeepsRepeatedTiles(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	items := apptest.Decode[api.Lesson](client.Get(barLessonPath)).Items

	assert.Equal(t, []string{"bread", "juice", "napkin", "spoon"}, items[5].Exercise.Options)
	assert.Equal(t, []string{"day", "of", "soup", "the", "the"}, items[7].Exercise.Options)
}

func TestGetLesson_SendsGzipOrPlainJSONByAcceptEncoding(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	compressed := client.WithHeader("Accept-Encoding", "gzip").Get(barLessonPath)
	plain := client.WithHeader("Accept-Encoding", "identity").Get(barLessonPath)

	assert.Equal(t, "gzip", compressed.Header.Get("Content-Encoding"))
	assert.Equal(t, "şarap", apptest.Decode[api.Lesson](plain).Items[0].ExplanationTr)
}

func TestGetLesson_PrefersBrotli(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	response := client.WithHeader("Accept-Encoding", "zstd, br, gzip").Get(barLessonPath)

	assert.Equal(t, "br", response.Header.Get("Content-Encoding"))
	actual, err := io.ReadAll(brotli.NewReader(bytes.NewReader(response.Body)))
	require.NoError(t, err)
	assert.Equal(t, client.Get(barLessonPath).Body, actual)
}

func TestGetLesson_SkipsACodingWithQualityZero(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	response := client.WithHeader("Accept-Encoding", "br;q=0, gzip;q=0.5").Get(barLessonPath)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestGetLesson_GivesAFreeLearnerThreeLessonsOfTheirOwnCourses(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t, "en/life", "en/restaurant", "en/interview", "en/a")

	for _, lessonID := range []string{"en-bar-lesson-3", "en-life-ocean-lesson-3", "en-a1-lesson-3"} {
		client.Get("/lessons/" + lessonID).RequireStatus(http.StatusOK)
	}
	for _, lessonID := range []string{"en-a1-lesson-4", "en-a2-lesson-1", "en-life-river-lesson-1", "en-restaurant-lesson-1", "en-interview-lesson-1"} {
		client.Get("/lessons/"+lessonID).RequireError(http.StatusForbidden, "plan_required")
		client.Get("/lessons/"+lessonID+"/pack").RequireError(http.StatusForbidden, "plan_required")
	}
}

func TestGetLesson_Returns404ForAnUnknownID(t *testing.T) {
	t.Parallel()

	apptest.New(t).SignIn(signInEmail).Get(barLessonPath).RequireError(http.StatusNotFound, "not_found")
}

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
