package billing

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
)

const pendingGrantLifetime = 365 * 24 * time.Hour

type pendingGrant struct {
	ID         string
	Email      string
	BatchID    string
	Tier       api.PaidTier
	PlanMonths api.PlanMonths
	ExpiresAt  time.Time
}

var onRepeatedPendingGrant = clause.OnConflict{
	Columns:   []clause.Column{{Name: "email"}, {Name: "batch_id"}},
	DoUpdates: clause.AssignmentColumns([]string{"tier", "plan_months", "expires_at"}),
}

// GrantBatch adds a free period to each address, once for each batch id, so a request that failed
// midway can be repeated.
func (s *Service) GrantBatch(ctx context.Context, request api.GrantBatchRequest) (api.GrantBatch, error) {
	emails, err := normalizeEmails(request.Emails)
	if err != nil {
		return api.GrantBatch{}, err
	}
	batch := api.GrantBatch{Grants: make([]api.BatchGrant, len(emails))}
	for index, email := range emails {
		if batch.Grants[index], err = s.grantToAddress(ctx, email, request); err != nil {
			return api.GrantBatch{}, fmt.Errorf("grant batch %s: %w", request.BatchID, err)
		}
	}
	return batch, nil
}

// grantToAddress stores the grant before it looks for the account, so that either this call or a
// concurrent first sign-in finds the other's row.
func (s *Service) grantToAddress(ctx context.Context, email string, request api.GrantBatchRequest) (api.BatchGrant, error) {
	pending := pendingGrant{
		ID:         uuid.NewString(),
		Email:      email,
		BatchID:    request.BatchID,
		Tier:       request.Tier,
		PlanMonths: request.PlanMonths,
		ExpiresAt:  s.Clock.Now().Add(pendingGrantLifetime),
	}
	if err := s.DB.WithContext(ctx).Clauses(onRepeatedPendingGrant, clause.Returning{}).Create(&pending).Error; err != nil {
		return api.BatchGrant{}, err
	}
	user, err := s.Accounts.FindUserByEmail(ctx, email)
	if errors.Is(err, apperror.ErrNotFound) {
		return api.BatchGrant{Email: email, GrantID: pending.ID, Status: api.BatchGrantStatusPending}, nil
	}
	if err != nil {
		return api.BatchGrant{}, err
	}
	return s.claimGrant(ctx, user.ID, pending)
}

// ClaimPendingGrants starts the grants that wait for the user's address.
func (s *Service) ClaimPendingGrants(ctx context.Context, user *account.User) error {
	var grants []pendingGrant
	if err := s.DB.WithContext(ctx).Find(&grants, "email = ? AND expires_at > ?", user.Email, s.Clock.Now()).Error; err != nil {
		return fmt.Errorf("find pending grants: %w", err)
	}
	for _, pending := range grants {
		if _, err := s.claimGrant(ctx, user.ID, pending); err != nil {
			return fmt.Errorf("claim grant %s: %w", pending.ID, err)
		}
	}
	return nil
}

func (s *Service) claimGrant(ctx context.Context, userID string, pending pendingGrant) (api.BatchGrant, error) {
	// The grant's id outlives the account, so it holds neither the address nor the user id.
	digest := sha256.Sum256([]byte(pending.BatchID + userID))
	result := api.BatchGrant{Email: pending.Email, GrantID: fmt.Sprintf("%s-%x", pending.BatchID, digest[:8]), Status: api.BatchGrantStatusRepeated}
	db := s.DB.WithContext(ctx)
	var paymentCount int64
	if err := db.Model(&payment{}).Where("id = ?", grantIDPrefix+result.GrantID).Count(&paymentCount).Error; err != nil {
		return result, err
	}
	if paymentCount == 0 {
		result.Status = api.BatchGrantStatusGranted
		request := api.GrantRequest{GrantID: &result.GrantID, Tier: pending.Tier, PlanMonths: pending.PlanMonths}
		if _, err := s.GrantSubscription(ctx, userID, request); err != nil {
			return result, err
		}
	}
	return result, db.Delete(&pending).Error
}

// PurgeExpiredGrants deletes the pending grants that nobody claimed in time.
func (s *Service) PurgeExpiredGrants(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&pendingGrant{}, "expires_at <= ?", s.Clock.Now()).Error
}

// normalizeEmails returns the distinct addresses, or an error that quotes every invalid one.
func normalizeEmails(rawEmails []string) ([]string, error) {
	var emails, invalidEmails []string
	for _, rawEmail := range rawEmails {
		if email, err := account.NormalizeEmail(rawEmail); err != nil {
			invalidEmails = append(invalidEmails, rawEmail)
		} else if !slices.Contains(emails, email) {
			emails = append(emails, email)
		}
	}
	if len(invalidEmails) > 0 {
		return nil, apperror.NewInvalidField("emails", fmt.Sprintf("nothing was granted, because these are not e-mail addresses: %q", invalidEmails))
	}
	return emails, nil
}
