package publish

import (
	"context"
	"encoding/json"
	"errors"
	"io/fs"
	"net/http"
	"net/url"
	"path"
	"slices"

	"gangway/api"
	"gangway/internal/catalog"
	"gangway/internal/media"
	"gangway/internal/seed"
)

// maxNamesPerRequest keeps a list of media names under the limit of a JSON body.
const maxNamesPerRequest = 10_000

type remoteTarget struct {
	client    *Client
	directory fs.FS
}

// NewRemoteTarget returns a target that sends the seed files of source, as written, to client's server.
func NewRemoteTarget(client *Client, source *Source) Target {
	return remoteTarget{client: client, directory: source.directory}
}

func (target remoteTarget) GetManifest(ctx context.Context) (manifest api.ContentManifest, err error) {
	err = target.client.SendJSON(ctx, http.MethodGet, "/admin/content", nil, &manifest)
	return manifest, err
}

func (target remoteTarget) ListItemAudio(ctx context.Context, filter api.ListItemAudioParams) ([]api.ItemAudio, error) {
	return target.client.ListItemAudio(ctx, filter)
}

func (target remoteTarget) ListMissingMedia(ctx context.Context, names []string) ([]string, error) {
	var missingNames []string
	for chunk := range slices.Chunk(names, maxNamesPerRequest) {
		var missing api.MediaNameList
		if err := target.client.SendJSON(ctx, http.MethodPost, "/admin/media/missing", api.MediaNameList{Names: chunk}, &missing); err != nil {
			return nil, err
		}
		missingNames = append(missingNames, missing.Names...)
	}
	return missingNames, nil
}

func (target remoteTarget) UploadMedia(ctx context.Context, files []media.File) error {
	parts := make([]FormPart, len(files))
	for index, file := range files {
		parts[index] = FormPart{Field: "files", FileName: file.Name, Data: file.Data}
	}
	return target.client.sendForm(ctx, http.MethodPost, "/admin/media", parts, &api.MediaNameList{})
}

func (target remoteTarget) ImportCourse(ctx context.Context, course *seed.Course, names catalog.MediaNames) error {
	urlPath, filesByField := "/admin/courses/", map[string][]string{"course": {course.File}, "lessons": course.ListLessonFiles()}
	if course.IsCollection() {
		urlPath, filesByField = "/admin/collections/", map[string][]string{"files": course.ListLessonFiles()}
	}
	return target.sendSeedFiles(ctx, urlPath+course.ID(), course.Language, filesByField, selectMediaNames(names, course.ListAssets()))
}

func (target remoteTarget) ImportBank(ctx context.Context, bank *seed.Bank, names catalog.MediaNames) error {
	filesByField := map[string][]string{"bank": {bank.File}}
	return target.sendSeedFiles(ctx, "/admin/banks/"+bank.ID(), bank.Language, filesByField, selectMediaNames(names, bank.ListAssets()))
}

func (target remoteTarget) RetireCourse(ctx context.Context, courseID string) error {
	return target.client.SendJSON(ctx, http.MethodDelete, "/admin/courses/"+url.PathEscape(courseID), nil, nil)
}

func (target remoteTarget) DeleteBank(ctx context.Context, bankID string) error {
	return target.client.SendJSON(ctx, http.MethodDelete, "/admin/banks/"+url.PathEscape(bankID), nil, nil)
}

func (target remoteTarget) sendSeedFiles(ctx context.Context, urlPath, language string, filesByField map[string][]string, names catalog.MediaNames) error {
	if _, err := fs.Stat(target.directory, seed.PronunciationPath(language)); !errors.Is(err, fs.ErrNotExist) {
		filesByField["pronunciation"] = []string{seed.PronunciationPath(language)}
	}
	namesJSON, err := json.Marshal(names)
	if err != nil {
		return err
	}
	parts := []FormPart{{Field: "mediaNames", FileName: "mediaNames.json", Data: namesJSON}}
	for field, files := range filesByField {
		for _, file := range files {
			data, err := fs.ReadFile(target.directory, file)
			if err != nil {
				return err
			}
			parts = append(parts, FormPart{Field: field, FileName: path.Base(file), Data: data})
		}
	}
	return target.client.sendForm(ctx, http.MethodPut, urlPath, parts, nil)
}

func selectMediaNames(names catalog.MediaNames, assets []seed.Asset) catalog.MediaNames {
	selected := catalog.MediaNames{}
	for _, asset := range assets {
		selected[asset.Path] = names[asset.Path]
	}
	return selected
}
