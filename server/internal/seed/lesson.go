package seed

// Exercise formats.
const (
	FormatMultipleChoice = "multiple_choice"
	FormatFillIn         = "fill_in"
	FormatWordOrder      = "word_order"
	FormatListenAndPick  = "listen_and_pick"
)

// Dialogue speakers.
const (
	SpeakerLearner = "learner"
	SpeakerPartner = "partner"
)

// gapMarker stands for the missing words in a prompt.
const gapMarker = "___"

var (
	exerciseFormats = []string{FormatMultipleChoice, FormatFillIn, FormatWordOrder, FormatListenAndPick}
	speakers        = []string{SpeakerLearner, SpeakerPartner}
	lessonTopics    = []string{"first_days", "safety"}
)

// Lesson is one lesson file. In a collection it is one phrasebook file or one interview question.
type Lesson struct {
	Location
	Title     TranslatedText `yaml:"title"`
	Objective Explanation    `yaml:"objective"`
	Roles     Roles          `yaml:"roles"`
	Words     []Word         `yaml:"words"`
	Sentences []Sentence     `yaml:"sentences"`
	Grammar   Grammar        `yaml:"grammar"`
	Exercises []Exercise     `yaml:"exercises"`

	// A lesson with a Position or a Track is only for the learners who have it.
	Position string `yaml:"position"`
	Track    string `yaml:"track"`
	// A lesson with a Topic comes early for a learner who is about to join.
	Topic string `yaml:"topic"`

	// ID is the course's ID and the file's name, such as "en-restaurant-allergies".
	ID string
	// IsDraft reports that course.yaml does not list the lesson, or that its file is a *.draft.yaml.
	IsDraft bool

	// Only the lessons of a collection have the fields below.
	Situations        []Situation
	InterviewQuestion *InterviewQuestion
}

// Roles are the two people of a dialogue.
type Roles struct {
	Location
	Learner Role `yaml:"learner"`
	Partner Role `yaml:"partner"`
}

// Role is the title and the voice of one speaker.
type Role struct {
	Location
	Text  string `yaml:"text"`
	Tr    string `yaml:"tr"`
	En    string `yaml:"en"`
	Voice string `yaml:"voice"`
}

// Title returns the role without its voice.
func (role Role) Title() TranslatedText {
	return TranslatedText{Location: role.Location, Text: role.Text, Tr: role.Tr, En: role.En}
}

// Word is a word or set phrase that a lesson teaches.
type Word struct {
	Location
	ID         string       `yaml:"id"`
	Text       string       `yaml:"text"`
	Plural     string       `yaml:"plural"`
	Forms      string       `yaml:"forms"`
	SpokenText string       `yaml:"spokenText"`
	Tr         string       `yaml:"tr"`
	En         string       `yaml:"en"`
	Image      Image        `yaml:"image"`
	Note       *Explanation `yaml:"note"`

	Clip Clip
}

// Sentence is one line of a dialogue.
type Sentence struct {
	Location
	ID         string       `yaml:"id"`
	Speaker    string       `yaml:"speaker"`
	Text       string       `yaml:"text"`
	SpokenText string       `yaml:"spokenText"`
	Tr         string       `yaml:"tr"`
	En         string       `yaml:"en"`
	Note       *Explanation `yaml:"note"`

	Clip Clip
}

// Grammar is a lesson's grammar card.
type Grammar struct {
	Location
	ID       string           `yaml:"id"`
	Title    TranslatedText   `yaml:"title"`
	Tr       string           `yaml:"tr"`
	En       string           `yaml:"en"`
	Examples []TranslatedText `yaml:"examples"`
}

// Exercise is one graded step of a lesson. Format decides which fields apply.
type Exercise struct {
	Location
	ID              string       `yaml:"id"`
	Format          string       `yaml:"format"`
	AudioText       string       `yaml:"audioText"`
	SpokenText      string       `yaml:"spokenText"`
	Voice           string       `yaml:"voice"`
	Prompt          string       `yaml:"prompt"`
	Instruction     *Explanation `yaml:"instruction"`
	Answer          string       `yaml:"answer"`
	AcceptedAnswers []string     `yaml:"acceptedAnswers"`
	Distractors     []string     `yaml:"distractors"`
	Tr              string       `yaml:"tr"`
	En              string       `yaml:"en"`

	Clip Clip
}
