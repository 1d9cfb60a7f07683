package seed

import (
	"io/fs"
	"slices"
)

// Files is a content directory, or the part of one that an import request holds. Paths are relative
// to that directory.
type Files interface {
	// ReadFile returns a seed file, or fs.ErrNotExist.
	ReadFile(path string) ([]byte, error)
	HasRecording(path string) bool
}

type directoryFiles struct {
	directory      fs.FS
	recordingPaths []string
}

func newDirectoryFiles(directory fs.FS) directoryFiles {
	return directoryFiles{directory: directory, recordingPaths: listRecordingPaths(directory)}
}

func (files directoryFiles) ReadFile(path string) ([]byte, error) {
	return fs.ReadFile(files.directory, path)
}

func (files directoryFiles) HasRecording(path string) bool {
	_, isFound := slices.BinarySearch(files.recordingPaths, path)
	return isFound
}
