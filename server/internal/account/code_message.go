package account

import (
	"fmt"

	"gangway/api"
	"gangway/internal/mail"
)

// The subject holds the code, so that a learner on a slow connection need not open the message.
var codeMessageFormats = map[codePurpose]map[api.ExplainLang]struct{ subject, body string }{
	purposeSignIn: {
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
	},
	purposeDeletion: {
		api.ExplainLangEn: {
			subject: "Code to delete your Gangway account: %s",
			body: "The code to delete your Gangway account is %s.\n\n" +
				"Entering it on the deletion page within %d minutes deletes the account for good. Do not share it with anyone.\n\n" +
				"If you did not ask for this code, ignore this e-mail. Your account stays as it is.\n",
		},
		api.ExplainLangTr: {
			subject: "Gangway hesabınızı silme kodu: %s",
			body: "Gangway hesabınızı silme kodunuz: %s\n\n" +
				"Bu kodu %d dakika içinde hesap silme sayfasına girerseniz hesabınız kalıcı olarak silinir. Kimseyle paylaşmayın.\n\n" +
				"Bu kodu siz istemediyseniz bu e-postayı yok sayın. Hesabınız olduğu gibi kalır.\n",
		},
	},
}

func buildCodeMessage(row *signInCode, code string) mail.Message {
	formats := codeMessageFormats[row.Purpose][row.ExplainLang]
	return mail.Message{
		To:      row.Email,
		Subject: fmt.Sprintf(formats.subject, code),
		Body:    fmt.Sprintf(formats.body, code, int(codeLifetime.Minutes())),
	}
}
