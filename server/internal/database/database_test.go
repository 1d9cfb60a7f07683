package database_test

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"gangway/internal/database"
	"gangway/internal/database/databasetest"
)

func TestOpen_ReportsUnreachableServerInOneLineWithoutPassword(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = database.Open(t.Context(), "postgres://gangway:secret-password@"+listener.Addr().String()+"/gangway", 1)

	require.ErrorContains(t, err, listener.Addr().String()+" (DATABASE_URL)")
	assert.NotContains(t, err.Error(), "secret-password")
	assert.NotContains(t, err.Error(), "\n")
}

func TestOpen_ReportsMalformedURLWithoutPassword(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://gangway:secret/password%@localhost:port/gangway", 1)

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestMigrate_SucceedsForConcurrentCallers(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)
	var group errgroup.Group

	for range 2 {
		db := databasetest.Open(t, databaseURL)
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, group.Wait())
}

func TestCreateIfMissing_CreatesDatabaseOnceAndKeepsItsData(t *testing.T) {
	databaseURL := databasetest.CreateEmpty(t)
	require.NoError(t, database.Drop(t.Context(), databaseURL))

	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL))
	db := databasetest.Open(t, databaseURL)
	require.NoError(t, db.Exec("CREATE TABLE marker ()").Error)
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL))

	assert.True(t, db.Migrator().HasTable("marker"))
}

func TestIsUnavailable_SeparatesLostConnectionFromQueryError(t *testing.T) {
	db := databasetest.Open(t, databasetest.CreateEmpty(t))

	assert.False(t, database.IsUnavailable(db.Exec("SELECT 1 / 0").Error))
	assert.True(t, database.IsUnavailable(db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error))
}
