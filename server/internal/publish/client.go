package publish

import (
	"context"
	"net/http"
	"net/url"

	"gangway/api"
	"gangway/internal/adminclient"
	"gangway/internal/media"
)

// Client calls the admin endpoints for content.
type Client struct {
	*adminclient.Client
}

// SetItemMedia uploads an editor's recording or picture for an item.
func (client *Client) SetItemMedia(ctx context.Context, itemID string, file media.File) (item api.Item, err error) {
	parts := []FormPart{{Field: "file", FileName: file.Name, Data: file.Data}}
	err = client.sendForm(ctx, http.MethodPut, getItemMediaPath(itemID, api.MediaKind(file.Kind())), parts, &item)
	return item, err
}

// ResetItemMedia returns an item to the seed's audio or picture.
func (client *Client) ResetItemMedia(ctx context.Context, itemID string, kind api.MediaKind) (item api.Item, err error) {
	err = client.SendJSON(ctx, http.MethodDelete, getItemMediaPath(itemID, kind), nil, &item)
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
	err := client.SendJSON(ctx, http.MethodGet, "/admin/audio?"+query.Encode(), nil, &list)
	return list.Items, err
}

func getItemMediaPath(itemID string, kind api.MediaKind) string {
	return "/admin/items/" + url.PathEscape(itemID) + "/" + url.PathEscape(string(kind))
}

func (client *Client) sendForm(ctx context.Context, method, path string, parts []FormPart, result any) error {
	contentType, data := EncodeForm(parts)
	return client.Send(ctx, method, path, contentType, data, result)
}
