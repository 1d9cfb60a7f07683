package seed

import (
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode"
)

const (
	recordingNameWordCount  = 4
	recordingNameHashLength = 8
)

var recordingNameWordPattern = regexp.MustCompile(`[a-z0-9]{1,20}`)

// getRecordingPath names a recording by its language, first words and a hash of its voice and
// written text. Items with the same line share it, and an edit of the text detaches it.
func getRecordingPath(language string, line Line) string {
	words := recordingNameWordPattern.FindAllString(strings.ToLower(removeDiacritics(line.Text)), recordingNameWordCount)
	parts := slices.Concat([]string{language}, words, []string{hashVoicedText(line.Voice, line.Text)[:recordingNameHashLength]})
	return "recordings/" + language + "/" + strings.Join(parts, "-") + ".mp3"
}

// GetMaxRecordingDuration returns the longest plausible reading of text, about twice a normal one.
func GetMaxRecordingDuration(text string) time.Duration {
	duration := 2 * time.Second
	for _, character := range text {
		duration += 120 * time.Millisecond
		// A digit or a spelled letter is a whole word.
		if unicode.IsDigit(character) || unicode.IsUpper(character) {
			duration += 500 * time.Millisecond
		}
	}
	return duration
}

// listRecordingPaths returns the recordings of a content directory, sorted.
func listRecordingPaths(directory fs.FS) []string {
	paths, _ := fs.Glob(directory, "recordings/*/*.mp3") // Fails only for an invalid pattern.
	return paths
}

// ListUnusedRecordings returns the recordings of directory that match no published text.
func ListUnusedRecordings(content *Content, directory fs.FS) []string {
	isUsed := map[string]bool{}
	for _, asset := range content.ListAssets() {
		isUsed[asset.Path] = true
	}
	return slices.DeleteFunc(listRecordingPaths(directory), func(path string) bool { return isUsed[path] })
}
