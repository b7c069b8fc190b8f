import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createElection, type DraftOptions } from '@tallyseal/dev/scenarios/elections';

import { createTestDevice, renderApp } from '../../../testing';
import { storeTestSession } from '../../account/__tests__/sign-in-test-device';

/** Publishes an election and renders the app, signed in as its organiser or as nobody. */
export async function renderWithElection(user: 'organiser' | 'voter', options?: DraftOptions) {
	const { standIn, services } = await createTestDevice();
	const organiser = await createOrganiser(standIn);
	const { id: electionId } = await createElection(organiser.client, options);
	if (user === 'organiser') {
		await storeTestSession(services, organiser);
	}
	await renderApp(services);
	return { standIn, services, organiser, client: organiser.client, electionId };
}
