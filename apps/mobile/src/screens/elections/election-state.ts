import type { ElectionState, ElectionSummary } from '@tallyseal/api';

/** An election after Publish, which sets both times. */
export type Published<Election extends ElectionSummary> = Election & {
	state: Exclude<ElectionState, 'draft'>;
	opensAt: string;
	closesAt: string;
};

export function isPublished<Election extends ElectionSummary>(
	election: Election,
): election is Published<Election> {
	return election.state !== 'draft';
}

/** True from Publish until the close or a cancellation. */
export function isBeforeClose(state: ElectionState): boolean {
	return state === 'published' || state === 'open';
}

/** True if the result is final and elects nobody, because too few ballots were cast. */
export function isCertifiedWithoutQuorum(election: ElectionSummary): boolean {
	const { state, ballotCount, requiredBallotCount } = election;
	return state === 'certified' && ballotCount < (requiredBallotCount ?? 0);
}
