package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"
	"testing/fstest"
	"time"

	"gangway/api"
	"gangway/internal/app/apptest"
	"gangway/internal/seed/seedtest"
)

const examDuration = 40 * time.Minute

var a1ExamBody = apptest.JSON{"studyLang": "en", "level": "A1"}

// examCandidate is a free learner who has finished every lesson of English A1.
type examCandidate struct {
	*apptest.Client
	server *apptest.Server
}

func listA1LessonIDs(lessonCount int) (ids []string) {
	for number := 1; number <= lessonCount; number++ {
		ids = append(ids, fmt.Sprintf("en-a1-lesson-%d", number))
	}
	return ids
}

// newExamCandidate starts a server whose A1 course has only its three free lessons.
func newExamCandidate(t *testing.T, certificateName string) examCandidate {
	files := seedtest.NewSubsetFS("en/a1", "en/c2")
	shortenedCourse, _, _ := bytes.Cut(files["en/a1/course.yaml"].Data, []byte("  - lesson-4\n"))
	files["en/a1/course.yaml"] = &fstest.MapFile{Data: shortenedCourse}
	server := apptest.New(t)
	server.PublishContent(files)
	return addExamCandidate(server, signInEmail, certificateName)
}

// addExamCandidate leaves certificateName unset if it is empty.
func addExamCandidate(server *apptest.Server, email, certificateName string) examCandidate {
	client := server.SignIn(email)
	server.FinishLessons(client, listA1LessonIDs(3)...)
	if certificateName != "" {
		client.Patch("/me", apptest.JSON{"certificateName": certificateName}).RequireStatus(http.StatusOK)
	}
	return examCandidate{Client: client, server: server}
}

func (c examCandidate) startExam() api.ExamAttempt {
	return apptest.Decode[api.ExamAttempt](c.Post("/exams", a1ExamBody))
}

func (c examCandidate) saveAnswer(attempt api.ExamAttempt, questionIndex, optionIndex int) *apptest.Response {
	return c.Put(fmt.Sprintf("/exams/%s/answers/%d", attempt.ID, questionIndex), apptest.JSON{"optionIndex": optionIndex})
}

// startExamWithAnswers returns an open attempt whose first correctCount answers are saved and correct.
func (c examCandidate) startExamWithAnswers(correctCount int) api.ExamAttempt {
	attempt := c.startExam()
	for index, answer := range buildAnswers(*attempt.Questions, correctCount)[:correctCount] {
		c.saveAnswer(attempt, index, answer).RequireStatus(http.StatusNoContent)
	}
	return attempt
}

func (c examCandidate) takeExam(correctCount int) api.ExamAttempt {
	return apptest.Decode[api.ExamAttempt](submitExam(c.Client, c.startExam(), correctCount))
}

func (c examCandidate) getLevel() api.Level {
	return apptest.Decode[api.User](c.Get("/me")).CurrentLevel
}

func (c examCandidate) listCertificates() api.CertificateList {
	return apptest.Decode[api.CertificateList](c.Get("/certificates"))
}

func submitExam(client *apptest.Client, attempt api.ExamAttempt, correctCount int) *apptest.Response {
	return client.Post("/exams/"+attempt.ID+"/submit", apptest.JSON{"answers": buildAnswers(*attempt.Questions, correctCount)})
}
