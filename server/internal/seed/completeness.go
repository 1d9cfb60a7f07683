package seed

import (
	"slices"
	"strings"
)

var lessonCountsByCourseKind = map[string]int{
	KindLifeBoard: 20,
	KindLifeHotel: 20,
	KindPosition:  22,
	KindLevel:     40,
	KindInterview: 12,
	KindStarter:   8,
}

// CheckCompleteness reports each file and lesson that the full curriculum has and content lacks.
func CheckCompleteness(content *Content) ErrorList {
	var errs ErrorList
	publishedFiles := content.ListFiles()
	for _, language := range Languages {
		for _, file := range listCurriculumFiles(language) {
			if !slices.Contains(publishedFiles, file) {
				errs.addf(Location{File: file}, "", "the file is not published")
			}
		}
	}
	for _, course := range content.Courses {
		if expected := lessonCountsByCourseKind[course.Kind]; len(course.LessonEntries) < expected {
			errs.addf(course.Location, "lessons", "lessons has %d items; expected %d", len(course.LessonEntries), expected)
		}
		if course.Kind == KindInterviewQuestions && len(course.Lessons) < minInterviewQuestionCount {
			errs.addf(Location{File: course.Lessons[0].File}, "", "questions has %d items; expected at least %d", len(course.Lessons), minInterviewQuestionCount)
		}
	}
	return errs
}

func listCurriculumFiles(language string) []string {
	files := []string{getInterviewQuestionsPath(language, publishedExtension)}
	for _, name := range slices.Concat([]string{"starter", "life-ocean", "life-river", "life-hotel", "interview"}, Positions, Levels) {
		files = append(files, CoursePath(language, strings.ToLower(name)))
	}
	for _, name := range phrasebookNames {
		files = append(files, getPhrasebookPath(language, name, publishedExtension))
	}
	for _, key := range ListBankKeys(language) {
		files = append(files, key.Path())
	}
	return files
}
