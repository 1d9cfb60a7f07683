package seed

import (
	"regexp"
	"slices"
	"strings"
)

const (
	distractorCount = 3
	// maxNameLength keeps an item's full id within the API's limit of 200 characters.
	maxNameLength = 60
)

var (
	namePattern  = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)
	imagePattern = regexp.MustCompile(`^(fluent-emoji-flat|illustrations|hugeicons|game-icons):[a-z0-9]+(-[a-z0-9]+)*$`)

	courseKinds        = []string{KindLifeBoard, KindLifeHotel, KindPosition, KindLevel, KindInterview, KindStarter}
	tracks             = []string{"ocean", "river", "hotel"}
	tracksByCourseKind = map[string][]string{KindLifeBoard: {"ocean", "river"}, KindLifeHotel: {"hotel"}}
)

// structureChecker applies the structural rules to one file.
type structureChecker struct {
	language string
	errs     ErrorList
	idLines  map[string]int
}

func newStructureChecker(language string) *structureChecker {
	return &structureChecker{language: language, idLines: map[string]int{}}
}

func checkCourseStructure(course *Course) ErrorList {
	c := newStructureChecker(course.Language)
	c.checkName(course.Location, "directory name", course.Name)
	if c.requireOneOf(course.Location, "kind", course.Kind, courseKinds) {
		owner := "kind " + course.Kind
		allowedTracks, hasTrack := tracksByCourseKind[course.Kind]
		if c.requireOnlyIf(hasTrack, course.Location, "track", course.Track, owner) {
			c.requireOneOf(course.Location, "track", course.Track, allowedTracks)
		}
		if c.requireOnlyIf(course.Kind == KindPosition, course.Location, "position", course.Position, owner) {
			c.requireOneOf(course.Location, "position", course.Position, Positions)
		}
		if c.requireOnlyIf(course.Kind == KindLevel, course.Location, "level", course.Level, owner) {
			c.requireOneOf(course.Location, "level", course.Level, Levels)
		}
	}
	c.checkTranslatedText(course.Location, "title", course.Title)
	c.checkExplanation(course.Location, "description", &course.Description)
	c.checkImage(course.Location, course.Image)
	if course.Order < 1 {
		c.errs.addf(course.Location, "order", "order is required and must be at least 1")
	}
	if course.LessonEntries == nil {
		c.errs.addf(course.Location, "lessons", `lessons is required; an unpublished course has "lessons: []"`)
	}
	for index, entry := range course.LessonEntries {
		c.checkName(entry.Location, "lessons", entry.Name)
		if containsLesson(course.LessonEntries[:index], entry.Name) {
			c.errs.addf(entry.Location, "lessons", "lessons lists %q twice", entry.Name)
		}
	}
	return c.errs
}

func checkLessonStructure(language string, lesson *Lesson) ErrorList {
	c := newStructureChecker(language)
	c.checkTranslatedText(lesson.Location, "title", lesson.Title)
	c.checkExplanation(lesson.Location, "objective", &lesson.Objective)
	c.checkOneOf(lesson.Location, "position", lesson.Position, Positions)
	c.checkOneOf(lesson.Location, "track", lesson.Track, tracks)
	c.checkOneOf(lesson.Location, "topic", lesson.Topic, lessonTopics)
	if c.requireMapping(lesson.Location, "roles", lesson.Roles.Location) {
		c.checkRole(lesson.Roles.Location, SpeakerLearner, lesson.Roles.Learner)
		c.checkRole(lesson.Roles.Location, SpeakerPartner, lesson.Roles.Partner)
	}
	for _, word := range lesson.Words {
		c.checkItem(word.Location, word.ID, word.Tr, word.En)
		c.requireText(word.Location, "text", word.Text)
		c.checkImage(word.Location, word.Image)
		c.checkExplanation(word.Location, "note", word.Note)
	}
	for _, sentence := range lesson.Sentences {
		c.checkItem(sentence.Location, sentence.ID, sentence.Tr, sentence.En)
		c.requireText(sentence.Location, "text", sentence.Text)
		c.requireOneOf(sentence.Location, "speaker", sentence.Speaker, speakers)
		c.checkExplanation(sentence.Location, "note", sentence.Note)
	}
	if grammar := lesson.Grammar; c.requireMapping(lesson.Location, "grammar", grammar.Location) {
		c.checkItem(grammar.Location, grammar.ID, grammar.Tr, grammar.En)
		c.checkTranslatedText(grammar.Location, "title", grammar.Title)
		for _, example := range grammar.Examples {
			c.checkTranslatedText(grammar.Location, "examples", example)
		}
	}
	for _, exercise := range lesson.Exercises {
		c.checkExercise(exercise)
	}
	return c.errs
}

