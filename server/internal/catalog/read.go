package catalog

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"sync/atomic"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/seed"
)

// Lesson is a published lesson, ready to send.
type Lesson struct {
	Access access.Lesson
	Body   *Body

	// pack describes the stored pack, without a File. It is nil until the first OpenPack.
	pack atomic.Pointer[Pack]
}

// CourseList is the catalog of one study language, ready to send.
type CourseList struct {
	Version string
	Body    *Body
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

// GetCourseList returns the published courses of studyLang. revision is as in GetLesson.
func (s *Service) GetCourseList(ctx context.Context, revision int64, studyLang api.StudyLang) (*CourseList, error) {
	return getOrLoad(&s.getCache(revision).courseLists, string(studyLang), func() (*CourseList, error) {
		var courses []api.Course
		err := s.readSnapshot(ctx, func(tx *gorm.DB) (err error) {
			courses, err = listCourses(tx, studyLang)
			return err
		})
		if err != nil {
			return nil, fmt.Errorf("list courses of %s: %w", studyLang, err)
		}
		body := encodeJSON(map[string]any{"courses": courses})
		return &CourseList{Version: computeShortHash(body), Body: newBody(compressGzip(body))}, nil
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

func listCourses(tx *gorm.DB, studyLang api.StudyLang) ([]api.Course, error) {
	var rows []courseRow
	if err := tx.Order("sort_order, id").Find(&rows, "study_lang = ? AND NOT is_retired", studyLang).Error; err != nil {
		return nil, err
	}
	var bankIDs []string
	if err := tx.Model(&bankRow{}).Pluck("id", &bankIDs).Error; err != nil {
		return nil, err
	}
	lessonsByCourseID, err := listLessonSummaries(tx, studyLang)
	if err != nil {
		return nil, err
	}
	courses := make([]api.Course, len(rows))
	for index, row := range rows {
		examBankID := findExamBankID(row, bankIDs)
		courses[index] = api.Course{
			ID:            row.ID,
			StudyLang:     row.StudyLang,
			Kind:          row.Kind,
			Track:         row.Track,
			Position:      row.Position,
			Level:         row.Level,
			Title:         row.Title,
			TitleTr:       row.TitleTr,
			TitleEn:       row.TitleEn,
			DescriptionTr: row.DescriptionTr,
			DescriptionEn: row.DescriptionEn,
			ImageURL:      row.ImageURL,
			Order:         row.SortOrder,
			HasExam:       examBankID != nil && row.Level != nil,
			ExamBankID:    examBankID,
			Lessons:       lessonsByCourseID[row.ID],
		}
	}
	return courses, nil
}

func queryPublishedLessons(tx *gorm.DB) *gorm.DB {
	return tx.Table("lessons").Joins("JOIN courses ON courses.id = course_id").Where("NOT lessons.is_retired")
}

// findExamBankID returns nil for a course without an exam, or whose bank is not among bankIDs.
func findExamBankID(course courseRow, bankIDs []string) *string {
	key := seed.BankKey{Language: string(course.StudyLang), Kind: seed.BankExam}
	if course.Level != nil {
		key.Level = *course.Level
	}
	if course.Position != nil {
		key.Position = *course.Position
	}
	if !slices.Contains(bankIDs, key.ID()) {
		return nil
	}
	return new(key.ID())
}

func listLessonSummaries(tx *gorm.DB, studyLang api.StudyLang) (map[string][]api.LessonSummary, error) {
	var rows []struct {
		Header    api.LessonSummary `gorm:"serializer:json"`
		PackBytes int
	}
	err := queryPublishedLessons(tx).Select("header, pack_bytes").Where("study_lang = ?", studyLang).Order("lessons.sort_order").Scan(&rows).Error
	summariesByCourseID := map[string][]api.LessonSummary{}
	for _, row := range rows {
		summary := row.Header
		summary.PackBytes = &row.PackBytes
		summariesByCourseID[summary.CourseID] = append(summariesByCourseID[summary.CourseID], summary)
	}
	return summariesByCourseID, err
}
