package apptest

import (
	"sync"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/internal/account"
)

// RunWhileUserIsLocked locks the user's row and calls send in the background. When a query waits for
// the lock, it calls change in the locking transaction, commits, and waits until send returns.
func (s *Server) RunWhileUserIsLocked(userID string, send func(), change func(tx *gorm.DB) error) {
	s.t.Helper()
	var sender sync.WaitGroup
	defer sender.Wait()
	require.NoError(s.t, account.RunWithUserLock(s.DB, userID, func(tx *gorm.DB, _ *account.User) error {
		sender.Go(send)
		require.Eventually(s.t, s.isQueryBlocked, time.Minute, 10*time.Millisecond)
		return change(tx)
	}))
}

func (s *Server) isQueryBlocked() bool {
	var queryCount int64
	s.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&queryCount)
	return queryCount > 0
}
