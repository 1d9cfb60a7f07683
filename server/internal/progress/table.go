package progress

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// upsertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const upsertBatchSize = 1000

// SyncedRow holds the columns of every table that devices copy. GORM embeds only exported types.
type SyncedRow struct {
	UserID string `gorm:"primaryKey"`
	// Revision is unique among the user's rows, and grows with each write.
	Revision int64
}

func (r *SyncedRow) getRevision() int64 { return r.Revision }

// row is a pointer to a model that embeds SyncedRow.
type row interface {
	getKey() string
	getRevision() int64
}

// syncedTable is a table of any row type.
type syncedTable interface {
	loadRequestedRows(tx *gorm.DB) error
	saveRevisions(tx *gorm.DB, afterRevision, lastRevision int64) error
	loadRevisions(tx *gorm.DB, afterRevision, lastRevision int64, maxRowCount int) error
	findPageEnd(afterRevision, lastRevision int64, maxRowCount int) int64
}

// table holds the rows of one user that a batch has loaded from one database table, or added.
type table[Row row] struct {
	userID    string
	keyColumn string
	rows      map[string]Row

	requestedKeys map[string]bool
	deletedKeys   []string
}

func newTable[Row row](userID, keyColumn string) *table[Row] {
	return &table[Row]{userID: userID, keyColumn: keyColumn, rows: map[string]Row{}, requestedKeys: map[string]bool{}}
}

func (t *table[Row]) requestRow(key string) {
	t.requestedKeys[key] = true
}

func (t *table[Row]) deleteRow(key string) {
	delete(t.rows, key)
	t.deletedKeys = append(t.deletedKeys, key)
}

// loadRows adds the user's rows that match query to the table, and returns them.
func (t *table[Row]) loadRows(query *gorm.DB) (rows []Row, err error) {
	if err := query.Where("user_id = ?", t.userID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load %T: %w", rows, err)
	}
	for _, row := range rows {
		t.rows[row.getKey()] = row
	}
	return rows, nil
}

func (t *table[Row]) loadRequestedRows(tx *gorm.DB) error {
	if len(t.requestedKeys) == 0 {
		return nil
	}
	_, err := t.loadRows(tx.Where(t.keyColumn+" IN ?", slices.Collect(maps.Keys(t.requestedKeys))))
	return err
}

// loadRevisions loads the oldest maxRowCount rows in the range (afterRevision, lastRevision].
func (t *table[Row]) loadRevisions(tx *gorm.DB, afterRevision, lastRevision int64, maxRowCount int) error {
	if afterRevision == lastRevision {
		return nil
	}
	_, err := t.loadRows(tx.Where("revision > ? AND revision <= ?", afterRevision, lastRevision).Order("revision").Limit(maxRowCount))
	return err
}

// listRows returns the rows in the range (afterRevision, lastRevision], oldest first.
func (t *table[Row]) listRows(afterRevision, lastRevision int64) []Row {
	var rows []Row
	for _, row := range t.rows {
		if afterRevision < row.getRevision() && row.getRevision() <= lastRevision {
			rows = append(rows, row)
		}
	}
	slices.SortFunc(rows, func(a, b Row) int { return cmp.Compare(a.getRevision(), b.getRevision()) })
	return rows
}

// findPageEnd lowers lastRevision until the range holds at most maxRowCount rows.
func (t *table[Row]) findPageEnd(afterRevision, lastRevision int64, maxRowCount int) int64 {
	if rows := t.listRows(afterRevision, lastRevision); len(rows) >= maxRowCount {
		return rows[maxRowCount-1].getRevision()
	}
	return lastRevision
}

// saveRevisions stores the deletions, and then the rows in the range (afterRevision, lastRevision].
func (t *table[Row]) saveRevisions(tx *gorm.DB, afterRevision, lastRevision int64) error {
	rows := t.listRows(afterRevision, lastRevision)
	if len(t.deletedKeys) > 0 {
		if err := tx.Delete(&[]Row{}, "user_id = ? AND "+t.keyColumn+" IN ?", t.userID, t.deletedKeys).Error; err != nil {
			return fmt.Errorf("delete %T: %w", rows, err)
		}
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, upsertBatchSize).Error; err != nil {
		return fmt.Errorf("save %T: %w", rows, err)
	}
	return nil
}
