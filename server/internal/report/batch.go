package report

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"gangway/internal/apperror"
)

const maxOpenReportCount = 200

var errLimitReached = apperror.New(apperror.KindConflict, "report_limit_reached", fmt.Sprintf("a learner can have at most %d open reports", maxOpenReportCount))

// Batch collects the new reports of one user, whose row the caller has locked.
type Batch struct {
	knownItemIDs []string
	storedCount  int64
	added        []ContentReport
}

// LoadBatch prepares for reports on itemIDs. It makes no query if there are none.
func LoadBatch(tx *gorm.DB, userID string, itemIDs []string) (*Batch, error) {
	batch := &Batch{}
	if len(itemIDs) == 0 {
		return batch, nil
	}
	if err := tx.Model(&item{}).Where("id IN ?", itemIDs).Pluck("id", &batch.knownItemIDs).Error; err != nil {
		return nil, fmt.Errorf("load ids of reported items: %w", err)
	}
	if err := tx.Model(&ContentReport{}).Where("user_id = ?", userID).Count(&batch.storedCount).Error; err != nil {
		return nil, fmt.Errorf("count reports of user %s: %w", userID, err)
	}
	return batch, nil
}

// AddReport rejects a report on an unknown item, and one beyond the user's limit.
func (b *Batch) AddReport(report ContentReport) *apperror.Error {
	if !slices.Contains(b.knownItemIDs, report.ItemID) {
		return apperror.ErrNotFound
	}
	if int(b.storedCount)+len(b.added) >= maxOpenReportCount {
		return errLimitReached
	}
	b.added = append(b.added, report)
	return nil
}

// SaveReports stores the added reports.
func (b *Batch) SaveReports(tx *gorm.DB) error {
	if len(b.added) == 0 {
		return nil
	}
	if err := tx.Create(&b.added).Error; err != nil {
		return fmt.Errorf("save %d reports: %w", len(b.added), err)
	}
	return nil
}
