import {
	test as baseTest,
	type BrowserContext,
	type BrowserContextOptions,
	expect,
	type Page,
} from '@playwright/test';
import { getRunningStack } from '@tallyseal/dev/stack/running-stack';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';

export { expect };

interface Fixtures {
	stack: StackAddresses;
	/** Opens another phone: a page in a browser context of its own. */
	openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

/** `page.goto('/')` opens the app's preview. An uncaught exception in any page fails the test. */
export const test = baseTest.extend<Fixtures>({
	// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
	stack: ({}, provide) => provide(getRunningStack()),
	baseURL: ({ stack }, provide) => provide(stack.previewUrl),
	context: async ({ context }, provide) => {
		const errors: Error[] = [];
		context.on('weberror', (webError) => errors.push(webError.error()));
		await provide(context);
		expect(errors).toEqual([]);
	},
	openDevice: async ({ browser }, provide) => {
		const errors: Error[] = [];
		const contexts: BrowserContext[] = [];
		await provide(async (options) => {
			const context = await browser.newContext(options);
			context.on('weberror', (webError) => errors.push(webError.error()));
			contexts.push(context);
			return context.newPage();
		});
		await Promise.all(contexts.map((context) => context.close()));
		expect(errors).toEqual([]);
	},
});

/** Opens a mailed or shared link as a phone with the app does: in the app, not on the public page. */
export async function openInApp(page: Page, link: URL | string): Promise<void> {
	const { pathname, hash } = new URL(link, getRunningStack().previewUrl);
	// Without this step, a change of the fragment alone would not reload the app.
	await page.goto('about:blank');
	await page.goto(`${pathname}${hash}`);
}
