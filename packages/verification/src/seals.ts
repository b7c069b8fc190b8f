import { CHECK_NAMES, type CheckName, type Mismatch, type RecordHeader } from '@tallyseal/protocol';
import type { Tone } from '@tallyseal/theme';
import type { Localizer } from './localizer';
import { getRecord, type VerificationState } from './state';

export const SEAL_NAMES = ['configSeal', 'rollSeal', 'resultsHash'] as const;

export type SealName = (typeof SEAL_NAMES)[number];
export type SealStatus = 'match' | 'mismatch' | 'unchecked';

export interface SealRow {
	name: SealName;
	title: string;
	description: string;
	/** The published value. */
	hash: string;
	status: SealStatus;
	statusText: string;
	tone: Tone;
}

const STATUS_TONES: Record<SealStatus, Tone> = {
	match: 'success',
	mismatch: 'error',
	unchecked: 'neutral',
};
const CONFIGURATION_CHECKS: CheckName[] = ['config_seal', 'expected_config_seal', 'election_id'];
/** These run last in step 1, on statements that no seal covers. */
const UNSEALED_CHECKS: CheckName[] = ['tie_settlements', 'certificates'];

/** The verifier stops at the first failed check, so a seal that it did not reach is unchecked. */
function getSealStatuses(mismatch: Mismatch | null): Record<SealName, SealStatus> {
	if (mismatch === null || UNSEALED_CHECKS.includes(mismatch.check)) {
		return { configSeal: 'match', rollSeal: 'match', resultsHash: 'match' };
	}
	const { check, totalDifferences } = mismatch;
	if (CONFIGURATION_CHECKS.includes(check)) {
		return { configSeal: 'mismatch', rollSeal: 'unchecked', resultsHash: 'unchecked' };
	}
	if (check === 'roll_seal') {
		return { configSeal: 'match', rollSeal: 'mismatch', resultsHash: 'unchecked' };
	}
	// Totals are recounted only after the roll has passed.
	const isRollChecked =
		totalDifferences !== undefined || CHECK_NAMES.indexOf(check) > CHECK_NAMES.indexOf('roll_seal');
	return {
		configSeal: 'match',
		rollSeal: isRollChecked ? 'match' : 'unchecked',
		resultsHash: 'mismatch',
	};
}

function getPublishedSeals(header: RecordHeader): Record<SealName, string | undefined> {
	return {
		configSeal: header.configSeal,
		rollSeal: header.closing?.rollSeal,
		resultsHash: header.result?.resultsHash,
	};
}

/** Returns a row for each seal that the record has, and none before step 1 has ended. */
export function describeSeals(state: VerificationState, { t }: Localizer): SealRow[] {
	const header = state.status === 'mismatch' ? state.header : getRecord(state)?.header;
	if (!header) {
		return [];
	}
	const hashes = getPublishedSeals(header);
	const statuses = getSealStatuses(state.status === 'mismatch' ? state.mismatch : null);
	return SEAL_NAMES.flatMap((name) => {
		const hash = hashes[name];
		const status = statuses[name];
		return hash === undefined
			? []
			: {
					name,
					title: t(`verification:seals.${name}.title`),
					description: t(`verification:seals.${name}.description`),
					hash,
					status,
					statusText: t(`verification:seals.status.${status}`),
					tone: STATUS_TONES[status],
				};
	});
}
