package account

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/realtime"
)

const (
	sessionLifetime = 270 * 24 * time.Hour // Longer than a contract at sea.
	tokenRenewalAge = 7 * 24 * time.Hour
)

// DefaultExplainLang applies when a sign-in does not name a language.
const DefaultExplainLang = api.ExplainLangEn

// Identity is a person whose control of Email has been verified.
type Identity struct {
	AuthID string
	Email  string
}

// Token holds the claims of a genuine session token. Its session may have been revoked.
type Token struct {
	SessionID string
	UserID    string
	IssuedAt  time.Time
}

// Session is an authenticated caller.
type Session struct {
	ID            string
	TokenIssuedAt time.Time
	User          *User

	// These two are read with the session, which saves every request a round trip.

	// ContentRevision is the key of the content caches.
	ContentRevision int64
	// ExamDeadlineAt is the earliest deadline of the user's open exams, or nil.
	ExamDeadlineAt *time.Time
}

type sessionRow struct {
	ID        string
	UserID    string
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

// The no-op update makes RETURNING yield an existing row, and locks it against deletion.
var onEmailConflict = clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}

// signIn opens a session on the account with the identity's address, which it creates if necessary.
func (s *Service) signIn(ctx context.Context, identity Identity, explainLang api.ExplainLang) (api.Session, error) {
	now := s.Clock.Now()
	user := User{AuthID: identity.AuthID, Email: identity.Email, ExplainLang: explainLang, CreatedAt: now}
	sessionID := uuid.NewString()
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Select("AuthID", "Email", "ExplainLang", "CreatedAt").Clauses(onEmailConflict, clause.Returning{}).Create(&user).Error
		if err != nil {
			return err
		}
		return tx.Create(&sessionRow{ID: sessionID, UserID: user.ID, ExpiresAt: now.Add(sessionLifetime)}).Error
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	for _, hook := range s.AfterSignIn {
		if err := hook(ctx, &user); err != nil {
			return api.Session{}, err
		}
	}
	token, err := SignToken(s.Secret, sessionID, user.ID, now)
	return api.Session{Token: token, User: user.ToAPI(civil.DateOf(now))}, err
}

// SignToken returns the JWT that names a session row.
func SignToken(secret []byte, sessionID, userID string, now time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID,
		Subject:   userID,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(sessionLifetime)),
	}).SignedString(secret)
}

const loadSessionQuery = `
	SELECT users.*,
	    (SELECT revision FROM content_revision) AS current_content_revision,
	    (SELECT min(deadline_at) FROM exam_attempts WHERE user_id = users.id AND submitted_at IS NULL) AS exam_deadline_at
	FROM sessions JOIN users ON users.id = sessions.user_id
	WHERE sessions.id = ?`

// Authenticate is ParseToken followed by LoadSession.
func (s *Service) Authenticate(ctx context.Context, signedToken string) (*Session, error) {
	token, err := s.ParseToken(signedToken)
	if err != nil {
		return nil, err
	}
	return s.LoadSession(ctx, token)
}

// ParseToken returns apperror.ErrUnauthorized unless signedToken is genuine and unexpired.
func (s *Service) ParseToken(signedToken string) (Token, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signedToken, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil || claims.IssuedAt == nil {
		return Token{}, apperror.ErrUnauthorized
	}
	return Token{SessionID: claims.ID, UserID: claims.Subject, IssuedAt: claims.IssuedAt.Time}, nil
}

// LoadSession returns the session that token names, apperror.ErrUnauthorized or ErrAccountDeleted.
func (s *Service) LoadSession(ctx context.Context, token Token) (*Session, error) {
	var row struct {
		User
		CurrentContentRevision int64
		ExamDeadlineAt         *time.Time
	}
	result := s.DB.WithContext(ctx).Raw(loadSessionQuery, token.SessionID).Find(&row)
	if result.Error != nil {
		return nil, fmt.Errorf("load session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, s.explainMissingSession(ctx, token.UserID)
	}
	return &Session{
		ID:              token.SessionID,
		TokenIssuedAt:   token.IssuedAt,
		User:            &row.User,
		ContentRevision: row.CurrentContentRevision,
		ExamDeadlineAt:  row.ExamDeadlineAt,
	}, nil
}

func (s *Service) explainMissingSession(ctx context.Context, userID string) error {
	var rowCount int64
	if err := s.DB.WithContext(ctx).Model(&deletedUser{}).Where("id = ?", userID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("look up deleted user: %w", err)
	}
	if rowCount > 0 {
		return ErrAccountDeleted
	}
	return apperror.ErrUnauthorized
}

// RenewToken extends the session and returns a new token, or nil while the caller's token is
// recent. The old token stays valid, since the response that carries the new one can be lost.
func (s *Service) RenewToken(ctx context.Context, session *Session) (*string, error) {
	now := s.Clock.Now()
	if now.Sub(session.TokenIssuedAt) < tokenRenewalAge {
		return nil, nil
	}
	err := s.DB.WithContext(ctx).Model(&sessionRow{ID: session.ID}).Update("expires_at", now.Add(sessionLifetime)).Error
	if err != nil {
		return nil, fmt.Errorf("extend session: %w", err)
	}
	token, err := SignToken(s.Secret, session.ID, session.User.ID, now)
	return &token, err
}

// CountSessions returns the number of devices on which the user is signed in.
func (s *Service) CountSessions(ctx context.Context, userID string) (sessionCount int64, err error) {
	err = s.DB.WithContext(ctx).Model(&sessionRow{}).Where("user_id = ? AND expires_at > ?", userID, s.Clock.Now()).Count(&sessionCount).Error
	return sessionCount, err
}

// DeleteSession signs one device out.
func (s *Service) DeleteSession(ctx context.Context, session *Session) error {
	if err := s.DB.WithContext(ctx).Delete(&sessionRow{ID: session.ID}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.writeTombstone(sessionTombstones, session.ID)
	s.Hub.Publish(session.User.ID, realtime.TopicSessions)
	return nil
}
