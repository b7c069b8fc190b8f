// The import routes are left out, since only the server parses files. A Jest test scripts them.
import type { MemberDetails, MemberFilter, MemberInput, RollMember } from '@tallyseal/api';
import { randomUUID } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';
import { requireElection } from './elections';
import { getRegistrationState } from './registration';

type FilterArguments = { [Key in keyof MemberFilter]?: MemberFilter[Key] | null };

const getDirectories = defineState(() => new Map<string, Map<string, MemberDetails>>());

function getDirectory(context: StandInContext, token: string | null): Map<string, MemberDetails> {
	const { organisation } = requireActor(context, token, 'organiser');
	const directory =
		getDirectories(context).get(organisation.id) ?? new Map<string, MemberDetails>();
	getDirectories(context).set(organisation.id, directory);
	return directory;
}

function findMembers(context: StandInContext, token: string | null, search = ''): MemberDetails[] {
	return [...getDirectory(context, token).values()]
		.filter(({ name, email }) => `${name} ${email}`.toLowerCase().includes(search.toLowerCase()))
		.sort((left, right) => left.name.localeCompare(right.name));
}

function requireMember(context: StandInContext, token: string | null, id: string): MemberDetails {
	const member = getDirectory(context, token).get(id);
	if (!member) {
		throw new StandInError(404, 'not_found');
	}
	return member;
}

function storeMember(
	directory: Map<string, MemberDetails>,
	id: string,
	{ name, membershipNo, locale = null, customFields = [], ...input }: MemberInput,
): MemberDetails {
	const email = input.email.trim().toLowerCase();
	if ([...directory.values()].some((other) => other.email === email && other.id !== id)) {
		const fields = { email: { code: 'member_email_in_use', params: {} } };
		throw new StandInError(422, 'invalid_input', { fields });
	}
	const customData = Object.fromEntries(
		customFields.filter(({ value }) => value).map(({ label, value }) => [label, value]),
	);
	const member = { id, name, email, membershipNo: membershipNo || null, locale, customData };
	directory.set(id, member);
	return member;
}

function matchesFilter(member: MemberDetails, filter: FilterArguments): boolean {
	if (!filter.field) {
		return true;
	}
	const cells = {
		...member,
		membership_number: member.membershipNo,
		custom: member.customData[filter.label ?? ''],
	};
	const cell = (cells[filter.field] ?? '').toLowerCase();
	const value = (filter.value ?? '').toLowerCase();
	return {
		equals: cell === value,
		not_equals: cell !== value,
		contains: cell.includes(value),
		is_empty: cell === '',
		is_not_empty: cell !== '',
	}[filter.operator ?? 'equals'];
}

function findRollMembers(
	{ electionId, search, ...filter }: FilterArguments & { electionId: string; search?: string },
	context: StandInContext,
	token: string | null,
): RollMember[] {
	requireElection(context, token, electionId);
	const reviewedEmails = getRegistrationState(context)
		.registrants.filter((item) => item.electionId === electionId && item.status !== 'pending')
		.map(({ email }) => email);
	return findMembers(context, token, search)
		.filter((member) => matchesFilter(member, filter))
		.map((member) => ({ ...member, isAddable: !reviewedEmails.includes(member.email) }));
}

export const directoryRoutes: StandInRoutes = {
	listMembers: ({ search }, context, token) => ({
		items: findMembers(context, token, search),
		nextCursor: null,
		memberCount: getDirectory(context, token).size,
	}),
	createMember: ({ memberInput }, context, token) =>
		storeMember(getDirectory(context, token), randomUUID(), memberInput),
	getMember: ({ memberId }, context, token) => requireMember(context, token, memberId),
	updateMember({ memberId, memberInput }, context, token) {
		requireMember(context, token, memberId);
		return storeMember(getDirectory(context, token), memberId, memberInput);
	},
	deleteMember({ memberId }, context, token) {
		getDirectory(context, token).delete(requireMember(context, token, memberId).id);
	},
	listCustomColumns(_arguments, context, token) {
		const labels = findMembers(context, token).flatMap(({ customData }) => Object.keys(customData));
		return { labels: [...new Set(labels)].sort() };
	},
	listCustomValues({ label }, context, token) {
		const values = findMembers(context, token).flatMap(({ customData }) => customData[label] ?? []);
		return [...new Set(values)].map((value) => ({
			value,
			memberCount: values.filter((other) => other === value).length,
		}));
	},
	listRollMembers: (...routeArguments) => ({
		items: findRollMembers(...routeArguments),
		nextCursor: null,
	}),
	countRollMembers(...routeArguments) {
		const members = findRollMembers(...routeArguments);
		const addableCount = members.filter(({ isAddable }) => isAddable).length;
		return { memberCount: members.length, addableCount };
	},
	addVoters({ electionId, addVotersRequest: { selection, expectedCount } }, context, token) {
		const filter = selection.kind === 'filter' ? selection.filter : {};
		const members = findRollMembers({ electionId, ...filter }, context, token).filter(
			({ id }) => selection.kind !== 'chosen' || selection.memberIds.includes(id),
		);
		const voters = members.filter(({ isAddable }) => isAddable);
		if (selection.kind !== 'chosen' && voters.length !== expectedCount) {
			throw new StandInError(409, 'member_selection_changed');
		}
		for (const { name, email } of voters) {
			getRegistrationState(context).registrants.push({
				id: randomUUID(),
				electionId,
				name,
				email,
				status: 'approved',
				answers: [],
				hints: [],
			});
		}
		return { addedCount: voters.length, skippedCount: members.length - voters.length };
	},
};
