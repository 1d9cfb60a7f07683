import { useEffect, useRef } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { SLOW_RATE } from "../../hooks/audio/useSound";
import { useDialoguePlayback } from "../../hooks/lesson/useDialoguePlayback";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import IconButton from "../ui/IconButton";
import Label from "../ui/Label";
import Row from "../ui/Row";
import ScreenBody from "../ui/ScreenBody";
import DialogueLine from "./DialogueLine";

/** The whole dialogue. It plays line by line, and keeps the start of the current line in view. */
export default function DialogueStep({ lines, roles, onContinue }) {
	const { t, formatNumber } = useLocale();
	const { request, isSlow, playLine, finishRequest, togglePlayback, toggleRate } =
		useDialoguePlayback(lines.length);
	const scrollArea = useRef(null);
	const lineLayouts = useRef([]);
	const currentIndex = request?.lineIndex;

	useEffect(() => {
		const layout = lineLayouts.current[currentIndex];
		if (layout) scrollArea.current.scrollIntoView(layout);
	}, [currentIndex]);

	const footer = (
		<Row gap="sm" align="stretch">
			<IconButton
				isFilled
				icon={request ? "pause" : "play"}
				label={t(request ? "dialogue.pause" : "dialogue.play")}
				onPress={togglePlayback}
			/>
			<Chip
				role="switch"
				aria-checked={isSlow}
				aria-label={t("audio.playSlowly")}
				tone={isSlow ? "accent" : undefined}
				onPress={toggleRate}
			>
				<AppText variant="label" color={isSlow ? "accent" : "text"}>
					{formatNumber(SLOW_RATE)}×
				</AppText>
			</Chip>
			<Button fill label={t("common.continue")} onPress={onContinue} />
		</Row>
	);
	return (
		<ScreenBody showsOverflow scrollRef={scrollArea} footer={footer}>
			<Label>{t("dialogue.title")}</Label>
			{lines.map((line, index) => (
				<DialogueLine
					key={line.id}
					line={line}
					roles={roles}
					request={index === currentIndex ? request : null}
					onPress={() => playLine(index)}
					onFinish={finishRequest}
					onLayout={({ nativeEvent }) => {
						lineLayouts.current[index] = nativeEvent.layout;
					}}
				/>
			))}
		</ScreenBody>
	);
}
