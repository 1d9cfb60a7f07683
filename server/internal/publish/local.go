package publish

import (
	"context"
	"io/fs"

	"gangway/internal/catalog"
	"gangway/internal/media"
)

// ImportDirectory makes the published content of directory the only content of service.
func ImportDirectory(ctx context.Context, service *catalog.Service, directory fs.FS) error {
	source, err := LoadSource(directory)
	if err != nil {
		return err
	}
	return ImportSource(ctx, service, source)
}

// ImportSource makes source the only content of service.
func ImportSource(ctx context.Context, service *catalog.Service, source *Source) error {
	publishPlan, err := NewPlan(ctx, source, localTarget{service}, Options{Prune: true})
	if err != nil {
		return err
	}
	return publishPlan.Apply(ctx, func() {})
}

type localTarget struct {
	*catalog.Service
}

func (target localTarget) ListMissingMedia(_ context.Context, names []string) ([]string, error) {
	return target.Media.ListMissing(names)
}

func (target localTarget) UploadMedia(_ context.Context, files []media.File) error {
	return target.Media.Save(files...)
}
