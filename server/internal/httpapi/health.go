package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(c *gin.Context) {
	if err := s.DB.WithContext(c.Request.Context()).Exec("SELECT 1").Error; err != nil {
		abort(c, err)
		return
	}
	c.Status(http.StatusOK)
}
