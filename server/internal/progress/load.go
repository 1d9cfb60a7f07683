package progress

import (
	"database/sql"
	"errors"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
)

// load locks the user. The user that authentication has read is usually still current, and then one
// query takes the lock and loads the rows.
func (b *batch) load(tx *gorm.DB, session *account.Session) error {
	if len(b.events) > 0 && session.User.ContentRevision >= b.contentRevision {
		b.user, b.baseRevision = session.User, session.User.Revision
		if err := b.loadRows(tx, &session.UserVersion); !errors.Is(err, sql.ErrNoRows) {
			return err
		}
	}
	return b.loadUserAndRows(tx, session.User.ID)
}

func (b *batch) loadUserAndRows(tx *gorm.DB, userID string) (err error) {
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
	return b.loadRows(tx, nil)
}

// loadRows returns sql.ErrNoRows if expectedUserVersion is set and the user's row has another version.
func (b *batch) loadRows(tx *gorm.DB, expectedUserVersion *string) error {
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
		removeDuplicates(cardIDs), expectedUserVersion)
	if err != nil {
		return fmt.Errorf("load rows: %w", err)
	}
	// Few batches have phrases or favorites, and PostgreSQL initializes even the unused parts of a query.
	if len(phraseIDs) == 0 {
		return nil
	}
	if err := queryJSON(tx, &b.rows, loadPhrasesQuery, b.user.ID, removeDuplicates(phraseIDs), removeDuplicates(favoriteIDs)); err != nil {
		return fmt.Errorf("load phrases and favorites: %w", err)
	}
	return nil
}

func removeDuplicates(keys []string) []string {
	slices.Sort(keys)
	return slices.Compact(keys)
}
