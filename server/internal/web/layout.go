package web

import (
	"bytes"
	"cmp"
	"embed"
	"html/template"
	"strings"

	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/config"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed templates
var templateFiles embed.FS

// layout is the data that every page has.
type layout struct {
	Texts    *texts
	Operator config.Operator
	// Root is the relative URL of "/", since a proxy may serve the server under a path prefix.
	Root             string
	OtherLanguageURL string
}

func (p *Pages) newLayout(c *gin.Context, path string) layout {
	texts := selectTexts(c.Query("lang"), c.GetHeader("Accept-Language"))
	root := strings.Repeat("../", strings.Count(c.FullPath(), "/")-1)
	return layout{Texts: texts, Operator: p.Operator, Root: root, OtherLanguageURL: buildURL(root+path, texts.OtherLang)}
}

// GetPageURL returns the URL of the page at path in the visitor's language.
func (l layout) GetPageURL(path string) string {
	return buildURL(l.Root+path, l.Texts.Lang)
}

func buildURL(relativePath string, language api.ExplainLang) string {
	return cmp.Or(relativePath, "./") + "?lang=" + string(language)
}

// parsePage returns the layout with the "title", "content" and optional "head" that fileName defines.
func parsePage(fileName string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/code_form.html", "templates/*.css", "templates/"+fileName))
}

func respondWithPage(c *gin.Context, status int, page *template.Template, data any) {
	var body bytes.Buffer
	if err := page.Execute(&body, data); err != nil {
		_ = c.Error(err)
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	c.Data(status, "text/html; charset=utf-8", body.Bytes())
}
