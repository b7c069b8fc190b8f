import { AbortedError } from '../errors';
import { runSliced } from '../slices';

function* runUntil(isDone: () => boolean) {
	while (!isDone()) yield;
	return 'done';
}

test('a running computation lets timers fire', async () => {
	let hasStarted = false;
	let hasFired = false;
	const computation = runUntil(() => {
		if (!hasStarted) setTimeout(() => (hasFired = true), 0);
		hasStarted = true;
		return hasFired;
	});

	await expect(runSliced(computation)).resolves.toBe('done');
});

test('aborting stops an endless computation', async () => {
	const controller = new AbortController();
	setTimeout(() => controller.abort(), 0);

	await expect(
		runSliced(
			runUntil(() => false),
			controller.signal,
		),
	).rejects.toThrow(AbortedError);
});
