// Package web serves the public HTML pages, in Turkish and English. They use no script and no cookie.
package web

import (
	"cmp"
	"html/template"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/certificate"
	"gangway/internal/clock"
	"gangway/internal/config"
	"gangway/internal/ratelimit"
)

const queryTimeout = 10 * time.Second

// Pages handles the public pages.
type Pages struct {
	Operator     config.Operator
	Clock        clock.Clock
	Accounts     *account.Service
	Certificates *certificate.Service
	// SignInLimiter is shared with the API, since deletion uses the same kind of code.
	SignInLimiter *ratelimit.Limiter

	lookupLimiter *ratelimit.Limiter
}

// RegisterRoutes adds every page to router.
func (p *Pages) RegisterRoutes(router gin.IRoutes) {
	p.lookupLimiter = ratelimit.New(p.Clock, codesPerHour, time.Hour)
	// The stores' link checkers send HEAD.
	readMethods := []string{http.MethodGet, http.MethodHead}
	for _, path := range []string{"", "privacy", "terms", "support"} {
		router.Match(readMethods, "/"+path, p.newDocumentHandler(path))
	}
	router.GET("/verify", p.serveVerification)
	router.GET("/verify/:code", p.serveVerification)
	router.Match(readMethods, "/"+deletionPath, p.serveDeletionForm)
	router.POST("/"+deletionPath, p.submitDeletionForm)
}

// newDocumentHandler serves a page that has its own template in each language.
func (p *Pages) newDocumentHandler(path string) gin.HandlerFunc {
	templates := map[api.ExplainLang]*template.Template{}
	for _, language := range []api.ExplainLang{api.ExplainLangEn, api.ExplainLangTr} {
		templates[language] = parsePage(string(language) + "/" + cmp.Or(path, "home") + ".html")
	}
	return func(c *gin.Context) {
		// A document may include the empty code form.
		data := &verifyPage{layout: p.newLayout(c, path)}
		respondWithPage(c, http.StatusOK, templates[data.Texts.Lang], data)
	}
}
