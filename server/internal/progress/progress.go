// Package progress applies the events that devices queue, and returns what changed.
//
// A sync locks the user, loads the rows that its events refer to, applies the events in memory and
// saves the changed rows, so its number of queries depends on neither the batch size nor the history.
package progress

import (
	"context"
	"fmt"
	"math"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/clock"
	"gangway/internal/realtime"
	"gangway/internal/streak"
)

// Service reads and changes a learner's progress and settings.
type Service struct {
	db          *gorm.DB
	clock       clock.Clock
	hub         *realtime.Hub
	lessonCache *lessonCache
}

// NewService returns a service with an empty lesson cache.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub, lessonCache: newLessonCache()}
}

// Sync applies the request's events in order, each at most once, and returns one page of the
// changes since the request's cursor.
func (s *Service) Sync(ctx context.Context, session *account.Session, request api.SyncRequest) (api.SyncResponse, error) {
	var cursor int64
	if request.Cursor != nil {
		cursor = *request.Cursor
	}
	correction := newClockCorrection(streak.Day{Date: request.LocalDate, Time: request.SentAt}, s.clock.Now())
	events, rejections := parseEvents(request.Events)
	correction.correctEvents(events, session.User)
	addMissingOrigins(events, cursor, correction.now)

	user, response := session.User, newEmptyPage(cursor)
	if len(events) > 0 || cursor != user.Revision || user.ContentRevision < session.ContentRevision {
		err := s.runBatch(ctx, session, events, func(tx *gorm.DB, b *batch) (err error) {
			user, rejections = b.user, append(rejections, b.rejectedEvents...)
			response, err = b.readPage(tx, cursor, maxPageRowCount)
			return err
		})
		if err != nil {
			return api.SyncResponse{}, err
		}
	}
	response.User, response.RejectedEvents = user.ToAPI(correction.today.Date), rejections
	response.User.StreakDays = user.Streak.CountDays(correction.today) // Only a sync knows the device's UTC offset.
	return response, nil
}

// UpdateSettings writes the fields that settings holds, as the settings_changed event of a device
// that has seen every earlier write.
func (s *Service) UpdateSettings(ctx context.Context, session *account.Session, settings api.UserSettings) (user *account.User, err error) {
	if err := account.NormalizeSettings(&settings); err != nil {
		return nil, err
	}
	event := api.SyncEvent{
		ID:         uuid.NewString(),
		Type:       api.SyncEventTypeSettingsChanged,
		OccurredAt: s.clock.Now(),
		Origin:     &api.EventOrigin{QueueID: uuid.NewString(), Cursor: math.MaxInt64},
		Settings:   &settings,
	}
	err = s.runBatch(ctx, session, []api.SyncEvent{event}, func(_ *gorm.DB, b *batch) error {
		user = b.user
		return nil
	})
	return user, err
}

// Export returns all of the learner's progress as one page.
func (s *Service) Export(ctx context.Context, session *account.Session) (page api.SyncResponse, err error) {
	err = s.runBatch(ctx, session, nil, func(tx *gorm.DB, b *batch) (err error) {
		page, err = b.readPage(tx, 0, math.MaxInt32)
		page.User = b.user.ToAPI(civil.DateOf(s.clock.Now()))
		return err
	})
	return page, err
}

// IsLessonFinished reports whether the user has a finished run of the lesson.
func (s *Service) IsLessonFinished(ctx context.Context, userID, lessonID string) (bool, error) {
	var rowCount int64
	err := s.db.WithContext(ctx).Model(&lessonProgress{}).
		Where("user_id = ? AND lesson_id = ? AND completed_at IS NOT NULL", userID, lessonID).
		Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("find progress of lesson %s: %w", lessonID, err)
	}
	return rowCount > 0, nil
}

// runBatch applies events under the user's lock, and then calls readResult in the same transaction.
func (s *Service) runBatch(ctx context.Context, session *account.Session, events []api.SyncEvent, readResult func(*gorm.DB, *batch) error) error {
	var b *batch
	err := account.RunWithUserLock(s.db.WithContext(ctx), session.User.ID, func(tx *gorm.DB, user *account.User) error {
		b = newBatch(user, events, s.lessonCache, session.ContentRevision)
		if err := b.loadRows(tx, s.clock.Now()); err != nil {
			return err
		}
		b.applyEvents()
		if err := b.saveRows(tx); err != nil {
			return err
		}
		return readResult(tx, b)
	})
	if err != nil {
		return fmt.Errorf("apply %d events: %w", len(events), err)
	}
	if len(b.acceptedEvents) > 0 {
		s.hub.PublishToOtherSessions(session.User.ID, session.ID, realtime.TopicProgress)
	}
	return nil
}
