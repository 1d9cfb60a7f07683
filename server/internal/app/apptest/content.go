package apptest

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/require"

	"gangway/internal/catalog/catalogtest"
	"gangway/internal/publish"
	"gangway/internal/seed/seedtest"
)

// NewWithContent is New with the fixture of package seedtest published.
func NewWithContent(t testing.TB, environment ...string) *Server {
	t.Helper()
	s := newServer(t, contentTemplate, environment)
	require.NoError(t, catalogtest.ImportFixture(t.Context(), s.App.Catalog))
	return s
}

// NewWithSubset is New with the seed files of seedtest.NewSubsetFS published.
func NewWithSubset(t testing.TB, prefixes ...string) *Server {
	t.Helper()
	s := New(t)
	s.PublishContent(seedtest.NewSubsetFS(prefixes...))
	return s
}

// PublishContent replaces the content, typically with an edited seedtest.NewFS.
func (s *Server) PublishContent(directory fs.FS) {
	s.t.Helper()
	require.NoError(s.t, publish.ImportDirectory(s.t.Context(), s.App.Catalog, directory))
}

// SendForm sends parts as a multipart form.
func (c *Client) SendForm(method, path string, parts ...publish.FormPart) *Response {
	c.t.Helper()
	contentType, body := publish.EncodeForm(parts)
	return c.WithHeader("Content-Type", contentType).Do(method, path, body)
}
