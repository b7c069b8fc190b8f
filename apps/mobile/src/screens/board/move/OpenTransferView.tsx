import { api } from '@tallyseal/api';
import {
	BoardError,
	type KeyShare,
	openShareTransfer,
	parseQrText,
	TRANSFER_CODE_LENGTH,
	verifyKeyShare,
} from '@tallyseal/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, CodeField, Text } from '../../../components';
import { useAction } from '../../../hooks';
import { useAppDispatch } from '../../../store';
import { QrScanner } from '../../verification/QrScanner';
import { BoardErrorBanner } from '../BoardErrorBanner';
import type { MemberProps } from '../member-context';
import { MemberScreen } from '../MemberScreen';
import { StepCard } from '../StepCard';
import { useBoardText } from '../use-board-text';

/** Takes the encrypted share by QR or from the relay, and opens it with the typed code. */
export function OpenTransferView({
	context,
	onOpen,
}: MemberProps & { onOpen: (keyShare: KeyShare) => void }): ReactElement {
	const { t } = useTranslation(['board', 'common']);
	const dispatch = useAppDispatch();
	const { accountId, board, transcript } = context;
	const { electionId } = board;
	const { describeError } = useBoardText(board);
	const [blob, setBlob] = useState<string | null>(null);
	const [isUnrecognisedQr, setIsUnrecognisedQr] = useState(false);
	const [transferCode, setTransferCode] = useState('');

	function acceptScannedText(text: string): void {
		const scannedBlob = parseQrText('share', text);
		setIsUnrecognisedQr(scannedBlob === null);
		setBlob(scannedBlob);
	}
	const download = useAction(async () => {
		const options = { subscribe: false, forceRefetch: true };
		const request = dispatch(api.endpoints.getRelayedShare.initiate({ electionId }, options));
		setBlob((await request.unwrap()).blob);
	});
	const opening = useAction(async (receivedBlob: string) => {
		const keyShare = openShareTransfer({ blob: receivedBlob, transferCode });
		if (keyShare.state.accountId !== accountId || keyShare.state.electionId !== electionId) {
			throw new BoardError(
				'invalid_transfer_blob',
				'the share has another accountId or electionId',
			);
		}
		await verifyKeyShare(keyShare, transcript);
		onOpen(keyShare);
	});

	return (
		<MemberScreen
			context={context}
			title={t('receive.title')}
			leading="close"
			footer={
				<Button
					label={t('common:actions.continue')}
					busy={opening.isRunning}
					disabled={blob === null || transferCode.length < TRANSFER_CODE_LENGTH}
					onPress={() => blob && opening.run(blob)}
				/>
			}
		>
			<StepCard number={1} title={t('receive.scan')}>
				{blob === null ? (
					<>
						<Text color="textSecondary">{t('receive.scanHint')}</Text>
						<QrScanner
							noCameraMessage={t('receive.noCamera')}
							onScan={acceptScannedText}
							error={isUnrecognisedQr ? t('receive.foreign') : undefined}
						/>
						<Button
							compact
							variant="text"
							label={t('receive.download')}
							busy={download.isRunning}
							onPress={download.run}
						/>
						<BoardErrorBanner board={board} error={download.error} />
					</>
				) : (
					<Banner
						tone="success"
						message={t('receive.arrived')}
						action={{ label: t('receive.again'), onPress: () => setBlob(null) }}
					/>
				)}
			</StepCard>
			<StepCard number={2} title={t('receive.typeCode')}>
				<CodeField
					label={t('receive.codeLabel')}
					symbolCount={TRANSFER_CODE_LENGTH}
					value={transferCode}
					onChangeCode={setTransferCode}
					error={opening.error ? describeError(opening.error) : undefined}
				/>
			</StepCard>
		</MemberScreen>
	);
}
