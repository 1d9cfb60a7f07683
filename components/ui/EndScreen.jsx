import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import Button from "./Button";
import Screen from "./Screen";
import StatusView from "./StatusView";

/** The last screen of a session: a StatusView over a button that leaves. */
export default function EndScreen({ secondaryAction, ...statusProps }) {
	const navigation = useNavigation();
	const { t } = useLocale();
	const footer = (
		<>
			{secondaryAction}
			<Button label={t("common.done")} onPress={navigation.goBack} />
		</>
	);
	return (
		<Screen showsOverflow footer={footer}>
			<StatusView {...statusProps} />
		</Screen>
	);
}
