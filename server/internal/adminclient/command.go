package adminclient

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"os/signal"
	"strings"

	"github.com/urfave/cli/v3"
)

// RunTool runs root with the process's arguments, and exits with status 1 if it fails.
func RunTool(root *cli.Command) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := root.Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// Action is the body of a command that calls the admin endpoints.
type Action func(ctx context.Context, command *cli.Command, client *Client) error

// NewCommand completes a command that calls the admin endpoints.
func NewCommand(command *cli.Command, action Action) *cli.Command {
	command.Description = "The environment variable ADMIN_TOKEN must hold the server's admin token."
	command.Flags = append(command.Flags, &cli.StringFlag{Name: "server", Usage: "the server's `URL`", Required: true, Validator: validateServerURL})
	command.Before = CheckArgumentCount
	command.Action = func(ctx context.Context, command *cli.Command) error {
		// A flag would leave the token in the shell's history and the process list.
		adminToken := os.Getenv("ADMIN_TOKEN")
		if adminToken == "" {
			return errors.New("the environment variable ADMIN_TOKEN is not set")
		}
		return action(ctx, command, New(command.String("server"), adminToken))
	}
	return command
}

func validateServerURL(value string) error {
	if parsed, err := url.Parse(value); err != nil || parsed.Host == "" {
		return errors.New("expected an absolute URL such as https://gangway.example.com")
	}
	return nil
}

// CheckArgumentCount requires one argument for each word of the command's ArgsUsage.
func CheckArgumentCount(ctx context.Context, command *cli.Command) (context.Context, error) {
	if expected := len(strings.Fields(command.ArgsUsage)); command.NArg() != expected {
		return ctx, fmt.Errorf("%s takes %d arguments, got %d; see --help", command.Name, expected, command.NArg())
	}
	return ctx, nil
}
