package apptest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const messageTimeout = 30 * time.Second

// WebSocket is a connection to /ws.
type WebSocket struct {
	t    testing.TB
	conn *websocket.Conn
}

// Hint is a message from /ws.
type Hint struct {
	Type string `json:"type"`
}

// DialWebSocket connects to /ws and sends the client's token.
func (c *Client) DialWebSocket() *WebSocket {
	c.t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.getNextBaseURL(), "http", "ws", 1)+"/ws",
		map[string][]string{"Accept-Encoding": {"gzip"}}) // Browsers and phones send this header.
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(c.t, conn.WriteJSON(JSON{"token": c.Token}))
	return &WebSocket{t: c.t, conn: conn}
}

// Subscribe connects to /ws and waits until the server is ready.
func (c *Client) Subscribe() *WebSocket {
	c.t.Helper()
	socket := c.DialWebSocket()
	require.Equal(c.t, "ready", socket.ReadHint().Type)
	return socket
}

// ReadHint returns the next message.
func (w *WebSocket) ReadHint() Hint {
	w.t.Helper()
	hint, err := w.tryReadHint()
	require.NoError(w.t, err)
	return hint
}

// WaitForHint skips messages until one has hintType.
func (w *WebSocket) WaitForHint(hintType string) Hint {
	w.t.Helper()
	for {
		if hint := w.ReadHint(); hint.Type == hintType {
			return hint
		}
	}
}

// ReadClose requires that the next frame closes the connection.
func (w *WebSocket) ReadClose() *websocket.CloseError {
	w.t.Helper()
	_, err := w.tryReadHint()
	var closeErr *websocket.CloseError
	require.ErrorAs(w.t, err, &closeErr)
	return closeErr
}

func (w *WebSocket) tryReadHint() (hint Hint, err error) {
	if err := w.conn.SetReadDeadline(time.Now().Add(messageTimeout)); err != nil {
		return hint, err
	}
	err = w.conn.ReadJSON(&hint)
	return hint, err
}
