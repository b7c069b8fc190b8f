const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** The iOS keyboard types U+2019 where a stored name usually has U+0027. */
const APOSTROPHES = /['\u2018\u2019]/g;
const WORD_SEPARATORS = /[\s,.-]+/;

/** Letters that have no canonical decomposition. */
const BASE_LETTERS: Partial<Record<string, string>> = {
	æ: 'ae',
	đ: 'd',
	ı: 'i',
	ł: 'l',
	ø: 'o',
	œ: 'oe',
	ß: 'ss',
};

function foldText(text: string): string {
	const strippedText = text
		.toLowerCase()
		.normalize('NFD')
		.replace(COMBINING_MARKS, '')
		.replace(APOSTROPHES, '');
	return Array.from(strippedText, (letter) => BASE_LETTERS[letter] ?? letter).join('');
}

/** Whether `text` contains every word of `search`, ignoring case, diacritics and punctuation. */
export function matchesSearch(text: string, search: string): boolean {
	const foldedText = foldText(text);
	return foldText(search)
		.split(WORD_SEPARATORS)
		.every((word) => foldedText.includes(word));
}
