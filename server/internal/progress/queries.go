package progress

import (
	_ "embed"

	"github.com/go-json-experiment/json"
	"gorm.io/gorm"
)

// The queries run on GORM's connection directly, because its builder expands each slice into one
// placeholder per element, which would defeat the prepared statement cache.
var (
	//go:embed queries/load_lessons.sql
	loadLessonsQuery string
	//go:embed queries/load_rows.sql
	loadRowsQuery string
	//go:embed queries/save_rows.sql
	saveRowsQuery string
	//go:embed queries/load_phrases.sql
	loadPhrasesQuery string
	//go:embed queries/save_phrases.sql
	savePhrasesQuery string
	//go:embed queries/read_changes.sql
	readChangesQuery string
)

// queryJSON decodes the one JSON value that query returns into result.
func queryJSON(db *gorm.DB, result any, query string, args ...any) error {
	var data []byte
	if err := db.Statement.ConnPool.QueryRowContext(db.Statement.Context, query, args...).Scan(&data); err != nil {
		return err
	}
	return json.Unmarshal(data, result)
}

func executeQuery(db *gorm.DB, query string, args ...any) error {
	_, err := db.Statement.ConnPool.ExecContext(db.Statement.Context, query, args...)
	return err
}
