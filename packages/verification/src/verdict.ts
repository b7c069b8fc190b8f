import type { VerificationProgress } from '@tallyseal/protocol';
import type { SealSymbol, Tone } from '@tallyseal/theme';
import type { Localizer } from './localizer';
import type { RecountedRecord, VerificationState } from './state';

export type Device = 'phone' | 'browser';

export interface VerdictSummary {
	/** `success` only for a recounted result, and `error` only for a mismatch. */
	tone: Tone;
	symbol: SealSymbol;
	title: string;
	message: string;
}

function describeRecordVerdict(
	{ header, tally }: RecountedRecord,
	isComplete: boolean,
	device: Device,
	{ t }: Localizer,
): VerdictSummary {
	if (header.state === 'cancelled') {
		const title = t('results:cancelled.title');
		return { tone: 'warning', symbol: 'lock', title, message: t('results:cancelled.message') };
	}
	if (tally === null) {
		const message = t(`verification:verdict.closed.${isComplete ? 'checked' : 'checking'}`);
		const title = t('verification:verdict.closed.title');
		return { tone: 'primary', symbol: 'lock', title, message };
	}
	if (!isComplete) {
		const title = t('verification:verdict.sealsMatch.title');
		const message = t(`verification:verdict.sealsMatch.${device}`);
		return { tone: 'success', symbol: 'check', title, message };
	}
	const count = tally.ballotCount;
	return {
		tone: 'success',
		symbol: 'check',
		title: t('verification:verdict.verified.title'),
		message:
			count === 0
				? t('verification:verdict.verified.noBallots')
				: t(`verification:verdict.verified.${device}`, { count }),
	};
}

export function describeVerdict(
	state: VerificationState,
	device: Device,
	localizer: Localizer,
): VerdictSummary {
	const { t } = localizer;
	switch (state.status) {
		case 'recounting':
			return {
				tone: 'primary',
				symbol: 'lock',
				title: t('verification:verdict.recounting.title'),
				message: t(`verification:verdict.recounting.${device}`),
			};
		case 'checkingProofs':
		case 'complete':
			return describeRecordVerdict(state.record, state.status === 'complete', device, localizer);
		case 'mismatch':
			return {
				tone: 'error',
				symbol: 'cross',
				title: t('verification:verdict.mismatch.title'),
				message: t('verification:verdict.mismatch.message', {
					cause: t(`verification:checks.${state.mismatch.check}`),
				}),
			};
		case 'failed':
			return {
				tone: 'neutral',
				symbol: 'lock',
				title: t(`verification:failures.${state.reason}.title`),
				message: t(`verification:failures.${state.reason}.message`),
			};
	}
}

export interface ProgressSummary extends VerificationProgress {
	title: string;
	/** "124 of 193". */
	countText: string;
	/** Null in step 1, whose end does not complete the check. */
	hint: string | null;
}

/** Returns null unless ballots are being processed. */
export function describeProgress(
	state: VerificationState,
	{ t }: Localizer,
): ProgressSummary | null {
	if (!('progress' in state) || !state.progress?.ballotCount) {
		return null;
	}
	const { phase, checkedBallotCount: checked, ballotCount: total } = state.progress;
	return {
		...state.progress,
		title: t(`verification:progress.${phase}`),
		countText: t('verification:progress.count', { checked, total }),
		hint: phase === 'proofs' ? t('verification:progress.hint') : null,
	};
}
