package web

type deletionTexts struct {
	Title, Introduction, Retained                string
	Losses                                       []string
	EmailLabel, EmailHint, SendLabel             string
	CodeLabel, CodeHintFormat, DeleteLabel       string
	ResendLabel, DoneTitle, DoneMessage          string
	InvalidEmail, InvalidCode, AttemptsExhausted string
	RateLimitedFormat, NoAccount, Unavailable    string
}

var englishDeletionTexts = deletionTexts{
	Title:        "Delete your account",
	Introduction: "This deletes your Gangway account at once and cannot be undone. You will lose:",
	Losses: []string{
		"Your progress, review cards, own phrases and interview answers",
		"The remaining days of your plan",
		"Your certificates: employers will see them as revoked, without your name",
	},
	Retained:          "We keep payment records, without your name or address. To save a copy of your data first, choose Settings, then Export my data, in the app.",
	EmailLabel:        "E-mail address of the account",
	EmailHint:         "We send a code to this address. Nothing is deleted until you enter it.",
	SendLabel:         "Send me a code",
	CodeLabel:         "6-digit code",
	CodeHintFormat:    "Enter the deletion code sent to %s. A code is valid for 10 minutes.",
	DeleteLabel:       "Delete my account for good",
	ResendLabel:       "Send a new code",
	DoneTitle:         "Your account is deleted",
	DoneMessage:       "A signed-in phone erases its copy the next time the app is opened online. Uninstalling the app erases it too.",
	InvalidEmail:      "Enter an e-mail address such as name@example.com.",
	InvalidCode:       "This code is wrong or has expired. Check it, or ask for a new one.",
	AttemptsExhausted: "You have used all 5 tries. Ask for a new code.",
	RateLimitedFormat: "Too many tries. Please try again in %.0f min.",
	NoAccount:         "No Gangway account has this address, so there is nothing to delete. Did you sign up with another one?",
	Unavailable:       "This is not working right now. Please try again in a few minutes.",
}

var turkishDeletionTexts = deletionTexts{
	Title:        "Hesabınızı silin",
	Introduction: "Gangway hesabınız hemen silinir ve bu işlem geri alınamaz. Şunları kaybedersiniz:",
	Losses: []string{
		"İlerlemeniz, tekrar kartlarınız, kendi ifadeleriniz ve mülakat yanıtlarınız",
		"Paketinizin kalan günleri",
		"Sertifikalarınız: işverenler bunları adınız olmadan, iptal edilmiş olarak görür",
	},
	Retained:          "Ödeme kayıtlarını adınız ve adresiniz olmadan saklarız. Önce verilerinizin bir kopyasını almak için uygulamada Ayarlar’dan “Verilerimi dışa aktar”ı seçin.",
	EmailLabel:        "Hesabın e-posta adresi",
	EmailHint:         "Bu adrese bir kod göndereceğiz. Kodu girmeden hiçbir şey silinmez.",
	SendLabel:         "Kod gönder",
	CodeLabel:         "6 haneli kod",
	CodeHintFormat:    "%s adresine gelen silme kodunu girin. Kod 10 dakika geçerlidir.",
	DeleteLabel:       "Hesabımı kalıcı olarak sil",
	ResendLabel:       "Yeni kod gönder",
	DoneTitle:         "Hesabınız silindi",
	DoneMessage:       "Oturumun açık olduğu telefondaki kopya, uygulama internete bağlıyken ilk açıldığında silinir. Uygulamayı kaldırmak da bu kopyayı siler.",
	InvalidEmail:      "ad@example.com gibi bir e-posta adresi girin.",
	InvalidCode:       "Kod yanlış ya da süresi dolmuş. Kontrol edin veya yeni kod isteyin.",
	AttemptsExhausted: "5 deneme hakkınız bitti. Yeni bir kod isteyin.",
	RateLimitedFormat: "Çok fazla deneme yapıldı. %.0f dakika sonra tekrar deneyin.",
	NoAccount:         "Bu adrese ait bir Gangway hesabı yok. Başka bir adresle kaydolmuş olabilir misiniz?",
	Unavailable:       "İşlem şu anda yapılamıyor. Birkaç dakika sonra tekrar deneyin.",
}
