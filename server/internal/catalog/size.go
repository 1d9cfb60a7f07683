package catalog

import (
	"crypto/sha256"
	"fmt"
	"path"

	"gangway/internal/seed"
)

// maxLessonBytes keeps a compressed lesson within the first round trip of a satellite connection.
const maxLessonBytes = 5000

// CheckLessonSizes reports each lesson whose response body would exceed maxLessonBytes.
func CheckLessonSizes(content *seed.Content) seed.ErrorList {
	var errs seed.ErrorList
	for _, course := range content.Courses {
		// The app fetches a collection in the background, so nobody waits for it.
		if course.IsCollection() {
			continue
		}
		for index, lesson := range convertCourse(course, newPlaceholderMediaNames(course)).lessons {
			deriveLessonFields(&lesson)
			body := encodeJSON(lesson)
			// Apps get Brotli. Its size is below that of gzip, which is much faster to compute.
			if len(compressGzip(body)) <= maxLessonBytes {
				continue
			}
			if size := len(compressBrotli(body)); size > maxLessonBytes {
				message := fmt.Sprintf("the lesson compresses to %d bytes; the limit is %d, so shorten its notes or explanations", size, maxLessonBytes)
				errs = append(errs, seed.Error{File: course.Lessons[index].File, Line: 1, Message: message})
			}
		}
	}
	return errs
}

// newPlaceholderMediaNames returns names that compress like real ones, since a draft has no media yet.
func newPlaceholderMediaNames(course *seed.Course) MediaNames {
	names := MediaNames{}
	for _, lesson := range course.Lessons {
		for _, asset := range lesson.ListAssets() {
			names[asset.Path] = fmt.Sprintf("%x%s", sha256.Sum256([]byte(asset.Path)), path.Ext(asset.Path))
		}
	}
	return names
}
