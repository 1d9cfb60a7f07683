package main

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/app"
	"gangway/internal/apperror"
	"gangway/internal/assessment/assessmenttest"
	"gangway/internal/httpapi"
)

type devRoutes struct {
	app    *app.App
	clock  *FakeClock
	mailer *FakeMailer
}

// newRouter puts the browser guards and the /dev routes in front of instance.Handler.
func newRouter(instance *app.App, clock *FakeClock, mailer *FakeMailer, localURL string) http.Handler {
	router := gin.New()
	router.Use(refuseForeignHost(instance.Config.PublicURL), allowOnlyPreviewOrigin())
	router.NoRoute(gin.WrapH(instance.Handler))

	routes := devRoutes{app: instance, clock: clock, mailer: mailer}
	router.GET("/dev/sign-in-codes", handleErrors(routes.getSignInCode))
	router.POST("/dev/clock", handleErrors(routes.setClock))
	router.POST("/dev/entitlements", handleErrors(routes.grantSubscription))
	router.GET("/dev/answer-keys/:id", handleErrors(routes.getAnswerKey))

	provider := &FakeProvider{billing: instance.Billing, webhookURL: localURL + "/billing/webhook"}
	router.GET(checkoutPagePath, handleErrors(provider.showPage))
	router.POST(checkoutPagePath, handleErrors(provider.submitPage))
	router.POST("/dev/checkouts/:id", handleErrors(provider.finishCheckout))
	return router
}

func (r devRoutes) getSignInCode(c *gin.Context) error {
	email, err := account.NormalizeEmail(c.Query("email"))
	if err != nil {
		return err
	}
	code, ok := r.mailer.codes.Load(email)
	if !ok {
		return apperror.ErrNotFound
	}
	c.JSON(http.StatusOK, gin.H{"code": code})
	return nil
}

func (r devRoutes) setClock(c *gin.Context) error {
	request, err := bindRequest[struct {
		OffsetSeconds *float64 `json:"offsetSeconds" binding:"required,min=-1e9,max=1e9"`
	}](c, binding.JSON)
	if err != nil {
		return err
	}
	r.clock.setOffset(time.Duration(*request.OffsetSeconds * float64(time.Second)))
	return nil
}

func (r devRoutes) grantSubscription(c *gin.Context) error {
	request, err := bindRequest[api.GrantRequest](c, binding.JSON)
	if err != nil {
		return err
	}
	if !request.Tier.Valid() || !request.PlanMonths.Valid() {
		return apperror.ErrInvalidRequest.WithMessage("tier must be premium or gold, and planMonths 1, 3 or 6")
	}
	user, err := r.app.Accounts.FindUserByEmail(c.Request.Context(), request.Email)
	if err != nil {
		return err
	}
	_, err = r.app.Billing.GrantSubscription(c.Request.Context(), user.ID, request)
	return err
}

func (r devRoutes) getAnswerKey(c *gin.Context) error {
	answers, err := assessmenttest.GetAnswerKey(c.Request.Context(), r.app.DB, c.Param("id"))
	if err != nil {
		return err
	}
	c.JSON(http.StatusOK, gin.H{"answers": answers})
	return nil
}

func bindRequest[T any](c *gin.Context, format binding.Binding) (request T, err error) {
	if err := c.ShouldBindWith(&request, format); err != nil {
		return request, apperror.ErrInvalidRequest.WithMessage(err.Error())
	}
	return request, nil
}

// handleErrors sends the handler's error with its full text, or 204 if the handler sent nothing.
func handleErrors(handler func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Status(http.StatusNoContent)
		err := handler(c)
		if appErr, ok := errors.AsType[*apperror.Error](err); ok {
			c.JSON(httpapi.GetStatus(appErr), api.Error{Code: appErr.Code, Message: appErr.Message})
		} else if err != nil {
			c.JSON(http.StatusInternalServerError, api.Error{Code: "internal", Message: err.Error()})
		}
	}
}
