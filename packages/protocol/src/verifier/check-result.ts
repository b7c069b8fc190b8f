/** Decrypts the recomputed totals and compares them with the published tally. */
import { isSorted } from '../arrays';
import { deriveIdentifier, evaluateCommitments } from '../board/transcript';
import { decodeScalar } from '../crypto/group';
import { MismatchError } from '../errors';
import { parseDocument, parseJson } from '../schemas';
import { toCanonicalJson } from '../seals';
import type { Sliced } from '../slices';
import {
	type DecryptionContext,
	type DecryptionFactors,
	decryptTotals,
	verifyPartialDecryption,
} from '../tally/decryption';
import type { DecryptedTotal } from '../tally/outcome';
import type { PartialDecryption } from '../types/board';
import type { Configuration } from '../types/configuration';
import type { Amendment, Tally } from '../types/tally';
import type { TotalDifference } from '../types/verification';
import type { CheckedKey } from './check-key';
import { type PublishedTally, PublishedTallySchema } from './schemas';

export function parsePublishedTally(tallyJson: string): PublishedTally {
	return parseDocument(PublishedTallySchema, parseJson(tallyJson, 'tallyJson'), 'tallyJson');
}

export function checkSealedAmendments(published: PublishedTally, amendments: Amendment[]): void {
	if (toCanonicalJson(published.amendments) !== toCanonicalJson(amendments)) {
		throw new MismatchError('amendments', "the header's amendments are not the tally's");
	}
}

export function* recountTotals(
	{ electionId, key }: Configuration,
	{ commitments }: CheckedKey,
	context: DecryptionContext,
	partialDecryptions: readonly PartialDecryption[],
	ballotCount: number,
): Sliced<DecryptedTotal[]> {
	const accountIds = partialDecryptions.map(({ accountId }) => accountId);
	if (accountIds.length !== key.threshold || !isSorted(accountIds)) {
		const message = `expected ${key.threshold} partial decryptions, sorted by accountId`;
		throw new MismatchError('decryption_proofs', message);
	}

	const holderFactors: DecryptionFactors[] = [];
	for (const partialDecryption of partialDecryptions) {
		const { accountId } = partialDecryption;
		if (!key.members.some((member) => member.accountId === accountId)) {
			throw new MismatchError('decryption_proofs', `${accountId} is not a key holder`);
		}
		const identifier = decodeScalar(
			deriveIdentifier({ electionId, attempt: key.attempt }, accountId),
		);
		const verificationKey = yield* evaluateCommitments(commitments, identifier);
		const holder = { accountId, identifier, verificationKey };
		const factors = verificationKey.is0()
			? null
			: yield* verifyPartialDecryption(context, holder, partialDecryption);
		if (!factors) {
			throw new MismatchError('decryption_proofs', `the decryption by ${accountId} is invalid`);
		}
		holderFactors.push(factors);
	}

	const voteCounts = yield* decryptTotals(context.totals, holderFactors, ballotCount);
	return context.totals.map(({ officeId, optionId }, totalIndex) => {
		const votes = voteCounts[totalIndex];
		if (votes == null) {
			throw new MismatchError('totals', `the total of ${optionId} is outside 0..${ballotCount}`);
		}
		return { officeId, optionId, votes };
	});
}

function findTotalDifferences(published: PublishedTally, recounted: Tally): TotalDifference[] {
	return recounted.offices.flatMap(({ officeId, totals }) => {
		const publishedTotals = published.offices.find(
			(office) => office.officeId === officeId,
		)?.totals;
		return totals
			.map(({ optionId, votes }) => ({
				officeId,
				optionId,
				publishedVotes:
					publishedTotals?.find((total) => total.optionId === optionId)?.votes ?? null,
				recountedVotes: votes,
			}))
			.filter(({ publishedVotes, recountedVotes }) => publishedVotes !== recountedVotes);
	});
}

export function checkTally(tallyJson: string, recounted: Tally): void {
	const totalDifferences = findTotalDifferences(parsePublishedTally(tallyJson), recounted);
	if (totalDifferences.length > 0) {
		const message = 'the published totals differ from the recount';
		throw new MismatchError('totals', message, { totalDifferences });
	}
	if (toCanonicalJson(recounted) !== tallyJson) {
		throw new MismatchError('outcome', 'tallyJson is not the tally that the totals and rules give');
	}
}
