/** The checks of what lies outside `resultsHash`. */
import { hasDuplicates, isSorted } from '../arrays';
import { findCandidateName } from '../configuration/options';
import { MismatchError } from '../errors';
import type { Configuration } from '../types/configuration';
import type { Certificate, RecordResult, TieSettlement } from '../types/record';
import type { Tally } from '../types/tally';

export function checkTieSettlements(tally: Tally, settlements: readonly TieSettlement[]): void {
	if (hasDuplicates(settlements.map(({ officeId }) => officeId))) {
		throw new MismatchError('tie_settlements', 'an office has more than one settlement');
	}
	for (const { officeId, electedOptionIds } of settlements) {
		const office = tally.offices.find((officeTally) => officeTally.officeId === officeId);
		const isValid =
			office !== undefined &&
			office.tiedSeatCount > 0 &&
			electedOptionIds.length === office.tiedSeatCount &&
			isSorted(electedOptionIds) &&
			electedOptionIds.every((optionId) => office.tiedOptionIds.includes(optionId));
		if (!isValid) {
			const message = `the settlement of office ${officeId} does not fill its tied seats`;
			throw new MismatchError('tie_settlements', message);
		}
	}
}

export function checkCertificates(
	configuration: Configuration,
	tally: Tally,
	{ certificates, tieSettlements }: RecordResult,
): void {
	if (
		hasDuplicates(certificates.map(({ verifyCode }) => verifyCode)) ||
		hasDuplicates(certificates.map(({ officeId, optionId }) => `${officeId}/${optionId}`))
	) {
		throw new MismatchError('certificates', 'a verifyCode or a holder is repeated');
	}
	const outcomes = [...tally.offices, ...tieSettlements];
	for (const { officeId, optionId, holderName } of certificates) {
		const isElected = outcomes.some(
			(outcome) => outcome.officeId === officeId && outcome.electedOptionIds.includes(optionId),
		);
		if (!isElected) throw new MismatchError('certificates', `option ${optionId} is not elected`);
		if (holderName !== findCandidateName(configuration, tally.writeIns, officeId, optionId)) {
			throw new MismatchError('certificates', `holderName is not the name of option ${optionId}`);
		}
	}
}

export function findExpectedCertificate(
	result: RecordResult | null,
	verifyCode: string | undefined,
): Certificate | null {
	if (verifyCode === undefined) return null;
	const certificate = result?.certificates.find((item) => item.verifyCode === verifyCode);
	if (!certificate) {
		throw new MismatchError('certificates', `no certificate has code ${verifyCode}`);
	}
	return certificate;
}
