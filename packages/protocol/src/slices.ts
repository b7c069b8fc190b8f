import { nextTick } from '@noble/hashes/utils.js';

import { AbortedError } from './errors';

const SLICE_DURATION_MS = 25;

/** A long computation that yields wherever it may be suspended. */
export type Sliced<Result> = Generator<void, Result, void>;

/** The part of `AbortSignal` that this package reads. */
export interface AbortFlag {
	readonly aborted: boolean;
}

export function throwIfAborted(signal: AbortFlag | undefined): void {
	if (signal?.aborted) throw new AbortedError();
}

// Shared by all computations: short ones that are chained by promises never reach the event loop.
let sliceStartMs = 0;

/** Runs `computation`, returning to the event loop after each `SLICE_DURATION_MS`. */
export async function runSliced<Result>(
	computation: Sliced<Result>,
	signal?: AbortFlag,
): Promise<Result> {
	for (;;) {
		// The absolute value covers a system clock that is set back.
		if (Math.abs(Date.now() - sliceStartMs) >= SLICE_DURATION_MS) {
			await nextTick();
			sliceStartMs = Date.now();
		}
		throwIfAborted(signal);
		const step = computation.next();
		if (step.done) return step.value;
	}
}
