//go:build faults

// Package faults tests the production binary while its process, PostgreSQL or Redis fails. Each test
// starts its own PostgreSQL and Redis on loopback, and stops nothing else.
package faults

import (
	"context"
	"fmt"
	"os"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gangway/internal/app/apptest"
	"gangway/internal/mail/mailtest"
	"gangway/internal/processtest"
	"gangway/internal/seed/seedtest"
)

const learnerEmail = "deniz@example.com"

var binaries processtest.Binaries

func TestMain(m *testing.M) {
	exitCode, err := buildAndRun(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
	}
	os.Exit(exitCode)
}

func buildAndRun(m *testing.M) (exitCode int, err error) {
	directory, err := os.MkdirTemp("", "gangway-binaries-")
	if err != nil {
		return 1, err
	}
	defer os.RemoveAll(directory)
	if binaries, err = processtest.BuildBinaries(context.Background(), directory); err != nil {
		return 1, err
	}
	return m.Run(), nil
}

// deployment is what the instances of one test share.
type deployment struct {
	t           *testing.T
	postgres    *postgresServer
	mail        *mailtest.Server
	environment []string
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{t: t, postgres: startPostgres(t), mail: mailtest.NewServer(t)}
	d.environment = apptest.GetEnvironment(d.postgres.url, t.TempDir(), d.mail.Config)
	return d
}

func (d *deployment) newServer(environment ...string) *processtest.Server {
	d.t.Helper()
	server, err := binaries.NewServer(slices.Concat(d.environment, environment))
	require.NoError(d.t, err)
	d.t.Cleanup(func() {
		_ = server.Stop(syscall.SIGKILL)
		for line := range strings.Lines(server.Output.String()) {
			if d.t.Failed() && !strings.Contains(line, `"status":20`) && !strings.Contains(line, `"status":503`) {
				d.t.Log(line)
			}
		}
	})
	return server
}

// startServer returns a running instance with the fixture content.
func (d *deployment) startServer(environment ...string) *processtest.Server {
	d.t.Helper()
	server := d.newServer(environment...)
	require.NoError(d.t, server.Start())
	contentDirectory := d.t.TempDir()
	require.NoError(d.t, seedtest.WriteContent(contentDirectory))
	require.NoError(d.t, binaries.PublishContent(server.URL, contentDirectory))
	return server
}

func (d *deployment) signIn(server *processtest.Server, email string) *apptest.Client {
	d.t.Helper()
	return apptest.NewClient(d.t, server.URL).SignInByEmail(d.mail, email)
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 20*time.Millisecond, "timeout while waiting until %s", description)
}
