package billing

import (
	"context"
	"fmt"

	"gangway/api"
)

// ListPayments returns the user's payments and grants, oldest first.
func (s *Service) ListPayments(ctx context.Context, userID string) ([]api.Payment, error) {
	payments := []api.Payment{}
	if err := s.DB.WithContext(ctx).Model(&payment{}).Order("paid_at, id").Find(&payments, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list payments: %w", err)
	}
	return payments, nil
}

// ListCheckouts returns the checkouts that the user started, oldest first.
func (s *Service) ListCheckouts(ctx context.Context, userID string) ([]api.CheckoutRecord, error) {
	checkouts := []api.CheckoutRecord{}
	if err := s.DB.WithContext(ctx).Model(&Checkout{}).Order("created_at").Find(&checkouts, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list checkouts: %w", err)
	}
	return checkouts, nil
}
