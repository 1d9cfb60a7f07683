import { useAppContext } from "../app/useAppContext";
import { useLocale } from "../app/useLocale";
import { useAction } from "../ui/useAction";

/**
 * Returns the action that opens one of the server's public pages in the interface language.
 *
 * @returns {(page: "privacy" | "terms" | "support") => Promise<void>}
 */
export function usePublicPage() {
	const { apiUrl, links } = useAppContext().services;
	const { language } = useLocale();
	const [openPage] = useAction((page) => links.openUrl(`${apiUrl}/${page}?lang=${language}`));
	return openPage;
}
