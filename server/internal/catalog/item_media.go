package catalog

import (
	"context"
	"errors"
	"fmt"
	"path"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/media"
	"gangway/internal/seed"
)

// An upload joins its lesson's pack, which learners download on a slow connection.
const (
	maxRecordingBytesPerSecond = 128_000 / 8
	maxPictureBytes            = 100_000
)

// SetItemMedia gives an item an editor's recording or picture in place of the seed's file.
func (s *Service) SetItemMedia(ctx context.Context, itemID string, kind api.MediaKind, file media.File) (api.Item, error) {
	if file.Kind() != string(kind) {
		return api.Item{}, media.ErrUnsupportedType.WithMessage(fmt.Sprintf("the file's content is %s; expected %s", media.GetContentType(file.Name), kind))
	}
	return s.updateItem(ctx, itemID, func(item *itemRow) error {
		url := media.URLPrefix + file.Name
		var maxBytes int
		var remedy string
		switch {
		case kind == api.MediaKindAudio && item.Source.AudioURL != nil:
			item.Recording = &recording{URL: url, Text: GetAudioText(item.Source)}
			maxBytes = int(seed.GetMaxRecordingDuration(item.Recording.Text).Seconds() * maxRecordingBytesPerSecond)
			remedy = `encode it as MP3 at 128 kbit/s or less, or convert it with "content import-recordings"`
		case kind == api.MediaKindImage && item.Type == api.ItemTypeWord:
			item.PictureURL = &url
			maxBytes, remedy = maxPictureBytes, "scale it to 384 pixels and save it as WebP"
		default:
			return apperror.NewInvalidField("id", fmt.Sprintf("this %s item has no %s", item.Type, kind))
		}
		if len(file.Data) > maxBytes {
			return apperror.ErrTooLarge.WithMessage(fmt.Sprintf("the file has %d bytes; the limit for this item is %d, so %s", len(file.Data), maxBytes, remedy))
		}
		return s.Media.Save(file)
	})
}

// ResetItemMedia returns an item to the seed's audio or picture.
func (s *Service) ResetItemMedia(ctx context.Context, itemID string, kind api.MediaKind) (api.Item, error) {
	return s.updateItem(ctx, itemID, func(item *itemRow) error {
		if kind == api.MediaKindAudio {
			item.Recording = nil
		} else {
			item.PictureURL = nil
		}
		return nil
	})
}

func (s *Service) updateItem(ctx context.Context, itemID string, update func(*itemRow) error) (api.Item, error) {
	var item itemRow
	err := s.changeContent(ctx, func(tx *gorm.DB, revision int64) error {
		if err := requireAffectedRow(tx.Find(&item, "id = ? AND NOT is_retired", itemID)); err != nil {
			return err
		}
		if err := update(&item); err != nil {
			return err
		}
		item.Revision = revision
		item.deriveColumns()
		if err := tx.Save(&item).Error; err != nil {
			return err
		}
		return s.rebuildLesson(tx, item.LessonID)
	})
	return item.toAPI(), err
}

func (s *Service) rebuildLesson(tx *gorm.DB, lessonID string) error {
	var stored lessonRow
	if err := requireAffectedRow(tx.Find(&stored, "id = ? AND NOT is_retired", lessonID)); err != nil {
		return err
	}
	var items []itemRow
	if err := tx.Order("sort_order").Find(&items, "lesson_id = ? AND NOT is_retired", lessonID).Error; err != nil {
		return err
	}
	row, body := buildLessonRow(stored.Header, items, stored.SourceHash)
	switch pack, err := s.buildPack(body); {
	case errors.Is(err, apperror.ErrNotFound):
		// Another missing file must not block this item's repair. The last repair updates the size.
		row.PackBytes = stored.PackBytes
	case err != nil:
		return fmt.Errorf("build pack of %s: %w", lessonID, err)
	default:
		row.PackBytes = len(pack)
	}
	return tx.Save(&row).Error
}

// ListItemAudio returns the published items that have audio and match filter, in teaching order.
func (s *Service) ListItemAudio(ctx context.Context, filter api.ListItemAudioParams) ([]api.ItemAudio, error) {
	query := s.db.WithContext(ctx).
		Joins("JOIN lessons ON lessons.id = lesson_id JOIN courses ON courses.id = course_id").
		Where("audio_url IS NOT NULL AND NOT items.is_retired AND NOT lessons.is_retired").
		Order("study_lang, courses.sort_order, courses.id, lessons.sort_order, items.sort_order")
	if filter.CourseID != nil {
		query = query.Where("course_id = ?", *filter.CourseID)
	}
	var items []itemRow
	if err := query.Find(&items).Error; err != nil {
		return nil, fmt.Errorf("list items with audio: %w", err)
	}
	if filter.CourseID != nil && len(items) == 0 {
		return nil, apperror.ErrNotFound.WithMessage("courseId: no published course has this id")
	}
	entries := []api.ItemAudio{}
	for _, item := range items {
		if status := s.getAudioStatus(item); filter.Status == nil || *filter.Status == status {
			entries = append(entries, api.ItemAudio{ItemID: item.ID, Text: GetAudioText(item.Source), AudioURL: *item.AudioURL, Status: status})
		}
	}
	return entries, nil
}

func (s *Service) getAudioStatus(item itemRow) api.AudioStatus {
	switch {
	case !s.Media.Contains(path.Base(*item.AudioURL)):
		return api.AudioStatusMissing
	case item.IsRecording:
		return api.AudioStatusRecorded
	default:
		return api.AudioStatusRendered
	}
}
