export function DraftSync(): null {
	return null;
}
