// Package bank identifies the question bank that an attempt or a certificate belongs to. It does no I/O.
package bank

import (
	"gangway/api"
	"gangway/internal/apperror"
	"gangway/internal/seed"
)

// ID is the value of seed.BankKey.ID, such as "en-a1-exam", "de-bar-exam" or "en-screening".
type ID string

var keysByID = indexKeys()

func indexKeys() map[ID]seed.BankKey {
	keys := map[ID]seed.BankKey{}
	for _, language := range seed.Languages {
		for _, key := range seed.ListBankKeys(language) {
			keys[ID(key.ID())] = key
		}
	}
	return keys
}

// NewExamID returns the bank of a level exam or a position exam.
func NewExamID(subject api.ExamSubject) (ID, error) {
	key := seed.BankKey{Language: string(subject.StudyLang), Kind: seed.BankExam}
	switch {
	case subject.Level != nil && subject.Position == nil:
		key.Level = string(*subject.Level)
	case subject.Position != nil && subject.Level == nil:
		key.Position = string(*subject.Position)
	default:
		return "", apperror.NewInvalidField("level", "expected either level or position")
	}
	return ID(key.ID()), nil
}

// NewScreeningID returns the bank of the screening test.
func NewScreeningID(studyLang api.StudyLang) ID {
	return ID(seed.BankKey{Language: string(studyLang), Kind: seed.BankScreening}.ID())
}

// NewPlacementID returns the bank of the placement test.
func NewPlacementID(studyLang api.StudyLang) ID {
	return ID(seed.BankKey{Language: string(studyLang), Kind: seed.BankPlacement}.ID())
}

// Key returns the parts of id.
func (id ID) Key() seed.BankKey {
	return keysByID[id]
}

// IsExam reports whether a pass on the bank earns a certificate.
func (id ID) IsExam() bool {
	return id.Key().Kind == seed.BankExam
}

// Subject returns the bank's study language, with the level or the position of an exam.
func (id ID) Subject() api.ExamSubject {
	key := id.Key()
	subject := api.ExamSubject{StudyLang: api.StudyLang(key.Language)}
	if key.Level != "" {
		subject.Level = new(api.Level(key.Level))
	}
	if key.Position != "" {
		subject.Position = new(api.Position(key.Position))
	}
	return subject
}
