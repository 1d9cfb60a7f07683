package httpapi

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/go-json-experiment/json/jsontext"

	"gangway/internal/apperror"
)

const (
	// The app's largest sync is smaller than this when compressed.
	largeBodyBytes = 64 << 10
	// The sync of one day's study has about 500 tokens.
	largeJSONTokens = 2000
	// A sync of 500 finished lessons has about 25,000 tokens and a depth of 4.
	maxJSONTokens = 50_000
	maxJSONDepth  = 32
)

// readBody reads all of body. It calls acquireSlot before it reads more than largeBodyBytes.
func readBody(body io.Reader, acquireSlot func() error) ([]byte, error) {
	data, err := io.ReadAll(io.LimitReader(body, largeBodyBytes))
	if err == nil && len(data) == largeBodyBytes {
		if err := acquireSlot(); err != nil {
			return nil, err
		}
		data, err = io.ReadAll(io.MultiReader(bytes.NewReader(data), body))
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge {
		return data, err
	}
	return nil, apperror.NewInvalidField("body", err.Error())
}

func newDecompressor(contentEncoding string, body []byte) (io.ReadCloser, error) {
	if !strings.EqualFold(contentEncoding, "gzip") {
		return io.NopCloser(bytes.NewReader(body)), nil
	}
	decompressor, err := gzip.NewReader(bytes.NewReader(body))
	if err != nil {
		return nil, apperror.NewInvalidField("body", err.Error())
	}
	return decompressor, nil
}

// checkJSONSize bounds the memory of schema validation, which allocates for each token and recurses
// for each level: 1 MB of dense JSON would take 64 MB. It calls acquireSlot if body has more than
// largeJSONTokens, and leaves syntax errors to the validation.
func checkJSONSize(body []byte, acquireSlot func() error) error {
	decoder := jsontext.NewDecoder(bytes.NewBuffer(body), jsontext.AllowDuplicateNames(true), jsontext.AllowInvalidUTF8(true))
	tokenCount := 0
	for _, err := decoder.ReadToken(); err == nil; _, err = decoder.ReadToken() {
		if tokenCount++; tokenCount > maxJSONTokens || decoder.StackDepth() > maxJSONDepth {
			return apperror.ErrTooLarge.WithMessage(fmt.Sprintf("the JSON body exceeds %d tokens or a depth of %d", maxJSONTokens, maxJSONDepth))
		}
	}
	if tokenCount > largeJSONTokens {
		return acquireSlot()
	}
	return nil
}
