import { useLayoutEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useAppStore } from "../hooks/app/useAppContext";
import { createI18n } from "../src/locales/createI18n";

export default function LanguageProvider({ children }) {
	const language = useAppStore("settings", (state) => state.values.language);
	const [i18n] = useState(() => createI18n(language));

	useLayoutEffect(() => {
		i18n.changeLanguage(language);
	}, [i18n, language]);

	return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
