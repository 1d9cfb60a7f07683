package app

import (
	"context"
	"errors"
	"time"
)

// enforceRetention deletes expired personal data until ctx ends. It is not a job, because the periods
// that the privacy page states must also hold without Redis.
func (a *App) enforceRetention(ctx context.Context) {
	ticker := time.NewTicker(a.Config.JobInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := errors.Join(a.Accounts.PurgeExpired(ctx), a.Billing.PurgeExpiredGrants(ctx)); err != nil && ctx.Err() == nil {
				a.Logger.WarnContext(ctx, "expired data was not deleted", "error", err)
			}
		}
	}
}
