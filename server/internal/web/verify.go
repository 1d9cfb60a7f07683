package web

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/gin-gonic/gin"

	"gangway/internal/apperror"
)

const (
	maxCodeCount = 50
	// codesPerHour is per IP address: 40 full tables, far above what an office checks.
	codesPerHour = 2000
)

// serveVerification handles /verify, /verify?code= and /verify/{code}. With format=csv the results
// are a download.
func (p *Pages) serveVerification(c *gin.Context) {
	input := strings.ToValidUTF8(cmp.Or(c.Param("code"), c.Query("code")), "")
	data := &verifyPage{layout: p.newLayout(c, "verify"), Input: input, CheckDate: civil.DateOf(p.Clock.Now())}
	codes := parseCodes(input)
	codeQuery := "&code=" + url.QueryEscape(strings.Join(codes, "\n"))
	data.OtherLanguageURL += codeQuery
	data.DownloadURL = data.GetPageURL("verify") + codeQuery + "&format=csv"
	status := p.lookUpCodes(c, codes, data)

	c.Header("X-Robots-Tag", "noindex, nofollow")
	if c.Query("format") != "csv" || len(data.Results) == 0 {
		respondWithPage(c, status, verifyTemplate, data)
		return
	}
	body, err := renderCSV(data)
	if err != nil {
		_ = c.Error(err)
		return
	}
	c.Header("Content-Disposition", fmt.Sprintf(`attachment; filename="gangway-certificates-%s.csv"`, data.CheckDate))
	c.Data(status, "text/csv; charset=utf-8", body)
}

// lookUpCodes sets either the Results or the ErrorMessage of data, and returns the HTTP status.
func (p *Pages) lookUpCodes(c *gin.Context, codes []string, data *verifyPage) int {
	if len(codes) == 0 {
		return http.StatusOK
	}
	if len(codes) > maxCodeCount {
		data.ErrorMessage = fmt.Sprintf(data.Texts.TooManyCodesFormat, maxCodeCount)
		return http.StatusBadRequest
	}
	if limitErr, isLimited := errors.AsType[*apperror.Error](p.lookupLimiter.Take(c.ClientIP(), len(codes))); isLimited {
		c.Header("Retry-After", limitErr.RetryAt.Format(http.TimeFormat))
		data.ErrorMessage = data.Texts.RateLimited
		return http.StatusTooManyRequests
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), queryTimeout)
	defer cancel()
	certificates, err := p.Certificates.IndexByCode(ctx, codes)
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
