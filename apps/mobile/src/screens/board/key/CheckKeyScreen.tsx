import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Note, Text, VerdictCard } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import type { MemberProps } from '../member-context';
import { MemberLoader } from '../MemberLoader';
import { MemberScreen } from '../MemberScreen';
import { UnlockButton, UnlockField } from './UnlockField';
import { useKeyCheck } from './use-key-check';
import { useUnlockForm } from './use-unlock-form';

function CheckKeyView({ context, onDone }: MemberProps & { onDone: () => void }): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const checkKey = useKeyCheck(context);
	const [isChecked, setIsChecked] = useState(false);
	const form = useUnlockForm(context, async (passphraseKey) => {
		await checkKey(passphraseKey);
		setIsChecked(true);
	});

	return (
		<MemberScreen
			context={context}
			title={t('check.title')}
			leading="close"
			footer={
				isChecked ? (
					<Button label={t('common:actions.done')} onPress={onDone} />
				) : (
					<UnlockButton form={form} icon="shield-halved" label={t('check.submit')} />
				)
			}
		>
			{isChecked ? (
				<VerdictCard
					tone="success"
					symbol="check"
					title={t('check.passedTitle')}
					message={t('check.passedMessage')}
				/>
			) : (
				<>
					<Card>
						<Text>{t('check.introduction')}</Text>
						<UnlockField board={context.board} form={form} />
					</Card>
					<Note icon="circle-info">{t('check.forgotten')}</Note>
				</>
			)}
		</MemberScreen>
	);
}

export function CheckKeyScreen({ route, navigation }: ScreenProps<'CheckKey'>): ReactElement {
	const { t } = useTranslation('board');
	return (
		<MemberLoader electionId={route.params.electionId} title={t('check.title')}>
			{(context) => <CheckKeyView context={context} onDone={navigation.goBack} />}
		</MemberLoader>
	);
}
