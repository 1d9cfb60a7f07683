package apptest

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"fmt"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Upload is a request whose header was sent. The test writes its body, or leaves it unfinished.
type Upload struct {
	net.Conn
	t testing.TB
}

// StartUpload sends the header of a POST request on a connection that closes when the test ends.
func (c *Client) StartUpload(path string, contentLength int) Upload {
	c.t.Helper()
	address := strings.TrimPrefix(c.getNextBaseURL(), "http://")
	conn, err := net.Dial("tcp", address)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = conn.Close() })
	var header bytes.Buffer
	require.NoError(c.t, c.header.Write(&header))
	_, err = fmt.Fprintf(conn, "POST %s HTTP/1.1\r\nHost: %s\r\nExpect: 100-continue\r\nContent-Length: %d\r\n%s\r\n", path, address, contentLength, &header)
	require.NoError(c.t, err)
	return Upload{Conn: conn, t: c.t}
}

// WaitUntilServerReads returns when the server has admitted the request and waits for its body.
func (u Upload) WaitUntilServerReads() {
	u.t.Helper()
	statusLine, err := bufio.NewReader(u).ReadString('\n')
	require.NoError(u.t, err)
	require.Equal(u.t, "HTTP/1.1 100 Continue\r\n", statusLine)
}

// Compress returns body in the gzip format.
func Compress(t testing.TB, body []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write(body)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}
