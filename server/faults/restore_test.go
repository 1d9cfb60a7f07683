//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/processtest"
)

// createBackup and restoreBackup follow docs/deployment.md.
func (d *deployment) createBackup() {
	d.t.Helper()
	d.postgres.runProgram("pg_dump", "--format=custom", "--file=gangway.dump", d.postgres.url)
}

func (d *deployment) restoreBackup(server *processtest.Server) {
	d.t.Helper()
	require.NoError(d.t, server.Stop(syscall.SIGTERM))
	maintenanceURL := d.postgres.url + "?dbname=template1"
	d.postgres.runProgram("psql", "--command=DROP DATABASE postgres WITH (FORCE)", "--command=CREATE DATABASE postgres", maintenanceURL)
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

func TestSync_ResetsDeviceAfterBackupIsRestored(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	client := d.signIn(server, learnerEmail)
	syncLesson := func(cursor int64, lessonID string) api.SyncResponse {
		event := apptest.NewEvent("lesson_finished", time.Now(), apptest.JSON{"lessonId": lessonID})
		return apptest.Decode[api.SyncResponse](client.Post("/sync", apptest.NewSyncRequest(time.Now(), cursor, event)))
	}
	cursor := syncLesson(0, "en-a1-lesson-1").Cursor
	d.createBackup()
	cursor = syncLesson(cursor, "en-a1-lesson-2").Cursor

	d.restoreBackup(server)

	actual := syncLesson(cursor, "en-a1-lesson-3")
	assert.Equal(t, new(true), actual.IsReset)
	assert.Len(t, actual.LessonProgress, 2)
}
