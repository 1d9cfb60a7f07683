// Every word here is folded as by `foldSearchText`.

const QUESTION_PARTICLE = "m[iu](y[iu][mz]|s[iu]n([iu]z)?|yd[iu](m|n|n[iu]z)?)?";
const ATTACHED_PARTICLE_PATTERN = new RegExp(`^(.{3,})(${QUESTION_PARTICLE})$`);
const PARTICLE_PATTERN = new RegExp(`^${QUESTION_PARTICLE}$`);

const FUNCTION_WORDS = new Set(
	`acaba ama an anda bana ben beni benim bey beyefendi bi bir biraz biz bize bu buna bunu bunun cok da
	de efendim hanimefendi hemen icin ile ki lutfen maalesef o onu sana sen seni simdi siz size sizi sizin
	sunu tane ve veya ya yoksa`.split(/\s+/),
);

const FUNCTION_WORD_WEIGHT = 0.25;
// These shape a sentence but do not name its subject.
const GENERIC_WORDS = new Set("daha gerek hangi lazim nasil ne nerde nerede var yok".split(" "));
const GENERIC_WORD_WEIGHT = 0.6;

// The stems on one line mean the same on shift.
const SYNONYM_GROUPS = `
	oda kabin kamara
	misafir musteri yolcu konuk
	valiz bavul bagaj
	tuvalet lavabo wc klozet
	lazim gerek ihtiyac
	bozuk bozul ariza calismiyor
	ozur pardon affedersiniz afedersiniz kusura uzgun
	tesekkur sagol
	hesap adisyon fatura
	ucretsiz bedava
	ucret fiyat para
	iste arzu
	wifi internet
	sifre parola
	amir mudur sef yonetici supervizor yetkili
	tekrar yeniden
	dakika dk saniye
	bitti kalmadi tukendi
	battaniye yorgan
	carsaf nevresim
	poset torba
	teknisyen teknik tamirci usta
	tamir onar
	doktor revir hekim
	sorun problem sikinti
	tavsiye oner
	ekstra ilave fazladan
	bardak kadeh
	icki icecek
	isik lamba ampul
	yanlis hata
	hizli cabuk acele
	kes dogra
	buzdolabi dolap
	vardiya mesai
	kimlik pasaport
	checkin giris
	checkout cikis
	anahtar kart
	restoran lokanta
	begen hoslan
	kayip kaybet kaybol
	nerede nerde
	burada burda
	orada orda`
	.trim()
	.split("\n")
	.map((line) => line.trim().split(" "));

/**
 * Reports whether `word` says little about which phrase is meant: a particle, pronoun or filler.
 *
 * @param {string} word
 */
export function isFunctionWord(word) {
	return FUNCTION_WORDS.has(word) || PARTICLE_PATTERN.test(word);
}

/**
 * Returns how much `word` counts in a query, from 0 to 1.
 *
 * @param {string} word
 */
export function getWordWeight(word) {
	if (isFunctionWord(word)) return FUNCTION_WORD_WEIGHT;
	return GENERIC_WORDS.has(word) ? GENERIC_WORD_WEIGHT : 1;
}

/**
 * Splits off a question particle that was typed without its space.
 *
 * @param {string} word
 * @returns {[string, string] | undefined}
 */
export function splitQuestionParticle(word) {
	return ATTACHED_PARTICLE_PATTERN.exec(word)?.slice(1, 3);
}

/**
 * Returns the other stems that mean the same as one of `stems`.
 *
 * @param {string[]} stems
 */
export function listSynonyms(stems) {
	const isListed = (stem) => stems.includes(stem);
	return SYNONYM_GROUPS.filter((group) => group.some(isListed))
		.flat()
		.filter((stem) => !isListed(stem));
}
