package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(c *gin.Context) {
	if err := s.DB.WithContext(c.Request.Context()).Exec("SELECT 1").Error; err != nil {
		abortRequest(c, err)
		return
	}
	c.Status(http.StatusOK)
}
