package seed

import (
	"slices"
	"strings"
)

var lessonCountsByCourseKind = map[string]int{
	KindLifeBoard: 20,
	KindLifeHotel: 20,
	KindPosition:  20,
	KindLevel:     40,
	KindInterview: 10,
}

// CheckCompleteness reports each course, lesson and bank that the full curriculum has and content lacks.
func CheckCompleteness(content *Content) ErrorList {
	courseNames := append([]string{"life-ocean", "life-river", "life-hotel", "interview"}, positions...)
	for _, level := range Levels {
		courseNames = append(courseNames, strings.ToLower(level))
	}
	var errs ErrorList
	for _, language := range Languages {
		for _, name := range courseNames {
			file := CoursePath(language, name)
			if !slices.ContainsFunc(content.Courses, func(course *Course) bool { return course.File == file }) {
				errs.addf(Location{File: file}, "", "the course is not published")
			}
		}
		for _, key := range ListBankKeys(language) {
			if !slices.ContainsFunc(content.Banks, func(bank *Bank) bool { return bank.File == key.Path() }) {
				errs.addf(Location{File: key.Path()}, "", "the bank is not published")
			}
		}
	}
	for _, course := range content.Courses {
		if expected := lessonCountsByCourseKind[course.Kind]; len(course.LessonEntries) < expected {
			errs.addf(course.Location, "lessons", "lessons has %d items; expected %d", len(course.LessonEntries), expected)
		}
	}
	return errs
}
