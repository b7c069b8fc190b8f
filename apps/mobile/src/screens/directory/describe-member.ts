import type { MemberSummary } from '@tallyseal/api';

/** Returns the title and subtitle of a member's list row. */
export function describeMember({ name, email, membershipNo }: Omit<MemberSummary, 'id'>): {
	title: string;
	subtitle: string;
} {
	const title = name || email;
	const details = [membershipNo, email].filter((detail) => detail && detail !== title);
	return { title, subtitle: details.join(' · ') };
}
