import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import IconButton from "../ui/IconButton";
import SpeakSheet from "./SpeakSheet";

export default function SpeakButton({ item }) {
	const { t } = useLocale();
	const sheet = useSheet();
	return (
		<>
			<IconButton isFilled icon="mic" label={t("speak.title")} onPress={sheet.open} />
			{sheet.isOpen && <SpeakSheet item={item} onClose={sheet.close} />}
		</>
	);
}
