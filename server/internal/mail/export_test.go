package mail

import "crypto/x509"

// RedirectTo makes the sender dial address in place of its configured host, and trust certificate.
func (s *SMTPSender) RedirectTo(address string, certificate *x509.Certificate) {
	s.address = address
	s.tlsConfig.RootCAs = x509.NewCertPool()
	s.tlsConfig.RootCAs.AddCert(certificate)
}
