package web

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"gangway/internal/account"
	"gangway/internal/apperror"
)

const (
	deletionPath = "delete-account"
	maxFormBytes = 4 << 10
)

// The steps of the deletion page.
const (
	stepEmail = "email"
	stepCode  = "code"
	stepDone  = "done"
)

var deletionTemplate = parsePage("deletion.html")

type deletionPage struct {
	layout
	Step         string
	Email        string
	ErrorMessage string
}

func (p *Pages) serveDeletionForm(c *gin.Context) {
	respondWithPage(c, http.StatusOK, deletionTemplate, deletionPage{layout: p.newLayout(c, deletionPath), Step: stepEmail})
}

// submitDeletionForm needs no CSRF token: the e-mail code is the only credential.
func (p *Pages) submitDeletionForm(c *gin.Context) {
	data := &deletionPage{layout: p.newLayout(c, deletionPath), Step: stepEmail}
	status := http.StatusOK
	if err := p.runDeletionStep(c, data); err != nil {
		_ = c.Error(err)
		status = p.showDeletionError(data, err)
	}
	respondWithPage(c, status, deletionTemplate, data)
}

// runDeletionStep sends a code, or deletes the account if the form has a code.
func (p *Pages) runDeletionStep(c *gin.Context, data *deletionPage) error {
	if err := p.SignInLimiter.Take(c.ClientIP(), 1); err != nil {
		return err
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	if c.Request.ParseForm() != nil {
		return apperror.ErrInvalidRequest
	}
	form := c.Request.PostForm
	data.Step, data.Email = stepCode, strings.ToValidUTF8(form.Get("email"), "")

	ctx, cancel := context.WithTimeout(c.Request.Context(), queryTimeout)
	defer cancel()
	if !form.Has("code") {
		return p.Accounts.StartDeletion(ctx, data.Email, c.ClientIP(), data.Texts.Lang)
	}
	if err := p.Accounts.ConfirmDeletion(ctx, data.Email, form.Get("code"), c.ClientIP()); err != nil {
		return err
	}
	data.Step = stepDone
	return nil
}

// showDeletionError sets the message and the step that follow err, and returns the HTTP status.
func (p *Pages) showDeletionError(data *deletionPage, err error) (status int) {
	texts := data.Texts.Deletion
	appErr, _ := errors.AsType[*apperror.Error](err)
	switch {
	case errors.Is(err, account.ErrInvalidCode):
		status, data.ErrorMessage = http.StatusBadRequest, texts.InvalidCode
	case errors.Is(err, account.ErrAttemptsExhausted):
		status, data.ErrorMessage = http.StatusBadRequest, texts.AttemptsExhausted
	case errors.Is(err, apperror.ErrRateLimited):
		status, data.ErrorMessage = http.StatusTooManyRequests, fmt.Sprintf(texts.RateLimitedFormat, math.Ceil(appErr.RetryAt.Sub(p.Clock.Now()).Minutes()))
	case errors.Is(err, apperror.ErrInvalidRequest):
		status, data.Step, data.ErrorMessage = http.StatusBadRequest, stepEmail, texts.InvalidEmail
	case errors.Is(err, apperror.ErrNotFound), errors.Is(err, account.ErrAccountDeleted):
		status, data.Step, data.ErrorMessage = http.StatusNotFound, stepEmail, texts.NoAccount
	case errors.Is(err, account.ErrMailUnavailable):
		status, data.Step, data.ErrorMessage = http.StatusServiceUnavailable, stepEmail, texts.Unavailable
	default:
		status, data.ErrorMessage = http.StatusServiceUnavailable, texts.Unavailable
	}
	return status
}
