// Package publish brings a server's content in line with a content directory, sending only what differs.
package publish

import (
	"fmt"
	"io/fs"
	"maps"
	"runtime"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"gangway/internal/catalog"
	"gangway/internal/media"
	"gangway/internal/seed"
)

// Source is a content directory whose published part is structurally valid and has all its media.
type Source struct {
	content    *seed.Content
	directory  fs.FS
	mediaNames catalog.MediaNames
}

// LoadSource reads the seed files and hashes their media. Violated rules give a seed.ErrorList.
func LoadSource(directory fs.FS) (*Source, error) {
	content, errs := seed.Load(directory)
	source := &Source{content: content, directory: directory, mediaNames: catalog.MediaNames{}}
	mediaErr := source.hashMedia()
	if mediaErr != nil {
		// Hashing reports one file; this names every missing one with the line that needs it.
		errs = append(errs, seed.CheckAssets(content, directory)...)
	}
	if len(errs) > 0 {
		return nil, errs.Err()
	}
	return source, mediaErr
}

func (source *Source) hashMedia() error {
	for _, asset := range source.content.ListAssets() {
		source.mediaNames[asset.Path] = ""
	}
	assetPaths := slices.Collect(maps.Keys(source.mediaNames))
	var mutex sync.Mutex
	var group errgroup.Group
	for batch := range slices.Chunk(assetPaths, len(assetPaths)/runtime.GOMAXPROCS(0)+1) {
		group.Go(func() error {
			for _, assetPath := range batch {
				file, err := source.readMedia(assetPath)
				if err != nil {
					return err
				}
				mutex.Lock()
				source.mediaNames[assetPath] = file.Name
				mutex.Unlock()
			}
			return nil
		})
	}
	return group.Wait()
}

func (source *Source) readMedia(assetPath string) (media.File, error) {
	data, err := fs.ReadFile(source.directory, assetPath)
	if err != nil {
		return media.File{}, err
	}
	file, err := media.NewFile(data)
	if err != nil {
		return media.File{}, fmt.Errorf("%s: %w", assetPath, err)
	}
	return file, nil
}
