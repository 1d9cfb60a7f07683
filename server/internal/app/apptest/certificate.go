package apptest

import (
	"net/http"

	"gangway/api"
)

// EarnCertificate passes the fixture's English A1 exam under certificateName.
func (s *Server) EarnCertificate(client *Client, certificateName string) api.Certificate {
	s.t.Helper()
	client.Patch("/me", JSON{"certificateName": certificateName}).RequireStatus(http.StatusOK)
	attemptID, answers := client.StartA1Exam(s.Clock.Now())
	return *Decode[api.ExamAttempt](client.Post("/exams/"+attemptID+"/submit", JSON{"answers": answers})).Certificate
}
