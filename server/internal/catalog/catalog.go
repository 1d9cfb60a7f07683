// Package catalog stores the published courses and question banks, and serves them to learners.
package catalog

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"sync/atomic"

	"gorm.io/gorm"

	"gangway/internal/media"
)

// Service reads and changes the published content.
type Service struct {
	// Media holds the files that the content refers to.
	Media *media.Store

	db    *gorm.DB
	cache atomic.Pointer[revisionCache]
}

// NewService returns a service with an empty cache.
func NewService(db *gorm.DB, store *media.Store) *Service {
	return &Service{Media: store, db: db}
}

// changeContent runs change in a transaction under a new content revision. The revision's row lock
// serializes all changes, so revisions become visible in order.
func (s *Service) changeContent(ctx context.Context, change func(tx *gorm.DB, revision int64) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var revision int64
		if err := tx.Raw("UPDATE content_revision SET revision = revision + 1 RETURNING revision").Scan(&revision).Error; err != nil {
			return fmt.Errorf("increment content revision: %w", err)
		}
		return change(tx, revision)
	})
}

// encodeJSON takes only this package's plain data types, for which encoding cannot fail.
func encodeJSON(value any) []byte {
	data, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return data
}

func computeShortHash(data []byte) string {
	hash := sha256.Sum256(data)
	return hex.EncodeToString(hash[:8])
}
