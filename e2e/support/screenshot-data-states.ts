import type { BrowserContext, Page, Route } from '@playwright/test';
import type { ScreenLocation } from '@tallyseal/dev/preview/screenshot-hook-types';
import { getRunningStack } from '@tallyseal/dev/stack/running-stack';
import { captureVariants, waitForRender } from './screenshot-matrix';

/** A public route that sends no request. */
const IDLE_ROUTE = { name: 'Language' };

function answerWithServerError(route: Route): Promise<void> {
	return route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } });
}

/** Starts the app with a copy of the storage of `source`. None of its requests reach the server. */
async function createIsolatedContext(source: Page): Promise<BrowserContext> {
	const storageState = await source.context().storageState();
	for (const origin of storageState.origins) {
		origin.localStorage = origin.localStorage.filter(({ name }) => name !== 'preview:fontScale');
	}
	const context = await source.context().browser()!.newContext({ storageState });
	await context.routeWebSocket(/./, () => undefined);
	await context.route(`${getRunningStack().serverUrl}/**`, answerWithServerError);
	// Without its signal, a held request outlasts the client's timeout.
	await context.addInitScript(() => {
		const sendRequest = window.fetch.bind(window);
		window.fetch = (input, options) => sendRequest(input, { ...options, signal: null });
	});
	return context;
}

async function resetToRoute(page: Page, route: ScreenLocation): Promise<void> {
	await page.evaluate((value) => window.screenshotHook!.resetToRoute(value), route);
	await waitForRender(page);
}

async function waitForQueries(page: Page): Promise<void> {
	await page.waitForFunction(() => !window.screenshotHook!.hasPendingQuery());
}

/**
 * If `route` sends a request on mount, captures it as states/<route name>-loading, -error and
 * -offline. A second instance of the app renders them, so that `source` keeps its state.
 */
export async function captureDataStates(source: Page, route: ScreenLocation): Promise<void> {
	const context = await createIsolatedContext(source);
	const page = await context.newPage();
	await page.goto(getRunningStack().previewUrl);
	await page.waitForFunction(() => window.screenshotHook!.getCurrentRoute());
	await resetToRoute(page, IDLE_ROUTE);
	await waitForQueries(page);

	const heldRequests: Route[] = [];
	let handleRequest = (request: Route): unknown => heldRequests.push(request);
	await page.route(`${getRunningStack().serverUrl}/**`, (request) => handleRequest(request));
	await resetToRoute(page, route);
	const hasPendingQuery = await page.evaluate(() => window.screenshotHook!.hasPendingQuery());

	if (hasPendingQuery || heldRequests.length > 0) {
		// The route's parameters were produced in English.
		const options = { userTexts: Object.values(route.params ?? {}).map(String) };
		await captureVariants(page, `states/${route.name}-loading`, options);

		handleRequest = answerWithServerError;
		await Promise.all(heldRequests.map(answerWithServerError));
		await waitForQueries(page);
		await captureVariants(page, `states/${route.name}-error`, options);

		handleRequest = (request) => request.abort('internetdisconnected');
		await resetToRoute(page, IDLE_ROUTE);
		await context.setOffline(true);
		await resetToRoute(page, route);
		await waitForQueries(page);
		await captureVariants(page, `states/${route.name}-offline`, options);
	}
	await context.close();
}
