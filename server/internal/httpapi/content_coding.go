package httpapi

import (
	"cmp"
	"mime"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"gangway/internal/catalog"
)

func respondPrecompressed(c *gin.Context, body *catalog.Body) {
	coding := selectContentCoding(c.GetHeader("Accept-Encoding"))
	data, err := body.Encode(coding)
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.Header("Content-Encoding", coding) // Gin omits an empty header.
	c.Data(http.StatusOK, "application/json; charset=utf-8", data)
}

// selectContentCoding returns the most compact coding that the client accepts, or "" for none.
func selectContentCoding(acceptEncoding string) string {
	for _, coding := range []string{"br", "gzip"} {
		if acceptsCoding(acceptEncoding, coding) {
			return coding
		}
	}
	return ""
}

// acceptsCoding reports whether acceptEncoding lists coding without q=0, which refuses it.
func acceptsCoding(acceptEncoding, coding string) bool {
	for entry := range strings.SplitSeq(acceptEncoding, ",") {
		if name, parameters, err := mime.ParseMediaType(entry); err == nil && name == coding {
			quality, err := strconv.ParseFloat(cmp.Or(parameters["q"], "1"), 64)
			return err == nil && quality > 0
		}
	}
	return false
}
