import type { Page } from '@playwright/test';
import {
	createOrganiser,
	createTeamMember,
	type TestAccount,
} from '@tallyseal/dev/scenarios/accounts';
import { createDraft, editDraft, publishDraft } from '@tallyseal/dev/scenarios/elections';
import { waitUntil } from '@tallyseal/dev/scenarios/wait-until';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';
import { signIn } from '../support/accounts';
import { addCandidate } from '../support/elections';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getRow, getText } from '../support/locators';

async function listTitles({ client }: TestAccount): Promise<string[]> {
	return (await client.listElections({})).items.map(({ title }) => title).sort();
}

/** Renames a draft to "Mine" while offline, and returns a second organiser of the organisation. */
async function editOffline(page: Page, stack: StackAddresses) {
	const organiser = await createOrganiser(stack);
	const colleague = await createTeamMember(stack, organiser, 'organiser');
	const { id } = await createDraft(organiser.client);
	await signIn(page, stack, organiser);
	await getRow(page, 'Annual Election').click();
	await getField(page, 'Title').waitFor();
	await page.context().setOffline(true);
	await getField(page, 'Title').fill('Mine');
	return { colleague, id };
}

test('a draft made offline, with its photo, survives a restart and syncs on return', async ({
	page,
	context,
	stack,
}) => {
	const organiser = await createOrganiser(stack);
	await signIn(page, stack, organiser);
	await getText(page, 'Create your first election').waitFor();
	await context.setOffline(true);

	await getButton(page, 'New election').click();
	await getField(page, 'Title').fill('Made on the train');
	await getButton(page, 'Add office').click();
	await getField(page, 'Name of the office').fill('Chair');
	await addCandidate(page, 'Ann Lee', { withPhoto: true });
	await getButton(page, 'Done').click();
	await expect(page.getByText('Reconnect to cast')).toBeVisible();
	await expect(getButton(page, 'Publish')).toBeDisabled();

	// The preview itself loads over the network, so across the restart only the API is cut off.
	await context.route(`${stack.serverUrl}/**`, (route) => route.abort());
	await context.setOffline(false);
	await page.reload();
	await expect(getRow(page, 'Made on the train')).toContainText('Saved on this phone');
	expect(await listTitles(organiser)).toEqual([]);
	await context.unrouteAll();

	const { id } = await waitUntil(
		'the draft',
		async () => (await organiser.client.listElections({})).items[0],
	);
	const { draft } = await organiser.client.getDraft({ electionId: id });
	const [candidate] = draft.offices[0]!.candidates;
	expect(candidate!.name).toBe('Ann Lee');
	expect((await fetch(`${stack.serverUrl}/photos/${candidate!.photoHash}`)).status).toBe(200);
});

test('an offline edit that conflicts with another organiser’s can be kept beside it', async ({
	page,
	context,
	stack,
}) => {
	const { colleague, id } = await editOffline(page, stack);
	await editDraft(colleague.client, id, { title: 'Theirs' });

	await context.setOffline(false);
	await getButton(page, 'Review').click();
	await expect(getText(page, /^Mine$/)).toBeVisible();
	expect(await listTitles(colleague)).toEqual(['Theirs']);
	await getButton(page, 'Keep both').click();

	await expect.poll(() => listTitles(colleague)).toEqual(['Mine (copy)', 'Theirs']);
});

test('an offline edit replaces another organiser’s only after a confirmation', async ({
	page,
	context,
	stack,
}) => {
	const { colleague, id } = await editOffline(page, stack);
	await editDraft(colleague.client, id, { title: 'Theirs' });

	await context.setOffline(false);
	await getButton(page, 'Review').click();
	await getButton(page, 'Use mine').click();
	await getButton(page, 'Replace').click();

	await expect.poll(() => listTitles(colleague)).toEqual(['Mine']);
});

test('giving up an offline edit opens the other organiser’s version', async ({
	page,
	context,
	stack,
}) => {
	const { colleague, id } = await editOffline(page, stack);
	await editDraft(colleague.client, id, { title: 'Theirs' });

	await context.setOffline(false);
	await getButton(page, 'Review').click();
	await getButton(page, 'Use theirs').click();
	await getButton(page, 'Discard').click();

	await expect(getField(page, 'Title')).toHaveValue('Theirs');
});

test('an offline edit of an election that was published meanwhile becomes a new draft', async ({
	page,
	context,
	stack,
}) => {
	const { colleague, id } = await editOffline(page, stack);
	await publishDraft(colleague.client, id);

	await context.setOffline(false);
	await expect(getText(page, 'Someone else published this election')).toBeVisible();
	await getButton(page, 'Review').click();
	await getButton(page, 'Keep mine as a new draft').click();

	await expect.poll(() => listTitles(colleague)).toEqual(['Annual Election', 'Mine (copy)']);
});
