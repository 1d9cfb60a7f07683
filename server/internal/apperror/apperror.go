// Package apperror defines the errors that API clients see, each with a stable code.
package apperror

import (
	"errors"
	"time"
)

// Kind is the transport-independent category of an error. Package httpapi maps it to a status.
type Kind int

// The kinds of error.
const (
	KindInternal Kind = iota
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindUnsupportedOperation
	KindConflict
	KindTooLarge
	KindUnsupportedType
	KindRateLimited
	KindCanceled
	KindUnavailable
)

// Errors that several packages return.
var (
	ErrInvalidRequest = New(KindInvalid, "invalid_request", "the request is invalid")
	ErrUnauthorized   = New(KindUnauthenticated, "unauthorized", "the bearer token is missing, invalid or expired")
	ErrNotFound       = New(KindNotFound, "not_found", "the resource does not exist")
	ErrTooLarge       = New(KindTooLarge, "payload_too_large", "the request body is too large")
	ErrRateLimited    = New(KindRateLimited, "rate_limited", "too many requests")
	ErrUnavailable    = New(KindUnavailable, "unavailable", "the service is temporarily unavailable")
)

// Error is an expected failure whose fields are safe to send to the client.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Field   string
	RetryAt *time.Time
}

// New returns an error that clients identify by code.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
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
