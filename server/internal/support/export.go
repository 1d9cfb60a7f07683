package support

import (
	"context"

	"gangway/api"
	"gangway/internal/account"
)

// ExportsPerHour limits each learner, because an export can have several megabytes.
const ExportsPerHour = 10

// ExportData returns the data of the session's learner. It omits the questions and keys of tests.
func (s *Service) ExportData(ctx context.Context, session *account.Session) (export api.DataExport, err error) {
	userID := session.User.ID
	if err := s.ExportLimiter.Take(userID, 1); err != nil {
		return export, err
	}
	export.ExportedAt = s.Clock.Now()
	if export.Account, err = s.loadLearner(ctx, session.User); err != nil {
		return export, err
	}
	if export.Progress, err = s.Progress.Export(ctx, session); err != nil {
		return export, err
	}
	if export.Placements, err = s.Assessments.ListPlacements(ctx, userID); err != nil {
		return export, err
	}
	if export.Checkouts, err = s.Billing.ListCheckouts(ctx, userID); err != nil {
		return export, err
	}
	export.Reports, err = s.Reports.ListUserReports(ctx, userID)
	return export, err
}
