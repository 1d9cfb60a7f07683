package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"slices"

	"gangway/internal/billing/billingtest"
	"gangway/internal/config"
	"gangway/internal/database"
)

const (
	defaultPort     = "8080"
	loopbackAddress = "127.0.0.1"
)

var defaultEnvironment = []string{
	"DATABASE_URL=postgres:///gangway_dev",
	"DATABASE_MAX_CONNECTIONS=8",
	"REDIS_URL=redis://localhost:6379",
	"MEDIA_DIRECTORY=.data/media",
	"LOG_LEVEL=warn",
	"JWT_SECRET=gangway-development-only-jwt-secret",
	"ADMIN_TOKEN=gangway-development-only-admin-token",
	"SMTP_HOST=unused.invalid",
	"SMTP_FROM=gangway@example.com",
}

// loadConfig lets the process's environment override the defaults.
func loadConfig(publicURL string) (config.Config, error) {
	if override := os.Getenv("PUBLIC_URL"); override != "" {
		publicURL = override
	}
	return config.Load(slices.Concat(
		defaultEnvironment,
		billingtest.GetEnvironment(publicURL+checkoutPagePath),
		os.Environ(),
		[]string{"PUBLIC_URL=" + publicURL},
	))
}

// useTemporaryStorage points config at a new database and media directory, and turns Redis off.
func useTemporaryStorage(config *config.Config) (removeStorage func(), err error) {
	// A signal must interrupt neither the creation nor the removal, or the database would remain.
	ctx := context.Background()
	config.RedisURL = ""
	if config.DatabaseURL, err = database.CreateTemporary(ctx, config.DatabaseURL); err != nil {
		return nil, err
	}
	if config.MediaDirectory, err = os.MkdirTemp("", "gangway-media-"); err != nil {
		return nil, errors.Join(err, database.Drop(ctx, config.DatabaseURL))
	}
	return func() {
		if err := errors.Join(database.Drop(ctx, config.DatabaseURL), os.RemoveAll(config.MediaDirectory)); err != nil {
			fmt.Fprintln(os.Stderr, "gangway: remove temporary storage:", err)
		}
	}, nil
}

// findLANAddress returns the address at which a phone on the same network reaches this machine, or
// "localhost" without such a network.
func findLANAddress() string {
	interfaces, _ := net.Interfaces()
	for _, networkInterface := range interfaces {
		isVPN := networkInterface.Flags&net.FlagPointToPoint != 0
		if networkInterface.Flags&net.FlagRunning == 0 || isVPN {
			continue
		}
		addresses, _ := networkInterface.Addrs()
		for _, address := range addresses {
			if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsGlobalUnicast() {
				return network.IP.String()
			}
		}
	}
	return "localhost"
}

// openListener binds LISTEN_HOST. By default only the fixture is hidden from the local network.
func openListener(usesFixture bool) (net.Listener, error) {
	host := os.Getenv("LISTEN_HOST")
	if host == "" && usesFixture {
		host = loopbackAddress
	}
	return net.Listen("tcp", net.JoinHostPort(host, cmp.Or(os.Getenv("PORT"), defaultPort)))
}

// formatURL returns the URL of listener, with defaultHost if it is bound to every interface.
func formatURL(listener net.Listener, defaultHost string) string {
	host, port, _ := net.SplitHostPort(listener.Addr().String())
	if net.ParseIP(host).IsUnspecified() {
		host = defaultHost
	} else if host == loopbackAddress {
		host = "localhost"
	}
	return "http://" + net.JoinHostPort(host, port)
}
