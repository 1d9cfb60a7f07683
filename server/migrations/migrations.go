// Package migrations embeds the versioned SQL files that goose applies.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
