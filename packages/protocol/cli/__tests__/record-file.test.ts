import { Readable } from 'node:stream';

import fc from 'fast-check';

import { indexLines } from '../record-file';

test('the lines of a file are found wherever its chunks end', async () => {
	const lineLists = fc.array(fc.string({ unit: fc.constantFrom(...'a{\rŻ🗳'), minLength: 1 }), {
		minLength: 1,
	});
	const chunkSizes = fc.integer({ min: 1, max: 20 });

	await fc.assert(
		fc.asyncProperty(lineLists, fc.constantFrom('', '\n'), chunkSizes, async (lines, end, size) => {
			const content = Buffer.from(lines.join('\n') + end);
			const chunks = Array.from({ length: Math.ceil(content.length / size) }, (_, index) =>
				content.subarray(index * size, (index + 1) * size),
			);

			const ranges = await indexLines(Readable.from(chunks));

			expect(
				ranges.map(({ offset, byteLength }) =>
					content.toString('utf8', offset, offset + byteLength),
				),
			).toEqual(lines);
		}),
		{ seed: 1 },
	);
});
