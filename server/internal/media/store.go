// Package media stores audio and pictures under the SHA-256 of their bytes. A stored file never
// changes, so several server instances can share the directory without coordination.
package media

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"slices"

	"github.com/natefinch/atomic"
	"golang.org/x/sync/errgroup"

	"gangway/internal/apperror"
)

// Each write waits for its own fsync, which a disk serves faster in groups.
const maxConcurrentWrites = 8

// Store is a directory of media files.
type Store struct {
	directory string
}

// NewStore creates directory if necessary.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Save writes each file that the store lacks.
func (s *Store) Save(files ...File) error {
	var group errgroup.Group
	group.SetLimit(maxConcurrentWrites)
	for _, file := range files {
		if !s.Contains(file.Name) {
			group.Go(func() error { return WriteFileAtomically(filepath.Join(s.directory, file.Name), file.Data) })
		}
	}
	return group.Wait()
}

// WriteFileAtomically leaves no partial file at path, even after a crash.
func WriteFileAtomically(path string, data []byte) error {
	if err := atomic.WriteFile(path, bytes.NewReader(data)); err != nil {
		return err
	}
	return os.Chmod(path, 0o644)
}

// Contains reports whether the store has the file. name may be any text.
func (s *Store) Contains(name string) bool {
	if !namePattern.MatchString(name) {
		return false
	}
	_, err := os.Stat(filepath.Join(s.directory, name))
	return err == nil
}

// ListMissing returns the names that the store lacks. It suits thousands of names, since it reads
// the directory once.
func (s *Store) ListMissing(names []string) ([]string, error) {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return nil, fmt.Errorf("list MEDIA_DIRECTORY: %w", err)
	}
	isStored := make(map[string]bool, len(entries))
	for _, entry := range entries {
		isStored[entry.Name()] = true
	}
	return slices.DeleteFunc(slices.Clone(names), func(name string) bool { return isStored[name] }), nil
}

// Open returns apperror.ErrNotFound unless the store has the file. name may be any text.
func (s *Store) Open(name string) (*os.File, error) {
	if !namePattern.MatchString(name) {
		return nil, apperror.ErrNotFound
	}
	file, err := os.Open(filepath.Join(s.directory, name))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.ErrNotFound.WithMessage("media file " + name + " does not exist")
	}
	return file, err
}
