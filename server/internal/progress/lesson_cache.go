package progress

import (
	"context"
	"fmt"
	"slices"

	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"gangway/api"
)

const lessonCacheSize = 2000

// lessonOutline is what applying an event needs to know of a lesson.
type lessonOutline struct {
	StudyLang   api.StudyLang `json:"study_lang"`
	FreeTier    bool          `json:"free_tier"`
	StepCount   int           `json:"step_count"`
	ExerciseIDs []string      `json:"exercise_ids"`
	CardItems   []*item       `json:"card_items"`
}

// filterExerciseIDs returns the distinct ids that name one of the lesson's exercises, in order.
func (l *lessonOutline) filterExerciseIDs(itemIDs *[]string) []string {
	result := []string{}
	if itemIDs == nil {
		return result
	}
	for _, itemID := range *itemIDs {
		if slices.Contains(l.ExerciseIDs, itemID) && !slices.Contains(result, itemID) {
			result = append(result, itemID)
		}
	}
	return result
}

type lessonKey struct {
	contentRevision int64
	lessonID        string
}

type lessonCache struct {
	db       *gorm.DB
	outlines *lru.Cache[lessonKey, *lessonOutline]
}

func newLessonCache(db *gorm.DB) *lessonCache {
	outlines, _ := lru.New[lessonKey, *lessonOutline](lessonCacheSize) // Fails only for a size below 1.
	return &lessonCache{db: db, outlines: outlines}
}

// getLessons returns the lessons that events refer to, by id. An unknown id maps to nil.
func (c *lessonCache) getLessons(ctx context.Context, contentRevision int64, events []api.SyncEvent) (map[string]*lessonOutline, error) {
	lessons := map[string]*lessonOutline{}
	var missingIDs []string
	for _, event := range events {
		if event.LessonID == nil {
			continue
		}
		lesson, isCached := c.outlines.Get(lessonKey{contentRevision, *event.LessonID})
		lessons[*event.LessonID] = lesson
		if !isCached {
			missingIDs = append(missingIDs, *event.LessonID)
		}
	}
	if len(missingIDs) == 0 {
		return lessons, nil
	}

	var loaded map[string]*lessonOutline
	if err := queryJSON(c.db.WithContext(ctx), &loaded, loadLessonsQuery, missingIDs); err != nil {
		return nil, fmt.Errorf("load lesson outlines: %w", err)
	}
	for lessonID, lesson := range loaded {
		lessons[lessonID] = lesson
		c.outlines.Add(lessonKey{contentRevision, lessonID}, lesson)
	}
	return lessons, nil
}
