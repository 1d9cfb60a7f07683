package httpapi

import (
	"encoding/json"
	"io/fs"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"gangway/internal/apperror"
	"gangway/internal/catalog"
	"gangway/internal/seed"
)

// GetContentManifest handles GET /admin/content.
func (s *Server) GetContentManifest(c *gin.Context) {
	manifest, err := s.Catalog.GetManifest(c.Request.Context())
	respondJSON(c, manifest, err)
}

// ImportCourse handles PUT /admin/courses/{id}.
func (s *Server) ImportCourse(c *gin.Context, id string) {
	language, courseName, ok := bindCourseID(c, id)
	if !ok {
		return
	}
	upload, ok := bindSeedUpload(c, language, "course", func(string) string { return seed.CoursePath(language, courseName) })
	if !ok {
		return
	}
	for _, file := range upload.form["lessons"] {
		upload.dataByPath[seed.LessonPath(language, courseName, strings.TrimSuffix(file.name, ".yaml"))] = file.data
	}
	course, err := seed.LoadCourse(upload, language, courseName)
	if err != nil {
		abortRequest(c, catalog.ErrInvalidContent.WithMessage(err.Error()))
		return
	}
	respondNoContent(c, s.Catalog.ImportCourse(c.Request.Context(), course, upload.mediaNames))
}

// ImportCollection handles PUT /admin/collections/{id}.
func (s *Server) ImportCollection(c *gin.Context, id string) {
	language, name, ok := bindCourseID(c, id)
	if !ok {
		return
	}
	collection, isKnown := seed.FindCollectionType(name)
	if !isKnown {
		abortRequest(c, apperror.NewInvalidField("id", "must be a collection id such as en-phrasebook or de-interview-questions"))
		return
	}
	upload, ok := bindSeedUpload(c, language, "files", func(fileName string) string { return collection.FilePath(language, fileName) })
	if !ok {
		return
	}
	course, err := seed.LoadCollection(upload, language, collection)
	if err != nil {
		abortRequest(c, catalog.ErrInvalidContent.WithMessage(err.Error()))
		return
	}
	respondNoContent(c, s.Catalog.ImportCourse(c.Request.Context(), course, upload.mediaNames))
}

// bindCourseID splits id. If ok is false, the request is aborted.
func bindCourseID(c *gin.Context, id string) (language, name string, ok bool) {
	language, name, _ = strings.Cut(id, "-")
	if ok = slices.Contains(seed.Languages, language); !ok {
		abortRequest(c, apperror.NewInvalidField("id", "must start with en- or de-"))
	}
	return language, name, ok
}

// RetireCourse handles DELETE /admin/courses/{id}.
func (s *Server) RetireCourse(c *gin.Context, id string) {
	respondNoContent(c, s.Catalog.RetireCourse(c.Request.Context(), id))
}

// ImportBank handles PUT /admin/banks/{id}.
func (s *Server) ImportBank(c *gin.Context, id string) {
	key, isKnown := seed.ParseBankID(id)
	if !isKnown {
		abortRequest(c, apperror.NewInvalidField("id", "must be a bank id such as en-placement, en-screening or de-a1-exam"))
		return
	}
	upload, ok := bindSeedUpload(c, key.Language, "bank", func(string) string { return key.Path() })
	if !ok {
		return
	}
	bank, err := seed.LoadBank(upload, key)
	if err != nil {
		abortRequest(c, catalog.ErrInvalidContent.WithMessage(err.Error()))
		return
	}
	respondNoContent(c, s.Catalog.ImportBank(c.Request.Context(), bank, upload.mediaNames))
}

// DeleteBank handles DELETE /admin/banks/{id}.
func (s *Server) DeleteBank(c *gin.Context, id string) {
	respondNoContent(c, s.Catalog.DeleteBank(c.Request.Context(), id))
}

// seedUpload presents an import request to the seed loader as a content directory.
type seedUpload struct {
	form       formFiles
	dataByPath map[string][]byte
	mediaNames catalog.MediaNames
}

// bindSeedUpload puts each file of field at the path for its name. If ok is false, the request is aborted.
func bindSeedUpload(c *gin.Context, language, field string, getPath func(fileName string) string) (upload seedUpload, ok bool) {
	if upload.form, ok = bindFormFiles(c, field, "mediaNames"); !ok {
		return upload, false
	}
	if err := json.Unmarshal(upload.form["mediaNames"][0].data, &upload.mediaNames); err != nil {
		abortRequest(c, apperror.NewInvalidField("mediaNames", "must be a JSON object of strings"))
		return upload, false
	}
	upload.dataByPath = map[string][]byte{}
	for _, file := range upload.form[field] {
		upload.dataByPath[getPath(file.name)] = file.data
	}
	for _, file := range upload.form["pronunciation"] {
		upload.dataByPath[seed.PronunciationPath(language)] = file.data
	}
	return upload, true
}

func (upload seedUpload) HasRecording(path string) bool {
	return upload.mediaNames[path] != ""
}

func (upload seedUpload) ReadFile(path string) ([]byte, error) {
	data, isUploaded := upload.dataByPath[path]
	if !isUploaded {
		return nil, fs.ErrNotExist
	}
	return data, nil
}
