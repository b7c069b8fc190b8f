import type { StackAddresses } from './test-stack';

/** Hands the stack's addresses to Playwright's workers, which inherit the environment. */
export function setRunningStack({
	serverUrl,
	inboxUrl,
	previewUrl,
	databaseUrl,
	logFile,
	environment,
}: StackAddresses): void {
	process.env.TALLYSEAL_TEST_STACK = JSON.stringify({
		serverUrl,
		inboxUrl,
		previewUrl,
		databaseUrl,
		logFile,
		environment,
	});
}

export function getRunningStack(): StackAddresses {
	return JSON.parse(process.env.TALLYSEAL_TEST_STACK ?? '') as StackAddresses;
}
