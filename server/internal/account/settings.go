package account

import (
	"github.com/oapi-codegen/nullable"

	"gangway/api"
	"gangway/internal/conflict"
	"gangway/internal/usertext"
)

const maxNameLength = 60

// NormalizeSettings normalizes the names in settings and checks the rules that the OpenAPI schema
// cannot express.
func NormalizeSettings(settings *api.UserSettings) (err error) {
	if name := settings.DisplayName; name != nil {
		if *name, err = usertext.Normalize("displayName", *name, 0, maxNameLength); err != nil {
			return err
		}
	}
	if name := settings.CertificateName; name != nil {
		if *name, err = NormalizeCertificateName(*name); err != nil {
			return err
		}
	}
	return nil
}

// ApplySettings writes each field of settings for which write wins over the last write.
func (u *User) ApplySettings(settings api.UserSettings, write conflict.Write) {
	recordWrite := func(field string, isPresent bool) bool {
		if !isPresent || !write.Supersedes(u.SettingsWrites[field]) {
			return false
		}
		u.SettingsWrites[field] = write.Stamp
		return true
	}
	if recordWrite("displayName", settings.DisplayName != nil) {
		u.DisplayName = *settings.DisplayName
	}
	if recordWrite("certificateName", settings.CertificateName != nil) {
		u.CertificateName = *settings.CertificateName
	}
	if recordWrite("studyLang", settings.StudyLang != nil) {
		u.StudyLang = *settings.StudyLang
	}
	if recordWrite("explainLang", settings.ExplainLang != nil) {
		u.ExplainLang = *settings.ExplainLang
	}
	if recordWrite("track", settings.Track != nil) {
		u.Track = settings.Track
	}
	if recordWrite("position", settings.Position != nil) {
		u.Position = settings.Position
	}
	if recordWrite("reminderTime", settings.ReminderTime.IsSpecified()) {
		u.ReminderTime = toPointer(settings.ReminderTime)
	}
	if recordWrite("targetDate", settings.TargetDate.IsSpecified()) {
		u.TargetDate = toPointer(settings.TargetDate)
	}
	if recordWrite("planStartDate", settings.PlanStartDate.IsSpecified()) {
		u.PlanStartDate = toPointer(settings.PlanStartDate)
	}
	if recordWrite("targetKind", settings.TargetKind != nil) {
		u.TargetKind = *settings.TargetKind
	}
	if recordWrite("goal", settings.Goal != nil) {
		u.Goal = settings.Goal
	}
	if recordWrite("dailyMinutes", settings.DailyMinutes != nil) {
		u.DailyMinutes = settings.DailyMinutes
	}
	if recordWrite("plannedLessonCount", settings.PlannedLessonCount != nil) {
		u.PlannedLessonCount = settings.PlannedLessonCount
	}
}

func toPointer[T any](value nullable.Nullable[T]) *T {
	if value.IsNull() {
		return nil
	}
	return new(value.MustGet())
}
