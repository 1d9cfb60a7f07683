package publish

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"gangway/api"
	"gangway/internal/media"
)

// requestTimeout covers the server's own limits for reading and for processing an upload.
const requestTimeout = 4 * time.Minute

// Client calls a server's admin endpoints.
type Client struct {
	serverURL  string
	adminToken string
	httpClient *http.Client
}

type requestBody struct {
	contentType string
	data        []byte
}

// NewClient does not connect.
func NewClient(serverURL, adminToken string) *Client {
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

// SetItemMedia uploads an editor's recording or picture for an item.
func (client *Client) SetItemMedia(ctx context.Context, itemID string, file media.File) (item api.Item, err error) {
	parts := []FormPart{{Field: "file", FileName: file.Name, Data: file.Data}}
	err = client.sendForm(ctx, http.MethodPut, getItemMediaPath(itemID, api.MediaKind(file.Kind())), parts, &item)
	return item, err
}

// ResetItemMedia returns an item to the seed's audio or picture.
func (client *Client) ResetItemMedia(ctx context.Context, itemID string, kind api.MediaKind) (item api.Item, err error) {
	err = client.send(ctx, http.MethodDelete, getItemMediaPath(itemID, kind), requestBody{}, &item)
	return item, err
}

// ListItemAudio lists the items that have audio and match filter.
func (client *Client) ListItemAudio(ctx context.Context, filter api.ListItemAudioParams) ([]api.ItemAudio, error) {
	query := url.Values{}
	if filter.CourseID != nil {
		query.Set("courseId", *filter.CourseID)
	}
	if filter.Status != nil {
		query.Set("status", string(*filter.Status))
	}
	var list api.ItemAudioList
	err := client.send(ctx, http.MethodGet, "/admin/audio?"+query.Encode(), requestBody{}, &list)
	return list.Items, err
}

func getItemMediaPath(itemID string, kind api.MediaKind) string {
	return "/admin/items/" + url.PathEscape(itemID) + "/" + url.PathEscape(string(kind))
}

func (client *Client) sendForm(ctx context.Context, method, path string, parts []FormPart, result any) error {
	contentType, data := EncodeForm(parts)
	return client.send(ctx, method, path, requestBody{contentType: contentType, data: data}, result)
}

// send decodes a 200 response into result. With a nil result it expects 204.
func (client *Client) send(ctx context.Context, method, path string, body requestBody, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, client.serverURL+path, bytes.NewReader(body.data))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+client.adminToken)
	if body.contentType != "" {
		request.Header.Set("Content-Type", body.contentType)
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
