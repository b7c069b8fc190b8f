import type {
	BallotsPage,
	ProofsPage,
	RecordHeader,
	RecordSource,
	RollPage,
} from '../types/record';

/** A whole record in memory. Each page series is indexed by `pageIndex`. */
export interface RecordDocuments {
	header: RecordHeader;
	roll: RollPage[];
	ballots: BallotsPage[];
	proofs: ProofsPage[];
}

export function createMemorySource(documents: RecordDocuments): RecordSource {
	return {
		readHeader: () => Promise.resolve(documents.header),
		readPage: (type, pageIndex) => Promise.resolve(documents[type][pageIndex]),
	};
}

/** The text of the record's download. */
export function serializeRecord({ header, roll, ballots, proofs }: RecordDocuments): string {
	const documents = [header, ...roll, ...ballots.flatMap((page, index) => [page, proofs[index]])];
	return documents.map((document) => `${JSON.stringify(document)}\n`).join('');
}

/** The inverse of `serializeRecord`, for trusted text. */
export function deserializeRecord(text: string): RecordDocuments {
	const [header, ...pages] = text
		.trimEnd()
		.split('\n')
		.map((line): unknown => JSON.parse(line)) as [
		RecordHeader,
		...(RollPage | BallotsPage | ProofsPage)[],
	];
	return {
		header,
		roll: pages.filter((page) => page.type === 'roll'),
		ballots: pages.filter((page) => page.type === 'ballots'),
		proofs: pages.filter((page) => page.type === 'proofs'),
	};
}
