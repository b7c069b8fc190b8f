import type { Page } from '@playwright/test';

interface TextReport {
	/** Every rendered text of the top screen and its overlays. */
	texts: string[];
	/** Describes each text that is clipped, leaves the viewport sideways or breaks inside a word. */
	layoutDefects: string[];
}

/** A text whose test ID ends in "subtitle" is truncated by design. */
export function inspectTexts(page: Page): Promise<TextReport> {
	return page.evaluate(() => {
		const getAncestors = (element: Element | null): Element[] =>
			element ? [element, ...getAncestors(element.parentElement)] : [];
		const isInactiveScreen = (element: Element): boolean =>
			element.ariaHidden === 'true' && element.clientHeight > innerHeight / 2;
		const isHorizontalScroller = (element: Element): boolean =>
			['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
		const isClipped = (element: Element, textWidth: number): boolean =>
			getComputedStyle(element).overflowX !== 'visible' &&
			(textWidth > element.getBoundingClientRect().width + 0.1 ||
				element.scrollHeight > element.clientHeight + 2);

		const texts = new Set<string>();
		const defects = new Set<string>();
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		const range = document.createRange();
		while (walker.nextNode()) {
			const node = walker.currentNode as Text;
			const element = node.parentElement!;
			const ancestors = getAncestors(element);
			range.selectNodeContents(node);
			const bounds = range.getBoundingClientRect();
			// A width of 1 px or less is text for screen readers only.
			if (bounds.width === 0 || element.getBoundingClientRect().width <= 1) continue;
			// The preview's stand-ins for system UI are not part of the product.
			if (ancestors.some(isInactiveScreen) || element.closest('.sheet, .scanner, .notification'))
				continue;

			texts.add(node.data.trim());
			if (element.closest('[data-testid$=subtitle]')) continue;
			const isOutside = bounds.left < -1 || bounds.right > innerWidth + 1;
			if (isClipped(element, bounds.width)) {
				defects.add(`clipped: ${node.data}`);
			} else if (isOutside && !ancestors.some(isHorizontalScroller)) {
				defects.add(`outside the viewport: ${node.data}`);
			}
			// Hashes, links and addresses may break anywhere.
			for (const match of node.data.matchAll(/(?<!\S)\p{L}+(?=[.,:?]?(\s|$))/gu)) {
				range.setStart(node, match.index);
				range.setEnd(node, match.index + match[0].length);
				const lineTops = new Set([...range.getClientRects()].map((rect) => rect.top));
				if (lineTops.size > 1) defects.add(`broken word: ${match[0]}`);
			}
		}
		return { texts: [...texts], layoutDefects: [...defects] };
	});
}
