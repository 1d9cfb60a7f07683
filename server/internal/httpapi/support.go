package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
)

// ExportMe handles GET /me/export.
func (s *Server) ExportMe(c *gin.Context) {
	export, err := s.Support.ExportData(c.Request.Context(), getSession(c))
	respondJSON(c, export, err)
}

// FindLearners handles GET /admin/learners.
func (s *Server) FindLearners(c *gin.Context, params api.FindLearnersParams) {
	list, err := s.Support.FindLearners(c.Request.Context(), params.Query)
	respondJSON(c, list, err)
}

// ChangeEmail handles POST /admin/email-changes.
func (s *Server) ChangeEmail(c *gin.Context) {
	change, ok := bindJSON[api.EmailChange](c)
	if !ok {
		return
	}
	user, err := s.Accounts.ChangeEmail(c.Request.Context(), change.Email, change.NewEmail)
	if err != nil {
		abortRequest(c, err)
		return
	}
	s.respondWithUser(c, user)
}

// UpdateCertificate handles PATCH /admin/certificates/{id}.
func (s *Server) UpdateCertificate(c *gin.Context, code api.IDPath) {
	if update, ok := bindJSON[api.CertificateUpdate](c); ok {
		certificate, err := s.Certificates.UpdateCertificate(c.Request.Context(), code, update)
		respondJSON(c, certificate, err)
	}
}

// GrantBatch handles POST /admin/grant-batches.
func (s *Server) GrantBatch(c *gin.Context) {
	if request, ok := bindJSON[api.GrantBatchRequest](c); ok {
		batch, err := s.Billing.GrantBatch(c.Request.Context(), request)
		respondJSON(c, batch, err)
	}
}
