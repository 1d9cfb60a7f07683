package database

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
)

const (
	maintenanceDatabase = "postgres"
	emptyTemplate       = "template0"
)

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	conn, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return conn.Close(ctx)
	}
	if !hasSQLState(err, codeUnknownDatabase) {
		return describeConnectError(config, err)
	}
	return createFromTemplate(ctx, databaseURL, emptyTemplate)
}

// CreateTemporary creates an empty database on the server of serverURL and returns its URL.
// The caller drops it.
func CreateTemporary(ctx context.Context, serverURL string) (string, error) {
	return createTemporary(ctx, serverURL, emptyTemplate)
}

// CreateTemporaryCopy is CreateTemporary with the contents of the database of sourceURL, which must
// have no connections.
func CreateTemporaryCopy(ctx context.Context, sourceURL string) (string, error) {
	source, err := parseURL(sourceURL)
	if err != nil {
		return "", err
	}
	return createTemporary(ctx, sourceURL, source.Database)
}

// Drop ends the connections to the database that databaseURL names, and drops it.
func Drop(ctx context.Context, databaseURL string) error {
	return runMaintenanceStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

func createTemporary(ctx context.Context, serverURL, templateName string) (string, error) {
	parsed, err := url.Parse(serverURL)
	if err != nil || parsed.Scheme == "" {
		return "", errors.New("DATABASE_URL must start with postgres://")
	}
	parsed.Path = "/gangway_tmp_" + strings.ToLower(rand.Text())
	return parsed.String(), createFromTemplate(ctx, parsed.String(), templateName)
}

func createFromTemplate(ctx context.Context, databaseURL, templateName string) error {
	return runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s ENCODING 'UTF8' TEMPLATE "+pgx.Identifier{templateName}.Sanitize())
}

func runMaintenanceStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabase
	conn, err := connectWithConfig(ctx, config)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s (DATABASE_URL): %w", statement, err)
	}
	return nil
}
