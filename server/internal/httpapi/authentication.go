package httpapi

import (
	"crypto/subtle"
	"fmt"
	"strings"

	"github.com/gin-gonic/gin"

	"gangway/internal/account"
	"gangway/internal/apperror"
)

const sessionKey = "session"

// checkCaller applies the operation's rate limit and security scheme without a database query. It
// returns a token only for the scheme "session".
func (s *Server) checkCaller(c *gin.Context, operation operation) (*account.Token, error) {
	if operation.isSignIn() {
		s.reportUnresolvedClient(c)
		return nil, s.SignInLimiter.Take(c.ClientIP(), 1)
	}
	bearerToken := getBearerToken(c)
	switch operation.securityScheme {
	case "":
		return nil, nil
	case "admin":
		if bearerToken == "" || subtle.ConstantTimeCompare([]byte(bearerToken), []byte(s.Config.AdminToken)) != 1 {
			return nil, apperror.ErrUnauthorized
		}
		return nil, nil
	case "session":
		token, err := s.Accounts.ParseToken(bearerToken)
		return &token, err
	default:
		return nil, fmt.Errorf("unknown security scheme %q", operation.securityScheme)
	}
}

// loadSession stores the session of token in c. It first scores the user's overdue exams, so that
// the level and the certificates in a response never depend on the background job.
func (s *Server) loadSession(c *gin.Context, token account.Token) error {
	ctx := c.Request.Context()
	session, err := s.Accounts.LoadSession(ctx, token)
	if err != nil {
		return err
	}
	if session.ExamDeadlineAt != nil && !session.ExamDeadlineAt.After(s.Clock.Now()) {
		if err := s.Assessments.CloseExpiredAttemptsOfUser(ctx, session.User.ID); err != nil {
			return err
		}
		if session, err = s.Accounts.LoadSession(ctx, token); err != nil {
			return err
		}
	}
	c.Set(sessionKey, session)
	return nil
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
