import type { Role } from '@tallyseal/api';
import type { Backend } from '@tallyseal/dev/scenarios/backend';
import {
	createOrganiser,
	createTeamMember,
	type TestAccount,
} from '@tallyseal/dev/scenarios/accounts';
import type { Services } from '../../../services';
import { writeStoredSession } from '../session-keychain';
import './fake-web-socket';

/** Puts the session of `account` in the keychain. Call it before `renderApp`. */
export async function storeTestSession(services: Services, account: TestAccount) {
	await writeStoredSession(services.keychain, {
		token: account.sessionToken,
		account: await account.client.getAccount(),
		pendingSignUp: null,
	});
}

/** Creates an organisation and an account with `role` in it, and stores that account's session. */
export async function signInTestDevice(
	{ standIn, services }: { standIn: Backend; services: Services },
	role: Role = 'organiser',
) {
	const organiser = await createOrganiser(standIn);
	const account =
		role === 'organiser' ? organiser : await createTeamMember(standIn, organiser, role);
	await storeTestSession(services, account);
	return { ...account, organiser };
}
