package httpapi

import (
	"bufio"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/access"
	"gangway/internal/catalog"
)

// packBufferBytes holds a typical pack, which then takes one read and one write instead of one per 32 kB.
const packBufferBytes = 256 << 10

var packReaders = sync.Pool{New: func() any { return bufio.NewReaderSize(nil, packBufferBytes) }}

// ListCourses handles GET /courses.
func (s *Server) ListCourses(c *gin.Context, params api.ListCoursesParams) {
	isOutline := params.IsOutline != nil && *params.IsOutline
	list, err := s.Catalog.GetCourseList(c.Request.Context(), getSession(c).ContentRevision, params.StudyLang, isOutline)
	if err != nil {
		abortRequest(c, err)
		return
	}
	// The tag is weak because it covers the compressed and the plain body.
	c.Header("ETag", `W/"`+list.Version+`"`)
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, list.Version) {
		c.Status(http.StatusNotModified)
		return
	}
	respondPrecompressed(c, list.Body)
}

// GetLesson handles GET /lessons/{id}.
func (s *Server) GetLesson(c *gin.Context, id string) {
	if lesson, ok := s.openLesson(c, id); ok {
		respondPrecompressed(c, lesson.Body)
	}
}

// GetLessonPack handles GET /lessons/{id}/pack.
func (s *Server) GetLessonPack(c *gin.Context, id string) {
	lesson, ok := s.openLesson(c, id)
	if !ok {
		return
	}
	pack, err := s.Catalog.OpenPack(lesson)
	if err != nil {
		abortRequest(c, err)
		return
	}
	defer pack.File.Close()
	c.Header("X-Content-SHA256", pack.Digest)
	reader := packReaders.Get().(*bufio.Reader)
	defer packReaders.Put(reader)
	reader.Reset(io.LimitReader(pack.File, pack.ByteCount)) // Hides File.WriteTo, which would bypass the buffer.
	c.DataFromReader(http.StatusOK, pack.ByteCount, "application/zip", reader, nil)
}

// openLesson applies the access rule. If ok is false, the request is aborted.
func (s *Server) openLesson(c *gin.Context, id string) (lesson *catalog.Lesson, ok bool) {
	lesson, err := s.Catalog.GetLesson(c.Request.Context(), getSession(c).ContentRevision, id)
	if err == nil {
		err = s.checkLessonAccess(c, id, lesson.Access)
	}
	if err != nil {
		abortRequest(c, err)
	}
	return lesson, err == nil
}

// checkLessonAccess reads the learner's progress only if the lesson is locked without it.
func (s *Server) checkLessonAccess(c *gin.Context, id string, lesson access.Lesson) (err error) {
	user, now := getUser(c), s.Clock.Now()
	if lesson.FreeTier && !user.CanOpenLesson(lesson, now) {
		if lesson.IsFinished, err = s.Progress.IsLessonFinished(c.Request.Context(), user.ID, id); err != nil {
			return err
		}
	}
	if !user.CanOpenLesson(lesson, now) {
		return access.ErrPlanRequired
	}
	return nil
}
