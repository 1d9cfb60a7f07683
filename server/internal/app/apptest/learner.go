package apptest

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/mail/mailtest"
	"gangway/internal/seed/seedtest"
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

// GrantSubscription gives the client's learner a subscription through the admin endpoint.
func (s *Server) GrantSubscription(client *Client, tier api.PaidTier, planMonths int) api.Grant {
	s.t.Helper()
	return client.grantPlan(tier, planMonths)
}

func (c *Client) grantPlan(tier api.PaidTier, planMonths int) api.Grant {
	c.t.Helper()
	body := JSON{"email": Decode[api.User](c.Get("/me")).Email, "tier": tier, "planMonths": planMonths}
	return Decode[api.Grant](c.WithToken(AdminToken).Post("/admin/entitlements", body))
}

// StartA1Exam grants a subscription, finishes the fixture's English A1 course and starts its exam.
func (c *Client) StartA1Exam(now time.Time) (attemptID string, correctAnswers []int) {
	c.t.Helper()
	c.grantPlan(api.PaidTierPremium, 1)
	var events []JSON
	for index := range 40 {
		events = append(events, NewEvent("lesson_finished", now, JSON{"lessonId": fmt.Sprintf("en-a1-lesson-%d", index+1)}))
	}
	c.Post("/sync", NewSyncRequest(now, 0, events...)).RequireStatus(http.StatusOK)
	attempt := Decode[api.ExamAttempt](c.Post("/exams", JSON{"studyLang": "en", "level": "A1"}))
	for _, question := range *attempt.Questions {
		correctAnswers = append(correctAnswers, slices.Index(question.Options, seedtest.CorrectOption))
	}
	return attempt.ID, correctAnswers
}

// SignInByEmail returns a client with a session from the code that mailServer receives.
func (c *Client) SignInByEmail(mailServer *mailtest.Server, email string) *Client {
	c.t.Helper()
	c.Post("/auth/email/start", JSON{"email": email}).RequireStatus(http.StatusNoContent)
	session := Decode[api.Session](c.Post("/auth/email/verify", JSON{"email": email, "code": mailServer.GetSignInCode(email)}))
	return c.WithToken(session.Token)
}
