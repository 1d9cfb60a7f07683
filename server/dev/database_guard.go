package main

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"gangway/internal/account/accounttest"
	"gangway/internal/database"
)

var errProductionDatabase = errors.New("DATABASE_URL names a database that the production server has served; unset it, or name a development database")

// refuseProductionDatabase changes nothing in db, which need not be migrated.
func refuseProductionDatabase(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	var testAuthIDs []string
	for _, login := range testLogins {
		testAuthIDs = append(testAuthIDs, accounttest.FakeAuthIDPrefix+login.email)
	}
	isMarked, markErr := database.IsMarkedAsProduction(ctx, db)
	hasUsers, usersErr := database.HasRows(db.Table("users"))
	hasTestLogins, loginsErr := database.HasRows(db.Table("users").Where("auth_id IN ?", testAuthIDs))
	if err := errors.Join(markErr, usersErr, loginsErr); err != nil {
		return fmt.Errorf("inspect DATABASE_URL: %w", err)
	}
	// Version 1.0.0 set no mark, but the dev server creates the test logins before any other user.
	if isMarked || (hasUsers && !hasTestLogins) {
		return errProductionDatabase
	}
	return nil
}
