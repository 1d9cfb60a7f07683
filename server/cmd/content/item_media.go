package main

import (
	"context"
	"fmt"
	"os"

	"github.com/urfave/cli/v3"

	"gangway/api"
	"gangway/internal/media"
	"gangway/internal/publish"
)

func newUploadCommand() *cli.Command {
	return newServerCommand(&cli.Command{
		Name:      "upload",
		Usage:     "give an item a recording or a picture",
		ArgsUsage: "ITEM_ID FILE",
	}, runUpload)
}

func runUpload(ctx context.Context, command *cli.Command, client *publish.Client) error {
	itemID, path := command.Args().Get(0), command.Args().Get(1)
	data, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	file, err := media.NewFile(data)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	item, err := client.SetItemMedia(ctx, itemID, file)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Writer, "Uploaded the %s of %s (%s).\n", file.Kind(), item.ID, item.TextTarget)
	return err
}

func newResetMediaCommand() *cli.Command {
	return newServerCommand(&cli.Command{
		Name:      "reset-media",
		Usage:     "remove an item's uploaded recording or picture",
		ArgsUsage: "ITEM_ID audio|image",
	}, runResetMedia)
}

func runResetMedia(ctx context.Context, command *cli.Command, client *publish.Client) error {
	kind := api.MediaKind(command.Args().Get(1))
	item, err := client.ResetItemMedia(ctx, command.Args().Get(0), kind)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.Writer, "Reset the %s of %s (%s).\n", kind, item.ID, item.TextTarget)
	return err
}

func newListAudioCommand() *cli.Command {
	return newServerCommand(&cli.Command{
		Name:  "list-audio",
		Usage: "print each item's id, audio status and text, separated by tabs",
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "course", Usage: "only the course with this `ID`, such as en-bar"},
			&cli.StringFlag{Name: "status", Usage: "only this `STATUS`: missing, rendered or recorded"},
		},
	}, runListAudio)
}

func runListAudio(ctx context.Context, command *cli.Command, client *publish.Client) error {
	var filter api.ListItemAudioParams
	if command.IsSet("course") {
		filter.CourseID = new(command.String("course"))
	}
	if command.IsSet("status") {
		filter.Status = new(api.AudioStatus(command.String("status")))
	}
	items, err := client.ListItemAudio(ctx, filter)
	for _, item := range items {
		fmt.Fprintf(command.Writer, "%s\t%s\t%s\n", item.ItemID, item.Status, item.Text)
	}
	return err
}
