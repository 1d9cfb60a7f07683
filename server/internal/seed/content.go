// Package seed reads and validates the YAML files in which editors write courses and question banks.
//
// Structural rules are those that an import depends on; the Load functions apply them. Editorial
// rules (counts, repetition, option lengths) are applied separately by CheckEditorialRules.
package seed

// Study languages.
const (
	English = "en"
	German  = "de"
)

// Languages lists the study languages, each of which is a directory of the content directory.
var Languages = []string{English, German}

// Levels lists the CEFR levels in ascending order.
var Levels = []string{"A1", "A2", "B1", "B2", "C1", "C2"}

// Positions lists the jobs that have a course, an exam and a phrasebook.
var Positions = []string{"restaurant", "bar", "galley", "reception", "cabin"}

// Content is a loaded content directory.
type Content struct {
	Courses []*Course
	Banks   []*Bank
}

// ListFiles returns the paths of the loaded seed files, without pronunciation.yaml.
func (content *Content) ListFiles() []string {
	var files []string
	for _, course := range content.Courses {
		if !course.IsCollection() {
			files = append(files, course.File)
		}
		files = append(files, course.ListLessonFiles()...)
	}
	for _, bank := range content.Banks {
		files = append(files, bank.File)
	}
	return files
}

// Explanation is a text in both explanation languages.
type Explanation struct {
	Location
	Tr string `yaml:"tr"`
	En string `yaml:"en"`
}

// TranslatedText is a text in the study language with its translations. English content omits En.
type TranslatedText struct {
	Location
	Text string `yaml:"text"`
	Tr   string `yaml:"tr"`
	En   string `yaml:"en"`
}
