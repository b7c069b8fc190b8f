import { api, useRelayShareMutation } from '@tallyseal/api';
import { buildQrText, type ShareTransfer } from '@tallyseal/protocol';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
	Banner,
	Button,
	CodeTiles,
	LinkButton,
	Note,
	QrCode,
	Row,
	Spinner,
	Stack,
	Text,
	useAnnouncement,
	useConfirm,
	useToast,
} from '../../../components';
import { useAction } from '../../../hooks';
import { useAppDispatch } from '../../../store';
import { BoardErrorBanner } from '../BoardErrorBanner';
import type { MemberProps } from '../member-context';
import { MemberScreen } from '../MemberScreen';
import { StepCard } from '../StepCard';

interface TransferViewProps extends MemberProps {
	transfer: ShareTransfer;
	onClose: () => void;
}

export function TransferView({ context, transfer, onClose }: TransferViewProps): ReactElement {
	const { t } = useTranslation('board');
	const dispatch = useAppDispatch();
	const confirm = useConfirm();
	const showToast = useToast();
	const { board, member, keyStore } = context;
	const { electionId } = board;
	const [relayShare, { isSuccess: isRelayed }] = useRelayShareMutation();
	const [initialCheckTime] = useState(member.keyCheckedAt);
	// Only a hint: the server could claim this falsely, so the member confirms it on the new phone.
	const isReceived = member.keyCheckedAt !== initialCheckTime;
	useAnnouncement(isReceived ? t('move.received') : undefined);

	useEffect(() => {
		if (isRelayed) {
			// If this request fails, the blob expires.
			return () => void dispatch(api.endpoints.deleteRelayedShare.initiate({ electionId }));
		}
	}, [isRelayed, dispatch, electionId]);

	const relay = useAction(async () => {
		const isConfirmed = await confirm({
			title: t('move.relayTitle'),
			message: t('move.relayMessage'),
			confirmLabel: t('move.relayConfirm'),
		});
		if (isConfirmed) {
			await relayShare({ electionId, relayedShare: { blob: transfer.blob } }).unwrap();
		}
	});
	const deletion = useAction(async () => {
		const isConfirmed = await confirm({
			title: t('move.deleteTitle'),
			message: t('move.deleteMessage'),
			confirmLabel: t('move.deleteConfirm'),
			cancelLabel: t('move.keep'),
			destructive: true,
		});
		if (isConfirmed) {
			await keyStore.deleteKey(board.attempt);
			showToast(t('move.moved'));
			onClose();
		}
	});

	const footer = isReceived ? (
		<>
			<Note icon="circle-check" tone="success">
				{t('move.received')}
			</Note>
			<Button label={t('move.finish')} onPress={deletion.run} />
		</>
	) : (
		<>
			<Stack align="center">
				<Row gap="sm">
					<Spinner />
					<Text variant="supporting">{t('move.waiting')}</Text>
				</Row>
			</Stack>
			<Button variant="outline" label={t('move.cancel')} onPress={onClose} />
		</>
	);
	return (
		<MemberScreen context={context} title={t('move.title')} leading="close" footer={footer}>
			<StepCard number={1} title={t('move.scan')}>
				<QrCode
					size={260}
					errorCorrection="L"
					value={buildQrText('share', transfer.blob)}
					label={t('move.qrLabel')}
				/>
				{isRelayed ? (
					<Banner tone="success" message={t('move.relayed')} />
				) : (
					<Stack align="center">
						<LinkButton label={t('move.cannotScan')} onPress={relay.run} />
					</Stack>
				)}
				<BoardErrorBanner board={board} error={relay.error} />
			</StepCard>
			<StepCard number={2} title={t('move.typeCode')}>
				<Stack testID="transfer-code">
					<CodeTiles value={transfer.transferCode} />
				</Stack>
				<Text variant="supporting" color="textSecondary">
					{t('move.neverSend')}
				</Text>
			</StepCard>
			<Note icon="shield-halved">{t('move.keepsCopy')}</Note>
			{!isReceived && (
				<Button compact variant="text" label={t('move.alreadyVerified')} onPress={deletion.run} />
			)}
			<BoardErrorBanner board={board} error={deletion.error} />
		</MemberScreen>
	);
}
