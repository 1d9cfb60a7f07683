package account

import (
	"fmt"

	"gangway/api"
	"gangway/internal/mail"
)

// The subject holds the code, so that a learner on a slow connection need not open the message.
var codeMessageFormats = map[api.ExplainLang]struct{ subject, body string }{
	api.ExplainLangEn: {
		subject: "Your Gangway code: %s",
		body: "Your Gangway sign-in code is %s.\n\n" +
			"Enter it in the app within %d minutes. Do not share it with anyone.\n\n" +
			"If you did not ask for this code, you can ignore this e-mail.\n",
	},
	api.ExplainLangTr: {
		subject: "Gangway giriş kodunuz: %s",
		body: "Gangway giriş kodunuz: %s\n\n" +
			"Kodu %d dakika içinde uygulamaya girin. Kimseyle paylaşmayın.\n\n" +
			"Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.\n",
	},
}

func buildCodeMessage(email, code string, explainLang api.ExplainLang) mail.Message {
	formats := codeMessageFormats[explainLang]
	return mail.Message{
		To:      email,
		Subject: fmt.Sprintf(formats.subject, code),
		Body:    fmt.Sprintf(formats.body, code, int(codeLifetime.Minutes())),
	}
}
