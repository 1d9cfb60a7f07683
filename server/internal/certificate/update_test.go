package certificate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
)

// updateFixture is a learner with one certificate.
type updateFixture struct {
	server      *apptest.Server
	client      *apptest.Client
	certificate api.Certificate
}

func newUpdateFixture(t *testing.T) updateFixture {
	t.Helper()
	server := apptest.NewWithContent(t)
	client := server.SignIn("deniz@example.com")
	return updateFixture{server: server, client: client, certificate: server.EarnCertificate(client, "Deniz Kya")}
}

func (f updateFixture) sendUpdate(update apptest.JSON) *apptest.Response {
	return f.server.NewAdminClient().Patch("/admin/certificates/"+f.certificate.Code, update)
}

func (f updateFixture) getList() api.CertificateList {
	return apptest.Decode[api.CertificateList](f.client.Get("/certificates"))
}

func TestUpdateCertificate_CorrectsOnlyTheName(t *testing.T) {
	t.Parallel()
	f := newUpdateFixture(t)

	f.sendUpdate(apptest.JSON{"certificateName": " Deniz Kaya "}).RequireStatus(http.StatusOK)

	f.certificate.NameOnCertificate = "Deniz Kaya"
	assert.Equal(t, []api.Certificate{f.certificate}, f.getList().Certificates)
}

func TestUpdateCertificate_RevocationCannotBeUndoneByTheLearner(t *testing.T) {
	t.Parallel()
	f := newUpdateFixture(t)

	f.sendUpdate(apptest.JSON{"revoked": true}).RequireStatus(http.StatusOK)

	f.client.Post("/certificates", apptest.JSON{"studyLang": "en", "level": "A1"}).RequireError(http.StatusConflict, "certificate_revoked")
	assert.Equal(t, api.CertificateList{Certificates: []api.Certificate{}, Unissued: []api.ExamSubject{}}, f.getList())
}

func TestUpdateCertificate_ReinstatesARevokedOne(t *testing.T) {
	t.Parallel()
	f := newUpdateFixture(t)
	f.sendUpdate(apptest.JSON{"revoked": true}).RequireStatus(http.StatusOK)

	f.sendUpdate(apptest.JSON{"revoked": false})

	assert.Equal(t, []api.Certificate{f.certificate}, f.getList().Certificates)
}

func TestUpdateCertificate_RefusesThatOfADeletedAccount(t *testing.T) {
	t.Parallel()
	f := newUpdateFixture(t)
	f.client.Delete("/me")

	f.sendUpdate(apptest.JSON{"certificateName": "Deniz Kaya", "revoked": false}).RequireError(http.StatusNotFound, "not_found")
}
