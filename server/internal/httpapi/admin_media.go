package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/media"
)

// UploadMedia handles POST /admin/media.
func (s *Server) UploadMedia(c *gin.Context) {
	files, ok := bindMediaFiles(c, "files")
	if !ok {
		return
	}
	var uploaded api.MediaNameList
	for _, file := range files {
		uploaded.Names = append(uploaded.Names, file.Name)
	}
	respondJSON(c, uploaded, s.Catalog.Media.Save(files...))
}

// ListMissingMedia handles POST /admin/media/missing.
func (s *Server) ListMissingMedia(c *gin.Context) {
	if body, ok := bindJSON[api.MediaNameList](c); ok {
		names, err := s.Catalog.Media.ListMissing(body.Names)
		respondJSON(c, api.MediaNameList{Names: names}, err)
	}
}

// SetItemMedia handles PUT /admin/items/{id}/{mediaKind}.
func (s *Server) SetItemMedia(c *gin.Context, id string, kind api.MediaKind) {
	if files, ok := bindMediaFiles(c, "file"); ok {
		item, err := s.Catalog.SetItemMedia(c.Request.Context(), id, kind, files[0])
		respondJSON(c, item, err)
	}
}

// ResetItemMedia handles DELETE /admin/items/{id}/{mediaKind}.
func (s *Server) ResetItemMedia(c *gin.Context, id string, kind api.MediaKind) {
	item, err := s.Catalog.ResetItemMedia(c.Request.Context(), id, kind)
	respondJSON(c, item, err)
}

// ListItemAudio handles GET /admin/audio.
func (s *Server) ListItemAudio(c *gin.Context, params api.ListItemAudioParams) {
	items, err := s.Catalog.ListItemAudio(c.Request.Context(), params)
	respondJSON(c, api.ItemAudioList{Items: items}, err)
}

// bindMediaFiles reads at least one media file from field. If ok is false, the request is aborted.
func bindMediaFiles(c *gin.Context, field string) (files []media.File, ok bool) {
	form, ok := bindFormFiles(c, field)
	if !ok {
		return nil, false
	}
	for _, upload := range form[field] {
		file, err := media.NewFile(upload.data)
		if err != nil {
			abortRequest(c, classifyError(err).WithMessage(upload.name+": "+err.Error()))
			return nil, false
		}
		files = append(files, file)
	}
	return files, true
}
