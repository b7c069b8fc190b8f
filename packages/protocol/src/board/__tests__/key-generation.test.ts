import { secp256k1_FROST } from '@noble/curves/secp256k1.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import {
	type BoardPackage,
	type BoardSeat,
	type BoardTranscript,
	completeKeyGeneration,
	computeFingerprint,
	createSubShares,
	provePossession,
	type SetupSecrets,
	startKeyGeneration,
	type SubShareUpload,
	verifyKeyShare,
} from '../..';
import { decodeScalar } from '../../crypto/group';
import { createRandomId, flipHexDigit, verifyPossessionProof } from '../../testing';
import { deriveIdentifier } from '../transcript';

const board = { electionId: createRandomId(), attempt: 1, threshold: 2 };
const [annId, benId, cemId] = Array.from({ length: 3 }, createRandomId) as [string, string, string];
let allSecrets: SetupSecrets[];
let transcript: BoardTranscript;
let uploads: SubShareUpload[];

function startMember(accountId: string, overrides: Partial<BoardSeat> = {}) {
	return startKeyGeneration({ ...board, memberCount: 3, accountId, ...overrides });
}

function replacePackage(boardPackage: BoardPackage): BoardTranscript {
	const members = transcript.members.map((member) =>
		member.accountId === boardPackage.accountId ? boardPackage : member,
	);
	return { ...transcript, members };
}

function completeAsAnn(subShares = uploads.flatMap((upload) => upload.subShares)) {
	return completeKeyGeneration(uploads[0]!.secrets, transcript, subShares);
}

/** The output of noble's `round1` that `secrets` stores. */
function toNobleRound1({ seat, boardPackage, coefficients }: SetupSecrets) {
	const identifier = deriveIdentifier(seat, seat.accountId);
	const commitment = boardPackage.commitments.map(hexToBytes);
	return {
		public: { identifier, commitment, proofOfKnowledge: hexToBytes(boardPackage.proofOfKnowledge) },
		secret: {
			identifier: decodeScalar(identifier),
			coefficients: coefficients.map(decodeScalar),
			commitment,
			signers: { min: seat.threshold, max: seat.memberCount },
		},
	};
}

/** Every value goes through JSON, as it does when the app is closed between two steps. */
beforeAll(async () => {
	allSecrets = JSON.parse(
		JSON.stringify(await Promise.all([annId, benId, cemId].map((id) => startMember(id)))),
	);
	transcript = { ...board, members: allSecrets.map(({ boardPackage }) => boardPackage) };
	uploads = JSON.parse(
		JSON.stringify(
			await Promise.all(allSecrets.map((secrets) => createSubShares(secrets, transcript))),
		),
	);
});

describe('step 2', () => {
	test('gives one sub-share to each other member', () => {
		expect(uploads[0]!.subShares).toMatchObject([
			{ senderAccountId: annId, recipientAccountId: benId },
			{ senderAccountId: annId, recipientAccountId: cemId },
		]);
	});

	test.each([
		['from another election', { electionId: createRandomId() }, 'invalid_package'],
		['from another attempt', { attempt: 2 }, 'invalid_package'],
		['with a wrong number of commitments', { threshold: 3 }, 'wrong_commitment_count'],
	])('names the member whose package is %s', async (_title, overrides, code) => {
		const altered = replacePackage((await startMember(cemId, overrides)).boardPackage);

		await expect(createSubShares(allSecrets[0]!, altered)).rejects.toMatchObject({
			code,
			accountId: cemId,
		});
	});

	test('names the member whose last commitment is not a point', async () => {
		const ben = transcript.members[1]!;
		const altered = replacePackage({ ...ben, commitments: [ben.commitments[0]!, '00'.repeat(33)] });

		await expect(createSubShares(allSecrets[0]!, altered)).rejects.toMatchObject({
			code: 'invalid_package',
			accountId: benId,
		});
	});

	test('names the member whose transport key is not a point', async () => {
		const altered = replacePackage({
			...transcript.members[1]!,
			transportPublicKey: '00'.repeat(33),
		});

		await expect(createSubShares(allSecrets[0]!, altered)).rejects.toMatchObject({
			code: 'invalid_package',
			accountId: benId,
		});
	});

	test("refuses a transcript in which the member's own transport key was replaced", async () => {
		const { transportPublicKey } = transcript.members[1]!;
		const altered = replacePackage({ ...transcript.members[0]!, transportPublicKey });

		await expect(createSubShares(allSecrets[0]!, altered)).rejects.toMatchObject({
			code: 'own_package_replaced',
		});
	});

	test.each<[string, () => Partial<BoardTranscript>]>([
		['a later attempt', () => ({ attempt: 2 })],
		['a missing member', () => ({ members: transcript.members.slice(0, 2) })],
		[
			'a repeated member',
			() => ({ members: [...transcript.members.slice(0, 2), transcript.members[1]!] }),
		],
	])('refuses a transcript with %s', async (_title, getChange) => {
		await expect(
			createSubShares(allSecrets[0]!, { ...transcript, ...getChange() }),
		).rejects.toMatchObject({ code: 'wrong_board' });
	});

	test('can be repeated for the same transcript, after a lost reply', async () => {
		expect((await createSubShares(uploads[0]!.secrets, transcript)).subShares).toHaveLength(2);
	});

	test('refuses a second, different transcript', async () => {
		const altered = replacePackage((await startMember(benId)).boardPackage);

		await expect(createSubShares(uploads[0]!.secrets, altered)).rejects.toMatchObject({
			code: 'transcript_changed',
		});
	});
});

