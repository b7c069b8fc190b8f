import { addReadAhead } from '../read-ahead';

async function createSource(failingPageIndex?: number) {
	const requestedIndexes: number[] = [];
	const source = addReadAhead({
		readHeader: async () => ({ closing: { ballotPageCount: 3 } }),
		readPage: async (_type, pageIndex) => {
			requestedIndexes.push(pageIndex);
			if (pageIndex === failingPageIndex) {
				throw new Error('Connection lost');
			}
			return { pageIndex };
		},
	});
	await source.readHeader();
	return { source, requestedIndexes };
}

test('reading a page requests the next one', async () => {
	const { source, requestedIndexes } = await createSource();

	await source.readPage('ballots', 0);

	expect(requestedIndexes).toEqual([0, 1]);
});

test('each page is requested once, and none past the end', async () => {
	const { source, requestedIndexes } = await createSource();

	for (const pageIndex of [0, 1, 2]) {
		expect(await source.readPage('ballots', pageIndex)).toEqual({ pageIndex });
	}

	expect(requestedIndexes).toEqual([0, 1, 2]);
});

test('a read out of sequence gets its own page', async () => {
	const { source } = await createSource();
	await source.readPage('ballots', 0);

	expect(await source.readPage('ballots', 2)).toEqual({ pageIndex: 2 });
});

test('a failed request surfaces when its page is read', async () => {
	const { source } = await createSource(1);

	await expect(source.readPage('ballots', 0)).resolves.toEqual({ pageIndex: 0 });
	await expect(source.readPage('ballots', 1)).rejects.toThrow('Connection lost');
});
