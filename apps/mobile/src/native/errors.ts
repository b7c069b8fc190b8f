/** On iOS a native module can reject with a plain object, so this does not test for `Error`. */
export function hasErrorCode(error: unknown, code: string): boolean {
	return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Resolves to null if `operation` rejects with `cancelCode`, and passes other errors on. */
export async function catchCancel<T>(operation: Promise<T>, cancelCode: string): Promise<T | null> {
	try {
		return await operation;
	} catch (error) {
		if (hasErrorCode(error, cancelCode)) {
			return null;
		}
		throw error;
	}
}
