import { addOffer } from '../api-stand-in/routes/billing';
import type { StandIn } from '../api-stand-in/server';
import { createOrganiser } from '../scenarios/accounts';
import { prepareOffer } from '../scenarios/billing';
import { getRunningStack } from '../stack/running-stack';
import { expect, test } from './fixtures';

test('an offer is decided once', async ({ backend, backendKind }) => {
	const { client, email } = await createOrganiser(backend);
	if (backendKind === 'server') {
		await prepareOffer(getRunningStack().environment, email);
	} else {
		addOffer(backend as StandIn);
	}
	const offerId = (await client.listOffers({})).items[0]?.id ?? '';
	await client.acceptOffer({ offerId });

	await expect(client.declineOffer({ offerId })).rejects.toMatchObject({
		code: 'offer_already_decided',
	});
});
