package main

import (
	"net"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// refuseForeignHost stops a website that points its own domain name at this machine (DNS rebinding).
func refuseForeignHost(publicURL string) gin.HandlerFunc {
	return func(c *gin.Context) {
		hostname := getRequestHostname(c)
		if net.ParseIP(hostname) == nil && hostname != "localhost" && hostname != getHostname(publicURL) {
			c.String(http.StatusForbidden, "the Host header must be an IP address, localhost or the host of PUBLIC_URL")
			c.Abort()
		}
	}
}

// allowOnlyPreviewOrigin answers 403 to every page that this machine does not serve.
func allowOnlyPreviewOrigin() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginWithContextFunc: func(c *gin.Context, origin string) bool {
			return slices.Contains([]string{"localhost", "127.0.0.1", "::1", getRequestHostname(c)}, getHostname(origin))
		},
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Content-Encoding", "If-None-Match", "Range"},
		ExposeHeaders: []string{"ETag", "X-Content-SHA256"},
		MaxAge:        time.Hour,
	})
}

func getRequestHostname(c *gin.Context) string {
	return getHostname("//" + c.Request.Host)
}

func getHostname(rawURL string) string {
	parsed, err := url.Parse(rawURL)
	if err != nil {
		return ""
	}
	return parsed.Hostname()
}
