package progress

import (
	"gangway/api"
	"gangway/internal/apperror"
)

func (b *batch) savePhrase(event api.SyncEvent) {
	phraseID := *event.PhraseID
	if stored := b.rows.Phrases[phraseID]; stored != nil && (stored.IsDeleted || event.OccurredAt.Before(stored.UpdatedAt)) {
		return
	}
	saved := &phrase{
		ID:          phraseID,
		StudyLang:   event.StudyLang,
		TextTarget:  event.TextTarget,
		Explanation: event.Explanation,
		UpdatedAt:   event.OccurredAt,
	}
	b.rows.Phrases[phraseID] = saved
	b.markChanged(&saved.versioned)

	if card := b.rows.Cards[phraseID]; card == nil {
		b.addCard(event, phraseID, *event.StudyLang)
	} else if card.StudyLang != *event.StudyLang {
		card.StudyLang = *event.StudyLang
		b.markChanged(&card.versioned)
	}
}

// deletePhrase leaves a tombstone, also for an unknown phrase, so that a late save cannot restore it.
func (b *batch) deletePhrase(event api.SyncEvent) {
	phraseID := *event.PhraseID
	if stored := b.rows.Phrases[phraseID]; stored != nil && stored.IsDeleted {
		return
	}
	tombstone := &phrase{ID: phraseID, IsDeleted: true, UpdatedAt: event.OccurredAt}
	b.rows.Phrases[phraseID] = tombstone
	b.markChanged(&tombstone.versioned)
	b.rows.Cards[phraseID] = nil
	b.deletedCardIDs = append(b.deletedCardIDs, phraseID)
}

func (b *batch) changeFavorite(event api.SyncEvent) *apperror.Error {
	itemID := *event.ItemID
	if !b.rows.IsItemKnown[itemID] && b.rows.Phrases[itemID] == nil {
		return apperror.ErrNotFound
	}
	if stored := b.rows.Favorites[itemID]; stored == nil || !event.OccurredAt.Before(stored.UpdatedAt) {
		changed := &favorite{ItemID: itemID, IsFavorite: *event.IsFavorite, UpdatedAt: event.OccurredAt}
		b.rows.Favorites[itemID] = changed
		b.markChanged(&changed.versioned)
	}
	return nil
}
