package progress

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/streak"
)

// rowIndex holds the rows that a batch refers to. A key without a row maps to nil or false.
type rowIndex struct {
	IsEventApplied map[string]bool            `json:"is_event_applied"`
	IsItemKnown    map[string]bool            `json:"is_item_known"`
	LessonProgress map[string]*lessonProgress `json:"lesson_progress"`
	Cards          map[string]*card           `json:"review_cards"`
	Phrases        map[string]*phrase         `json:"phrases"`
	Favorites      map[string]*favorite       `json:"favorites"`
}

// batch is the state of one sync: load fills it, applyEvents changes it and save stores it.
type batch struct {
	events          []api.SyncEvent
	lessons         map[string]*lessonOutline
	contentRevision int64

	user *account.User
	// baseRevision is the user's revision before the batch.
	baseRevision  int64
	rows          rowIndex
	editedItemIDs []string

	acceptedEventIDs   []string
	rejectedEvents     []api.RejectedEvent
	addedItems         map[string]*item
	addedStudyDates    []*studyDate
	deletedCardIDs     []string
	hasChangedSettings bool
}

func (b *batch) load(tx *gorm.DB, userID string) (err error) {
	if b.user, err = account.LockUser(tx, userID); err != nil {
		return err
	}
	b.baseRevision = b.user.Revision
	if b.user.ContentRevision < b.contentRevision {
		err := tx.Table("review_cards").Joins("JOIN items ON items.id = item_id").
			Where("user_id = ? AND items.revision > ?", userID, b.user.ContentRevision).
			Pluck("item_id", &b.editedItemIDs).Error
		if err != nil {
			return fmt.Errorf("find cards of edited items: %w", err)
		}
	}
	if len(b.events) == 0 && len(b.editedItemIDs) == 0 {
		return nil
	}
	return b.loadRows(tx)
}

func (b *batch) loadRows(tx *gorm.DB) error {
	var eventIDs, phraseIDs, favoriteIDs []string
	cardIDs := slices.Clone(b.editedItemIDs)
	for _, event := range b.events {
		eventIDs = append(eventIDs, event.ID)
		switch event.Type {
		case api.SyncEventTypeLessonFinished:
			if lesson := b.lessons[*event.LessonID]; lesson != nil {
				for _, item := range lesson.CardItems {
					cardIDs = append(cardIDs, item.ID)
				}
			}
		case api.SyncEventTypeCardReviewed:
			cardIDs = append(cardIDs, *event.ItemID)
		case api.SyncEventTypePhraseSaved, api.SyncEventTypePhraseDeleted:
			phraseIDs, cardIDs = append(phraseIDs, *event.PhraseID), append(cardIDs, *event.PhraseID)
		case api.SyncEventTypeFavoriteChanged:
			favoriteIDs, phraseIDs = append(favoriteIDs, *event.ItemID), append(phraseIDs, *event.ItemID)
		default:
		}
	}
	err := queryJSON(tx, &b.rows, loadRowsQuery, b.user.ID, removeDuplicates(eventIDs), slices.Collect(maps.Keys(b.lessons)),
		removeDuplicates(cardIDs), removeDuplicates(phraseIDs), removeDuplicates(favoriteIDs))
	if err != nil {
		return fmt.Errorf("load rows: %w", err)
	}
	return nil
}

func (b *batch) save(tx *gorm.DB) error {
	if len(b.acceptedEventIDs) == 0 && b.user.ContentRevision >= b.contentRevision {
		return nil
	}
	user := b.user
	user.ContentRevision = max(user.ContentRevision, b.contentRevision)
	if err := b.updateStreak(tx); err != nil {
		return err
	}
	if b.hasChangedSettings {
		if err := tx.Save(user).Error; err != nil {
			return fmt.Errorf("save settings: %w", err)
		}
	}
	err := executeQuery(tx, saveRowsQuery, user.ID, b.acceptedEventIDs, b.deletedCardIDs,
		listRowsAfter(b.baseRevision, b.rows.LessonProgress),
		listRowsAfter(b.baseRevision, b.rows.Cards),
		b.addedStudyDates,
		listRowsAfter(b.baseRevision, b.rows.Phrases),
		listRowsAfter(b.baseRevision, b.rows.Favorites),
		user.Points, user.Streak.LastDate, user.Streak.Length, user.Revision, user.ContentRevision)
	if err != nil {
		return fmt.Errorf("save rows: %w", err)
	}
	return nil
}

// updateStreak reads the stored study dates only if an event arrives late.
func (b *batch) updateStreak(tx *gorm.DB) error {
	dates := convertRows(b.addedStudyDates, (*studyDate).toAPI)
	if slices.ContainsFunc(dates, b.user.Streak.StartsAfter) {
		var storedDates []civil.Date
		if err := tx.Table("study_dates").Where("user_id = ?", b.user.ID).Pluck("study_date", &storedDates).Error; err != nil {
			return fmt.Errorf("load study dates: %w", err)
		}
		b.user.Streak, dates = streak.Streak{}, append(dates, storedDates...)
	}
	b.user.Streak = b.user.Streak.Extend(dates)
	return nil
}

// listRowsAfter returns the rows that changed after revision, oldest first.
func listRowsAfter[Row interface{ getRevision() int64 }](revision int64, rows map[string]*Row) []*Row {
	var result []*Row
	for _, row := range rows {
		if row != nil && (*row).getRevision() > revision {
			result = append(result, row)
		}
	}
	slices.SortFunc(result, func(a, b *Row) int { return cmp.Compare((*a).getRevision(), (*b).getRevision()) })
	return result
}

func removeDuplicates(keys []string) []string {
	slices.Sort(keys)
	return slices.Compact(keys)
}
