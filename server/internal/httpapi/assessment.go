package httpapi

import (
	"github.com/gin-gonic/gin"

	"gangway/api"
)

// StartPlacement handles POST /placements.
func (s *Server) StartPlacement(c *gin.Context) {
	if body, ok := bindJSON[api.StudyLangBody](c); ok {
		placement, err := s.Assessments.StartPlacement(c.Request.Context(), getUser(c).ID, body.StudyLang)
		respondJSON(c, placement, err)
	}
}

// SubmitPlacement handles POST /placements/{id}/submit.
func (s *Server) SubmitPlacement(c *gin.Context, id string) {
	if body, ok := bindJSON[api.AnswersBody](c); ok {
		result, err := s.Assessments.SubmitPlacement(c.Request.Context(), getUser(c).ID, id, body.Answers)
		respondJSON(c, result, err)
	}
}

// ListExams handles GET /exams.
func (s *Server) ListExams(c *gin.Context, params api.ListExamsParams) {
	attempts, err := s.Assessments.ListExams(c.Request.Context(), getUser(c), params.StudyLang)
	respondJSON(c, gin.H{"attempts": attempts}, err)
}

// StartExam handles POST /exams.
func (s *Server) StartExam(c *gin.Context) {
	if body, ok := bindJSON[api.ExamStart](c); ok {
		attempt, err := s.Assessments.StartExam(c.Request.Context(), getUser(c), body)
		respondJSON(c, attempt, err)
	}
}

// StartScreening handles POST /screenings.
func (s *Server) StartScreening(c *gin.Context) {
	if body, ok := bindJSON[api.StudyLangBody](c); ok {
		attempt, err := s.Assessments.StartScreening(c.Request.Context(), getUser(c), body.StudyLang)
		respondJSON(c, attempt, err)
	}
}

// GetExam handles GET /exams/{id}.
func (s *Server) GetExam(c *gin.Context, id string) {
	attempt, err := s.Assessments.GetExam(c.Request.Context(), getUser(c), id)
	respondJSON(c, attempt, err)
}

// UpdateExam handles PATCH /exams/{id}.
func (s *Server) UpdateExam(c *gin.Context, id string) {
	if body, ok := bindJSON[api.ExamUpdate](c); ok {
		attempt, err := s.Assessments.UpdateExam(c.Request.Context(), getUser(c).ID, id, body)
		respondJSON(c, attempt, err)
	}
}

// SaveExamAnswer handles PUT /exams/{id}/answers/{questionIndex}.
func (s *Server) SaveExamAnswer(c *gin.Context, id string, questionIndex int) {
	if body, ok := bindJSON[api.SaveExamAnswerJSONBody](c); ok {
		answer := api.ExamAnswer{QuestionIndex: questionIndex, OptionIndex: body.OptionIndex}
		respondNoContent(c, s.Assessments.SaveAnswer(c.Request.Context(), getUser(c).ID, id, answer))
	}
}

// SubmitExam handles POST /exams/{id}/submit.
func (s *Server) SubmitExam(c *gin.Context, id string) {
	if body, ok := bindJSON[api.AnswersBody](c); ok {
		attempt, err := s.Assessments.SubmitExam(c.Request.Context(), getUser(c).ID, id, body.Answers)
		respondJSON(c, attempt, err)
	}
}
