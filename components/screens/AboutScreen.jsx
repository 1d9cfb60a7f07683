import { CREDITS } from "../../constants/credits";
import { useAppContext } from "../../hooks/app/useAppContext";
import { useLocale } from "../../hooks/app/useLocale";
import PageLinks from "../support/PageLinks";
import Card from "../ui/Card";
import IconText from "../ui/IconText";
import ListGroup from "../ui/ListGroup";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import Section from "../ui/Section";
import BrandHeader from "../welcome/BrandHeader";

export default function AboutScreen() {
	const { t } = useLocale();
	const { appVersion, links } = useAppContext().services;

	return (
		<Screen header={<ScreenHeader title={t("about.title")} />}>
			<BrandHeader caption={t("about.version", { appVersion })} />
			<Card>
				<IconText icon="book" color="accent">
					{t("about.content")}
				</IconText>
				<IconText icon="warning" color="accent">
					{t("about.safety")}
				</IconText>
				<IconText icon="ribbon" color="accent">
					{t("about.certificates")}
				</IconText>
			</Card>
			<PageLinks />
			{Object.entries(CREDITS).map(([section, credits]) => (
				<Section key={section} title={t(`about.credits.${section}`)}>
					<ListGroup>
						{credits.map(({ name, notice, url }) => (
							<ListRow
								key={name}
								title={name}
								subtitle={notice}
								onPress={() => links.openUrl(url)}
							/>
						))}
					</ListGroup>
				</Section>
			))}
		</Screen>
	);
}
