package catalog

import (
	"cmp"
	"slices"
	"strings"

	"gangway/api"
	"gangway/internal/media"
	"gangway/internal/seed"
)

const freeLessonsPerCourse = 3

// MediaNames maps a seed.Asset's Path to the name of its file in the media store.
type MediaNames map[string]string

// getURL returns nil for the empty path, which is no asset.
func (names MediaNames) getURL(assetPath string) *string {
	if assetPath == "" {
		return nil
	}
	return new(media.URLPrefix + names[assetPath])
}

// courseSource is a course as its seed files define it, before editors' uploads apply.
type courseSource struct {
	row          courseRow
	lessons      []api.Lesson
	lessonHashes map[string]string
}

// ComputeCourseManifest returns the hashes that the server reports once it has imported course.
func ComputeCourseManifest(course *seed.Course, names MediaNames) api.CourseManifest {
	source := convertCourse(course, names)
	manifest := api.CourseManifest{SourceHash: source.row.SourceHash, Lessons: source.lessonHashes}
	for _, lesson := range source.lessons {
		manifest.LessonOrder = append(manifest.LessonOrder, lesson.ID)
	}
	return manifest
}

// ComputeLessonHash returns the source hash that lesson has at index in its course.
func ComputeLessonHash(courseID string, index int, lesson *seed.Lesson, names MediaNames) string {
	return computeShortHash(encodeJSON(convertLesson(courseID, index, lesson, names)))
}

// IsFreeLesson reports whether the lesson at index in a course belongs to the free tier.
func IsFreeLesson(index int) bool {
	return index < freeLessonsPerCourse
}

func convertCourse(course *seed.Course, names MediaNames) courseSource {
	source := courseSource{
		lessonHashes: map[string]string{},
		row: courseRow{
			ID:            course.ID(),
			StudyLang:     api.StudyLang(course.Language),
			Kind:          api.CourseKind(course.Kind),
			Track:         toOptional(course.Track),
			Position:      toOptional(course.Position),
			Level:         toOptional(course.Level),
			Title:         course.Title.Text,
			TitleTr:       course.Title.Tr,
			TitleEn:       cmp.Or(course.Title.En, course.Title.Text),
			DescriptionTr: course.Description.Tr,
			DescriptionEn: course.Description.En,
			ImageURL:      names.getURL(course.Image.Path()),
			SortOrder:     course.Order,
		},
	}
	for index, seedLesson := range course.Lessons {
		lesson := convertLesson(course.ID(), index, seedLesson, names)
		source.lessons = append(source.lessons, lesson)
		source.lessonHashes[lesson.ID] = computeShortHash(encodeJSON(lesson))
	}
	source.row.SourceHash = computeShortHash(encodeJSON([]any{source.row, source.lessonHashes}))
	return source
}

func convertLesson(courseID string, index int, source *seed.Lesson, names MediaNames) api.Lesson {
	lesson := api.Lesson{
		ID:            source.ID,
		CourseID:      courseID,
		Order:         index + 1,
		FreeTier:      IsFreeLesson(index),
		Title:         source.Title.Text,
		TitleTr:       source.Title.Tr,
		TitleEn:       cmp.Or(source.Title.En, source.Title.Text),
		ObjectiveTr:   source.Objective.Tr,
		ObjectiveEn:   source.Objective.En,
		ExerciseCount: len(source.Exercises),
	}
	lesson.Roles.Learner = convertTranslatedText(source.Roles.Learner.Title())
	lesson.Roles.Partner = convertTranslatedText(source.Roles.Partner.Title())
	addItem := func(localID string, item api.Item) {
		item.ID, item.LessonID = lesson.ID+"."+localID, lesson.ID
		lesson.Items = append(lesson.Items, item)
	}
	for _, word := range source.Words {
		addItem(word.ID, convertWord(word, names))
	}
	for _, sentence := range source.Sentences {
		addItem(sentence.ID, convertSentence(sentence, names))
	}
	addItem(source.Grammar.ID, convertGrammar(source.Grammar))
	for _, exercise := range source.Exercises {
		addItem(exercise.ID, convertExercise(exercise, names))
	}
	lesson.StepCount = len(lesson.Items)
	return lesson
}

func convertWord(word seed.Word, names MediaNames) api.Item {
	return api.Item{
		Type:          api.ItemTypeWord,
		TextTarget:    word.Text,
		ExplanationTr: word.Tr,
		ExplanationEn: word.En,
		Plural:        toOptional(word.Plural),
		Forms:         toOptional(word.Forms),
		Note:          convertExplanation(word.Note),
		ImageURL:      names.getURL(word.Image.Path()),
		AudioURL:      names.getURL(word.Clip.Path),
	}
}

func convertSentence(sentence seed.Sentence, names MediaNames) api.Item {
	return api.Item{
		Type:          api.ItemTypeSentence,
		TextTarget:    sentence.Text,
		ExplanationTr: sentence.Tr,
		ExplanationEn: sentence.En,
		Speaker:       new(api.ItemSpeaker(sentence.Speaker)),
		Note:          convertExplanation(sentence.Note),
		AudioURL:      names.getURL(sentence.Clip.Path),
	}
}

func convertGrammar(grammar seed.Grammar) api.Item {
	examples := make([]api.LocalizedText, len(grammar.Examples))
	for index, example := range grammar.Examples {
		examples[index] = convertTranslatedText(example)
	}
	return api.Item{
		Type:          api.ItemTypeGrammar,
		TextTarget:    grammar.Title.Text,
		ExplanationTr: grammar.Tr,
		ExplanationEn: grammar.En,
		Grammar:       &api.Grammar{Title: convertTranslatedText(grammar.Title), Examples: examples},
	}
}

func convertExercise(source seed.Exercise, names MediaNames) api.Item {
	exercise := &api.Exercise{
		Format:      api.ExerciseFormat(source.Format),
		Answer:      source.Answer,
		Options:     []string{},
		AudioText:   toOptional(source.AudioText),
		Instruction: convertExplanation(source.Instruction),
	}
	if source.Format == seed.FormatWordOrder {
		exercise.Options = strings.Fields(source.Answer)
	} else if source.Format != seed.FormatFillIn {
		exercise.Options = append([]string{source.Answer}, source.Distractors...)
	}
	slices.Sort(exercise.Options)
	if len(source.AcceptedAnswers) > 0 {
		exercise.AcceptedAnswers = &source.AcceptedAnswers
	}
	return api.Item{
		Type:          api.ItemTypeExercise,
		TextTarget:    source.Prompt,
		ExplanationTr: source.Tr,
		ExplanationEn: source.En,
		AudioURL:      names.getURL(source.Clip.Path),
		Exercise:      exercise,
	}
}

func convertTranslatedText(text seed.TranslatedText) api.LocalizedText {
	return api.LocalizedText{Text: &text.Text, Tr: &text.Tr, En: toOptional(text.En)}
}

func convertExplanation(explanation *seed.Explanation) *api.LocalizedText {
	if explanation == nil {
		return nil
	}
	return &api.LocalizedText{Tr: &explanation.Tr, En: toOptional(explanation.En)}
}

// toOptional returns nil for the zero value.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
