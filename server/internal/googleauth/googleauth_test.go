package googleauth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/googleauth"
)

var clientIDs = []string{"ios-client", "android-client"}

// FakeKeyServer answers every request in process with the public part of key, or fails without one.
type FakeKeyServer struct {
	key *rsa.PrivateKey
}

func (f FakeKeyServer) RoundTrip(*http.Request) (*http.Response, error) {
	if f.key == nil {
		return nil, errors.New("connection refused")
	}
	recorder := httptest.NewRecorder()
	_, err := fmt.Fprintf(recorder, `{"keys": [{"kid": "key-1", "e": "AQAB", "n": %q}]}`, base64.RawURLEncoding.EncodeToString(f.key.N.Bytes()))
	return recorder.Result(), err
}

func generateKey(t *testing.T) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func signToken(t *testing.T, method jwt.SigningMethod, key any, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "ios-client", "sub": "1234", "exp": time.Now().Add(time.Hour).Unix(),
		"email": "deniz@example.com", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = "key-1"
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func verifyToken(t *testing.T, publishedKey *rsa.PrivateKey, clientIDs []string, token string) (account.Identity, error) {
	t.Helper()
	verifier, err := googleauth.NewVerifier(t.Context(), clientIDs, &http.Client{Transport: FakeKeyServer{key: publishedKey}})
	require.NoError(t, err)
	return verifier.Verify(t.Context(), token)
}

func TestVerify_AcceptsEachConfiguredClientID(t *testing.T) {
	key := generateKey(t)
	for _, clientID := range clientIDs {
		actual, err := verifyToken(t, key, clientIDs, signToken(t, jwt.SigningMethodRS256, key, jwt.MapClaims{"aud": clientID}))

		require.NoError(t, err)
		assert.Equal(t, account.Identity{AuthID: "google:1234", Email: "deniz@example.com"}, actual)
	}
}

func TestVerify_RejectsInvalidToken(t *testing.T) {
	key := generateKey(t)
	tokens := map[string]string{
		"another audience":   signToken(t, jwt.SigningMethodRS256, key, jwt.MapClaims{"aud": "other-client"}),
		"empty audience":     signToken(t, jwt.SigningMethodRS256, key, jwt.MapClaims{"aud": ""}),
		"another issuer":     signToken(t, jwt.SigningMethodRS256, key, jwt.MapClaims{"iss": "https://example.com"}),
		"unverified address": signToken(t, jwt.SigningMethodRS256, key, jwt.MapClaims{"email_verified": false}),
		"expired":            signToken(t, jwt.SigningMethodRS256, key, jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}),
		"another key":        signToken(t, jwt.SigningMethodRS256, generateKey(t), nil),
		"algorithm HS256":    signToken(t, jwt.SigningMethodHS256, key.N.Bytes(), nil),
		"algorithm none":     signToken(t, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, nil),
		"malformed":          "a.b.c",
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			_, err := verifyToken(t, key, clientIDs, token)

			assert.ErrorIs(t, err, account.ErrInvalidIDToken)
		})
	}
}

func TestVerify_RejectsEveryTokenWithoutClientIDs(t *testing.T) {
	key := generateKey(t)

	_, err := verifyToken(t, key, nil, signToken(t, jwt.SigningMethodRS256, key, nil))

	assert.ErrorIs(t, err, account.ErrInvalidIDToken)
}

func TestVerify_ReportsUnreachableKeyServerAsUnavailable(t *testing.T) {
	_, err := verifyToken(t, nil, clientIDs, signToken(t, jwt.SigningMethodRS256, generateKey(t), nil))

	assert.ErrorIs(t, err, apperror.ErrUnavailable)
}

// FakeOverloadedKeyServer answers every request in process with status 503.
type FakeOverloadedKeyServer struct{}

func (FakeOverloadedKeyServer) RoundTrip(*http.Request) (*http.Response, error) {
	return &http.Response{StatusCode: http.StatusServiceUnavailable, Body: http.NoBody}, nil
}

func TestVerify_ReportsKeyServerErrorStatusAsUnavailable(t *testing.T) {
	verifier, err := googleauth.NewVerifier(t.Context(), clientIDs, &http.Client{Transport: FakeOverloadedKeyServer{}})
	require.NoError(t, err)

	_, err = verifier.Verify(t.Context(), signToken(t, jwt.SigningMethodRS256, generateKey(t), nil))

	assert.ErrorIs(t, err, apperror.ErrUnavailable)
}
