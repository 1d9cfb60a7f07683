package progress

import (
	"time"

	"cloud.google.com/go/civil"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/review"
)

const pointsPerReview = 20

type card struct {
	SyncedRow
	review.Schedule
	ItemID    string `gorm:"primaryKey"`
	StudyLang api.StudyLang
	AddedAt   time.Time
	// A device whose cursor is below TextRevision lacks the item's current content.
	TextRevision int64
	LastRating   *rating `gorm:"serializer:json"`
}

// rating is what undoing an answer needs.
type rating struct {
	EventID          string          `json:"eventId"`
	PreviousSchedule review.Schedule `json:"previousSchedule"`
}

func (*card) TableName() string { return "review_cards" }

func (c *card) getKey() string { return c.ItemID }

func (c *card) toAPI(content api.ItemContent) api.ReviewCard {
	return api.ReviewCard{
		ItemID:           c.ItemID,
		StudyLang:        c.StudyLang,
		AddedAt:          c.AddedAt,
		IntervalDays:     c.IntervalDays,
		Ease:             float64(c.EaseTenths) / 10,
		DueDate:          c.DueDate,
		Lapses:           c.Lapses,
		ReviewCount:      c.ReviewCount,
		LastReviewDate:   c.LastReviewDate,
		LastPracticeDate: c.LastPracticeDate,
		TextTarget:       content.TextTarget,
		ExplanationTr:    content.ExplanationTr,
		ExplanationEn:    content.ExplanationEn,
		ImageURL:         content.ImageURL,
		AudioURL:         content.AudioURL,
		IsRecording:      content.IsRecording,
		Speaker:          content.Speaker,
		Plural:           content.Plural,
		ReplyToItemID:    content.ReplyToItemID,
	}
}

func (b *batch) requestCard(event api.SyncEvent) {
	b.cards.requestRow(*event.ItemID)
}

// addCard keeps an existing card, unless it is unanswered and event, arriving late, makes it due sooner.
func (b *batch) addCard(event api.SyncEvent, itemID string, studyLang api.StudyLang) {
	added := &card{ItemID: itemID, StudyLang: studyLang, Schedule: review.NewSchedule(event.LocalDate), AddedAt: event.OccurredAt.UTC()}
	if stored := b.cards.rows[itemID]; stored == nil || (stored.ReviewCount == 0 && added.DueDate.Before(stored.DueDate)) {
		b.cards.rows[itemID] = added
		b.markTextChanged(added)
	}
}

func (b *batch) markTextChanged(card *card) {
	b.markChanged(&card.SyncedRow)
	card.TextRevision = card.Revision
}

func (b *batch) addItemCard(event api.SyncEvent) *apperror.Error {
	lesson := b.lessons.findLessonOfItem(*event.ItemID)
	if rejection := b.checkAccess(lesson); rejection != nil {
		return rejection
	}
	b.addCard(event, *event.ItemID, lesson.studyLang)
	return nil
}

func (b *batch) reviewCard(event api.SyncEvent) *apperror.Error {
	card := b.cards.rows[*event.ItemID]
	if card == nil {
		return apperror.ErrNotFound
	}
	b.rateCard(card, event.ID, review.Answer{Rating: *event.Rating, LocalDate: event.LocalDate})
	b.addToDailyReview(event.LocalDate, 1)
	return nil
}

func (b *batch) rateCard(card *card, eventID string, answer review.Answer) {
	if schedule := card.ApplyAnswer(answer); schedule != card.Schedule {
		card.LastRating = &rating{EventID: eventID, PreviousSchedule: card.Schedule}
		card.Schedule = schedule
		b.markChanged(&card.SyncedRow)
	}
}

func (b *batch) undoRating(event api.SyncEvent) *apperror.Error {
	card := b.cards.rows[*event.ItemID]
	if card == nil || card.LastRating == nil || card.LastRating.EventID != *event.ReviewEventID {
		return nil
	}
	previous := card.LastRating.PreviousSchedule
	if date := card.LastReviewDate; date != nil && (previous.LastReviewDate == nil || *previous.LastReviewDate != *date) {
		b.addToDailyReview(*date, -1)
	}
	card.Schedule, card.LastRating = previous, nil
	b.markChanged(&card.SyncedRow)
	return nil
}

// addToDailyReview counts answers apart from the cards, because an answer to a card that another
// device has rated leaves no trace on that card.
func (b *batch) addToDailyReview(date civil.Date, answerCount int) {
	if b.user.DailyReview == nil || date.After(b.user.DailyReview.Date) {
		b.user.DailyReview = &api.DailyReview{Date: date}
	}
	if date == b.user.DailyReview.Date {
		b.user.DailyReview.AnsweredCount += answerCount
	}
}

func (b *batch) finishReview(event api.SyncEvent) *apperror.Error {
	if *event.AnsweredCount > 0 {
		b.user.Points += pointsPerReview
		b.addStudyDate(event)
	}
	return nil
}
