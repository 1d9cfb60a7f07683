package progress

import (
	"slices"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/review"
)

func (b *batch) requestPracticeRows(event api.SyncEvent) {
	if event.ItemID != nil {
		b.requestCard(event)
		b.lessonProgress.requestRow(getLessonID(*event.ItemID))
	}
}

// applyPracticeAnswer also scores an answer about no card or mistake, such as a dictation item.
func (b *batch) applyPracticeAnswer(event api.SyncEvent) *apperror.Error {
	answer := review.Answer{Rating: api.SyncEventRatingForgot, LocalDate: event.LocalDate, IsPractice: true}
	if *event.IsCorrect {
		answer.Rating = api.SyncEventRatingKnew
		b.user.Points += pointsPerExercise
	}
	if event.ItemID == nil {
		return nil
	}
	if card := b.cards.rows[*event.ItemID]; card != nil {
		b.rateCard(card, event.ID, answer)
	} else if *event.IsCorrect {
		b.resolveMistake(event)
	}
	return nil
}

// resolveMistake keeps a mistake that a run made again after the answer.
func (b *batch) resolveMistake(event api.SyncEvent) {
	progress := b.lessonProgress.rows[getLessonID(*event.ItemID)]
	if progress != nil && slices.Contains(progress.MistakeItemIDs, *event.ItemID) && b.newWrite(event).Supersedes(progress.ScoreWrite) {
		progress.removeMistakes(*event.ItemID)
		b.markChanged(&progress.SyncedRow)
	}
}
