//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
	"gangway/internal/database/databasetest"
)

func TestSync_CountsEachEventOnceWhenServerIsKilled(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	load := startSyncLoad(d, server)

	for range 3 {
		require.ErrorContains(t, server.Stop(syscall.SIGKILL), "killed")
		require.NoError(t, server.Start())
		load.waitForProgress()
	}

	load.stopAndCheckPoints()
	assert.Positive(t, load.failureCount.Load())
}

func TestSync_CountsEachEventOnceWhenPostgresRestarts(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	load := startSyncLoad(d, d.startServer())

	for _, mode := range []string{"immediate", "fast"} {
		d.postgres.stop(mode)
		d.postgres.start()
		load.waitForProgress()
	}

	load.stopAndCheckPoints()
	assert.Positive(t, load.failureCount.Load())
}

func TestSync_NeverFailsWhenRedisRestarts(t *testing.T) {
	t.Parallel()
	d, redis := newDeployment(t), startRedis(t)
	load := startSyncLoad(d, d.startServer(redis.getEnvironment()...))

	redis.kill()
	load.waitForProgress()
	redis.start()
	load.waitForProgress()

	load.stopAndCheckPoints()
	assert.Zero(t, load.failureCount.Load())
}

func TestServer_Returns503WhilePostgresIsDown(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	client := d.signIn(d.startServer(), learnerEmail)

	d.postgres.stop("immediate")

	client.Get("/me").RequireError(http.StatusServiceUnavailable, "unavailable")
	client.Get("/healthz").RequireError(http.StatusServiceUnavailable, "unavailable")
	client.Post("/auth/email/start", apptest.JSON{"email": learnerEmail}).RequireError(http.StatusServiceUnavailable, "unavailable")
	client.Get("/verify/ABCDEFGH23").RequireStatus(http.StatusServiceUnavailable)
}

func TestWebSocket_ResumesAfterPostgresRestarts(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	client, socket := d.signIn(server, learnerEmail), d.signIn(server, learnerEmail).Subscribe()

	d.postgres.stop("immediate")
	d.postgres.start()
	socket.WaitForHint("certificates") // The last of the hints that follow a reconnection.

	client.Patch("/me", apptest.JSON{"displayName": "Deniz"}).RequireStatus(http.StatusOK)
	assert.Equal(t, "progress", socket.ReadHint().Type)
}

func TestServer_FinishesRequestInFlightOnSIGTERM(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	client := d.signIn(server, learnerEmail)
	db := databasetest.Open(t, d.postgres.url)
	blockingTx := db.Begin()
	require.NoError(t, blockingTx.Exec("SELECT FROM users FOR UPDATE").Error)
	status, exitErr := make(chan int, 1), make(chan error, 1)
	go func() {
		defer close(status)
		status <- client.Patch("/me", apptest.JSON{"displayName": "Deniz"}).Status
	}()
	waitUntil(t, "the request waits for the lock", func() bool { return hasRow(t, db, "pg_locks", "NOT granted") })

	go func() { exitErr <- server.Stop(syscall.SIGTERM) }()
	waitUntil(t, "the server refuses connections", func() bool {
		_, err := client.TryDo(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	require.NoError(t, blockingTx.Rollback().Error)

	assert.Equal(t, http.StatusOK, <-status)
	assert.NoError(t, <-exitErr)
}
