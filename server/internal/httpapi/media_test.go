package httpapi_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/media"
	"gangway/internal/publish"
	"gangway/internal/seed/seedtest"
)

func uploadMedia(server *apptest.Server, fileName string, data []byte) *apptest.Response {
	return server.NewAdminClient().SendForm(http.MethodPost, "/admin/media", publish.FormPart{Field: "files", FileName: fileName, Data: data})
}

func TestUploadMedia_NamesAFileByItsBytes(t *testing.T) {
	t.Parallel()

	actual := apptest.Decode[api.MediaNameList](uploadMedia(apptest.New(t), "misnamed.mp3", seedtest.Picture))

	assert.Equal(t, []string{fmt.Sprintf("%x.webp", sha256.Sum256(seedtest.Picture))}, actual.Names)
}

func TestUploadMedia_RefusesOtherTypes(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)

	for _, data := range []string{`<svg xmlns="http://www.w3.org/2000/svg"/>`, "<html></html>", "%PDF-1.7", ""} {
		actual := uploadMedia(server, "picture.png", []byte(data)).RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
		assert.Contains(t, actual.Message, "picture.png")
	}
}

func TestUploadMedia_AcceptsAtMost10MB(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	data := append(seedtest.NewMP3(0), make([]byte, media.MaxFileBytes)...)

	uploadMedia(server, "long.mp3", data[:media.MaxFileBytes]).RequireStatus(http.StatusOK)
	uploadMedia(server, "long.mp3", data[:media.MaxFileBytes+1]).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestUploadMedia_RefusesABodyWithoutAFile(t *testing.T) {
	t.Parallel()
	admin := apptest.New(t).NewAdminClient()

	admin.Post("/admin/media", apptest.JSON{}).RequireError(http.StatusBadRequest, "invalid_request")
	admin.SendForm(http.MethodPost, "/admin/media").RequireInvalidField("files")
}

func TestServeMedia_ServesAnImmutableRangeWithoutAToken(t *testing.T) {
	t.Parallel()
	server, data := apptest.New(t), seedtest.NewMP3(7)
	name := apptest.Decode[api.MediaNameList](uploadMedia(server, "clip", data)).Names[0]

	response := server.NewClient().WithHeader("Range", "bytes=1-40").Get("/media/" + name).RequireStatus(http.StatusPartialContent)

	assert.Equal(t, data[1:41], response.Body)
	assert.Equal(t, "audio/mpeg", response.Header.Get("Content-Type"))
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestServeMedia_Returns404ForAnythingButAStoredName(t *testing.T) {
	t.Parallel()
	server := apptest.New(t)
	require.NoError(t, os.WriteFile(filepath.Join(server.Config.MediaDirectory, "notes.txt"), []byte("private"), 0o644))

	for _, name := range []string{strings.Repeat("0", 64) + ".mp3", "notes.txt", "..", "%00"} {
		response := server.NewClient().Get("/media/" + name).RequireStatus(http.StatusNotFound)
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	}
}
