import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
	Card,
	FormTextField,
	IconButton,
	LinkButton,
	Section,
	Stack,
	Text,
} from '../../components';
import type { MemberFormValues } from './member-form';

export function CustomFieldsSection({
	control,
}: {
	control: Control<MemberFormValues>;
}): ReactElement {
	const { t } = useTranslation(['directory', 'common']);
	const { fields, append, remove } = useFieldArray({ control, name: 'customFields' });
	return (
		<Section
			title={t('editor.details')}
			action={
				<LinkButton
					icon="plus"
					label={t('editor.addDetail')}
					onPress={() => append({ label: '', value: '', isNew: true })}
				/>
			}
		>
			<Card>
				<Stack gap="lg">
					{fields.length === 0 && (
						<Text variant="supporting" color="textSecondary">
							{t('editor.noDetails')}
						</Text>
					)}
					{fields.map(({ id, label, isNew }, index) => (
						<Stack key={id} gap="sm">
							{isNew && (
								<FormTextField
									control={control}
									name={`customFields.${index}.label`}
									rules={{ required: true }}
									label={t('editor.detailName')}
									trailing={
										<IconButton
											icon="xmark"
											color="textSecondary"
											label={t('common:actions.remove')}
											onPress={() => remove(index)}
										/>
									}
								/>
							)}
							<FormTextField
								control={control}
								name={`customFields.${index}.value`}
								label={isNew ? t('editor.detailValue') : label}
							/>
						</Stack>
					))}
				</Stack>
			</Card>
		</Section>
	);
}
