package main

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

// editorSession runs commands on files against a test server.
type editorSession struct {
	t      *testing.T
	server *apptest.Server
	files  fstest.MapFS
}

func newEditorSession(t *testing.T) *editorSession {
	t.Setenv("ADMIN_TOKEN", apptest.AdminToken)
	return &editorSession{t: t, server: apptest.New(t), files: seedtest.NewSubsetFS("en/bar", "en/screening")}
}

func newPublishedSession(t *testing.T) *editorSession {
	session := newEditorSession(t)
	session.requireOutput("publish")
	return session
}

func (s *editorSession) runCommand(arguments ...string) (string, error) {
	return runCommand(s.t, append(arguments, "--server", s.server.URL, "--directory", writeDirectory(s.t, s.files))...)
}

func (s *editorSession) requireOutput(arguments ...string) string {
	s.t.Helper()
	output, err := s.runCommand(arguments...)
	require.NoError(s.t, err)
	return output
}

func TestPublish_MakesLessonsAndMediaAvailable(t *testing.T) {
	session := newEditorSession(t)
	session.files["en/pronunciation.yaml"] = &fstest.MapFile{Data: []byte("wine: whine\n")}
	seedtest.AddMedia(session.files)

	session.requireOutput("publish")

	learner := session.server.SignIn("deniz@example.com")
	learner.Patch("/me", apptest.JSON{"position": "bar"})
	lesson := apptest.Decode[api.Lesson](learner.Get("/lessons/en-bar-lesson-1"))
	learner.Get(*lesson.Items[0].AudioURL).RequireStatus(http.StatusOK)
}

func TestPublish_OpensOnlyTheFirstInterviewQuestionWithoutASubscription(t *testing.T) {
	session := newEditorSession(t)
	session.files = seedtest.NewSubsetFS("en/interview/questions")

	session.requireOutput("publish")

	learner := session.server.SignIn("deniz@example.com")
	lesson := apptest.Decode[api.Lesson](learner.Get("/lessons/en-interview-questions-about-yourself"))
	assert.Equal(t, "My name is {name}. I am {strength}.", *lesson.Items[0].AnswerFrame.Template.Text)
	learner.Get("/lessons/en-interview-questions-strength").RequireStatus(http.StatusForbidden)
}

func TestPublish_SendsNothingForUnchangedContent(t *testing.T) {
	assert.Equal(t, "The server is up to date.\n", newPublishedSession(t).requireOutput("publish"))
}

func TestPublish_DryRunListsTheChangesAndMakesNone(t *testing.T) {
	session := newPublishedSession(t)
	seedtest.ReplaceText(session.files, barLessonFile, "text: wine", "text: red wine")
	seedtest.ReplaceText(session.files, "en/bar/course.yaml", "  - lesson-4\n", "")
	seedtest.AddMedia(session.files)
	const changes = `update course en-bar
update lesson en-bar-lesson-1
retire lesson en-bar-lesson-4
upload media  files: 1 (0.0 MB)
`

	assert.Equal(t, changes+"Dry run: nothing was sent.\n", session.requireOutput("publish", "--dry-run"))
	assert.Equal(t, changes+"Published.\n", session.requireOutput("publish"))
}

func TestPublish_ListsReorderedLessonsAsMoves(t *testing.T) {
	session := newPublishedSession(t)
	seedtest.ReplaceText(session.files, "en/bar/course.yaml", "lesson-2\n  - lesson-3\n  - lesson-4", "lesson-4\n  - lesson-2\n  - lesson-3")
	const expected = `update course en-bar
move   lesson en-bar-lesson-4 (position 4 to 2, now free)
move   lesson en-bar-lesson-2 (position 2 to 3)
move   lesson en-bar-lesson-3 (position 3 to 4, no longer free)
Published.
`

	assert.Equal(t, expected, session.requireOutput("publish"))
}

