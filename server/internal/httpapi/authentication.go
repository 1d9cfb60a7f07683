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
		ctx, cancel := context.WithTimeout(c.Request.Context(), defaultTimeout)
		defer cancel()
		session, err := s.Accounts.Authenticate(ctx, token)
		if err != nil {
			return err
		}
		c.Set(sessionKey, session)
		return nil
	default:
		return fmt.Errorf("unknown security scheme %q", securityScheme)
	}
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
