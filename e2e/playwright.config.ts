import { defineConfig } from '@playwright/test';
import type { ContractOptions } from '@tallyseal/dev/contract/fixtures';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/browser';

export default defineConfig<ContractOptions>({
	globalSetup: './global-setup.ts',
	outputDir: 'test-results',
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	timeout: 180_000,
	expect: { timeout: 30_000 },
	use: {
		launchOptions: LAUNCH_OPTIONS,
		viewport: PHONE_VIEWPORT,
		locale: 'en-GB',
		timezoneId: 'Europe/London',
		actionTimeout: 30_000,
		screenshot: 'only-on-failure',
	},
	projects: [
		{ name: 'e2e', testDir: 'tests' },
		{ name: 'contract-server', testDir: '../dev/contract', use: { backendKind: 'server' } },
		{ name: 'contract-stand-in', testDir: '../dev/contract', use: { backendKind: 'stand-in' } },
	],
});
