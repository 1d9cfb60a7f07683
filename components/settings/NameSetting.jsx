import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { useUpdateUser, useUser } from "../../hooks/app/useUser";
import CertificateNameSheet from "../certificates/CertificateNameSheet";
import NameSheet from "../modals/NameSheet";
import ListRow from "../ui/ListRow";

const SHEETS = { displayName: NameSheet, certificateName: CertificateNameSheet };

export default function NameSetting({ field, icon }) {
	const { t } = useLocale();
	const user = useUser();
	const updateUser = useUpdateUser();
	const sheet = useSheet();
	const EditSheet = SHEETS[field];

	return (
		<>
			<ListRow
				icon={icon}
				title={t(`names.${field}.title`)}
				subtitle={user[field] || t("settings.notSet")}
				onPress={sheet.open}
			/>
			{sheet.isOpen && (
				<EditSheet
					field={field}
					onSave={(name) => updateUser({ [field]: name })}
					onClose={sheet.close}
				/>
			)}
		</>
	);
}
