import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
	return page.getByRole('button', { name, exact: true });
}

/** Returns the input on the top screen; the screens under it stay in the document. */
export function getField(page: Page, label: string): Locator {
	return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Returns text on the top screen; the screens under it stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
	return page.getByText(text).filter({ visible: true });
}

/** Returns the row or picker whose accessible name starts with `title`. */
export function getRow(page: Page, title: string): Locator {
	return page.getByRole('button', { name: new RegExp(`^${title.replace(/[()]/g, '\\$&')}`) });
}

export function getHeading(page: Page, name: string): Locator {
	return page.getByRole('heading', { name, exact: true });
}

export function getFirstText(page: Page, text: string | RegExp): Locator {
	return getText(page, text).first();
}
