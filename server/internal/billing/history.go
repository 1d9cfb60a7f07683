package billing

import (
	"fmt"

	"gorm.io/gorm"

	"gangway/api"
)

// HasUnrefundedPayment reports whether the user has ever had a subscription that was not refunded or revoked.
func HasUnrefundedPayment(tx *gorm.DB, userID string) (bool, error) {
	var paymentCount int64
	err := tx.Model(&payment{}).
		Where("user_id = ? AND paid_at IS NOT NULL AND status <> ?", userID, api.PaymentStatusRefunded).
		Count(&paymentCount).Error
	if err != nil {
		return false, fmt.Errorf("count payments of user %s: %w", userID, err)
	}
	return paymentCount > 0, nil
}
