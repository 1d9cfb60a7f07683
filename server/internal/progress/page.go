package progress

import (
	"time"

	"gorm.io/gorm"

	"gangway/api"
)

// The limit applies to each list. A full page of cards with text is about 130 kB compressed: four
// seconds at 256 kbit/s.
const maxPageRowCount = 1000

// newEmptyPage returns a response whose lists are not nil, which JSON would encode as null.
func newEmptyPage(cursor int64) api.SyncResponse {
	return api.SyncResponse{
		Cursor:           cursor,
		RejectedEvents:   []api.RejectedEvent{},
		LessonProgress:   []api.LessonProgress{},
		ReviewCards:      []api.ReviewCard{},
		StudyDates:       []api.LocalDate{},
		StudyTimes:       map[string]time.Time{},
		Phrases:          []api.Phrase{},
		Favorites:        []api.Favorite{},
		InterviewAnswers: []api.InterviewAnswer{},
	}
}

// readPage returns the oldest changes that follow cursor, without the user. The batch's own rows
// are in its tables already, so it loads only those of earlier batches.
func (b *batch) readPage(tx *gorm.DB, cursor int64, maxRowCount int) (api.SyncResponse, error) {
	state, err := b.readCursorState(tx, cursor)
	if err != nil {
		return api.SyncResponse{}, err
	}
	page := newEmptyPage(b.user.Revision)
	if state == cursorLost {
		cursor, page.IsReset = 0, new(true)
	}
	for _, table := range b.listTables() {
		if err := table.loadRevisions(tx, cursor, b.baseRevision, maxRowCount); err != nil {
			return api.SyncResponse{}, err
		}
		page.Cursor = table.findPageEnd(cursor, page.Cursor, maxRowCount)
	}
	page.HasMore = page.Cursor < b.user.Revision
	if err := b.loadLessonsOfRows(tx); err != nil {
		return api.SyncResponse{}, err
	}
	b.fillPage(&page, cursor, state)
	return page, nil
}

// fillPage adds the rows in the range (cursor, page.Cursor].
func (b *batch) fillPage(page *api.SyncResponse, cursor int64, state cursorState) {
	for _, row := range b.lessonProgress.listRows(cursor, page.Cursor) {
		page.LessonProgress = append(page.LessonProgress, row.toAPI())
	}
	for _, row := range b.cards.listRows(cursor, page.Cursor) {
		var content api.ItemContent
		// Between pages, a device can be past a card's TextRevision without having received the card.
		if row.TextRevision > cursor || state == cursorPartial {
			content = b.lessons.getContent(row.ItemID)
		}
		page.ReviewCards = append(page.ReviewCards, row.toAPI(content))
	}
	for _, row := range b.studyDates.listRows(cursor, page.Cursor) {
		page.StudyDates = append(page.StudyDates, row.StudyDate)
		if !row.StudiedAt.IsZero() {
			page.StudyTimes[row.getKey()] = row.StudiedAt
		}
	}
	for _, row := range b.phrases.listRows(cursor, page.Cursor) {
		page.Phrases = append(page.Phrases, row.toAPI())
	}
	for _, row := range b.favorites.listRows(cursor, page.Cursor) {
		page.Favorites = append(page.Favorites, b.convertFavorite(row))
	}
	for _, row := range b.interviewAnswers.listRows(cursor, page.Cursor) {
		page.InterviewAnswers = append(page.InterviewAnswers, row.toAPI())
	}
}
