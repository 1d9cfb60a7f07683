package progress

import (
	"gangway/api"
	"gangway/internal/apperror"
)

// eventType is everything that the server knows of one type of event.
type eventType struct {
	// requiredFields are never nil in a parsed event.
	requiredFields []string
	// normalize, if set, checks the rules that the OpenAPI schema cannot express, and may change the
	// event's text. It fails with an *apperror.Error.
	normalize func(api.SyncEvent) error
	// requestRows, if set, names the rows that apply reads.
	requestRows func(*batch, api.SyncEvent)
	// apply does no I/O, and changes nothing if it returns a rejection.
	apply func(*batch, api.SyncEvent) (rejection *apperror.Error)
}

var eventTypes = map[api.SyncEventType]eventType{
	api.SyncEventTypeLessonStep: {
		requiredFields: []string{"lessonId", "stepIndex"},
		requestRows:    (*batch).requestLessonProgress,
		apply:          (*batch).saveLessonStep,
	},
	api.SyncEventTypeLessonFinished: {
		requiredFields: []string{"lessonId"},
		requestRows:    (*batch).requestFinishedLessonRows,
		apply:          (*batch).finishLesson,
	},
	api.SyncEventTypeCardAdded: {
		requiredFields: []string{"itemId"},
		requestRows:    (*batch).requestCard,
		apply:          (*batch).addItemCard,
	},
	api.SyncEventTypeCardReviewed: {
		requiredFields: []string{"itemId", "rating"},
		requestRows:    (*batch).requestCard,
		apply:          (*batch).reviewCard,
	},
	api.SyncEventTypeCardReviewUndone: {
		requiredFields: []string{"itemId", "reviewEventId"},
		requestRows:    (*batch).requestCard,
		apply:          (*batch).undoRating,
	},
	api.SyncEventTypeReviewFinished: {
		requiredFields: []string{"answeredCount"},
		requestRows:    (*batch).requestStudyDate,
		apply:          (*batch).finishReview,
	},
	api.SyncEventTypePracticeAnswered: {
		requiredFields: []string{"isCorrect"},
		requestRows:    (*batch).requestPracticeRows,
		apply:          (*batch).applyPracticeAnswer,
	},
	api.SyncEventTypeSettingsChanged: {
		requiredFields: []string{"settings"},
		normalize:      normalizeSettings,
		apply:          (*batch).changeSettings,
	},
	api.SyncEventTypePhraseSaved: {
		requiredFields: []string{"phraseId", "studyLang", "textTarget", "explanation"},
		normalize:      normalizePhrase,
		requestRows:    (*batch).requestPhraseRows,
		apply:          (*batch).savePhrase,
	},
	api.SyncEventTypePhraseDeleted: {
		requiredFields: []string{"phraseId"},
		requestRows:    (*batch).requestPhraseRows,
		apply:          (*batch).deletePhrase,
	},
	api.SyncEventTypeProblemReported: {
		requiredFields: []string{"itemId", "reason", "note"},
		normalize:      normalizeReport,
		apply:          (*batch).addReport,
	},
	api.SyncEventTypeFavoriteChanged: {
		requiredFields: []string{"itemId", "isFavorite"},
		requestRows:    (*batch).requestFavoriteRows,
		apply:          (*batch).changeFavorite,
	},
	api.SyncEventTypeInterviewAnswerSaved: {
		requiredFields: []string{"lessonId", "answerText", "blankValues"},
		normalize:      normalizeAnswer,
		requestRows:    (*batch).requestInterviewAnswer,
		apply:          (*batch).saveAnswerText,
	},
	api.SyncEventTypeInterviewAnswerRehearsed: {
		requiredFields: []string{"lessonId", "rehearsalLevel"},
		requestRows:    (*batch).requestInterviewAnswer,
		apply:          (*batch).saveRehearsal,
	},
	api.SyncEventTypeInterviewAnswerChecked: {
		requiredFields: []string{"lessonId", "passedChecks"},
		requestRows:    (*batch).requestInterviewAnswer,
		apply:          (*batch).saveSelfCheck,
	},
}