describe('step 3', () => {
	test("gives the share of noble's rounds 2 and 3", async () => {
		const { DKG } = secp256k1_FROST;
		const members = allSecrets.map(toNobleRound1);
		const [ann] = members as [(typeof members)[number]];
		const listPeerPackages = (member: typeof ann) =>
			members.filter((other) => other !== member).map((other) => other.public);
		const subSharesForAnn = members.flatMap(
			(member) => DKG.round2(member.secret, listPeerPackages(member))[ann.public.identifier] ?? [],
		);

		const expected = DKG.round3(ann.secret, listPeerPackages(ann), subSharesForAnn).secret;

		expect((await completeAsAnn()).share).toBe(bytesToHex(expected.signingShare));
	});

	test('gives a share that proves possession for its context only', async () => {
		const proof = await provePossession(await completeAsAnn(), transcript, 'confirm');

		expect(await verifyPossessionProof(transcript, annId, 'confirm', proof)).toBe(true);
		expect(await verifyPossessionProof(transcript, annId, 'check:1', proof)).toBe(false);
	});

	test('names the sender of a missing sub-share', async () => {
		await expect(completeAsAnn(uploads[1]!.subShares)).rejects.toMatchObject({
			code: 'missing_sub_share',
			accountId: cemId,
		});
	});

	test('names the sender of an altered sub-share', async () => {
		const altered = uploads[2]!.subShares.map((subShare) => ({
			...subShare,
			ciphertext: flipHexDigit(subShare.ciphertext, 60),
		}));

		await expect(completeAsAnn([...uploads[1]!.subShares, ...altered])).rejects.toMatchObject({
			code: 'invalid_sub_share',
			accountId: cemId,
		});
	});

	test("refuses the member's own sub-share sent back to them", async () => {
		const reflected = {
			...uploads[0]!.subShares[0]!,
			senderAccountId: benId,
			recipientAccountId: annId,
		};

		await expect(completeAsAnn([reflected, ...uploads[2]!.subShares])).rejects.toMatchObject({
			code: 'invalid_sub_share',
			accountId: benId,
		});
	});

	test('names the sender of a well-encrypted sub-share that contradicts their commitments', async () => {
		const cheatingSecrets = { ...allSecrets[2]!, coefficients: allSecrets[1]!.coefficients };
		const { subShares } = await createSubShares(cheatingSecrets, transcript);

		await expect(completeAsAnn([...uploads[1]!.subShares, ...subShares])).rejects.toMatchObject({
			code: 'invalid_sub_share',
			accountId: cemId,
		});
	});
});

describe('the fingerprint', () => {
	test('does not depend on the order of the members', async () => {
		const { state } = await completeAsAnn();

		expect(computeFingerprint({ ...transcript, members: [...transcript.members].reverse() })).toBe(
			state.fingerprint,
		);
	});

	test('changes with any digit of any package', () => {
		const fields = fc.constantFrom('commitments', 'proofOfKnowledge', 'transportPublicKey');
		fc.assert(
			fc.property(
				fc.constantFrom(...transcript.members),
				fields,
				fc.nat(65),
				(member, field, index) => {
					const value = member[field];
					const altered =
						typeof value === 'string'
							? flipHexDigit(value, index)
							: [value[0], flipHexDigit(value[1]!, index)];
					return (
						computeFingerprint(replacePackage({ ...member, [field]: altered })) !==
						computeFingerprint(transcript)
					);
				},
			),
			{ seed: 1 },
		);
	});
});

describe('checking a stored share', () => {
	test('refuses a damaged share', async () => {
		const { share, state } = await completeAsAnn();

		await expect(
			verifyKeyShare({ share: flipHexDigit(share, -1), state }, transcript),
		).rejects.toMatchObject({ code: 'invalid_share' });
	});

	test('refuses a board other than the confirmed one', async () => {
		const altered = replacePackage((await startMember(benId)).boardPackage);

		await expect(verifyKeyShare(await completeAsAnn(), altered)).rejects.toMatchObject({
			code: 'key_changed',
		});
	});
});
