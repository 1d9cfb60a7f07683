package publish

import (
	"context"
	"net/http"
	"net/url"

	"gangway/api"
)

// ListReportedItems lists the items in which learners have reported a problem.
func (client *Client) ListReportedItems(ctx context.Context) ([]api.ReportedItem, error) {
	var list api.ReportedItemList
	err := client.send(ctx, http.MethodGet, "/admin/reports", requestBody{}, &list)
	return list.Items, err
}

// CloseReports deletes an item's reports, and returns them.
func (client *Client) CloseReports(ctx context.Context, itemID string) ([]api.ContentReport, error) {
	var list api.ContentReportList
	err := client.send(ctx, http.MethodDelete, "/admin/reports/"+url.PathEscape(itemID), requestBody{}, &list)
	return list.Reports, err
}
