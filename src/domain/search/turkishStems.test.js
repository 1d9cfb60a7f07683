import { listStemPrefixes, listStems } from "./turkishStems";

const FORMS_BY_STEM = {
	havlu: "havlular havlulari havlunuzu havlusu havluyla",
	oda: "odaniz odanizda odadaki odayi",
	yatak: "yatagi yataginizi yataklari",
	hesap: "hesabi hesabiniza",
	su: "suyu suyunuz sular",
	buz: "buzlu buzsuz",
	hasta: "hastayim hastaydi",
	getir:
		"getireyim getiriyorum getiririm getirdim getirecegim getirebilir getirin getirmek getiriyom getircem",
	anla: "anlamadim anlamiyorum anliyorum anlayamadim",
	temizle: "temizleyebilir temizliyorum temizlendi temizleyelim",
	ode: "odeme odemek oduyorum odeyeceksiniz",
	git: "gidiyorum gideyim gitmem gitmeliyim",
	al: "alabilir alayim aliyorum alamam alir",
	ac: "acamam acilmiyor acin",
};

const CASES = Object.entries(FORMS_BY_STEM).map(([stem, forms]) => [stem, forms.split(" ")]);

it.each(CASES)("finds the stem %s in each of its forms", (stem, forms) => {
	expect(forms.filter((form) => !listStems(form).includes(stem))).toEqual([]);
});

it.each(CASES)("gives a prefix for each form of %s", (stem, forms) => {
	const hasPrefix = (form) => listStemPrefixes(stem).some((prefix) => form.startsWith(prefix));
	expect(forms.filter((form) => !hasPrefix(form))).toEqual([]);
});

it.each([
	["havlu", "hava"],
	["kabin", "kapi"],
	["bardak", "bar"],
	["yardim", "yarin"],
	["masa", "masum"],
])("finds no common stem of %s and %s", (first, second) => {
	expect(listStems(first).filter((stem) => listStems(second).includes(stem))).toEqual([]);
});
