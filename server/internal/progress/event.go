package progress

import (
	jsonv1 "encoding/json"
	"errors"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/usertext"
)

const (
	codeInvalidEvent = "invalid_event"
	maxPhraseLength  = 200
)

// requiredFields lists the fields that are never nil in a parsed event of each type.
var requiredFields = map[api.SyncEventType][]string{
	api.SyncEventTypeLessonStep:      {"lessonId", "stepIndex"},
	api.SyncEventTypeLessonFinished:  {"lessonId"},
	api.SyncEventTypeCardReviewed:    {"itemId", "rating"},
	api.SyncEventTypeReviewFinished:  {"answeredCount"},
	api.SyncEventTypeSettingsChanged: {"settings"},
	api.SyncEventTypePhraseSaved:     {"phraseId", "studyLang", "textTarget", "explanation"},
	api.SyncEventTypePhraseDeleted:   {"phraseId"},
	api.SyncEventTypeFavoriteChanged: {"itemId", "isFavorite"},
}

// parseEvents returns the valid events in server time, and a rejection for each other one.
func parseEvents(rawEvents []jsonv1.RawMessage, correction clockCorrection) ([]api.SyncEvent, []api.RejectedEvent) {
	var events []api.SyncEvent
	rejections := []api.RejectedEvent{}
	for _, rawEvent := range rawEvents {
		event, err := parseEvent(rawEvent)
		if fieldErr, isInvalid := errors.AsType[*apperror.Error](err); isInvalid {
			rejections = append(rejections, api.RejectedEvent{ID: event.ID, Code: codeInvalidEvent, Field: &fieldErr.Field})
			continue
		}
		event.LocalDate = correction.correctDate(event.LocalDate, event.OccurredAt)
		event.OccurredAt = correction.correctTime(event.OccurredAt)
		events = append(events, event)
	}
	return events, rejections
}

// parseEvent fails only with an *apperror.Error, and then still returns the event's id if it has one.
func parseEvent(rawEvent []byte) (event api.SyncEvent, err error) {
	var fields map[string]any
	err = json.Unmarshal(rawEvent, &fields, jsontext.AllowInvalidUTF8(true))
	event.ID, _ = fields["id"].(string)
	if err != nil {
		return event, apperror.FromValidation(err)
	}
	if err := api.GetSpec().Components.Schemas["SyncEvent"].Value.VisitJSON(fields); err != nil {
		return event, apperror.FromValidation(err)
	}
	if err := json.Unmarshal(rawEvent, &event, jsontext.AllowInvalidUTF8(true)); err != nil {
		return event, apperror.FromValidation(err)
	}
	for _, field := range requiredFields[event.Type] {
		if fields[field] == nil {
			return event, apperror.NewInvalidField(field, "is required")
		}
	}
	for field, value := range fields {
		if text, ok := value.(string); ok && strings.ContainsRune(text, 0) {
			return event, apperror.NewInvalidField(field, "must not contain a NUL byte")
		}
	}
	return event, normalizeText(event)
}

func normalizeText(event api.SyncEvent) (err error) {
	switch event.Type {
	case api.SyncEventTypeSettingsChanged:
		return account.NormalizeSettings(event.Settings)
	case api.SyncEventTypePhraseSaved:
		if *event.TextTarget, err = usertext.Normalize("textTarget", *event.TextTarget, 1, maxPhraseLength); err != nil {
			return err
		}
		*event.Explanation, err = usertext.Normalize("explanation", *event.Explanation, 1, maxPhraseLength)
		return err
	default:
		return nil
	}
}
