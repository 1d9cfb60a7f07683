package apptest

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"gangway/internal/database/databasetest"
	"gangway/migrations"
)

const lastMigrationOfVersion1 = 5

// NewUpgraded is New on a database of version 1.0.0 that insertStatements have filled.
func NewUpgraded(t testing.TB, insertStatements string) *Server {
	t.Helper()
	databaseURL := databasetest.CreateEmpty(t)
	pool, err := databasetest.Open(t, databaseURL).DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), lastMigrationOfVersion1)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), insertStatements)
	require.NoError(t, err)
	return New(t, "DATABASE_URL="+databaseURL)
}
