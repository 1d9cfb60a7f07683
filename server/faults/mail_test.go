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

	"gangway/internal/app/apptest"
)

func TestSignIn_AcceptsCodeThatMailServerConfirmsLateOrNever(t *testing.T) {
	t.Parallel()
	for _, delay := range []time.Duration{12 * time.Second, time.Hour} {
		t.Run(delay.String(), func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			d.mail.SetConfirmationDelay(delay)

			d.signIn(d.startServer(), learnerEmail).Get("/me").RequireStatus(http.StatusOK)
		})
	}
}

func TestSignIn_RecoversWhileEarlierMailConnectionsStillHang(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startServer()
	client := apptest.NewClient(t, server.URL)
	d.mail.SetConfirmationDelay(time.Hour)
	var hungRequests sync.WaitGroup
	var finishedCount atomic.Int64
	t.Cleanup(hungRequests.Wait)
	for index := range 70 {
		email := fmt.Sprintf("learner-%d@example.com", index)
		hungRequests.Go(func() {
			_, _ = client.TryDo(http.MethodPost, "/auth/email/start", apptest.JSON{"email": email})
			finishedCount.Add(1)
		})
		waitUntil(t, "the mail server hangs", func() bool { return d.mail.GetSignInCode(email) != "" })
	}

	d.mail.SetConfirmationDelay(0)

	d.signIn(server, learnerEmail).Get("/me").RequireStatus(http.StatusOK)
	assert.Zero(t, finishedCount.Load())
}
