package progress

import (
	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/conflict"
)

type favorite struct {
	SyncedRow
	ItemID     string `gorm:"primaryKey"`
	IsFavorite bool
	LastWrite  conflict.Stamp `gorm:"serializer:json"`
}

func (f *favorite) getKey() string { return f.ItemID }

func (b *batch) requestFavoriteRows(event api.SyncEvent) {
	b.favorites.requestRow(*event.ItemID)
	b.phrases.requestRow(*event.ItemID)
}

func (b *batch) changeFavorite(event api.SyncEvent) *apperror.Error {
	itemID := *event.ItemID
	if b.lessons.findLessonOfItem(itemID) == nil && b.phrases.rows[itemID] == nil {
		return apperror.ErrNotFound
	}
	if stored, write := b.favorites.rows[itemID], b.newWrite(event); stored == nil || write.Supersedes(stored.LastWrite) {
		changed := &favorite{ItemID: itemID, IsFavorite: *event.IsFavorite, LastWrite: write.Stamp}
		b.favorites.rows[itemID] = changed
		b.markChanged(&changed.SyncedRow)
	}
	return nil
}

// convertFavorite adds the item's content, if the learner may have it, for a device without the lesson.
func (b *batch) convertFavorite(row *favorite) api.Favorite {
	result := api.Favorite{ItemID: row.ItemID, IsFavorite: row.IsFavorite}
	if row.IsFavorite && b.checkAccess(b.lessons.findLessonOfItem(row.ItemID)) == nil {
		result.Item = new(b.lessons.getContent(row.ItemID))
	}
	return result
}
