import type { PassphraseKey } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Note, Text } from '../../../components';
import { UnlockButton, UnlockField } from '../key/UnlockField';
import { useUnlockForm } from '../key/use-unlock-form';
import type { MemberProps } from '../member-context';
import { SetupScreen } from './SetupScreen';

export function UnlockView({
	context,
	onUnlock,
}: MemberProps & { onUnlock: (passphraseKey: PassphraseKey) => void }): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const form = useUnlockForm(context, onUnlock);
	return (
		<SetupScreen
			context={context}
			footer={<UnlockButton form={form} label={t('common:actions.continue')} />}
		>
			<Card>
				<Text>{t('setup.unlock')}</Text>
				<UnlockField board={context.board} form={form} />
				<Note icon="circle-info">{t('setup.forgotten')}</Note>
			</Card>
		</SetupScreen>
	);
}
