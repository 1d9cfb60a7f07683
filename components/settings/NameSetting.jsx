import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { useUpdateUser, useUser } from "../../hooks/app/useUser";
import NameSheet from "../modals/NameSheet";
import ListRow from "../ui/ListRow";

export default function NameSetting({ field, icon }) {
	const { t } = useLocale();
	const user = useUser();
	const updateUser = useUpdateUser();
	const sheet = useSheet();

	return (
		<>
			<ListRow
				icon={icon}
				title={t(`names.${field}.title`)}
				subtitle={user[field] || t("settings.notSet")}
				onPress={sheet.open}
			/>
			{sheet.isOpen && (
				<NameSheet
					field={field}
					onSave={(name) => updateUser({ [field]: name })}
					onClose={sheet.close}
				/>
			)}
		</>
	);
}
