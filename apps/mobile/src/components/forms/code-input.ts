import { splitIntoGroups } from '@tallyseal/theme';

/**
 * Reduces typed or pasted text to at most `symbolCount` Crockford base32 symbols: upper case,
 * without separators, with O read as 0 and I or L as 1.
 */
export function sanitiseCodeInput(text: string, symbolCount: number): string {
	return text
		.toUpperCase()
		.replace(/O/g, '0')
		.replace(/[IL]/g, '1')
		.replace(/[^0-9A-TV-Z]/g, '')
		.slice(0, symbolCount);
}

export function formatCodeInput(code: string): string {
	return splitIntoGroups(code).join('-');
}
