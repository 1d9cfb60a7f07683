// Package accounttest provides a social provider for tests and the dev server.
package accounttest

import (
	"context"
	"strings"

	"gangway/internal/account"
)

// FakeTokenPrefix followed by an e-mail address is an ID token that FakeIDTokenVerifier accepts.
const FakeTokenPrefix = "fake:"

// FakeAuthIDPrefix followed by the e-mail address is the AuthID of a fake identity.
const FakeAuthIDPrefix = "google:"

// FakeIDTokenVerifier implements account.IDTokenVerifier without a provider.
type FakeIDTokenVerifier struct{}

// Verify returns the address that follows FakeTokenPrefix.
func (FakeIDTokenVerifier) Verify(_ context.Context, idToken string) (account.Identity, error) {
	email, ok := strings.CutPrefix(idToken, FakeTokenPrefix)
	if !ok {
		return account.Identity{}, account.ErrInvalidIDToken
	}
	return account.Identity{AuthID: FakeAuthIDPrefix + email, Email: email}, nil
}
