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

// MaxConnections is small, because the parallel tests of several packages share one server.
const MaxConnections = 4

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
	dropAtCleanup(t, databaseURL)
	return databaseURL
}

// CreateCopy is CreateEmpty with the contents of the database of sourceURL.
func CreateCopy(t testing.TB, sourceURL string) string {
	t.Helper()
	databaseURL, err := database.CreateTemporaryCopy(t.Context(), sourceURL)
	require.NoError(t, err)
	dropAtCleanup(t, databaseURL)
	return databaseURL
}

func dropAtCleanup(t testing.TB, databaseURL string) {
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })
}

// Open returns a pool that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, MaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	return db
}
