import { useLocale } from "../../hooks/app/useLocale";
import { MAX_ANSWER_SECONDS, MOCK_QUESTION_COUNT } from "../../src/domain/interview/mockInterview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconText from "../ui/IconText";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import StatusView from "../ui/StatusView";

const ICONS_BY_RULE = { listen: "ear", speak: "mic", check: "checkbox", privacy: "lock-closed" };
const RULE_VALUES = { questionCount: MOCK_QUESTION_COUNT, seconds: MAX_ANSWER_SECONDS };

export default function MockIntro({ isStarting, onStart }) {
	const { t } = useLocale();
	return (
		<Screen
			showsOverflow
			header={<ScreenHeader isClosable />}
			footer={<Button label={t("interview.mock.start")} isPending={isStarting} onPress={onStart} />}
		>
			<StatusView
				picture="dialogue"
				title={t("interview.mock.title")}
				message={t("interview.mock.intro")}
			>
				<Card>
					{Object.entries(ICONS_BY_RULE).map(([rule, icon]) => (
						<IconText key={rule} icon={icon} color="accent">
							{t(`interview.mock.rules.${rule}`, RULE_VALUES)}
						</IconText>
					))}
				</Card>
			</StatusView>
		</Screen>
	);
}
