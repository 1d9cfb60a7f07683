// Package progress applies the events that devices queue, and returns what changed.
//
// A sync loads the rows that its events refer to, applies the events in memory and saves the
// changed rows, so its number of queries depends on neither the batch size nor the history.
package progress

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/clock"
	"gangway/internal/realtime"
)

// Service implements POST /sync.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	hub     *realtime.Hub
	lessons *lessonCache
}

// NewService returns a service with an empty lesson cache.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub, lessons: newLessonCache(db)}
}

// Sync applies the request's events in order, each at most once, and returns one page of the
// changes since the request's cursor.
func (s *Service) Sync(ctx context.Context, session *account.Session, request api.SyncRequest) (api.SyncResponse, error) {
	correction := newClockCorrection(request.SentAt, s.clock.Now())
	today := correction.correctDate(request.LocalDate, request.SentAt)
	events, invalidEvents := parseEvents(request.Events, correction)
	var cursor int64
	if request.Cursor != nil {
		cursor = *request.Cursor
	}
	if user := session.User; len(events) == 0 && cursor == user.Revision && user.ContentRevision >= session.ContentRevision {
		response := page{}.toAPI(cursor)
		response.User, response.RejectedEvents = user.ToAPI(today), invalidEvents
		return response, nil
	}

	lessons, err := s.lessons.getLessons(ctx, session.ContentRevision, events)
	if err != nil {
		return api.SyncResponse{}, err
	}
	batch := &batch{events: events, lessons: lessons, contentRevision: session.ContentRevision, addedItems: map[string]*item{}}
	var response api.SyncResponse
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := batch.load(tx, session); err != nil {
			return err
		}
		batch.applyEvents()
		if err := batch.save(tx); err != nil {
			return err
		}
		response, err = batch.readChanges(tx, cursor)
		return err
	})
	if err != nil {
		return api.SyncResponse{}, fmt.Errorf("sync %d events: %w", len(events), err)
	}
	if len(batch.acceptedEventIDs) > 0 {
		s.hub.PublishToOtherSessions(session.User.ID, session.ID, realtime.TopicProgress)
	}
	response.User, response.RejectedEvents = batch.user.ToAPI(today), append(invalidEvents, batch.rejectedEvents...)
	return response, nil
}
