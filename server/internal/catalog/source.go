package catalog

import (
	"cmp"

	"gangway/api"
	"gangway/internal/media"
	"gangway/internal/seed"
)

// MediaNames maps a seed.Asset's Path to the name of its file in the media store.
type MediaNames map[string]string

// getURL returns nil for the empty path, which is no asset.
func (names MediaNames) getURL(assetPath string) *string {
	if assetPath == "" {
		return nil
	}
	return new(media.URLPrefix + names[assetPath])
}

func (names MediaNames) addAudio(clip seed.Clip, item api.Item) api.Item {
	item.AudioURL, item.IsRecording = names.getURL(clip.Path()), toOptional(clip.HasRecording)
	return item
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
func ComputeLessonHash(course *seed.Course, index int, lesson *seed.Lesson, names MediaNames) string {
	return computeShortHash(encodeJSON(convertLesson(course, index, lesson, names)))
}

// ListSourceItems returns the items of course as its seed files define them.
func ListSourceItems(course *seed.Course, names MediaNames) []api.Item {
	var items []api.Item
	for _, lesson := range convertCourse(course, names).lessons {
		items = append(items, lesson.Items...)
	}
	return items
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
			TitleEn:       getEnglishText(course.Title),
			DescriptionTr: course.Description.Tr,
			DescriptionEn: course.Description.En,
			ImageURL:      names.getURL(course.Image.Path()),
			SortOrder:     course.Order,
		},
	}
	for index, seedLesson := range course.Lessons {
		lesson := convertLesson(course, index, seedLesson, names)
		source.lessons = append(source.lessons, lesson)
		source.lessonHashes[lesson.ID] = computeShortHash(encodeJSON(lesson))
	}
	source.row.SourceHash = computeShortHash(encodeJSON([]any{source.row, source.lessonHashes}))
	return source
}

func convertLesson(course *seed.Course, index int, source *seed.Lesson, names MediaNames) api.Lesson {
	lesson := api.Lesson{
		ID:            source.ID,
		CourseID:      course.ID(),
		Order:         index + 1,
		FreeTier:      course.IsFreeLesson(source, index),
		Position:      toOptional(api.Position(source.Position)),
		Track:         toOptional(api.Track(source.Track)),
		Topic:         toOptional(api.LessonTopic(source.Topic)),
		Title:         source.Title.Text,
		TitleTr:       source.Title.Tr,
		TitleEn:       getEnglishText(source.Title),
		ObjectiveTr:   source.Objective.Tr,
		ObjectiveEn:   source.Objective.En,
		ExerciseCount: len(source.Exercises),
	}
	lesson.Roles.Learner = convertTranslatedText(source.Roles.Learner.Title())
	lesson.Roles.Partner = convertTranslatedText(source.Roles.Partner.Title())
	for _, item := range convertItems(source, names) {
		item.ID, item.LessonID = lesson.ID+"."+item.ID, lesson.ID
		lesson.Items = append(lesson.Items, item)
	}
	lesson.StepCount = len(lesson.Items)
	return lesson
}

func convertTranslatedText(text seed.TranslatedText) api.LocalizedText {
	return api.LocalizedText{Text: &text.Text, Tr: &text.Tr, En: toOptional(text.En)}
}

func convertTranslatedTexts(texts []seed.TranslatedText) []api.LocalizedText {
	converted := make([]api.LocalizedText, len(texts))
	for index, text := range texts {
		converted[index] = convertTranslatedText(text)
	}
	return converted
}

func getEnglishText(text seed.TranslatedText) string {
	return cmp.Or(text.En, text.Text)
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
