import type { AccountSession, Role, SignUpRequest } from '@tallyseal/api';
import { type ApiClient, createApiClient } from './api-client';
import type { Backend } from './backend';
import { createUniqueAddress, waitForLink } from './inbox';

export const TEST_PASSWORD = 'correct horse battery';

/** A verified account with a session. */
export interface TestAccount {
	accountId: string;
	name: string;
	email: string;
	password: string;
	sessionToken: string;
	client: ApiClient;
}

export interface TestTeamMember extends TestAccount {
	organisationId: string;
}

export async function waitForMailedToken(
	backend: Backend,
	email: string,
	linkName: 'verify-email' | 'reset-password',
): Promise<string> {
	return (await waitForLink(backend, email, `/l/${linkName}`)).hash.slice(1);
}

/** Signs up and verifies an account. It gets an organisation only with `organisationName`. */
export async function createAccount(
	backend: Backend,
	overrides: Partial<SignUpRequest> = {},
): Promise<TestAccount & Pick<AccountSession['account'], 'organisation'>> {
	const signUpRequest = {
		name: 'Olive Hart',
		email: createUniqueAddress('account'),
		password: TEST_PASSWORD,
		...overrides,
	};
	const publicClient = createApiClient(backend);
	const { signUpToken } = await publicClient.signUp({ signUpRequest });
	const token = await waitForMailedToken(backend, signUpRequest.email, 'verify-email');
	const session = await publicClient.verifyEmail({ verifyEmailRequest: { token, signUpToken } });
	return {
		accountId: session.account.id,
		name: session.account.name,
		email: session.account.email,
		organisation: session.account.organisation,
		password: signUpRequest.password,
		sessionToken: session.token,
		client: createApiClient(backend, session.token),
	};
}

/** Creates a new organisation and its first organiser. */
export async function createOrganiser(
	backend: Backend,
	overrides: Partial<SignUpRequest> = {},
): Promise<TestTeamMember> {
	const { organisation, ...account } = await createAccount(backend, {
		email: createUniqueAddress('organiser'),
		organisationName: 'Riverside Housing Co-operative',
		...overrides,
	});
	if (organisation === null) {
		throw new Error(`${account.email} has an invitation, so no organisation was created`);
	}
	return { ...account, organisationId: organisation.id };
}

/** Invites a new account to the organisation of `organiser`, and accepts for it. */
export async function createTeamMember(
	backend: Backend,
	organiser: TestTeamMember,
	role: Role,
	overrides: Partial<SignUpRequest> = {},
): Promise<TestTeamMember> {
	const email = overrides.email ?? createUniqueAddress(role);
	const invitation = await organiser.client.sendInvitation({ invitationRequest: { email, role } });
	const account = await createAccount(backend, { name: 'Bea Moreno', ...overrides, email });
	await account.client.acceptInvitation({ invitationId: invitation.id });
	return { ...account, organisationId: organiser.organisationId };
}
