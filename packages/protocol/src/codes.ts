/** Typeable codes in Crockford's base32. */
import { randomBytes } from '@noble/hashes/utils.js';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CREDENTIAL_LENGTH = 12;
export const VERIFY_CODE_LENGTH = 10;
export const TRANSFER_CODE_LENGTH = 20;

/** Removes white space and dashes and maps lookalike letters. The result may be invalid. */
export function normalizeCode(text: string): string {
	return text
		.replace(/[\s\u2010-\u2015\u2212-]/g, '')
		.replace(/[a-z]/g, (letter) => letter.toUpperCase())
		.replace(/O/g, '0')
		.replace(/[IL]/g, '1');
}

/** Shows a complete or partly typed code in groups of four: `XXXX-XXXX-XXXX`. */
export function formatCode(text: string): string {
	return normalizeCode(text).replace(/(.{4})(?=.)/g, '$1-');
}

/** Shows a complete or partly typed certificate code as `XXXXX-XXXXX`. */
export function formatVerifyCode(text: string): string {
	return normalizeCode(text).replace(/(.{5})(?=.)/g, '$1-');
}

function parseCode(text: string, length: number): string | null {
	const code = normalizeCode(text);
	const isValid = code.length === length && [...code].every((symbol) => ALPHABET.includes(symbol));
	return isValid ? code : null;
}

/** Returns the canonical form, or null if `text` is not a credential. */
export function parseCredential(text: string): string | null {
	return parseCode(text, CREDENTIAL_LENGTH);
}

/** Returns the canonical form, or null if `text` is not a certificate's code. */
export function parseVerifyCode(text: string): string | null {
	return parseCode(text, VERIFY_CODE_LENGTH);
}

export function createRandomCode(length: number): string {
	// 256 is a multiple of the alphabet's 32 symbols, so the remainder is unbiased.
	return Array.from(randomBytes(length), (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join(
		'',
	);
}

/** Reads a pasted receipt or other 32-byte hash, ignoring case, white space and dashes. */
export function parseHash(text: string): string | null {
	const hash = text.replace(/[\s-]/g, '').toLowerCase();
	return /^[0-9a-f]{64}$/.test(hash) ? hash : null;
}

/** Shows a fingerprint or hash in upper-case groups of four, for comparison by eye. */
export function formatFingerprint(hex: string): string {
	return hex.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}
