package progress

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/conflict"
	"gangway/internal/report"
)

// syncEvent records that an event has been applied.
type syncEvent struct {
	UserID  string
	EventID string
}

// batch is the state of one sync: loadRows fills it, applyEvents changes it and saveRows stores it.
type batch struct {
	user   *account.User
	events []api.SyncEvent
	// baseRevision is the user's revision before the batch.
	baseRevision int64
	// revisions holds the revisions that the batch has used.
	revisions revisionRange

	lessonProgress   *table[*lessonProgress]
	cards            *table[*card]
	studyDates       *table[*studyDate]
	phrases          *table[*phrase]
	favorites        *table[*favorite]
	interviewAnswers *table[*interviewAnswer]

	lessons        *lessonIndex
	reports        *report.Batch
	hasSubscribed  bool
	phraseCount    int64
	isEventApplied map[string]bool

	acceptedEvents []syncEvent
	rejectedEvents []api.RejectedEvent
}

func newBatch(user *account.User, events []api.SyncEvent, cache *lessonCache, contentRevision int64) *batch {
	return &batch{
		user:             user,
		events:           events,
		baseRevision:     user.Revision,
		revisions:        newRevisionRange(user),
		lessonProgress:   newTable[*lessonProgress](user.ID, "lesson_id"),
		cards:            newTable[*card](user.ID, "item_id"),
		studyDates:       newTable[*studyDate](user.ID, "study_date"),
		phrases:          newTable[*phrase](user.ID, "id"),
		favorites:        newTable[*favorite](user.ID, "item_id"),
		interviewAnswers: newTable[*interviewAnswer](user.ID, "lesson_id"),
		// A request that held the lock earlier can have seen a newer content revision.
		lessons:        newLessonIndex(cache, max(contentRevision, user.ContentRevision)),
		isEventApplied: map[string]bool{},
	}
}

func (b *batch) listTables() []syncedTable {
	return []syncedTable{b.lessonProgress, b.cards, b.studyDates, b.phrases, b.favorites, b.interviewAnswers}
}

func (b *batch) loadRows(tx *gorm.DB, now time.Time) error {
	if err := b.loadAppliedEventIDs(tx); err != nil {
		return err
	}
	if err := b.loadSubscriptionHistory(tx, now); err != nil {
		return err
	}
	if err := b.lessons.loadLessons(tx, listLessonIDs(b.events)); err != nil {
		return err
	}
	for _, event := range b.events {
		if requestRows := eventTypes[event.Type].requestRows; requestRows != nil {
			requestRows(b, event)
		}
	}
	for _, table := range b.listTables() {
		if err := table.loadRequestedRows(tx); err != nil {
			return err
		}
	}
	if err := b.loadPhraseCount(tx); err != nil {
		return err
	}
	if err := b.loadReports(tx); err != nil {
		return err
	}
	return b.markRowsOfEditedItems(tx)
}

func (b *batch) loadAppliedEventIDs(tx *gorm.DB) error {
	var eventIDs, appliedIDs []string
	for _, event := range b.events {
		eventIDs = append(eventIDs, event.ID)
	}
	if err := tx.Model(&syncEvent{}).Where("user_id = ? AND event_id IN ?", b.user.ID, eventIDs).Pluck("event_id", &appliedIDs).Error; err != nil {
		return fmt.Errorf("load applied event ids: %w", err)
	}
	for _, eventID := range appliedIDs {
		b.isEventApplied[eventID] = true
	}
	return nil
}

func (b *batch) applyEvents() {
	for _, event := range b.events {
		if b.isEventApplied[event.ID] {
			continue
		}
		if rejection := eventTypes[event.Type].apply(b, event); rejection != nil {
			b.rejectedEvents = append(b.rejectedEvents, api.RejectedEvent{ID: event.ID, Code: rejection.Code})
			continue
		}
		b.isEventApplied[event.ID] = true
		b.acceptedEvents = append(b.acceptedEvents, syncEvent{UserID: b.user.ID, EventID: event.ID})
	}
}

func (b *batch) saveRows(tx *gorm.DB) error {
	if len(b.acceptedEvents) == 0 && b.user.ContentRevision == b.lessons.contentRevision {
		return nil
	}
	b.user.Revision, b.user.ContentRevision = b.revisions.takeRevision(), b.lessons.contentRevision
	if err := tx.Create(&b.revisions).Error; err != nil {
		return fmt.Errorf("save revision range: %w", err)
	}
	if err := tx.CreateInBatches(b.acceptedEvents, upsertBatchSize).Error; err != nil {
		return fmt.Errorf("save applied event ids: %w", err)
	}
	for _, table := range b.listTables() {
		if err := table.saveRevisions(tx, b.baseRevision, b.user.Revision); err != nil {
			return err
		}
	}
	if err := b.reports.SaveReports(tx); err != nil {
		return err
	}
	if err := b.updateStreak(tx); err != nil {
		return err
	}
	if err := tx.Save(b.user).Error; err != nil {
		return fmt.Errorf("save user: %w", err)
	}
	return nil
}

// markChanged makes saveRows store the row, and every device receive it.
func (b *batch) markChanged(row *SyncedRow) {
	*row = SyncedRow{UserID: b.user.ID, Revision: b.revisions.takeRevision()}
}

// newWrite returns the write with which event competes for a last-write-wins value.
func (b *batch) newWrite(event api.SyncEvent) conflict.Write {
	return conflict.Write{
		Stamp: conflict.Stamp{
			OccurredAt: event.OccurredAt.UTC(),
			Revision:   b.revisions.takeRevision(),
			QueueID:    event.Origin.QueueID,
			Sequence:   event.Origin.Sequence,
		},
		Cursor: event.Origin.Cursor,
	}
}
