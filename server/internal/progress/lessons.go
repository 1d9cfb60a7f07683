package progress

import (
	"slices"
	"time"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/conflict"
)

const (
	pointsPerExercise = 10
	pointsPerLesson   = 50
)

type lessonProgress struct {
	SyncedRow
	LessonID    string `gorm:"primaryKey"`
	CompletedAt *time.Time

	// The unfinished run.
	StepIndex      int
	CorrectItemIDs []string       `gorm:"serializer:json"`
	RetryItemIDs   []string       `gorm:"serializer:json"`
	RunWrite       conflict.Stamp `gorm:"serializer:json"`

	// The result of the newest finished run.
	Score          int
	MistakeItemIDs []string       `gorm:"serializer:json"`
	ScoreWrite     conflict.Stamp `gorm:"serializer:json"`
}

func (*lessonProgress) TableName() string { return "lesson_progress" }

func (p *lessonProgress) getKey() string { return p.LessonID }

func (p *lessonProgress) toAPI() api.LessonProgress {
	result := api.LessonProgress{
		LessonID:       p.LessonID,
		Status:         api.LessonProgressStatusInProgress,
		CompletedAt:    p.CompletedAt,
		StepIndex:      p.StepIndex,
		CorrectItemIds: p.CorrectItemIDs,
		RetryItemIds:   p.RetryItemIDs,
		UpdatedAt:      p.RunWrite.OccurredAt,
		Score:          p.Score,
		MistakeItemIds: p.MistakeItemIDs,
	}
	if p.CompletedAt != nil {
		result.Status, result.ScoredAt = api.LessonProgressStatusDone, &p.ScoreWrite.OccurredAt
	}
	return result
}

func (p *lessonProgress) removeMistakes(itemIDs ...string) {
	p.MistakeItemIDs = slices.DeleteFunc(p.MistakeItemIDs, func(itemID string) bool { return slices.Contains(itemIDs, itemID) })
}

func (b *batch) requestLessonProgress(event api.SyncEvent) {
	b.lessonProgress.requestRow(*event.LessonID)
}

func (b *batch) requestFinishedLessonRows(event api.SyncEvent) {
	b.requestLessonProgress(event)
	b.requestStudyDate(event)
	if lesson := b.lessons.outlines[*event.LessonID]; lesson != nil {
		for _, itemID := range lesson.cardItemIDs {
			b.cards.requestRow(itemID)
		}
	}
}

func (b *batch) saveLessonStep(event api.SyncEvent) *apperror.Error {
	lesson := b.lessons.outlines[*event.LessonID]
	if rejection := b.checkAccess(lesson); rejection != nil {
		return rejection
	}
	progress, write := b.getOrAddLessonProgress(*event.LessonID), b.newWrite(event)
	if write.Supersedes(progress.RunWrite) {
		progress.StepIndex = min(*event.StepIndex, lesson.stepCount)
		progress.CorrectItemIDs = lesson.filterExerciseIDs(event.CorrectItemIds)
		progress.RetryItemIDs = lesson.filterExerciseIDs(event.RetryItemIds)
		progress.RunWrite = write.Stamp
		b.markChanged(&progress.SyncedRow)
	}
	return nil
}

func (b *batch) finishLesson(event api.SyncEvent) *apperror.Error {
	lesson := b.lessons.outlines[*event.LessonID]
	if rejection := b.checkAccess(lesson); rejection != nil {
		return rejection
	}
	correctIDs, missedIDs := lesson.filterExerciseIDs(event.CorrectItemIds), lesson.filterExerciseIDs(event.MissedItemIds)
	score := len(correctIDs)
	if event.Score != nil {
		score = min(*event.Score, len(lesson.exerciseIDs))
	}

	progress, write := b.getOrAddLessonProgress(*event.LessonID), b.newWrite(event)
	if write.Supersedes(progress.RunWrite) {
		progress.StepIndex, progress.CorrectItemIDs, progress.RetryItemIDs = 0, []string{}, []string{}
		progress.RunWrite = write.Stamp
	}
	if write.Supersedes(progress.ScoreWrite) {
		progress.removeMistakes(slices.Concat(correctIDs, missedIDs)...)
		progress.MistakeItemIDs = append(progress.MistakeItemIDs, missedIDs...)
		progress.removeMistakes(lesson.retiredExerciseIDs...)
		progress.Score, progress.ScoreWrite = score, write.Stamp
	}
	if progress.CompletedAt == nil || write.OccurredAt.Before(*progress.CompletedAt) {
		progress.CompletedAt = &write.OccurredAt
	}
	b.markChanged(&progress.SyncedRow)

	b.user.Points += pointsPerLesson + score*pointsPerExercise
	b.addStudyDate(event)
	for _, itemID := range lesson.cardItemIDs {
		b.addCard(event, itemID, lesson.studyLang)
	}
	return nil
}

func (b *batch) getOrAddLessonProgress(lessonID string) *lessonProgress {
	if b.lessonProgress.rows[lessonID] == nil {
		b.lessonProgress.rows[lessonID] = &lessonProgress{LessonID: lessonID, MistakeItemIDs: []string{}}
	}
	return b.lessonProgress.rows[lessonID]
}
