package apptest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
)

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) { return legacy.NewRouter(api.GetSpec()) })

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has the status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with the status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var actual api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, "body: %s", r.Body)
	return actual
}

// RequireInvalidField fails the test unless the response is a 400 that names the field.
func (r *Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	actual := r.RequireError(http.StatusBadRequest, "invalid_request")
	require.Equal(r.t, &expectedField, actual.Field, "body: %s", r.Body)
}

func (r *Response) checkContract(request *http.Request) {
	r.t.Helper()
	router, err := getSpecRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return // The route is outside openapi.yaml.
	}
	isPlainJSON := strings.HasPrefix(r.Header.Get("Content-Type"), "application/json") && r.Header.Get("Content-Encoding") == ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isPlainJSON},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body)))
}

// CountParallelStatuses calls send requestCount times in parallel and counts the responses by status.
func CountParallelStatuses(requestCount int, send func() *Response) map[int]int {
	counts := map[int]int{}
	var mutex sync.Mutex
	var group sync.WaitGroup
	for range requestCount {
		group.Go(func() {
			status := send().Status
			mutex.Lock()
			defer mutex.Unlock()
			counts[status]++
		})
	}
	group.Wait()
	return counts
}
