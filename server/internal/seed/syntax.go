package seed

import (
	"bytes"
	"errors"
	"io"
	"slices"

	"go.yaml.in/yaml/v4"
)

const (
	unclosedQuoteMessage = "found unexpected end of stream"
	// maxReparseCount keeps the search for an unclosed quote linear in the size of the file.
	maxReparseCount = 3
)

// syntaxHints names the usual causes of the parser's least helpful messages.
var syntaxHints = map[string]string{
	"found character that cannot start any token":    "; indent with spaces, not tabs, and quote a text that starts with @, % or `",
	"mapping values are not allowed in this context": `; quote a text that contains ": ", and check the indentation and that the line above has a normal space after its key`,
	"did not find expected key":                      "; check the indentation, and put single quotes around a text that starts with a quotation mark",
	"did not find expected '-' indicator":            "; check the indentation",
	"did not find expected <document start>":         `; the file must hold one YAML document, so remove any "---" line above and check the indentation`,
}

// unterminatedTokenMessages are the errors whose cause is at the start of the token (ContextMark),
// not at the position where the parser stopped (Mark).
var unterminatedTokenMessages = []string{
	unclosedQuoteMessage,
	"could not find expected ':'",
	"did not find expected ',' or ']'",
	"did not find expected ',' or '}'",
}

// parseDocuments also returns the documents that precede an error.
func parseDocuments(data []byte) ([]*yaml.Node, error) {
	parser := yaml.NewDecoder(bytes.NewReader(data))
	var documents []*yaml.Node
	for {
		var document yaml.Node
		if err := parser.Decode(&document); errors.Is(err, io.EOF) {
			return documents, nil
		} else if err != nil {
			return documents, err
		}
		documents = append(documents, &document)
	}
}

// describeSyntaxError returns the line and the cause of the error that parseDocuments gave for data.
func describeSyntaxError(data []byte, err error) (line int, cause string) {
	loadErr, isLoadError := errors.AsType[*yaml.LoadError](err)
	if !isLoadError {
		return 1, err.Error()
	}
	if quoteLine := findUnclosedQuoteLine(data, loadErr); quoteLine > 0 {
		return quoteLine, "the quote that opens on this line is not closed"
	}
	return getErrorLine(data, loadErr), loadErr.Message + syntaxHints[loadErr.Message]
}

func getErrorLine(data []byte, err *yaml.LoadError) int {
	switch {
	case err.Stage == yaml.ReaderStage: // This stage reports only a byte offset.
		return 1 + bytes.Count(data[:min(err.Mark.Index, len(data))], []byte("\n"))
	case slices.Contains(unterminatedTokenMessages, err.Message):
		return err.ContextMark.Line
	default:
		return err.Mark.Line
	}
}

// findUnclosedQuoteLine returns the line of the unclosed quote that caused err, or 0. YAML continues
// such a text up to the next quotation mark in the file and fails only after it. Without the lines
// from err onward, the input ends inside the text, and the parser reports where that text starts.
func findUnclosedQuoteLine(data []byte, err *yaml.LoadError) int {
	lines := slices.Collect(bytes.Lines(data))
	for range maxReparseCount {
		line := getErrorLine(data, err)
		if err.Message == unclosedQuoteMessage {
			return line
		}
		lines = lines[:min(max(line-1, 0), len(lines))]
		if _, prefixErr := parseDocuments(bytes.Join(lines, nil)); !errors.As(prefixErr, &err) {
			break
		}
	}
	return 0
}
