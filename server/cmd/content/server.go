package main

import (
	"context"

	"github.com/urfave/cli/v3"

	"gangway/internal/adminclient"
	"gangway/internal/publish"
)

type serverAction func(ctx context.Context, command *cli.Command, client *publish.Client) error

// newServerCommand completes a command that calls the admin endpoints for content.
func newServerCommand(command *cli.Command, action serverAction) *cli.Command {
	return adminclient.NewCommand(command, func(ctx context.Context, command *cli.Command, client *adminclient.Client) error {
		return action(ctx, command, &publish.Client{Client: client})
	})
}
