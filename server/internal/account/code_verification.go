package account

import (
	"context"
	"crypto/hmac"
	"fmt"
	"regexp"
	"slices"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
)

// ErrInvalidCode means that no valid code of the address matches.
var ErrInvalidCode = apperror.New(apperror.KindUnauthenticated, "invalid_code", "the code is wrong or has expired")

// A pasted code can include punctuation and invisible characters.
var nonDigitPattern = regexp.MustCompile(`\D`)

// VerifyEmailSignIn exchanges any valid code of the address for a session.
func (s *Service) VerifyEmailSignIn(ctx context.Context, rawEmail, rawCode, clientIP string) (api.Session, error) {
	code, err := s.useCode(ctx, purposeSignIn, rawEmail, rawCode, clientIP)
	if err != nil {
		return api.Session{}, err
	}
	return s.signIn(ctx, Identity{AuthID: emailAuthIDPrefix + code.Email, Email: code.Email}, code.ExplainLang)
}

// ConfirmDeletion deletes the account of the address in exchange for a code from StartDeletion. It
// returns apperror.ErrNotFound if the code is valid and the address has no account.
func (s *Service) ConfirmDeletion(ctx context.Context, rawEmail, rawCode, clientIP string) error {
	code, err := s.useCode(ctx, purposeDeletion, rawEmail, rawCode, clientIP)
	if err != nil {
		return err
	}
	user, err := s.FindUserByEmail(ctx, code.Email)
	if err != nil {
		return err
	}
	return s.DeleteUser(ctx, user.ID)
}

func (s *Service) useCode(ctx context.Context, purpose codePurpose, rawEmail, rawCode, clientIP string) (*signInCode, error) {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return nil, err
	}
	var usedCode *signInCode
	err = s.runWithMailboxLock(ctx, email, func(tx *gorm.DB) (err error) {
		usedCode, err = s.attemptCode(tx, purpose, email, nonDigitPattern.ReplaceAllString(rawCode, ""), clientIP)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("check %s: %w", purpose, err)
	}
	if usedCode == nil {
		return nil, ErrInvalidCode
	}
	return usedCode, nil
}

// attemptCode marks the matching code as used and returns it. If none matches, it records the
// failure and returns nil without an error, so that the transaction commits.
func (s *Service) attemptCode(tx *gorm.DB, purpose codePurpose, email, code, clientIP string) (*signInCode, error) {
	now := s.Clock.Now()
	codes, err := findValidCodes(tx, purpose, email, now)
	if err != nil || len(codes) == 0 {
		return nil, err
	}
	var failures []failedSignIn
	if err := tx.Order("id DESC").Find(&failures, "email = ? AND created_at > ?", email, now.Add(-failureWindow)).Error; err != nil {
		return nil, err
	}
	attempt := failedSignIn{Email: email, ClientHash: s.hashClient(clientIP), CodeCount: len(codes), NewestCodeID: codes[0].ID, CreatedAt: now}
	if err := checkAttemptLimits(attempt, failures); err != nil {
		return nil, err
	}

	codeHash := s.hashCode(purpose, email, code)
	index := slices.IndexFunc(codes, func(valid signInCode) bool { return hmac.Equal(valid.CodeHash, codeHash) })
	if index < 0 {
		return nil, tx.Create(&attempt).Error
	}
	return &codes[index], tx.Model(&codes[index]).Update("is_used", true).Error
}
