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
	err := client.SendJSON(ctx, http.MethodGet, "/admin/reports", nil, &list)
	return list.Items, err
}

// CloseReports deletes an item's reports, and returns them.
func (client *Client) CloseReports(ctx context.Context, itemID string) ([]api.ContentReport, error) {
	var list api.ContentReportList
	err := client.SendJSON(ctx, http.MethodDelete, "/admin/reports/"+url.PathEscape(itemID), nil, &list)
	return list.Reports, err
}
