/** The ballot rules of docs/protocol.md. */
import { isSorted } from '../arrays';
import {
	getApprovedOptionIds,
	getListedOptionIds,
	OTHER_OPTION_ID,
	takesWriteIns,
} from '../configuration/options';
import type { Ciphertext } from '../crypto/group';
import { HexReader } from '../crypto/hex-reader';
import type { BallotOffice } from '../types/ballot';
import type { Configuration, Office } from '../types/configuration';
import type { ApprovedWriteIn } from '../types/tally';
import { MAX_PENDING_WRITE_IN_COUNT } from './write-ins';

const WRITE_IN_ID_PATTERN = /^[0-9a-f]{64}$/;

function findUnapprovedListViolation(office: Office, optionIds: string[]): string | null {
	if (!optionIds.includes(OTHER_OPTION_ID)) return `unapprovedOptionIds lacks ${OTHER_OPTION_ID}`;
	const writeInIds = optionIds.filter((optionId) => optionId !== OTHER_OPTION_ID);
	if (writeInIds.length > MAX_PENDING_WRITE_IN_COUNT + 1) return 'unapprovedOptionIds is too long';
	if (!writeInIds.every((optionId) => WRITE_IN_ID_PATTERN.test(optionId))) {
		return 'unapprovedOptionIds has an id that is not a write-in id';
	}
	if (office.candidates.some(({ writeInId }) => writeInIds.includes(writeInId))) {
		return "unapprovedOptionIds has a listed candidate's name";
	}
	return null;
}

function findOfficeViolation(
	configuration: Configuration,
	writeIns: readonly ApprovedWriteIn[],
	office: Office,
	{ approvedOptionIds, unapprovedOptionIds }: BallotOffice,
): string | null {
	if (!isSorted(approvedOptionIds) || !isSorted(unapprovedOptionIds)) {
		return 'an option list is not sorted';
	}
	const includedIds = new Set(approvedOptionIds);
	if (unapprovedOptionIds.some((optionId) => includedIds.has(optionId))) {
		return 'an option is in both lists';
	}
	if (!getListedOptionIds(office).every((optionId) => includedIds.has(optionId))) {
		return 'approvedOptionIds lacks a listed option';
	}
	const allowedIds = new Set(getApprovedOptionIds(office, writeIns));
	if (!approvedOptionIds.every((optionId) => allowedIds.has(optionId))) {
		return 'approvedOptionIds has an option that is not approved';
	}
	if (takesWriteIns(configuration, office)) {
		return findUnapprovedListViolation(office, unapprovedOptionIds);
	}
	return unapprovedOptionIds.length > 0 ? 'unapprovedOptionIds must be empty' : null;
}

/** Describes the first of rules 1 to 4 that `ballotOffices` breaks, or returns null. */
export function findRuleViolation(
	configuration: Configuration,
	writeIns: readonly ApprovedWriteIn[],
	ballotOffices: readonly BallotOffice[],
): string | null {
	if (ballotOffices.length > configuration.offices.length) return 'it has too many offices';
	for (const [officeIndex, office] of configuration.offices.entries()) {
		const ballotOffice = ballotOffices[officeIndex];
		if (ballotOffice?.officeId !== office.id) return `office ${officeIndex} is not ${office.id}`;
		const violation = findOfficeViolation(configuration, writeIns, office, ballotOffice);
		if (violation) return `in office ${office.id}, ${violation}`;
	}
	return null;
}

export interface OptionCiphertext extends Ciphertext {
	optionId: string;
}

/** @throws EncodingError if rule 5 is broken. */
export function decodeCiphertexts(office: BallotOffice): OptionCiphertext[] {
	const reader = new HexReader(office.ciphertexts);
	const ciphertexts = [...office.approvedOptionIds, ...office.unapprovedOptionIds].map(
		(optionId) => ({ optionId, A: reader.readPoint(), B: reader.readPoint() }),
	);
	reader.assertEnd();
	return ciphertexts;
}
