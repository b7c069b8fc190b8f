/** Reads the pages of a downloaded record by offset, so that only one is in memory at a time. */
import type { FileHandle } from 'node:fs/promises';

import { UnreadableError } from '../src/errors';
import { MAX_ROLL_SIZE, parseJson } from '../src/schemas';
import type { RecordSource } from '../src/types/record';
import { MAX_DOCUMENT_BYTE_LENGTH, parseHeader } from '../src/verifier/record-reader';

const NEWLINE = 0x0a;
const MAX_LINE_COUNT = 1 + 3 * MAX_ROLL_SIZE;

export interface LineRange {
	offset: number;
	byteLength: number;
}

/** Stops reading `chunks` as soon as a line or the line count passes its limit. */
export async function indexLines(chunks: AsyncIterable<Uint8Array>): Promise<LineRange[]> {
	const lines: LineRange[] = [];
	let lineOffset = 0;
	let chunkOffset = 0;

	function assertWithinLimits(endOffset: number): void {
		if (endOffset - lineOffset > MAX_DOCUMENT_BYTE_LENGTH) {
			const message = `line ${lines.length + 1} exceeds ${MAX_DOCUMENT_BYTE_LENGTH} bytes`;
			throw new UnreadableError('too_large', message);
		}
		if (lines.length > MAX_LINE_COUNT) {
			throw new UnreadableError('too_large', `the record exceeds ${MAX_LINE_COUNT} lines`);
		}
	}

	function endLine(endOffset: number): void {
		assertWithinLimits(endOffset);
		lines.push({ offset: lineOffset, byteLength: endOffset - lineOffset });
		lineOffset = endOffset + 1;
	}

	for await (const chunk of chunks) {
		for (
			let index = chunk.indexOf(NEWLINE);
			index >= 0;
			index = chunk.indexOf(NEWLINE, index + 1)
		) {
			endLine(chunkOffset + index);
		}
		chunkOffset += chunk.length;
		assertWithinLimits(chunkOffset);
	}
	if (lineOffset < chunkOffset) endLine(chunkOffset);
	return lines;
}

export async function createFileSource(
	file: FileHandle,
	lines: LineRange[],
): Promise<RecordSource> {
	async function readLine(lineIndex: number): Promise<unknown> {
		const line = lines[lineIndex];
		if (!line) throw new UnreadableError('malformed', `line ${lineIndex + 1} is missing`);
		const { buffer } = await file.read(Buffer.alloc(line.byteLength), { position: line.offset });
		return parseJson(buffer.toString('utf8'), `line ${lineIndex + 1}`);
	}

	const header = parseHeader(await readLine(0));
	const firstBallotLineIndex = 1 + (header.closing?.rollPageCount ?? 0);
	const expectedLineCount = firstBallotLineIndex + 2 * (header.closing?.ballotPageCount ?? 0);
	if (lines.length !== expectedLineCount) {
		const message = `the record has ${lines.length} lines, expected ${expectedLineCount}`;
		throw new UnreadableError('malformed', message);
	}
	return {
		readHeader: () => Promise.resolve(header),
		readPage(type, pageIndex) {
			const ballotLineIndex = firstBallotLineIndex + 2 * pageIndex;
			const lineIndices = {
				roll: 1 + pageIndex,
				ballots: ballotLineIndex,
				proofs: ballotLineIndex + 1,
			};
			return readLine(lineIndices[type]);
		},
	};
}
