import type { ColumnRole } from '@tallyseal/api';

export const COLUMN_ROLES = [
	'name',
	'first_name',
	'name_prefix',
	'last_name',
	'email',
	'membership_number',
	'locale',
	'custom',
	'ignored',
] as const satisfies ColumnRole[];

const NAME_PARTS: ColumnRole[] = ['first_name', 'name_prefix', 'last_name'];

export function isNameRole(role: ColumnRole): boolean {
	return role === 'name' || NAME_PARTS.includes(role);
}

function listConflictingRoles(role: ColumnRole): ColumnRole[] {
	if (role === 'name') {
		return [role, ...NAME_PARTS];
	}
	if (NAME_PARTS.includes(role)) {
		return [role, 'name'];
	}
	return role === 'ignored' ? [] : [role];
}

/** Gives `role` to the column at `columnIndex`. A column whose role conflicts becomes custom. */
export function assignRole(
	roles: ColumnRole[],
	columnIndex: number,
	role: ColumnRole,
): ColumnRole[] {
	const conflictingRoles = listConflictingRoles(role);
	return roles.map((currentRole, index) => {
		if (index === columnIndex) {
			return role;
		}
		return conflictingRoles.includes(currentRole) ? 'custom' : currentRole;
	});
}
