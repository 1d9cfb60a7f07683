package progress

import (
	"fmt"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/conflict"
	"gangway/internal/usertext"
)

const (
	maxPhraseLength = 200
	maxPhraseCount  = 5000
)

var errPhraseLimitReached = apperror.New(apperror.KindConflict, "phrase_limit_reached", fmt.Sprintf("a learner can have at most %d phrases", maxPhraseCount))

// phrase has no language and no text once it is deleted.
type phrase struct {
	SyncedRow
	ID          string `gorm:"primaryKey"`
	StudyLang   *api.StudyLang
	TextTarget  *string
	Explanation *string
	IsDeleted   bool
	LastWrite   conflict.Stamp `gorm:"serializer:json"`
}

func (p *phrase) getKey() string { return p.ID }

func (p *phrase) toAPI() api.Phrase {
	return api.Phrase{
		ID:          p.ID,
		StudyLang:   p.StudyLang,
		TextTarget:  p.TextTarget,
		Explanation: p.Explanation,
		IsDeleted:   p.IsDeleted,
		UpdatedAt:   p.LastWrite.OccurredAt,
	}
}

func normalizePhrase(event api.SyncEvent) (err error) {
	if *event.TextTarget, err = usertext.Normalize("textTarget", *event.TextTarget, 1, maxPhraseLength); err != nil {
		return err
	}
	*event.Explanation, err = usertext.Normalize("explanation", *event.Explanation, 1, maxPhraseLength)
	return err
}

func (b *batch) requestPhraseRows(event api.SyncEvent) {
	b.phrases.requestRow(*event.PhraseID)
	b.cards.requestRow(*event.PhraseID)
}

func (b *batch) loadPhraseCount(tx *gorm.DB) error {
	if len(b.phrases.requestedKeys) == 0 {
		return nil
	}
	if err := tx.Model(&phrase{}).Where("user_id = ? AND NOT is_deleted", b.user.ID).Count(&b.phraseCount).Error; err != nil {
		return fmt.Errorf("count phrases: %w", err)
	}
	return nil
}

func (b *batch) savePhrase(event api.SyncEvent) *apperror.Error {
	phraseID := *event.PhraseID
	stored, write := b.phrases.rows[phraseID], b.newWrite(event)
	if stored != nil && !write.Supersedes(stored.LastWrite) {
		return nil
	}
	if stored == nil || stored.IsDeleted {
		if b.phraseCount >= maxPhraseCount {
			return errPhraseLimitReached
		}
		b.phraseCount++
	}
	b.replacePhrase(&phrase{ID: phraseID, StudyLang: event.StudyLang, TextTarget: event.TextTarget, Explanation: event.Explanation, LastWrite: write.Stamp})

	if card := b.cards.rows[phraseID]; card == nil {
		b.addCard(event, phraseID, *event.StudyLang)
	} else if card.StudyLang != *event.StudyLang {
		card.StudyLang = *event.StudyLang
		b.markChanged(&card.SyncedRow)
	}
	return nil
}

// deletePhrase leaves a tombstone, also for an unknown phrase, so that an older save cannot restore it.
func (b *batch) deletePhrase(event api.SyncEvent) *apperror.Error {
	stored, write := b.phrases.rows[*event.PhraseID], b.newWrite(event)
	if stored != nil && !write.Supersedes(stored.LastWrite) {
		return nil
	}
	if stored != nil && !stored.IsDeleted {
		b.phraseCount--
	}
	b.replacePhrase(&phrase{ID: *event.PhraseID, IsDeleted: true, LastWrite: write.Stamp})
	b.cards.deleteRow(*event.PhraseID)
	return nil
}

func (b *batch) replacePhrase(row *phrase) {
	b.phrases.rows[row.ID] = row
	b.markChanged(&row.SyncedRow)
}
