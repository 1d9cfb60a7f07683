package account

import (
	"context"

	"gangway/api"
	"gangway/internal/apperror"
)

// ErrInvalidIDToken means that a social provider's token failed verification.
var ErrInvalidIDToken = apperror.New(apperror.KindUnauthenticated, "invalid_id_token", "idToken is invalid")

// IDTokenVerifier checks the ID token of a social provider.
type IDTokenVerifier interface {
	// Verify returns ErrInvalidIDToken unless the token proves control of an e-mail address.
	Verify(ctx context.Context, idToken string) (Identity, error)
}

// SignInSocially exchanges an ID token for a session on the account with the token's address.
func (s *Service) SignInSocially(ctx context.Context, idToken string) (api.Session, error) {
	identity, err := s.IDTokenVerifier.Verify(ctx, idToken)
	if err != nil {
		return api.Session{}, err
	}
	if identity.Email, err = NormalizeEmail(identity.Email); err != nil {
		return api.Session{}, ErrInvalidIDToken
	}
	return s.signIn(ctx, identity, DefaultExplainLang)
}
