package httpapi_test

import (
	"net/http"
	"path"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/publish"
	"gangway/internal/seed/seedtest"
)

var emptyMediaNames = publish.FormPart{Field: "mediaNames", FileName: "mediaNames.json", Data: []byte("{}")}

// importBarCourse sends the seed files of en-bar and no media.
func importBarCourse(server *apptest.Server, courseID string, files fstest.MapFS) *apptest.Response {
	parts := []publish.FormPart{emptyMediaNames, {Field: "course", FileName: "course.yaml", Data: files["en/bar/course.yaml"].Data}}
	for filePath, file := range files {
		if path.Dir(filePath) == "en/bar/lessons" {
			parts = append(parts, publish.FormPart{Field: "lessons", FileName: path.Base(filePath), Data: file.Data})
		}
	}
	return server.NewAdminClient().SendForm(http.MethodPut, "/admin/courses/"+courseID, parts...)
}

func setItemMedia(server *apptest.Server, itemPath string, data []byte) *apptest.Response {
	return server.NewAdminClient().SendForm(http.MethodPut, "/admin/items/"+itemPath, publish.FormPart{Field: "file", FileName: "upload", Data: data})
}

func TestContentEndpoints_RefuseALearnerToken(t *testing.T) {
	t.Parallel()
	learner := apptest.New(t).SignIn(signInEmail)

	for urlPath, pathItem := range api.GetSpec().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Tags[0] == "content" {
				learner.Do(method, urlPath, nil).RequireError(http.StatusUnauthorized, "unauthorized")
			}
		}
	}
}

func TestImportCourse_ReportsEveryErrorWithFileAndLine(t *testing.T) {
	t.Parallel()
	files := seedtest.NewSubsetFS("en/bar")
	seedtest.ReplaceText(files, "en/bar/course.yaml", "position: bar", "position: pool")
	seedtest.ReplaceText(files, "en/bar/lessons/lesson-2.yaml", "şarap", "\xfearap")
	delete(files, "en/bar/lessons/lesson-3.yaml")

	actual := importBarCourse(apptest.New(t), "en-bar", files).RequireError(http.StatusBadRequest, "invalid_content")

	assert.Contains(t, actual.Message, `en/bar/course.yaml:2: position is "pool"`)
	assert.Contains(t, actual.Message, "en/bar/lessons/lesson-2.yaml:19: the file is not UTF-8")
	assert.Contains(t, actual.Message, "en/bar/course.yaml:15: en/bar/lessons/lesson-3.yaml does not exist")
}

func TestImportCourse_RefusesMediaThatWasNotUploaded(t *testing.T) {
	t.Parallel()

	actual := importBarCourse(apptest.New(t), "en-bar", seedtest.NewSubsetFS("en/bar")).RequireError(http.StatusBadRequest, "invalid_content")

	assert.Contains(t, actual.Message, "en/bar/lessons/lesson-1.yaml:17: no media file has been uploaded for audio/en/")
}

func TestImportCourse_RefusesAMalformedID(t *testing.T) {
	t.Parallel()
	server, files := apptest.New(t), seedtest.NewSubsetFS("en/bar")

	importBarCourse(server, "fr-bar", files).RequireInvalidField("id")
	assert.Contains(t, importBarCourse(server, "en-Bar.1", files).RequireError(http.StatusBadRequest, "invalid_content").Message, "directory name")
}

func TestImportCourse_RefusesMoreThan10MB(t *testing.T) {
	t.Parallel()
	files := fstest.MapFS{"en/bar/course.yaml": {Data: make([]byte, 10<<20)}}

	importBarCourse(apptest.New(t), "en-bar", files).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestImportBank_RefusesABankThatCannotFillATest(t *testing.T) {
	t.Parallel()
	bank := publish.FormPart{Field: "bank", FileName: "exam.yaml", Data: []byte("questions: []")}

	response := apptest.New(t).NewAdminClient().SendForm(http.MethodPut, "/admin/banks/de-a1-exam", bank, emptyMediaNames)

	actual := response.RequireError(http.StatusBadRequest, "invalid_content")
	assert.Contains(t, actual.Message, "de/a1/exam.yaml:1: the bank has 0 listening questions; one test draws 8")
}

func TestSetItemMedia_ServesTheRecordingUnderANewLessonVersion(t *testing.T) {
	t.Parallel()
	server, learner := newBarLearner(t)
	previous := apptest.Decode[api.Lesson](learner.Get(barLessonPath))

	setItemMedia(server, "en-bar-lesson-1.w1/audio", seedtest.NewMP3(1)).RequireStatus(http.StatusOK)

	actual := apptest.Decode[api.Lesson](learner.Get(barLessonPath))
	assert.Equal(t, seedtest.NewMP3(1), learner.Get(*actual.Items[0].AudioURL).Body)
	assert.Equal(t, new(true), actual.Items[0].IsRecording)
	assert.NotEqual(t, previous.Version, actual.Version)
	assert.Equal(t, actual.Version, listEnglishCourses(learner)[0].Lessons[0].Version)
}

func TestSetItemMedia_RefusesAFileThatDoesNotFitTheItem(t *testing.T) {
	t.Parallel()
	server := apptest.NewWithSubset(t, "en/bar")

	setItemMedia(server, "en-bar-lesson-1.w1/audio", seedtest.Picture).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
	setItemMedia(server, "en-bar-lesson-1.g1/audio", seedtest.NewMP3(1)).RequireInvalidField("id")
	setItemMedia(server, "en-bar-lesson-1.s1/image", seedtest.Picture).RequireInvalidField("id")
	setItemMedia(server, "en-bar-lesson-1.w9/image", seedtest.Picture).RequireError(http.StatusNotFound, "not_found")
}
