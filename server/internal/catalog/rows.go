package catalog

import (
	"cmp"

	"gangway/api"
)

// The migration of the content tables explains their columns.

type courseRow struct {
	ID            string
	StudyLang     api.StudyLang
	Kind          api.CourseKind
	Track         *string
	Position      *string
	Level         *string
	Title         string
	TitleTr       string
	TitleEn       string
	DescriptionTr string
	DescriptionEn string
	ImageURL      *string
	SortOrder     int
	SourceHash    string
	IsRetired     bool
}

func (courseRow) TableName() string { return "courses" }

type lessonRow struct {
	ID         string
	CourseID   string
	SortOrder  int
	FreeTier   bool
	StepCount  int
	PackBytes  int
	Header     api.Lesson `gorm:"serializer:json"`
	GzipBody   []byte
	SourceHash string
	IsRetired  bool
}

func (lessonRow) TableName() string { return "lessons" }

type itemRow struct {
	ID            string
	LessonID      string
	SortOrder     int
	Type          api.ItemType
	TextTarget    string
	ExplanationTr string
	ExplanationEn string
	ImageURL      *string
	AudioURL      *string
	IsRecording   bool
	Source        api.Item   `gorm:"serializer:json"`
	Recording     *recording `gorm:"serializer:json"`
	PictureURL    *string
	Revision      int64
	IsRetired     bool
}

func (itemRow) TableName() string { return "items" }

// recording is an editor's uploaded audio. It applies only while the item still has Text.
type recording struct {
	URL  string `json:"url"`
	Text string `json:"text"`
}

type bankRow struct {
	ID         string
	Questions  []BankQuestion `gorm:"serializer:json"`
	SourceHash string
}

func (bankRow) TableName() string { return "banks" }

// GetAudioText returns the text that the audio of item speaks.
func GetAudioText(item api.Item) string {
	if exercise := item.Exercise; exercise != nil && exercise.AudioText != nil {
		return *exercise.AudioText
	}
	return item.TextTarget
}

// deriveColumns sets the columns that follow from Source and from the uploads.
func (row *itemRow) deriveColumns() {
	source := row.Source
	row.ID, row.LessonID, row.Type = source.ID, source.LessonID, source.Type
	row.TextTarget, row.ExplanationTr, row.ExplanationEn = source.TextTarget, source.ExplanationTr, source.ExplanationEn
	row.ImageURL = cmp.Or(row.PictureURL, source.ImageURL)
	row.AudioURL, row.IsRecording = source.AudioURL, source.IsRecording != nil
	if row.usesUploadedRecording() {
		row.AudioURL, row.IsRecording = &row.Recording.URL, true
	}
}

func (row *itemRow) usesUploadedRecording() bool {
	return row.Source.AudioURL != nil && row.Recording != nil && row.Recording.Text == GetAudioText(row.Source)
}

func (row *itemRow) toAPI() api.Item {
	item := row.Source
	item.ImageURL, item.AudioURL, item.IsRecording = row.ImageURL, row.AudioURL, toOptional(row.IsRecording)
	return item
}
