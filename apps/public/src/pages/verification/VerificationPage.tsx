import { type AppLink, buildAppLink } from '@tallyseal/api';
import {
	canRetry,
	describeRecord,
	getConfiguration,
	getRecord,
	useLocalizer,
	useVerification,
	type VerificationEnvironment,
} from '@tallyseal/verification';
import { type ReactElement, useMemo } from 'react';
import { Button, LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OpenInApp } from '../../components/OpenInApp';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { SERVER_URL } from '../../store';
import { DownloadRecordButton } from './DownloadRecordButton';
import { MismatchCard } from './MismatchCard';
import { RecordSections } from './RecordSections';
import { SealCards } from './SealCards';
import { VerdictCard } from './VerdictCard';
import { verifyBatchInWorker, WORKER_COUNT } from './worker-pool';

const ENVIRONMENT: VerificationEnvironment = {
	serverUrl: SERVER_URL,
	verifyProofBatch: verifyBatchInWorker,
	concurrency: WORKER_COUNT,
	// Small enough to spread an election of a few hundred ballots over every worker.
	batchSize: 50,
};

interface VerificationPageProps {
	link: Extract<AppLink, { kind: 'result' | 'certificate' }>;
}

export function VerificationPage({ link }: VerificationPageProps): ReactElement {
	const localizer = useLocalizer();
	const { t } = localizer;
	const { state, restart } = useVerification(link, ENVIRONMENT);
	const configuration = getConfiguration(state);
	const record = getRecord(state);
	const summary = useMemo(() => record && describeRecord(record, localizer), [record, localizer]);

	return (
		<Page
			isWide={state.status !== 'failed'}
			title={configuration?.title ?? t('verification:title')}
			eyebrow={configuration?.organisationName}
		>
			<VerdictCard state={state} summary={summary} />
			<SealCards state={state} />
			{summary?.holder && link.resultsHash === undefined && (
				<Notice tone="primary" message={t('verification:holder.compareHash')} />
			)}
			{state.status === 'recounting' && <Skeleton rowCount={3} />}
			{state.status === 'failed' &&
				(canRetry(state.reason) ? (
					<Button label={t('verification:checkAgain')} onClick={restart} />
				) : (
					<LinkButton href="/v" label={t('web:verification.enterCode')} />
				))}
			{state.status === 'mismatch' && (
				<>
					<MismatchCard state={state} linkUrl={buildAppLink(SERVER_URL, link)} />
					<div className="button-row">
						<Button variant="outline" label={t('verification:checkAgain')} onClick={restart} />
						{configuration && <DownloadRecordButton electionId={configuration.electionId} />}
					</div>
				</>
			)}
			{record && summary && (
				<>
					<RecordSections
						record={record}
						summary={summary}
						isComplete={state.status === 'complete'}
					/>
					<div className="button-row">
						<DownloadRecordButton electionId={record.configuration.electionId} />
						<OpenInApp link={link} variant="outline" />
					</div>
					{record.tally && <p className="hint page-footnote">{t('web:verification.privacy')}</p>}
				</>
			)}
		</Page>
	);
}
