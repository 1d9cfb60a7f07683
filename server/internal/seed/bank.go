package seed

import (
	"path"
	"strings"
)

// Bank kinds.
const (
	BankExam      = "exam"
	BankPlacement = "placement"
	BankScreening = "screening"
)

// Question skills.
const (
	SkillListening  = "listening"
	SkillReading    = "reading"
	SkillGrammar    = "grammar"
	SkillVocabulary = "vocabulary"
	SkillNumbers    = "numbers"
)

// Quota is the number of questions that one test draws from a group.
type Quota struct {
	// Group is a level in a placement test and a skill in the other tests.
	Group string
	Count int
}

var quotasByBankKind = map[string][]Quota{
	BankExam:      {{SkillListening, 8}, {SkillReading, 4}, {SkillGrammar, 10}, {SkillVocabulary, 8}},
	BankPlacement: {{"A1", 5}, {"A2", 4}, {"B1", 3}, {"B2", 3}, {"C1", 3}, {"C2", 2}},
	BankScreening: {{SkillListening, 14}, {SkillGrammar, 19}, {SkillVocabulary, 12}, {SkillNumbers, 4}, {SkillReading, 1}},
}

// positionExamQuotas favours listening, since the job is to understand a guest and reply.
var positionExamQuotas = []Quota{{SkillListening, 12}, {SkillReading, 3}, {SkillGrammar, 7}, {SkillVocabulary, 8}}

var skillsByBankKind = map[string][]string{
	BankExam:      {SkillListening, SkillReading, SkillGrammar, SkillVocabulary},
	BankPlacement: {SkillReading, SkillGrammar, SkillVocabulary},
	BankScreening: {SkillListening, SkillReading, SkillGrammar, SkillVocabulary, SkillNumbers},
}

// BankKey identifies a question bank. An exam bank has either a Level or a Position.
type BankKey struct {
	Language string
	Kind     string
	Level    string
	Position string
}

// ListBankKeys returns the key of every bank that a language can have.
func ListBankKeys(language string) []BankKey {
	keys := []BankKey{{Language: language, Kind: BankPlacement}, {Language: language, Kind: BankScreening}}
	for _, level := range Levels {
		keys = append(keys, BankKey{Language: language, Kind: BankExam, Level: level})
	}
	for _, position := range Positions {
		keys = append(keys, BankKey{Language: language, Kind: BankExam, Position: position})
	}
	return keys
}

// ParseBankID is the inverse of BankKey.ID.
func ParseBankID(id string) (key BankKey, isKnown bool) {
	for _, language := range Languages {
		for _, key := range ListBankKeys(language) {
			if key.ID() == id {
				return key, true
			}
		}
	}
	return BankKey{}, false
}

// ID returns the bank's stable identifier, such as "en-a1-exam", "en-bar-exam" or "de-placement".
func (key BankKey) ID() string {
	return strings.ReplaceAll(strings.TrimSuffix(key.Path(), ".yaml"), "/", "-")
}

// Path returns the path of the published bank within the content directory.
func (key BankKey) Path() string {
	return path.Join(key.Language, strings.ToLower(key.Level), key.Position, key.Kind+".yaml")
}

// Quotas returns the composition of one test, in the order in which it is asked.
func (key BankKey) Quotas() []Quota {
	if key.Position != "" {
		return positionExamQuotas
	}
	return quotasByBankKind[key.Kind]
}

// Bank is an exam.yaml, placement.yaml or screening.yaml.
type Bank struct {
	Location
	Questions []Question `yaml:"questions"`

	BankKey
	// IsDraft reports that the file's name ends in ".draft.yaml".
	IsDraft bool
}

// Question is a multiple-choice question of a bank.
type Question struct {
	Location
	ID          string       `yaml:"id"`
	Level       string       `yaml:"level"`
	Skill       string       `yaml:"skill"`
	AudioText   string       `yaml:"audioText"`
	SpokenText  string       `yaml:"spokenText"`
	Voice       string       `yaml:"voice"`
	Passage     string       `yaml:"passage"`
	Prompt      string       `yaml:"prompt"`
	Instruction *Explanation `yaml:"instruction"`
	Answer      string       `yaml:"answer"`
	Distractors []string     `yaml:"distractors"`
	Tr          string       `yaml:"tr"`
	En          string       `yaml:"en"`

	Clip Clip
}

// GetGroup returns the Quota.Group that question counts towards.
func (bank *Bank) GetGroup(question Question) string {
	if bank.Kind == BankPlacement {
		return question.Level
	}
	return question.Skill
}

func (bank *Bank) countQuestionsByGroup() map[string]int {
	counts := map[string]int{}
	for _, question := range bank.Questions {
		counts[bank.GetGroup(question)]++
	}
	return counts
}
