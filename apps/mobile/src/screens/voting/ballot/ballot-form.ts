import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
	type Amendment,
	type Configuration,
	getWithdrawnOptionIds,
	type Office,
	type OfficeWriteIns,
} from '@tallyseal/protocol';

/** A listed candidate or an approved write-in. */
export interface BallotCandidate {
	id: string;
	name: string;
	statement: string;
	isWriteIn: boolean;
	isWithdrawn: boolean;
}

/** One page of the ballot. */
export interface Contest {
	office: Office;
	/** In display order; empty for a motion. */
	candidates: BallotCandidate[];
	hasWriteInField: boolean;
	writeIns: OfficeWriteIns | undefined;
}

interface ContestSource {
	configuration: Pick<Configuration, 'offices' | 'allowWriteIns' | 'randomCandidateOrder'>;
	writeIns: OfficeWriteIns[];
	amendments: Amendment[];
	/** Determines the random order. The same seed gives the same order on every visit. */
	orderSeed: string;
}

function shuffleBySeed<Item extends { id: string }>(items: Item[], seed: string): Item[] {
	return items
		.map((item) => ({ item, sortKey: bytesToHex(sha256(utf8ToBytes(`${seed}/${item.id}`))) }))
		.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
		.map(({ item }) => item);
}

export function buildContests({
	configuration,
	writeIns,
	amendments,
	orderSeed,
}: ContestSource): Contest[] {
	return configuration.offices.map((office) => {
		const officeWriteIns = writeIns.find(({ officeId }) => officeId === office.id);
		const withdrawnIds = getWithdrawnOptionIds(amendments, office.id);
		const listed = configuration.randomCandidateOrder
			? shuffleBySeed(office.candidates, orderSeed)
			: office.candidates;
		const candidates = [
			...listed.map(({ id, name, statement }) => ({ id, name, statement, isWriteIn: false })),
			...(officeWriteIns?.approved ?? []).map(({ optionId, name }) => ({
				id: optionId,
				name,
				statement: '',
				isWriteIn: true,
			})),
		].map((candidate) => ({
			...candidate,
			isWithdrawn: withdrawnIds.includes(candidate.id),
		}));
		return {
			office,
			candidates,
			hasWriteInField: configuration.allowWriteIns && !office.motion,
			writeIns: officeWriteIns,
		};
	});
}
