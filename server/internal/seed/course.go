package seed

import (
	"path"
	"slices"
)

// Course kinds.
const (
	KindLifeBoard = "life_board"
	KindLifeHotel = "life_hotel"
	KindPosition  = "position"
	KindLevel     = "level"
	KindInterview = "interview"
	KindStarter   = "starter"
	// These two are collections, which have no course.yaml.
	KindPhrasebook         = "phrasebook"
	KindInterviewQuestions = "interview_questions"
)

const freeLessonsPerCourse = 3

// Course is a course.yaml with its lessons, or a collection.
type Course struct {
	Location
	Kind          string         `yaml:"kind"`
	Track         string         `yaml:"track"`
	Position      string         `yaml:"position"`
	Level         string         `yaml:"level"`
	Title         TranslatedText `yaml:"title"`
	Description   Explanation    `yaml:"description"`
	Image         Image          `yaml:"image"`
	Order         int            `yaml:"order"`
	LessonEntries []LessonEntry  `yaml:"lessons"`

	Language string
	// Name is the name of the course's directory.
	Name string
	// Lessons follows the order of LessonEntries. Drafts, when loaded, come last.
	Lessons []*Lesson
}

// LessonEntry is a lesson's name and the position that declares it.
type LessonEntry struct {
	Location
	Name string
}

func containsLesson(entries []LessonEntry, name string) bool {
	return slices.ContainsFunc(entries, func(entry LessonEntry) bool { return entry.Name == name })
}

// ID returns the course's stable identifier, such as "en-restaurant".
func (course *Course) ID() string {
	return course.Language + "-" + course.Name
}

// IsCollection reports whether the course consists of shift phrases or interview questions.
func (course *Course) IsCollection() bool {
	return course.Kind == KindPhrasebook || course.Kind == KindInterviewQuestions
}

// IsFreeLesson reports whether lesson belongs to the course's free tier when it stands at index.
func (course *Course) IsFreeLesson(lesson *Lesson, index int) bool {
	if course.IsCollection() {
		return index == 0 && lesson.Position == ""
	}
	return course.Kind == KindStarter || index < freeLessonsPerCourse
}

// ListLessonFiles returns the paths of the files that hold the course's lessons.
func (course *Course) ListLessonFiles() []string {
	files := make([]string, len(course.Lessons))
	for index, lesson := range course.Lessons {
		files[index] = lesson.File
	}
	return slices.Compact(files)
}

// CoursePath returns the path of a course.yaml within the content directory.
func CoursePath(language, courseName string) string {
	return path.Join(language, courseName, "course.yaml")
}

// LessonPath returns the path of a lesson file within the content directory.
func LessonPath(language, courseName, lessonName string) string {
	return path.Join(language, courseName, "lessons", lessonName+".yaml")
}
