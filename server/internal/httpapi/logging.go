package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest logs the route's pattern and never the URL, which can hold a certificate code.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", time.Since(startedAt)),
	}
	if _, ok := c.Get(sessionKey); ok {
		attributes = append(attributes, slog.String("userId", getUser(c).ID))
	}
	if lastErr := c.Errors.Last(); lastErr != nil {
		attributes = append(attributes, slog.String("code", classifyError(lastErr.Err).Code))
		// The text of a 4xx error can quote the request.
		if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastErr.Error()))
		}
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
