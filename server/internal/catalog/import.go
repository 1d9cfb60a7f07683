package catalog

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"path"
	"reflect"
	"slices"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/seed"
)

// upsertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const upsertBatchSize = 1000

// ErrInvalidContent carries one "file:line: cause" line for each violation in its message.
var ErrInvalidContent = apperror.New(apperror.KindInvalid, "invalid_content", "the content is invalid")

// ImportCourse makes course the published version, in one transaction. It writes only the lessons
// that changed, and retires those that course no longer lists. The media must be in the store.
func (s *Service) ImportCourse(ctx context.Context, course *seed.Course, names MediaNames) error {
	if len(course.Lessons) == 0 {
		return ErrInvalidContent.WithMessage(course.File + ":1: lessons is empty")
	}
	if err := s.checkMedia(course.ListAssets(), names); err != nil {
		return err
	}
	source := convertCourse(course, names)
	return s.changeContent(ctx, func(tx *gorm.DB, revision int64) error {
		if err := upsertRows(tx, []courseRow{source.row}); err != nil {
			return err
		}
		lessonIDs := slices.Collect(maps.Keys(source.lessonHashes))
		changedLessons, err := findChangedLessons(tx, source, lessonIDs)
		if err != nil {
			return err
		}
		if err := s.writeLessons(tx, revision, changedLessons, source.lessonHashes); err != nil {
			return err
		}
		// The mark outlasts a move out of the free tier, for learners who play the lesson offline meanwhile.
		if err := tx.Model(&lessonRow{}).Where("course_id = ? AND free_tier AND NOT was_free_tier", course.ID()).Update("was_free_tier", true).Error; err != nil {
			return err
		}
		return tx.Model(&lessonRow{}).Where("course_id = ? AND id NOT IN ?", course.ID(), lessonIDs).Update("is_retired", true).Error
	})
}

// RetireCourse hides a course and its lessons. Importing it again restores them.
func (s *Service) RetireCourse(ctx context.Context, courseID string) error {
	return s.changeContent(ctx, func(tx *gorm.DB, _ int64) error {
		if err := requireAffectedRow(tx.Model(&courseRow{}).Where("id = ?", courseID).Update("is_retired", true)); err != nil {
			return err
		}
		return tx.Model(&lessonRow{}).Where("course_id = ?", courseID).Update("is_retired", true).Error
	})
}

func (s *Service) checkMedia(assets []seed.Asset, names MediaNames) error {
	var errs seed.ErrorList
	for _, asset := range assets {
		if !s.Media.Contains(names[asset.Path]) {
			errs = append(errs, seed.Error{File: asset.File, Line: asset.Line, Message: "no media file has been uploaded for " + asset.Path})
		}
	}
	if len(errs) > 0 {
		return ErrInvalidContent.WithMessage(errs.Error())
	}
	return nil
}

func findChangedLessons(tx *gorm.DB, source courseSource, lessonIDs []string) ([]api.Lesson, error) {
	var rows []lessonRow
	if err := tx.Select("id", "course_id", "source_hash", "is_retired").Find(&rows, "id IN ?", lessonIDs).Error; err != nil {
		return nil, fmt.Errorf("read lessons of %s: %w", source.row.ID, err)
	}
	isUnchanged := map[string]bool{}
	for _, row := range rows {
		// Course "life" with lesson "ocean-pay" and course "life-ocean" with lesson "pay" give one id.
		if row.CourseID != source.row.ID {
			return nil, ErrInvalidContent.WithMessage(fmt.Sprintf("lesson id %s already belongs to course %s", row.ID, row.CourseID))
		}
		isUnchanged[row.ID] = !row.IsRetired && row.SourceHash == source.lessonHashes[row.ID]
	}
	return slices.DeleteFunc(slices.Clone(source.lessons), func(lesson api.Lesson) bool { return isUnchanged[lesson.ID] }), nil
}

