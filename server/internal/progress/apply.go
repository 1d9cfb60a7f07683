package progress

import (
	"slices"

	"cloud.google.com/go/civil"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/apperror"
	"gangway/internal/review"
)

const (
	pointsPerExercise = 10
	pointsPerLesson   = 50
	pointsPerReview   = 20
)

// applyEvents changes the loaded rows. It does no I/O.
func (b *batch) applyEvents() {
	for _, itemID := range b.editedItemIDs {
		b.markTextChanged(b.rows.Cards[itemID])
	}
	for _, event := range b.events {
		if b.rows.IsEventApplied[event.ID] {
			continue
		}
		if rejection := b.applyEvent(event); rejection != nil {
			b.rejectedEvents = append(b.rejectedEvents, api.RejectedEvent{ID: event.ID, Code: rejection.Code})
			continue
		}
		b.rows.IsEventApplied[event.ID] = true
		b.acceptedEventIDs = append(b.acceptedEventIDs, event.ID)
	}
}

// applyEvent changes nothing if it returns a rejection.
func (b *batch) applyEvent(event api.SyncEvent) (rejection *apperror.Error) {
	switch event.Type {
	case api.SyncEventTypeLessonStep, api.SyncEventTypeLessonFinished:
		return b.applyLessonEvent(event)
	case api.SyncEventTypeCardReviewed:
		return b.reviewCard(event)
	case api.SyncEventTypeFavoriteChanged:
		return b.changeFavorite(event)
	case api.SyncEventTypeReviewFinished:
		b.finishReview(event)
	case api.SyncEventTypeSettingsChanged:
		b.user.ApplySettings(*event.Settings, event.OccurredAt)
		b.hasChangedSettings = true
	case api.SyncEventTypePhraseSaved:
		b.savePhrase(event)
	case api.SyncEventTypePhraseDeleted:
		b.deletePhrase(event)
	}
	return nil
}

func (b *batch) applyLessonEvent(event api.SyncEvent) *apperror.Error {
	lesson := b.lessons[*event.LessonID]
	if lesson == nil {
		return apperror.ErrNotFound
	}
	// The event can arrive months after the lesson, when the plan or the free courses have changed.
	if !lesson.FreeTier && !b.user.HasEverHadPlan() {
		return access.ErrPlanRequired
	}
	progress := b.rows.LessonProgress[*event.LessonID]
	if progress == nil {
		progress = &lessonProgress{LessonID: *event.LessonID}
		b.rows.LessonProgress[*event.LessonID] = progress
	}
	if event.Type == api.SyncEventTypeLessonFinished {
		b.finishLesson(event, lesson, progress)
	} else {
		b.saveLessonStep(event, lesson, progress)
	}
	return nil
}

func (b *batch) saveLessonStep(event api.SyncEvent, lesson *lessonOutline, progress *lessonProgress) {
	if event.OccurredAt.Before(progress.UpdatedAt) {
		return
	}
	progress.StepIndex = min(*event.StepIndex, lesson.StepCount)
	progress.CorrectItemIDs = lesson.filterExerciseIDs(event.CorrectItemIds)
	progress.RetryItemIDs = lesson.filterExerciseIDs(event.RetryItemIds)
	progress.UpdatedAt = event.OccurredAt
	b.markChanged(&progress.versioned)
}

func (b *batch) finishLesson(event api.SyncEvent, lesson *lessonOutline, progress *lessonProgress) {
	score := len(lesson.filterExerciseIDs(event.CorrectItemIds))
	if !event.OccurredAt.Before(progress.UpdatedAt) {
		progress.StepIndex, progress.CorrectItemIDs, progress.RetryItemIDs = 0, []string{}, []string{}
		progress.UpdatedAt = event.OccurredAt
	}
	if progress.ScoredAt == nil || !event.OccurredAt.Before(*progress.ScoredAt) {
		progress.Score, progress.ScoredAt = score, &event.OccurredAt
	}
	if progress.CompletedAt == nil || event.OccurredAt.Before(*progress.CompletedAt) {
		progress.CompletedAt = &event.OccurredAt
	}
	b.markChanged(&progress.versioned)

	b.user.Points += pointsPerLesson + score*pointsPerExercise
	b.addStudyDate(event.LocalDate)
	for _, item := range lesson.CardItems {
		if b.rows.Cards[item.ID] == nil {
			b.addCard(event, item.ID, lesson.StudyLang)
			b.addedItems[item.ID] = item
		}
	}
}

func (b *batch) addCard(event api.SyncEvent, itemID string, studyLang api.StudyLang) {
	added := &card{ItemID: itemID, StudyLang: studyLang, Schedule: review.NewSchedule(event.LocalDate), AddedAt: event.OccurredAt, isNew: true}
	b.rows.Cards[itemID] = added
	b.markTextChanged(added)
}

func (b *batch) reviewCard(event api.SyncEvent) *apperror.Error {
	card := b.rows.Cards[*event.ItemID]
	if card == nil {
		return apperror.ErrNotFound
	}
	if schedule := card.Answer(*event.Rating, event.LocalDate); schedule != card.Schedule {
		card.Schedule = schedule
		b.markChanged(&card.versioned)
	}
	return nil
}

func (b *batch) finishReview(event api.SyncEvent) {
	if *event.AnsweredCount > 0 {
		b.user.Points += pointsPerReview
		b.addStudyDate(event.LocalDate)
	}
}

func (b *batch) addStudyDate(date civil.Date) {
	isAdded := slices.ContainsFunc(b.addedStudyDates, func(row *studyDate) bool { return row.Date == date })
	if isAdded || b.user.Streak.Contains(date) {
		return
	}
	row := &studyDate{Date: date}
	b.addedStudyDates = append(b.addedStudyDates, row)
	b.markChanged(&row.versioned)
}

func (b *batch) markChanged(row *versioned) {
	b.user.Revision++
	row.Revision = b.user.Revision
}

func (b *batch) markTextChanged(card *card) {
	b.markChanged(&card.versioned)
	card.TextRevision = card.Revision
}
