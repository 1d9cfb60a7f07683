// Package seedtest provides small fixture content, so that editing a real lesson breaks no test.
//
// Each language has the courses starter, life-ocean, life-river, life-hotel, restaurant, bar,
// interview and a2 to c2 with 4 lessons each, and a1 with 40. A lesson's id is
// "<language>-<course>-lesson-<number>" and its items are w1, w2, s1, s2, g1 and e1 to e4. Banks have
// their full size; of the positions, only restaurant has an exam. The phrasebooks
// and interview questions are the files under collections.
package seedtest

import (
	"bytes"
	"embed"
	"fmt"
	"hash/crc32"
	"io/fs"
	"maps"
	"os"
	"slices"
	"strings"
	"sync"
	"testing/fstest"
	"text/template"

	"gangway/internal/seed"
)

// The texts that every bank question shares.
const (
	CorrectOption       = "correct option"
	ListeningTranscript = "This is the transcript."
)

var (
	//go:embed files.tmpl
	templateText string
	templates    = template.Must(template.New("").Parse(templateText))

	//go:embed collections
	collectionFiles embed.FS

	// Picture is a valid WebP file.
	//
	//go:embed picture.webp
	Picture []byte
)

type courseFixture struct {
	name        string
	lessonCount int
	Title       string
	Kind        string
	// Scope is the course.yaml line that names the track, position or level.
	Scope string
	Order int
}

// LessonNames is called by the course template.
func (course courseFixture) LessonNames() []string {
	names := make([]string, course.lessonCount)
	for index := range names {
		names[index] = fmt.Sprintf("lesson-%d", index+1)
	}
	return names
}

func listCourses() []courseFixture {
	courses := []courseFixture{
		{"life-ocean", 4, "Life on Board", seed.KindLifeBoard, "track: ocean", 1},
		{"life-river", 4, "Life on Board", seed.KindLifeBoard, "track: river", 2},
		{"life-hotel", 4, "Life in the Hotel", seed.KindLifeHotel, "track: hotel", 3},
		{"restaurant", 4, "Restaurant", seed.KindPosition, "position: restaurant", 4},
		{"bar", 4, "Bar", seed.KindPosition, "position: bar", 5},
		{"interview", 4, "Job Interview", seed.KindInterview, "", 9},
		{"starter", 4, "Starter", seed.KindStarter, "", 10},
		{"a1", 40, "A1", seed.KindLevel, "level: A1", 11},
	}
	for index, level := range seed.Levels[1:] {
		courses = append(courses, courseFixture{strings.ToLower(level), 4, level, seed.KindLevel, "level: " + level, 12 + index})
	}
	return courses
}

// NewFS returns the fixture as an in-memory content directory. The caller may add, replace and
// delete its entries, but must not modify a file's Data in place.
func NewFS() fstest.MapFS {
	return maps.Clone(getSharedFS())
}

// NewSubsetFS is NewFS with only the seed files whose path starts with one of prefixes, such as
// "en/bar" or "de/placement". It imports in a fraction of the time.
func NewSubsetFS(prefixes ...string) fstest.MapFS {
	directory := fstest.MapFS{}
	for path, file := range getSharedFS() {
		if slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(path, prefix) }) {
			directory[path] = file
		}
	}
	AddMedia(directory)
	return directory
}

// WriteContent writes the fixture to directory.
func WriteContent(directory string) error {
	return os.CopyFS(directory, getSharedFS())
}

// ReplaceText replaces the first oldText in a file of directory. It panics when oldText is absent.
func ReplaceText(directory fstest.MapFS, file, oldText, newText string) {
	before, after, isFound := strings.Cut(string(directory[file].Data), oldText)
	if !isFound {
		panic(fmt.Sprintf("seedtest: %s does not contain %q", file, oldText))
	}
	directory[file] = &fstest.MapFile{Data: []byte(before + newText + after)}
}

// NewMP3 returns 0.3 seconds of silence. Each variant gives different bytes.
func NewMP3(variant byte) []byte {
	// One MPEG-2 Layer III frame at 8 kbit/s, 16 kHz, mono. Decoders ignore its trailing bytes.
	frame := [36]byte{0xFF, 0xF3, 0x18, 0xC0, 35: variant}
	return bytes.Repeat(frame[:], 8)
}

var getSharedFS = sync.OnceValue(func() fstest.MapFS {
	directory := fstest.MapFS{}
	for _, language := range seed.Languages {
		for _, course := range listCourses() {
			directory[seed.CoursePath(language, course.name)] = renderFile("course", course)
			for index, name := range course.LessonNames() {
				data := map[string]any{"Title": course.Title, "Number": index + 1}
				directory[seed.LessonPath(language, course.name, name)] = renderFile("lesson-"+language, data)
			}
		}
		for _, key := range seed.ListBankKeys(language) {
			if key.Position == "" || key.Position == "restaurant" {
				directory[key.Path()] = renderFile("bank", listQuestions(key))
			}
		}
	}
	addCollections(directory)
	AddMedia(directory)
	return directory
})

func addCollections(directory fstest.MapFS) {
	// Neither call can fail on embedded files.
	paths, _ := fs.Glob(collectionFiles, "collections/*/*/*.yaml")
	for _, path := range paths {
		data, _ := collectionFiles.ReadFile(path)
		directory[strings.TrimPrefix(path, "collections/")] = &fstest.MapFile{Data: data}
	}
}

func listQuestions(key seed.BankKey) []seed.Question {
	var questions []seed.Question
	for _, quota := range key.Quotas() {
		for index := range 3 * quota.Count {
			question := seed.Question{
				ID:        fmt.Sprintf("q%d", len(questions)+1),
				Skill:     quota.Group,
				Prompt:    fmt.Sprintf("%s question %d", quota.Group, index+1),
				AudioText: ListeningTranscript,
				Answer:    CorrectOption,
			}
			if key.Kind == seed.BankPlacement {
				question.Skill, question.Level = seed.SkillGrammar, quota.Group
			}
			questions = append(questions, question)
		}
	}
	return questions
}

// AddMedia adds a file for each clip and picture of directory, whose seed files must be valid.
func AddMedia(directory fstest.MapFS) {
	content, errs := seed.Load(directory)
	if len(errs) > 0 {
		panic(errs)
	}
	for _, asset := range content.ListAssets() {
		data := Picture
		if asset.Image == "" {
			data = NewMP3(byte(crc32.ChecksumIEEE([]byte(asset.Path)) % 256))
		}
		directory[asset.Path] = &fstest.MapFile{Data: data}
	}
}

// AddRecording gives the first clip with text a recording, and returns its path.
func AddRecording(directory fstest.MapFS, text string) string {
	content, _ := seed.Load(directory)
	assets := content.ListAssets()
	path := assets[slices.IndexFunc(assets, func(asset seed.Asset) bool { return asset.Clip.Text == text })].Clip.RecordingPath
	// No rendered clip of the fixture has this length.
	directory[path] = &fstest.MapFile{Data: bytes.Repeat(NewMP3(0), 3)}
	return path
}

func renderFile(templateName string, data any) *fstest.MapFile {
	var output bytes.Buffer
	if err := templates.ExecuteTemplate(&output, templateName, data); err != nil {
		panic(err)
	}
	return &fstest.MapFile{Data: output.Bytes()}
}
