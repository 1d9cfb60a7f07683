package progress

import (
	"time"

	"cloud.google.com/go/civil"

	"gangway/api"
	"gangway/internal/review"
)

// Rows travel to and from PostgreSQL as JSON, so their JSON names are their column names.

type versioned struct {
	Revision int64 `json:"revision"`
}

func (v versioned) getRevision() int64 { return v.Revision }

type lessonProgress struct {
	versioned
	LessonID       string     `json:"lesson_id"`
	StepIndex      int        `json:"step_index"`
	CorrectItemIDs []string   `json:"correct_item_ids"`
	RetryItemIDs   []string   `json:"retry_item_ids"`
	UpdatedAt      time.Time  `json:"updated_at"`
	Score          int        `json:"score"`
	ScoredAt       *time.Time `json:"scored_at"`
	CompletedAt    *time.Time `json:"completed_at"`
}

func (p *lessonProgress) toAPI() api.LessonProgress {
	status := api.LessonProgressStatusInProgress
	if p.CompletedAt != nil {
		status = api.LessonProgressStatusDone
	}
	return api.LessonProgress{
		LessonID:       p.LessonID,
		Status:         status,
		StepIndex:      p.StepIndex,
		CorrectItemIds: p.CorrectItemIDs,
		RetryItemIds:   p.RetryItemIDs,
		UpdatedAt:      p.UpdatedAt,
		Score:          p.Score,
		ScoredAt:       p.ScoredAt,
		CompletedAt:    p.CompletedAt,
	}
}

type item struct {
	ID            string  `json:"id"`
	TextTarget    string  `json:"text_target"`
	ExplanationTr string  `json:"explanation_tr"`
	ExplanationEn string  `json:"explanation_en"`
	ImageURL      *string `json:"image_url"`
	AudioURL      *string `json:"audio_url"`
	IsRecording   bool    `json:"is_recording"`
}

type card struct {
	versioned
	review.Schedule
	ItemID       string        `json:"item_id"`
	StudyLang    api.StudyLang `json:"study_lang"`
	AddedAt      time.Time     `json:"added_at"`
	TextRevision int64         `json:"text_revision"`
	// isNew marks a card that has no stored row yet.
	isNew bool
}

// cardWithItem has an Item only if the device lacks its text.
type cardWithItem struct {
	card
	Item *item `json:"item"`
}

func (c *cardWithItem) toAPI() api.ReviewCard {
	result := api.ReviewCard{
		ItemID:         c.ItemID,
		StudyLang:      c.StudyLang,
		IntervalDays:   c.IntervalDays,
		Ease:           float64(c.EaseTenths) / 10,
		DueDate:        c.DueDate,
		Lapses:         c.Lapses,
		ReviewCount:    c.ReviewCount,
		LastReviewDate: c.LastReviewDate,
		AddedAt:        c.AddedAt,
	}
	if item := c.Item; item != nil {
		result.TextTarget, result.ExplanationTr, result.ExplanationEn = &item.TextTarget, &item.ExplanationTr, &item.ExplanationEn
		result.ImageURL, result.AudioURL, result.IsRecording = item.ImageURL, item.AudioURL, &item.IsRecording
	}
	return result
}

type studyDate struct {
	versioned
	Date civil.Date `json:"study_date"`
}

func (d *studyDate) toAPI() api.LocalDate { return d.Date }

type phrase struct {
	versioned
	ID          string         `json:"id"`
	StudyLang   *api.StudyLang `json:"study_lang"`
	TextTarget  *string        `json:"text_target"`
	Explanation *string        `json:"explanation"`
	IsDeleted   bool           `json:"is_deleted"`
	UpdatedAt   time.Time      `json:"updated_at"`
}

func (p *phrase) toAPI() api.Phrase {
	return api.Phrase{
		ID:          p.ID,
		StudyLang:   p.StudyLang,
		TextTarget:  p.TextTarget,
		Explanation: p.Explanation,
		IsDeleted:   p.IsDeleted,
		UpdatedAt:   p.UpdatedAt,
	}
}

type favorite struct {
	versioned
	ItemID     string    `json:"item_id"`
	IsFavorite bool      `json:"is_favorite"`
	UpdatedAt  time.Time `json:"updated_at"`
}

func (f *favorite) toAPI() api.Favorite {
	return api.Favorite{ItemID: f.ItemID, IsFavorite: f.IsFavorite}
}
