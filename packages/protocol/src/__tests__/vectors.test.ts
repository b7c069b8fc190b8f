import { listVectorCases } from '../testing/vectors/cases';
import { loadTestVectors } from '../testing/vectors/load';

const cases = listVectorCases(loadTestVectors()).map((item) => [item.title, item] as const);

test.each(cases)('%s', async (_title, { computeActual, expected }) => {
	expect(await computeActual()).toEqual(expected);
});
