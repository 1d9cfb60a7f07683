package account

import (
	"net/mail"
	"strings"
	"unicode"

	"gangway/internal/apperror"
)

const maxEmailLength = 254 // RFC 5321

// NormalizeEmail trims and lower-cases a bare ASCII address.
func NormalizeEmail(rawEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(rawEmail))
	_, domain, _ := strings.Cut(email, "@")
	isASCII := !strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII })
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !isASCII || !strings.Contains(domain, ".") || len(email) > maxEmailLength {
		return "", apperror.NewInvalidField("email", "must be an address such as name@example.com")
	}
	return email, nil
}
