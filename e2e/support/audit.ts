import type { Page } from '@playwright/test';
import { createOrganiser, type TestTeamMember } from '@tallyseal/dev/scenarios/accounts';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { createUniqueAddress } from '@tallyseal/dev/scenarios/inbox';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';
import { signIn } from './accounts';

/** Creates an organisation whose chain has six entries, and opens its Audit tab. */
export async function openAuditTab(page: Page, stack: StackAddresses): Promise<TestTeamMember> {
	const organiser = await createOrganiser(stack, {
		name: 'Fiona Gale',
		organisationName: 'Alder Wharf Co-op',
	});
	const { client } = organiser;
	await createElection(client, { title: 'Annual Election 2027' });
	const { id } = await client.sendInvitation({
		invitationRequest: { email: createUniqueAddress(), role: 'board' },
	});
	await client.revokeInvitation({ invitationId: id });
	await client.updateAccount({ profileRequest: { name: organiser.name, locale: 'en' } });
	await signIn(page, stack, organiser);
	await page.getByRole('tab', { name: 'Audit' }).click();
	await page.getByText('Organisation created').waitFor();
	return organiser;
}
