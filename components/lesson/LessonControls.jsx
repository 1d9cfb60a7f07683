import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import Sheet from "../modals/Sheet";
import IconButton from "../ui/IconButton";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";

/** The header buttons of a running lesson: one step back, and a menu of longer jumps. */
export default function LessonControls({ player }) {
	const { t } = useLocale();
	const menu = useSheet();
	const { step, isFirstStep, isFinished } = player;
	if (isFinished) return null;

	const closeMenuAfter = (action) => () => action().then(menu.close);
	return (
		<>
			<IconButton
				icon="arrow-undo"
				size={22}
				color="secondaryText"
				label={t("lesson.previousStep")}
				disabled={isFirstStep}
				onPress={player.showPreviousStep}
			/>
			<IconButton
				icon="ellipsis-horizontal"
				color="secondaryText"
				label={t("lesson.options")}
				onPress={menu.open}
			/>
			{menu.isOpen && (
				<Sheet title={t("lesson.options")} onClose={menu.close}>
					<ListGroup>
						{step.kind !== "exercise" && (
							<ListRow
								icon="play-forward"
								title={t("lesson.goToExercises")}
								subtitle={t("lesson.goToExercisesHint")}
								onPress={closeMenuAfter(player.showExercises)}
							/>
						)}
						<ListRow
							icon="refresh"
							title={t("lesson.startOver")}
							subtitle={t("lesson.startOverHint")}
							onPress={closeMenuAfter(player.restartLesson)}
						/>
					</ListGroup>
				</Sheet>
			)}
		</>
	);
}
