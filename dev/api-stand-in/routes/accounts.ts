import type {
	AccountDetails,
	AccountSession,
	OrganisationDetails,
	Role,
	SentInvitation,
	SignUpRequest,
} from '@tallyseal/api';
import { randomUUID } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';

const MIN_PASSWORD_LENGTH = 12;
const INVITATION_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

interface StoredAccount {
	details: AccountDetails;
	password: string;
}

export const getAccountsState = defineState(() => ({
	accounts: [] as StoredAccount[],
	/** By session token. Clear it to end every session. */
	sessions: new Map<string, StoredAccount>(),
	signUps: [] as (SignUpRequest & { signUpToken: string; linkToken: string })[],
	invitations: [] as (SentInvitation & { organisation: OrganisationDetails })[],
}));

function requireAccount(context: StandInContext, sessionToken: string | null): StoredAccount {
	const account = getAccountsState(context).sessions.get(sessionToken ?? '');
	if (account === undefined) {
		throw new StandInError(401, 'not_authenticated');
	}
	return account;
}

/** Returns the caller, who must have one of `roles`; by default, any. */
export function requireActor(
	context: StandInContext,
	sessionToken: string | null,
	...roles: Role[]
): { account: AccountDetails; organisation: OrganisationDetails; role: Role } {
	const account = requireAccount(context, sessionToken).details;
	const { organisation, role } = account;
	if (organisation === null || role === null || (roles.length > 0 && !roles.includes(role))) {
		throw new StandInError(403, 'forbidden');
	}
	return { account, organisation, role };
}

function startSession(context: StandInContext, account: StoredAccount): AccountSession {
	const token = randomUUID();
	getAccountsState(context).sessions.set(token, account);
	return { token, account: account.details };
}

function normalizeEmail(email: string): string {
	return email.trim().toLowerCase();
}

function listPendingInvitations(context: StandInContext, email: string) {
	return getAccountsState(context).invitations.filter(
		(invitation) => invitation.email === email && invitation.status === 'pending',
	);
}

