import { test as baseTest } from '@playwright/test';
import { startStandIn } from '../api-stand-in/server';
import type { Backend } from '../scenarios/backend';
import { getRunningStack } from '../stack/running-stack';

export { expect } from '@playwright/test';

export interface ContractOptions {
	backendKind: 'server' | 'stand-in';
}

/** Each contract test runs twice: with `backend` as the real server, and as the stand-in. */
export const test = baseTest.extend<ContractOptions & { backend: Backend }>({
	backendKind: ['server', { option: true }],
	backend: async ({ backendKind }, provide) => {
		const standIn = backendKind === 'stand-in' ? await startStandIn() : null;
		await provide(standIn ?? getRunningStack());
		await standIn?.stop();
	},
});
