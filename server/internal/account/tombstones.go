package account

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

// A tombstone is an empty file that is named after a deleted user or session. It is stored outside
// PostgreSQL, so that it survives the restore of an older backup.
const (
	userTombstones    = "users"
	sessionTombstones = "sessions"
	deletionBatchSize = 1000
)

// ApplyTombstones deletes the users and sessions that a restored backup has brought back. The server
// calls it before it accepts requests.
func (s *Service) ApplyTombstones(ctx context.Context) error {
	if err := errors.Join(s.applyUserTombstones(ctx), s.applySessionTombstones(ctx)); err != nil {
		return fmt.Errorf("apply tombstones: %w", err)
	}
	return nil
}

func (s *Service) applyUserTombstones(ctx context.Context) error {
	tombstoneIDs, err := s.listTombstones(userTombstones)
	if err != nil {
		return err
	}
	var deletedIDs []string
	if err := s.DB.WithContext(ctx).Model(&deletedUser{}).Order("id").Pluck("id", &deletedIDs).Error; err != nil {
		return err
	}
	for _, userID := range subtractSorted(tombstoneIDs, deletedIDs) {
		err := s.DeleteUser(ctx, userID)
		if errors.Is(err, ErrAccountDeleted) {
			// The backup predates the account, whose devices must still learn of its deletion.
			err = s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&deletedUser{ID: userID}).Error
		}
		if err != nil {
			return err
		}
	}
	// A deletion has no tombstone if the write failed, or if it predates tombstones.
	for _, userID := range subtractSorted(deletedIDs, tombstoneIDs) {
		s.writeTombstone(userTombstones, userID)
	}
	return nil
}

func (s *Service) applySessionTombstones(ctx context.Context) error {
	sessionIDs, err := s.listTombstones(sessionTombstones)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(sessionIDs, deletionBatchSize) {
		if err := s.DB.WithContext(ctx).Delete(&sessionRow{}, "id IN ?", batch).Error; err != nil {
			return err
		}
	}
	return nil
}

// writeTombstone only logs a failure, because the deletion is already committed.
func (s *Service) writeTombstone(kind, id string) {
	directory := filepath.Join(s.TombstoneDirectory, kind)
	if err := errors.Join(os.MkdirAll(directory, 0o755), os.WriteFile(filepath.Join(directory, id), nil, 0o644)); err != nil {
		s.Logger.Error("a restore would undo a deletion, because its tombstone was not written", "error", err)
	}
}

// listTombstones returns sorted ids. It skips other files, such as those of a backup tool.
func (s *Service) listTombstones(kind string) ([]string, error) {
	entries, err := os.ReadDir(filepath.Join(s.TombstoneDirectory, kind))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var ids []string
	for _, entry := range entries {
		if uuid.Validate(entry.Name()) == nil {
			ids = append(ids, entry.Name())
		}
	}
	return ids, nil
}

func subtractSorted(ids, sortedExcludedIDs []string) []string {
	return slices.DeleteFunc(slices.Clone(ids), func(id string) bool {
		_, isExcluded := slices.BinarySearch(sortedExcludedIDs, id)
		return isExcluded
	})
}
