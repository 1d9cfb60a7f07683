package certificate

import (
	"fmt"

	"gangway/api"
)

// LanguageNames gives the name of each study language in each explanation language.
var LanguageNames = map[api.ExplainLang]map[api.StudyLang]string{
	api.ExplainLangEn: {api.StudyLangEn: "English", api.StudyLangDe: "German"},
	api.ExplainLangTr: {api.StudyLangEn: "İngilizce", api.StudyLangDe: "Almanca"},
}

// PositionNames gives the name of each position in each explanation language.
var PositionNames = map[api.ExplainLang]map[api.Position]string{
	api.ExplainLangEn: {
		api.PositionRestaurant: "Restaurant", api.PositionBar: "Bar", api.PositionGalley: "Galley",
		api.PositionReception: "Reception", api.PositionCabin: "Housekeeping",
	},
	api.ExplainLangTr: {
		api.PositionRestaurant: "Restoran", api.PositionBar: "Bar", api.PositionGalley: "Mutfak",
		api.PositionReception: "Resepsiyon", api.PositionCabin: "Kat Hizmetleri",
	},
}

// compoundLanguageNames is LanguageNames after a position, where Turkish adds a suffix.
var compoundLanguageNames = map[api.ExplainLang]map[api.StudyLang]string{
	api.ExplainLangEn: LanguageNames[api.ExplainLangEn],
	api.ExplainLangTr: {api.StudyLangEn: "İngilizcesi", api.StudyLangDe: "Almancası"},
}

// FormatSubject returns what certificate attests, such as "English · A1" or "Restaurant English".
func FormatSubject(certificate api.Certificate, language api.ExplainLang) string {
	if certificate.Position != nil {
		return PositionNames[language][*certificate.Position] + " " + compoundLanguageNames[language][certificate.StudyLang]
	}
	return fmt.Sprintf("%s · %s", LanguageNames[language][certificate.StudyLang], *certificate.Level)
}
