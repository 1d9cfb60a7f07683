// Package certificate issues, lists and revokes level and position certificates.
package certificate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/bank"
	"gangway/internal/clock"
	"gangway/internal/realtime"
)

// Service implements the certificate operations.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Hub   *realtime.Hub
	// PublicURL is the base of verification URLs.
	PublicURL string
}

type certificateRow struct {
	ID                string
	Code              string
	UserID            *string
	NameOnCertificate string
	BankID            bank.ID
	IssuedAt          time.Time
	IssueDate         civil.Date `gorm:"type:date"`
	Revoked           bool
	IsWithdrawn       bool
	MailDueAt         *time.Time
}

func (certificateRow) TableName() string { return "certificates" }

// ListCertificates returns the user's valid certificates, newest first, and the passed exams that have none.
// Those of positions are omitted unless includePositions is true.
func (s *Service) ListCertificates(ctx context.Context, userID string, includePositions bool) (api.CertificateList, error) {
	db := s.DB.WithContext(ctx)
	rows, err := findRows(db.Where("user_id = ?", userID))
	if err != nil {
		return api.CertificateList{}, err
	}
	passedBankIDs, err := ListPassedBanks(db, userID)
	if err != nil {
		return api.CertificateList{}, err
	}
	isListed := func(bankID bank.ID) bool { return includePositions || bankID.Key().Position == "" }

	list := api.CertificateList{Certificates: []api.Certificate{}, Unissued: []api.ExamSubject{}}
	for _, row := range rows {
		if isListed(row.BankID) && !row.Revoked {
			list.Certificates = append(list.Certificates, s.toAPI(row))
		}
	}
	for _, bankID := range passedBankIDs {
		isIssued := slices.ContainsFunc(rows, func(row certificateRow) bool { return row.BankID == bankID })
		if isListed(bankID) && !isIssued {
			list.Unissued = append(list.Unissued, bankID.Subject())
		}
	}
	return list, nil
}

// ListPassedBanks returns the banks whose exam the user has passed.
func ListPassedBanks(db *gorm.DB, userID string) ([]bank.ID, error) {
	var bankIDs []bank.ID
	err := db.Table("exam_attempts").Where("user_id = ? AND passed", userID).Distinct().Order("bank_id").Pluck("bank_id", &bankIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list passed exams: %w", err)
	}
	return bankIDs, nil
}

// IndexByBank returns the user's valid certificates.
func (s *Service) IndexByBank(ctx context.Context, userID string) (map[bank.ID]*api.Certificate, error) {
	rows, err := findRows(s.DB.WithContext(ctx).Where("user_id = ? AND NOT revoked", userID))
	certificates := map[bank.ID]*api.Certificate{}
	for _, row := range rows {
		certificates[row.BankID] = new(s.toAPI(row))
	}
	return certificates, err
}

// IndexByCode returns the certificates, revoked ones included, of the normalized codes that exist.
func (s *Service) IndexByCode(ctx context.Context, codes []string) (map[string]*api.Certificate, error) {
	rows, err := findRows(s.DB.WithContext(ctx).Where("code IN ?", codes))
	certificates := map[string]*api.Certificate{}
	for _, row := range rows {
		certificates[row.Code] = new(s.toAPI(row))
	}
	return certificates, err
}

// RevokeAll revokes a user's certificates and erases the personal data on them.
func RevokeAll(tx *gorm.DB, userID string) error {
	columns := map[string]any{"revoked": true, "user_id": nil, "name_on_certificate": "", "mail_due_at": nil}
	return tx.Model(&certificateRow{}).Where("user_id = ?", userID).Updates(columns).Error
}

func findRows(query *gorm.DB) ([]certificateRow, error) {
	var rows []certificateRow
	if err := query.Order("issued_at DESC, bank_id DESC").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read certificates: %w", err)
	}
	return rows, nil
}

func (s *Service) toAPI(row certificateRow) api.Certificate {
	subject := row.BankID.Subject()
	return api.Certificate{
		ID:                row.ID,
		Code:              row.Code,
		NameOnCertificate: row.NameOnCertificate,
		StudyLang:         subject.StudyLang,
		Level:             subject.Level,
		Position:          subject.Position,
		IssuedAt:          row.IssuedAt,
		IssueDate:         row.IssueDate,
		Revoked:           row.Revoked,
		IsWithdrawn:       row.IsWithdrawn,
		VerificationURL:   s.PublicURL + "/verify/" + row.Code,
	}
}
