package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/database"
)

const statusClientClosedRequest = 499

var (
	errInternal = apperror.New(apperror.KindInternal, "internal", "internal server error")
	errCanceled = apperror.New(apperror.KindCanceled, "canceled", "the client closed the connection")
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:              http.StatusBadRequest,
	apperror.KindUnauthenticated:      http.StatusUnauthorized,
	apperror.KindForbidden:            http.StatusForbidden,
	apperror.KindNotFound:             http.StatusNotFound,
	apperror.KindUnsupportedOperation: http.StatusMethodNotAllowed,
	apperror.KindConflict:             http.StatusConflict,
	apperror.KindTooLarge:             http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedType:      http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:          http.StatusTooManyRequests,
	apperror.KindCanceled:             statusClientClosedRequest,
	apperror.KindInternal:             http.StatusInternalServerError,
	apperror.KindUnavailable:          http.StatusServiceUnavailable,
}

// GetStatus returns the HTTP status that reports err.
func GetStatus(err *apperror.Error) int {
	return statusByKind[err.Kind]
}

// abortRequest ends the request. writeErrorResponse reports err.
func abortRequest(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortRequest(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func (s *Server) writeErrorResponse(c *gin.Context) {
	c.Next()
	if len(c.Errors) == 0 || c.Writer.Written() {
		return
	}
	appErr := classifyError(c.Errors.Last().Err)
	body := api.Error{Code: appErr.Code, Message: appErr.Message, RetryAt: appErr.RetryAt}
	if appErr.Field != "" {
		body.Field = &appErr.Field
	}
	if appErr.RetryAt != nil {
		body.RetrySeconds = new(max(0, int(math.Ceil(appErr.RetryAt.Sub(s.Clock.Now()).Seconds()))))
		c.Header("Retry-After", appErr.RetryAt.Format(http.TimeFormat))
	}
	c.JSON(GetStatus(appErr), body)
}

// classifyError hides the text of every error that was not written for clients.
func classifyError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.ErrTooLarge.WithMessage(fmt.Sprintf("the request body exceeds the limit of %d bytes", sizeErr.Limit))
	}
	if errors.Is(err, context.Canceled) {
		return errCanceled
	}
	if database.IsUnavailable(err) {
		return apperror.ErrUnavailable
	}
	return errInternal
}
