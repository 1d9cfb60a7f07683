package account

import (
	"net/mail"
	"strings"
	"unicode"

	"gangway/internal/apperror"
)

const (
	maxEmailLength      = 254 // RFC 5321
	emailAuthIDPrefix   = "email:"
	invalidEmailMessage = "must be an address such as name@example.com"
)

// NormalizeEmail trims and lower-cases a bare ASCII address.
func NormalizeEmail(rawEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(rawEmail))
	_, domain, _ := strings.Cut(email, "@")
	isASCII := !strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII })
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !isASCII || !strings.Contains(domain, ".") || len(email) > maxEmailLength {
		return "", apperror.NewInvalidField("email", invalidEmailMessage)
	}
	return email, nil
}

// getMailbox maps the variants of a normalized address that reach one inbox to one value.
func getMailbox(email string) string {
	localPart, domain, _ := strings.Cut(email, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	if domain == "gmail.com" || domain == "googlemail.com" {
		return strings.ReplaceAll(localPart, ".", "") + "@gmail.com"
	}
	return localPart + "@" + domain
}
