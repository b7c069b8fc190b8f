import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, FormTextField } from '../../../components';

export const EMPTY_NEW_PASSPHRASE = { passphrase: '', repetition: '' };

interface NewPassphraseFieldsProps {
	control: Control<typeof EMPTY_NEW_PASSPHRASE>;
	onSubmit: () => unknown;
}

export function NewPassphraseFields({ control, onSubmit }: NewPassphraseFieldsProps): ReactElement {
	const { t } = useTranslation('board');
	const count = MIN_PASSPHRASE_LENGTH;
	return (
		<>
			<Banner tone="warning" message={t('passphrase.noRecovery')} />
			<FormTextField
				control={control}
				name="passphrase"
				rules={{
					validate: (text) => isPassphraseLongEnough(text) || t('passphrase.tooShort', { count }),
				}}
				kind="newPassword"
				// A password manager would replace the account's password with it.
				autoComplete="off"
				label={t('passphrase.newLabel')}
				hint={t('passphrase.newHint', { count })}
			/>
			<FormTextField
				control={control}
				name="repetition"
				rules={{
					validate: (text, { passphrase }) => text === passphrase || t('passphrase.differs'),
				}}
				kind="newPassword"
				autoComplete="off"
				label={t('passphrase.repeatLabel')}
				onSubmitEditing={() => onSubmit()}
			/>
		</>
	);
}
