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
	publishPlan, err := publish.NewPlan(ctx, source, publish.NewRemoteTarget(client, source), publish.Options{Prune: command.Bool("prune")})
	if err != nil {
		return err
	}
	printPublishPlan(command.Writer, publishPlan)
	result := "Published."
	switch {
	case publishPlan.CountSteps() == 0:
		result = "The server is up to date."
	case command.Bool("dry-run"):
		result = "Dry run: nothing was sent."
	default:
		progressBar := newProgressBar("Publishing", publishPlan.CountSteps())
		if err := publishPlan.Apply(ctx, func() { _ = progressBar.Add(1) }); err != nil {
			return fmt.Errorf("%w\nThe steps before this one are published; fix this error, then publish again", err)
		}
	}
	_, err = fmt.Fprintln(command.Writer, result)
	return err
}

func printPublishPlan(output io.Writer, publishPlan *publish.Plan) {
	for _, change := range publishPlan.Changes {
		fmt.Fprintf(output, "%-6s %-6s %s", change.Action, change.Kind, change.ID)
		if change.Detail != "" {
			fmt.Fprintf(output, " (%s)", change.Detail)
		}
		fmt.Fprintln(output)
	}
	if publishPlan.MediaFileCount > 0 {
		fmt.Fprintf(output, "upload media  files: %d (%.1f MB)\n", publishPlan.MediaFileCount, float64(publishPlan.MediaBytes)/1e6)
	}
	for _, path := range publishPlan.UnusedRecordingPaths {
		fmt.Fprintf(output, "Detached recording, which matches no published text: %s\n", path)
	}
	if len(publishPlan.UnprunedIDs) > 0 {
		fmt.Fprintf(output, "Only on the server (--prune retires them): %s\n", strings.Join(publishPlan.UnprunedIDs, ", "))
	}
}
