package progress

import (
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/report"
	"gangway/internal/usertext"
)

const maxReportNoteLength = 500

func normalizeReport(event api.SyncEvent) (err error) {
	*event.Note, err = usertext.Normalize("note", *event.Note, 0, maxReportNoteLength)
	return err
}

func (b *batch) loadReports(tx *gorm.DB) (err error) {
	var itemIDs []string
	for _, event := range b.events {
		if event.Type == api.SyncEventTypeProblemReported {
			itemIDs = append(itemIDs, *event.ItemID)
		}
	}
	b.reports, err = report.LoadBatch(tx, b.user.ID, itemIDs)
	return err
}

func (b *batch) addReport(event api.SyncEvent) *apperror.Error {
	return b.reports.AddReport(report.ContentReport{
		UserID:      b.user.ID,
		ItemID:      *event.ItemID,
		Reason:      *event.Reason,
		Note:        *event.Note,
		ExplainLang: b.user.ExplainLang,
		ReportedAt:  event.OccurredAt,
	})
}
