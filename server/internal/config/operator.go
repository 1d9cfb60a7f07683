package config

import (
	"cmp"
	"fmt"
	"net/mail"
	"strings"
)

// Operator is who runs the service, as the public pages name them.
type Operator struct {
	Name  string `env:"OPERATOR_NAME"`
	Email string `env:"SUPPORT_EMAIL"`
	// PostalAddress may be empty.
	PostalAddress string `env:"OPERATOR_ADDRESS"`
}

// applyDefaults fills the empty fields from smtpFrom. Config.validate reports an invalid one.
func (o *Operator) applyDefaults(smtpFrom string) {
	if sender, err := mail.ParseAddress(smtpFrom); err == nil {
		_, domain, _ := strings.Cut(sender.Address, "@")
		o.Name, o.Email = cmp.Or(o.Name, sender.Name, domain), cmp.Or(o.Email, sender.Address)
	}
}

func (o *Operator) validate() error {
	if address, err := mail.ParseAddress(o.Email); o.Email != "" && (err != nil || address.Address != o.Email) {
		return fmt.Errorf("SUPPORT_EMAIL must be an address such as help@example.com, got %q", o.Email)
	}
	return nil
}
