package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
)

// ListReports handles GET /admin/reports.
func (s *Server) ListReports(c *gin.Context) {
	items, err := s.Reports.ListReportedItems(c.Request.Context())
	respondJSON(c, api.ReportedItemList{Items: items}, err)
}

// CloseReports handles DELETE /admin/reports/{id}.
func (s *Server) CloseReports(c *gin.Context, itemID string) {
	reports, err := s.Reports.CloseReports(c.Request.Context(), itemID)
	respondJSON(c, api.ContentReportList{Reports: reports}, err)
}
