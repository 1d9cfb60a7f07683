package apptest

import (
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gangway/api"
)

// NewEvent returns a sync event with a new id. Its localDate is the date in occurredAt's location.
func NewEvent(eventType string, occurredAt time.Time, fields JSON) JSON {
	event := JSON{"id": uuid.NewString(), "type": eventType, "occurredAt": occurredAt, "localDate": occurredAt.Format(time.DateOnly)}
	maps.Copy(event, fields)
	return event
}

// NewSyncRequest returns the body of POST /sync from a device whose clock reads sentAt.
func NewSyncRequest(sentAt time.Time, cursor int64, events ...JSON) JSON {
	return JSON{"sentAt": sentAt, "localDate": sentAt.Format(time.DateOnly), "cursor": cursor, "events": append([]JSON{}, events...)}
}

// Sync sends events from a device that has a correct clock and no data yet.
func (s *Server) Sync(client *Client, events ...JSON) api.SyncResponse {
	s.t.Helper()
	return s.SyncSince(client, 0, events...)
}

// SyncSince is Sync for a device that has the data up to cursor.
func (s *Server) SyncSince(client *Client, cursor int64, events ...JSON) api.SyncResponse {
	s.t.Helper()
	return Decode[api.SyncResponse](client.Post("/sync", NewSyncRequest(s.Clock.Now(), cursor, events...)))
}

// FinishLessons syncs one finished run of each lesson and requires that all are accepted.
func (s *Server) FinishLessons(client *Client, lessonIDs ...string) api.SyncResponse {
	s.t.Helper()
	var events []JSON
	for _, lessonID := range lessonIDs {
		events = append(events, NewEvent("lesson_finished", s.Clock.Now(), JSON{"lessonId": lessonID}))
	}
	response := s.Sync(client, events...)
	require.Empty(s.t, response.RejectedEvents)
	return response
}

// GrantPlan gives the client's learner a plan through the admin endpoint.
func (s *Server) GrantPlan(client *Client, tier api.PaidTier, planMonths int) api.Grant {
	s.t.Helper()
	body := JSON{"email": Decode[api.User](client.Get("/me")).Email, "tier": tier, "planMonths": planMonths}
	return Decode[api.Grant](s.NewAdminClient().Post("/admin/entitlements", body).RequireStatus(http.StatusOK))
}