func (s *Service) writeLessons(tx *gorm.DB, revision int64, lessons []api.Lesson, sourceHashes map[string]string) error {
	storedItems, err := findItemsByID(tx, lessons)
	if err != nil {
		return err
	}
	var lessonRows []lessonRow
	var changedItems []itemRow
	var missingUploads []string
	for _, lesson := range lessons {
		items := make([]itemRow, len(lesson.Items))
		for index, source := range lesson.Items {
			// Starting from the stored row keeps the editor's uploads.
			item := storedItems[source.ID]
			item.Source, item.SortOrder, item.IsRetired = source, index, false
			item.deriveColumns()
			if !reflect.DeepEqual(item, storedItems[source.ID]) {
				item.Revision = revision
				changedItems = append(changedItems, item)
			}
			items[index] = item
			delete(storedItems, source.ID)
		}
		if messages := s.describeMissingUploads(items); len(messages) > 0 {
			missingUploads = append(missingUploads, messages...)
			continue
		}
		row, body := buildLessonRow(lesson, items, sourceHashes[lesson.ID])
		pack, err := s.buildPack(body)
		if err != nil {
			return fmt.Errorf("build pack of %s: %w", lesson.ID, err)
		}
		row.PackBytes = len(pack)
		lessonRows = append(lessonRows, row)
	}
	if len(missingUploads) > 0 {
		return ErrInvalidContent.WithMessage("MEDIA_DIRECTORY lacks uploaded files:\n" + strings.Join(missingUploads, "\n"))
	}
	for _, removedItem := range storedItems {
		removedItem.IsRetired = true
		changedItems = append(changedItems, removedItem)
	}
	if err := upsertRows(tx, lessonRows); err != nil {
		return err
	}
	return upsertRows(tx, changedItems)
}

// describeMissingUploads returns the item and the remedy for each upload in use that the store lacks.
func (s *Service) describeMissingUploads(items []itemRow) []string {
	const format = `%[1]s: the uploaded %[2]s is missing; run "content upload %[1]s FILE" or "content reset-media %[1]s %[2]s"`
	var messages []string
	for _, item := range items {
		if item.usesUploadedRecording() && !s.Media.Contains(path.Base(item.Recording.URL)) {
			messages = append(messages, fmt.Sprintf(format, item.ID, api.MediaKindAudio))
		}
		if item.PictureURL != nil && !s.Media.Contains(path.Base(*item.PictureURL)) {
			messages = append(messages, fmt.Sprintf(format, item.ID, api.MediaKindImage))
		}
	}
	return messages
}

func findItemsByID(tx *gorm.DB, lessons []api.Lesson) (map[string]itemRow, error) {
	lessonIDs := make([]string, len(lessons))
	for index, lesson := range lessons {
		lessonIDs[index] = lesson.ID
	}
	var rows []itemRow
	if err := tx.Find(&rows, "lesson_id IN ?", lessonIDs).Error; err != nil {
		return nil, fmt.Errorf("read stored items: %w", err)
	}
	itemsByID := map[string]itemRow{}
	for _, row := range rows {
		itemsByID[row.ID] = row
	}
	return itemsByID, nil
}

// deriveLessonFields sets the fields that follow from the lesson's final items.
func deriveLessonFields(lesson *api.Lesson) {
	lesson.Version, lesson.ImageURL = "", nil
	for _, item := range lesson.Items {
		lesson.ImageURL = cmp.Or(lesson.ImageURL, item.ImageURL)
	}
	lesson.Version = computeShortHash(encodeJSON(lesson))
}

// buildLessonRow serializes lesson as learners get it, with items in place of its own. The caller
// sets PackBytes from the pack of body.
func buildLessonRow(lesson api.Lesson, items []itemRow, sourceHash string) (row lessonRow, body []byte) {
	lesson.Items = make([]api.Item, len(items))
	for index, item := range items {
		lesson.Items[index] = item.toAPI()
	}
	deriveLessonFields(&lesson)
	body = encodeJSON(lesson)
	lesson.Items = nil
	return lessonRow{
		ID:         lesson.ID,
		CourseID:   lesson.CourseID,
		SortOrder:  lesson.Order,
		FreeTier:   lesson.FreeTier,
		StepCount:  lesson.StepCount,
		Header:     lesson,
		GzipBody:   compressGzip(body),
		SourceHash: sourceHash,
	}, body
}

func upsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, upsertBatchSize).Error
}

func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return result.Error
}
