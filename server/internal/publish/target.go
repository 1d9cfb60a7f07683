package publish

import (
	"context"

	"gangway/api"
	"gangway/internal/catalog"
	"gangway/internal/media"
	"gangway/internal/seed"
)

// Target is where content is published: a catalog.Service in this process, or a server's admin API.
type Target interface {
	GetManifest(ctx context.Context) (api.ContentManifest, error)
	ListItemAudio(ctx context.Context, filter api.ListItemAudioParams) ([]api.ItemAudio, error)
	ListMissingMedia(ctx context.Context, names []string) ([]string, error)
	UploadMedia(ctx context.Context, files []media.File) error
	ImportCourse(ctx context.Context, course *seed.Course, names catalog.MediaNames) error
	RetireCourse(ctx context.Context, courseID string) error
	ImportBank(ctx context.Context, bank *seed.Bank, names catalog.MediaNames) error
	DeleteBank(ctx context.Context, bankID string) error
}
