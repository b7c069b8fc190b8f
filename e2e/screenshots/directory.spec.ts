import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { closeVotingNow } from '@tallyseal/dev/scenarios/closing';
import { importMembers } from '@tallyseal/dev/scenarios/directory';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { createVoter } from '@tallyseal/dev/scenarios/registration';
import { MEMBERS } from '@tallyseal/dev/seed/people';
import { signIn } from '../support/accounts';
import { captureConfirmation } from '../support/dialogs';
import {
	chooseFilterValue,
	chooseMemberFile,
	openAddVoters,
	openDirectory,
} from '../support/directory';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { scrollToText } from '../support/registration';
import { captureScreen } from '../support/screenshot';

const MEMBER_FILE = [
	'Name;E-mail;Member no.;Building',
	...MEMBERS.map((member) => Object.values(member).join(';')),
	'Anna-Małgorzata Brzęczyszczykiewicz-Ferreira;anna.malgorzata.brzeczyszczykiewicz@example.net;AW-2027-000431;',
	'Imogen Clarke;MEMBER1@example.org;;',
	'Tom Halloran;tom.example.org;;',
].join('\n');

const TITLE = 'Annual Election 2027';

test('member import', async ({ page, stack }) => {
	await signIn(page, stack, await createOrganiser(stack));
	await openDirectory(page);
	await page.getByText('Bring in your members').waitFor();
	await captureScreen(page, 'directory-empty');

	await getButton(page, 'Import members').click();
	await captureScreen(page, 'directory-import');
	await chooseMemberFile(
		page,
		'list.csv',
		Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)),
	);
	await page.getByText('This file is not text').waitFor();
	await captureScreen(page, 'directory-import-refused');

	await chooseMemberFile(page, 'list.csv', Buffer.from('Zoë Lefèvre;zoe@example.org', 'latin1'));
	await page.getByText('Which spelling is right?').waitFor();
	await captureScreen(page, 'directory-import-spelling');
	await getButton(page, 'Back').click();

	await getButton(page, 'Import members').click();
	await chooseMemberFile(page, 'members-2027.csv', Buffer.from(MEMBER_FILE));
	await getButton(page, 'Import 17 members').waitFor();
	await captureScreen(page, 'directory-import-preview');
	await getButton(page, /^Building/).click();
	await captureScreen(page, 'directory-import-column');
	await getButton(page, 'Close').click();
	await captureScreen(page, 'directory-import-skipped-rows', {
		open: (t) => scrollToText(page, t('directory:import.reasons.invalid_email')),
	});

	await getButton(page, 'Import 17 members').click();
	await page.getByText('Import finished').waitFor();
	await captureScreen(page, 'directory-import-result');
});

test('members', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	await importMembers(organiser.client, MEMBER_FILE);
	await signIn(page, stack, organiser);
	await openDirectory(page);
	await getButton(page, /Daan de Wit/).waitFor();
	await captureScreen(page, 'directory-list');

	await getButton(page, 'Export').click();
	await captureScreen(page, 'directory-export');
	await getButton(page, 'Back').click();

	await getButton(page, 'New member').click();
	await captureScreen(page, 'directory-new-member', {
		open: async (t) => {
			await getButton(page, t('common:actions.save')).click();
			await page.getByText(t('common:form.required')).first().waitFor();
		},
	});
	await getButton(page, 'Back').click();

	await getButton(page, /Brzęczyszczykiewicz/).click();
	await page.getByText('Other details').waitFor();
	await captureScreen(page, 'directory-member');
	await getButton(page, 'Add a detail').click();
	await captureScreen(page, 'directory-member-details', {
		open: (t) => scrollToText(page, t('directory:editor.delete')),
	});
	await captureConfirmation(page, 'directory-member-deletion', (t) =>
		getButton(page, t('directory:editor.delete')),
	);
});

test('add voters', async ({ page, stack }) => {
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client, { title: TITLE });
	await createVoter(stack, organiser.client, election.id, { email: MEMBERS[12]?.email });
	await importMembers(organiser.client, MEMBER_FILE);
	await signIn(page, stack, organiser);
	await openAddVoters(page, TITLE);
	await getButton(page, 'Add 16 voters').waitFor();
	await captureScreen(page, 'add-voters-all');

	await page.getByRole('tab', { name: 'Choose' }).click();
	await page.getByRole('checkbox', { name: /Daan de Wit/ }).click();
	await captureScreen(page, 'add-voters-chosen');

	await chooseFilterValue(page, 'Building', 'Block B');
	await getButton(page, 'Add 5 voters').waitFor();
	await captureScreen(page, 'add-voters-filter');
	await captureConfirmation(page, 'add-voters-confirmation', (t) =>
		getButton(page, t('directory:voters.add', { count: 5 })),
	);

	await closeVotingNow(stack.databaseUrl, election.id);
	await page.getByText('no voters can be added').waitFor();
	await captureScreen(page, 'add-voters-closed');
});
