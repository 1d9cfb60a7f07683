package seed

import (
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	minPicturesPerLesson = 2
	// bankSizeFactor is the number of tests that a bank can fill without repeating a question.
	bankSizeFactor = 3
	// maxLongestAnswerPercent limits how often picking the longest option is correct. Chance is 25.
	maxLongestAnswerPercent = 35
	// minChoiceSampleSize is the number of questions below which that percentage is mostly noise.
	minChoiceSampleSize = 20
)

type countRange struct{ minimum, maximum int }

var (
	wordCountRange     = countRange{8, 8}
	sentenceCountRange = countRange{6, 8}
	exampleCountRange  = countRange{2, 3}
	exerciseCountRange = countRange{8, 8}
	tileCountRange     = countRange{4, 12}
)

func (r countRange) contains(count int) bool {
	return r.minimum <= count && count <= r.maximum
}

func (r countRange) String() string {
	if r.minimum == r.maximum {
		return strconv.Itoa(r.minimum)
	}
	return strconv.Itoa(r.minimum) + " to " + strconv.Itoa(r.maximum)
}

// editorialChecker applies the rules that make a course good rather than importable.
type editorialChecker struct {
	errs ErrorList
}

// CheckEditorialRules reports wrong counts, repeated material and guessable answers.
func CheckEditorialRules(content *Content) ErrorList {
	c := &editorialChecker{}
	for _, course := range content.Courses {
		if course.IsCollection() {
			c.checkCollection(course)
		} else {
			c.checkCourse(course)
		}
		for _, lesson := range course.Lessons {
			c.checkClips(lesson.ListAssets())
		}
	}
	for _, bank := range content.Banks {
		c.checkBank(bank)
	}
	c.checkRepeatedSentences(content.Courses)
	c.checkRepeatedQuestions(content)
	return c.errs
}

func (c *editorialChecker) checkCourse(course *Course) {
	if limit, isKnown := lessonCountsByCourseKind[course.Kind]; isKnown {
		c.checkCount(course.Location, "lessons", len(course.LessonEntries), countRange{0, limit})
	}
	isInstructionRequired := course.Level == "" || course.Level == "A1"
	var choices choiceStatistics
	for _, lesson := range course.Lessons {
		c.checkWords(course.Language, lesson)
		c.checkDialogue(course.Language, lesson)
		if lesson.Grammar.File != "" {
			c.checkCount(lesson.Grammar.Location, "examples", len(lesson.Grammar.Examples), exampleCountRange)
		}
		c.checkExercises(lesson, isInstructionRequired && course.Kind != "")
		for _, exercise := range lesson.Exercises {
			choices.addQuestion(exercise.Answer, exercise.Distractors)
		}
	}
	c.checkAnswerLengths(course.Location, choices)
	c.checkRepeatedWords(course)
}

func (c *editorialChecker) checkCollection(course *Course) {
	for _, lesson := range course.Lessons {
		if question := lesson.InterviewQuestion; question != nil {
			c.checkParaphrase(course.Language, question.Location, question.Text, question.En)
		} else {
			c.checkPhrasebook(course.Language, lesson)
		}
	}
}

func (c *editorialChecker) checkWords(language string, lesson *Lesson) {
	c.checkCount(lesson.Location, "words", len(lesson.Words), wordCountRange)
	pictureCount := 0
	for _, word := range lesson.Words {
		c.checkParaphrase(language, word.Location, word.Text, word.En)
		if word.Image != "" {
			pictureCount++
		}
	}
	if pictureCount < minPicturesPerLesson {
		c.errs.addf(lesson.Location, "words", "%d words have an image; expected at least %d", pictureCount, minPicturesPerLesson)
	}
}

func (c *editorialChecker) checkDialogue(language string, lesson *Lesson) {
	c.checkCount(lesson.Location, "sentences", len(lesson.Sentences), sentenceCountRange)
	if partner := lesson.Roles.Partner; partner.Voice != "" && partner.Voice == lesson.Roles.Learner.Voice {
		c.errs.addf(partner.Location, "voice", "both roles have the voice %q; expected different voices", partner.Voice)
	}
	for _, speaker := range speakers {
		if !slices.ContainsFunc(lesson.Sentences, func(sentence Sentence) bool { return sentence.Speaker == speaker }) {
			c.errs.addf(lesson.Location, "sentences", "no sentence has the speaker %s", speaker)
		}
	}
	for _, sentence := range lesson.Sentences {
		c.checkParaphrase(language, sentence.Location, sentence.Text, sentence.En)
	}
}

