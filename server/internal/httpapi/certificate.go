package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
)

// ListCertificates handles GET /certificates.
func (s *Server) ListCertificates(c *gin.Context) {
	list, err := s.Certificates.ListCertificates(c.Request.Context(), getUser(c))
	respondJSON(c, list, err)
}

// IssueCertificate handles POST /certificates.
func (s *Server) IssueCertificate(c *gin.Context) {
	if body, ok := bindJSON[api.LanguageLevel](c); ok {
		certificate, err := s.Certificates.IssueCertificate(c.Request.Context(), getUser(c), body)
		respondJSON(c, certificate, err)
	}
}

// issueCertificatesIfNameAdded issues the certificates that were waiting for the caller's certificateName.
func (s *Server) issueCertificatesIfNameAdded(c *gin.Context, previousName, name string) error {
	if previousName != "" || name == "" {
		return nil
	}
	return s.Certificates.IssuePendingOfUser(c.Request.Context(), getUser(c).ID)
}
