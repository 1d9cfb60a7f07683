package main

import (
	"context"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"

	"github.com/urfave/cli/v3"
	"golang.org/x/sync/errgroup"

	"gangway/internal/adminclient"
	"gangway/internal/media"
	"gangway/internal/seed"
	"gangway/internal/speech"
)

type renderClipFunc func(context.Context, seed.Clip) ([]byte, error)

type audioSummary struct {
	renderedCount, removedCount, keptCount int
}

func newRenderAudioCommand() *cli.Command {
	return &cli.Command{
		Name:   "render-audio",
		Usage:  "render the missing clips of the published content and remove the unused ones",
		Before: adminclient.CheckArgumentCount,
		Action: func(ctx context.Context, command *cli.Command) error {
			summary, err := renderAudio(ctx, command.String(directoryFlag), speech.RenderClip)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.Writer, "Clips rendered: %d, removed: %d, kept: %d\n", summary.renderedCount, summary.removedCount, summary.keptCount)
			return err
		},
	}
}

func renderAudio(ctx context.Context, directory string, renderClip renderClipFunc) (audioSummary, error) {
	content, err := loadContent(directory)
	if err != nil {
		return audioSummary{}, err
	}
	missingAssets := map[string]seed.Asset{}
	for _, asset := range content.ListAssets() {
		if asset.Image == "" {
			missingAssets[asset.Clip.RenderedPath] = asset
		}
	}
	existingPaths, err := fs.Glob(os.DirFS(directory), "audio/*/*.mp3")
	if err != nil {
		return audioSummary{}, err
	}
	var unusedPaths []string
	for _, path := range existingPaths {
		if _, isUsed := missingAssets[path]; !isUsed {
			unusedPaths = append(unusedPaths, path)
		}
		delete(missingAssets, path)
	}
	if err := writeClips(ctx, directory, missingAssets, renderClip); err != nil {
		return audioSummary{}, err
	}
	for _, path := range unusedPaths {
		if err := os.Remove(filepath.Join(directory, path)); err != nil {
			return audioSummary{}, err
		}
	}
	return audioSummary{renderedCount: len(missingAssets), removedCount: len(unusedPaths), keptCount: len(existingPaths) - len(unusedPaths)}, nil
}

func writeClips(ctx context.Context, directory string, assets map[string]seed.Asset, renderClip renderClipFunc) error {
	progressBar := newProgressBar("Rendering clips", len(assets))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, asset := range assets {
		group.Go(func() error {
			data, err := renderClip(ctx, asset.Clip)
			if err != nil {
				return fmt.Errorf("%s:%d: render %q: %w", filepath.Join(directory, asset.File), asset.Line, asset.Clip.SpokenText, err)
			}
			path := filepath.Join(directory, asset.Clip.RenderedPath)
			if err := os.MkdirAll(filepath.Dir(path), 0o755); err != nil {
				return err
			}
			if err := media.WriteFileAtomically(path, data); err != nil {
				return err
			}
			return progressBar.Add(1)
		})
	}
	return group.Wait()
}
