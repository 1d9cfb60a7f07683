package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"gangway/internal/apperror"
)

// CloseUnauthorized is the close code for an invalid or revoked session. The close reason is the
// API's error code.
const CloseUnauthorized = 4401

const (
	maxMessageBytes  = 2048
	operationTimeout = 15 * time.Second
	pingInterval     = 50 * time.Second // Below the 60 s idle timeout that proxies default to.
	pongTimeout      = 2 * pingInterval
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	// A connection is authorized by a token in a message, never by a cookie, so any origin is safe.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Subscriber identifies the session behind a connection.
type Subscriber struct {
	UserID    string
	SessionID string
}

// Authenticator checks a session token.
type Authenticator func(ctx context.Context, token string) (Subscriber, error)

type connection struct {
	hub          *Hub
	socket       *websocket.Conn
	authenticate Authenticator
	token        string
}

// ServeWebSocket upgrades the request and sends hints until the peer, its session or the hub ends.
func (h *Hub) ServeWebSocket(writer http.ResponseWriter, request *http.Request, authenticate Authenticator) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the HTTP error.
	}
	defer socket.Close()

	connection := connection{hub: h, socket: socket, authenticate: authenticate}
	err = connection.serve(request.Context())
	_ = socket.WriteControl(websocket.CloseMessage, buildCloseMessage(err), time.Now().Add(operationTimeout))
}

func buildCloseMessage(err error) []byte {
	if appErr, ok := findUnauthorizedError(err); ok {
		return websocket.FormatCloseMessage(CloseUnauthorized, appErr.Code)
	}
	if errors.Is(err, apperror.ErrRateLimited) {
		return websocket.FormatCloseMessage(websocket.CloseTryAgainLater, apperror.ErrRateLimited.Code)
	}
	return websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "")
}

func (c *connection) serve(ctx context.Context) error {
	if err := c.readToken(); err != nil {
		return err
	}
	subscriber, err := c.checkSession(ctx)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	go func() {
		defer cancel()
		c.readUntilClosed()
	}()

	// "ready" promises that later changes are reported, which holds only once the hub listens.
	select {
	case <-c.hub.listening:
	case <-c.hub.stopped:
		return nil
	case <-ctx.Done():
		return nil
	}
	hints, unsubscribe, err := c.hub.subscribe(subscriber.UserID)
	if err != nil {
		return err
	}
	defer unsubscribe()
	if err := c.writeMessage("ready"); err != nil {
		return err
	}
	return c.forwardHints(ctx, hints, subscriber.SessionID)
}

func (c *connection) forwardHints(ctx context.Context, hints <-chan hint, sessionID string) (err error) {
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for err == nil {
		select {
		case <-ctx.Done():
			return nil
		case <-c.hub.stopped:
			return nil
		case <-ticker.C:
			err = errors.Join(c.detectRevocation(ctx), c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(operationTimeout)))
		case hint := <-hints:
			if hint.Topic == TopicSessions {
				err = c.detectRevocation(ctx)
			} else if hint.ExcludedSessionID != sessionID {
				err = c.writeMessage(string(hint.Topic))
			}
		}
	}
	return err
}

func (c *connection) readToken() error {
	c.socket.SetReadLimit(maxMessageBytes)
	if err := c.socket.SetReadDeadline(time.Now().Add(operationTimeout)); err != nil {
		return err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := c.socket.ReadJSON(&message)
	c.token = message.Token
	return err
}

func (c *connection) checkSession(ctx context.Context) (Subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	return c.authenticate(ctx, c.token)
}

// detectRevocation ignores a database outage, which says nothing about the session.
func (c *connection) detectRevocation(ctx context.Context) error {
	_, err := c.checkSession(ctx)
	if _, ok := findUnauthorizedError(err); ok {
		return err
	}
	return nil
}

// readUntilClosed discards messages. Reading is what processes pong and close frames.
func (c *connection) readUntilClosed() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.socket.NextReader()
	}
}

func (c *connection) writeMessage(messageType string) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(operationTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(map[string]string{"type": messageType})
}

func findUnauthorizedError(err error) (*apperror.Error, bool) {
	appErr, ok := errors.AsType[*apperror.Error](err)
	return appErr, ok && appErr.Kind == apperror.KindUnauthenticated
}
