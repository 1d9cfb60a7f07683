package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"gangway/internal/apperror"
	"gangway/internal/database"
	"gangway/internal/realtime"
)

var errEmailTaken = apperror.New(apperror.KindConflict, "email_taken", "newEmail belongs to another account, which its learner must delete first")

// ChangeEmail moves an account to another address, for the operator. It ends every session, because
// whoever now controls the old address may have signed in.
func (s *Service) ChangeEmail(ctx context.Context, rawEmail, rawNewEmail string) (*User, error) {
	newEmail, err := NormalizeEmail(rawNewEmail)
	if err != nil {
		return nil, apperror.NewInvalidField("newEmail", invalidEmailMessage)
	}
	user, err := s.FindUserByEmail(ctx, rawEmail)
	if err != nil {
		return nil, err
	}
	var sessions []sessionRow
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(user).Updates(User{Email: newEmail, AuthID: emailAuthIDPrefix + newEmail}).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.Returning{}).Delete(&sessions, "user_id = ?", user.ID).Error
	})
	if database.IsUniqueViolation(err) {
		return nil, errEmailTaken
	}
	if err != nil {
		return nil, fmt.Errorf("change address of user %s: %w", user.ID, err)
	}
	for _, session := range sessions {
		s.writeTombstone(sessionTombstones, session.ID)
	}
	s.Hub.Publish(user.ID, realtime.TopicSessions)
	return user, nil
}
