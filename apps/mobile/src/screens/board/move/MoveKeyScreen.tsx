import { createShareTransfer, type ShareTransfer } from '@tallyseal/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { UnlockButton, UnlockField } from '../key/UnlockField';
import { useUnlockForm } from '../key/use-unlock-form';
import type { MemberProps } from '../member-context';
import { MemberLoader } from '../MemberLoader';
import { MemberScreen } from '../MemberScreen';
import { TransferView } from './TransferView';

/** As long as the relay keeps a blob. */
const TRANSFER_DISPLAY_MS = 10 * 60_000;

function MoveKeyView({ context, onClose }: MemberProps & { onClose: () => void }): ReactElement {
	const { t } = useTranslation('board');
	const { board, keyStore } = context;
	const [transfer, setTransfer] = useState<ShareTransfer | 'expired'>();
	const form = useUnlockForm(context, async (passphraseKey) =>
		setTransfer(createShareTransfer(await keyStore.readShare(board.attempt, passphraseKey))),
	);
	useEffect(() => {
		if (typeof transfer === 'object') {
			const timer = setTimeout(() => setTransfer('expired'), TRANSFER_DISPLAY_MS);
			return () => clearTimeout(timer);
		}
	}, [transfer]);

	if (typeof transfer === 'object') {
		return <TransferView context={context} transfer={transfer} onClose={onClose} />;
	}
	return (
		<MemberScreen
			context={context}
			title={t('move.title')}
			leading="close"
			footer={<UnlockButton form={form} icon="qrcode" label={t('move.start')} />}
		>
			{transfer === 'expired' && <Banner tone="warning" message={t('move.expired')} />}
			<Card>
				<Text>{t('move.introduction')}</Text>
				<UnlockField board={board} form={form} />
			</Card>
		</MemberScreen>
	);
}

/** The old device's side of a move. */
export function MoveKeyScreen({ route, navigation }: ScreenProps<'MoveKey'>): ReactElement {
	const { t } = useTranslation('board');
	return (
		<MemberLoader electionId={route.params.electionId} title={t('move.title')}>
			{(context) => <MoveKeyView context={context} onClose={navigation.goBack} />}
		</MemberLoader>
	);
}
