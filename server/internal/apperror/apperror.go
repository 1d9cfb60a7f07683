// Package apperror defines the errors that API clients see, each with a stable code.
package apperror

import (
	"errors"
	"net/http"
	"time"
)

// Errors that several packages return.
var (
	ErrInvalidRequest = New(http.StatusBadRequest, "invalid_request", "the request is invalid")
	ErrUnauthorized   = New(http.StatusUnauthorized, "unauthorized", "the bearer token is missing, invalid or expired")
	ErrNotFound       = New(http.StatusNotFound, "not_found", "the resource does not exist")
	ErrTooLarge       = New(http.StatusRequestEntityTooLarge, "payload_too_large", "the request body is too large")
	ErrRateLimited    = New(http.StatusTooManyRequests, "rate_limited", "too many requests")
	ErrUnavailable    = New(http.StatusServiceUnavailable, "unavailable", "the service is temporarily unavailable")
)

// Error is an expected failure whose fields are safe to send to the client.
type Error struct {
	Status  int
	Code    string
	Message string
	Field   string
	RetryAt *time.Time
}

// New returns an error that the API reports with the HTTP status and code.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewInvalidField returns an ErrInvalidRequest that names the field.
func NewInvalidField(field, message string) *Error {
	err := ErrInvalidRequest.WithMessage(field + ": " + message)
	err.Field = field
	return err
}

func (e *Error) Error() string {
	return e.Message
}

// Is matches by code, so that a copy with details still matches its sentinel.
func (e *Error) Is(target error) bool {
	other, ok := errors.AsType[*Error](target)
	return ok && other.Code == e.Code
}

// WithMessage returns a copy with another message.
func (e *Error) WithMessage(message string) *Error {
	clone := *e
	clone.Message = message
	return &clone
}

// WithRetryAt returns a copy that tells the client when the request can succeed.
func (e *Error) WithRetryAt(retryAt time.Time) *Error {
	clone := *e
	clone.RetryAt = new(retryAt.UTC())
	return &clone
}
