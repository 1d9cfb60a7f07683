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
import Card from "../ui/Card";
import MediaTile from "../ui/MediaTile";
import FlashcardAnswer from "./FlashcardAnswer";
import ListeningQuestion from "./ListeningQuestion";
import PartnerLine from "./PartnerLine";
import RecallQuestion from "./RecallQuestion";

/** Asks the learner to say `card`, or to understand it if it is a partner's line. */
export default function Flashcard({ card, isFlipped, onFlip }) {
	const isCompact = useIsCompact();
	const rotation = useSharedValue(0);
	const flipStyle = useAnimatedStyle(() => ({
		transform: [{ perspective: 1000 }, { rotateY: `${rotation.get()}deg` }],
	}));

	useEffect(() => {
		if (isFlipped) rotation.set(withSequence(withTiming(-90, { duration: 0 }), withTiming(0)));
	}, [isFlipped, rotation]);

	const isHeard = card.speaker === "partner";
	const Question = isHeard ? ListeningQuestion : RecallQuestion;
	return (
		<>
			{card.partnerLine && !(isFlipped && isCompact) && <PartnerLine line={card.partnerLine} />}
			<Animated.View style={[styles.container, flipStyle]}>
				<Card
					tone={isFlipped ? "accent" : undefined}
					// A card that is itself a control would hide its play buttons from screen readers.
					onPress={isFlipped || isHeard ? undefined : onFlip}
					style={styles.card}
				>
					<MediaTile url={card.imageUrl} size={isCompact ? 88 : 168} style={styles.picture} />
					{isFlipped ? <FlashcardAnswer card={card} /> : <Question card={card} />}
				</Card>
			</Animated.View>
		</>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1 },
	card: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, borderRadius: RADIUS.xl },
	picture: { alignSelf: "center" },
});
