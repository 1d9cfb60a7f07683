package progress

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gangway/internal/account"
)

// revisionRange holds the revisions (AfterRevision, LastRevision] of one batch. No row has
// LastRevision, which is the cursor of a device that has received the whole batch.
type revisionRange struct {
	UserID        string
	AfterRevision int64
	LastRevision  int64
}

// newRevisionRange returns an empty range that starts at the system time in microseconds. A
// database that was restored from a backup therefore reuses none of the revisions that it lost.
func newRevisionRange(user *account.User) revisionRange {
	start := max(user.Revision, time.Now().UnixMicro())
	return revisionRange{UserID: user.ID, AfterRevision: start, LastRevision: start}
}

func (r *revisionRange) takeRevision() int64 {
	r.LastRevision++
	return r.LastRevision
}

// cursorState tells what a device at some cursor holds.
type cursorState int

const (
	// cursorComplete means every row as it was at that revision.
	cursorComplete cursorState = iota
	// cursorPartial means the first pages of a longer list of changes.
	cursorPartial
	// cursorLost means changes that the database lacks, since it was restored from a backup.
	cursorLost
)

// readCursorState classifies cursor by the ranges that precede the batch.
func (b *batch) readCursorState(tx *gorm.DB, cursor int64) (cursorState, error) {
	if cursor == 0 || cursor == b.baseRevision {
		return cursorComplete, nil
	}
	var found revisionRange
	err := tx.Order("last_revision").Take(&found, "user_id = ? AND last_revision BETWEEN ? AND ?", b.user.ID, cursor, b.baseRevision).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound) || cursor <= found.AfterRevision:
		return cursorLost, nil
	case err != nil:
		return 0, fmt.Errorf("find the revision range of cursor %d: %w", cursor, err)
	case cursor == found.LastRevision:
		return cursorComplete, nil
	default:
		return cursorPartial, nil
	}
}
