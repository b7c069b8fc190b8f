import fc from 'fast-check';

import { GENERATOR, scalarField } from '../group';

/** Scalars in 0..n-1, half of them at the bounds of a digit, a weight or the field. */
export const scalars = fc.oneof(
	fc.constantFrom(0n, 1n, 32n, 33n, 2n ** 128n - 1n, 2n ** 255n, scalarField.ORDER - 1n),
	fc.bigInt({ min: 0n, max: scalarField.ORDER - 1n }),
);

/** Reduces `value` first, so that -1 gives the opposite of the generator. */
export function multiplyGenerator(value: number | bigint) {
	return GENERATOR.multiplyUnsafe(scalarField.create(BigInt(value)));
}
