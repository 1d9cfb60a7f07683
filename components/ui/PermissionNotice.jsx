import { useAppContext } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import Button from "./Button";
import Notice from "./Notice";

/** Explains a denied permission and leads to the phone's settings. */
export default function PermissionNotice({ message }) {
	const { t } = useLocale();
	const { links } = useAppContext().services;
	return (
		<Notice message={message}>
			<Button
				variant="link"
				label={t("common.openSystemSettings")}
				onPress={links.openSystemSettings}
			/>
		</Notice>
	);
}
