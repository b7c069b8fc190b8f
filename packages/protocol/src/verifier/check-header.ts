/** The checks that need no page of the record. */
import { isSorted } from '../arrays';
import { computeWriteInId } from '../ballot/write-ins';
import { takesWriteIns } from '../configuration/options';
import { assertSameValue, MismatchError } from '../errors';
import { computeResultsHash } from '../seals';
import { isCancelled, isValidAmendment } from '../tally/amendments';
import type { Configuration, SealedConfiguration } from '../types/configuration';
import type { RecordHeader } from '../types/record';
import type { ApprovedWriteIn } from '../types/tally';
import type { Expectations } from '../types/verification';

export function checkExpectedElection(
	{ configuration, configSeal }: SealedConfiguration,
	expectations: Expectations,
): void {
	if (expectations.configSeal !== undefined) {
		assertSameValue('expected_config_seal', 'configSeal', configSeal, expectations.configSeal);
	}
	if (expectations.electionId !== undefined) {
		assertSameValue('election_id', 'electionId', configuration.electionId, expectations.electionId);
	}
}

export function checkResultsHash(
	{ configSeal, closing, result }: RecordHeader,
	expectations: Expectations,
): void {
	if (closing && result) {
		const resultsHash = computeResultsHash(result.tallyJson, configSeal, closing.rollSeal);
		assertSameValue('results_hash', 'resultsHash', result.resultsHash, resultsHash);
	}
	if (expectations.resultsHash !== undefined) {
		const resultsHash = result?.resultsHash ?? 'absent';
		assertSameValue('expected_results_hash', 'resultsHash', resultsHash, expectations.resultsHash);
	}
}

export function checkWriteIns(configuration: Configuration, writeIns: ApprovedWriteIn[]): void {
	if (!isSorted(writeIns.map(({ optionId }) => optionId))) {
		throw new MismatchError('write_ins', 'writeIns is not sorted by optionId');
	}
	for (const { officeId, optionId, normalizedName } of writeIns) {
		const office = configuration.offices.find(({ id }) => id === officeId);
		if (!office || !takesWriteIns(configuration, office)) {
			throw new MismatchError('write_ins', `office ${officeId} takes no write-ins`);
		}
		assertSameValue('write_ins', 'optionId', optionId, computeWriteInId(officeId, normalizedName));
		if (office.candidates.some(({ writeInId }) => writeInId === optionId)) {
			throw new MismatchError('write_ins', `write-in ${optionId} is a listed candidate's name`);
		}
	}
}

export function checkAmendments(
	configuration: Configuration,
	{ state, amendments, closing }: RecordHeader,
): void {
	for (const [index, amendment] of amendments.entries()) {
		const earlierAmendments = amendments.slice(0, index);
		if (!isValidAmendment(configuration, closing?.writeIns ?? null, earlierAmendments, amendment)) {
			throw new MismatchError('amendments', `amendment ${index} is not a valid ${amendment.kind}`);
		}
	}
	if (isCancelled(amendments) !== (state === 'cancelled')) {
		throw new MismatchError('amendments', `the amendments do not agree with state ${state}`);
	}
}
