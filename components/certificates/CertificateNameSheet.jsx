import { useState } from "react";
import { useLocale } from "../../hooks/app/useLocale";
import { useUser } from "../../hooks/app/useUser";
import { useValidatedForm } from "../../hooks/ui/useValidatedForm";
import { nameSchemas } from "../../src/domain/formSchemas";
import Sheet from "../modals/Sheet";
import NameField from "../settings/NameField";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import CertificatePaper from "./CertificatePaper";

/** Asks for the name on certificates. `onSave` receives it only after the learner has seen it on a preview. */
export default function CertificateNameSheet({ subjectName, confirmLabel, onSave, onClose }) {
	const { t } = useLocale();
	const [previewName, setPreviewName] = useState(null);
	const closePreview = () => setPreviewName(null);
	const { control, submitForm, isSubmitting, isDirty } = useValidatedForm({
		schema: nameSchemas.certificateName,
		defaultValues: { certificateName: useUser().certificateName },
		async onSubmit({ certificateName }) {
			if (certificateName !== previewName) return setPreviewName(certificateName);
			// A failure is shown beside the field.
			await onSave(certificateName).then(onClose).finally(closePreview);
		},
	});

	// The keys make the confirmation a new button, which ignores the second half of a double tap.
	const footer = previewName ? (
		<>
			<Button
				key="confirm"
				label={confirmLabel ?? t("common.save")}
				isPending={isSubmitting}
				onPress={submitForm}
			/>
			<Button
				variant="link"
				label={t("certificate.changeName")}
				disabled={isSubmitting}
				onPress={closePreview}
			/>
		</>
	) : (
		<Button key="preview" label={t("certificate.preview")} onPress={submitForm} />
	);
	return (
		<Sheet
			title={t("names.certificateName.title")}
			footer={footer}
			isPersistent={isDirty}
			onClose={onClose}
		>
			{previewName ? (
				<>
					<CertificatePaper isPreview name={previewName} subjectName={subjectName} />
					<Notice tone="accent" icon="eye" message={t("certificate.checkName")} />
				</>
			) : (
				<NameField control={control} field="certificateName" onSubmit={submitForm} />
			)}
		</Sheet>
	);
}
