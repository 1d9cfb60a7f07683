package progress

import (
	"fmt"

	"gorm.io/gorm"

	"gangway/api"
)

// A full page of cards with text is about 130 kB compressed: four seconds at 256 kbit/s.
const revisionsPerPage = 1000

// page holds the rows that changed in a range of revisions.
type page struct {
	LessonProgress []*lessonProgress `json:"lesson_progress"`
	Cards          []*cardWithItem   `json:"review_cards"`
	StudyDates     []*studyDate      `json:"study_dates"`
	Phrases        []*phrase         `json:"phrases"`
	Favorites      []*favorite       `json:"favorites"`
}

// readChanges returns the page that follows cursor, without the user and the rejected events.
func (b *batch) readChanges(tx *gorm.DB, cursor int64) (api.SyncResponse, error) {
	var isReset *bool
	if cursor > b.baseRevision {
		cursor, isReset = 0, new(true)
	}
	nextCursor := min(cursor+revisionsPerPage, b.user.Revision)

	var changes page
	if cursor == b.baseRevision && nextCursor == b.user.Revision && len(b.editedItemIDs) == 0 {
		changes = b.listOwnChanges()
	} else if err := queryJSON(tx, &changes, readChangesQuery, b.user.ID, cursor, nextCursor); err != nil {
		return api.SyncResponse{}, fmt.Errorf("read changes after cursor %d: %w", cursor, err)
	}
	response := changes.toAPI(nextCursor)
	response.HasMore, response.IsReset = nextCursor < b.user.Revision, isReset
	return response, nil
}

// listOwnChanges saves a query in the usual case: a device that lacks only what its batch changed.
func (b *batch) listOwnChanges() page {
	return page{
		LessonProgress: listRowsAfter(b.baseRevision, b.rows.LessonProgress),
		Cards: convertRows(listRowsAfter(b.baseRevision, b.rows.Cards), func(changed *card) *cardWithItem {
			return &cardWithItem{card: *changed, Item: b.addedItems[changed.ItemID]}
		}),
		StudyDates: b.addedStudyDates,
		Phrases:    listRowsAfter(b.baseRevision, b.rows.Phrases),
		Favorites:  listRowsAfter(b.baseRevision, b.rows.Favorites),
	}
}

func (p page) toAPI(nextCursor int64) api.SyncResponse {
	return api.SyncResponse{
		Cursor:         nextCursor,
		LessonProgress: convertRows(p.LessonProgress, (*lessonProgress).toAPI),
		ReviewCards:    convertRows(p.Cards, (*cardWithItem).toAPI),
		StudyDates:     convertRows(p.StudyDates, (*studyDate).toAPI),
		Phrases:        convertRows(p.Phrases, (*phrase).toAPI),
		Favorites:      convertRows(p.Favorites, (*favorite).toAPI),
	}
}

// convertRows never returns nil, which JSON would encode as null.
func convertRows[Row, Result any](rows []Row, convert func(Row) Result) []Result {
	results := make([]Result, len(rows))
	for index, row := range rows {
		results[index] = convert(row)
	}
	return results
}
