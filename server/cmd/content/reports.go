package main

import (
	"context"
	"fmt"
	"io"
	"path/filepath"
	"time"

	"github.com/urfave/cli/v3"

	"gangway/api"
	"gangway/internal/publish"
)

func newListReportsCommand() *cli.Command {
	return newServerCommand(&cli.Command{
		Name:  "list-reports",
		Usage: "print the problems that learners reported, by item, with its seed file",
	}, runListReports)
}

func runListReports(ctx context.Context, command *cli.Command, client *publish.Client) error {
	items, err := client.ListReportedItems(ctx)
	if err != nil {
		return err
	}
	directory := command.String(directoryFlag)
	content, err := loadContent(directory)
	if err != nil {
		return err
	}
	for _, item := range items {
		source := "not in the seed files"
		if location, isFound := content.FindItemLocation(item.ItemID); isFound {
			source = fmt.Sprintf("%s:%d", filepath.Join(directory, location.File), location.Line)
		}
		fmt.Fprintf(command.Writer, "%s  %q  learners: %d\n  %s\n", item.ItemID, item.Text, item.LearnerCount, source)
		printReports(command.Writer, item.Reports)
		fmt.Fprintln(command.Writer)
	}
	_, err = fmt.Fprintf(command.Writer, "Reported items: %d\n", len(items))
	return err
}

func newCloseReportsCommand() *cli.Command {
	return newServerCommand(&cli.Command{
		Name:      "close-reports",
		Usage:     "delete an item's reports, and print them a last time",
		ArgsUsage: "ITEM_ID",
	}, runCloseReports)
}

func runCloseReports(ctx context.Context, command *cli.Command, client *publish.Client) error {
	reports, err := client.CloseReports(ctx, command.Args().First())
	if err != nil {
		return err
	}
	printReports(command.Writer, reports)
	_, err = fmt.Fprintf(command.Writer, "Closed reports: %d\n", len(reports))
	return err
}

func printReports(writer io.Writer, reports []api.ContentReport) {
	for _, report := range reports {
		fmt.Fprintf(writer, "  %s  %s  %s", report.ReportedAt.Format(time.DateOnly), report.ExplainLang, report.Reason)
		if report.Note != "" {
			fmt.Fprintf(writer, "  %q", report.Note)
		}
		fmt.Fprintln(writer)
	}
}
