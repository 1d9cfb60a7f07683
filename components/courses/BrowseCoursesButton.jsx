import { useNavigation } from "@react-navigation/native";
import { useLocale } from "../../hooks/app/useLocale";
import Button from "../ui/Button";

export default function BrowseCoursesButton() {
	const navigation = useNavigation();
	const { t } = useLocale();
	return (
		<Button
			label={t("common.browseCourses")}
			onPress={() => navigation.popTo("Tabs", { screen: "Courses" })}
		/>
	);
}
