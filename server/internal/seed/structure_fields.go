package seed

import (
	"slices"
	"strings"
)

// The require methods report whether the value is present and valid, so that callers can skip the
// rules that depend on it.

func (c *structureChecker) requireText(location Location, key, value string) bool {
	if value == "" {
		c.errs.addf(location, key, "%s is required", key)
	}
	return value != ""
}

// requireMapping relies on the decoder, which gives a Location to every mapping that it reads.
func (c *structureChecker) requireMapping(parent Location, key string, mapping Location) bool {
	return c.requireText(parent, key, mapping.File)
}

func (c *structureChecker) requireOneOf(location Location, key, value string, allowed []string) bool {
	isAllowed := slices.Contains(allowed, value)
	if !isAllowed {
		c.errs.addf(location, key, "%s is %q; expected one of %s", key, value, strings.Join(allowed, ", "))
	}
	return isAllowed
}

// checkOneOf is requireOneOf for an optional value.
func (c *structureChecker) checkOneOf(location Location, key, value string, allowed []string) {
	if value != "" {
		c.requireOneOf(location, key, value, allowed)
	}
}

func (c *structureChecker) requireItems(location Location, key string, itemCount int) {
	if itemCount == 0 {
		c.errs.addf(location, key, "%s is required and must have an item", key)
	}
}

// requireOnlyIf requires value when isRequired is true and forbids it otherwise.
func (c *structureChecker) requireOnlyIf(isRequired bool, location Location, key, value, owner string) bool {
	c.forbidIf(!isRequired && value != "", location, key, owner)
	return isRequired && c.requireText(location, key, value)
}

func (c *structureChecker) forbidIf(isPresent bool, location Location, key, owner string) {
	if isPresent {
		c.errs.addf(location, key, "%s does not apply to %s", key, owner)
	}
}

func isValidName(name string) bool {
	return len(name) <= maxNameLength && namePattern.MatchString(name)
}

func (c *structureChecker) checkName(location Location, key, name string) {
	if !isValidName(name) {
		c.errs.addf(location, key, "%s: %q must be 1 to %d lower-case ASCII letters, digits and hyphens", key, name, maxNameLength)
	}
}

func (c *structureChecker) checkItem(location Location, id, tr, en string) {
	c.checkName(location, "id", id)
	if line, isDuplicate := c.idLines[id]; isDuplicate {
		c.errs.addf(location, "id", "duplicate id %q (first on line %d)", id, line)
	} else if id != "" {
		c.idLines[id] = location.findLine("id")
	}
	c.requireText(location, "tr", tr)
	c.requireText(location, "en", en)
}

// checkTranslations does not require en in English content, whose readers see the text itself.
func (c *structureChecker) checkTranslations(location Location, tr, en string) {
	c.requireText(location, "tr", tr)
	if c.language != English {
		c.requireText(location, "en", en)
	}
}

func (c *structureChecker) checkTranslatedText(parent Location, key string, text TranslatedText) {
	if c.requireMapping(parent, key, text.Location) {
		c.requireText(text.Location, "text", text.Text)
		c.checkTranslations(text.Location, text.Tr, text.En)
	}
}

func (c *structureChecker) checkRole(parent Location, key string, role Role) {
	if c.requireMapping(parent, key, role.Location) {
		c.checkTranslatedText(parent, key, role.Title())
		c.requireOneOf(role.Location, "voice", role.Voice, voices)
	}
}

// checkExplanation accepts nil, which is an absent optional explanation.
func (c *structureChecker) checkExplanation(parent Location, key string, explanation *Explanation) {
	if explanation != nil && c.requireMapping(parent, key, explanation.Location) {
		c.requireText(explanation.Location, "tr", explanation.Tr)
		c.requireText(explanation.Location, "en", explanation.En)
	}
}

func (c *structureChecker) checkInstruction(instruction *Explanation) {
	if instruction != nil {
		c.checkTranslations(instruction.Location, instruction.Tr, instruction.En)
	}
}

func (c *structureChecker) checkImage(location Location, image Image) {
	if image != "" && !imagePattern.MatchString(string(image)) {
		c.errs.addf(location, "image", "image is %q; expected <set>:<name> with the set fluent-emoji-flat, illustrations, hugeicons or game-icons", image)
	}
}

func (c *structureChecker) checkAudioOptions(location Location, audioText, spokenText, voice string) {
	const owner = "an item without audioText"
	c.forbidIf(audioText == "" && spokenText != "", location, "spokenText", owner)
	c.forbidIf(audioText == "" && voice != "", location, "voice", owner)
	c.checkOneOf(location, "voice", voice, voices)
}

func (c *structureChecker) checkDistractors(location Location, answer string, distractors []string) {
	if len(distractors) != distractorCount {
		c.errs.addf(location, "distractors", "distractors has %d items; expected %d", len(distractors), distractorCount)
		return
	}
	for index, distractor := range distractors {
		isSame := func(option string) bool { return strings.EqualFold(option, distractor) }
		if isSame(answer) {
			c.errs.addf(location, "distractors", "distractor %q equals the answer (grading ignores case)", distractor)
		} else if slices.ContainsFunc(distractors[:index], isSame) {
			c.errs.addf(location, "distractors", "duplicate distractor %q", distractor)
		}
	}
}
