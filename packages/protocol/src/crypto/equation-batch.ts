import { bytesToNumberBE } from '@noble/curves/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type { Sliced } from '../slices';
import type { Point } from './group';
import { multiplyAndSum } from './multiplication';

const WEIGHT_BYTE_LENGTH = 16;

export type Term = readonly [scalar: bigint, point: Point];

/**
 * The small-exponents batch test of Bellare, Garay and Rabin: a batch with a false equation passes
 * with probability 2^-128. Terms that share a `Point` object are multiplied once.
 */
export class EquationBatch {
	private readonly weightedTerms = new Map<Point, bigint>();

	/** Adds the claim that `commitment` + Σ `terms` is the identity. */
	addEquation(commitment: Point, terms: readonly Term[]): void {
		const weight = bytesToNumberBE(randomBytes(WEIGHT_BYTE_LENGTH));
		this.addTerm(weight, commitment);
		for (const [scalar, point] of terms) this.addTerm(weight * scalar, point);
	}

	*verifyEquations(): Sliced<boolean> {
		return (yield* multiplyAndSum(this.weightedTerms)).is0();
	}

	private addTerm(scalar: bigint, point: Point): void {
		this.weightedTerms.set(point, (this.weightedTerms.get(point) ?? 0n) + scalar);
	}
}
