package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/andybalholm/brotli"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
)

func TestGetLesson_SendsGzipOrPlainJSONByAcceptEncoding(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	compressed := client.WithHeader("Accept-Encoding", "gzip").Get(barLessonPath)
	plain := client.WithHeader("Accept-Encoding", "identity").Get(barLessonPath)

	assert.Equal(t, "gzip", compressed.Header.Get("Content-Encoding"))
	assert.Equal(t, "şarap", apptest.Decode[api.Lesson](plain).Items[0].ExplanationTr)
}

func TestGetLesson_PrefersBrotli(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	response := client.WithHeader("Accept-Encoding", "zstd, br, gzip").Get(barLessonPath)

	assert.Equal(t, "br", response.Header.Get("Content-Encoding"))
	actual, err := io.ReadAll(brotli.NewReader(bytes.NewReader(response.Body)))
	require.NoError(t, err)
	assert.Equal(t, client.Get(barLessonPath).Body, actual)
}

func TestGetLesson_SkipsACodingWithQualityZero(t *testing.T) {
	t.Parallel()
	_, client := newBarLearner(t)

	response := client.WithHeader("Accept-Encoding", "br;q=0, gzip;q=0.5").Get(barLessonPath)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestGzip_DecompressesRequest(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail).WithHeader("Content-Encoding", "gzip")

	actual := apptest.Decode[api.User](client.Patch("/me", apptest.Compress(t, []byte(`{"displayName": "Deniz"}`))))

	assert.Equal(t, "Deniz", actual.DisplayName)
}

func TestGzip_LimitsDecompressedSize(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail).WithHeader("Content-Encoding", "gzip")

	client.Patch("/me", apptest.Compress(t, oversizedSettings)).RequireError(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestGzip_RejectsCorruptRequest(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail).WithHeader("Content-Encoding", "gzip")

	client.Patch("/me", apptest.Compress(t, []byte(`{"displayName": "Deniz"}`))[:20]).RequireInvalidField("body")
}

func TestGzip_CompressesResponse(t *testing.T) {
	t.Parallel()
	client := apptest.New(t).SignIn(signInEmail).WithHeader("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", client.Get("/me").Header.Get("Content-Encoding"))
}
