import { getItem } from '../../arrays';
import type { EncryptedBallot } from '../../ballot/encrypt';
import type { OfficeLayout } from '../../ballot/layout';
import { encodePoint, GENERATOR, POINT_HEX_LENGTH, scalarField } from '../../crypto/group';
import type { Ballot, BallotOffice } from '../../types/ballot';
import { buildTestBallots, createTestWriteIn, type TestVote } from '../ballots';
import {
	createTestElection,
	createTestMotion,
	createTestOffice,
	sealConfiguration,
} from '../election';
import { alterBallot, DOUBLE_VOTE, flipHexDigit, forgeBallot, OVERVOTE } from '../forgery';
import type { BallotValidity, BallotVectors } from './types';

const OPTION_PROOF_HEX_LENGTH = 776;
const FIRST_SCALAR_OFFSET = 4 * POINT_HEX_LENGTH;

function replaceHex(hex: string, offset: number, replacement: string): string {
	return hex.slice(0, offset) + replacement + hex.slice(offset + replacement.length);
}

export async function generateBallotVectors(): Promise<BallotVectors> {
	const office = createTestOffice('Committee', 2, ['Ann Lee', 'Łukasz Żółć', 'Zoë Martin']);
	const offices = [office, createTestMotion('Raise the dues')];
	const election = await createTestElection({ allowWriteIns: true, offices });
	const approved = createTestWriteIn(office, 'Dana Roe');
	const pending = createTestWriteIn(office, 'Eli Park');
	const moderation = [
		{
			officeId: office.id,
			approved: [approved],
			pendingOptionIds: [pending.optionId],
			rejectedOptionIds: [],
		},
	];

	const encryptVote = async (vote: TestVote, writeIns = moderation): Promise<EncryptedBallot> =>
		getItem(await buildTestBallots(election, [vote], writeIns), 0);
	const honest = await encryptVote([['Ann Lee', 'Zoë Martin'], ['yes']], []);
	const blank = await encryptVote([], []);
	const alterHonestBallot = (change: (ballot: Ballot) => void): Promise<EncryptedBallot> =>
		alterBallot(election, honest, change);
	const alterProofs = (change: (proofs: string) => string): Promise<EncryptedBallot> =>
		alterHonestBallot((ballot) => (ballot.proofs = change(ballot.proofs)));
	const alterOffice = (change: (office: BallotOffice) => void): Promise<EncryptedBallot> =>
		alterHonestBallot((ballot) => change(getItem(ballot.offices, 0)));
	const alterCiphertexts = (change: (hex: string) => string): Promise<EncryptedBallot> =>
		alterOffice((first) => (first.ciphertexts = change(first.ciphertexts)));
	const forgeOffice = (change: (layout: OfficeLayout) => void): Promise<EncryptedBallot> =>
		forgeBallot(election, { alterOffice: change });
	const forgeUnapproved = (...optionIds: string[]): Promise<EncryptedBallot> =>
		forgeOffice((layout) => (layout.unapprovedOptionIds = optionIds.sort()));
	const otherElection = sealConfiguration({ ...election.configuration, title: 'Another election' });

	const ballots: Record<BallotValidity, Record<string, EncryptedBallot>> = {
		valid: {
			'a full ballot made before any moderation': honest,
			'a blank ballot': blank,
			'an approved write-in': await encryptVote([['Dana Roe'], ['abstain']]),
			'a pending write-in': await encryptVote([['Ann Lee', 'eli park'], ['no']]),
			'a new write-in': await encryptVote([['Zoe\u0308 Żak']]),
			'an approved write-in that was pending when the ballot was made': await forgeUnapproved(
				approved.optionId,
				'other',
			),
		},
		ballot_rules: {
			'a missing office': await alterHonestBallot((ballot) => ballot.offices.pop()),
			'a repeated office': await alterHonestBallot((ballot) =>
				ballot.offices.push(getItem(ballot.offices, 1)),
			),
			'offices in another order': await alterHonestBallot((ballot) => ballot.offices.reverse()),
			'a missing listed candidate': await forgeOffice((layout) => layout.approvedOptionIds.pop()),
			'an unsorted option list': await forgeOffice((layout) => layout.approvedOptionIds.reverse()),
			'a repeated option': await forgeOffice(({ approvedOptionIds }) =>
				approvedOptionIds.unshift(getItem(approvedOptionIds, 0)),
			),
			'a pending write-in in the approved list': await forgeOffice(
				(layout) =>
					(layout.approvedOptionIds = [...layout.approvedOptionIds, pending.optionId].sort()),
			),
			'an option in both lists': await forgeOffice((layout) => {
				layout.approvedOptionIds = [...layout.approvedOptionIds, approved.optionId].sort();
				layout.unapprovedOptionIds.unshift(approved.optionId);
			}),
			'an unapproved list without other': await forgeUnapproved(pending.optionId),
			'an unapproved id that is not a hash': await forgeUnapproved('another', 'other'),
			'twelve unapproved write-ins': await forgeUnapproved(
				...[...'0123456789ab'].map((digit) => digit.repeat(64)),
				'other',
			),
			"a listed candidate's name as a write-in": await forgeUnapproved(
				getItem(office.candidates, 0).writeInId,
				'other',
			),
			'a write-in on a motion': await alterHonestBallot((ballot) => {
				const motion = getItem(ballot.offices, 1);
				motion.unapprovedOptionIds = ['other'];
				motion.ciphertexts += motion.ciphertexts.slice(0, 2 * POINT_HEX_LENGTH);
			}),
			'a point off the curve': await alterCiphertexts((hex) => flipHexDigit(hex, -1)),
			'the identity as a point': await alterCiphertexts((hex) =>
				replaceHex(hex, 2, '0'.repeat(128)),
			),
			'a point in hybrid encoding': await alterCiphertexts((hex) =>
				replaceHex(hex, 0, `06${encodePoint(GENERATOR).slice(2)}`),
			),
			'a missing ciphertext': await alterCiphertexts((hex) => hex.slice(2 * POINT_HEX_LENGTH)),
			'a trailing byte after the ciphertexts': await alterCiphertexts((hex) => `${hex}00`),
		},
		ballot_proofs: {
			'more selections than seats': await forgeBallot(election, OVERVOTE),
			'two votes in one ciphertext': await forgeBallot(election, DOUBLE_VOTE),
			'an A that does not match the randomness': await forgeBallot(election, {
				alterNonce: (nonce) => (nonce.encodedTimesGenerator = encodePoint(GENERATOR)),
			}),
			'two unapproved write-ins selected': await forgeOffice((layout) => {
				layout.unapprovedOptionIds.unshift(pending.optionId);
				layout.selectedOptionIds = new Set(layout.unapprovedOptionIds);
			}),
			'a ballot for another election': await alterBallot(
				election,
				await forgeBallot(otherElection, {}),
				() => {},
			),
			'an office copied from another ballot': await alterHonestBallot(
				(ballot) => (ballot.offices[1] = getItem(blank.ballot.offices, 1)),
			),
			"another ballot's proofs": await alterProofs(() => blank.ballot.proofs),
			'two proofs swapped': await alterProofs(
				(hex) =>
					hex.slice(OPTION_PROOF_HEX_LENGTH, 2 * OPTION_PROOF_HEX_LENGTH) +
					hex.slice(0, OPTION_PROOF_HEX_LENGTH) +
					hex.slice(2 * OPTION_PROOF_HEX_LENGTH),
			),
			'a changed challenge': await alterProofs((hex) =>
				flipHexDigit(hex, FIRST_SCALAR_OFFSET + 63),
			),
			'a changed last response': await alterProofs((hex) => flipHexDigit(hex, -1)),
			'a commitment off the curve': await alterProofs((hex) =>
				flipHexDigit(hex, POINT_HEX_LENGTH - 1),
			),
			'a zero scalar': await alterProofs((hex) =>
				replaceHex(hex, FIRST_SCALAR_OFFSET, '0'.repeat(64)),
			),
			'a scalar equal to the group order': await alterProofs((hex) =>
				replaceHex(hex, FIRST_SCALAR_OFFSET, scalarField.ORDER.toString(16)),
			),
			'truncated proofs': await alterProofs((hex) => hex.slice(0, -2)),
			'a trailing byte after the proofs': await alterProofs((hex) => `${hex}00`),
		},
	};

	return {
		configurationJson: election.configurationJson,
		configSeal: election.configSeal,
		approvedWriteIns: [approved],
		pendingWriteIns: [pending],
		cases: (['valid', 'ballot_rules', 'ballot_proofs'] as const).flatMap((expected) =>
			Object.entries(ballots[expected]).map(([title, ballot]) => ({ title, expected, ...ballot })),
		),
	};
}
