package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/ratelimit"
)

const codeLifetime = 10 * time.Minute

// codePurpose is the one action that a code authorizes. Its value is part of the code's hash.
type codePurpose string

const (
	purposeSignIn   codePurpose = "sign-in-code"
	purposeDeletion codePurpose = "deletion-code"
)

type signInCode struct {
	ID          int64
	Purpose     codePurpose
	Email       string
	Mailbox     string
	ClientHash  []byte
	CodeHash    []byte
	ExplainLang api.ExplainLang
	IsUsed      bool
	CreatedAt   time.Time
}

// findValidCodes returns the unused and unexpired codes of email, newest first.
func findValidCodes(tx *gorm.DB, purpose codePurpose, email string, now time.Time) (codes []signInCode, err error) {
	err = tx.Order("id DESC").Find(&codes, "email = ? AND purpose = ? AND NOT is_used AND created_at > ?", email, purpose, now.Add(-codeLifetime)).Error
	return codes, err
}

// runWithMailboxLock serializes the sign-in transactions of email's mailbox, so that parallel
// requests exceed no limit. The lock is advisory, because a first request has no row to lock.
func (s *Service) runWithMailboxLock(ctx context.Context, email string, change func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", getMailbox(email)).Error; err != nil {
			return err
		}
		return change(tx)
	})
}

func (s *Service) hashCode(purpose codePurpose, email, code string) []byte {
	return s.computeKeyedHash(string(purpose), email, code)
}

// hashClient identifies a client without storing its IP address.
func (s *Service) hashClient(clientIP string) []byte {
	return s.computeKeyedHash("client", ratelimit.GetClientKey(clientIP))
}

func (s *Service) computeKeyedHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
