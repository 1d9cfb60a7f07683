package billing

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"gangway/internal/account"
	"gangway/internal/realtime"
)

// ExpirePeriods tells the devices of each user whose period has ended to refetch the subscription. Access
// does not depend on it: every read derives the subscription from the current time.
func (s *Service) ExpirePeriods(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var userIDs []string
	if err := db.Model(&account.User{}).Where("period_ends_at <= ?", now).Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("find ended periods: %w", err)
	}
	for _, userID := range userIDs {
		err := account.RunWithUserLock(db, userID, func(tx *gorm.DB, user *account.User) error {
			return saveSchedule(tx, user, now)
		})
		if err != nil && !errors.Is(err, account.ErrAccountDeleted) {
			return fmt.Errorf("expire period of user %s: %w", userID, err)
		}
		s.Hub.Publish(userID, realtime.TopicEntitlement)
	}
	return nil
}
