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
)

// Course is a course.yaml with its lessons.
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

// CoursePath returns the path of a course.yaml within the content directory.
func CoursePath(language, courseName string) string {
	return path.Join(language, courseName, "course.yaml")
}

// LessonPath returns the path of a lesson file within the content directory.
func LessonPath(language, courseName, lessonName string) string {
	return path.Join(language, courseName, "lessons", lessonName+".yaml")
}
