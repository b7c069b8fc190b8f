import { getItem } from '../arrays';
import type { EncryptedBallot } from '../ballot/encrypt';
import { prepareBallot } from '../ballot/prepare';
import { computeReceiptHash } from '../ballot/statements';
import { computeWriteInId, normalizeWriteInName } from '../ballot/write-ins';
import { runSliced } from '../slices';
import type { BallotOffice, OfficeSelection, OfficeWriteIns } from '../types/ballot';
import type { Office, SealedConfiguration } from '../types/configuration';
import type { ApprovedWriteIn } from '../types/tally';

/** One voter's choices: per office, in order, candidate names, motion answers or one write-in name. */
export type TestVote = string[][];

export function createTestWriteIn(office: Office, name: string): ApprovedWriteIn {
	const normalizedName = normalizeWriteInName(name);
	const optionId = computeWriteInId(office.id, normalizedName);
	return { officeId: office.id, optionId, name, normalizedName };
}

/** The receipt hash that a server computes for a ballot. */
export function hashBallot(configSeal: string, offices: readonly BallotOffice[]): Promise<string> {
	return runSliced(computeReceiptHash(configSeal, offices));
}

function toSelection(office: Office, choices: string[]): OfficeSelection {
	if (office.motion) return { officeId: office.id, optionIds: choices };
	const candidates = office.candidates.filter(({ name }) => choices.includes(name));
	return {
		officeId: office.id,
		optionIds: candidates.map(({ id }) => id),
		writeInName: choices.find((choice) => !candidates.some(({ name }) => name === choice)),
	};
}

export async function buildTestBallots(
	sealed: SealedConfiguration,
	votes: readonly TestVote[],
	writeIns: readonly OfficeWriteIns[] = [],
): Promise<EncryptedBallot[]> {
	const ballots: EncryptedBallot[] = [];
	for (const vote of votes) {
		const selections = vote.map((choices, officeIndex) =>
			toSelection(getItem(sealed.configuration.offices, officeIndex), choices),
		);
		ballots.push(await prepareBallot(sealed, writeIns).build(selections));
	}
	return ballots;
}
