import { getItem } from '../arrays';
import type { Sliced } from '../slices';
import { addAffinePairs, type AffinePair, type AffinePoint } from './affine-addition';

const PAIRS_PER_INVERSION = 512;

/** Running sums of points. An absent sum is the identity. */
export type Buckets = (AffinePoint | undefined)[];

/**
 * Adds points to buckets, deferring the additions so that many share one field inversion. The
 * buckets hold their sums only after `finishAdditions`.
 */
export class BucketAdder {
	private pendingPairs: (AffinePair & { buckets: Buckets; index: number })[] = [];

	/** Whether it is time to call `addPendingPairs`. */
	get isFull(): boolean {
		return this.pendingPairs.length >= PAIRS_PER_INVERSION;
	}

	/** If the bucket has a sum, it is emptied, and that sum and `point` become a pending pair. */
	addToBucket(buckets: Buckets, index: number, point: AffinePoint): void {
		const bucketSum = buckets[index];
		buckets[index] = bucketSum ? undefined : point;
		if (bucketSum) this.pendingPairs.push({ buckets, index, left: bucketSum, right: point });
	}

	/** Returns each pair's sum to its bucket, where it may form a new pending pair. */
	*addPendingPairs(): Sliced<void> {
		const pairs = this.pendingPairs;
		this.pendingPairs = [];
		addAffinePairs(pairs).forEach((sum, pairIndex) => {
			const { buckets, index } = getItem(pairs, pairIndex);
			if (sum) this.addToBucket(buckets, index, sum);
		});
		yield;
	}

	*finishAdditions(): Sliced<void> {
		while (this.pendingPairs.length > 0) yield* this.addPendingPairs();
	}
}
