package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"gangway/internal/realtime"
)

func (s *Server) serveWebSocket(c *gin.Context) {
	s.Hub.ServeWebSocket(c.Writer, c.Request, func(ctx context.Context, token string) (realtime.Subscriber, error) {
		session, err := s.Accounts.Authenticate(ctx, token)
		if err != nil {
			return realtime.Subscriber{}, err
		}
		return realtime.Subscriber{UserID: session.User.ID, SessionID: session.ID}, nil
	})
}
