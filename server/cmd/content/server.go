package main

import (
	"context"
	"errors"
	"net/url"
	"os"

	"github.com/urfave/cli/v3"

	"gangway/internal/publish"
)

type serverAction func(ctx context.Context, command *cli.Command, client *publish.Client) error

// newServerCommand completes a command that calls the admin endpoints.
func newServerCommand(command *cli.Command, action serverAction) *cli.Command {
	command.Description = "The environment variable ADMIN_TOKEN must hold the server's admin token."
	command.Flags = append(command.Flags, &cli.StringFlag{Name: "server", Usage: "the server's `URL`", Required: true, Validator: validateServerURL})
	command.Before = checkArgumentCount
	command.Action = func(ctx context.Context, command *cli.Command) error {
		// A flag would leave the token in the shell's history and the process list.
		adminToken := os.Getenv("ADMIN_TOKEN")
		if adminToken == "" {
			return errors.New("the environment variable ADMIN_TOKEN is not set")
		}
		return action(ctx, command, publish.NewClient(command.String("server"), adminToken))
	}
	return command
}

func validateServerURL(value string) error {
	if parsed, err := url.Parse(value); err != nil || parsed.Host == "" {
		return errors.New("expected an absolute URL such as https://gangway.example.com")
	}
	return nil
}
