import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
	...baseConfig,
	workers: 2,
	timeout: 900_000,
	use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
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
