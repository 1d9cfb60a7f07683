// Package databasetest gives each test its own database on the PostgreSQL server of DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/internal/database"
)

// Parallel tests of several packages share the server's max_connections.
const maxConnections = 4

// GetServerURL returns DATABASE_URL. The default connects to the local socket as the OS user.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///gangway_dev")
}

// New returns a pool on a migrated database that is dropped when the test ends.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	db := Open(t, CreateEmpty(t))
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// CreateEmpty returns the URL of a database without tables that is dropped when the test ends.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	databaseURL, err := database.CreateTemporary(t.Context(), GetServerURL())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Open returns a pool that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}
