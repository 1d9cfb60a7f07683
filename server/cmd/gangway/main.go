// Command gangway is the production server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strconv"
	"syscall"
	"time"

	"gangway/internal/app"
	"gangway/internal/clock"
	"gangway/internal/config"
	"gangway/internal/database"
	"gangway/internal/googleauth"
	"gangway/internal/mail"
)

const usage = `Usage: gangway <command>

  serve     Apply pending migrations, then serve the API
  migrate   Apply pending migrations and exit (needs only DATABASE_URL)
`

const (
	googleKeysTimeout       = 10 * time.Second
	migrationMaxConnections = 2
)

var commands = map[string]func(context.Context) error{"serve": serve, "migrate": migrate}

func main() {
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "gangway:", err)
		os.Exit(1)
	}
}

func migrate(ctx context.Context) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	db, err := database.Open(ctx, databaseURL, migrationMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return database.Migrate(ctx, db)
}

func serve(ctx context.Context) error {
	config, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	mailer, err := mail.NewSMTPSender(config.SMTP)
	if err != nil {
		return err
	}
	verifier, err := googleauth.NewVerifier(ctx, config.GoogleClientIDs, &http.Client{Timeout: googleKeysTimeout})
	if err != nil {
		return err
	}

	db, err := database.Open(ctx, config.DatabaseURL, config.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	if err := database.MarkAsProduction(ctx, db); err != nil {
		return err
	}

	instance, err := app.New(config, app.Dependencies{
		DB: db, Clock: clock.System{}, Logger: logger, Mailer: mailer, IDTokenVerifier: verifier,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(config.ListenHost, strconv.Itoa(int(config.Port))))
	if err != nil {
		return fmt.Errorf("bind LISTEN_HOST and PORT: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}
