package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/urfave/cli/v3"

	"gangway/internal/publish"
	"gangway/internal/seed"
)

func newPublishCommand() *cli.Command {
	return newServerCommand(&cli.Command{
		Name:  "publish",
		Usage: "send the changed courses, banks and media to a running server",
		Flags: []cli.Flag{
			&cli.BoolFlag{Name: "dry-run", Usage: "list the changes and send none"},
			&cli.BoolFlag{Name: "prune", Usage: "also retire whole courses and banks that the directory lacks"},
		},
	}, runPublish)
}

func runPublish(ctx context.Context, command *cli.Command, client *publish.Client) error {
	directory := command.String(directoryFlag)
	source, err := publish.LoadSource(os.DirFS(directory))
	if errs, isSeedError := errors.AsType[seed.ErrorList](err); isSeedError {
		return formatSeedErrors(directory, errs)
	}
	if err != nil {
		return err
	}
	plan, err := publish.NewPlan(ctx, source, publish.NewRemoteTarget(client, source), publish.Options{Prune: command.Bool("prune")})
	if err != nil {
		return err
	}
	printPlan(command.Writer, plan)
	result := "Published."
	switch {
	case plan.CountSteps() == 0:
		result = "The server is up to date."
	case command.Bool("dry-run"):
		result = "Dry run: nothing was sent."
	default:
		progressBar := newProgressBar("Publishing", plan.CountSteps())
		if err := plan.Apply(ctx, func() { _ = progressBar.Add(1) }); err != nil {
			return fmt.Errorf("%w\nThe steps before this one are published; fix this error, then publish again", err)
		}
	}
	_, err = fmt.Fprintln(command.Writer, result)
	return err
}

func printPlan(output io.Writer, plan *publish.Plan) {
	for _, change := range plan.Changes {
		fmt.Fprintf(output, "%-6s %-6s %s", change.Action, change.Kind, change.ID)
		if change.Detail != "" {
			fmt.Fprintf(output, " (%s)", change.Detail)
		}
		fmt.Fprintln(output)
	}
	if plan.MediaFileCount > 0 {
		fmt.Fprintf(output, "upload media  files: %d (%.1f MB)\n", plan.MediaFileCount, float64(plan.MediaBytes)/1e6)
	}
	if len(plan.UnprunedIDs) > 0 {
		fmt.Fprintf(output, "Only on the server (--prune retires them): %s\n", strings.Join(plan.UnprunedIDs, ", "))
	}
}
