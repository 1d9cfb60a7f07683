package apptest

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"testing"

	"gangway/internal/catalog"
	"gangway/internal/catalog/catalogtest"
	"gangway/internal/database"
	"gangway/internal/database/databasetest"
	"gangway/internal/media"
)

// template is the storage that a new Server copies. The zero value is empty storage.
type template struct {
	databaseURL    string
	mediaDirectory string
}

var migratedTemplate, contentTemplate template

// RunWithTemplates runs the tests and returns the exit code. A package that starts many servers
// calls it from TestMain: copying a database is ten times faster than migrating and importing.
func RunWithTemplates(m *testing.M) int {
	ctx := context.Background()
	exitCode := 1
	err := migratedTemplate.create(ctx, false)
	if err == nil {
		err = contentTemplate.create(ctx, true)
	}
	if err == nil {
		exitCode = m.Run()
	}
	if err = errors.Join(err, migratedTemplate.remove(ctx), contentTemplate.remove(ctx)); err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	return exitCode
}

func (t *template) create(ctx context.Context, hasContent bool) error {
	databaseURL, err := database.CreateTemporary(ctx, databasetest.GetServerURL())
	if err != nil {
		return err
	}
	t.databaseURL = databaseURL
	db, err := database.Open(ctx, databaseURL, databasetest.MaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil || !hasContent {
		return err
	}

	if t.mediaDirectory, err = os.MkdirTemp("", "gangway-media-"); err != nil {
		return err
	}
	store, err := media.NewStore(t.mediaDirectory, slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	return catalogtest.ImportFixture(ctx, catalog.NewService(db, store))
}

func (t *template) copyStorage(tb testing.TB) (databaseURL, mediaDirectory string) {
	tb.Helper()
	mediaDirectory = tb.TempDir()
	if t.databaseURL == "" {
		return databasetest.CreateEmpty(tb), mediaDirectory
	}
	if t.mediaDirectory != "" {
		if err := os.CopyFS(mediaDirectory, os.DirFS(t.mediaDirectory)); err != nil {
			tb.Fatal(err)
		}
	}
	return databasetest.CreateCopy(tb, t.databaseURL), mediaDirectory
}

func (t *template) remove(ctx context.Context) error {
	if t.databaseURL == "" {
		return nil
	}
	return errors.Join(database.Drop(ctx, t.databaseURL), os.RemoveAll(t.mediaDirectory))
}
