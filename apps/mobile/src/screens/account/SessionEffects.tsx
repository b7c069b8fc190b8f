export function SessionEffects(): null {
	return null;
}
