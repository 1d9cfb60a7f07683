package web

import (
	"fmt"

	"cloud.google.com/go/civil"
	"golang.org/x/text/language"

	"gangway/api"
	"gangway/internal/assessment"
	"gangway/internal/certificate"
	"gangway/internal/seed"
)

// texts holds what the templates shared by both languages say in one language.
type texts struct {
	Lang, OtherLang   api.ExplainLang
	OtherLanguageName string
	FooterLinks       []footerLink
	Deletion          deletionTexts

	Title, Introduction                                   string
	FieldLabel, FieldHint, SubmitLabel, AnotherHeading    string
	Code, Status, Name, Certificate, Language             string
	Level, Position, IssueDate, CheckDate                 string
	DownloadLabel, Disclaimer                             string
	TestedHeading, Questions, ExamFormat, UntestedHeading string
	Untested                                              []string
	TooManyCodesFormat, RateLimited, Unavailable          string

	Statuses                map[string]statusTexts
	LevelExam, PositionExam examTexts
	LevelDescriptions       map[api.Level]string
	SkillNames              map[string]string
	monthNames              [12]string
	// csvSeparator is the one that Excel expects where the language is spoken.
	csvSeparator rune
}

type footerLink struct {
	Path, Label string
}

type statusTexts struct {
	Label, Heading, Explanation string
}

type examTexts struct {
	Name, Scope string
}

var englishTexts = &texts{
	Lang:               api.ExplainLangEn,
	OtherLang:          api.ExplainLangTr,
	OtherLanguageName:  "Türkçe",
	FooterLinks:        []footerLink{{"support", "Support"}, {"privacy", "Privacy"}, {"terms", "Terms"}, {"delete-account", "Delete account"}},
	Deletion:           englishDeletionTexts,
	Title:              "Verify a certificate",
	Introduction:       "Gangway teaches English and German to hotel and cruise staff. Enter the code from a candidate’s certificate to see who earned it, and for which level or position.",
	FieldLabel:         "Certificate code",
	FieldHint:          fmt.Sprintf("A code has %d characters. To check a list, paste up to %d codes or links, one per line.", certificate.CodeLength, maxCodeCount),
	SubmitLabel:        "Verify",
	AnotherHeading:     "Check another code",
	Code:               "Code",
	Status:             "Status",
	Name:               "Name",
	Certificate:        "Certificate",
	Language:           "Language",
	Level:              "Level",
	Position:           "Position",
	IssueDate:          "Issue date",
	CheckDate:          "Checked on",
	DownloadLabel:      "Download as CSV",
	Disclaimer:         "The exam was taken online without supervision, and nobody checked the candidate’s ID. It is not an official CEFR exam.",
	TestedHeading:      "The exam covered",
	Questions:          "questions",
	ExamFormat:         fmt.Sprintf("Multiple-choice questions in %.0f minutes, after every lesson of the course. The pass mark is %d%%.", assessment.ExamDuration.Minutes(), assessment.PassPercent),
	UntestedHeading:    "It did not cover",
	Untested:           []string{"Speaking", "Writing", "Practical job skills"},
	TooManyCodesFormat: "You can check up to %d codes at a time. Shorten the list and try again.",
	RateLimited:        "Too many codes were checked from your network. Wait a few minutes and try again.",
	Unavailable:        "Certificates cannot be checked right now. Try again in a few minutes.",
	Statuses: map[string]statusTexts{
		statusValid:     {"Valid", "Valid certificate", "Compare the name with the candidate’s ID."},
		statusRevoked:   {"Revoked", "Certificate revoked", "The holder closed the account, so this certificate is no longer valid."},
		statusWithdrawn: {"Revoked", "Certificate revoked", "Gangway withdrew this certificate, so it is no longer valid."},
		statusNotFound:  {"Not found", "Certificate not found", "No certificate has this code. Check it for typing mistakes, or ask the candidate for the link."},
	},
	LevelExam:    examTexts{"Level exam", "General language. The certificate follows CEFR levels; it is not an official CEFR certificate."},
	PositionExam: examTexts{"Position exam", "The language of one job: understanding guests and colleagues, and choosing the right reply. It claims no CEFR level."},
	LevelDescriptions: map[api.Level]string{
		api.LevelA1: "Beginner", api.LevelA2: "Elementary",
		api.LevelB1: "Intermediate", api.LevelB2: "Upper intermediate",
		api.LevelC1: "Advanced", api.LevelC2: "Proficient",
	},
	SkillNames: map[string]string{
		seed.SkillListening: "Listening", seed.SkillReading: "Reading", seed.SkillGrammar: "Grammar", seed.SkillVocabulary: "Vocabulary",
	},
	monthNames:   [12]string{"January", "February", "March", "April", "May", "June", "July", "August", "September", "October", "November", "December"},
	csvSeparator: ',',
}