func TestPublish_ListsAMovedAndEditedLessonAsAnUpdate(t *testing.T) {
	session := newPublishedSession(t)
	seedtest.ReplaceText(session.files, "en/bar/course.yaml", "lesson-1\n  - lesson-2", "lesson-2\n  - lesson-1")
	seedtest.ReplaceText(session.files, barLessonFile, "tr: şarap", "tr: kırmızı şarap")

	assert.Contains(t, session.requireOutput("publish"), "update lesson en-bar-lesson-1 (position 1 to 2)\n")
}

func TestPublish_RetiresAnAbsentCourseOrBankOnlyWithPrune(t *testing.T) {
	session := newPublishedSession(t)
	session.files = fstest.MapFS{}

	assert.Contains(t, session.requireOutput("publish"), "(--prune retires them): en-bar, en-screening")
	assert.Equal(t, "retire course en-bar\nretire bank   en-screening\nPublished.\n", session.requireOutput("publish", "--prune"))
	assert.Equal(t, "The server is up to date.\n", session.requireOutput("publish"))
}

func TestPublish_RestoresMediaThatTheServerLost(t *testing.T) {
	session := newPublishedSession(t)
	require.NoError(t, os.RemoveAll(session.server.Config.MediaDirectory))
	require.NoError(t, os.Mkdir(session.server.Config.MediaDirectory, 0o755))
	require.Contains(t, session.requireOutput("list-audio", "--status", "missing"), "en-bar-lesson-1.w1\tmissing\twine\n")

	session.requireOutput("publish")

	assert.Empty(t, session.requireOutput("list-audio", "--status", "missing"))
}

func TestPublish_RepairsATruncatedClip(t *testing.T) {
	session := newPublishedSession(t)
	clipPaths, err := filepath.Glob(filepath.Join(session.server.Config.MediaDirectory, "*.mp3"))
	require.NoError(t, err)
	expected, err := os.ReadFile(clipPaths[0])
	require.NoError(t, err)
	require.NoError(t, os.Truncate(clipPaths[0], 0))

	session.requireOutput("publish")

	actual, err := os.ReadFile(clipPaths[0])
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestPublish_ReportsAllSeedErrorsAndSendsNothing(t *testing.T) {
	session := newEditorSession(t)
	seedtest.ReplaceText(session.files, barLessonFile, "id: w2", "id: w1")
	seedtest.ReplaceText(session.files, "en/screening.yaml", "skill: listening", "skill: hearing")

	_, err := session.runCommand("publish")

	assert.ErrorContains(t, err, barLessonFile+`:22: duplicate id "w1"`)
	assert.ErrorContains(t, err, `en/screening.yaml:3: skill is "hearing"`)
	assert.NotContains(t, session.server.Logs.String(), "/admin/")
}

func TestPublish_ReportsAWrongToken(t *testing.T) {
	session := newEditorSession(t)
	t.Setenv("ADMIN_TOKEN", "wrong")

	_, err := session.runCommand("publish")

	assert.ErrorContains(t, err, "401 unauthorized")
}

func TestPublish_ReportsAnHTMLResponse(t *testing.T) {
	t.Setenv("ADMIN_TOKEN", apptest.AdminToken)
	portal := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write([]byte("<html>")) }))
	defer portal.Close()

	_, err := runCommand(t, "publish", "--server", portal.URL, "--directory", t.TempDir())

	assert.ErrorContains(t, err, "not the JSON of a Gangway server")
}

func TestUpload_MarksTheItemAsRecordedUntilReset(t *testing.T) {
	session := newPublishedSession(t)
	path := filepath.Join(t.TempDir(), "wine.mp3")
	require.NoError(t, os.WriteFile(path, seedtest.NewMP3(1), 0o644))

	session.requireOutput("upload", "en-bar-lesson-1.w1", path)
	assert.Equal(t, "en-bar-lesson-1.w1\trecorded\twine\n", session.requireOutput("list-audio", "--course", "en-bar", "--status", "recorded"))

	session.requireOutput("reset-media", "en-bar-lesson-1.w1", "audio")
	assert.Empty(t, session.requireOutput("list-audio", "--status", "recorded"))
}
