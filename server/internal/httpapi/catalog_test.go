package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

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
