import type { KeyShare, PassphraseKey } from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Text, VerdictCard } from '../../../components';
import { useAction } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { BoardErrorBanner } from '../BoardErrorBanner';
import { EMPTY_NEW_PASSPHRASE, NewPassphraseFields } from '../key/NewPassphraseFields';
import { useKeyCheck } from '../key/use-key-check';
import type { MemberProps } from '../member-context';
import { MemberLoader } from '../MemberLoader';
import { MemberScreen } from '../MemberScreen';
import { StepCard } from '../StepCard';
import { OpenTransferView } from './OpenTransferView';

interface StoreShareViewProps extends MemberProps {
	keyShare: KeyShare;
	onDone: () => void;
}

function StoreShareView({ context, keyShare, onDone }: StoreShareViewProps): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const { board, keyStore } = context;
	const form = useForm({ defaultValues: EMPTY_NEW_PASSPHRASE });
	const report = useAction(useKeyCheck(context));
	const [savedPassphraseKey, setSavedPassphraseKey] = useState<PassphraseKey>();
	const storage = useAction(async (passphrase: string) => {
		const passphraseKey = await keyStore.deriveNewKey(passphrase);
		await keyStore.saveShare(board.attempt, passphraseKey, keyShare, { isConfirmed: true });
		// "Share verified" lets the old device delete its copy, so this one must be readable first.
		await keyStore.readShare(board.attempt, passphraseKey);
		await report.run(passphraseKey);
		setSavedPassphraseKey(passphraseKey);
	});
	const submit = form.handleSubmit(({ passphrase }) => storage.run(passphrase));

	return (
		<MemberScreen
			context={context}
			title={t('receive.title')}
			leading="close"
			footer={
				savedPassphraseKey ? (
					<Button label={t('common:actions.done')} onPress={onDone} />
				) : (
					<Button
						icon="key"
						label={t('receive.store')}
						busy={storage.isRunning}
						onPress={() => submit()}
					/>
				)
			}
		>
			{savedPassphraseKey ? (
				<>
					<VerdictCard
						tone="success"
						symbol="check"
						title={t('receive.verifiedTitle')}
						message={t('receive.verifiedMessage')}
					/>
					{Boolean(report.error) && (
						<Banner
							tone="warning"
							message={t('receive.notReported')}
							action={{
								label: t('common:actions.retry'),
								onPress: () => report.run(savedPassphraseKey),
							}}
						/>
					)}
				</>
			) : (
				<StepCard number={3} title={t('receive.protect')}>
					<Text color="textSecondary">{t('receive.protectHint')}</Text>
					<NewPassphraseFields control={form.control} onSubmit={submit} />
					<BoardErrorBanner board={board} error={storage.error} />
				</StepCard>
			)}
		</MemberScreen>
	);
}

function ReceiveKeyView({ context, onDone }: Omit<StoreShareViewProps, 'keyShare'>): ReactElement {
	const [keyShare, setKeyShare] = useState<KeyShare>();
	return keyShare ? (
		<StoreShareView context={context} keyShare={keyShare} onDone={onDone} />
	) : (
		<OpenTransferView context={context} onOpen={setKeyShare} />
	);
}

/** The new device's side of a move. */
export function ReceiveKeyScreen({ route, navigation }: ScreenProps<'ReceiveKey'>): ReactElement {
	const { t } = useTranslation('board');
	return (
		<MemberLoader electionId={route.params.electionId} title={t('receive.title')}>
			{(context) => <ReceiveKeyView context={context} onDone={navigation.goBack} />}
		</MemberLoader>
	);
}
