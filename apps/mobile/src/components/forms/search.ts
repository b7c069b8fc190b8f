const COMBINING_MARKS = /[\u0300-\u036f]/g;

function foldText(text: string): string {
	// "ł" has no canonical decomposition.
	return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '').replaceAll('ł', 'l');
}

/** Whether `text` contains every word of `search`, ignoring case and diacritics. */
export function matchesSearch(text: string, search: string): boolean {
	const foldedText = foldText(text);
	return foldText(search)
		.split(/\s+/)
		.every((word) => foldedText.includes(word));
}
