import { buildAppLink } from '@tallyseal/api';
import { PHONE_BATCH_SIZE } from '@tallyseal/protocol';
import {
	canRetry,
	describeMismatch,
	describeProgress,
	describeRecord,
	describeVerdict,
	getConfiguration,
	getRecord,
	type RecountedRecord,
	useLocalizer,
	useVerification,
	type VerificationEnvironment,
	type VerificationTarget,
} from '@tallyseal/verification';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
	Banner,
	Button,
	Card,
	EmptyState,
	HashBlock,
	ListRow,
	Note,
	RowGroup,
	Screen,
	Skeleton,
	Text,
	useAnnouncement,
	VerdictCard,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { useAppStore } from '../../store';
import { selectReceipts } from '../../store/receipts-slice';
import { DetailsCards } from '../results/DetailsCards';
import { HolderCard } from './HolderCard';
import { MismatchCard } from './MismatchCard';
import { ProgressCard } from './ProgressCard';
import { ReceiptSheet } from './ReceiptSheet';
import { SealRows } from './SealRows';
import { StoredReceiptBanner } from './StoredReceiptBanner';

function usePhoneEnvironment(): VerificationEnvironment {
	const { serverUrl } = useServices();
	const store = useAppStore();
	return useMemo(
		() => ({
			serverUrl,
			batchSize: PHONE_BATCH_SIZE,
			getExpectedConfigSeal: (electionId) =>
				selectReceipts(store.getState()).find((receipt) => receipt.electionId === electionId)
					?.configSeal,
		}),
		[serverUrl, store],
	);
}

function buildTargetUrl(serverUrl: string, target: VerificationTarget): string {
	const { verifyCode, electionId = '', resultsHash } = target;
	return buildAppLink(
		serverUrl,
		verifyCode
			? { kind: 'certificate', verifyCode, resultsHash }
			: { kind: 'result', electionId, resultsHash },
	);
}

export function VerificationScreen({
	route,
	navigation,
}: ScreenProps<'Verification'>): ReactElement {
	const localizer = useLocalizer();
	const { t } = localizer;
	const { serverUrl, sharing } = useServices();
	const { state, restart } = useVerification(route.params, usePhoneEnvironment());
	const [isReceiptSheetOpen, setIsReceiptSheetOpen] = useState(false);

	const configuration = getConfiguration(state);
	const record = getRecord(state);
	const summary = useMemo(() => record && describeRecord(record, localizer), [record, localizer]);
	const verdict = describeVerdict(state, 'phone', localizer);
	useAnnouncement(state.status === 'failed' ? verdict.title : undefined);
	const progress = describeProgress(state, localizer);
	// A typed code brings no results hash that would expose a record rewritten as a whole.
	const hashToCompare =
		record?.certificate && !route.params.resultsHash
			? record.header.result?.resultsHash
			: undefined;
	const mismatch =
		state.status === 'mismatch' &&
		describeMismatch(state, buildTargetUrl(serverUrl, route.params), localizer);

	// Route parameters must be serialisable, which the set of receipts is not.
	const openTotals = ({ receiptHashes: _receiptHashes, ...checkedRecord }: RecountedRecord): void =>
		navigation.navigate('RecountedTotals', { record: checkedRecord });

	const renderFooter = (): ReactNode => {
		if (mismatch) {
			return (
				<>
					<Button
						icon="arrow-up-from-bracket"
						label={t('verification:difference.share')}
						onPress={() => sharing.shareText(mismatch.reportText)}
					/>
					<Button variant="text" label={t('verification:checkAgain')} onPress={restart} />
				</>
			);
		}
		if (state.status === 'failed') {
			return canRetry(state.reason) ? (
				<Button icon="rotate-right" label={t('verification:checkAgain')} onPress={restart} />
			) : (
				<Button label={t('actions.back')} onPress={navigation.goBack} />
			);
		}
		return (
			record?.header.closing && (
				<Button
					variant="outline"
					icon="magnifying-glass"
					label={t('verification:receipt.title')}
					onPress={() => setIsReceiptSheetOpen(true)}
				/>
			)
		);
	};

	return (
		<Screen
			title={t('verification:title')}
			subtitle={
				configuration ? `${configuration.title} · ${configuration.organisationName}` : undefined
			}
			leading="close"
			footer={renderFooter()}
		>
			{state.status === 'failed' ? (
				<EmptyState
					icon="circle-exclamation"
					tone={verdict.tone}
					title={verdict.title}
					message={verdict.message}
				/>
			) : (
				<VerdictCard {...verdict} />
			)}
			{record && summary?.holder && (
				<HolderCard holder={summary.holder} configuration={record.configuration} />
			)}
			{summary?.isQuorumMissed && (
				<Banner outlined tone="warning" message={t('results:quorum.missedNotice')} />
			)}
			{record && <StoredReceiptBanner record={record} />}
			<SealRows state={state} />
			{progress && <ProgressCard progress={progress} />}
			{hashToCompare && (
				<Card>
					<Text variant="supporting">{t('verification:holder.compareHash')}</Text>
					<HashBlock value={hashToCompare} />
				</Card>
			)}
			{state.status === 'recounting' && <Skeleton count={3} />}
			{mismatch && <MismatchCard details={mismatch} />}
			{record && summary && (
				<>
					{record.tally && (
						<RowGroup>
							<ListRow
								icon="square-poll-vertical"
								title={t('verification:totals.title')}
								subtitle={summary.turnoutText}
								onPress={() => openTotals(record)}
							/>
						</RowGroup>
					)}
					{!record.tally && summary.turnoutText && <Note icon="users">{summary.turnoutText}</Note>}
					<DetailsCards details={summary.details} />
					<ReceiptSheet
						record={record}
						visible={isReceiptSheetOpen}
						onClose={() => setIsReceiptSheetOpen(false)}
					/>
				</>
			)}
		</Screen>
	);
}
