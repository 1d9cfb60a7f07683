package account

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/mail"
	"gangway/internal/ratelimit"
)

const codeLimitWindow = time.Hour

// Both limits count the codes of one mailbox.
var (
	clientCodeLimit  = ratelimit.Window{MaxCount: 5, Duration: codeLimitWindow}
	mailboxCodeLimit = ratelimit.Window{MaxCount: 20, Duration: codeLimitWindow}
)

// ErrMailUnavailable means that the mail server did not accept the code.
var ErrMailUnavailable = apperror.New(apperror.KindUnavailable, "mail_unavailable", "the code could not be sent")

// StartEmailSignIn mails a new code. The address's earlier codes stay valid.
func (s *Service) StartEmailSignIn(ctx context.Context, rawEmail, clientIP string, explainLang api.ExplainLang) error {
	return s.requestCode(ctx, purposeSignIn, rawEmail, clientIP, explainLang)
}

// StartDeletion mails a code for ConfirmDeletion. It does not reveal whether the address has an account.
func (s *Service) StartDeletion(ctx context.Context, rawEmail, clientIP string, explainLang api.ExplainLang) error {
	return s.requestCode(ctx, purposeDeletion, rawEmail, clientIP, explainLang)
}

func (s *Service) requestCode(ctx context.Context, purpose codePurpose, rawEmail, clientIP string, explainLang api.ExplainLang) error {
	email, err := NormalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row := &signInCode{
		Purpose:     purpose,
		Email:       email,
		Mailbox:     getMailbox(email),
		ClientHash:  s.hashClient(clientIP),
		CodeHash:    s.hashCode(purpose, email, code),
		ExplainLang: explainLang,
		CreatedAt:   s.Clock.Now(),
	}
	err = s.runWithMailboxLock(ctx, email, func(tx *gorm.DB) error {
		if err := checkCodeLimits(tx, row); err != nil {
			return err
		}
		return tx.Create(row).Error
	})
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return s.sendCode(ctx, row, code)
}

func (s *Service) sendCode(ctx context.Context, row *signInCode, code string) error {
	// The learner expects the mail even if their connection drops.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), time.Minute)
	defer cancel()
	err := s.Mailer.Send(ctx, buildCodeMessage(row, code))
	if errors.Is(err, mail.ErrUnconfirmed) {
		s.Logger.WarnContext(ctx, "a sign-in code may not arrive", "error", err)
	} else if err != nil {
		// A code that was not sent does not count against the limits.
		return errors.Join(ErrMailUnavailable, err, s.DB.WithContext(ctx).Delete(row).Error)
	}
	return nil
}

// checkCodeLimits returns apperror.ErrRateLimited if the mailbox of code has received too many.
func checkCodeLimits(tx *gorm.DB, code *signInCode) error {
	var mailboxCodes []signInCode
	err := tx.Order("id DESC").Find(&mailboxCodes, "mailbox = ? AND created_at > ?", code.Mailbox, code.CreatedAt.Add(-codeLimitWindow)).Error
	if err != nil {
		return err
	}
	var mailboxTimes, clientTimes []time.Time
	for _, earlier := range mailboxCodes {
		mailboxTimes = append(mailboxTimes, earlier.CreatedAt)
		if bytes.Equal(earlier.ClientHash, code.ClientHash) {
			clientTimes = append(clientTimes, earlier.CreatedAt)
		}
	}
	if err := clientCodeLimit.Check(clientTimes, code.CreatedAt); err != nil {
		return err
	}
	limitErr := mailboxCodeLimit.Check(mailboxTimes, code.CreatedAt)
	if limitErr == nil {
		return nil
	}
	// Other clients can exhaust the mailbox's limit, which must not leave an account without a code.
	if isExempt, err := isAccountWithoutValidCode(tx, code.Purpose, code.Email, code.CreatedAt); err != nil || isExempt {
		return err
	}
	return limitErr
}

func isAccountWithoutValidCode(tx *gorm.DB, purpose codePurpose, email string, now time.Time) (bool, error) {
	var accountCount int64
	if err := tx.Model(&User{}).Where("email = ?", email).Count(&accountCount).Error; err != nil {
		return false, err
	}
	codes, err := findValidCodes(tx, purpose, email, now)
	return accountCount > 0 && len(codes) == 0, err
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
