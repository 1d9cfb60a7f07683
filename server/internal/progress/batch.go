package progress

import (
	"cmp"
	"slices"

	"gangway/api"
	"gangway/internal/account"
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
