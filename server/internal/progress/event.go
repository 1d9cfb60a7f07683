package progress

import (
	jsonv1 "encoding/json"
	"errors"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"gangway/api"
	"gangway/internal/apperror"
)

const (
	codeInvalidEvent = "invalid_event"
	// An older event is part of a backlog, whose first batches may have fetched the request's cursor.
	maxRecentEventAge = 24 * time.Hour
)

// parseEvents returns the valid events, and a rejection for each other one.
func parseEvents(rawEvents []jsonv1.RawMessage) ([]api.SyncEvent, []api.RejectedEvent) {
	var events []api.SyncEvent
	rejections := []api.RejectedEvent{}
	for _, rawEvent := range rawEvents {
		event, err := parseEvent(rawEvent)
		if fieldErr, isInvalid := errors.AsType[*apperror.Error](err); isInvalid {
			rejections = append(rejections, api.RejectedEvent{ID: event.ID, Code: codeInvalidEvent, Field: &fieldErr.Field})
		} else {
			events = append(events, event)
		}
	}
	return events, rejections
}

// addMissingOrigins treats the events of version 1.0, which have no Origin, as one queue.
func addMissingOrigins(events []api.SyncEvent, cursor int64, now time.Time) {
	queueID := uuid.NewString()
	for index := range events {
		if event := &events[index]; event.Origin == nil {
			event.Origin = &api.EventOrigin{QueueID: queueID, Sequence: int64(index)}
			if now.Sub(event.OccurredAt) < maxRecentEventAge {
				event.Origin.Cursor = cursor
			}
		}
	}
}

// parseEvent fails only with an *apperror.Error, and then still returns the event's id if it has one.
func parseEvent(rawEvent []byte) (event api.SyncEvent, err error) {
	var fields map[string]any
	err = json.Unmarshal(rawEvent, &fields, jsontext.AllowInvalidUTF8(true))
	event.ID, _ = fields["id"].(string)
	if err != nil {
		return event, apperror.FromValidation(err)
	}
	// The type is checked first, since a device keeps an event only if the rejection names this field.
	typeName, _ := fields["type"].(string)
	eventType, isKnown := eventTypes[api.SyncEventType(typeName)]
	if !isKnown {
		return event, apperror.NewInvalidField("type", "is unknown")
	}
	if err := checkFields(fields, eventType.requiredFields); err != nil {
		return event, err
	}
	if err := json.Unmarshal(rawEvent, &event, jsontext.AllowInvalidUTF8(true)); err != nil {
		return event, apperror.FromValidation(err)
	}
	if eventType.normalize == nil {
		return event, nil
	}
	return event, eventType.normalize(event)
}

func checkFields(fields map[string]any, requiredFields []string) error {
	if err := api.GetSpec().Components.Schemas["SyncEvent"].Value.VisitJSON(fields); err != nil {
		return apperror.FromValidation(err)
	}
	for _, field := range requiredFields {
		if fields[field] == nil {
			return apperror.NewInvalidField(field, "is required")
		}
	}
	for field, value := range fields {
		if text, ok := value.(string); ok && strings.ContainsRune(text, 0) {
			return apperror.NewInvalidField(field, "must not contain a NUL byte")
		}
	}
	return nil
}
