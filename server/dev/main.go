// Command dev runs the server for development: the production code with fakes handed in for mail,
// Google, the payment provider and the clock, plus the /dev routes that control them.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"gangway/internal/account/accounttest"
	"gangway/internal/app"
	"gangway/internal/catalog/catalogtest"
	"gangway/internal/config"
	"gangway/internal/database"
	"gangway/internal/publish"
)

const contentDirectory = "../content"

func main() {
	usesFixture := flag.Bool("fixture", false, "serve the test fixture on loopback, from a temporary database")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *usesFixture)
	isInterrupted := ctx.Err() != nil
	stop()
	if err != nil && !isInterrupted {
		fmt.Fprintln(os.Stderr, "gangway:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, usesFixture bool) error {
	listener, err := openListener(usesFixture)
	if err != nil {
		return fmt.Errorf("bind LISTEN_HOST and PORT: %w", err)
	}
	defer listener.Close()
	config, err := loadConfig(formatURL(listener, findLANAddress()))
	if err != nil {
		return err
	}

	if usesFixture {
		removeStorage, err := useTemporaryStorage(&config)
		if err != nil {
			return err
		}
		defer removeStorage()
	} else if err := database.CreateIfMissing(ctx, config.DatabaseURL); err != nil {
		return err
	}
	return serve(ctx, config, listener, usesFixture)
}

func serve(ctx context.Context, config config.Config, listener net.Listener, usesFixture bool) error {
	db, err := database.Open(ctx, config.DatabaseURL, config.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := refuseProductionDatabase(ctx, db); err != nil {
		return err
	}
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	clock, mailer := &FakeClock{}, &FakeMailer{output: os.Stdout}
	instance, err := app.New(config, app.Dependencies{
		DB:              db,
		Clock:           clock,
		Logger:          slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel})),
		Mailer:          mailer,
		IDTokenVerifier: accounttest.FakeIDTokenVerifier{},
	})
	if err != nil {
		return err
	}
	localURL := formatURL(listener, "localhost")
	instance.Handler = newRouter(instance, clock, mailer, localURL)

	if usesFixture {
		err = catalogtest.ImportFixture(ctx, instance.Catalog)
	} else {
		err = loadContentAndLogins(ctx, instance)
	}
	if err != nil {
		return err
	}
	fmt.Println("Gangway API:", localURL)
	return instance.Serve(ctx, listener)
}

func loadContentAndLogins(ctx context.Context, instance *app.App) error {
	fmt.Println("Loading content...")
	if err := publish.ImportDirectory(ctx, instance.Catalog, os.DirFS(contentDirectory)); err != nil {
		return fmt.Errorf("load %s: %w", contentDirectory, err)
	}
	if err := createTestLogins(ctx, instance); err != nil {
		return err
	}
	fmt.Println("Test logins (the sign-in code appears here):")
	for _, login := range testLogins {
		fmt.Printf("  %-21s%s\n", login.email, login.description)
	}
	return nil
}
