package main

import (
	"context"
	"fmt"
	"io"
	"sync"

	"gangway/internal/mail"
	"gangway/internal/mail/mailtest"
)

// FakeMailer prints messages and remembers the newest sign-in code of each address.
type FakeMailer struct {
	output io.Writer
	codes  sync.Map
}

// Send implements mail.Sender.
func (f *FakeMailer) Send(_ context.Context, message mail.Message) (err error) {
	if code := mailtest.FindSignInCode(message); code != "" {
		f.codes.Store(message.To, code)
		_, err = fmt.Fprintf(f.output, "Sign-in code for %s: %s\n", message.To, code)
	} else {
		_, err = fmt.Fprintf(f.output, "Mail to %s: %s\n", message.To, message.Subject)
	}
	return err
}
