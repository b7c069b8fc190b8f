import { parseQrText, type PassphraseKey } from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Text, useAnnouncement, useConfirm } from '../../../components';
import { useAction } from '../../../hooks';
import { useAppDispatch } from '../../../store';
import { QrScanner } from '../../verification/QrScanner';
import { BoardErrorBanner } from '../BoardErrorBanner';
import { FingerprintCode } from '../key/FingerprintCode';
import type { MemberProps } from '../member-context';
import { confirmFingerprint } from './setup-steps';
import { SetupScreen } from './SetupScreen';

interface FingerprintViewProps extends MemberProps {
	passphraseKey: PassphraseKey;
	fingerprint: string;
}

export function FingerprintView({
	context,
	passphraseKey,
	fingerprint,
}: FingerprintViewProps): ReactElement {
	const { t } = useTranslation('board');
	const dispatch = useAppDispatch();
	const confirm = useConfirm();
	const [comparison, setComparison] = useState<'same' | 'different' | 'foreign'>();
	useAnnouncement(comparison === 'same' ? t('fingerprint.same') : undefined);

	function compareScannedText(text: string): void {
		const scanned = parseQrText('fingerprint', text);
		if (scanned === null) {
			return setComparison('foreign');
		}
		setComparison(scanned === fingerprint ? 'same' : 'different');
	}

	const confirmation = useAction(async () => {
		const isConfirmed = await confirm({
			title: t('fingerprint.confirmTitle'),
			message: t('fingerprint.confirmMessage'),
			confirmLabel: t('fingerprint.confirmLabel'),
		});
		if (isConfirmed) {
			await dispatch(confirmFingerprint(context, passphraseKey));
		}
	});

	if (comparison === 'different') {
		return (
			<SetupScreen
				context={context}
				footer={
					<Button
						variant="outline"
						label={t('fingerprint.compareAgain')}
						onPress={() => setComparison(undefined)}
					/>
				}
			>
				<Banner
					tone="error"
					title={t('fingerprint.differentTitle')}
					message={t('fingerprint.differentMessage')}
				/>
			</SetupScreen>
		);
	}
	return (
		<SetupScreen
			context={context}
			footer={
				<>
					<BoardErrorBanner board={context.board} error={confirmation.error} />
					<Button
						icon="check"
						label={t('fingerprint.confirm')}
						busy={confirmation.isRunning}
						onPress={confirmation.run}
					/>
					<Button
						compact
						variant="dangerText"
						label={t('fingerprint.differ')}
						disabled={confirmation.isRunning}
						onPress={() => setComparison('different')}
					/>
				</>
			}
		>
			<Card>
				<Text>{t('fingerprint.instructions')}</Text>
				<FingerprintCode fingerprint={fingerprint} />
				{comparison === 'same' ? (
					<Banner
						tone="success"
						message={t('fingerprint.same')}
						action={{ label: t('fingerprint.scanNext'), onPress: () => setComparison(undefined) }}
					/>
				) : (
					<QrScanner
						noCameraMessage={t('fingerprint.noCamera')}
						onScan={compareScannedText}
						error={comparison && t('fingerprint.foreign')}
					/>
				)}
			</Card>
		</SetupScreen>
	);
}
