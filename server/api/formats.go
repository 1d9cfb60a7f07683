package api

import (
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// The range admits any plausible wrong device clock and keeps date arithmetic from overflowing.
const (
	minYear = 1900
	maxYear = 2200
)

// kin-openapi's own validators are regular expressions, which accept 30 February.
func init() {
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected an RFC 3339 value in the years %d to %d", minYear, maxYear)
		}
		return nil
	})
}
