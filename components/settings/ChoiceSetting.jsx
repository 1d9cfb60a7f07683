import { useLocale } from "../../hooks/app/useLocale";
import { useSheet } from "../../hooks/ui/useSheet";
import { useUpdateUser, useUser } from "../../hooks/app/useUser";
import PickerSheet from "../modals/PickerSheet";
import ListRow from "../ui/ListRow";

/** Edits the User's `field`. `labelGroup` is the locale section that names its `values`. */
export default function ChoiceSetting({ field, values, labelGroup, icon }) {
	const { t } = useLocale();
	const user = useUser();
	const updateUser = useUpdateUser();
	const sheet = useSheet();
	const title = t(`settings.${field}`);
	const getLabel = (value) => t(`${labelGroup}.${value}`);
	const options = values.map((value) => ({ value, label: getLabel(value) }));

	return (
		<>
			<ListRow icon={icon} title={title} subtitle={getLabel(user[field])} onPress={sheet.open} />
			{sheet.isOpen && (
				<PickerSheet
					title={title}
					initialValue={user[field]}
					getColumns={() => [{ label: title, options }]}
					onSave={(value) => updateUser({ [field]: value })}
					onClose={sheet.close}
				/>
			)}
		</>
	);
}
