/** The test vectors as cases that run without a test framework, so that Hermes can run them too. */
import { decodeCiphertexts, findRuleViolation } from '../../ballot/rules';
import { createProofBatch, verifyProofBatch } from '../../ballot/verify-proofs';
import { computeWriteInId, normalizeWriteInName } from '../../ballot/write-ins';
import { BoardError } from '../../board/errors';
import {
	assertValidPackages,
	computeFingerprint,
	computeTranscriptHash,
	deriveIdentifier,
	evaluateCommitments,
	sumCommitments,
} from '../../board/transcript';
import { openConfiguration } from '../../configuration/open';
import { decodeScalar, encodePoint } from '../../crypto/group';
import { EncodingError } from '../../errors';
import { computeConfigSeal, toCanonicalJson } from '../../seals';
import { runSliced } from '../../slices';
import { buildTally } from '../../tally/outcome';
import type { Ballot } from '../../types/ballot';
import type { BoardTranscript } from '../../types/board';
import { verifyRecord } from '../../verifier/verify-record';
import { hashBallot } from '../ballots';
import { createMemorySource, deserializeRecord } from '../documents';
import { buildBoardKey } from '../election';
import { verifyPossessionProof } from '../possession';
import type { BallotValidity, BallotVectors, BoardVectors, TestVectors } from './types';

export interface VectorCase {
	title: string;
	expected: unknown;
	computeActual: () => unknown;
}

async function classifyBallot(
	vectors: BallotVectors,
	ballot: Ballot,
	receiptHash: string,
): Promise<BallotValidity> {
	const sealed = openConfiguration(vectors.configurationJson, vectors.configSeal);
	if (findRuleViolation(sealed.configuration, vectors.approvedWriteIns, ballot.offices))
		return 'ballot_rules';
	try {
		ballot.offices.forEach(decodeCiphertexts);
	} catch (error) {
		if (error instanceof EncodingError) return 'ballot_rules';
		throw error;
	}
	const invalidReceiptHash = await verifyProofBatch(
		createProofBatch(sealed, [{ ...ballot, receiptHash }]),
	);
	return invalidReceiptHash === null ? 'valid' : 'ballot_proofs';
}

function listBallotCases(vectors: BallotVectors): VectorCase[] {
	return vectors.cases.map(({ title, ballot, receiptHash, expected }) => ({
		title: `ballot: ${title} is ${expected === 'valid' ? 'valid' : `refused by ${expected}`}`,
		expected: [receiptHash, expected],
		computeActual: async () => [
			await hashBallot(vectors.configSeal, ballot.offices),
			await classifyBallot(vectors, ballot, receiptHash),
		],
	}));
}

async function hasValidPackages(transcript: BoardTranscript): Promise<boolean> {
	try {
		await runSliced(assertValidPackages(transcript));
		return true;
	} catch (error) {
		if (error instanceof BoardError) return false;
		throw error;
	}
}

function listBoardCases(vectors: BoardVectors): VectorCase[] {
	const { transcript } = vectors;
	return [
		{
			title: 'board: transcript hash, fingerprint and public key',
			expected: [vectors.transcriptHash, vectors.fingerprint, vectors.publicKey],
			computeActual: async () => [
				computeTranscriptHash(transcript),
				computeFingerprint(transcript),
				(await buildBoardKey(transcript)).publicKey,
			],
		},
		...vectors.members.map(({ accountId, identifier, verificationKey }) => ({
			title: `board: identifier and verification key of ${accountId}`,
			expected: [identifier, verificationKey],
			computeActual: async () => {
				const commitments = await runSliced(sumCommitments(transcript.members));
				const point = await runSliced(evaluateCommitments(commitments, decodeScalar(identifier)));
				return [deriveIdentifier(transcript, accountId), encodePoint(point)];
			},
		})),
		...vectors.packages.map(({ title, boardPackage, isValid }) => ({
			title: `board package: ${title} is ${isValid ? 'valid' : 'refused'}`,
			expected: isValid,
			computeActual: () => hasValidPackages({ ...transcript, members: [boardPackage] }),
		})),
		...vectors.possessionProofs.map(({ title, accountId, context, proof, isValid }) => ({
			title: `possession proof: ${title} is ${isValid ? 'valid' : 'refused'}`,
			expected: isValid,
			computeActual: () => verifyPossessionProof(transcript, accountId, context, proof),
		})),
	];
}

export function listVectorCases(vectors: TestVectors): VectorCase[] {
	return [
		...vectors.writeIns.map(({ title, officeId, name, normalizedName, optionId }) => ({
			title: `write-in name with ${title}`,
			expected: [normalizedName, optionId],
			computeActual: () => [normalizeWriteInName(name), computeWriteInId(officeId, normalizedName)],
		})),
		...vectors.configurations.map(({ title, configuration, configurationJson, configSeal }) => ({
			title: `configuration with ${title}`,
			expected: [configurationJson, configSeal, configuration],
			computeActual: () => [
				toCanonicalJson(configuration),
				computeConfigSeal(configurationJson),
				openConfiguration(configurationJson, configSeal).configuration,
			],
		})),
		...listBallotCases(vectors.ballots),
		...listBoardCases(vectors.board),
		...vectors.tallies.map(({ title, configuration, closing, amendments, totals, tallyJson }) => ({
			title: `tally of ${title}`,
			expected: tallyJson,
			computeActual: () => toCanonicalJson(buildTally(configuration, closing, amendments, totals)),
		})),
		...Object.entries(vectors.records).map(([fileName, text]) => {
			const documents = deserializeRecord(text);
			return {
				title: `committed record ${fileName} verifies`,
				expected: documents.header.state === 'tallied' ? 'match' : documents.header.state,
				computeActual: async () => (await verifyRecord(createMemorySource(documents))).status,
			};
		}),
	];
}
