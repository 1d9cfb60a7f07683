//go:build faults

package faults

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/processtest"
)

const (
	deviceCount     = 8
	pointsPerLesson = 50
	retryDelay      = 10 * time.Millisecond
)

// syncLoad is a set of devices that each resend a finished lesson until it is acknowledged.
type syncLoad struct {
	t            *testing.T
	devices      []*device
	failureCount atomic.Int64
	isStopping   atomic.Bool
	group        sync.WaitGroup
}

type device struct {
	client            *apptest.Client
	acknowledgedCount atomic.Int64
}

func startSyncLoad(d *deployment, server *processtest.Server) *syncLoad {
	load := &syncLoad{t: d.t}
	d.t.Cleanup(load.group.Wait)
	for index := range deviceCount {
		device := &device{client: d.signIn(server, fmt.Sprintf("learner-%d@example.com", index))}
		load.devices = append(load.devices, device)
		load.group.Go(func() { load.runDevice(device) })
	}
	load.waitForProgress()
	return load
}

func (l *syncLoad) runDevice(device *device) {
	for index := 0; !l.isStopping.Load(); index++ {
		event := apptest.NewEvent("lesson_finished", time.Now(), apptest.JSON{"lessonId": fmt.Sprintf("en-a1-lesson-%d", 1+index%3)})
		for !l.trySync(device, event) {
			if l.t.Context().Err() != nil {
				return
			}
			l.failureCount.Add(1)
			time.Sleep(retryDelay)
		}
		device.acknowledgedCount.Add(1)
	}
}

func (l *syncLoad) trySync(device *device, event apptest.JSON) (isAcknowledged bool) {
	response, err := device.client.TryDo(http.MethodPost, "/sync", apptest.NewSyncRequest(time.Now(), 0, event))
	if err != nil {
		return false
	}
	assert.Contains(l.t, []int{http.StatusOK, http.StatusServiceUnavailable}, response.Status, "body: %s", response.Body)
	return response.Status == http.StatusOK
}

// waitForProgress returns when every device has had 20 more events acknowledged.
func (l *syncLoad) waitForProgress() {
	l.t.Helper()
	for _, device := range l.devices {
		targetCount := device.acknowledgedCount.Load() + 20
		waitUntil(l.t, "events are acknowledged", func() bool { return device.acknowledgedCount.Load() >= targetCount })
	}
}

// stopAndCheckPoints fails if an acknowledged event was lost or a resent one was counted twice.
func (l *syncLoad) stopAndCheckPoints() {
	l.t.Helper()
	l.isStopping.Store(true)
	l.group.Wait()
	for _, device := range l.devices {
		actual := apptest.Decode[api.User](device.client.Get("/me")).Points
		assert.EqualValues(l.t, pointsPerLesson*device.acknowledgedCount.Load(), actual)
	}
}
