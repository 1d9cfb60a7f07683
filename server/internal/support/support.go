// Package support gathers what the other services hold about a learner, for the operator's lookup
// and the learner's own export.
package support

import (
	"context"
	"fmt"
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/apperror"
	"gangway/internal/assessment"
	"gangway/internal/billing"
	"gangway/internal/certificate"
	"gangway/internal/clock"
	"gangway/internal/progress"
	"gangway/internal/ratelimit"
	"gangway/internal/report"
)

const maxMatchCount = 20

// Service only reads.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	// ExportLimiter is keyed by user id.
	ExportLimiter *ratelimit.Limiter

	Accounts     *account.Service
	Assessments  *assessment.Service
	Billing      *billing.Service
	Certificates *certificate.Service
	Progress     *progress.Service
	Reports      *report.Service
}

// FindLearners returns the learners whose address, name, id, certificate code or payment id is query.
func (s *Service) FindLearners(ctx context.Context, query string) (api.LearnerList, error) {
	if query = strings.TrimSpace(query); query == "" {
		return api.LearnerList{}, apperror.NewInvalidField("query", "must not be blank")
	}
	db := s.DB.WithContext(ctx)
	var users []*account.User
	userID, _ := uuid.Parse(query) // No account has the id that an invalid UUID gives.
	// Each condition can use an index.
	err := db.Where("email = ?", strings.ToLower(query)).
		Or("id = ?", userID).
		Or("display_name <> '' AND lower(display_name) = lower(?)", query).
		Or("certificate_name <> '' AND lower(certificate_name) = lower(?)", query).
		Or("id = (?)", db.Table("certificates").Select("user_id").Where("code = ?", certificate.NormalizeCode(query))).
		Or("id = (?)", db.Table("payments").Select("user_id").Where("id = ?", query)).
		Order("created_at DESC").Limit(maxMatchCount).Find(&users).Error
	if err != nil {
		return api.LearnerList{}, fmt.Errorf("find learners: %w", err)
	}
	list := api.LearnerList{Learners: make([]api.Learner, len(users))}
	for index, user := range users {
		if list.Learners[index], err = s.loadLearner(ctx, user); err != nil {
			return api.LearnerList{}, err
		}
	}
	return list, nil
}

func (s *Service) loadLearner(ctx context.Context, user *account.User) (learner api.Learner, err error) {
	now := s.Clock.Now()
	learner = api.Learner{User: user.ToAPI(civil.DateOf(now)), Entitlement: api.Entitlement(user.GetEntitlement(now))}
	if learner.SessionCount, err = s.Accounts.CountSessions(ctx, user.ID); err != nil {
		return learner, err
	}
	if learner.Payments, err = s.Billing.ListPayments(ctx, user.ID); err != nil {
		return learner, err
	}
	if learner.ExamAttempts, err = s.Assessments.ListAllAttempts(ctx, user); err != nil {
		return learner, err
	}
	learner.Certificates, err = s.Certificates.ListAllCertificates(ctx, user.ID)
	return learner, err
}
