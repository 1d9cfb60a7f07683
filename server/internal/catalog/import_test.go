package catalog_test

import (
	"encoding/json"
	"log/slog"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/catalog"
	"gangway/internal/database/databasetest"
	"gangway/internal/media"
	"gangway/internal/publish"
	"gangway/internal/seed/seedtest"
)

const (
	courseFile = "en/bar/course.yaml"
	lessonFile = "en/bar/lessons/lesson-1.yaml"
	lessonID   = "en-bar-lesson-1"
)

// fixture is a catalog that has imported the course en-bar from files.
type fixture struct {
	t              *testing.T
	db             *gorm.DB
	service        *catalog.Service
	files          fstest.MapFS
	mediaDirectory string
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	mediaDirectory := t.TempDir()
	store, err := media.NewStore(mediaDirectory, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	f := &fixture{t: t, db: databasetest.New(t), files: seedtest.NewSubsetFS("en/bar"), mediaDirectory: mediaDirectory}
	f.service = catalog.NewService(f.db, store)
	require.NoError(t, f.importFiles())
	return f
}

// importFiles uses a second service, as another server instance would, so that every test also
// shows that f.service does not answer from a stale cache.
func (f *fixture) importFiles() error {
	seedtest.AddMedia(f.files)
	return publish.ImportDirectory(f.t.Context(), catalog.NewService(f.db, f.service.Media), f.files)
}

func (f *fixture) importEdit(file, oldText, newText string) {
	seedtest.ReplaceText(f.files, file, oldText, newText)
	require.NoError(f.t, f.importFiles())
}

func (f *fixture) getRevision() (revision int64) {
	require.NoError(f.t, f.db.Raw("SELECT revision FROM content_revision").Scan(&revision).Error)
	return revision
}

func (f *fixture) getLesson(id string) (lesson api.Lesson) {
	stored, err := f.service.GetLesson(f.t.Context(), f.getRevision(), id)
	require.NoError(f.t, err)
	body, err := stored.Body.Decompress()
	require.NoError(f.t, err)
	require.NoError(f.t, json.Unmarshal(body, &lesson))
	return lesson
}

func (f *fixture) listItemIDs(condition string, arguments ...any) (ids []string) {
	require.NoError(f.t, f.db.Table("items").Where(condition, arguments...).Order("id").Pluck("id", &ids).Error)
	return ids
}

// uploadWordMedia returns the URL of the upload for the lesson's first word.
func (f *fixture) uploadWordMedia(data []byte) *string {
	return new(media.URLPrefix + f.uploadMedia(lessonID+".w1", data).Name)
}

func TestImportCourse_ChangesOnlyTheVersionOfAnEditedLesson(t *testing.T) {
	f := newFixture(t)
	edited, unedited := f.getLesson(lessonID), f.getLesson("en-bar-lesson-2")

	f.importEdit(lessonFile, "tr: şarap", "tr: kırmızı şarap")

	assert.Equal(t, "kırmızı şarap", f.getLesson(lessonID).Items[0].ExplanationTr)
	assert.NotEqual(t, edited.Version, f.getLesson(lessonID).Version)
	assert.Equal(t, unedited, f.getLesson("en-bar-lesson-2"))
}

func TestImportCourse_GivesOnlyTheEditedItemANewRevision(t *testing.T) {
	f := newFixture(t)

	f.importEdit(lessonFile, "text: wine", "text: red wine")

	assert.Equal(t, []string{lessonID + ".w1"}, f.listItemIDs("revision = ?", f.getRevision()))
}

func TestImportCourse_DerivesOrderAndFreeTierFromTheList(t *testing.T) {
	f := newFixture(t)

	f.importEdit(courseFile, "lesson-3\n  - lesson-4", "lesson-4\n  - lesson-3")

	assert.Equal(t, 3, f.getLesson("en-bar-lesson-4").Order)
	assert.True(t, f.getLesson("en-bar-lesson-4").FreeTier)
	assert.False(t, f.getLesson("en-bar-lesson-3").FreeTier)
}

func TestImportCourse_RetiresARemovedLessonAndKeepsItsItems(t *testing.T) {
	f := newFixture(t)

	f.importEdit(courseFile, "  - lesson-1\n", "")

	_, err := f.service.GetLesson(t.Context(), f.getRevision(), lessonID)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
	assert.Len(t, f.listItemIDs("lesson_id = ?", lessonID), 9)
}

func TestImportCourse_RetiresARemovedItem(t *testing.T) {
	f := newFixture(t)

	f.importEdit(lessonFile, "id: w2", "id: w3")

	assert.Equal(t, lessonID+".w3", f.getLesson(lessonID).Items[1].ID)
	assert.Equal(t, []string{lessonID + ".w2"}, f.listItemIDs("is_retired"))
}

func TestImportCourse_RestoresARetiredCourse(t *testing.T) {
	f := newFixture(t)
	expected := f.getLesson(lessonID)
	require.NoError(t, f.service.RetireCourse(t.Context(), "en-bar"))

	require.NoError(t, f.importFiles())

	assert.Equal(t, expected, f.getLesson(lessonID))
}

func TestImportCourse_ChangesNothingWhenItsLastWriteFails(t *testing.T) {
	f := newFixture(t)
	expected, err := f.service.GetManifest(t.Context())
	require.NoError(t, err)
	require.NoError(t, f.db.Exec("ALTER TABLE items ADD CONSTRAINT injected_fault CHECK (text_target <> 'red wine')").Error)
	seedtest.ReplaceText(f.files, lessonFile, "text: wine", "text: red wine")

	require.ErrorContains(t, f.importFiles(), "injected_fault")

	actual, err := f.service.GetManifest(t.Context())
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestImportCourse_RefusesALessonIDOfAnotherCourse(t *testing.T) {
	f := newFixture(t)
	header, _, _ := strings.Cut(string(f.files[courseFile].Data), "lessons:")
	f.files["en/bar-lesson/course.yaml"] = &fstest.MapFile{Data: []byte(header + "lessons: [1]")}
	f.files["en/bar-lesson/lessons/1.yaml"] = f.files[lessonFile]

	assert.ErrorContains(t, f.importFiles(), "lesson id en-bar-lesson-1 already belongs to course en-bar")
}

func TestImportCourse_KeepsARecordingOfTheSameText(t *testing.T) {
	f := newFixture(t)
	expected := f.uploadWordMedia(seedtest.NewMP3(1))

	f.importEdit(lessonFile, "tr: şarap", "tr: kırmızı şarap")

	assert.Equal(t, expected, f.getLesson(lessonID).Items[0].AudioURL)
}

func TestImportCourse_StopsUsingARecordingOfAnotherText(t *testing.T) {
	f := newFixture(t)
	recordingURL := f.uploadWordMedia(seedtest.NewMP3(1))

	f.importEdit(lessonFile, "text: wine", "text: red wine")

	actual := f.getLesson(lessonID).Items[0]
	assert.NotEqual(t, recordingURL, actual.AudioURL)
	assert.Nil(t, actual.IsRecording)
}

func TestImportCourse_KeepsAnUploadedPicture(t *testing.T) {
	f := newFixture(t)
	expected := f.uploadWordMedia([]byte("\x89PNG\r\n\x1a\n"))

	f.importEdit(lessonFile, "text: wine", "text: red wine")

	assert.Equal(t, expected, f.getLesson(lessonID).Items[0].ImageURL)
}

func TestGetCourseList_HasThePathKeysOfALesson(t *testing.T) {
	f := newFixture(t)
	f.importEdit(lessonFile, "roles:", "position: bar\ntrack: river\ntopic: safety\nroles:")

	list, err := f.service.GetCourseList(t.Context(), f.getRevision(), api.StudyLangEn, true)

	require.NoError(t, err)
	body, err := list.Body.Decompress()
	require.NoError(t, err)
	var actual struct {
		Courses []struct{ Lessons []map[string]any }
	}
	require.NoError(t, json.Unmarshal(body, &actual))
	assert.Subset(t, actual.Courses[0].Lessons[0], map[string]any{"position": "bar", "track": "river", "topic": "safety"})
}
