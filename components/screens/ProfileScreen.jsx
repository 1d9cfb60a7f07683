import { PICTURES } from "../../constants/pictures";
import { useAccess } from "../../hooks/courses/useAccess";
import { useIsCompact } from "../../hooks/ui/useIsCompact";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import CourseProgress from "../profile/CourseProgress";
import StudyCalendar from "../profile/StudyCalendar";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import PageTitle from "../ui/PageTitle";
import PictureTile from "../ui/PictureTile";
import Pill from "../ui/Pill";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Section from "../ui/Section";
import Stack from "../ui/Stack";

const LINKS = [
	{ routeName: "Certificates", icon: "ribbon", titleKey: "certificate.listTitle" },
	{ routeName: "StudyPlan", icon: "calendar", titleKey: "studyPlan.title" },
	{ routeName: "Downloads", icon: "cloud-download", titleKey: "downloads.title" },
	{ routeName: "Subscription", icon: "card", titleKey: "subscription.title" },
	{ routeName: "Settings", icon: "settings", titleKey: "settings.title" },
];

export default function ProfileScreen({ navigation }) {
	const { t } = useLocale();
	const { displayName, email, position } = useUser();
	const tier = useAccess().purchasedTier;
	const isCompact = useIsCompact();

	return (
		<Screen>
			<Row gap="lg">
				{!isCompact && <PictureTile source={PICTURES[position]} size={76} />}
				<Stack fill gap="xs">
					<PageTitle
						title={displayName || t("tabs.Profile")}
						subtitle={email}
						reservedWidth={132}
					/>
					<Row>
						<Pill tone={tier === "free" ? "information" : "accent"} label={t(`tiers.${tier}`)} />
					</Row>
				</Stack>
			</Row>
			<ListGroup>
				{LINKS.map(({ routeName, icon, titleKey }) => (
					<ListRow
						key={routeName}
						icon={icon}
						title={t(titleKey)}
						onPress={() => navigation.navigate(routeName)}
					/>
				))}
			</ListGroup>
			<Section title={t("calendar.title")}>
				<StudyCalendar />
			</Section>
			<CourseProgress />
		</Screen>
	);
}
