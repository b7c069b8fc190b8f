import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createMember } from '@tallyseal/dev/scenarios/directory';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { waitForCode } from '@tallyseal/dev/scenarios/registration';
import { readFile } from 'node:fs/promises';
import { expectAccessible } from '../support/accessibility';
import { signIn } from '../support/accounts';
import {
	chooseFilterValue,
	chooseMemberFile,
	openAddVoters,
	openDirectory,
} from '../support/directory';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';

const GERMAN_FILE = Buffer.from(
	[
		'Vorname;Name;E-Mail-Adresse;Karte',
		'Jörg;Müßig;joerg@example.org;0071',
		'Chloé;Roy;chloe@example.org;0072',
		'Chloé;Roy; CHLOE@example.org ;0073',
	].join('\r\n'),
	'latin1',
);

test('a spreadsheet file is previewed, remapped and imported', async ({ page, stack }) => {
	await signIn(page, stack, await createOrganiser(stack));
	await openDirectory(page);
	await getButton(page, 'Import members').click();
	await chooseMemberFile(page, 'Mitglieder.csv', GERMAN_FILE);
	await expect(page.getByText('Same address as row 3')).toBeVisible();
	await expectAccessible(page);

	await getButton(page, /^Karte/).click();
	await page.getByRole('radio', { name: 'Membership number' }).click();
	await page.getByText('0071 · joerg@example.org').waitFor();
	await getButton(page, 'Import 2 members').click();
	await expect(page.getByText('2 added, 1 skipped')).toBeVisible();
	await getButton(page, 'Done').click();

	await expect(getButton(page, /Jörg Müßig/)).toContainText('0071');
});

test('a file that two code pages read differently imports with the chosen spelling', async ({
	page,
	stack,
}) => {
	await signIn(page, stack, await createOrganiser(stack));
	await openDirectory(page);
	await getButton(page, 'Import members').click();
	await chooseMemberFile(page, 'lista.csv', Buffer.from('Jan W\xb9sik;jan@example.org', 'latin1'));

	await page.getByRole('radio', { name: /^Wąsik/ }).click();
	await getButton(page, 'Import 1 member').click();
	await getButton(page, 'Done').click();

	await expect(getButton(page, /Jan Wąsik/)).toBeVisible();
});

test('a workbook is refused with advice', async ({ page, stack }) => {
	await signIn(page, stack, await createOrganiser(stack));
	await openDirectory(page);
	await getButton(page, 'Import members').click();

	await chooseMemberFile(page, 'members.xlsx', Buffer.from('PK\x03\x04'));

	await expect(page.getByRole('alert')).toContainText('save it as CSV');
});

test('the export holds an edit', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await createMember(organiser.client, { name: 'Ann Lee', email: 'ann@example.org' });
	await signIn(page, stack, organiser);
	await openDirectory(page);
	await getButton(page, /Ann Lee/).click();
	await getField(page, 'Full name').fill('Ann Żak');
	await getButton(page, 'Save').click();

	await getButton(page, 'Export').click();
	const download = page.waitForEvent('download');
	await getButton(page, 'Save').click();

	const csv = await readFile(await (await download).path(), 'utf8');
	expect(csv).toContain('"Ann Żak","ann@example.org"');
});

test('members who match a filter get a voting code', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const { client } = organiser;
	const { id: electionId } = await createElection(client, { title: 'Block election' });
	const member = await createMember(client, { customFields: [{ label: 'Block', value: 'North' }] });
	await createMember(client, { customFields: [{ label: 'Block', value: 'South' }] });
	await signIn(page, stack, organiser);
	await openAddVoters(page, 'Block election');

	await chooseFilterValue(page, 'Block', 'North');
	await getButton(page, 'Add 1 voter').waitFor();
	await expectAccessible(page);
	await getButton(page, 'Add 1 voter').click();
	await getButton(page, 'Add voters').last().click();

	await waitForCode(stack, member.email);
	expect((await client.getRollSummary({ electionId })).approvedCount).toBe(1);
});
