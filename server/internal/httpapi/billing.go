package httpapi

import (
	"bytes"
	"io"

	"github.com/gin-gonic/gin"

	"gangway/api"
)

// ListPlans handles GET /billing/plans.
func (s *Server) ListPlans(c *gin.Context) {
	respondJSON(c, s.Billing.ListPlans(), nil)
}

// GetEntitlement handles GET /billing/entitlement.
func (s *Server) GetEntitlement(c *gin.Context) {
	respondJSON(c, getUser(c).GetEntitlement(s.Clock.Now()), nil)
}

// CreateCheckout handles POST /billing/checkouts.
func (s *Server) CreateCheckout(c *gin.Context) {
	body, ok := bindJSON[api.CreateCheckoutJSONBody](c)
	if !ok {
		return
	}
	checkout, err := s.Billing.CreateCheckout(c.Request.Context(), getUser(c).ID, body.Tier, body.PlanMonths)
	respondJSON(c, checkout, err)
}

// ReceivePaymentEvent handles POST /billing/webhook.
func (s *Server) ReceivePaymentEvent(c *gin.Context) {
	body, err := c.GetRawData()
	if err == nil {
		err = s.Billing.VerifySignature(c.Request.Header, body)
	}
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	if event, ok := bindJSON[api.PaymentEvent](c); ok {
		respondNoContent(c, s.Billing.ApplyEvent(c.Request.Context(), event))
	}
}

// GrantPlan handles POST /admin/entitlements.
func (s *Server) GrantPlan(c *gin.Context) {
	request, ok := bindJSON[api.GrantRequest](c)
	if !ok {
		return
	}
	user, err := s.Accounts.FindUserByEmail(c.Request.Context(), request.Email)
	if err != nil {
		abortRequest(c, err)
		return
	}
	grant, err := s.Billing.GrantSubscription(c.Request.Context(), user.ID, request)
	respondJSON(c, grant, err)
}

// RevokeGrant handles DELETE /admin/entitlements/{id}.
func (s *Server) RevokeGrant(c *gin.Context, grantID api.IDPath) {
	respondNoContent(c, s.Billing.RevokeGrant(c.Request.Context(), grantID))
}
