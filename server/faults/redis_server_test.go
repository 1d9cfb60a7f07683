//go:build faults

package faults

import (
	"net"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"gangway/internal/processtest"
)

// redisServer keeps nothing on disk, so a restart loses every queued task.
type redisServer struct {
	t       *testing.T
	port    string
	args    []string
	command *exec.Cmd
}

func startRedis(t *testing.T, args ...string) *redisServer {
	t.Helper()
	port, err := processtest.FindFreePort()
	require.NoError(t, err)
	r := &redisServer{t: t, port: port, args: args}
	r.start()
	t.Cleanup(r.kill)
	return r
}

func (r *redisServer) getEnvironment() []string {
	return []string{"REDIS_URL=redis://127.0.0.1:" + r.port, "JOB_INTERVAL=1s"}
}

func (r *redisServer) start() {
	r.t.Helper()
	r.command = exec.Command("redis-server", "--bind", "127.0.0.1", "--port", r.port, "--save", "", "--dir", r.t.TempDir())
	r.command.Args = append(r.command.Args, r.args...)
	require.NoError(r.t, r.command.Start())
	waitUntil(r.t, "Redis listens", func() bool {
		conn, err := net.Dial("tcp", "127.0.0.1:"+r.port)
		return err == nil && conn.Close() == nil
	})
}

func (r *redisServer) kill() {
	_ = r.command.Process.Kill()
	_ = r.command.Wait()
}
