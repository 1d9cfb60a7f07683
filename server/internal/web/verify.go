// Package web serves the public certificate verification page.
package web

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/gin-gonic/gin"

	"gangway/internal/apperror"
	"gangway/internal/certificate"
	"gangway/internal/clock"
	"gangway/internal/ratelimit"
)

const (
	maxCodeCount  = 50
	lookupTimeout = 10 * time.Second
	// codesPerHour is per IP address: 40 full tables, far above what an office checks.
	codesPerHour          = 2000
	contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

type verifyHandler struct {
	certificates *certificate.Service
	clock        clock.Clock
	limiter      *ratelimit.Limiter
}

// RegisterRoutes adds /verify, /verify?code= and /verify/{code} to router. With format=csv the
// results are a download.
func RegisterRoutes(router gin.IRoutes, certificates *certificate.Service, clock clock.Clock) {
	handler := &verifyHandler{certificates: certificates, clock: clock, limiter: ratelimit.New(clock, codesPerHour, time.Hour)}
	router.GET("/verify", handler.servePage)
	router.GET("/verify/:code", handler.servePage)
}

func (h *verifyHandler) servePage(c *gin.Context) {
	input := strings.ToValidUTF8(cmp.Or(c.Param("code"), c.Query("code")), "")
	texts := selectTexts(c.Query("lang"), c.GetHeader("Accept-Language"))
	data := &page{Texts: texts, Input: input, CheckDate: civil.DateOf(h.clock.Now()), FormURL: "verify"}
	// URLs are relative, since a proxy may serve the server under a path prefix.
	if c.Param("code") != "" {
		data.FormURL = "../verify"
	}
	codes := parseCodes(input)
	codeList := strings.Join(codes, "\n")
	data.OtherLanguageURL = data.FormURL + "?" + url.Values{"lang": {string(texts.OtherLang)}, "code": {codeList}}.Encode()
	data.DownloadURL = data.FormURL + "?" + url.Values{"lang": {string(texts.Lang)}, "code": {codeList}, "format": {"csv"}}.Encode()
	status := h.lookUpCodes(c, codes, data)

	render, contentType := renderHTML, "text/html; charset=utf-8"
	if c.Query("format") == "csv" && len(data.Results) > 0 {
		render, contentType = renderCSV, "text/csv; charset=utf-8"
		c.Header("Content-Disposition", fmt.Sprintf(`attachment; filename="gangway-certificates-%s.csv"`, data.CheckDate))
	}
	body, err := render(data)
	if err != nil {
		_ = c.Error(err)
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Robots-Tag", "noindex, nofollow")
	c.Data(status, contentType, body)
}

// lookUpCodes sets either the Results or the ErrorMessage of data, and returns the HTTP status.
func (h *verifyHandler) lookUpCodes(c *gin.Context, codes []string, data *page) int {
	if len(codes) == 0 {
		return http.StatusOK
	}
	if len(codes) > maxCodeCount {
		data.ErrorMessage = fmt.Sprintf(data.Texts.TooManyCodesFormat, maxCodeCount)
		return http.StatusBadRequest
	}
	if limitErr, isLimited := errors.AsType[*apperror.Error](h.limiter.Take(c.ClientIP(), len(codes))); isLimited {
		c.Header("Retry-After", limitErr.RetryAt.Format(http.TimeFormat))
		data.ErrorMessage = data.Texts.RateLimited
		return http.StatusTooManyRequests
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), lookupTimeout)
	defer cancel()
	certificates, err := h.certificates.IndexByCode(ctx, codes)
	if err != nil {
		_ = c.Error(err)
		data.ErrorMessage = data.Texts.Unavailable
		return http.StatusServiceUnavailable
	}
	for _, code := range codes {
		data.Results = append(data.Results, newResult(code, certificates[code]))
	}
	if len(certificates) == len(codes) {
		data.Input = ""
	} else if len(codes) == 1 {
		return http.StatusNotFound
	}
	return http.StatusOK
}
