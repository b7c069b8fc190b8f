import { verifyRecord } from '..';
import { createMemorySource, deserializeRecord } from '../testing';
import type { ConformanceOutput } from '../testing/hermes/conformance';
import { runOnHermes } from '../testing/hermes/run';
import { listVectorCases } from '../testing/vectors/cases';
import { loadTestVectors } from '../testing/vectors/load';

const vectors = loadTestVectors();
let output: ConformanceOutput;

beforeAll(async () => {
	output = await runOnHermes(require.resolve('../testing/hermes/conformance'), vectors);
}, 300_000);

test('every test vector gives its expected value in the Hermes VM', () => {
	const cases = listVectorCases(vectors);

	expect(cases.map(({ title }, index) => [title, output.actualValues[index]])).toEqual(
		cases.map(({ title, expected }) => [title, expected]),
	);
});

test('a board election run in the Hermes VM verifies on V8', async () => {
	const verdict = await verifyRecord(createMemorySource(deserializeRecord(output.recordText)));

	expect(verdict).toMatchObject({
		status: 'match',
		record: { header: { result: { certificates: [{ holderName: 'Łukasz Żółć' }] } } },
	});
});
