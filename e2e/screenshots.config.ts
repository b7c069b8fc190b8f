import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
	...baseConfig,
	workers: 2,
	timeout: 900_000,
	projects: [
		{ name: 'screenshots', testDir: 'screenshots' },
		{
			name: 'coverage',
			testDir: 'screenshots',
			testMatch: 'coverage.ts',
			dependencies: ['screenshots'],
		},
	],
});
