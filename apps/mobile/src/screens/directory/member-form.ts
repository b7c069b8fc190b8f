import type { CustomField, Locale, MemberDetails, MemberInput } from '@tallyseal/api';

export interface MemberFormValues {
	name: string;
	email: string;
	membershipNo: string;
	/** Empty for the organisation's language. */
	locale: Locale | '';
	/** The label of a field that `isNew` can be edited. */
	customFields: (CustomField & { isNew: boolean })[];
}

/** Gives every custom column of the directory a field, also where `member` has no value. */
export function buildFormValues(member: MemberDetails | null, labels: string[]): MemberFormValues {
	const values = new Map(Object.entries(member?.customData ?? {}));
	return {
		name: member?.name ?? '',
		email: member?.email ?? '',
		membershipNo: member?.membershipNo ?? '',
		locale: member?.locale ?? '',
		customFields: [...new Set([...labels, ...values.keys()])].map((label) => ({
			label,
			value: values.get(label) ?? '',
			isNew: false,
		})),
	};
}

export function buildMemberInput({
	locale,
	customFields,
	...values
}: MemberFormValues): MemberInput {
	return {
		...values,
		locale: locale || null,
		customFields: customFields.map(({ label, value }) => ({ label, value })),
	};
}
