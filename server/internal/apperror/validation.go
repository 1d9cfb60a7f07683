package apperror

import (
	"cmp"
	"errors"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-json-experiment/json"
)

// FromValidation converts an OpenAPI validation or JSON decoding error to an ErrInvalidRequest
// that names the field.
func FromValidation(err error) *Error {
	field := "body"
	if requestErr, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return NewInvalidField(cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), field), schemaErr.Reason)
	}
	if typeErr, ok := errors.AsType[*json.SemanticError](err); ok {
		path := slices.Collect(typeErr.JSONPointer.Tokens())
		return NewInvalidField(cmp.Or(strings.Join(path, "."), field), "value is out of range or has the wrong format")
	}
	return NewInvalidField(field, err.Error())
}
