package apptest

import (
	"bytes"
	"fmt"
	"net/http"
	"slices"
	"testing"
	"testing/fstest"

	"gangway/api"
	"gangway/internal/seed/seedtest"
)

// CandidateEmail is the address of the learner of NewExamCandidate.
const CandidateEmail = "candidate@example.com"

// Request bodies that name an exam.
var (
	A1Exam         = JSON{"studyLang": "en", "level": "A1"}
	RestaurantExam = JSON{"studyLang": "en", "position": "restaurant"}
)

// ExamCandidate is a learner with the calls of a timed test.
type ExamCandidate struct {
	*Client
	Server *Server
}

// NewExamCandidate starts a server whose English A1 and restaurant courses have only their three
// free lessons, and calls AddExamCandidate.
func NewExamCandidate(t testing.TB, certificateName string) ExamCandidate {
	t.Helper()
	files := seedtest.NewSubsetFS("en/a1", "en/c2", "en/restaurant", "en/placement")
	for _, path := range []string{"en/a1/course.yaml", "en/restaurant/course.yaml"} {
		shortenedCourse, _, _ := bytes.Cut(files[path].Data, []byte("  - lesson-4\n"))
		files[path] = &fstest.MapFile{Data: shortenedCourse}
	}
	server := New(t)
	server.PublishContent(files)
	return server.AddExamCandidate(CandidateEmail, certificateName)
}

// AddExamCandidate returns a free restaurant learner who has finished both courses of
// NewExamCandidate. An empty certificateName stays unset.
func (s *Server) AddExamCandidate(email, certificateName string) ExamCandidate {
	s.t.Helper()
	client := s.SignIn(email)
	settings := JSON{"position": "restaurant"}
	if certificateName != "" {
		settings["certificateName"] = certificateName
	}
	client.Patch("/me", settings).RequireStatus(http.StatusOK)
	s.FinishLessons(client, slices.Concat(ListLessonIDs("en-a1", 3), ListLessonIDs("en-restaurant", 3))...)
	return ExamCandidate{Client: client, Server: s}
}

// ListLessonIDs returns the ids of the first lessonCount lessons of a fixture course.
func ListLessonIDs(courseID string, lessonCount int) (ids []string) {
	for index := range lessonCount {
		ids = append(ids, fmt.Sprintf("%s-lesson-%d", courseID, index+1))
	}
	return ids
}

// BuildAnswers answers the first correctCount fixture questions correctly and the others wrongly.
func BuildAnswers(questions []api.Question, correctCount int) []int {
	answers := make([]int, len(questions))
	for index, question := range questions {
		answers[index] = slices.Index(question.Options, seedtest.CorrectOption)
		if index >= correctCount {
			answers[index] = (answers[index] + 1) % len(question.Options)
		}
	}
	return answers
}

// StartExam sends exam to POST /exams.
func (c ExamCandidate) StartExam(exam JSON) api.ExamAttempt {
	c.t.Helper()
	return Decode[api.ExamAttempt](c.Post("/exams", exam))
}

// SaveAnswer sends one answer.
func (c ExamCandidate) SaveAnswer(attempt api.ExamAttempt, questionIndex, optionIndex int) *Response {
	c.t.Helper()
	return c.Put(fmt.Sprintf("/exams/%s/answers/%d", attempt.ID, questionIndex), JSON{"optionIndex": optionIndex})
}

// StartExamWithAnswers returns an open A1 attempt whose first correctCount answers are saved and correct.
func (c ExamCandidate) StartExamWithAnswers(correctCount int) api.ExamAttempt {
	c.t.Helper()
	attempt := c.StartExam(A1Exam)
	for index, answer := range BuildAnswers(*attempt.Questions, correctCount)[:correctCount] {
		c.SaveAnswer(attempt, index, answer).RequireStatus(http.StatusNoContent)
	}
	return attempt
}

// SubmitExam answers every question of attempt, the first correctCount correctly.
func (c ExamCandidate) SubmitExam(attempt api.ExamAttempt, correctCount int) *Response {
	c.t.Helper()
	return c.Post("/exams/"+attempt.ID+"/submit", JSON{"answers": BuildAnswers(*attempt.Questions, correctCount)})
}

// TakeExam starts and submits exam, and returns the result.
func (c ExamCandidate) TakeExam(exam JSON, correctCount int) api.ExamAttempt {
	c.t.Helper()
	return Decode[api.ExamAttempt](c.SubmitExam(c.StartExam(exam), correctCount))
}

// GetLevel returns the learner's current level.
func (c ExamCandidate) GetLevel() api.Level {
	c.t.Helper()
	return Decode[api.User](c.Get("/me")).CurrentLevel
}

// ListCertificates returns the learner's level and position certificates.
func (c ExamCandidate) ListCertificates() api.CertificateList {
	c.t.Helper()
	return Decode[api.CertificateList](c.Get("/certificates?includePositions=true"))
}
