// Snowball's Turkish stemmer keeps tense, ability and negation ("getiriyor", "getirebilir"), and it
// needs the diacritics that people leave out. So the suffixes are declared here, on folded text.

/** Expands the grammarians' notation: A is a or e, I is ı, i, u or ü, and D is d or t. */
function compileSuffixes(pattern) {
	const expanded = pattern.replace(/A/g, "[ae]").replace(/I/g, "[iu]").replace(/D/g, "[dt]");
	return new RegExp(`^(${expanded})$`);
}

const PERSON = "(y?Im|sIn|y?Iz|sInIz|lAr)";
const PAST_OR_CONDITIONAL = "(DI|sA)(m|n|k|nIz|lAr)?";
const COPULA = `(${PERSON}|DIr|y?${PAST_OR_CONDITIONAL}|y?mIs${PERSON}?|y?ken)`;
const POSSESSIVE = "(I?m|I?n|I?mIz|I?nIz|s?I|yu|yunuz)";
const CASE = "([yn]?I|[yn]?A|n?DA(n|ki)?|n?In|y?lA)";
const NOUN_ENDING = `(lAr)?${POSSESSIVE}?${CASE}?${COPULA}?`;

const VOICE = "(Il|In|n|DIr|t)";
const ABILITY_OR_NEGATION = "(y?Abil|y?AmA|mA)";
const PRESENT = "(y?Abil|y?Am|m)?Iyo";
const TENSE = "(y?AcA[kg]|mIs|[aeiu]?r|mAlI|y?A)";
const VERBAL_NOUN = "(mA|mA[kg]|y?An|DI[kg]|y?AcA[kg])";
const VERB_ENDINGS = [
	`${PRESENT}r${COPULA}?`,
	`(y?A)?mA(m|z${COPULA}?)`,
	`${ABILITY_OR_NEGATION}?(${TENSE}${COPULA}?|${PAST_OR_CONDITIONAL}|${VERBAL_NOUN}${NOUN_ENDING})`,
	`${ABILITY_OR_NEGATION}?(y?In|y?InIz|sIn|y?AlIm|y?Ip|y?ArAk|y?IncA|sAnA)?`,
	// As spoken: "geliyom", "gelicem", "getiriyim", "bakim".
	`${PRESENT}(m|n|z|sun|sunuz)?|y?[aeiu]?cA(m|n|z|k)|(Iy)?Im`,
].join("|");

const NOUN_SUFFIXES = compileSuffixes(`(lI|sIz|lI[kg]|cI)?${NOUN_ENDING}`);
const VERB_SUFFIXES = compileSuffixes(`(lA|l(?=Iyo))?${VOICE}?(${VERB_ENDINGS})`);

// Almost any short prefix looks like a stem ("hav-lu", "hav-a"), so the short stems are listed.
const MIN_UNLISTED_STEM_LENGTH = 4;
const SHORT_VERBS = new Set(
	`ac al as at de et ez ic in ol uc uz ye ara bak bas bil bin bit boz bul cal cek cik coz dok dol don
	dur dus duy eri gec gel gez gir git giy gor gul kac kal kay kes kir kis kiz kok kos koy kur kus ode
	oku olc ort san sar sat say sec ser sev sik sil sok son sor soy sun sur suz tak tat tut uyu ver vur
	yak yan yap yat yaz yet yor`.split(/\s+/),
);
const SHORT_NOUNS = new Set(
	`ad ay el es et ev ic ip is on su uc un aci alt ara bal bar bas bel bes bez bos boy buz cam cay cep
	cig cop dil dis diz dus fis gaz goz gun hap iki iyi jel kac kan kat kic kir kiz kod kol muz not oda
	pil raf rom sac sag sef ses sey sol son sos sut tat tek toz tur tuz ust utu var yag yan yas yer yil
	yok yol yon yuk yuz zil zor`.split(/\s+/),
);

const DEVOICED_CONSONANTS = { b: "p", d: "t", g: "k" };
const MIN_STEM_LENGTH = 2;

/** Returns the stems that are written as `prefix` before `suffixes`: "yatağ-ı", "bekl-iyor". */
function restoreStems(prefix, suffixes) {
	const stems = [prefix];
	const devoiced = DEVOICED_CONSONANTS[prefix.at(-1)];
	if (devoiced && /^[aeiu]/.test(suffixes)) stems.push(prefix.slice(0, -1) + devoiced);
	if (/^[iu]y[oiu]/.test(suffixes)) stems.push(`${prefix}a`, `${prefix}e`, prefix + suffixes[0]);
	if (/^[yd]i$/.test(prefix) && suffixes.startsWith("y")) stems.push(`${prefix[0]}e`);
	return stems;
}

/**
 * Returns every stem of which `word` can be an inflected form, `word` itself included. Two words
 * that have one in common are taken to be forms of one word.
 *
 * @param {string} word Folded by `foldSearchText`.
 * @example listStems("havlulari") // ["havlu", "havlular", "havlulari", …]
 */
export function listStems(word) {
	const stems = new Set([word]);
	for (let length = MIN_STEM_LENGTH; length < word.length; length += 1) {
		const suffixes = word.slice(length);
		const isNoun = NOUN_SUFFIXES.test(suffixes);
		const isVerb = VERB_SUFFIXES.test(suffixes);
		if (!isNoun && !isVerb) continue;

		for (const stem of restoreStems(word.slice(0, length), suffixes)) {
			const isListed = (isNoun && SHORT_NOUNS.has(stem)) || (isVerb && SHORT_VERBS.has(stem));
			if (isListed || stem.length >= MIN_UNLISTED_STEM_LENGTH) stems.add(stem);
		}
	}
	return [...stems];
}

/**
 * Returns the prefixes with which the inflected forms of `stem` begin.
 *
 * @param {string} stem
 */
export function listStemPrefixes(stem) {
	const [start, lastLetter] = [stem.slice(0, -1), stem.at(-1)];
	if (/[ae]/.test(lastLetter)) return [stem, `${start}iy`, `${start}uy`];
	const voiced = Object.keys(DEVOICED_CONSONANTS).find(
		(key) => DEVOICED_CONSONANTS[key] === lastLetter,
	);
	return voiced ? [stem, start + voiced] : [stem];
}
