import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it gives a truthy value, and returns that value. */
export async function waitUntil<Value>(
	description: string,
	getValue: () => Promise<Value | false | null | undefined>,
	timeoutMs = 90_000,
): Promise<Value> {
	const deadline = Date.now() + timeoutMs;
	while (Date.now() < deadline) {
		const value = await getValue();
		if (value) {
			return value;
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
