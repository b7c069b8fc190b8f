import { faQuestion } from '@fortawesome/free-solid-svg-icons';
import {
	type CertificateHolder,
	describeProgress,
	describeVerdict,
	type ProgressSummary,
	type RecordSummary,
	useLocalizer,
	type VerificationState,
} from '@tallyseal/verification';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Bar } from '../../components/Bar';
import { Introduction } from '../../components/Introduction';
import { Notice } from '../../components/Notice';
import { Seal } from '../../components/Seal';
import { OptionAvatar } from './OptionAvatar';

function Holder({ holder }: { holder: CertificateHolder }): ReactElement {
	const { t } = useTranslation('verification');
	// The names are children, not interpolated values, which Trans would parse as markup.
	const components = {
		name: <Name text={holder.name} />,
		office: <Name text={holder.officeTitle} />,
	};
	const key = holder.status === 'electedAfterTie' ? 'holder.afterTie' : 'holder.genuine';
	return (
		<div className="verdict-detail holder">
			<OptionAvatar option={holder} />
			<p>
				<Trans t={t} i18nKey={key} components={components} />
			</p>
		</div>
	);
}

function Name({ text }: { text: string }): ReactElement {
	return <strong>{text}</strong>;
}

function Progress({ progress }: { progress: ProgressSummary }): ReactElement {
	const { title, countText, hint, checkedBallotCount, ballotCount } = progress;
	return (
		<div className="verdict-detail option-row-body">
			<div className="heading-row">
				<strong>{title}</strong>
				<span className="hint">{countText}</span>
			</div>
			<div
				role="progressbar"
				aria-label={title}
				aria-valuenow={checkedBallotCount}
				aria-valuemax={ballotCount}
				aria-valuetext={countText}
			>
				<Bar fraction={checkedBallotCount / ballotCount} tone="primary" />
			</div>
			{hint && <p className="hint">{hint}</p>}
		</div>
	);
}

interface VerdictCardProps {
	state: VerificationState;
	summary: RecordSummary | null;
}

export function VerdictCard({ state, summary }: VerdictCardProps): ReactElement {
	const localizer = useLocalizer();
	const { tone, symbol, title, message } = describeVerdict(state, 'browser', localizer);
	const progress = describeProgress(state, localizer);
	if (state.status === 'failed') {
		return (
			<section className="card" role="alert">
				<Introduction icon={faQuestion} tone={tone} title={title} message={message} />
			</section>
		);
	}
	return (
		<section className="card verdict-card">
			<div className="verdict" data-tone={tone} aria-live="polite" aria-atomic>
				<Seal symbol={symbol} />
				<div>
					<h2>{title}</h2>
					<p>{message}</p>
				</div>
			</div>
			{summary?.holder && <Holder holder={summary.holder} />}
			{summary?.isQuorumMissed && (
				<div className="verdict-detail">
					<Notice tone="warning" message={localizer.t('results:quorum.missedNotice')} />
				</div>
			)}
			{progress && <Progress progress={progress} />}
		</section>
	);
}
