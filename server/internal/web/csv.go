package web

import (
	"bytes"

	"gangway/internal/certificate"
	"gangway/internal/spreadsheet"
)

// renderCSV returns one row for each result, below a header row.
func renderCSV(data *verifyPage) ([]byte, error) {
	t := data.Texts
	rows := [][]string{{t.Code, t.Status, t.Name, t.Language, t.Level, t.Position, t.IssueDate, t.CheckDate}}
	for _, result := range data.Results {
		var name, language, level, position, issueDate string
		if found := result.Certificate; found != nil {
			name, language, issueDate = found.NameOnCertificate, certificate.LanguageNames[t.Lang][found.StudyLang], t.FormatDate(found.IssueDate)
			if found.Level != nil {
				level = string(*found.Level)
			} else {
				position = certificate.PositionNames[t.Lang][*found.Position]
			}
		}
		status := t.Statuses[result.Status].Label
		rows = append(rows, []string{result.Code, status, name, language, level, position, issueDate, t.FormatDate(data.CheckDate)})
	}
	var body bytes.Buffer
	err := spreadsheet.WriteCSV(&body, t.csvSeparator, rows)
	return body.Bytes(), err
}
