package billing

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/apperror"
)

// A grant is stored as a payment. The prefix keeps its id apart from the provider's ids.
const grantIDPrefix = "grant:"

// GrantSubscription adds a free period. Repeating a grantId adds nothing.
func (s *Service) GrantSubscription(ctx context.Context, userID string, request api.GrantRequest) (api.Grant, error) {
	grantID := uuid.NewString()
	if request.GrantID != nil {
		grantID = *request.GrantID
	}
	result, err := s.recordPayment(ctx, payment{
		ID:              grantIDPrefix + grantID,
		UserID:          userID,
		Tier:            request.Tier,
		PlanMonths:      request.PlanMonths,
		Status:          api.PaymentStatusPaid,
		StatusChangedAt: s.Clock.Now(),
	})
	return api.Grant{GrantID: grantID, Entitlement: api.Entitlement(result)}, err
}

// RevokeGrant deletes a pending grant, or removes the unused time of one that has started.
func (s *Service) RevokeGrant(ctx context.Context, grantID string) error {
	if result := s.DB.WithContext(ctx).Delete(&pendingGrant{}, "id = ?", grantID); result.Error != nil || result.RowsAffected > 0 {
		return result.Error
	}
	var grant payment
	err := s.DB.WithContext(ctx).Take(&grant, "id = ?", grantIDPrefix+grantID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("load grant %s: %w", grantID, err)
	}
	grant.Status, grant.StatusChangedAt = api.PaymentStatusRefunded, s.Clock.Now()
	_, err = s.recordPayment(ctx, grant)
	return err
}
