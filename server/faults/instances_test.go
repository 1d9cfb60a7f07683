//go:build faults

package faults

import (
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"

	"gangway/internal/app/apptest"
	"gangway/internal/processtest"
)

func TestInstances_MigrateEmptyDatabaseSimultaneously(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	var group errgroup.Group

	for range 2 {
		group.Go(d.newServer().Start)
	}

	assert.NoError(t, group.Wait())
}

func TestInstances_DeliverHintToEachOther(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	socket := d.signIn(d.startServer(), learnerEmail).Subscribe()

	d.signIn(d.startServer(), learnerEmail).Patch("/me", apptest.JSON{"studyLang": "de"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "progress", socket.ReadHint().Type)
}

func TestInstances_PassAPITestsWithAlternatingRequests(t *testing.T) {
	t.Parallel()
	postgres := startPostgres(t)
	// This cluster never crashes, and each of its several hundred databases would cost a checkpoint.
	postgres.runProgram("psql", "--command=ALTER SYSTEM SET fsync = off", "--command=SELECT pg_reload_conf()", postgres.url)
	command := exec.CommandContext(t.Context(), "go", "test", "-count=1", "-p=1")
	for _, name := range []string{"account", "assessment", "billing", "certificate", "httpapi", "progress", "realtime", "support", "web"} {
		command.Args = append(command.Args, "gangway/internal/"+name)
	}
	command.Env = append(os.Environ(), "DATABASE_URL="+postgres.url, apptest.InstanceCountVariable+"=2")

	_, err := processtest.RunCommand(command)

	assert.NoError(t, err)
}
