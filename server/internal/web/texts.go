package web

import (
	"fmt"
	"time"

	"golang.org/x/text/language"

	"gangway/api"
	"gangway/internal/certificate"
)

// texts holds everything that the page says in one language.
type texts struct {
	Lang, OtherLang   api.ExplainLang
	OtherLanguageName string

	Title, Introduction                                string
	FieldLabel, FieldHint, SubmitLabel, AnotherHeading string
	Code, Status, Name, Language, Level, IssueDate     string
	CheckedOn, Disclaimer                              string
	TooManyCodesFormat, RateLimited, Unavailable       string

	Statuses          map[string]statusTexts
	LevelDescriptions map[api.Level]string
	monthNames        [12]string
}

type statusTexts struct {
	Label, Heading, Explanation string
}

var englishTexts = &texts{
	Lang:               api.ExplainLangEn,
	OtherLang:          api.ExplainLangTr,
	OtherLanguageName:  "Türkçe",
	Title:              "Verify a certificate",
	Introduction:       "Gangway teaches English and German to hotel and cruise staff. Enter the code from a candidate’s certificate to see who earned it and at which level.",
	FieldLabel:         "Certificate code",
	FieldHint:          fmt.Sprintf("A code has %d characters. To check a list, paste up to %d codes, one per line.", certificate.CodeLength, maxCodeCount),
	SubmitLabel:        "Verify",
	AnotherHeading:     "Check another code",
	Code:               "Code",
	Status:             "Status",
	Name:               "Name",
	Language:           "Language",
	Level:              "Level",
	IssueDate:          "Issue date",
	CheckedOn:          "Checked on",
	Disclaimer:         "The exam was taken online without supervision. A Gangway certificate follows CEFR levels; it is not an official CEFR certificate.",
	TooManyCodesFormat: "You can check up to %d codes at a time. Shorten the list and try again.",
	RateLimited:        "Too many codes were checked from your network. Wait a few minutes and try again.",
	Unavailable:        "Certificates cannot be checked right now. Try again in a few minutes.",
	Statuses: map[string]statusTexts{
		statusValid:    {"Valid", "Valid certificate", "Compare the name with the candidate’s ID."},
		statusRevoked:  {"Revoked", "Certificate revoked", "The holder closed the account, so this certificate is no longer valid."},
		statusNotFound: {"Not found", "Certificate not found", "No certificate has this code. Check it for typing mistakes, or ask the candidate for the link."},
	},
	LevelDescriptions: map[api.Level]string{
		api.LevelA1: "Beginner", api.LevelA2: "Elementary",
		api.LevelB1: "Intermediate", api.LevelB2: "Upper intermediate",
		api.LevelC1: "Advanced", api.LevelC2: "Proficient",
	},
	monthNames: [12]string{"January", "February", "March", "April", "May", "June", "July", "August", "September", "October", "November", "December"},
}

var turkishTexts = &texts{
	Lang:               api.ExplainLangTr,
	OtherLang:          api.ExplainLangEn,
	OtherLanguageName:  "English",
	Title:              "Sertifika doğrulama",
	Introduction:       "Gangway, otel ve kruvaziyer çalışanlarına İngilizce ve Almanca öğretir. Sertifikanın kime ait olduğunu ve seviyesini görmek için üzerindeki kodu girin.",
	FieldLabel:         "Sertifika kodu",
	FieldHint:          fmt.Sprintf("Kod %d karakterdir. Liste sorgulamak için her satıra bir tane olmak üzere en fazla %d kod yapıştırın.", certificate.CodeLength, maxCodeCount),
	SubmitLabel:        "Doğrula",
	AnotherHeading:     "Başka bir kod sorgulayın",
	Code:               "Kod",
	Status:             "Durum",
	Name:               "Ad soyad",
	Language:           "Dil",
	Level:              "Seviye",
	IssueDate:          "Veriliş tarihi",
	CheckedOn:          "Sorgu tarihi:",
	Disclaimer:         "Sınav çevrim içi ve gözetimsiz yapılmıştır. Gangway sertifikası CEFR seviyelerini izler; resmî bir CEFR sertifikası değildir.",
	TooManyCodesFormat: "Tek seferde en fazla %d kod sorgulayabilirsiniz. Listeyi kısaltıp yeniden deneyin.",
	RateLimited:        "Ağınızdan çok fazla kod sorgulandı. Birkaç dakika bekleyip yeniden deneyin.",
	Unavailable:        "Sertifikalar şu anda sorgulanamıyor. Birkaç dakika sonra yeniden deneyin.",
	Statuses: map[string]statusTexts{
		statusValid:    {"Geçerli", "Sertifika geçerli", "Adı, adayın kimliğiyle karşılaştırın."},
		statusRevoked:  {"İptal edildi", "Sertifika iptal edildi", "Sahibi hesabını kapattığı için bu sertifika artık geçerli değil."},
		statusNotFound: {"Bulunamadı", "Sertifika bulunamadı", "Bu koda ait bir sertifika yok. Kodu doğru yazdığınızdan emin olun ya da adaydan bağlantıyı isteyin."},
	},
	LevelDescriptions: map[api.Level]string{
		api.LevelA1: "Başlangıç", api.LevelA2: "Temel",
		api.LevelB1: "Orta", api.LevelB2: "Orta üstü",
		api.LevelC1: "İleri", api.LevelC2: "Ustalık",
	},
	monthNames: [12]string{"Ocak", "Şubat", "Mart", "Nisan", "Mayıs", "Haziran", "Temmuz", "Ağustos", "Eylül", "Ekim", "Kasım", "Aralık"},
}

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Turkish})

// selectTexts prefers the visitor's explicit choice to the browser's, and falls back to English.
func selectTexts(chosenLanguage, acceptLanguage string) *texts {
	_, index := language.MatchStrings(languageMatcher, chosenLanguage, acceptLanguage)
	return []*texts{englishTexts, turkishTexts}[index]
}

// FormatDate returns the UTC date with its month spelled out.
func (t *texts) FormatDate(instant time.Time) string {
	year, month, day := instant.UTC().Date()
	return fmt.Sprintf("%d %s %d", day, t.monthNames[month-1], year)
}

// GetLanguageName returns the name of a study language.
func (t *texts) GetLanguageName(studyLang api.StudyLang) string {
	return certificate.LanguageNames[t.Lang][studyLang]
}
