package httpapi

import (
	"cloud.google.com/go/civil"
	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/account"
)

// StartEmailSignIn handles POST /auth/email/start.
func (s *Server) StartEmailSignIn(c *gin.Context) {
	body, ok := bindJSON[api.StartEmailSignInJSONBody](c)
	if !ok {
		return
	}
	explainLang := account.DefaultExplainLang
	if body.ExplainLang != nil {
		explainLang = *body.ExplainLang
	}
	respondNoContent(c, s.Accounts.StartEmailSignIn(c.Request.Context(), body.Email, c.ClientIP(), explainLang))
}

// VerifyEmailSignIn handles POST /auth/email/verify.
func (s *Server) VerifyEmailSignIn(c *gin.Context) {
	body, ok := bindJSON[api.VerifyEmailSignInJSONBody](c)
	if !ok {
		return
	}
	session, err := s.Accounts.VerifyEmailSignIn(c.Request.Context(), body.Email, body.Code, c.ClientIP())
	respondJSON(c, session, err)
}

// SignInSocially handles POST /auth/social.
func (s *Server) SignInSocially(c *gin.Context) {
	body, ok := bindJSON[api.SignInSociallyJSONBody](c)
	if !ok {
		return
	}
	session, err := s.Accounts.SignInSocially(c.Request.Context(), body.IDToken)
	respondJSON(c, session, err)
}

// DeleteSession handles DELETE /auth/session.
func (s *Server) DeleteSession(c *gin.Context) {
	respondNoContent(c, s.Accounts.DeleteSession(c.Request.Context(), getSession(c)))
}

// GetMe handles GET /me.
func (s *Server) GetMe(c *gin.Context) {
	s.respondWithUser(c, getUser(c))
}

// UpdateMe handles PATCH /me.
func (s *Server) UpdateMe(c *gin.Context) {
	settings, ok := bindJSON[api.UserSettings](c)
	if !ok {
		return
	}
	user, err := s.Progress.UpdateSettings(c.Request.Context(), getSession(c), settings)
	if err != nil {
		abortRequest(c, err)
		return
	}
	s.respondWithUser(c, user)
}

// DeleteMe handles DELETE /me.
func (s *Server) DeleteMe(c *gin.Context) {
	respondNoContent(c, s.Accounts.DeleteUser(c.Request.Context(), getUser(c).ID))
}

// respondWithUser counts the streak to the UTC date, since only /sync carries the device's date.
func (s *Server) respondWithUser(c *gin.Context, user *account.User) {
	respondJSON(c, user.ToAPI(civil.DateOf(s.Clock.Now())), nil)
}