func (c *editorialChecker) checkExercises(lesson *Lesson, isInstructionRequired bool) {
	c.checkCount(lesson.Location, "exercises", len(lesson.Exercises), exerciseCountRange)
	for _, format := range exerciseFormats {
		if !slices.ContainsFunc(lesson.Exercises, func(exercise Exercise) bool { return exercise.Format == format }) {
			c.errs.addf(lesson.Location, "exercises", "no exercise has the format %s", format)
		}
	}
	for _, exercise := range lesson.Exercises {
		isQuestion := strings.HasSuffix(exercise.Prompt, "?") && !strings.Contains(exercise.Prompt, gapMarker)
		if isInstructionRequired && isQuestion && exercise.Instruction == nil {
			c.errs.addf(exercise.Location, "prompt", "a prompt that is a question needs an instruction at A1 and in job courses")
		}
		if exercise.Format == FormatWordOrder {
			c.checkTiles(exercise)
		}
	}
}

func (c *editorialChecker) checkTiles(exercise Exercise) {
	tiles := strings.Fields(exercise.Answer)
	if !tileCountRange.contains(len(tiles)) {
		c.errs.addf(exercise.Location, "answer", "answer has %d tiles; expected %s", len(tiles), tileCountRange)
	}
	for _, tile := range tiles {
		if strings.Trim(tile, `.,;:!?"„“”()–…`) != tile {
			c.errs.addf(exercise.Location, "answer", "tile %q has punctuation, which reveals its position", tile)
		}
	}
}

func (c *editorialChecker) checkBank(bank *Bank) {
	counts := bank.countQuestionsByGroup()
	for _, quota := range bank.Quotas() {
		if expected := quota.Count * bankSizeFactor; counts[quota.Group] != expected {
			c.errs.addf(bank.Location, "questions", "the bank has %d %s questions; expected %d", counts[quota.Group], quota.Group, expected)
		}
	}
	var choices choiceStatistics
	for _, question := range bank.Questions {
		choices.addQuestion(question.Answer, question.Distractors)
	}
	c.checkAnswerLengths(bank.Location, choices)
	c.checkClips(bank.ListAssets())
}

func (c *editorialChecker) checkCount(location Location, key string, count int, expected countRange) {
	if !expected.contains(count) {
		c.errs.addf(location, key, "%s has %d items; expected %s", key, count, expected)
	}
}

func (c *editorialChecker) checkParaphrase(language string, location Location, text, paraphrase string) {
	if language == English && text != "" && normalizeText(text) == normalizeText(paraphrase) {
		c.errs.addf(location, "en", "en copies text; expected a simpler paraphrase")
	}
}

func (c *editorialChecker) checkClips(assets []Asset) {
	for _, asset := range assets {
		// Even segments lie outside the slashes; X-SAMPA itself uses digits.
		for index, segment := range strings.Split(asset.Clip.SpokenText, "/") {
			if asset.Clip.Language == German && index%2 == 0 && strings.ContainsFunc(segment, unicode.IsDigit) {
				c.errs.addf(asset.Location, "spokenText", "the German voice does not inflect digits; write the numbers of %q as words, or add spokenText", segment)
			}
		}
	}
}

type choiceStatistics struct {
	questionCount      int
	longestAnswerCount int
}

func (statistics *choiceStatistics) addQuestion(answer string, distractors []string) {
	if len(distractors) == 0 {
		return
	}
	statistics.questionCount++
	isAsLong := func(distractor string) bool {
		return utf8.RuneCountInString(distractor) >= utf8.RuneCountInString(answer)
	}
	if !slices.ContainsFunc(distractors, isAsLong) {
		statistics.longestAnswerCount++
	}
}

func (c *editorialChecker) checkAnswerLengths(location Location, choices choiceStatistics) {
	limit := choices.questionCount * maxLongestAnswerPercent / 100
	if choices.questionCount >= minChoiceSampleSize && choices.longestAnswerCount > limit {
		c.errs.addf(location, "", "the answer is the single longest option in %d of %d choice questions; the limit is %d (%d%%)",
			choices.longestAnswerCount, choices.questionCount, limit, maxLongestAnswerPercent)
	}
}
