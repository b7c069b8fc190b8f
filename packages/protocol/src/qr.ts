const VALUE_PATTERNS = {
	fingerprint: /^[0-9a-f]{40}$/,
	totals: /^[0-9a-f]{64}$/,
	share: /^[\w-]{1,2048}$/,
};

export type QrKind = keyof typeof VALUE_PATTERNS;

export function buildQrText(kind: QrKind, value: string): string {
	return `tallyseal:${kind}:${value}`;
}

/** Returns the value in `text`, or null if it is foreign, malformed or of another `kind`. */
export function parseQrText(kind: QrKind, text: string): string | null {
	const prefix = buildQrText(kind, '');
	const trimmedText = text.trim();
	const value = trimmedText.slice(prefix.length);
	return trimmedText.startsWith(prefix) && VALUE_PATTERNS[kind].test(value) ? value : null;
}
