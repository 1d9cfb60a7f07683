// Package media stores audio and pictures under the SHA-256 of their bytes. A stored file never
// changes, so several server instances can share the directory without coordination.
package media

import (
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"slices"

	"github.com/natefinch/atomic"
	"golang.org/x/sync/errgroup"

	"gangway/internal/apperror"
)

// Each write waits for its own fsync, and each read for the disk, which serves both faster in groups.
const maxConcurrentFiles = 8

// Store is a directory of media files.
type Store struct {
	directory string
	logger    *slog.Logger
}

// NewStore creates directory if necessary.
func NewStore(directory string, logger *slog.Logger) (*Store, error) {
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Store{directory: directory, logger: logger}, nil
}

// Save writes each file that is missing or damaged.
func (s *Store) Save(files ...File) error {
	var group errgroup.Group
	group.SetLimit(maxConcurrentFiles)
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

// Contains reports whether the store has the file intact. name may be any text.
func (s *Store) Contains(name string) bool {
	if !namePattern.MatchString(name) {
		return false
	}
	return isIntact(filepath.Join(s.directory, name))
}

// ListMissing returns the names whose file is missing or damaged.
func (s *Store) ListMissing(names []string) ([]string, error) {
	if _, err := os.Stat(s.directory); err != nil {
		return nil, fmt.Errorf("read MEDIA_DIRECTORY: %w", err)
	}
	missingNames := slices.Clone(names)
	var group errgroup.Group
	group.SetLimit(maxConcurrentFiles)
	for index, name := range names {
		group.Go(func() error {
			if s.Contains(name) {
				missingNames[index] = ""
			}
			return nil
		})
	}
	err := group.Wait()
	return slices.DeleteFunc(missingNames, func(name string) bool { return name == "" }), err
}

// Open returns apperror.ErrNotFound, and logs name, for a missing or damaged file. name may be any
// text.
func (s *Store) Open(name string) (*os.File, error) {
	if !namePattern.MatchString(name) {
		return nil, apperror.ErrNotFound
	}
	file, err := openVerified(filepath.Join(s.directory, name))
	if errors.Is(err, fs.ErrNotExist) || errors.Is(err, errDamaged) {
		s.logger.Warn("media file is unavailable", "name", name, "error", err)
		return nil, apperror.ErrNotFound.WithMessage("media file " + name + " is missing or damaged")
	}
	return file, err
}
