const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 8_000;
/** Without a request for this long, the next one starts a new burst. */
const BURST_GAP_MS = 3_000;

export interface RefetchScheduler {
	schedule: () => void;
	cancel: () => void;
}

/**
 * Merges requests into delayed calls of `refetch`. The delay doubles while requests keep coming, as
 * they do for hours when mail goes to a large roll.
 */
export function createRefetchScheduler(refetch: () => void): RefetchScheduler {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let delayMs = INITIAL_DELAY_MS;
	let lastRequestMs = -Infinity;

	return {
		schedule() {
			if (Date.now() - lastRequestMs >= BURST_GAP_MS) {
				delayMs = INITIAL_DELAY_MS;
			}
			lastRequestMs = Date.now();
			timer ??= setTimeout(() => {
				timer = undefined;
				delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
				refetch();
			}, delayMs);
		},
		cancel: () => clearTimeout(timer),
	};
}
