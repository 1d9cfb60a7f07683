// Package web serves the public certificate verification page.
package web

import (
	"bytes"
	"cmp"
	"context"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"gangway/api"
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

var (
	//go:embed verify.html verify.css
	templateFiles embed.FS
	pageTemplate  = template.Must(template.ParseFS(templateFiles, "verify.html", "verify.css"))
)

type verifyHandler struct {
	certificates *certificate.Service
	clock        clock.Clock
	limiter      *ratelimit.Limiter
}

// page is the data of verify.html.
type page struct {
	Texts            *texts
	FormURL          string
	OtherLanguageURL string
	CheckedAt        time.Time
	// Input is kept in the form when the visitor may want to correct it.
	Input        string
	ErrorMessage string
	Results      []result
}

// The statuses of a result, which are also CSS classes.
const (
	statusValid    = "valid"
	statusRevoked  = "revoked"
	statusNotFound = "not-found"
)

type result struct {
	Code   string
	Status string
	// Certificate is set only for a valid one.
	Certificate *api.Certificate
}

// RegisterRoutes adds /verify, /verify?code= and /verify/{code} to router.
func RegisterRoutes(router gin.IRoutes, certificates *certificate.Service, clock clock.Clock) {
	handler := &verifyHandler{certificates: certificates, clock: clock, limiter: ratelimit.New(clock, codesPerHour, time.Hour)}
	router.GET("/verify", handler.servePage)
	router.GET("/verify/:code", handler.servePage)
}

func (h *verifyHandler) servePage(c *gin.Context) {
	input := strings.ToValidUTF8(cmp.Or(c.Param("code"), c.Query("code")), "")
	texts := selectTexts(c.Query("lang"), c.GetHeader("Accept-Language"))
	data := &page{Texts: texts, Input: input, CheckedAt: h.clock.Now(), FormURL: "verify"}
	// Links are relative, since a proxy may serve the server under a path prefix.
	if c.Param("code") != "" {
		data.FormURL = "../verify"
	}
	codes := parseCodes(input)
	data.OtherLanguageURL = data.FormURL + "?" + url.Values{"lang": {string(texts.OtherLang)}, "code": {strings.Join(codes, "\n")}}.Encode()
	status := h.lookUpCodes(c, codes, data)

	var body bytes.Buffer
	if err := pageTemplate.Execute(&body, data); err != nil {
		_ = c.Error(err)
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Robots-Tag", "noindex, nofollow")
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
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
	certificates, err := h.certificates.FindByCodes(ctx, codes)
	if err != nil {
		_ = c.Error(err)
		data.ErrorMessage = data.Texts.Unavailable
		return http.StatusServiceUnavailable
	}
	for _, code := range codes {
		data.Results = append(data.Results, newResult(code, certificates))
	}
	if len(certificates) == len(codes) {
		data.Input = ""
	} else if len(codes) == 1 {
		return http.StatusNotFound
	}
	return http.StatusOK
}

func newResult(code string, certificates []api.Certificate) result {
	for _, candidate := range certificates {
		if candidate.Code == code && candidate.Revoked {
			return result{Code: code, Status: statusRevoked}
		}
		if candidate.Code == code {
			return result{Code: code, Status: statusValid, Certificate: &candidate}
		}
	}
	return result{Code: code, Status: statusNotFound}
}
