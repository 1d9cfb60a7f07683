package certificate

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/realtime"
)

// UpdateCertificate corrects the name on a certificate, revokes it or reinstates it, for the operator.
// Its code and date stay the same.
func (s *Service) UpdateCertificate(ctx context.Context, code string, update api.CertificateUpdate) (api.Certificate, error) {
	var row certificateRow
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps a concurrent account deletion from being overwritten.
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&row, "code = ? AND user_id IS NOT NULL", NormalizeCode(code)).Error
		if err != nil {
			return err
		}
		if update.CertificateName != nil {
			if row.NameOnCertificate, err = account.NormalizeCertificateName(*update.CertificateName); err != nil {
				return err
			}
		}
		if update.Revoked != nil {
			row.Revoked, row.IsWithdrawn, row.MailDueAt = *update.Revoked, *update.Revoked, nil
		}
		return tx.Save(&row).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Certificate{}, apperror.ErrNotFound.WithMessage("no certificate of an existing account has this code")
	}
	if err != nil {
		return api.Certificate{}, fmt.Errorf("update certificate: %w", err)
	}
	s.Hub.Publish(*row.UserID, realtime.TopicCertificates)
	return s.toAPI(row), nil
}

// ListAllCertificates returns the user's certificates, newest first, revoked ones included.
func (s *Service) ListAllCertificates(ctx context.Context, userID string) ([]api.Certificate, error) {
	rows, err := findRows(s.DB.WithContext(ctx).Where("user_id = ?", userID))
	certificates := make([]api.Certificate, len(rows))
	for index, row := range rows {
		certificates[index] = s.toAPI(row)
	}
	return certificates, err
}
