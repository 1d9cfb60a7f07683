import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import RoundPlayButton from "../audio/RoundPlayButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Stack from "../ui/Stack";
import Touchable from "../ui/Touchable";
import LineText from "./LineText";
import RoleLabel from "./RoleLabel";

/** The line before the learner's. A partner's plays with its text hidden, unless it has no sound. */
export default function PreviousLineCard({ line, roles }) {
	const { t } = useLocale();
	const isPartner = line.speaker === "partner";
	const sound = useSound(line, { autoPlay: isPartner });
	const [isRevealed, setIsRevealed] = useState(false);
	const showsText = isRevealed || !isPartner || sound.isUnavailable;

	return (
		<Card>
			<Row>
				<Stack fill gap="sm">
					<RoleLabel line={line} roles={roles} />
					{showsText ? (
						<LineText line={line} />
					) : (
						<Touchable aria-label={t("yourTurn.showText")} onPress={() => setIsRevealed(true)}>
							<Stack gap="xs">
								<AppText variant="strong">{t("yourTurn.listen")}</AppText>
								<AppText variant="small" color="accent">
									{t("yourTurn.showText")}
								</AppText>
							</Stack>
						</Touchable>
					)}
				</Stack>
				{isPartner && <RoundPlayButton sound={sound} size={52} />}
			</Row>
		</Card>
	);
}
