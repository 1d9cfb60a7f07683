package seed

import "strings"

// FindItemLocation returns where the item with an id such as "en-bar-wine.w1" is written.
func (content *Content) FindItemLocation(itemID string) (location Location, isFound bool) {
	for _, course := range content.Courses {
		for _, lesson := range course.Lessons {
			if seedID, isInLesson := strings.CutPrefix(itemID, lesson.ID+"."); isInLesson {
				return lesson.findItemLocation(seedID)
			}
		}
	}
	return Location{}, false
}

func (lesson *Lesson) findItemLocation(seedID string) (location Location, isFound bool) {
	if lesson.InterviewQuestion != nil {
		return lesson.InterviewQuestion.Location, true
	}
	locationsByID := map[string]Location{lesson.Grammar.ID: lesson.Grammar.Location}
	for _, word := range lesson.Words {
		locationsByID[word.ID] = word.Location
	}
	for _, sentence := range lesson.Sentences {
		locationsByID[sentence.ID] = sentence.Location
	}
	for _, exercise := range lesson.Exercises {
		locationsByID[exercise.ID] = exercise.Location
	}
	for _, situation := range lesson.Situations {
		for _, phrase := range situation.Phrases {
			locationsByID[phrase.ID] = phrase.Location
		}
	}
	location, isFound = locationsByID[seedID]
	return location, isFound
}
