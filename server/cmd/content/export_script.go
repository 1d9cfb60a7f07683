package main

import (
	"context"
	"fmt"
	"slices"

	"github.com/urfave/cli/v3"

	"gangway/internal/adminclient"
	"gangway/internal/recording"
	"gangway/internal/spreadsheet"
)

func newExportScriptCommand() *cli.Command {
	return &cli.Command{
		Name:  "export-script",
		Usage: "print the lines that voice actors must record, as CSV",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "language", Usage: "only this `LANGUAGE`: en or de"},
			&cli.StringFlag{Name: "course", Usage: "only the course with this `ID` and its exam, such as de-bar or de-phrasebook"},
			&cli.BoolFlag{Name: "free", Usage: "only the free lessons"},
			&cli.BoolFlag{Name: "include-recorded", Usage: "also the lines that have a recording"},
			&cli.BoolFlag{Name: "semicolons", Usage: "separate cells as Excel expects with Turkish or German regional settings"},
		},
		Before: adminclient.CheckArgumentCount,
		Action: runExportScript,
	}
}

func runExportScript(_ context.Context, command *cli.Command) error {
	content, err := loadContent(command.String(directoryFlag))
	if err != nil {
		return err
	}
	filter := recording.ScriptFilter{
		Language:        command.String("language"),
		CourseID:        command.String("course"),
		IsFreeOnly:      command.Bool("free"),
		IncludeRecorded: command.Bool("include-recorded"),
	}
	rows := recording.BuildScript(content, filter)
	if len(rows) == 0 {
		return fmt.Errorf("no published line without a recording matches language %q, course %q and free %t", filter.Language, filter.CourseID, filter.IsFreeOnly)
	}
	separator := ','
	if command.Bool("semicolons") {
		separator = ';'
	}
	return spreadsheet.WriteCSV(command.Writer, separator, slices.Insert(rows, 0, recording.ScriptHeader))
}
