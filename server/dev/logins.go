package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"cloud.google.com/go/civil"

	"gangway/api"
	"gangway/internal/account"
	"gangway/internal/account/accounttest"
	"gangway/internal/app"
	"gangway/internal/apperror"
	"gangway/internal/assessment/assessmenttest"
)

const (
	loginCourseID = "en-a1"
	lessonsPerDay = 3
)

// testLogin is a learner of English whose history goes through the real services. Its events and its
// grant have fixed ids, so creating it again adds only what newly published content allows.
type testLogin struct {
	email       string
	description string
	// name is empty for a learner who has not been through onboarding.
	name                string
	tier                api.PaidTier
	finishedLessonCount int
	hasCertificate      bool
}

var testLogins = []testLogin{
	{email: "new@example.com", description: "new learner"},
	{email: "free@example.com", description: "free, with cards due", name: "Elif Yılmaz", finishedLessonCount: 2},
	{
		email: "premium@example.com", description: "Premium, with 39 of 40 A1 lessons done",
		name: "Mert Demir", tier: api.PaidTierPremium, finishedLessonCount: 39,
	},
	{
		email: "gold@example.com", description: "Gold, with the A1 certificate",
		name: "Çağrı Işık", tier: api.PaidTierGold, finishedLessonCount: 40, hasCertificate: true,
	},
}

func createTestLogins(ctx context.Context, instance *app.App) error {
	for _, login := range testLogins {
		if err := login.create(ctx, instance); err != nil {
			return fmt.Errorf("create test login %s: %w", login.email, err)
		}
	}
	return nil
}

func (l testLogin) create(ctx context.Context, instance *app.App) error {
	signIn, err := instance.Accounts.SignInSocially(ctx, accounttest.FakeTokenPrefix+l.email)
	if err != nil || l.name == "" {
		return err
	}
	if l.tier != "" {
		grant := api.GrantRequest{Tier: l.tier, PlanMonths: 6, GrantID: new("dev-" + signIn.User.ID)}
		if _, err := instance.Billing.GrantSubscription(ctx, signIn.User.ID, grant); err != nil {
			return err
		}
	}
	session, err := instance.Accounts.Authenticate(ctx, signIn.Token)
	if err != nil {
		return err
	}
	events, err := l.buildEvents(ctx, instance)
	if err != nil {
		return err
	}
	if err := syncEvents(ctx, instance, session, events); err != nil || !l.hasCertificate {
		return err
	}
	return passExam(ctx, instance, session.User)
}

// passExam does nothing if the exam is passed or not published.
func passExam(ctx context.Context, instance *app.App, user *account.User) error {
	attempt, err := instance.Assessments.StartExam(ctx, user, api.ExamStart{StudyLang: api.StudyLangEn, Level: new(api.LevelA1)})
	if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return nil
	}
	if err != nil {
		return err
	}
	answers, err := assessmenttest.GetAnswerKey(ctx, instance.DB, attempt.ID)
	if err != nil {
		return err
	}
	_, err = instance.Assessments.SubmitExam(ctx, user.ID, attempt.ID, answers)
	return err
}

// buildEvents returns the onboarding and a streak of lessons that ends yesterday.
func (l testLogin) buildEvents(ctx context.Context, instance *app.App) ([]api.SyncEvent, error) {
	db, now := instance.DB.WithContext(ctx), instance.Clock.Now()
	onboarding := newEvent("dev-onboarding", api.SyncEventTypeSettingsChanged, now)
	onboarding.Settings = &api.UserSettings{
		DisplayName: &l.name, CertificateName: &l.name, Track: new(api.TrackOcean), Position: new(api.PositionRestaurant),
	}
	events := []api.SyncEvent{onboarding}

	var lessonIDs []string
	err := db.Table("lessons").Where("course_id = ? AND NOT is_retired", loginCourseID).
		Order("sort_order").Limit(l.finishedLessonCount).Pluck("id", &lessonIDs).Error
	if err != nil {
		return nil, err
	}
	for index, lessonID := range lessonIDs {
		var itemIDs []string
		if err := db.Table("items").Where("lesson_id = ?", lessonID).Pluck("id", &itemIDs).Error; err != nil {
			return nil, err
		}
		daysAgo := 1 + (len(lessonIDs)-1-index)/lessonsPerDay
		event := newEvent(fmt.Sprintf("dev-lesson-%d", index), api.SyncEventTypeLessonFinished, now.AddDate(0, 0, -daysAgo))
		event.LessonID, event.CorrectItemIds = &lessonID, &itemIDs
		events = append(events, event)
	}
	return events, nil
}

func newEvent(id string, eventType api.SyncEventType, occurredAt time.Time) api.SyncEvent {
	return api.SyncEvent{ID: id, Type: eventType, OccurredAt: occurredAt, LocalDate: civil.DateOf(occurredAt.Local())}
}

func syncEvents(ctx context.Context, instance *app.App, session *account.Session, events []api.SyncEvent) error {
	now := instance.Clock.Now()
	request := api.SyncRequest{SentAt: now, LocalDate: civil.DateOf(now.Local()), Cursor: &session.User.Revision}
	for _, event := range events {
		data, err := json.Marshal(event)
		if err != nil {
			return err
		}
		request.Events = append(request.Events, data)
	}
	response, err := instance.Progress.Sync(ctx, session, request)
	if len(response.RejectedEvents) > 0 {
		return fmt.Errorf("event %s was rejected with %s", response.RejectedEvents[0].ID, response.RejectedEvents[0].Code)
	}
	return err
}
