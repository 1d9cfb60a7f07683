package seed

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

// Location is the position of a YAML mapping, and of each of its keys, in a seed file.
type Location struct {
	// File is slash-separated and relative to the content directory.
	File     string
	Line     int
	keyLines []keyLine
	// refusedKeys are the keys whose value the decoder has reported and left empty or incomplete.
	refusedKeys []string
}

type keyLine struct {
	key  string
	line int
}

// findLine returns the line of key, or that of the mapping when key is absent.
func (location Location) findLine(key string) int {
	for _, entry := range location.keyLines {
		if entry.key == key {
			return entry.line
		}
	}
	return max(location.Line, 1)
}

// Error is one violated rule.
type Error struct {
	File    string
	Line    int
	Message string
}

func (err Error) Error() string {
	return fmt.Sprintf("%s:%d: %s", err.File, err.Line, err.Message)
}

// ErrorList collects violations so that an editor sees all of them at once.
type ErrorList []Error

func (list ErrorList) Error() string {
	lines := make([]string, len(list))
	for index, err := range list {
		lines[index] = err.Error()
	}
	return strings.Join(lines, "\n")
}

// Err returns the list sorted by file and line, or nil when it is empty.
func (list ErrorList) Err() error {
	if len(list) == 0 {
		return nil
	}
	slices.SortFunc(list, func(a, b Error) int {
		return cmp.Or(cmp.Compare(a.File, b.File), cmp.Compare(a.Line, b.Line), cmp.Compare(a.Message, b.Message))
	})
	return list
}

// addf ignores a refused key, whose violations only follow from the decoder's error.
func (list *ErrorList) addf(location Location, key, format string, arguments ...any) {
	if slices.Contains(location.refusedKeys, key) {
		return
	}
	*list = append(*list, Error{File: location.File, Line: location.findLine(key), Message: fmt.Sprintf(format, arguments...)})
}
