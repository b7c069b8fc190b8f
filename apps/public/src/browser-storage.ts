// A browser that blocks site data throws on any access to localStorage. The pages still work there;
// only the value is not persisted.

export function readStoredValue(key: string): string | null {
	try {
		return localStorage.getItem(`tallyseal:${key}`);
	} catch {
		return null;
	}
}

export function storeValue(key: string, value: string): void {
	try {
		localStorage.setItem(`tallyseal:${key}`, value);
	} catch (error) {
		console.warn(`Could not store ${key}`, error);
	}
}
