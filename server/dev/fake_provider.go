package main

import (
	"bytes"
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/gin-gonic/gin/render"

	"gangway/api"
	"gangway/internal/billing"
	"gangway/internal/billing/billingtest"
)

const checkoutPagePath = "/dev/checkout"

var (
	//go:embed checkout.html
	checkoutPageSource string
	checkoutPage       = template.Must(template.New("checkout").Parse(checkoutPageSource))
)

// FakeProvider is a payment provider that charges nothing and calls the real webhook.
type FakeProvider struct {
	billing    *billing.Service
	webhookURL string
}

type outcomeRequest struct {
	Outcome string `json:"outcome" form:"outcome" binding:"oneof=completed canceled failed"`
}

func (f *FakeProvider) showPage(c *gin.Context) error {
	checkout, err := f.billing.GetCheckout(c.Request.Context(), c.Query("checkoutId"))
	if err != nil {
		return err
	}
	data := gin.H{"Checkout": checkout, "Price": float64(checkout.PriceMinorUnits) / 100}
	c.Render(http.StatusOK, render.HTML{Template: checkoutPage, Data: data})
	return nil
}

func (f *FakeProvider) submitPage(c *gin.Context) error {
	request, err := bindRequest[outcomeRequest](c, binding.Form)
	if err != nil {
		return err
	}
	if err := f.callWebhook(c.Request.Context(), c.Query("checkoutId"), request.Outcome); err != nil {
		return err
	}
	c.Redirect(http.StatusSeeOther, billing.ReturnURL+"?status="+request.Outcome)
	return nil
}

// finishCheckout serves the app's fake Billing, which shows no page.
func (f *FakeProvider) finishCheckout(c *gin.Context) error {
	request, err := bindRequest[outcomeRequest](c, binding.JSON)
	if err != nil {
		return err
	}
	return f.callWebhook(c.Request.Context(), c.Param("id"), request.Outcome)
}

func (f *FakeProvider) callWebhook(ctx context.Context, checkoutID, outcome string) error {
	checkout, err := f.billing.GetCheckout(ctx, checkoutID)
	if err != nil {
		return err
	}
	status := api.PaymentStatusFailed
	if outcome == "completed" {
		status = api.PaymentStatusPaid
	}
	body, err := json.Marshal(api.PaymentEvent{
		CheckoutID:      checkout.ID,
		PaymentID:       "fake-" + checkout.ID,
		Status:          status,
		PriceMinorUnits: checkout.PriceMinorUnits,
		Currency:        checkout.Currency,
		OccurredAt:      f.billing.Clock.Now(),
	})
	if err != nil {
		return err
	}
	return f.postSignedBody(ctx, body)
}

func (f *FakeProvider) postSignedBody(ctx context.Context, body []byte) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, f.webhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	if request.Header, err = billingtest.SignBody(f.billing.Config.WebhookSecret, time.Now(), body); err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return fmt.Errorf("webhook returned status %d", response.StatusCode)
	}
	return nil
}
