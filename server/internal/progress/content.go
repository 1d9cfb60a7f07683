package progress

import (
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/apperror"
	"gangway/internal/billing"
)

// listLessonIDs returns the ids of the lessons that events name, or whose items they name.
func listLessonIDs(events []api.SyncEvent) (lessonIDs []string) {
	for _, event := range events {
		if event.LessonID != nil {
			lessonIDs = append(lessonIDs, *event.LessonID)
		}
		if event.ItemID != nil {
			lessonIDs = append(lessonIDs, getLessonID(*event.ItemID))
		}
	}
	return lessonIDs
}

// loadLessonsOfRows loads the lessons that hold the content of the loaded cards and favorites.
func (b *batch) loadLessonsOfRows(tx *gorm.DB) error {
	var lessonIDs []string
	for itemID := range b.cards.rows {
		lessonIDs = append(lessonIDs, getLessonID(itemID))
	}
	for itemID := range b.favorites.rows {
		lessonIDs = append(lessonIDs, getLessonID(itemID))
	}
	return b.lessons.loadLessons(tx, lessonIDs)
}

// markRowsOfEditedItems makes devices receive the content that was edited since the user's last sync.
func (b *batch) markRowsOfEditedItems(tx *gorm.DB) error {
	if b.user.ContentRevision == b.lessons.contentRevision {
		return nil
	}
	editedItemIDs := tx.Model(&item{}).Select("id").Where("revision > ?", b.user.ContentRevision)
	cards, err := b.cards.loadRows(tx.Where("item_id IN (?)", editedItemIDs))
	if err != nil {
		return err
	}
	for _, card := range cards {
		b.markTextChanged(card)
	}
	favorites, err := b.favorites.loadRows(tx.Where("is_favorite AND item_id IN (?)", editedItemIDs))
	if err != nil {
		return err
	}
	for _, favorite := range favorites {
		b.markChanged(&favorite.SyncedRow)
	}
	return b.removeRetiredMistakes(tx)
}

// removeRetiredMistakes drops the mistakes that the learner could never put right.
func (b *batch) removeRetiredMistakes(tx *gorm.DB) error {
	rows, err := b.lessonProgress.loadRows(tx.Where("mistake_item_ids <> '[]'"))
	if err != nil {
		return err
	}
	if err := b.lessons.loadLessons(tx, slices.Collect(maps.Keys(b.lessonProgress.rows))); err != nil {
		return err
	}
	for _, progress := range rows {
		mistakeCount := len(progress.MistakeItemIDs)
		progress.removeMistakes(b.lessons.outlines[progress.LessonID].retiredExerciseIDs...)
		if len(progress.MistakeItemIDs) < mistakeCount {
			b.markChanged(&progress.SyncedRow)
		}
	}
	return nil
}

func (b *batch) loadSubscriptionHistory(tx *gorm.DB, now time.Time) (err error) {
	if b.hasSubscribed = b.user.GetEntitlement(now).Unlocks(now); !b.hasSubscribed {
		b.hasSubscribed, err = billing.HasUnrefundedPayment(tx, b.user.ID)
	}
	return err
}

// checkAccess is wider than the rule for opening a lesson, because an event can arrive months
// late, when the subscription or the free lessons have changed. lesson is nil if it is unknown.
func (b *batch) checkAccess(lesson *lessonOutline) *apperror.Error {
	switch {
	case lesson == nil:
		return apperror.ErrNotFound
	case !lesson.wasEverFree && !b.hasSubscribed:
		return access.ErrPlanRequired
	default:
		return nil
	}
}
