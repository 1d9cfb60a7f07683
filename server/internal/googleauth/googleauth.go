// Package googleauth verifies Google ID tokens.
package googleauth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"github.com/golang-jwt/jwt/v5"
	"google.golang.org/api/idtoken"

	"gangway/internal/account"
	"gangway/internal/apperror"
)

var issuers = []string{"accounts.google.com", "https://accounts.google.com"}

// Verifier implements account.IDTokenVerifier.
type Verifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

type claims struct {
	jwt.RegisteredClaims
	Email           string `json:"email"`
	IsEmailVerified bool   `json:"email_verified"`
}

// NewVerifier accepts tokens issued to one of clientIDs, and none if the list is empty.
// httpClient fetches Google's public keys.
func NewVerifier(ctx context.Context, clientIDs []string, httpClient *http.Client) (*Verifier, error) {
	keyClient := *httpClient
	keyClient.Transport = statusErrorTransport{base: cmp.Or(httpClient.Transport, http.DefaultTransport)}
	validator, err := idtoken.NewValidator(ctx, idtoken.WithHTTPClient(&keyClient))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &Verifier{validator: validator, clientIDs: clientIDs}, nil
}

// Verify checks the claims itself, because idtoken ignores the issuer and email_verified, takes
// only one audience, and also accepts the ES256 keys of another Google service.
func (v *Verifier) Verify(ctx context.Context, idToken string) (account.Identity, error) {
	var claims claims
	token, _, err := jwt.NewParser().ParseUnverified(idToken, &claims)
	if err != nil || token.Method != jwt.SigningMethodRS256 || !v.acceptsClaims(claims) {
		return account.Identity{}, account.ErrInvalidIDToken
	}
	if _, err := v.validator.Validate(ctx, idToken, claims.Audience[0]); err != nil {
		if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
			return account.Identity{}, errors.Join(apperror.ErrUnavailable, err)
		}
		return account.Identity{}, account.ErrInvalidIDToken
	}
	return account.Identity{AuthID: "google:" + claims.Subject, Email: claims.Email}, nil
}

func (v *Verifier) acceptsClaims(claims claims) bool {
	return len(claims.Audience) == 1 && slices.Contains(v.clientIDs, claims.Audience[0]) &&
		claims.Audience[0] != "" && slices.Contains(issuers, claims.Issuer) && claims.IsEmailVerified
}

// statusErrorTransport turns an HTTP error status into a transport error. idtoken reports such a
// status as an untyped error, which Verify could not tell from an invalid token.
type statusErrorTransport struct {
	base http.RoundTripper
}

func (t statusErrorTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return response, err
	}
	return nil, errors.Join(fmt.Errorf("unexpected status %d", response.StatusCode), response.Body.Close())
}