func checkBankStructure(bank *Bank) ErrorList {
	c := newStructureChecker(bank.Language)
	for _, question := range bank.Questions {
		c.checkQuestion(bank.Kind, question)
	}
	counts := bank.countQuestionsByGroup()
	for _, quota := range bank.Quotas() {
		if counts[quota.Group] < quota.Count {
			c.errs.addf(bank.Location, "questions", "the bank has %d %s questions; one test draws %d", counts[quota.Group], quota.Group, quota.Count)
		}
	}
	return c.errs
}

func (c *structureChecker) checkExercise(exercise Exercise) {
	location, format := exercise.Location, exercise.Format
	c.checkItem(location, exercise.ID, exercise.Tr, exercise.En)
	c.requireText(location, "answer", exercise.Answer)
	c.checkInstruction(exercise.Instruction)
	c.checkAudioOptions(location, exercise.AudioText, exercise.SpokenText, exercise.Voice)
	if !c.requireOneOf(location, "format", format, exerciseFormats) {
		return
	}
	owner := "format " + format
	c.requireOnlyIf(format != FormatWordOrder, location, "prompt", exercise.Prompt, owner)
	c.requireOnlyIf(format == FormatListenAndPick, location, "audioText", exercise.AudioText, owner)
	if format == FormatMultipleChoice || format == FormatListenAndPick {
		c.checkDistractors(location, exercise.Answer, exercise.Distractors)
		c.forbidIf(len(exercise.AcceptedAnswers) > 0, location, "acceptedAnswers", owner)
		return
	}
	c.forbidIf(len(exercise.Distractors) > 0, location, "distractors", owner)
	if gapCount := strings.Count(exercise.Prompt, gapMarker); format == FormatFillIn && gapCount != 1 {
		c.errs.addf(location, "prompt", "prompt has %d gaps (%s); expected 1", gapCount, gapMarker)
	}
	for _, accepted := range exercise.AcceptedAnswers {
		if format == FormatWordOrder && !slices.Equal(sortTiles(accepted), sortTiles(exercise.Answer)) {
			c.errs.addf(location, "acceptedAnswers", "accepted answer %q does not use the tiles of answer %q", accepted, exercise.Answer)
		}
	}
}

// sortTiles ignores case, as grading does.
func sortTiles(answer string) []string {
	return slices.Sorted(strings.FieldsSeq(strings.ToLower(answer)))
}

func (c *structureChecker) checkQuestion(bankKind string, question Question) {
	location := question.Location
	c.checkItem(location, question.ID, question.Tr, question.En)
	c.requireText(location, "prompt", question.Prompt)
	c.requireText(location, "answer", question.Answer)
	c.checkDistractors(location, question.Answer, question.Distractors)
	c.checkInstruction(question.Instruction)
	c.checkAudioOptions(location, question.AudioText, question.SpokenText, question.Voice)
	if bankKind == BankPlacement || question.Level != "" {
		c.requireOneOf(location, "level", question.Level, Levels)
	}
	if c.requireOneOf(location, "skill", question.Skill, skillsByBankKind[bankKind]) {
		c.requireOnlyIf(question.Skill == SkillListening, location, "audioText", question.AudioText, "skill "+question.Skill)
	}
	if question.Skill == SkillReading {
		c.requireText(location, "passage", question.Passage)
	}
}
