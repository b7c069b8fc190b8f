import type { PassphraseKey } from '@tallyseal/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Text } from '../../../components';
import { useAction } from '../../../hooks';
import { BoardErrorBanner } from '../BoardErrorBanner';
import { EMPTY_NEW_PASSPHRASE, NewPassphraseFields } from '../key/NewPassphraseFields';
import type { MemberProps } from '../member-context';
import { createSetupSecrets } from './setup-steps';
import { SetupScreen } from './SetupScreen';

export function NewPassphraseView({
	context,
	onCreate,
}: MemberProps & { onCreate: (passphraseKey: PassphraseKey) => void }): ReactElement {
	const { t } = useTranslation('board');
	const { board, keyStore } = context;
	const form = useForm({ defaultValues: EMPTY_NEW_PASSPHRASE });
	const creation = useAction(async (passphrase: string) => {
		const passphraseKey = await keyStore.deriveNewKey(passphrase);
		onCreate(passphraseKey);
		await createSetupSecrets(context, passphraseKey);
	});
	const submit = form.handleSubmit(({ passphrase }) => creation.run(passphrase));

	return (
		<SetupScreen
			context={context}
			footer={
				<Button
					icon="key"
					label={t('setup.create')}
					busy={creation.isRunning}
					onPress={() => submit()}
				/>
			}
		>
			{board.attempt > 1 && (
				<Banner tone="primary" icon="rotate-right" message={t('setup.restarted')} />
			)}
			<Card>
				<Text>
					{t('setup.introduction', { threshold: board.threshold, size: board.members.length })}
				</Text>
				<NewPassphraseFields control={form.control} onSubmit={submit} />
				<BoardErrorBanner board={board} error={creation.error} />
			</Card>
		</SetupScreen>
	);
}
