// Package report stores the problems that learners report in the content, until an editor closes them.
package report

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/apperror"
)

// ContentReport is an open report. Closing it, or deleting its user, deletes the row.
type ContentReport struct {
	ID     int64
	UserID string
	ItemID string
	Reason api.ReportReason
	Note   string
	// ExplainLang is the language of the translation that the learner reads.
	ExplainLang api.ExplainLang
	ReportedAt  time.Time
}

// item reads package catalog's table, which keeps retired items too.
type item struct {
	ID     string
	Source api.Item `gorm:"serializer:json"`
}

// getText falls back to the answer, since a word-order exercise has no prompt.
func (i item) getText() string {
	if i.Source.TextTarget == "" && i.Source.Exercise != nil {
		return i.Source.Exercise.Answer
	}
	return i.Source.TextTarget
}

// Service lists and closes reports. They arrive through a sync's Batch.
type Service struct {
	DB *gorm.DB
}

// ListReportedItems returns the items with open reports, those that most learners reported first.
func (s *Service) ListReportedItems(ctx context.Context) ([]api.ReportedItem, error) {
	db := s.DB.WithContext(ctx)
	var items []item
	if err := db.Where("id IN (?)", db.Model(&ContentReport{}).Select("item_id")).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("load reported items: %w", err)
	}
	var reports []ContentReport
	if err := db.Find(&reports).Error; err != nil {
		return nil, fmt.Errorf("load reports: %w", err)
	}
	reportsByItemID := map[string][]ContentReport{}
	for _, report := range reports {
		reportsByItemID[report.ItemID] = append(reportsByItemID[report.ItemID], report)
	}

	result := []api.ReportedItem{}
	for _, item := range items {
		itemReports := reportsByItemID[item.ID]
		result = append(result, api.ReportedItem{
			ItemID:       item.ID,
			Text:         item.getText(),
			LearnerCount: countLearners(itemReports),
			Reports:      convertReports(itemReports),
		})
	}
	slices.SortFunc(result, func(a, b api.ReportedItem) int {
		return cmp.Or(cmp.Compare(b.LearnerCount, a.LearnerCount), cmp.Compare(a.ItemID, b.ItemID))
	})
	return result, nil
}

// CloseReports deletes an item's reports. It returns them, so that the editor also sees those that
// arrived after their last listing.
func (s *Service) CloseReports(ctx context.Context, itemID string) ([]api.ContentReport, error) {
	var reports []ContentReport
	if err := s.DB.WithContext(ctx).Clauses(clause.Returning{}).Delete(&reports, "item_id = ?", itemID).Error; err != nil {
		return nil, fmt.Errorf("close reports of item %s: %w", itemID, err)
	}
	if len(reports) == 0 {
		return nil, apperror.ErrNotFound.WithMessage(fmt.Sprintf("item %q has no open reports", itemID))
	}
	return convertReports(reports), nil
}

// ListUserReports returns a learner's own open reports.
func (s *Service) ListUserReports(ctx context.Context, userID string) ([]api.ContentReport, error) {
	var reports []ContentReport
	if err := s.DB.WithContext(ctx).Find(&reports, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load reports of user %s: %w", userID, err)
	}
	return convertReports(reports), nil
}

func countLearners(reports []ContentReport) int {
	userIDs := map[string]bool{}
	for _, report := range reports {
		userIDs[report.UserID] = true
	}
	return len(userIDs)
}

// convertReports sorts reports by arrival, and leaves out who sent them.
func convertReports(reports []ContentReport) []api.ContentReport {
	slices.SortFunc(reports, func(a, b ContentReport) int { return cmp.Compare(a.ID, b.ID) })
	converted := make([]api.ContentReport, len(reports))
	for index, report := range reports {
		converted[index] = api.ContentReport{
			ItemID:      report.ItemID,
			Reason:      report.Reason,
			Note:        report.Note,
			ExplainLang: report.ExplainLang,
			ReportedAt:  report.ReportedAt.UTC(),
		}
	}
	return converted
}
