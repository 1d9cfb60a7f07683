package main

import (
	"fmt"
	"os"
	"path/filepath"

	"gangway/internal/seed"
)

// loadContent fails on any structural error, since the clips of a broken file would look unused.
func loadContent(directory string) (*seed.Content, error) {
	content, errs := seed.Load(os.DirFS(directory))
	if len(errs) > 0 {
		return nil, formatSeedErrors(directory, errs)
	}
	return content, nil
}

// formatSeedErrors prefixes each file with directory, so that a terminal or an editor can open it.
func formatSeedErrors(directory string, errs seed.ErrorList) error {
	for index := range errs {
		errs[index].File = filepath.Join(directory, errs[index].File)
	}
	return fmt.Errorf("%w\nErrors: %d", errs.Err(), len(errs))
}
