import { normalizeCode } from '@tallyseal/protocol';

/** Reduces typed or pasted text to its first `symbolCount` Crockford base32 symbols. */
export function sanitiseCodeInput(text: string, symbolCount: number): string {
	return normalizeCode(text)
		.replace(/[^0-9A-TV-Z]/g, '')
		.slice(0, symbolCount);
}
