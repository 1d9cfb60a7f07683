package config

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strconv"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// parsersByType accepts spaces around the items of a list and around the numbers of a price list.
var parsersByType = map[reflect.Type]env.ParserFunc{
	reflect.TypeFor[[]string](): func(value string) (any, error) { return strings.Fields(strings.ReplaceAll(value, ",", " ")), nil },
	reflect.TypeFor[int]():      func(value string) (any, error) { return strconv.Atoi(strings.TrimSpace(value)) },
}

var formatsByType = map[reflect.Type]string{
	reflect.TypeFor[int]():           "an integer",
	reflect.TypeFor[uint16]():        "an integer from 0 to 65535",
	reflect.TypeFor[time.Duration](): "a duration with a unit, such as 30s",
	reflect.TypeFor[slog.Level]():    "debug, info, warn or error",
	reflect.TypeFor[map[int]int]():   "months and prices in hundredths, such as 1:999,3:2499,6:3999",
}

func parseVariables(variables map[string]string) (Config, error) {
	return env.ParseAsWithOptions[Config](env.Options{Environment: variables, FuncMap: parsersByType})
}

// checkVariables names each variable that is missing or malformed. It parses them one at a time,
// because an env.ParseError names only the Go field, which PORT and SMTP_PORT share.
func checkVariables(variables map[string]string) error {
	fields, err := env.GetFieldParams(&Config{})
	if err != nil {
		return err
	}
	var errs []error
	for _, field := range fields {
		name, value := field.Key, variables[field.Key]
		if field.NotEmpty && value == "" {
			errs = append(errs, fmt.Errorf("%s is required", name))
		}
		_, err := parseVariables(map[string]string{name: value})
		if parseErr, isParseError := errors.AsType[env.ParseError](err); isParseError {
			errs = append(errs, fmt.Errorf("%s must be %s, got %q", name, cmp.Or(formatsByType[parseErr.Type], parseErr.Type.String()), value))
		}
	}
	return errors.Join(errs...)
}
