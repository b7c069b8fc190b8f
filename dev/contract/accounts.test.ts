import {
	createAccount,
	createOrganiser,
	createTeamMember,
	TEST_PASSWORD,
	waitForMailedToken,
} from '../scenarios/accounts';
import { createApiClient } from '../scenarios/api-client';
import { createUniqueAddress } from '../scenarios/inbox';
import { expect, test } from './fixtures';

function buildSignUp(password = TEST_PASSWORD) {
	return { signUpRequest: { name: 'Ann Lee', email: createUniqueAddress(), password } };
}

test('a short password is an invalid field', async ({ backend }) => {
	await expect(createApiClient(backend).signUp(buildSignUp('short'))).rejects.toMatchObject({
		code: 'invalid_input',
		params: { fields: { password: { code: 'too_short', params: { limit: 12 } } } },
	});
});

test('an unverified address cannot sign in', async ({ backend }) => {
	const client = createApiClient(backend);
	const { signUpRequest } = buildSignUp();
	await client.signUp({ signUpRequest });

	await expect(client.signIn({ signInRequest: signUpRequest })).rejects.toMatchObject({
		code: 'email_not_verified',
	});
});

test('the mailed link alone verifies nothing', async ({ backend }) => {
	const client = createApiClient(backend);
	const { signUpRequest } = buildSignUp();
	await client.signUp({ signUpRequest });
	const token = await waitForMailedToken(backend, signUpRequest.email, 'verify-email');

	await expect(client.verifyEmail({ verifyEmailRequest: { token } })).rejects.toMatchObject({
		code: 'wrong_password',
	});
});

test('a wrong password fails to sign in', async ({ backend }) => {
	const { email } = await createAccount(backend);

	await expect(
		createApiClient(backend).signIn({ signInRequest: { email, password: 'wrong' } }),
	).rejects.toMatchObject({ code: 'sign_in_failed' });
});

test('an unknown session token is not authenticated', async ({ backend }) => {
	await expect(createApiClient(backend, 'unknown').getAccount()).rejects.toMatchObject({
		code: 'not_authenticated',
	});
});

test('a team member cannot be invited again', async ({ backend }) => {
	const organiser = await createOrganiser(backend);
	const { email } = await createTeamMember(backend, organiser, 'observer');

	await expect(
		organiser.client.sendInvitation({ invitationRequest: { email, role: 'board' } }),
	).rejects.toMatchObject({ code: 'already_on_team' });
});

test("another address's invitations are forbidden", async ({ backend }) => {
	const { client } = await createAccount(backend);

	await expect(
		client.listReceivedInvitations({ email: createUniqueAddress() }),
	).rejects.toMatchObject({ code: 'forbidden' });
});
