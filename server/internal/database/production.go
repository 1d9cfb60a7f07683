package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type productionMarker struct {
	ID int
}

// MarkAsProduction records that the production server has served the database.
func MarkAsProduction(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&productionMarker{ID: 1}).Error; err != nil {
		return fmt.Errorf("mark database as production: %w", err)
	}
	return nil
}

// IsMarkedAsProduction reports whether MarkAsProduction has run. db need not be migrated.
func IsMarkedAsProduction(ctx context.Context, db *gorm.DB) (bool, error) {
	return HasRows(db.WithContext(ctx).Model(&productionMarker{}))
}

// HasRows reports whether query finds a row. A table that does not exist has none.
func HasRows(query *gorm.DB) (bool, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	if hasSQLState(err, codeUndefinedTable) {
		return false, nil
	}
	return rowCount > 0, err
}
