import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withTiming,
} from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/theme";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import { useUser } from "../../hooks/app/useUser";
import SoundControls from "../audio/SoundControls";
import FittedText from "../lesson/FittedText";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import MediaTile from "../ui/MediaTile";

/** Shows the meaning first. Flipped, it shows and speaks the phrase. */
export default function Flashcard({ entry, isFlipped, onFlip }) {
	const { t, translateField } = useLocale();
	const { studyLang } = useUser();
	const isCompact = useIsCompact();
	const sound = useSound(entry, { autoPlay: isFlipped });
	const rotation = useSharedValue(0);
	const flipStyle = useAnimatedStyle(() => ({
		transform: [{ perspective: 1000 }, { rotateY: `${rotation.get()}deg` }],
	}));

	useEffect(() => {
		if (isFlipped) rotation.set(withSequence(withTiming(-90, { duration: 0 }), withTiming(0)));
	}, [isFlipped, rotation]);

	const meaning = translateField(entry, "explanation");
	return (
		<Animated.View style={[styles.container, flipStyle]}>
			<Card
				tone={isFlipped ? "accent" : undefined}
				onPress={isFlipped ? undefined : onFlip}
				style={styles.card}
			>
				<MediaTile url={entry.imageUrl} size={isCompact ? 88 : 168} style={styles.picture} />
				{isFlipped ? (
					<>
						<FittedText text={entry.textTarget} align="center" />
						<AppText color="secondaryText" align="center">
							{meaning}
						</AppText>
						{(sound.isReady || !entry.isOwn) && <SoundControls sound={sound} />}
					</>
				) : (
					<>
						<AppText variant="heading" align="center">
							{meaning}
						</AppText>
						<AppText variant="small" color="secondaryText" align="center">
							{t(`review.question.${studyLang}`)}
						</AppText>
					</>
				)}
			</Card>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1 },
	card: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, borderRadius: RADIUS.xl },
	picture: { alignSelf: "center" },
});
