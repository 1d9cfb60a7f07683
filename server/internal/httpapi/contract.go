package httpapi

import (
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"gangway/internal/apperror"
)

const (
	defaultMaxBodyBytes = 16 << 10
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
		result.maxBodyBytes = int64(limit)
	}
	if result.acceptsBody(gin.MIMEMultipartPOSTForm) {
		result.timeout = uploadTimeout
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

func (o operation) acceptsBody(mediaType string) bool {
	body := o.route.Operation.RequestBody
	return body != nil && body.Value.Content[mediaType] != nil
}

func (o operation) isSignIn() bool {
	return o.securityScheme == "" && strings.HasPrefix(o.route.Path, "/auth/")
}

func (o operation) newValidationInput(c *gin.Context) *openapi3filter.RequestValidationInput {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      o.route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, param := range c.Params {
		input.PathParams[param.Key] = param.Value
	}
	return input
}

func (o operation) validateParameters(c *gin.Context) error {
	input := o.newValidationInput(c)
	for _, parameter := range o.route.Operation.Parameters {
		name := parameter.Value.Name
		if !isStorableText(c.Param(name)) || !isStorableText(c.Query(name)) {
			return apperror.NewInvalidField(name, "must be valid UTF-8 without NUL bytes")
		}
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return apperror.FromValidation(err)
		}
	}
	return nil
}

func (o operation) validateJSONBody(c *gin.Context) error {
	if err := openapi3filter.ValidateRequestBody(c.Request.Context(), o.newValidationInput(c), o.route.Operation.RequestBody.Value); err != nil {
		return apperror.FromValidation(err)
	}
	return nil
}

// isStorableText reports whether PostgreSQL accepts value as text.
func isStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}
