package apptest

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"gangway/internal/database/databasetest"
	"gangway/migrations"
)

// LastMigrationOfVersion1 is the schema version that version 1.0.0 released.
const LastMigrationOfVersion1 = 5

// NewUpgraded is New on a database of version 1.0.0 that insertStatements have filled.
func NewUpgraded(t testing.TB, insertStatements string) *Server {
	t.Helper()
	databaseURL, _ := CreateVersion1Database(t, insertStatements)
	return New(t, "DATABASE_URL="+databaseURL)
}

// CreateVersion1Database returns the URL of a database of version 1.0.0 that insertStatements have
// filled, and the provider that migrates it.
func CreateVersion1Database(t testing.TB, insertStatements string) (string, *goose.Provider) {
	t.Helper()
	databaseURL := databasetest.CreateEmpty(t)
	pool, err := databasetest.Open(t, databaseURL).DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), LastMigrationOfVersion1)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), insertStatements)
	require.NoError(t, err)
	return databaseURL, provider
}
