package httpapi

import (
	"cloud.google.com/go/civil"
	"github.com/gin-gonic/gin"

	"gangway/api"
	"gangway/internal/account"
)

// StartEmailSignIn implements POST /auth/email/start.
func (s *Server) StartEmailSignIn(c *gin.Context) {
	body, ok := bindJSON[api.StartEmailSignInJSONBody](c)
	if !ok || !s.allowSignIn(c) {
		return
	}
	explainLang := account.DefaultExplainLang
	if body.ExplainLang != nil {
		explainLang = *body.ExplainLang
	}
	respondNoContent(c, s.Accounts.StartEmailSignIn(c.Request.Context(), body.Email, explainLang))
}

// VerifyEmailSignIn implements POST /auth/email/verify.
func (s *Server) VerifyEmailSignIn(c *gin.Context) {
	body, ok := bindJSON[api.VerifyEmailSignInJSONBody](c)
	if !ok || !s.allowSignIn(c) {
		return
	}
	session, err := s.Accounts.VerifyEmailSignIn(c.Request.Context(), body.Email, body.Code)
	respond(c, session, err)
}

// SignInSocially implements POST /auth/social.
func (s *Server) SignInSocially(c *gin.Context) {
	body, ok := bindJSON[api.SignInSociallyJSONBody](c)
	if !ok || !s.allowSignIn(c) {
		return
	}
	session, err := s.Accounts.SignInSocially(c.Request.Context(), body.IDToken)
	respond(c, session, err)
}

// allowSignIn applies the per-IP limit. If it returns false, the request is aborted.
func (s *Server) allowSignIn(c *gin.Context) bool {
	if err := s.SignInLimiter.Take(c.ClientIP(), 1); err != nil {
		abort(c, err)
		return false
	}
	return true
}

// DeleteSession implements DELETE /auth/session.
func (s *Server) DeleteSession(c *gin.Context) {
	respondNoContent(c, s.Accounts.DeleteSession(c.Request.Context(), getSession(c)))
}

// GetMe implements GET /me.
func (s *Server) GetMe(c *gin.Context) {
	s.respondWithUser(c, getUser(c))
}

// UpdateMe implements PATCH /me.
func (s *Server) UpdateMe(c *gin.Context) {
	settings, ok := bindJSON[api.UserSettings](c)
	if !ok {
		return
	}
	user, err := s.Accounts.UpdateSettings(c.Request.Context(), getUser(c).ID, settings)
	if err != nil {
		abort(c, err)
		return
	}
	s.respondWithUser(c, user)
}

// DeleteMe implements DELETE /me.
func (s *Server) DeleteMe(c *gin.Context) {
	respondNoContent(c, s.Accounts.DeleteUser(c.Request.Context(), getUser(c).ID))
}

// respondWithUser counts the streak to the UTC date, since only /sync carries the device's date.
func (s *Server) respondWithUser(c *gin.Context, user *account.User) {
	respond(c, user.ToAPI(civil.DateOf(s.Clock.Now())), nil)
}
