import { ActivityIndicator } from "react-native";
import { useLocale } from "../../hooks/app/useLocale";
import { useDataExport } from "../../hooks/support/useDataExport";
import { useTheme } from "../../hooks/ui/useTheme";
import ListRow from "../ui/ListRow";

export default function ExportDataRow() {
	const { t } = useLocale();
	const { colors } = useTheme();
	const [exportData, isExporting] = useDataExport();

	return (
		<ListRow
			icon="share"
			title={t("support.export")}
			subtitle={isExporting ? t("support.exporting") : undefined}
			onPress={isExporting ? undefined : exportData}
		>
			<ActivityIndicator color={colors.accent} />
		</ListRow>
	);
}
