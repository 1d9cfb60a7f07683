package main

import (
	"context"
	"fmt"

	"github.com/urfave/cli/v3"

	"gangway/internal/adminclient"
	"gangway/internal/recording"
)

func newImportRecordingsCommand() *cli.Command {
	return &cli.Command{
		Name:      "import-recordings",
		Usage:     "add a voice actor's WAV, FLAC or MP3 files to the content directory",
		ArgsUsage: "DIRECTORY",
		Flags:     []cli.Flag{&cli.BoolFlag{Name: "dry-run", Usage: "check the files and write none"}},
		Before:    adminclient.CheckArgumentCount,
		Action:    runImportRecordings,
	}
}

func runImportRecordings(ctx context.Context, command *cli.Command) error {
	importer := recording.Importer{
		SourceDirectory:  command.Args().First(),
		ContentDirectory: command.String(directoryFlag),
		IsDryRun:         command.Bool("dry-run"),
	}
	content, err := loadContent(importer.ContentDirectory)
	if err != nil {
		return err
	}
	files, err := importer.ListFiles(content)
	if err != nil {
		return err
	}
	if len(files) == 0 {
		return fmt.Errorf("directory %s holds no audio files", importer.SourceDirectory)
	}
	progressBar := newProgressBar("Importing recordings", len(files))
	if err := importer.ImportFiles(ctx, files, func() { _ = progressBar.Add(1) }); err != nil {
		return err
	}
	refusedCount := 0
	for _, file := range files {
		if file.Err != nil {
			refusedCount++
			fmt.Fprintf(command.Writer, "%s: %v\n", file.Path, file.Err)
		}
	}
	format := "Recordings imported: %d. Publish to send them to learners.\n"
	if importer.IsDryRun {
		format = "Recordings accepted: %d. Dry run: nothing was written.\n"
	}
	fmt.Fprintf(command.Writer, format, len(files)-refusedCount)
	if refusedCount > 0 {
		return fmt.Errorf("files refused: %d of %d", refusedCount, len(files))
	}
	return nil
}
