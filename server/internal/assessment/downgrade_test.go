package assessment_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"gangway/internal/app/apptest"
	"gangway/internal/database/databasetest"
)

func dumpAssessmentRows(t *testing.T, db *gorm.DB) (rows []string) {
	query := "SELECT to_jsonb(a)::text FROM exam_attempts a UNION ALL SELECT to_jsonb(c)::text FROM certificates c ORDER BY 1"
	require.NoError(t, db.Raw(query).Scan(&rows).Error)
	return rows
}

func migrateUp(t *testing.T, provider *goose.Provider) {
	_, err := provider.Up(t.Context())
	require.NoError(t, err)
}

func TestDowngrade_RestoresTheRowsOfVersion1(t *testing.T) {
	t.Parallel()
	databaseURL, provider := apptest.CreateVersion1Database(t, version1Rows)
	db := databasetest.Open(t, databaseURL)
	expected := dumpAssessmentRows(t, db)
	migrateUp(t, provider)

	_, err := provider.DownTo(t.Context(), apptest.LastMigrationOfVersion1)

	require.NoError(t, err)
	assert.Equal(t, expected, dumpAssessmentRows(t, db))
	migrateUp(t, provider)
}

func TestDowngrade_RefusesADatabaseWithAPositionCertificate(t *testing.T) {
	t.Parallel()
	databaseURL, provider := apptest.CreateVersion1Database(t, version1Rows)
	migrateUp(t, provider)
	require.NoError(t, databasetest.Open(t, databaseURL).Exec("UPDATE certificates SET bank_id = 'en-bar-exam'").Error)

	_, err := provider.DownTo(t.Context(), apptest.LastMigrationOfVersion1)

	assert.ErrorContains(t, err, `column "level" of relation "certificates"`)
}
