import type * as v from 'valibot';

import { UnreadableError } from '../errors';
import { assertSupportedVersion, HashSchema, HexSchema, parseDocument } from '../schemas';
import { type AbortFlag, runSliced, type Sliced, throwIfAborted } from '../slices';
import type { PublishedBallot } from '../types/ballot';
import type { RecordHeader, RecordPageType, RecordSource } from '../types/record';
import {
	BallotSchema,
	BallotsPageSchema,
	HeaderSchema,
	ProofsPageSchema,
	RollPageSchema,
} from './schemas';

/** The limit on a header or page. A `RecordSource` enforces it before parsing. */
export const MAX_DOCUMENT_BYTE_LENGTH = 16 * 1024 * 1024;

export function parseHeader(document: unknown): RecordHeader {
	assertSupportedVersion(document, 'the header');
	return parseDocument(HeaderSchema, document, 'the header');
}

function* parseItems<Item>(
	schema: v.GenericSchema<unknown, Item>,
	items: unknown[],
	pageName: string,
): Sliced<Item[]> {
	const parsedItems: Item[] = [];
	for (const item of items) {
		parsedItems.push(parseDocument(schema, item, `item ${parsedItems.length} of ${pageName}`));
		yield;
	}
	return parsedItems;
}

/** Validates what a `RecordSource` returns. Every method rejects with `UnreadableError` if it cannot. */
export class RecordReader {
	constructor(
		private readonly source: RecordSource,
		readonly signal?: AbortFlag,
	) {}

	async readHeader(): Promise<RecordHeader> {
		return parseHeader(await this.fetchDocument('the header', () => this.source.readHeader()));
	}

	async readCredentialHashes(pageIndex: number): Promise<string[]> {
		const { credentialHashes } = await this.readPage('roll', pageIndex, RollPageSchema);
		const pageName = `roll page ${pageIndex}`;
		return runSliced(parseItems(HashSchema, credentialHashes, pageName), this.signal);
	}

	async readBallots(pageIndex: number): Promise<PublishedBallot[]> {
		const { ballots } = await this.readPage('ballots', pageIndex, BallotsPageSchema);
		return runSliced(parseItems(BallotSchema, ballots, `ballots page ${pageIndex}`), this.signal);
	}

	async readProofs(pageIndex: number): Promise<string[]> {
		const { proofs } = await this.readPage('proofs', pageIndex, ProofsPageSchema);
		return runSliced(parseItems(HexSchema, proofs, `proofs page ${pageIndex}`), this.signal);
	}

	private async readPage<Page extends { pageIndex: number }>(
		type: RecordPageType,
		pageIndex: number,
		schema: v.GenericSchema<Page>,
	): Promise<Page> {
		const pageName = `${type} page ${pageIndex}`;
		const document = await this.fetchDocument(pageName, () =>
			this.source.readPage(type, pageIndex),
		);
		const page = parseDocument(schema, document, pageName);
		if (page.pageIndex !== pageIndex) {
			throw new UnreadableError('malformed', `${pageName} has pageIndex ${page.pageIndex}`);
		}
		return page;
	}

	private async fetchDocument(
		documentName: string,
		read: () => Promise<unknown>,
	): Promise<unknown> {
		throwIfAborted(this.signal);
		try {
			return await read();
		} catch (error) {
			throwIfAborted(this.signal);
			if (error instanceof UnreadableError) throw error;
			throw new UnreadableError('unavailable', `${documentName} could not be fetched`, error);
		}
	}
}
