package web

import (
	"slices"

	"cloud.google.com/go/civil"

	"gangway/api"
	"gangway/internal/seed"
)

var verifyTemplate = parsePage("verify.html")

// verifyPage is the data of the verification page and of the code form.
type verifyPage struct {
	layout
	DownloadURL string
	CheckDate   civil.Date
	// Input is kept in the form when the visitor may want to correct it.
	Input        string
	ErrorMessage string
	Results      []result
}

// The statuses of a result, which are also CSS classes.
const (
	statusValid     = "valid"
	statusRevoked   = "revoked"
	statusWithdrawn = "withdrawn"
	statusNotFound  = "not-found"
)

type result struct {
	Code   string
	Status string
	// Certificate is set only for a valid one.
	Certificate *api.Certificate
}

// examDescription is what one kind of exam asks.
type examDescription struct {
	examTexts
	Quotas []seed.Quota
}

func newResult(code string, found *api.Certificate) result {
	switch {
	case found == nil:
		return result{Code: code, Status: statusNotFound}
	case found.IsWithdrawn:
		return result{Code: code, Status: statusWithdrawn}
	case found.Revoked:
		return result{Code: code, Status: statusRevoked}
	default:
		return result{Code: code, Status: statusValid, Certificate: found}
	}
}

// DescribeExams returns one description for each kind of exam among the valid certificates.
func (p *verifyPage) DescribeExams() []examDescription {
	var descriptions []examDescription
	for _, result := range p.Results {
		if result.Certificate == nil {
			continue
		}
		kindTexts, key := p.Texts.LevelExam, seed.BankKey{Kind: seed.BankExam}
		if position := result.Certificate.Position; position != nil {
			kindTexts, key.Position = p.Texts.PositionExam, string(*position)
		}
		if !slices.ContainsFunc(descriptions, func(known examDescription) bool { return known.examTexts == kindTexts }) {
			descriptions = append(descriptions, examDescription{kindTexts, key.Quotas()})
		}
	}
	return descriptions
}
