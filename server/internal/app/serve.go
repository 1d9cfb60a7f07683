package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"
)

// The read and write timeouts allow for a satellite connection of 256 kbit/s.
const (
	readHeaderTimeout = 20 * time.Second
	readTimeout       = 2 * time.Minute
	writeTimeout      = 10 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Serve runs the HTTP server and the background workers until ctx ends, then lets the requests in
// flight finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Accounts.ApplyTombstones(context.WithoutCancel(ctx)); err != nil {
		return err
	}

	// The workers outlive ctx, because requests in flight still use them.
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	defer workers.Wait()
	defer stopWorkers()
	workers.Go(func() { a.Hub.Run(workerCtx) })
	workers.Go(func() { a.enforceRetention(workerCtx) })
	workers.Go(func() {
		if err := a.jobRunner.Run(workerCtx); err != nil {
			a.Logger.Error("background jobs stopped", "error", err)
		}
	})

	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(workerCtx, shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("wait for requests in flight: %w", err), server.Close())
	}
	return nil
}
