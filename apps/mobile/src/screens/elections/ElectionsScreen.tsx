export function ElectionsScreen(): null {
	return null;
}
