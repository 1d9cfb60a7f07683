package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"gangway/internal/database"
)

const (
	channelName    = "user_changes"
	reconnectDelay = time.Second
	batchInterval  = 20 * time.Millisecond
)

// Run sends and receives notifications until ctx ends, then closes every connection.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return database.Connect(ctx, h.databaseURL) },
		LogError:       h.logError,
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(channelName, notificationHandler{hub: h})

	var group sync.WaitGroup
	group.Go(func() { _ = listener.Listen(ctx) }) // It returns only ctx.Err().
	group.Go(func() { h.drainOutbox(ctx) })
	group.Wait()
}

// drainOutbox notifies in batches, outside the writers' transactions: NOTIFY holds a cluster-wide
// lock during the commit, which would serialize them.
func (h *Hub) drainOutbox(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-h.outbox:
			batch := []hint{first}
			for range len(h.outbox) {
				batch = append(batch, <-h.outbox)
			}
			if err := h.notify(ctx, batch); err != nil {
				h.logError(ctx, err)
			}
			time.Sleep(batchInterval)
		}
	}
}

func (h *Hub) notify(ctx context.Context, batch []hint) error {
	payloads, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	return h.db.WithContext(ctx).
		Exec("SELECT pg_notify(?, payload) FROM json_array_elements_text(?) AS payload", channelName, string(payloads)).Error
}

func (h *Hub) logError(ctx context.Context, err error) {
	if ctx.Err() == nil {
		h.logger.WarnContext(ctx, "live updates are interrupted", "error", err)
	}
}

type notificationHandler struct {
	hub *Hub
}

func (n notificationHandler) HandleNotification(_ context.Context, message *pgconn.Notification, _ *pgx.Conn) error {
	var received hint
	if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
		return err
	}
	n.hub.deliver(received)
	return nil
}

// HandleBacklog runs after each LISTEN. Anything may have changed while the listener was disconnected.
func (n notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	for _, topic := range []Topic{TopicSessions, TopicEntitlement, TopicProgress, TopicExams, TopicCertificates} {
		n.hub.broadcast(topic)
	}
	n.hub.listeningOnce.Do(func() { close(n.hub.listening) })
	return nil
}
