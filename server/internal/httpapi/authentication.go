package httpapi

import (
	"context"
	"crypto/subtle"
	"fmt"
	"strings"

	"github.com/gin-gonic/gin"

	"gangway/internal/account"
	"gangway/internal/apperror"
)

const sessionKey = "session"

// authenticate checks the request against one of the security schemes of openapi.yaml.
func (s *Server) authenticate(c *gin.Context, securityScheme string) error {
	token := getBearerToken(c)
	switch securityScheme {
	case "":
		return nil
	case "admin":
		if token == "" || subtle.ConstantTimeCompare([]byte(token), []byte(s.Config.AdminToken)) != 1 {
			return apperror.ErrUnauthorized
		}
		return nil
	case "session":
		session, err := s.loadSession(c.Request.Context(), token)
		if err != nil {
			return err
		}
		c.Set(sessionKey, session)
		return nil
	default:
		return fmt.Errorf("unknown security scheme %q", securityScheme)
	}
}

// loadSession first scores the user's overdue exams, so that the level and the certificates in a
// response never depend on the background job.
func (s *Server) loadSession(ctx context.Context, token string) (*account.Session, error) {
	ctx, cancel := context.WithTimeout(ctx, defaultTimeout)
	defer cancel()
	session, err := s.Accounts.Authenticate(ctx, token)
	if err != nil || session.ExamDeadlineAt == nil || session.ExamDeadlineAt.After(s.Clock.Now()) {
		return session, err
	}
	if err := s.Assessments.CloseExpiredAttemptsOfUser(ctx, session.User.ID); err != nil {
		return nil, err
	}
	return s.Accounts.Authenticate(ctx, token)
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getSession(c *gin.Context) *account.Session {
	return c.MustGet(sessionKey).(*account.Session)
}

func getUser(c *gin.Context) *account.User {
	return getSession(c).User
}
