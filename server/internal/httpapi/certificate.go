package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
)

// ListCertificates handles GET /certificates.
func (s *Server) ListCertificates(c *gin.Context, params api.ListCertificatesParams) {
	list, err := s.Certificates.ListCertificates(c.Request.Context(), getUser(c).ID, params.IncludePositions)
	respondJSON(c, list, err)
}

// IssueCertificate handles POST /certificates.
func (s *Server) IssueCertificate(c *gin.Context) {
	if body, ok := bindJSON[api.CertificateRequest](c); ok {
		certificate, err := s.Certificates.RequestCertificate(c.Request.Context(), getUser(c).ID, body)
		respondJSON(c, certificate, err)
	}
}
