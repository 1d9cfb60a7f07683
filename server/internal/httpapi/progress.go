package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
)

// SyncProgress handles POST /sync.
func (s *Server) SyncProgress(c *gin.Context) {
	request, ok := bindJSON[api.SyncRequest](c)
	if !ok {
		return
	}
	response, err := s.Progress.Sync(c.Request.Context(), getSession(c), request)
	if err != nil {
		abortRequest(c, err)
		return
	}
	response.Token, err = s.Accounts.RenewToken(c.Request.Context(), getSession(c))
	respondJSON(c, response, err)
}
