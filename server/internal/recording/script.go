// Package recording writes the script for voice actors and imports what they record.
package recording

import (
	"cmp"
	"path"
	"slices"
	"strings"

	"gangway/internal/seed"
)

// ScriptFilter selects the lines of a script. An empty Language or CourseID matches all.
type ScriptFilter struct {
	Language string
	// CourseID selects a course with its exam.
	CourseID        string
	IsFreeOnly      bool
	IncludeRecorded bool
}

// ScriptHeader names the cells of a row of BuildScript.
var ScriptHeader = []string{"file name", "voice", "text", "speaker", "line before", "used in"}

// BuildScript returns one row for each file to record, by voice and then in teaching order. A line
// that several items share appears once.
func BuildScript(content *seed.Content, filter ScriptFilter) [][]string {
	assets := listAssets(content, filter)
	slices.SortStableFunc(assets, func(a, b seed.Asset) int {
		return cmp.Or(cmp.Compare(a.Clip.Language, b.Clip.Language), cmp.Compare(a.Clip.Voice, b.Clip.Voice))
	})
	var rows [][]string
	isListed := map[string]bool{}
	for _, asset := range assets {
		clip := asset.Clip
		if asset.Image != "" || isListed[clip.RecordingPath] || clip.HasRecording && !filter.IncludeRecorded {
			continue
		}
		isListed[clip.RecordingPath] = true
		rows = append(rows, []string{getBaseName(clip.RecordingPath) + ".wav", clip.Voice, clip.Text, clip.Speaker, clip.PreviousText, asset.File})
	}
	return rows
}

func listAssets(content *seed.Content, filter ScriptFilter) []seed.Asset {
	var assets []seed.Asset
	courses := slices.SortedStableFunc(slices.Values(content.Courses), func(a, b *seed.Course) int { return cmp.Compare(a.Order, b.Order) })
	for _, course := range courses {
		for index, lesson := range course.Lessons {
			isFree := course.IsFreeLesson(lesson, index) && course.Kind != seed.KindInterview
			if filter.matchesCourse(course.Language, course.ID()) && (isFree || !filter.IsFreeOnly) {
				assets = append(assets, lesson.ListAssets()...)
			}
		}
	}
	for _, bank := range content.Banks {
		if filter.matchesCourse(bank.Language, strings.TrimSuffix(bank.ID(), "-"+seed.BankExam)) && !filter.IsFreeOnly {
			assets = append(assets, bank.ListAssets()...)
		}
	}
	return assets
}

func (filter ScriptFilter) matchesCourse(language, courseID string) bool {
	return cmp.Or(filter.Language, language) == language && cmp.Or(filter.CourseID, courseID) == courseID
}

// getBaseName returns the name by which a file matches a line: in lower case, without its extension.
func getBaseName(filePath string) string {
	name := path.Base(filePath)
	return strings.ToLower(strings.TrimSpace(strings.TrimSuffix(name, path.Ext(name))))
}
