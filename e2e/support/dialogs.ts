import type { Locator, Page } from '@playwright/test';
import { getButton } from './locators';
import { captureScreen, type Translate } from './screenshot';

/** Captures the confirmation that the button from `getTrigger` opens, and cancels it. */
export function captureConfirmation(
	page: Page,
	name: string,
	getTrigger: (t: Translate) => Locator,
): Promise<void> {
	return captureScreen(page, name, {
		open: (t) => getTrigger(t).click(),
		close: (t) => getButton(page, t('common:actions.cancel')).click(),
	});
}
