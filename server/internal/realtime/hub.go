// Package realtime tells connected apps that their data changed. Hints travel between instances
// through PostgreSQL LISTEN/NOTIFY and can be lost, so an app never depends on them.
package realtime

import (
	"log/slog"
	"sync"

	"gorm.io/gorm"

	"gangway/internal/apperror"
)

// Topic names the data that changed.
type Topic string

// Topics that apps receive.
const (
	TopicEntitlement  Topic = "entitlement"
	TopicProgress     Topic = "progress"
	TopicCertificates Topic = "certificates"
	TopicExams        Topic = "exams"
)

// TopicSessions makes the user's connections check their session. Apps do not receive it.
const TopicSessions Topic = "sessions"

const (
	outboxCapacity       = 4096
	subscriptionCapacity = 32
	// A dropped connection counts until pongTimeout, so one phone can hold several.
	maxConnectionsPerUser = 20
)

type hint struct {
	UserID            string `json:"userId"`
	Topic             Topic  `json:"topic"`
	ExcludedSessionID string `json:"excludedSessionId,omitempty"`
}

// Hub routes hints to the connections of this instance and of all others.
type Hub struct {
	db          *gorm.DB
	databaseURL string
	logger      *slog.Logger
	outbox      chan hint
	// listening is closed after the first LISTEN, and stopped when Run returns.
	listening     chan struct{}
	listeningOnce sync.Once
	stopped       chan struct{}

	mutex         sync.Mutex
	subscriptions map[string]map[chan hint]struct{}
}

// NewHub returns a hub that delivers hints while Run is running.
func NewHub(db *gorm.DB, databaseURL string, logger *slog.Logger) *Hub {
	return &Hub{
		db:            db,
		databaseURL:   databaseURL,
		logger:        logger,
		outbox:        make(chan hint, outboxCapacity),
		listening:     make(chan struct{}),
		stopped:       make(chan struct{}),
		subscriptions: map[string]map[chan hint]struct{}{},
	}
}

// Publish queues a hint for the user's connections without blocking. Call it after the commit.
func (h *Hub) Publish(userID string, topic Topic) {
	trySend(h.outbox, hint{UserID: userID, Topic: topic})
}

// PublishToOtherSessions is Publish for a change that the session of sessionID already knows.
func (h *Hub) PublishToOtherSessions(userID, sessionID string, topic Topic) {
	trySend(h.outbox, hint{UserID: userID, Topic: topic, ExcludedSessionID: sessionID})
}

func (h *Hub) subscribe(userID string) (hints <-chan hint, unsubscribe func(), err error) {
	subscription := make(chan hint, subscriptionCapacity)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.subscriptions[userID]) >= maxConnectionsPerUser {
		return nil, nil, apperror.ErrRateLimited
	}
	if h.subscriptions[userID] == nil {
		h.subscriptions[userID] = map[chan hint]struct{}{}
	}
	h.subscriptions[userID][subscription] = struct{}{}

	return subscription, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscriptions[userID], subscription)
		if len(h.subscriptions[userID]) == 0 {
			delete(h.subscriptions, userID)
		}
	}, nil
}

func (h *Hub) deliver(hint hint) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions[hint.UserID] {
		trySend(subscription, hint)
	}
}

func (h *Hub) broadcast(topic Topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for subscription := range subscriptions {
			trySend(subscription, hint{Topic: topic})
		}
	}
}

// trySend drops value if channel is full, so that a slow receiver never delays a request.
func trySend[T any](channel chan<- T, value T) {
	select {
	case channel <- value:
	default:
	}
}
