import { useLocale } from "../../hooks/app/useLocale";
import { useSound } from "../../hooks/audio/useSound";
import SoundControls from "../audio/SoundControls";
import OptionList from "../lesson/OptionList";
import Prompt from "../lesson/Prompt";
import Card from "../ui/Card";
import Label from "../ui/Label";
import Notice from "../ui/Notice";
import StudyText from "../ui/StudyText";

/** A question of a test. The other props go to its OptionList, unless `children` replaces that. */
export default function QuestionView({ question, children, ...optionProps }) {
	const { t } = useLocale();
	const sound = useSound(question);

	return (
		<>
			<Label>{t(`skills.${question.skill}`)}</Label>
			{question.audioUrl && (
				<Card>
					<SoundControls sound={sound} />
					{sound.isUnavailable && <Notice message={t("audio.stillLoading")} />}
				</Card>
			)}
			{question.passage && (
				<Card>
					<StudyText>{question.passage}</StudyText>
				</Card>
			)}
			<Prompt text={question.prompt} instruction={question.instruction} />
			{children || <OptionList options={question.options} {...optionProps} />}
		</>
	);
}
