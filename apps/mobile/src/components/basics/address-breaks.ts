const ZERO_WIDTH_SPACE = '\u200b';
/** A shorter address fits on a line of the narrowest row, and reads better whole. */
const MIN_BREAKABLE_ADDRESS_LENGTH = 25;

/** Lets each long email address in `text` wrap before its "@" and its dots. */
export function addAddressBreaks(text: string): string {
	if (!text.includes('@')) {
		return text;
	}
	return text.replace(/\S+/g, (word) =>
		word.includes('@') && word.length >= MIN_BREAKABLE_ADDRESS_LENGTH
			? word.replace(/[@.](?=.)/g, `${ZERO_WIDTH_SPACE}$&`)
			: word,
	);
}
