// Command content is the editor's tool for the seed files.
package main

import (
	"github.com/urfave/cli/v3"

	"gangway/internal/adminclient"
)

const directoryFlag = "directory"

func main() {
	adminclient.RunTool(newRootCommand())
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
