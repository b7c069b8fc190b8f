import { createRefetchScheduler } from '../refetch-scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Requests a refetch ten times a second for one minute. */
function createSchedulerAfterBurst() {
	const refetch = jest.fn();
	const scheduler = createRefetchScheduler(refetch);
	for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 100) {
		scheduler.schedule();
		jest.advanceTimersByTime(100);
	}
	return { refetch, scheduler };
}

test('600 requests in a minute cause 10 refetches', () => {
	expect(createSchedulerAfterBurst().refetch).toHaveBeenCalledTimes(10);
});

test('the last request of a burst is followed by a refetch', () => {
	const { refetch } = createSchedulerAfterBurst();
	refetch.mockClear();

	jest.runAllTimers();

	expect(refetch).toHaveBeenCalledTimes(1);
});

test('a request after a burst has ended refetches within half a second', () => {
	const { refetch, scheduler } = createSchedulerAfterBurst();
	jest.advanceTimersByTime(10_000);
	refetch.mockClear();

	scheduler.schedule();
	jest.advanceTimersByTime(500);

	expect(refetch).toHaveBeenCalledTimes(1);
});
