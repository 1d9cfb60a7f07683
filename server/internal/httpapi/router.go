package httpapi

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/web"
)

// Below this size the gzip header and trailer cost more than compression saves.
const minCompressedBytes = 256

var errMethodNotAllowed = apperror.New(apperror.KindUnsupportedOperation, "method_not_allowed", "the path does not support this method")

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of every route.
func (s *Server) NewHandler() (http.Handler, error) {
	s.proxyReport.Interval = time.Hour
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RemoteIPHeaders = []string{forwardedForHeader}
	if err := router.SetTrustedProxies(s.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(s.logRequest, s.writeErrorResponse, gin.CustomRecoveryWithWriter(nil, abortWithPanic), setDefaultHeaders)
	router.NoRoute(func(c *gin.Context) { abortRequest(c, apperror.ErrNotFound) })
	router.NoMethod(func(c *gin.Context) { abortRequest(c, errMethodNotAllowed) })

	router.GET("/ws", s.serveWebSocket)
	router.Match([]string{http.MethodGet, http.MethodHead}, "/media/:name", s.serveMedia)
	pages := &web.Pages{Operator: s.Config.Operator, Clock: s.Clock, Accounts: s.Accounts, Certificates: s.Certificates, SignInLimiter: s.SignInLimiter}
	pages.RegisterRoutes(router)

	api.RegisterHandlersWithOptions(router.Group("", newAdmission(s).admitRequest), s, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			abortRequest(c, apperror.ErrInvalidRequest.WithMessage(err.Error()))
		},
	})

	compress, err := gzhttp.NewWrapper(
		gzhttp.EnableZstd(false),
		gzhttp.MinSize(minCompressedBytes),
		gzhttp.ContentTypes([]string{gin.MIMEJSON, gin.MIMEHTML}),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return compress(router), nil
}

// setDefaultHeaders keeps personal data out of shared caches. Cacheable routes replace Cache-Control.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
