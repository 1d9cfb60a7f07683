package catalog

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/seed"
)

// CourseList is the catalog of one study language, ready to send.
type CourseList struct {
	Version string
	Body    *Body
}

// GetCourseList returns the published courses of studyLang. revision is as in GetLesson.
func (s *Service) GetCourseList(ctx context.Context, revision int64, studyLang api.StudyLang, isOutline bool) (*CourseList, error) {
	return getOrLoad(&s.getCache(revision).courseLists, fmt.Sprint(studyLang, isOutline), func() (*CourseList, error) {
		var courses []api.Course
		err := s.readSnapshot(ctx, func(tx *gorm.DB) (err error) {
			courses, err = listCourses(tx, studyLang)
			return err
		})
		if err != nil {
			return nil, fmt.Errorf("list courses of %s: %w", studyLang, err)
		}
		if isOutline {
			removePaidLessonDetails(courses)
		}
		body := encodeJSON(map[string]any{"courses": courses})
		return &CourseList{Version: computeShortHash(body), Body: newBody(compressGzip(body))}, nil
	})
}

func removePaidLessonDetails(courses []api.Course) {
	for _, course := range courses {
		for index := range course.Lessons {
			if lesson := &course.Lessons[index]; !lesson.FreeTier {
				lesson.ObjectiveTr, lesson.ObjectiveEn, lesson.ImageURL = "", "", nil
			}
		}
	}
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
