package progress

import (
	"regexp"
	"strings"
	"time"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/conflict"
	"gangway/internal/usertext"
)

const maxAnswerLength = 1500

var blankIDPattern = regexp.MustCompile(`^[\w-]{1,100}$`)

// interviewAnswer holds three values that conflict separately, so that a rehearsal on one device
// never reverts an edit on another.
type interviewAnswer struct {
	SyncedRow
	LessonID string `gorm:"primaryKey"`

	// Text is empty in a draft.
	Text        string
	BlankValues api.BlankValues `gorm:"serializer:json"`
	TextWrite   conflict.Stamp  `gorm:"serializer:json"`

	RehearsalLevel int
	RehearsalWrite conflict.Stamp `gorm:"serializer:json"`

	PassedChecks []api.SelfCheck `gorm:"serializer:json"`
	CheckWrite   conflict.Stamp  `gorm:"serializer:json"`
}

func (a *interviewAnswer) getKey() string { return a.LessonID }

func (a *interviewAnswer) toAPI() api.InterviewAnswer {
	return api.InterviewAnswer{
		LessonID:       a.LessonID,
		Text:           a.Text,
		BlankValues:    a.BlankValues,
		SavedAt:        getWriteTime(a.TextWrite),
		RehearsalLevel: a.RehearsalLevel,
		RehearsedAt:    getWriteTime(a.RehearsalWrite),
		PassedChecks:   a.PassedChecks,
		CheckedAt:      getWriteTime(a.CheckWrite),
	}
}

// acceptsText prefers a complete answer to a draft when the two writes did not see each other.
func (a *interviewAnswer) acceptsText(text string, write conflict.Write) bool {
	isComplete, wasComplete := text != "", a.Text != ""
	if isComplete != wasComplete && write.IsConcurrent(a.TextWrite) {
		return isComplete
	}
	return write.Supersedes(a.TextWrite)
}

// getWriteTime returns nil for a value that was never written.
func getWriteTime(stamp conflict.Stamp) *time.Time {
	if stamp.OccurredAt.IsZero() {
		return nil
	}
	return &stamp.OccurredAt
}

// normalizeAnswer keeps the line breaks of answerText.
func normalizeAnswer(event api.SyncEvent) (err error) {
	lines := strings.Split(*event.AnswerText, "\n")
	for index, line := range lines {
		if lines[index], err = usertext.Normalize("answerText", line, 0, maxAnswerLength); err != nil {
			return err
		}
	}
	*event.AnswerText = strings.TrimSpace(strings.Join(lines, "\n"))

	blankValues := *event.BlankValues
	for blankID, value := range blankValues {
		if !blankIDPattern.MatchString(blankID) {
			return apperror.NewInvalidField("blankValues", "must have keys that match "+blankIDPattern.String())
		}
		if blankValues[blankID], err = usertext.Normalize("blankValues", value, 1, maxAnswerLength); err != nil {
			return err
		}
	}
	return nil
}

func (b *batch) requestInterviewAnswer(event api.SyncEvent) {
	b.interviewAnswers.requestRow(*event.LessonID)
}

func (b *batch) saveAnswerText(event api.SyncEvent) *apperror.Error {
	return b.updateAnswer(event, func(answer *interviewAnswer, write conflict.Write) {
		if answer.acceptsText(*event.AnswerText, write) {
			answer.Text, answer.BlankValues, answer.TextWrite = *event.AnswerText, *event.BlankValues, write.Stamp
		}
	})
}

func (b *batch) saveRehearsal(event api.SyncEvent) *apperror.Error {
	return b.updateAnswer(event, func(answer *interviewAnswer, write conflict.Write) {
		if write.Supersedes(answer.RehearsalWrite) {
			answer.RehearsalWrite = write.Stamp
		}
		answer.RehearsalLevel = max(answer.RehearsalLevel, *event.RehearsalLevel)
	})
}

func (b *batch) saveSelfCheck(event api.SyncEvent) *apperror.Error {
	return b.updateAnswer(event, func(answer *interviewAnswer, write conflict.Write) {
		if write.Supersedes(answer.CheckWrite) {
			answer.PassedChecks, answer.CheckWrite = *event.PassedChecks, write.Stamp
		}
	})
}

// updateAnswer calls change with the answer to the event's question, which it adds if necessary.
func (b *batch) updateAnswer(event api.SyncEvent, change func(*interviewAnswer, conflict.Write)) *apperror.Error {
	lessonID := *event.LessonID
	lesson := b.lessons.outlines[lessonID]
	if rejection := b.checkAccess(lesson); rejection != nil {
		return rejection
	}
	if !lesson.isInterviewQuestion {
		return apperror.ErrNotFound
	}
	answer := b.interviewAnswers.rows[lessonID]
	if answer == nil {
		answer = &interviewAnswer{LessonID: lessonID, BlankValues: api.BlankValues{}, PassedChecks: []api.SelfCheck{}}
		b.interviewAnswers.rows[lessonID] = answer
	}
	change(answer, b.newWrite(event))
	b.markChanged(&answer.SyncedRow)
	return nil
}
