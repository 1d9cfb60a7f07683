package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// Client calls the API and fails its test on a transport error or a response that violates
// openapi.yaml.
type Client struct {
	Token string
	// UserID is set by Server.SignIn.
	UserID string

	t            testing.TB
	httpClient   *http.Client
	baseURLs     []string
	requestCount *atomic.Int64
	header       http.Header
}

// NewClient returns a client that uses baseURLs in rotation.
func NewClient(t testing.TB, baseURLs ...string) *Client {
	httpClient := &http.Client{
		Transport:     &http.Transport{},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{
		t:            t,
		httpClient:   httpClient,
		baseURLs:     baseURLs,
		requestCount: &atomic.Int64{},
		header:       http.Header{"Content-Type": {"application/json"}},
	}
}

// WithHeader returns a copy that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithClientIP returns a copy that acts as a proxy which forwards the requests of clientIP.
func (c *Client) WithClientIP(clientIP string) *Client {
	return c.WithHeader("X-Forwarded-For", clientIP)
}

// WithToken returns a copy that sends token as its bearer token.
func (c *Client) WithToken(token string) *Client {
	clone := c.WithHeader("Authorization", "Bearer "+token)
	clone.Token = token
	return clone
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Do(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Do(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Do(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.Do(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Do(http.MethodDelete, path, nil)
}

// Do sends a []byte body as it is, and any other as JSON.
func (c *Client) Do(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.TryDo(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TryDo is Do for a test that expects transport errors.
func (c *Client) TryDo(method, path string, body any) (*Response, error) {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.getNextBaseURL()+path, bytes.NewReader(c.encodeBody(body)))
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return nil, err
	}
	response := &Response{t: c.t, Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	response.checkContract(request)
	return response, nil
}

func (c *Client) getNextBaseURL() string {
	return c.baseURLs[int(c.requestCount.Add(1))%len(c.baseURLs)]
}

func (c *Client) encodeBody(body any) []byte {
	c.t.Helper()
	if data, isRaw := body.([]byte); isRaw || body == nil {
		return data
	}
	data, err := json.Marshal(body)
	require.NoError(c.t, err)
	return data
}
