package httpapi

import (
	"bytes"
	"io"

	"github.com/gin-gonic/gin"

	"gangway/api"
)

// ListPlans implements GET /billing/plans.
func (s *Server) ListPlans(c *gin.Context) {
	respond(c, s.Billing.ListPlans(), nil)
}

// GetEntitlement implements GET /billing/entitlement.
func (s *Server) GetEntitlement(c *gin.Context) {
	respond(c, getUser(c).GetEntitlement(s.Clock.Now()), nil)
}

// CreateCheckout implements POST /billing/checkouts.
func (s *Server) CreateCheckout(c *gin.Context) {
	body, ok := bindJSON[api.CreateCheckoutJSONBody](c)
	if !ok {
		return
	}
	checkout, err := s.Billing.CreateCheckout(c.Request.Context(), getUser(c).ID, body.Tier, body.PlanMonths)
	respond(c, checkout, err)
}

// ReceivePaymentEvent implements POST /billing/webhook.
func (s *Server) ReceivePaymentEvent(c *gin.Context) {
	body, err := c.GetRawData()
	if err == nil {
		err = s.Billing.VerifySignature(c.Request.Header, body)
	}
	if err != nil {
		abort(c, err)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	if event, ok := bindJSON[api.PaymentEvent](c); ok {
		respondNoContent(c, s.Billing.ApplyEvent(c.Request.Context(), event))
	}
}

// GrantPlan implements POST /admin/entitlements.
func (s *Server) GrantPlan(c *gin.Context) {
	request, ok := bindJSON[api.GrantRequest](c)
	if !ok {
		return
	}
	user, err := s.Accounts.FindUserByEmail(c.Request.Context(), request.Email)
	if err != nil {
		abort(c, err)
		return
	}
	grant, err := s.Billing.GrantPlan(c.Request.Context(), user.ID, request)
	respond(c, grant, err)
}

// RevokeGrant implements DELETE /admin/entitlements/{id}.
func (s *Server) RevokeGrant(c *gin.Context, grantID api.IDPath) {
	respondNoContent(c, s.Billing.RevokeGrant(c.Request.Context(), grantID))
}