var turkishTexts = &texts{
	Lang:               api.ExplainLangTr,
	OtherLang:          api.ExplainLangEn,
	OtherLanguageName:  "English",
	FooterLinks:        []footerLink{{"support", "Destek"}, {"privacy", "Gizlilik"}, {"terms", "Koşullar"}, {"delete-account", "Hesabı sil"}},
	Deletion:           turkishDeletionTexts,
	Title:              "Sertifika doğrulama",
	Introduction:       "Gangway, otel ve kruvaziyer çalışanlarına İngilizce ve Almanca öğretir. Sertifikanın kime, hangi seviye ya da pozisyon için verildiğini görmek için üzerindeki kodu girin.",
	FieldLabel:         "Sertifika kodu",
	FieldHint:          fmt.Sprintf("Kod %d karakterdir. Liste sorgulamak için her satıra bir tane olmak üzere en fazla %d kod ya da bağlantı yapıştırın.", certificate.CodeLength, maxCodeCount),
	SubmitLabel:        "Doğrula",
	AnotherHeading:     "Başka bir kod sorgulayın",
	Code:               "Kod",
	Status:             "Durum",
	Name:               "Ad soyad",
	Certificate:        "Sertifika",
	Language:           "Dil",
	Level:              "Seviye",
	Position:           "Pozisyon",
	IssueDate:          "Veriliş tarihi",
	CheckDate:          "Sorgu tarihi",
	DownloadLabel:      "CSV olarak indir",
	Disclaimer:         "Sınav çevrim içi ve gözetimsiz yapılmış, adayın kimliği kontrol edilmemiştir. Resmî bir CEFR sınavı değildir.",
	TestedHeading:      "Sınavda ölçülenler",
	Questions:          "soru",
	ExamFormat:         fmt.Sprintf("Kursun tüm dersleri bitince girilen, %.0f dakikalık çoktan seçmeli sınav. Geçme notu %%%d.", assessment.ExamDuration.Minutes(), assessment.PassPercent),
	UntestedHeading:    "Ölçülmeyenler",
	Untested:           []string{"Konuşma", "Yazma", "Mesleki uygulama"},
	TooManyCodesFormat: "Tek seferde en fazla %d kod sorgulayabilirsiniz. Listeyi kısaltıp yeniden deneyin.",
	RateLimited:        "Ağınızdan çok fazla kod sorgulandı. Birkaç dakika bekleyip yeniden deneyin.",
	Unavailable:        "Sertifikalar şu anda sorgulanamıyor. Birkaç dakika sonra yeniden deneyin.",
	Statuses: map[string]statusTexts{
		statusValid:     {"Geçerli", "Sertifika geçerli", "Adı, adayın kimliğiyle karşılaştırın."},
		statusRevoked:   {"İptal edildi", "Sertifika iptal edildi", "Sahibi hesabını kapattığı için bu sertifika artık geçerli değil."},
		statusWithdrawn: {"İptal edildi", "Sertifika iptal edildi", "Gangway tarafından geri alındığı için bu sertifika artık geçerli değil."},
		statusNotFound:  {"Bulunamadı", "Sertifika bulunamadı", "Bu koda ait bir sertifika yok. Kodu doğru yazdığınızdan emin olun ya da adaydan bağlantıyı isteyin."},
	},
	LevelExam:    examTexts{"Seviye sınavı", "Genel dil yeterliği. Sertifika CEFR seviyelerini izler; resmî bir CEFR sertifikası değildir."},
	PositionExam: examTexts{"Pozisyon sınavı", "Bir işin dili: misafirleri ve iş arkadaşlarını anlayıp doğru yanıtı seçme. Bir CEFR seviyesi belirtmez."},
	LevelDescriptions: map[api.Level]string{
		api.LevelA1: "Başlangıç", api.LevelA2: "Temel",
		api.LevelB1: "Orta", api.LevelB2: "Orta üstü",
		api.LevelC1: "İleri", api.LevelC2: "Ustalık",
	},
	SkillNames: map[string]string{
		seed.SkillListening: "Dinleme", seed.SkillReading: "Okuma", seed.SkillGrammar: "Dil bilgisi", seed.SkillVocabulary: "Kelime bilgisi",
	},
	monthNames:   [12]string{"Ocak", "Şubat", "Mart", "Nisan", "Mayıs", "Haziran", "Temmuz", "Ağustos", "Eylül", "Ekim", "Kasım", "Aralık"},
	csvSeparator: ';',
}

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Turkish})

// selectTexts prefers the visitor's explicit choice to the browser's, and falls back to English.
func selectTexts(chosenLanguage, acceptLanguage string) *texts {
	_, index := language.MatchStrings(languageMatcher, chosenLanguage, acceptLanguage)
	return []*texts{englishTexts, turkishTexts}[index]
}

// FormatDate returns date with its month spelled out.
func (t *texts) FormatDate(date civil.Date) string {
	return fmt.Sprintf("%d %s %d", date.Day, t.monthNames[date.Month-1], date.Year)
}

// FormatSubject returns what a certificate attests.
func (t *texts) FormatSubject(found api.Certificate) string {
	return certificate.FormatSubject(found, t.Lang)
}

// GetLevelDescription returns the everyday name of level.
func (t *texts) GetLevelDescription(level api.Level) string {
	return t.LevelDescriptions[level]
}
