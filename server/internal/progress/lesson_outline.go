package progress

import (
	"slices"

	"gangway/api"
)

// These three models read the columns of package catalog's tables that an outline needs.

type course struct {
	ID        string
	StudyLang api.StudyLang
	Kind      api.CourseKind
}

type lesson struct {
	ID          string
	CourseID    string
	Course      course
	WasFreeTier bool
	IsRetired   bool
	StepCount   int
	Items       []item
}

type item struct {
	ID          string
	LessonID    string
	Source      api.Item `gorm:"serializer:json"`
	ImageURL    *string
	AudioURL    *string
	IsRecording bool
	IsRetired   bool
}

// lessonOutline is what a sync needs to know of a lesson. Retired lessons and items count, since a
// device can have played them offline.
type lessonOutline struct {
	studyLang           api.StudyLang
	wasEverFree         bool
	isInterviewQuestion bool
	stepCount           int
	exerciseIDs         []string
	// retiredExerciseIDs lists those of exerciseIDs that no device can download any more.
	retiredExerciseIDs []string
	// cardItemIDs lists the words and sentences that are not retired.
	cardItemIDs []string
	// contents holds every word and sentence, by item id.
	contents map[string]api.ItemContent
}

func newLessonOutline(source lesson) *lessonOutline {
	outline := &lessonOutline{
		studyLang:           source.Course.StudyLang,
		wasEverFree:         source.WasFreeTier && source.Course.Kind != api.CourseKindInterview,
		isInterviewQuestion: source.Course.Kind == api.CourseKindInterviewQuestions,
		stepCount:           source.StepCount,
		contents:            map[string]api.ItemContent{},
	}
	for _, item := range source.Items {
		switch item.Source.Type {
		case api.ItemTypeExercise:
			outline.exerciseIDs = append(outline.exerciseIDs, item.ID)
			if item.IsRetired || source.IsRetired {
				outline.retiredExerciseIDs = append(outline.retiredExerciseIDs, item.ID)
			}
		case api.ItemTypeWord, api.ItemTypeSentence:
			outline.addCardItem(item)
		default:
		}
	}
	return outline
}

func (l *lessonOutline) addCardItem(added item) {
	content := api.ItemContent{
		TextTarget:    new(added.Source.TextTarget),
		ExplanationTr: new(added.Source.ExplanationTr),
		ExplanationEn: new(added.Source.ExplanationEn),
		ImageURL:      added.ImageURL,
		AudioURL:      added.AudioURL,
		IsRecording:   new(added.IsRecording),
		Speaker:       added.Source.Speaker,
		Plural:        added.Source.Plural,
	}
	if !added.IsRetired {
		content.ReplyToItemID = l.findAnsweredLine(content.Speaker)
		l.cardItemIDs = append(l.cardItemIDs, added.ID)
	}
	l.contents[added.ID] = content
}

// findAnsweredLine returns the id of the last item so far, if it is a line that speaker does not say.
func (l *lessonOutline) findAnsweredLine(speaker *api.ItemSpeaker) *string {
	if speaker == nil || len(l.cardItemIDs) == 0 {
		return nil
	}
	itemID := l.cardItemIDs[len(l.cardItemIDs)-1]
	if previous := l.contents[itemID].Speaker; previous == nil || *previous == *speaker {
		return nil
	}
	return &itemID
}

// filterExerciseIDs returns the distinct ids that name one of the lesson's exercises, in order.
func (l *lessonOutline) filterExerciseIDs(itemIDs *[]string) []string {
	result := []string{}
	if itemIDs == nil {
		return result
	}
	for _, itemID := range *itemIDs {
		if slices.Contains(l.exerciseIDs, itemID) && !slices.Contains(result, itemID) {
			result = append(result, itemID)
		}
	}
	return result
}
