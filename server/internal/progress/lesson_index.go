package progress

import (
	"fmt"
	"slices"
	"strings"

	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"gangway/api"
)

const lessonCacheSize = 2000

type lessonKey struct {
	contentRevision int64
	lessonID        string
}

type lessonCache = lru.Cache[lessonKey, *lessonOutline]

func newLessonCache() *lessonCache {
	cache, _ := lru.New[lessonKey, *lessonOutline](lessonCacheSize) // Fails only for a size below 1.
	return cache
}

// lessonIndex holds the outlines that one batch has loaded, by lesson id.
type lessonIndex struct {
	cache           *lessonCache
	contentRevision int64
	outlines        map[string]*lessonOutline
}

func newLessonIndex(cache *lessonCache, contentRevision int64) *lessonIndex {
	return &lessonIndex{cache: cache, contentRevision: contentRevision, outlines: map[string]*lessonOutline{}}
}

// loadLessons adds the outlines of lessonIDs, and ignores an id that names no lesson.
func (l *lessonIndex) loadLessons(tx *gorm.DB, lessonIDs []string) error {
	var missingIDs []string
	for _, lessonID := range slices.Compact(slices.Sorted(slices.Values(lessonIDs))) {
		if outline, isCached := l.cache.Get(lessonKey{l.contentRevision, lessonID}); isCached {
			l.outlines[lessonID] = outline
		} else if lessonID != "" {
			missingIDs = append(missingIDs, lessonID)
		}
	}
	if len(missingIDs) == 0 {
		return nil
	}

	var lessons []lesson
	err := tx.Select("id", "course_id", "was_free_tier", "is_retired", "step_count").
		Preload("Course").
		Preload("Items", func(items *gorm.DB) *gorm.DB { return items.Order("sort_order") }).
		Find(&lessons, "id IN ?", missingIDs).Error
	if err != nil {
		return fmt.Errorf("load %d lessons: %w", len(missingIDs), err)
	}
	for _, lesson := range lessons {
		l.outlines[lesson.ID] = newLessonOutline(lesson)
		l.cache.Add(lessonKey{l.contentRevision, lesson.ID}, l.outlines[lesson.ID])
	}
	return nil
}

// findLessonOfItem returns nil unless itemID names a word or a sentence.
func (l *lessonIndex) findLessonOfItem(itemID string) *lessonOutline {
	if outline := l.outlines[getLessonID(itemID)]; outline != nil {
		if _, hasItem := outline.contents[itemID]; hasItem {
			return outline
		}
	}
	return nil
}

// getContent returns an empty value for the id of a learner's own phrase.
func (l *lessonIndex) getContent(itemID string) api.ItemContent {
	if outline := l.findLessonOfItem(itemID); outline != nil {
		return outline.contents[itemID]
	}
	return api.ItemContent{}
}

// getLessonID returns "en-bar-wine" for "en-bar-wine.w1", and "" for the id of a learner's own phrase.
func getLessonID(itemID string) string {
	return itemID[:max(strings.LastIndex(itemID, "."), 0)]
}
