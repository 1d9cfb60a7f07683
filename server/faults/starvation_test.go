//go:build faults

package faults

import (
	"math"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/internal/app/apptest"
)

const (
	parallelSyncCount  = 80
	maxSyncsPerWorker  = 100
	latencySampleCount = 41
	maxSlowdown        = 3.0
	maxRoundCount      = 5
)

func syncFinishedLesson(client *apptest.Client) {
	event := apptest.NewEvent("lesson_finished", time.Now(), apptest.JSON{"lessonId": "en-a1-lesson-1"})
	client.Post("/sync", apptest.NewSyncRequest(time.Now(), 0, event)).RequireStatus(http.StatusOK)
}

// measureMedianLatency times a sync and a health check.
func measureMedianLatency(client *apptest.Client) time.Duration {
	var latencies []time.Duration
	for range latencySampleCount {
		startedAt := time.Now()
		syncFinishedLesson(client)
		client.Get("/healthz").RequireStatus(http.StatusOK)
		latencies = append(latencies, time.Since(startedAt))
	}
	slices.Sort(latencies)
	return latencies[latencySampleCount/2]
}

// startParallelSyncs keeps parallelSyncCount syncs in progress until stop is called.
func startParallelSyncs(t *testing.T, client *apptest.Client) (stop func()) {
	var workers sync.WaitGroup
	var isStopping atomic.Bool
	var finishedCount atomic.Int64
	for range parallelSyncCount {
		workers.Go(func() {
			for count := 0; count < maxSyncsPerWorker && !isStopping.Load(); count++ {
				syncFinishedLesson(client)
				finishedCount.Add(1)
			}
		})
	}
	waitUntil(t, "the syncs are running", func() bool { return finishedCount.Load() >= parallelSyncCount })
	return func() {
		isStopping.Store(true)
		workers.Wait()
	}
}

// This test is not parallel, and takes the best round, so that other load does not decide it.
func TestSync_OfOneAccountInParallelDoesNotStarveOthers(t *testing.T) {
	d := newDeployment(t)
	server := d.startServer()
	busy, other := d.signIn(server, "busy@example.com"), d.signIn(server, learnerEmail)

	slowdown := math.Inf(1)
	for round := 0; round < maxRoundCount && slowdown > maxSlowdown; round++ {
		usualLatency := measureMedianLatency(other)
		stopSyncs := startParallelSyncs(t, busy)
		loadedLatency := measureMedianLatency(other)
		stopSyncs()
		slowdown = loadedLatency.Seconds() / usualLatency.Seconds()
		t.Logf("median latency: %s usually, %s under load (%.1f×)", usualLatency, loadedLatency, slowdown)
	}

	assert.LessOrEqual(t, slowdown, maxSlowdown)
}
