// Package processtest runs the production binaries as child processes, for tests and benchmarks.
package processtest

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"syscall"
	"time"

	"gangway/internal/app/apptest"
)

const (
	startTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Binaries is a directory with the built commands.
type Binaries string

// BuildBinaries builds cmd/gangway and cmd/content into directory.
func BuildBinaries(ctx context.Context, directory string) (Binaries, error) {
	_, err := RunCommand(exec.CommandContext(ctx, "go", "build", "-o", directory, "gangway/cmd/gangway", "gangway/cmd/content"))
	return Binaries(directory), err
}

// NewCommand returns a command that runs outside the checkout and sees only environment.
func (b Binaries) NewCommand(environment []string, name string, args ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(string(b), name), args...)
	command.Dir, command.Env = string(b), environment
	return command
}

// PublishContent runs "content publish" for an absolute contentDirectory.
func (b Binaries) PublishContent(serverURL, contentDirectory string) error {
	environment := []string{"ADMIN_TOKEN=" + apptest.AdminToken}
	_, err := RunCommand(b.NewCommand(environment, "content", "publish", "--directory", contentDirectory, "--server", serverURL))
	return err
}

// Server is a "gangway serve" process on loopback. It keeps its port across restarts.
type Server struct {
	URL    string
	Output apptest.LogBuffer

	binaries    Binaries
	environment []string
	command     *exec.Cmd
	exited      chan struct{}
	exitErr     error
}

// NewServer returns a server that has not started yet.
func (b Binaries) NewServer(environment []string) (*Server, error) {
	port, err := FindFreePort()
	return &Server{
		URL:         "http://127.0.0.1:" + port,
		binaries:    b,
		environment: slices.Concat(environment, []string{"LISTEN_HOST=127.0.0.1", "PORT=" + port}),
	}, err
}

// Start returns when the server answers /healthz with 200.
func (s *Server) Start() error {
	command := s.binaries.NewCommand(s.environment, "gangway", "serve")
	command.Stdout, command.Stderr = &s.Output, &s.Output
	if err := command.Start(); err != nil {
		return err
	}
	s.command, s.exited = command, make(chan struct{})
	go func() {
		s.exitErr = command.Wait()
		close(s.exited)
	}()

	timeout := time.After(startTimeout)
	for !s.isHealthy() {
		select {
		case <-s.exited:
			return fmt.Errorf("server exited during start (%w): %s", s.exitErr, &s.Output)
		case <-timeout:
			return errors.Join(fmt.Errorf("server is not healthy after %s: %s", startTimeout, &s.Output), s.Stop(syscall.SIGKILL))
		case <-time.After(pollInterval):
		}
	}
	return nil
}

// Stop sends signal and returns the process's exit error.
func (s *Server) Stop(signal syscall.Signal) error {
	if s.command == nil {
		return nil
	}
	_ = s.command.Process.Signal(signal) // Fails only if the process has exited.
	<-s.exited
	return s.exitErr
}

// GetPID returns the id of the running process.
func (s *Server) GetPID() int {
	return s.command.Process.Pid
}

func (s *Server) isHealthy() bool {
	response, err := http.Get(s.URL + "/healthz")
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), listener.Close()
}

// FindPostgresProgram returns the path of a PostgreSQL program. Debian keeps most of them off PATH.
func FindPostgresProgram(name string) (string, error) {
	directory, err := RunCommand(exec.Command("pg_config", "--bindir"))
	return filepath.Join(directory, name), err
}

// RunCommand returns the command's trimmed output, which an error also quotes.
func RunCommand(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("%s: %w\n%s", filepath.Base(command.Path), err, output)
	}
	return strings.TrimSpace(string(output)), nil
}
