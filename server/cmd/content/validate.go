package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/urfave/cli/v3"

	"gangway/internal/catalog"
	"gangway/internal/seed"
)

func newValidateCommand() *cli.Command {
	return &cli.Command{
		Name:      "validate",
		Usage:     "check the published content, or the given files and directories with their drafts",
		ArgsUsage: "[path...]",
		Flags: []cli.Flag{
			&cli.BoolFlag{Name: "complete", Usage: "also require every course, lesson and bank of the curriculum"},
		},
		Action: runValidate,
	}
}

func runValidate(_ context.Context, command *cli.Command) error {
	directory := command.String(directoryFlag)
	load := seed.Load
	if command.Args().Present() {
		load = seed.LoadWithDrafts
	}
	// Rules span files, so everything is checked and the paths only select the errors to show.
	content, errs := load(os.DirFS(directory))
	errs = slices.Concat(errs, seed.CheckEditorialRules(content), catalog.CheckLessonSizes(content), seed.CheckAssets(content, os.DirFS(directory)))
	if command.Bool("complete") {
		errs = append(errs, seed.CheckCompleteness(content)...)
	}
	files := listSeedFiles(content, errs)
	if command.Args().Present() {
		var err error
		if files, err = selectFiles(directory, files, command.Args().Slice()); err != nil {
			return err
		}
		errs = slices.DeleteFunc(errs, func(err seed.Error) bool { return !files[err.File] })
	}
	if len(errs) > 0 {
		return formatSeedErrors(directory, errs)
	}
	_, err := fmt.Fprintf(command.Writer, "Valid. Files checked: %d\n", len(files))
	return err
}

// listSeedFiles returns the set of files that were loaded or that have an error.
func listSeedFiles(content *seed.Content, errs seed.ErrorList) map[string]bool {
	files := map[string]bool{}
	for _, file := range content.ListFiles() {
		files[file] = true
	}
	for _, course := range content.Courses {
		files[seed.PronunciationPath(course.Language)] = true
	}
	for _, err := range errs {
		files[err.File] = true
	}
	return files
}

// selectFiles returns the files, which are relative to directory, that lie at or under one of paths.
func selectFiles(directory string, files map[string]bool, paths []string) (map[string]bool, error) {
	const separator = string(filepath.Separator)
	absoluteDirectory, err := filepath.Abs(directory)
	if err != nil {
		return nil, err
	}
	selected := map[string]bool{}
	for _, path := range paths {
		absolutePath, err := filepath.Abs(path)
		if err != nil {
			return nil, err
		}
		hasMatch := false
		for file := range files {
			if strings.HasPrefix(filepath.Join(absoluteDirectory, file)+separator, absolutePath+separator) {
				selected[file], hasMatch = true, true
			}
		}
		if !hasMatch {
			return nil, fmt.Errorf("path %q matches no seed file of directory %q", path, directory)
		}
	}
	return selected, nil
}
