import type { Page } from '@playwright/test';

/** Describes each rendered text that leaves the viewport sideways, is clipped or breaks inside a word. */
export function findTextDefects(page: Page): Promise<string[]> {
	return page.evaluate(() => {
		const defects = new Set<string>();
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		const range = document.createRange();
		while (walker.nextNode()) {
			const node = walker.currentNode as Text;
			const element = node.parentElement!;
			range.selectNodeContents(node);
			const bounds = range.getBoundingClientRect();
			// A width of 1 px or less is text for screen readers only.
			if (bounds.width === 0 || element.getBoundingClientRect().width <= 1) continue;

			const isClipped =
				getComputedStyle(element).overflowX !== 'visible' &&
				(element.scrollWidth > element.clientWidth + 1 ||
					element.scrollHeight > element.clientHeight + 2);
			if (isClipped) {
				defects.add(`clipped: ${node.data}`);
			} else if (bounds.left < -1 || bounds.right > innerWidth + 1) {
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
		return [...defects];
	});
}
