package catalog

import (
	"context"
	"database/sql"
	"fmt"
	"sync/atomic"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/access"
)

// Lesson is a published lesson, ready to send.
type Lesson struct {
	Access access.Lesson
	Body   *Body

	// pack describes the stored pack, without a File. It is nil until the first OpenPack.
	pack atomic.Pointer[Pack]
}

// GetLesson returns apperror.ErrNotFound for an unknown or retired lesson. revision is the content
// revision that the caller has just read.
func (s *Service) GetLesson(ctx context.Context, revision int64, lessonID string) (*Lesson, error) {
	return getOrLoad(&s.getCache(revision).lessons, lessonID, func() (*Lesson, error) {
		var row struct {
			access.Lesson
			GzipBody []byte
		}
		err := requireAffectedRow(queryPublishedLessons(s.db.WithContext(ctx)).
			Select("gzip_body, free_tier, study_lang, kind AS course_kind, track, position, level").
			Where("lessons.id = ?", lessonID).Scan(&row))
		if err != nil {
			return nil, fmt.Errorf("read lesson: %w", err)
		}
		return &Lesson{Access: row.Lesson, Body: newBody(row.GzipBody)}, nil
	})
}

// GetManifest returns the source hashes of everything published.
func (s *Service) GetManifest(ctx context.Context) (api.ContentManifest, error) {
	var courses []courseRow
	var lessons []lessonRow
	var banks []bankRow
	err := s.readSnapshot(ctx, func(tx *gorm.DB) error {
		if err := tx.Find(&courses, "NOT is_retired").Error; err != nil {
			return err
		}
		if err := tx.Select("id", "course_id", "source_hash").Order("sort_order").Find(&lessons, "NOT is_retired").Error; err != nil {
			return err
		}
		return tx.Select("id", "source_hash").Find(&banks).Error
	})
	if err != nil {
		return api.ContentManifest{}, fmt.Errorf("read content manifest: %w", err)
	}
	manifest := api.ContentManifest{Courses: map[string]api.CourseManifest{}, Banks: map[string]string{}}
	for _, course := range courses {
		manifest.Courses[course.ID] = api.CourseManifest{SourceHash: course.SourceHash, Lessons: map[string]string{}, LessonOrder: []string{}}
	}
	for _, lesson := range lessons {
		course := manifest.Courses[lesson.CourseID]
		course.Lessons[lesson.ID] = lesson.SourceHash
		course.LessonOrder = append(course.LessonOrder, lesson.ID)
		manifest.Courses[lesson.CourseID] = course
	}
	for _, bank := range banks {
		manifest.Banks[bank.ID] = bank.SourceHash
	}
	return manifest, nil
}

// readSnapshot keeps an import that commits between two queries of read out of both.
func (s *Service) readSnapshot(ctx context.Context, read func(tx *gorm.DB) error) error {
	return s.db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

func queryPublishedLessons(tx *gorm.DB) *gorm.DB {
	return tx.Table("lessons").Joins("JOIN courses ON courses.id = course_id").Where("NOT lessons.is_retired")
}
