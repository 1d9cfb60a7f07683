// Package adminclient is the base of the command-line tools that call the admin endpoints.
package adminclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"gangway/api"
)

// requestTimeout covers the server's own limits for reading and for processing an upload.
const requestTimeout = 4 * time.Minute

// Client calls a server's admin endpoints.
type Client struct {
	serverURL  string
	adminToken string
	httpClient *http.Client
}

// New does not connect.
func New(serverURL, adminToken string) *Client {
	return &Client{
		serverURL:  strings.TrimRight(serverURL, "/"),
		adminToken: adminToken,
		httpClient: &http.Client{
			Timeout: requestTimeout,
			// Following a redirect would turn a PUT into a GET.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// SendJSON is Send with body as JSON. A nil body sends none.
func (client *Client) SendJSON(ctx context.Context, method, path string, body, result any) error {
	if body == nil {
		return client.Send(ctx, method, path, "", nil, result)
	}
	data, err := json.Marshal(body)
	if err != nil {
		return err
	}
	return client.Send(ctx, method, path, "application/json", data, result)
}

// Send decodes a 200 response into result. With a nil result it expects 204.
func (client *Client) Send(ctx context.Context, method, path, contentType string, body []byte, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, client.serverURL+path, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+client.adminToken)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	response, err := client.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if err := decodeResponse(response, result); err != nil {
		return fmt.Errorf("%s %s: %w", method, request.URL.Redacted(), err)
	}
	return nil
}

func decodeResponse(response *http.Response, result any) error {
	decoder := json.NewDecoder(response.Body)
	var apiError api.Error
	switch {
	case result == nil && response.StatusCode == http.StatusNoContent:
		return nil
	case result != nil && response.StatusCode == http.StatusOK:
		if err := decoder.Decode(result); err != nil {
			return fmt.Errorf("the response is not the JSON of a Gangway server: %w", err)
		}
		return nil
	case decoder.Decode(&apiError) == nil && apiError.Code != "":
		return fmt.Errorf("%d %s: %s", response.StatusCode, apiError.Code, apiError.Message)
	default:
		return fmt.Errorf("unexpected status %s", response.Status)
	}
}
