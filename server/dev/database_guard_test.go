package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
	"gangway/internal/database"
	"gangway/internal/database/databasetest"
)

func TestRun_RefusesDatabaseThatProductionHasServed(t *testing.T) {
	server := apptest.New(t)
	require.NoError(t, database.MarkAsProduction(t.Context(), server.DB))
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	t.Setenv("LISTEN_HOST", "127.0.0.1")
	t.Setenv("PORT", "0")

	assert.ErrorIs(t, run(t.Context(), false), errProductionDatabase)
}

func TestRefuseProductionDatabase_RefusesUnmarkedDatabaseWithOnlyRealLearners(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	server.SignIn(learnerEmail)

	assert.ErrorIs(t, refuseProductionDatabase(t.Context(), server.DB), errProductionDatabase)
}

func TestRefuseProductionDatabase_AcceptsEmptyDatabase(t *testing.T) {
	t.Parallel()
	assert.NoError(t, refuseProductionDatabase(t.Context(), databasetest.Open(t, databasetest.CreateEmpty(t))))
}

func TestRefuseProductionDatabase_AcceptsDevelopmentDatabase(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	require.NoError(t, createTestLogins(t.Context(), server.App))
	server.SignIn(learnerEmail)

	assert.NoError(t, refuseProductionDatabase(t.Context(), server.DB))
}
