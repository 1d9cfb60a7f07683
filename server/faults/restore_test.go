//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/processtest"
)

// createBackup and restoreBackup run the commands of docs/deployment.md.
func (d *deployment) createBackup() {
	d.t.Helper()
	d.postgres.runProgram("pg_dump", "--format=custom", "--file=gangway.dump", d.postgres.url)
}

func (d *deployment) restoreBackup(server *processtest.Server) {
	d.t.Helper()
	require.NoError(d.t, server.Stop(syscall.SIGTERM))
	maintenanceURL := d.postgres.url + "?dbname=template1"
	d.postgres.runProgram("psql", "--command=ALTER DATABASE postgres RENAME TO damaged", "--command=CREATE DATABASE postgres", maintenanceURL)
	d.postgres.runProgram("pg_restore", "--no-owner", "--single-transaction", "--dbname="+d.postgres.url, "gangway.dump")
	require.NoError(d.t, server.Start())
}

func TestRestore_KeepsDeletedAccountAndItsPublicNameDeleted(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	client := d.signIn(server, learnerEmail)
	d.abandonPassingExam(client)
	pagePath := "/verify/" + apptest.Decode[api.CertificateList](client.Get("/certificates")).Certificates[0].Code
	require.Contains(t, string(client.Get(pagePath).Body), "Deniz Kaya")
	d.createBackup()
	client.Delete("/me").RequireStatus(http.StatusNoContent)

	d.restoreBackup(server)

	client.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
	assert.NotContains(t, string(client.Get(pagePath).Body), "Deniz Kaya")
}

func TestRestore_KeepsSignedOutTokenRevoked(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	client := d.signIn(server, learnerEmail)
	d.createBackup()
	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	d.restoreBackup(server)

	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}
