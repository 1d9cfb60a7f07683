// Package spreadsheet writes CSV files whose cells a spreadsheet program shows as text.
package spreadsheet

import (
	"encoding/csv"
	"io"
	"regexp"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// convertedCellPattern matches what a spreadsheet would read as a formula, a truth value, a number,
// a time or a date: "=1+1", "true", "007", "12:30", "7 pm", "May 5".
var convertedCellPattern = regexp.MustCompile(`^\s*[=+\-@]|^[\t\r]|^(?i:true|false|wahr|falsch|doğru|yanlış)$|^(\pL+ )?\PL*\d\PL*( \pL+)?$`)

// embeddedFormulaPattern matches a formula after a separator. A program that expects the other
// separator splits even a quoted cell there.
var embeddedFormulaPattern = regexp.MustCompile(`([,;])("*[=+\-@])`)

// WriteCSV writes rows with separator between the cells. A cell that a spreadsheet would convert
// gets a leading apostrophe.
func WriteCSV(output io.Writer, separator rune, rows [][]string) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	escapedRows := make([][]string, len(rows))
	for index, row := range rows {
		for _, cell := range row {
			if convertedCellPattern.MatchString(cell) {
				cell = "'" + cell
			}
			escapedRows[index] = append(escapedRows[index], embeddedFormulaPattern.ReplaceAllString(cell, "$1'$2"))
		}
	}
	writer := csv.NewWriter(output)
	writer.Comma, writer.UseCRLF = separator, true
	return writer.WriteAll(escapedRows)
}
