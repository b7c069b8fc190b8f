import { TEST_PASSWORD } from '../scenarios/accounts';
import { SEEDED_PASSPHRASE } from './board-shares';

export const ORGANISER = { name: 'Fiona Gale', email: 'organiser@example.org' };
export const OBSERVER = { name: 'Marek Zieliński', email: 'observer@example.org' };
export const BOARD_MEMBERS = [
	{ name: 'Helen Marsh', email: 'board1@example.org' },
	{ name: 'Idris Bello', email: 'board2@example.org' },
	{ name: 'Sanne Visser', email: 'board3@example.org' },
];

export function describeLogins(votingCodes: string[]): string {
	return [
		`  Organiser             ${ORGANISER.email}`,
		`  Observer              ${OBSERVER.email}`,
		`  Board members         ${BOARD_MEMBERS.map(({ email }) => email).join(', ')}`,
		`  Password              ${TEST_PASSWORD}`,
		`  Board passphrase      ${SEEDED_PASSPHRASE}`,
		`  Voting codes          ${votingCodes.join(', ')}`,
	].join('\n');
}
