import type { Office } from '../types/configuration';
import type { Amendment } from '../types/tally';

/** Made during the voting period of `createTestElection`. */
const BASE_AMENDMENT = {
	amendedAt: '2026-03-05T12:00:00Z',
	closesAt: null,
	officeId: null,
	optionId: null,
};

export function createTestExtension(closesAt = '2026-03-10T18:00:00Z'): Amendment {
	return { ...BASE_AMENDMENT, kind: 'extension', reason: 'Mail was delayed', closesAt };
}

export function createTestWithdrawal(office: Office, candidateName: string): Amendment {
	const optionId = office.candidates.find(({ name }) => name === candidateName)?.id ?? null;
	return {
		...BASE_AMENDMENT,
		kind: 'withdrawal',
		reason: 'Moved abroad',
		officeId: office.id,
		optionId,
	};
}

export function createTestCancellation(): Amendment {
	return { ...BASE_AMENDMENT, kind: 'cancellation', reason: 'The wrong roll was used' };
}
