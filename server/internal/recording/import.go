package recording

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"os/exec"
	"path"
	"path/filepath"
	"runtime"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"gangway/internal/media"
	"gangway/internal/seed"
	"gangway/internal/speech"
)

var audioExtensions = []string{".wav", ".flac", ".mp3"}

// File is one file that a voice actor has delivered.
type File struct {
	// Path is slash-separated and relative to Importer.SourceDirectory.
	Path string
	// Err is the reason why the file is not imported.
	Err error

	clip seed.Clip
}

// Importer converts the files of SourceDirectory into recordings of ContentDirectory.
type Importer struct {
	SourceDirectory  string
	ContentDirectory string
	IsDryRun         bool
}

// ListFiles matches the files under SourceDirectory to the lines of content. It skips hidden files
// and scripts.
func (importer Importer) ListFiles(content *seed.Content) ([]File, error) {
	var files []File
	fileCountsByName := map[string]int{}
	err := fs.WalkDir(os.DirFS(importer.SourceDirectory), ".", func(filePath string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && !strings.HasPrefix(entry.Name(), ".") && getExtension(filePath) != ".csv" {
			files = append(files, File{Path: filePath})
			fileCountsByName[getBaseName(filePath)]++
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read directory %s: %w", importer.SourceDirectory, err)
	}
	clipsByName := indexClipsByName(content)
	for index := range files {
		file, name := &files[index], getBaseName(files[index].Path)
		file.clip = clipsByName[name]
		switch {
		case !slices.Contains(audioExtensions, getExtension(file.Path)):
			file.Err = errors.New("unknown format; expected .wav, .flac or .mp3")
		case file.clip.Text == "":
			file.Err = errors.New("unknown name: it is misspelled, or its text has changed since the script was exported")
		case fileCountsByName[name] > 1:
			file.Err = fmt.Errorf("%d files have this name; keep one", fileCountsByName[name])
		}
	}
	return files, nil
}

// ImportFiles imports each file that has no Err, and sets Err where its audio is refused. The
// returned error is a failure that affects all files, such as a missing tool or a full disk.
func (importer Importer) ImportFiles(ctx context.Context, files []File, onFileDone func()) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range files {
		group.Go(func() error {
			defer onFileDone()
			return importer.importFile(ctx, &files[index])
		})
	}
	return group.Wait()
}

func (importer Importer) importFile(ctx context.Context, file *File) error {
	if file.Err != nil {
		return nil
	}
	data, err := speech.ConvertRecording(ctx, filepath.Join(importer.SourceDirectory, file.Path), seed.GetMaxRecordingDuration(file.clip.Text))
	if errors.Is(err, exec.ErrNotFound) {
		return err
	}
	if file.Err = err; err != nil || importer.IsDryRun {
		return ctx.Err()
	}
	outputPath := filepath.Join(importer.ContentDirectory, file.clip.RecordingPath)
	if err := os.MkdirAll(filepath.Dir(outputPath), 0o755); err != nil {
		return err
	}
	return media.WriteFileAtomically(outputPath, data)
}

func indexClipsByName(content *seed.Content) map[string]seed.Clip {
	clipsByName := map[string]seed.Clip{}
	for _, asset := range content.ListAssets() {
		if asset.Image == "" {
			clipsByName[getBaseName(asset.Clip.RecordingPath)] = asset.Clip
		}
	}
	return clipsByName
}

func getExtension(filePath string) string {
	return strings.ToLower(path.Ext(filePath))
}
