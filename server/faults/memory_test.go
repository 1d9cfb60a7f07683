//go:build faults && linux

package faults

import (
	"bytes"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
	"gangway/internal/processtest"
)

const (
	memoryCapBytes     = 1 << 30
	maxPeakMegabytes   = 300
	parallelRequests   = 200
	stalledConnections = 1000
)

// denseJSON is just under 1 MB, and 1.6 kB when compressed.
var denseJSON = []byte("[" + strings.Repeat(`{"":0},`, 149_000) + "0]")

// memoryFixture is a server under a memory cap. Its test fails if the peak exceeds maxPeakMegabytes.
type memoryFixture struct {
	*deployment
	server *processtest.Server
}

func newMemoryFixture(t *testing.T) memoryFixture {
	t.Helper()
	d := newDeployment(t)
	f := memoryFixture{deployment: d, server: d.startServer()}
	_, err := processtest.RunCommand(exec.Command("prlimit", "--pid", strconv.Itoa(f.server.GetPID()), fmt.Sprintf("--data=%d", memoryCapBytes)))
	require.NoError(t, err)
	t.Cleanup(func() { assert.Less(t, f.readPeakMegabytes(), maxPeakMegabytes) })
	return f
}

func (f memoryFixture) readPeakMegabytes() int {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", f.server.GetPID()))
	require.NoError(f.t, err, "the server has exited")
	_, peakLine, _ := strings.Cut(string(status), "VmHWM:")
	var kibibytes int
	_, err = fmt.Sscan(peakLine, &kibibytes)
	require.NoError(f.t, err)
	megabytes := kibibytes * 1024 / 1e6
	f.t.Logf("peak resident memory: %d MB", megabytes)
	return megabytes
}

// signInAccounts returns a function that yields the clients of accountCount accounts in rotation.
func (f memoryFixture) signInAccounts(accountCount int) (getNextClient func() *apptest.Client) {
	var clients []*apptest.Client
	for index := range accountCount {
		clients = append(clients, f.signIn(f.server, fmt.Sprintf("learner-%d@example.com", index)))
	}
	var callCount atomic.Int64
	return func() *apptest.Client { return clients[int(callCount.Add(1))%accountCount] }
}

// stallUploads sends all but the last byte of body on each of stalledConnections, and requires that
// another learner can still sign in and sync.
func (f memoryFixture) stallUploads(getClient func() *apptest.Client, path string, body []byte) {
	for range stalledConnections {
		upload := getClient().StartUpload(path, len(body))
		upload.WaitUntilServerReads()
		go func() { _, _ = upload.Write(body[:len(body)-1]) }() // It blocks if the server defers the read.
	}
	time.Sleep(2 * time.Second) // Nothing signals that the server has read what it admits.
	f.signIn(f.server, learnerEmail).Post("/sync", apptest.NewSyncRequest(time.Now(), 0)).RequireStatus(http.StatusOK)
}

func withGzip(client *apptest.Client) *apptest.Client {
	return client.WithHeader("Content-Encoding", "gzip")
}

func TestMemory_IsBoundedForAnonymousCompressedBodies(t *testing.T) {
	t.Parallel()
	f := newMemoryFixture(t)
	client, body := withGzip(apptest.NewClient(t, f.server.URL)), apptest.Compress(t, denseJSON)

	for _, path := range []string{"/auth/email/start", "/auth/email/verify", "/auth/social", "/billing/webhook"} {
		actual := apptest.CountParallelStatuses(parallelRequests, func() *apptest.Response { return client.Post(path, body) })

		assert.Equal(t, map[int]int{http.StatusRequestEntityTooLarge: parallelRequests}, actual, path)
	}
}

func TestMemory_IsBoundedForDenseSyncsOfManyAccounts(t *testing.T) {
	t.Parallel()
	getNextClient, body := newMemoryFixture(t).signInAccounts(100), apptest.Compress(t, denseJSON)

	actual := apptest.CountParallelStatuses(parallelRequests, func() *apptest.Response { return withGzip(getNextClient()).Post("/sync", body) })

	assert.Equal(t, map[int]int{http.StatusRequestEntityTooLarge: parallelRequests}, actual)
}

func TestMemory_IsBoundedForLargestAcceptedSyncsOfManyAccounts(t *testing.T) {
	t.Parallel()
	getNextClient := newMemoryFixture(t).signInAccounts(parallelRequests)
	// One body is just under the token and size limits, and one just under 64 kB.
	for objectCount, paddingBytes := range map[int]int{12_000: 900_000, 9_000: 0} {
		event := fmt.Sprintf(`{"id": "1", "padding": [%s"%s"]}`, strings.Repeat(`{"":0},`, objectCount), strings.Repeat("a", paddingBytes))
		body := apptest.Compress(t, []byte(`{"sentAt": "2027-01-08T12:00:00Z", "localDate": "2027-01-08", "events": [`+event+"]}"))

		actual := apptest.CountParallelStatuses(parallelRequests, func() *apptest.Response { return withGzip(getNextClient()).Post("/sync", body) })

		// On a slow machine some requests time out while they wait for a slot.
		assert.Positive(t, actual[http.StatusOK])
		assert.Equal(t, parallelRequests, actual[http.StatusOK]+actual[http.StatusServiceUnavailable])
	}
}

func TestMemory_IsBoundedForUnfinishedAnonymousBodies(t *testing.T) {
	t.Parallel()
	f := newMemoryFixture(t)
	client := withGzip(apptest.NewClient(t, f.server.URL))

	f.stallUploads(func() *apptest.Client { return client }, "/auth/email/start", apptest.Compress(t, denseJSON))
}

func TestMemory_IsBoundedForUnfinishedCompressedSyncs(t *testing.T) {
	t.Parallel()
	f := newMemoryFixture(t)
	getNextClient := f.signInAccounts(20)

	f.stallUploads(func() *apptest.Client { return withGzip(getNextClient()) }, "/sync", apptest.Compress(t, denseJSON))
}

func TestMemory_IsBoundedForUnfinishedUncompressedSyncs(t *testing.T) {
	t.Parallel()
	f := newMemoryFixture(t)

	f.stallUploads(f.signInAccounts(20), "/sync", bytes.Repeat([]byte(" "), 400_000))
}
