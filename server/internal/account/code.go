package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttempts     = 5
	codeRateInterval    = time.Hour
	maxCodesPerInterval = 5
)

// Errors of the e-mail sign-in.
var (
	ErrInvalidCode     = apperror.New(apperror.KindUnauthenticated, "invalid_code", "the code is wrong or has expired")
	ErrMailUnavailable = apperror.New(apperror.KindUnavailable, "mail_unavailable", "the code could not be sent")
)

type signInCode struct {
	ID          int64
	Email       string
	CodeHash    []byte
	ExplainLang api.ExplainLang
	IsSent      bool
	IsUsed      bool
	CreatedAt   time.Time
}

// StartEmailSignIn mails a code that replaces the address's earlier codes.
func (s *Service) StartEmailSignIn(ctx context.Context, rawEmail string, explainLang api.ExplainLang) error {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row := &signInCode{Email: email, CodeHash: s.hashCode(email, code), ExplainLang: explainLang, CreatedAt: s.Clock.Now()}
	if err := s.insertCodeWithinLimit(ctx, row); err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}

	// The mail can arrive although the learner's connection drops, and its code must then work.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), time.Minute)
	defer cancel()
	if err := s.Mailer.Send(ctx, buildCodeMessage(email, code, explainLang)); err != nil {
		// A code that was never sent does not count against the limit.
		return errors.Join(ErrMailUnavailable, err, s.DB.WithContext(ctx).Delete(row).Error)
	}
	return s.DB.WithContext(ctx).Model(row).Update("is_sent", true).Error
}

func (s *Service) insertCodeWithinLimit(ctx context.Context, row *signInCode) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A first request for an address has no row to lock.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", row.Email).Error; err != nil {
			return err
		}
		var recent []signInCode
		err := tx.Order("created_at").
			Find(&recent, "email = ? AND created_at > ?", row.Email, row.CreatedAt.Add(-codeRateInterval)).Error
		if err != nil {
			return err
		}
		if len(recent) >= maxCodesPerInterval {
			return apperror.ErrRateLimited.WithRetryAt(recent[0].CreatedAt.Add(codeRateInterval))
		}
		return tx.Create(row).Error
	})
}

// One statement counts the attempt and consumes the code, so parallel guesses gain nothing.
const attemptCodeQuery = `
	UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = ?)
	WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = ? AND is_sent)
	  AND NOT is_used AND attempt_count < ? AND created_at > ?
	RETURNING is_used, explain_lang`

// VerifyEmailSignIn exchanges the address's newest code for a session.
func (s *Service) VerifyEmailSignIn(ctx context.Context, rawEmail, code string) (api.Session, error) {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return api.Session{}, err
	}
	var row signInCode
	codeHash := s.hashCode(email, strings.TrimSpace(code))
	err = s.DB.WithContext(ctx).
		Raw(attemptCodeQuery, codeHash, email, maxCodeAttempts, s.Clock.Now().Add(-codeLifetime)).Scan(&row).Error
	if err != nil {
		return api.Session{}, fmt.Errorf("check sign-in code: %w", err)
	}
	if !row.IsUsed {
		return api.Session{}, ErrInvalidCode
	}
	return s.signIn(ctx, Identity{AuthID: "email:" + email, Email: email}, row.ExplainLang)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("sign-in-code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}
