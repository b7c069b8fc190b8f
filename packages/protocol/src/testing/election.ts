/** Builds sealed configurations with real keys. */
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { getItem, sortBy } from '../arrays';
import { computeWriteInId, normalizeWriteInName } from '../ballot/write-ins';
import {
	completeKeyGeneration,
	createSubShares,
	startKeyGeneration,
} from '../board/key-generation';
import type { KeyShare } from '../board/share-state';
import { sumCommitments } from '../board/transcript';
import { createRandomScalar, encodePoint, encodeScalar, GENERATOR } from '../crypto/group';
import { computeConfigSeal, toCanonicalJson } from '../seals';
import { runSliced } from '../slices';
import type { BoardTranscript } from '../types/board';
import {
	type Configuration,
	type ElectionKey,
	FORMAT_VERSION,
	type Motion,
	type Office,
	type SealedConfiguration,
} from '../types/configuration';

export interface TestElection extends SealedConfiguration {
	configurationJson: string;
	/** The share of each key holder, in the order of `configuration.key.members`. */
	shares: { accountId: string; share: string }[];
	/** Empty for a server key. */
	keyShares: KeyShare[];
}

export interface TestElectionOptions extends Partial<Omit<Configuration, 'key'>> {
	board?: { threshold: number; memberCount: number };
}

export function createRandomId(): string {
	return bytesToHex(randomBytes(15)).replace(
		/^(.{8})(.{4})(.{3})(.{3})(.{12})$/,
		'$1-$2-4$3-8$4-$5',
	);
}

export function createTestOffice(title: string, seats: number, candidateNames: string[]): Office {
	const id = createRandomId();
	const candidates = candidateNames.map((name) => ({
		id: createRandomId(),
		name,
		statement: '',
		photoHash: null,
		writeInId: computeWriteInId(id, normalizeWriteInName(name)),
	}));
	return { id, title, seats, candidates, motion: null };
}

export function createTestMotion(title: string, rule: Partial<Motion> = {}): Office {
	const motion: Motion = {
		text: title,
		numerator: 1,
		denominator: 2,
		comparison: 'more_than',
		base: 'yes_and_no',
		...rule,
	};
	return { id: createRandomId(), title, seats: 1, candidates: [], motion };
}

/** The ballot of the benchmarks: offices of 4, 6 and 10 candidates, with 1, 2 and 3 seats. */
export function createReferenceOffices(): Office[] {
	return [4, 6, 10].map((candidateCount, officeIndex) =>
		createTestOffice(
			`Office ${officeIndex + 1}`,
			officeIndex + 1,
			Array.from({ length: candidateCount }, (_, index) => `Candidate ${index + 1}`),
		),
	);
}

/** Runs the three steps of key generation for every member. */
export async function generateBoardKey(
	electionId: string,
	threshold: number,
	accountIds: string[],
): Promise<{ transcript: BoardTranscript; keyShares: KeyShare[] }> {
	const board = { electionId, attempt: 1, threshold };
	const allSecrets = await Promise.all(
		[...accountIds]
			.sort()
			.map((accountId) =>
				startKeyGeneration({ ...board, memberCount: accountIds.length, accountId }),
			),
	);
	const transcript = { ...board, members: allSecrets.map(({ boardPackage }) => boardPackage) };
	const uploads = await Promise.all(
		allSecrets.map((secrets) => createSubShares(secrets, transcript)),
	);
	const subShares = uploads.flatMap((upload) => upload.subShares);
	const keyShares = await Promise.all(
		uploads.map(({ secrets }) => completeKeyGeneration(secrets, transcript, subShares)),
	);
	return { transcript, keyShares };
}

/** The `key` of a configuration for a completed board. */
export async function buildBoardKey({
	attempt,
	threshold,
	members,
}: BoardTranscript): Promise<ElectionKey> {
	const publicKey = encodePoint(getItem(await runSliced(sumCommitments(members)), 0));
	const sortedMembers = sortBy(members, ({ accountId }) => accountId);
	return { holder: 'board', publicKey, attempt, threshold, members: sortedMembers };
}

type GeneratedKey = Pick<TestElection, 'shares' | 'keyShares'> & { key: ElectionKey };

async function generateKey(
	electionId: string,
	board: TestElectionOptions['board'],
): Promise<GeneratedKey> {
	if (board) {
		const accountIds = Array.from({ length: board.memberCount }, createRandomId);
		const { transcript, keyShares } = await generateBoardKey(
			electionId,
			board.threshold,
			accountIds,
		);
		const shares = keyShares.map(({ share, state }) => ({ accountId: state.accountId, share }));
		return { key: await buildBoardKey(transcript), shares, keyShares };
	}
	const privateKey = createRandomScalar();
	const publicKey = GENERATOR.multiply(privateKey);
	const member = {
		accountId: electionId,
		commitments: [publicKey.toHex(true)],
		proofOfKnowledge: null,
		transportPublicKey: null,
	};
	return {
		key: {
			holder: 'server',
			publicKey: encodePoint(publicKey),
			attempt: 1,
			threshold: 1,
			members: [member],
		},
		shares: [{ accountId: electionId, share: encodeScalar(privateKey) }],
		keyShares: [],
	};
}

export function sealConfiguration(
	configuration: Configuration,
): SealedConfiguration & { configurationJson: string } {
	const configurationJson = toCanonicalJson(configuration);
	return { configuration, configurationJson, configSeal: computeConfigSeal(configurationJson) };
}

export async function createTestElection(options: TestElectionOptions = {}): Promise<TestElection> {
	const { board, electionId = createRandomId(), ...overrides } = options;
	const { key, shares, keyShares } = await generateKey(electionId, board);
	const sealed = sealConfiguration({
		formatVersion: FORMAT_VERSION,
		electionId,
		organisationName: 'Riverside Housing Co-operative',
		title: 'Annual election',
		timeZone: 'Europe/Paris',
		opensAt: '2026-03-01T08:00:00Z',
		closesAt: '2026-03-08T18:00:00Z',
		allowWriteIns: false,
		randomCandidateOrder: false,
		quorum: null,
		registrationFields: [],
		offices: [createTestOffice('Chair', 1, ['Ann Lee', 'Łukasz Żółć', 'Zoë Martin'])],
		key,
		...overrides,
	});
	return { ...sealed, shares, keyShares };
}
