import { bytesToNumberBE } from '@noble/curves/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { Sliced } from '../slices';
import type { Point } from './group';
import { multiplyAndSum } from './multi-scalar';

const WEIGHT_BYTE_LENGTH = 16;
// A call to the platform's random source costs more than its bytes.
const WEIGHTS_PER_DRAW = 256;

export type Term = readonly [scalar: bigint, point: Point];

/**
 * The small-exponents batch test of Bellare, Garay and Rabin: a batch with a false equation passes
 * with probability 2^-128. Terms that share a `Point` object are multiplied once.
 */
export class EquationBatch {
	private readonly weightedTerms = new Map<Point, bigint>();
	private unusedRandomBytes: Uint8Array = new Uint8Array();

	/** Adds the claim that `commitment` + Σ `terms` is the identity. */
	addEquation(commitment: Point, terms: readonly Term[]): void {
		const weight = this.takeWeight();
		this.addTerm(weight, commitment);
		for (const [scalar, point] of terms) this.addTerm(weight * scalar, point);
	}

	*verifyEquations(): Sliced<boolean> {
		return (yield* multiplyAndSum(this.weightedTerms)).is0();
	}

	private takeWeight(): bigint {
		if (this.unusedRandomBytes.length === 0) {
			this.unusedRandomBytes = randomBytes(WEIGHTS_PER_DRAW * WEIGHT_BYTE_LENGTH);
		}
		const bytes = this.unusedRandomBytes.subarray(0, WEIGHT_BYTE_LENGTH);
		this.unusedRandomBytes = this.unusedRandomBytes.subarray(WEIGHT_BYTE_LENGTH);
		return bytesToNumberBE(bytes);
	}

	private addTerm(scalar: bigint, point: Point): void {
		this.weightedTerms.set(point, (this.weightedTerms.get(point) ?? 0n) + scalar);
	}
}
