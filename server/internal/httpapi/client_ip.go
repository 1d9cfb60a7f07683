package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"
)

const forwardedForHeader = "X-Forwarded-For"

// reportUnresolvedClient logs a warning if the request came through a proxy that hides its client, so
// that all learners would share one rate limit. An https PUBLIC_URL implies a proxy, because the
// server does not terminate TLS.
func (s *Server) reportUnresolvedClient(c *gin.Context) {
	originalClientIP, _, _ := strings.Cut(c.GetHeader(forwardedForHeader), ",")
	if !strings.HasPrefix(s.Config.PublicURL, "https:") || strings.TrimSpace(originalClientIP) == c.ClientIP() {
		return
	}
	s.proxyReport.Do(func() {
		s.Logger.Warn("a sign-in was counted against an address that may be a proxy; "+
			"every proxy must set X-Forwarded-For and be listed in TRUSTED_PROXIES", "address", c.ClientIP())
	})
}
