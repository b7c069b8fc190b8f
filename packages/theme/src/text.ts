/** Splits a hash or code into the groups of four characters in which it is displayed. */
export function splitIntoGroups(value: string): string[] {
	return value.match(/.{1,4}/g) ?? [];
}

/** Returns the first letters of the first and last word of `name`, for an avatar without a photo. */
export function getInitials(name: string): string {
	const words = name.trim().split(/\s+/);
	const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
	return outerWords
		.map((word = '') => Array.from(word.normalize('NFC'))[0] ?? '')
		.join('')
		.toUpperCase();
}
