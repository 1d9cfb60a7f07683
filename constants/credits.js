/** The works that the app and its courses use, by the section of the About screen. */
export const CREDITS = {
	pictures: [
		{
			name: "Fluent Emoji",
			notice: "© Microsoft Corporation · MIT",
			url: "https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE",
		},
		{
			name: "Game-icons.net",
			notice: "Lorc, Delapouite and contributors · CC BY 3.0 · recoloured",
			url: "https://game-icons.net/about.html",
		},
		{ name: "Hugeicons", notice: "© Hugeicons · MIT", url: "https://hugeicons.com" },
		{
			name: "Ionicons",
			notice: "© Ionic · MIT",
			url: "https://github.com/ionic-team/ionicons/blob/main/LICENSE",
		},
	],
	voices: [
		{
			name: "RHVoice, CMU ARCTIC",
			notice: "Olga Yakovleva; voices © Carnegie Mellon University",
			url: "https://github.com/RHVoice/RHVoice",
		},
		{
			name: "SVOX Pico",
			notice: "© SVOX AG · Apache 2.0",
			url: "https://www.apache.org/licenses/LICENSE-2.0",
		},
	],
	fonts: [
		{
			name: "Inter",
			notice: "© The Inter Project Authors · SIL OFL 1.1",
			url: "https://openfontlicense.org",
		},
		{
			name: "Playfair Display",
			notice: "© The Playfair Display Project Authors · SIL OFL 1.1",
			url: "https://openfontlicense.org",
		},
	],
	software: [
		{
			name: "React Native, Expo, React Navigation, Reanimated, zustand, Immutable.js, i18next, React Hook Form, openapi-fetch, fflate, uqr, escape-html",
			notice: "MIT",
			url: "https://opensource.org/license/mit",
		},
		{ name: "joi", notice: "BSD 3-Clause", url: "https://opensource.org/license/bsd-3-clause" },
	],
};