export const accountsRoutes: StandInRoutes = {
	signUp({ signUpRequest }, context) {
		if (signUpRequest.password.length < MIN_PASSWORD_LENGTH) {
			const password = { code: 'too_short', params: { limit: MIN_PASSWORD_LENGTH } };
			throw new StandInError(422, 'invalid_input', { fields: { password } });
		}
		const email = normalizeEmail(signUpRequest.email);
		const [signUpToken, linkToken] = [randomUUID(), randomUUID()];
		getAccountsState(context).signUps.push({ ...signUpRequest, email, signUpToken, linkToken });
		const text = `${context.serverUrl}/l/verify-email#${linkToken}`;
		context.messages.push({ to: email, subject: '', text, html: '', replyTo: null });
		return { signUpToken };
	},
	claimSession: () => ({ session: null }),
	verifyEmail({ verifyEmailRequest: { token, signUpToken, password } }, context) {
		const { accounts, signUps } = getAccountsState(context);
		const signUp = signUps.find(({ linkToken }) => linkToken === token);
		if (signUp === undefined) {
			throw new StandInError(410, 'link_invalid');
		}
		const { name, email, organisationName, locale = 'en' } = signUp;
		if (accounts.some(({ details }) => details.email === email)) {
			throw new StandInError(409, 'email_already_verified');
		}
		if (signUp.signUpToken !== signUpToken && signUp.password !== password) {
			throw new StandInError(403, 'wrong_password');
		}
		const organisation =
			organisationName && listPendingInvitations(context, email).length === 0
				? { id: randomUUID(), name: organisationName, locale }
				: null;
		const role = organisation && ('organiser' as const);
		const details = { id: randomUUID(), name, email, locale, organisation, role };
		const account = { details, password: signUp.password };
		accounts.push(account);
		return startSession(context, account);
	},
	signIn({ signInRequest: { email, password } }, context) {
		const { accounts, signUps } = getAccountsState(context);
		const isMatch = (storedEmail: string, storedPassword: string): boolean =>
			storedEmail === normalizeEmail(email) && storedPassword === password;
		const account = accounts.find((stored) => isMatch(stored.details.email, stored.password));
		if (account === undefined) {
			const isPending = signUps.some((signUp) => isMatch(signUp.email, signUp.password));
			throw new StandInError(403, isPending ? 'email_not_verified' : 'sign_in_failed');
		}
		return startSession(context, account);
	},
	getAccount: (_arguments, context, sessionToken) => requireAccount(context, sessionToken).details,
	updateAccount: ({ profileRequest }, context, sessionToken) =>
		Object.assign(requireAccount(context, sessionToken).details, profileRequest),
	createOrganisation: ({ profileRequest }, context, sessionToken) =>
		Object.assign(requireAccount(context, sessionToken).details, {
			organisation: { id: randomUUID(), ...profileRequest },
			role: 'organiser',
		}),
	listTeamMembers(_arguments, context, sessionToken) {
		const { organisation } = requireActor(context, sessionToken, 'organiser');
		const items = getAccountsState(context).accounts.flatMap(({ details }) =>
			details.organisation?.id === organisation.id && details.role
				? [{ id: details.id, name: details.name, email: details.email, role: details.role }]
				: [],
		);
		return { items, nextCursor: null };
	},
	removeTeamMember({ accountId }, context, sessionToken) {
		const { organisation } = requireActor(context, sessionToken, 'organiser');
		const member = getAccountsState(context).accounts.find(
			({ details }) => details.id === accountId && details.organisation?.id === organisation.id,
		);
		if (member === undefined) {
			throw new StandInError(404, 'not_found');
		}
		Object.assign(member.details, { organisation: null, role: null });
	},
	sendInvitation({ invitationRequest }, context, sessionToken) {
		const { organisation } = requireActor(context, sessionToken, 'organiser');
		const { accounts, invitations } = getAccountsState(context);
		const email = normalizeEmail(invitationRequest.email);
		const invitee = accounts.find(({ details }) => details.email === email);
		if (invitee?.details.organisation?.id === organisation.id) {
			throw new StandInError(409, 'already_on_team');
		}
		const invitation = {
			id: randomUUID(),
			email,
			role: invitationRequest.role,
			status: 'pending' as const,
			isUndelivered: false,
			expiresAt: new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString(),
		};
		invitations.push({ ...invitation, organisation });
		return invitation;
	},
	listSentInvitations(_arguments, context, sessionToken) {
		const { organisation } = requireActor(context, sessionToken, 'organiser');
		const items = getAccountsState(context).invitations.filter(
			(invitation) =>
				invitation.organisation.id === organisation.id && invitation.status !== 'accepted',
		);
		return { items, nextCursor: null };
	},
	revokeInvitation({ invitationId }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		const state = getAccountsState(context);
		state.invitations = state.invitations.filter(({ id }) => id !== invitationId);
	},
	listReceivedInvitations({ email }, context, sessionToken) {
		if (requireAccount(context, sessionToken).details.email !== normalizeEmail(email)) {
			throw new StandInError(403, 'forbidden');
		}
		const items = listPendingInvitations(context, normalizeEmail(email)).map(
			({ id, role, expiresAt, organisation }) => ({
				id,
				role,
				expiresAt,
				organisationName: organisation.name,
			}),
		);
		return { items, nextCursor: null };
	},
	acceptInvitation({ invitationId }, context, sessionToken) {
		const { details } = requireAccount(context, sessionToken);
		const invitation = listPendingInvitations(context, details.email).find(
			({ id }) => id === invitationId,
		);
		if (invitation === undefined) {
			throw new StandInError(404, 'not_found');
		}
		invitation.status = 'accepted';
		Object.assign(details, { organisation: invitation.organisation, role: invitation.role });
	},
};
