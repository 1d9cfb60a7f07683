// Command content is the editor's tool for the seed files.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"strings"

	"github.com/urfave/cli/v3"
)

const directoryFlag = "directory"

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := newRootCommand().Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func newRootCommand() *cli.Command {
	return &cli.Command{
		Name:  "content",
		Usage: "validate, render and publish Gangway's courses",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: directoryFlag, Value: "content", Usage: "content `DIRECTORY`"},
		},
		Commands: []*cli.Command{
			newValidateCommand(),
			newRenderAudioCommand(),
			newExportScriptCommand(),
			newImportRecordingsCommand(),
			newPublishCommand(),
			newUploadCommand(),
			newResetMediaCommand(),
			newListAudioCommand(),
			newListReportsCommand(),
			newCloseReportsCommand(),
		},
	}
}

// checkArgumentCount requires one argument for each word of the command's ArgsUsage.
func checkArgumentCount(ctx context.Context, command *cli.Command) (context.Context, error) {
	if expected := len(strings.Fields(command.ArgsUsage)); command.NArg() != expected {
		return ctx, fmt.Errorf("%s takes %d arguments, got %d; see --help", command.Name, expected, command.NArg())
	}
	return ctx, nil
}
