import { StyleSheet, useWindowDimensions } from "react-native";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import SoundControls from "../audio/SoundControls";
import AppText from "../ui/AppText";
import Label from "../ui/Label";
import MediaTile from "../ui/MediaTile";
import Notice from "../ui/Notice";
import Stack from "../ui/Stack";
import StudyText from "../ui/StudyText";
import FittedText from "./FittedText";

const PICTURE_HEIGHT_SHARE = 0.34;

export default function WordStep({ item }) {
	const { t, language, translateField } = useLocale();
	const { height } = useWindowDimensions();
	const isCompact = useIsCompact();
	const sound = useSound(item, { autoPlay: true });
	const pictureSize = isCompact ? 112 : height * PICTURE_HEIGHT_SHARE;

	return (
		<>
			<Label>{t("lesson.newWord")}</Label>
			<MediaTile url={item.imageUrl} size={pictureSize} style={styles.picture} />
			<Stack gap="lg" style={styles.word}>
				<Stack gap="xs">
					<FittedText text={item.textTarget} align="center" />
					<AppText variant={isCompact ? "small" : "lead"} color="secondaryText" align="center">
						{translateField(item, "explanation")}
					</AppText>
					{item.plural && (
						<AppText variant="small" color="accent" align="center">
							{t("lesson.plural", item)}
						</AppText>
					)}
					{item.forms && (
						<StudyText variant="small" color="accent" align="center">
							{item.forms}
						</StudyText>
					)}
				</Stack>
				<SoundControls sound={sound} />
			</Stack>
			{item.note && <Notice tone="accent" message={item.note[language]} />}
		</>
	);
}

const styles = StyleSheet.create({
	picture: { width: "100%" },
	word: { flexGrow: 1, justifyContent: "center" },
});
