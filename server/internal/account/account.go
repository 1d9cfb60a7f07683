// Package account handles users, their settings, sign-in and sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"gangway/internal/apperror"
	"gangway/internal/clock"
	"gangway/internal/mail"
	"gangway/internal/realtime"
)

// ErrAccountDeleted tells a device to erase its local data.
var ErrAccountDeleted = apperror.New(apperror.KindUnauthenticated, "account_deleted", "the account was deleted")

// Service implements the account operations.
type Service struct {
	DB              *gorm.DB
	Clock           clock.Clock
	Logger          *slog.Logger
	Mailer          mail.Sender
	IDTokenVerifier IDTokenVerifier
	Hub             *realtime.Hub
	// Secret signs session tokens and keys the hashes of sign-in codes.
	Secret []byte
	// TombstoneDirectory is shared by all instances.
	TombstoneDirectory string
	// AfterSignIn runs when the user and the session are committed.
	AfterSignIn []func(ctx context.Context, user *User) error
	// BeforeDelete runs in the deletion's transaction, for data that must outlive the user row.
	BeforeDelete []func(tx *gorm.DB, userID string) error
}

type deletedUser struct {
	ID string
}

// FindUserByEmail returns apperror.ErrNotFound if no account has the address.
func (s *Service) FindUserByEmail(ctx context.Context, rawEmail string) (*User, error) {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return nil, err
	}
	var user User
	err = s.DB.WithContext(ctx).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.ErrNotFound.WithMessage("email: no account has this address")
	}
	if err != nil {
		return nil, fmt.Errorf("find user by e-mail address: %w", err)
	}
	return &user, nil
}

// DeleteUser erases the user's personal data and ends every session.
func (s *Service) DeleteUser(ctx context.Context, userID string) error {
	err := RunWithUserLock(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, user *User) error {
		for _, hook := range s.BeforeDelete {
			if err := hook(tx, userID); err != nil {
				return err
			}
		}
		for _, model := range []any{&signInCode{}, &failedSignIn{}} {
			if err := tx.Delete(model, "email = ?", user.Email).Error; err != nil {
				return err
			}
		}
		if err := tx.Create(&deletedUser{ID: userID}).Error; err != nil {
			return err
		}
		return tx.Delete(user).Error // Foreign keys detach the payments and delete the other rows.
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.Logger.InfoContext(ctx, "account deleted", "userId", userID)
	s.writeTombstone(userTombstones, userID)
	s.Hub.Publish(userID, realtime.TopicSessions)
	return nil
}

// PurgeExpired deletes the sessions, sign-in codes and failed attempts that no longer have any effect.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		db.Delete(&signInCode{}, "created_at <= ?", now.Add(-codeLimitWindow)).Error,
		db.Delete(&failedSignIn{}, "created_at <= ?", now.Add(-failureWindow)).Error,
		db.Delete(&sessionRow{}, "expires_at <= ?", now).Error,
	)
}
