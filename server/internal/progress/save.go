package progress

import (
	"fmt"
	"slices"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"

	"gangway/internal/streak"
)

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
	updatedCards, newCards := b.partitionChangedCards()
	err := executeQuery(tx, saveRowsQuery, user.ID, b.acceptedEventIDs,
		listRowsAfter(b.baseRevision, b.rows.LessonProgress),
		updatedCards, newCards, b.addedStudyDates,
		user.Points, user.Streak.LastDate, user.Streak.Length, user.Revision, user.ContentRevision)
	if err != nil {
		return fmt.Errorf("save rows: %w", err)
	}
	return b.savePhrasesAndFavorites(tx)
}

func (b *batch) partitionChangedCards() (updatedCards, newCards []*card) {
	for _, changed := range listRowsAfter(b.baseRevision, b.rows.Cards) {
		if changed.isNew {
			newCards = append(newCards, changed)
		} else {
			updatedCards = append(updatedCards, changed)
		}
	}
	return updatedCards, newCards
}

func (b *batch) savePhrasesAndFavorites(tx *gorm.DB) error {
	phrases, favorites := listRowsAfter(b.baseRevision, b.rows.Phrases), listRowsAfter(b.baseRevision, b.rows.Favorites)
	if len(phrases) == 0 && len(favorites) == 0 {
		return nil
	}
	if err := executeQuery(tx, savePhrasesQuery, b.user.ID, phrases, favorites, b.deletedCardIDs); err != nil {
		return fmt.Errorf("save phrases and favorites: %w", err)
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
