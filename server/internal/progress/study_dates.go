package progress

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"

	"gangway/api"
	"gangway/internal/streak"
)

type studyDate struct {
	SyncedRow
	StudyDate civil.Date `gorm:"primaryKey;type:date"`
	// StudiedAt is JSON because timestamptz drops the UTC offset. It is zero if unknown.
	StudiedAt time.Time `gorm:"serializer:json"`
}

func (d *studyDate) getKey() string { return d.StudyDate.String() }

func (b *batch) requestStudyDate(event api.SyncEvent) {
	b.studyDates.requestRow(event.LocalDate.String())
}

func (b *batch) addStudyDate(event api.SyncEvent) {
	added := &studyDate{StudyDate: event.LocalDate, StudiedAt: event.OccurredAt}
	if b.studyDates.rows[added.getKey()] == nil {
		b.studyDates.rows[added.getKey()] = added
		b.markChanged(&added.SyncedRow)
	}
}

// updateStreak runs after the added dates are saved. It reads the older ones only if an event arrives late.
func (b *batch) updateStreak(tx *gorm.DB) error {
	days := convertToDays(b.studyDates.listRows(b.baseRevision, b.user.Revision))
	if slices.ContainsFunc(days, b.user.Streak.EndsAfter) {
		allDates, err := b.studyDates.loadRows(tx)
		if err != nil {
			return err
		}
		b.user.Streak, days = streak.Streak{}, convertToDays(allDates)
	}
	b.user.Streak = b.user.Streak.Extend(days)
	return nil
}

func convertToDays(rows []*studyDate) (days []streak.Day) {
	for _, row := range rows {
		days = append(days, streak.Day{Date: row.StudyDate, Time: row.StudiedAt})
	}
	return days
}
