package seed

import "strings"

func expandSymbols(_, text string) string {
	return strings.ReplaceAll(text, "/", ", ")
}
