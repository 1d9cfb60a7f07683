package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"gangway/internal/media"
)

// serveMedia needs no token, so that players and proxies can fetch and cache a file. Its name is a
// hash that only an accessible lesson reveals.
func (s *Server) serveMedia(c *gin.Context) {
	name := c.Param("name")
	file, err := s.Catalog.Media.Open(name)
	if err != nil {
		abortRequest(c, err)
		return
	}
	defer file.Close()
	c.Header("Content-Type", media.GetContentType(name))
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.Header("ETag", `"`+name+`"`)
	http.ServeContent(c.Writer, c.Request, name, time.Time{}, file)
}
