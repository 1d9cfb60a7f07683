package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/apperror"
)

const (
	defaultMaxBodyBytes = 1 << 20
	defaultTimeout      = 15 * time.Second
	uploadTimeout       = 2 * time.Minute
)

// operation holds what openapi.yaml declares for one method and path.
type operation struct {
	route          *routers.Route
	securityScheme string
	maxBodyBytes   int64
	timeout        time.Duration
}

// indexOperations keys the operations by method and Gin path, such as "GET /lessons/:id".
func indexOperations(spec *openapi3.T) map[string]operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+toGinPath.Replace(path)] = newOperation(route)
		}
	}
	return operations
}

func newOperation(route *routers.Route) operation {
	result := operation{route: route, maxBodyBytes: defaultMaxBodyBytes, timeout: defaultTimeout}
	if limit, ok := route.Operation.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes, result.timeout = int64(limit), uploadTimeout
	}
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			result.securityScheme = scheme
		}
	}
	return result
}

// enforceContract authenticates before it reads the body, and starts the timeout only afterwards,
// so that a slow upload does not use up the handler's time.
func (s *Server) enforceContract() gin.HandlerFunc {
	operations := indexOperations(api.GetSpec())
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		if err := s.authenticate(c, operation.securityScheme); err != nil {
			abortRequest(c, err)
			return
		}
		if err := operation.validateRequest(c); err != nil {
			abortRequest(c, err)
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), operation.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func (o operation) validateRequest(c *gin.Context) error {
	if c.Request.ContentLength > o.maxBodyBytes {
		return &http.MaxBytesError{Limit: o.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, o.maxBodyBytes)

	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      o.route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, param := range c.Params {
		input.PathParams[param.Key] = param.Value
	}
	for _, parameter := range o.route.Operation.Parameters {
		name := parameter.Value.Name
		if !isStorableText(c.Param(name)) || !isStorableText(c.Query(name)) {
			return apperror.NewInvalidField(name, "must be valid UTF-8 without NUL bytes")
		}
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return apperror.FromValidation(err)
		}
	}
	return o.validateJSONBody(input)
}

func (o operation) validateJSONBody(input *openapi3filter.RequestValidationInput) error {
	body := o.route.Operation.RequestBody
	if body == nil || body.Value.Content[gin.MIMEJSON] == nil {
		return nil
	}
	err := openapi3filter.ValidateRequestBody(input.Request.Context(), input, body.Value)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err == nil || isTooLarge {
		return err
	}
	return apperror.FromValidation(err)
}

// isStorableText reports whether PostgreSQL accepts value as text.
func isStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}
