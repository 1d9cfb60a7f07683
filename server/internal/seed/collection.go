package seed

import "path"

// CollectionType describes a collection: seed files without a course.yaml that are published as a
// course, so that access, downloads, cards and recordings work for them as for any lesson.
type CollectionType struct {
	name        string
	directory   string
	kind        string
	titles      map[string]string
	titleTr     string
	order       int
	loadLessons func(l *loader, course *Course, extension string) []*Lesson
}

var collectionTypes = []CollectionType{
	{
		name:        "phrasebook",
		directory:   phrasebookDirectory,
		kind:        KindPhrasebook,
		titles:      map[string]string{English: "Shift phrases", German: "Sätze für die Schicht"},
		titleTr:     "Vardiya ifadeleri",
		order:       100,
		loadLessons: (*loader).loadPhrasebooks,
	},
	{
		name:        "interview-questions",
		directory:   interviewDirectory,
		kind:        KindInterviewQuestions,
		titles:      map[string]string{English: "Interview questions", German: "Fragen im Vorstellungsgespräch"},
		titleTr:     "Mülakat soruları",
		order:       101,
		loadLessons: (*loader).loadInterviewQuestions,
	},
}

// FindCollectionType returns the collection whose course id ends in name.
func FindCollectionType(name string) (collection CollectionType, isKnown bool) {
	for _, collection := range collectionTypes {
		if collection.name == name {
			return collection, true
		}
	}
	return CollectionType{}, false
}

// FilePath returns the path of one of the collection's files within the content directory.
func (collection CollectionType) FilePath(language, fileName string) string {
	return path.Join(language, collection.directory, fileName)
}

// loadCollections returns the collections that have a file with one of extensions.
func (l *loader) loadCollections(extensions []string) []*Course {
	return loadInParallel(collectionTypes, func(collection CollectionType) *Course {
		if course := l.loadCollection(collection, extensions); len(course.Lessons) > 0 {
			return course
		}
		return nil
	})
}

func (l *loader) loadCollection(collection CollectionType, extensions []string) *Course {
	course := &Course{
		Location: Location{File: path.Join(l.language, collection.directory)},
		Kind:     collection.kind,
		Title:    TranslatedText{Text: collection.titles[l.language], Tr: collection.titleTr, En: collection.titles[English]},
		Order:    collection.order,
		Language: l.language,
		Name:     collection.name,
	}
	for _, extension := range extensions {
		for _, lesson := range collection.loadLessons(l, course, extension) {
			lesson.IsDraft = extension == draftExtension
			course.Lessons = append(course.Lessons, lesson)
		}
	}
	return course
}
