import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { createElection } from '@tallyseal/dev/scenarios/elections';
import { createVoter } from '@tallyseal/dev/scenarios/registration';
import { MEMBERS } from '@tallyseal/dev/seed/people';
import { getButton, signIn } from '../support/accounts';
import {
	chooseFilterValue,
	chooseMemberFile,
	openAddVoters,
	openDirectory,
} from '../support/directory';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

const MEMBER_FILE = [
	'Name;E-mail;Member no.;Building',
	...MEMBERS.map((member) => Object.values(member).join(';')),
	'Imogen Clarke;MEMBER1@example.org;;',
	'Tom Halloran;tom.example.org;;',
].join('\n');

test('directory', async ({ page, stack }) => {
	test.slow();
	const organiser = await createOrganiser(stack);
	const election = await createElection(organiser.client, { title: 'Annual Election 2027' });
	await createVoter(stack, organiser.client, election.id, { email: MEMBERS[12]?.email });
	await signIn(page, stack, organiser);
	await openDirectory(page);
	await page.getByText('Bring in your members').waitFor();
	await captureScreen(page, 'directory-empty');
	await getButton(page, 'Add a member').click();
	await captureScreen(page, 'directory-new-member');
	await page.getByRole('button', { name: /^(Back|Close)$/ }).click();

	await getButton(page, 'Import members').click();
	await chooseMemberFile(page, 'members.pdf', Buffer.from('%PDF-1.7'));
	await page.getByText('This is a PDF').waitFor();
	await captureScreen(page, 'directory-import-refused');

	await chooseMemberFile(page, 'members-2027.csv', Buffer.from(MEMBER_FILE));
	await getButton(page, 'Import 16 members').waitFor();
	await captureScreen(page, 'directory-import-preview');
	await page.getByText('Row 19').scrollIntoViewIfNeeded();
	await captureScreen(page, 'directory-import-skipped-rows');

	await getButton(page, 'Import 16 members').click();
	await page.getByText('Import finished').waitFor();
	await captureScreen(page, 'directory-import-result');

	await getButton(page, 'Done').click();
	await getButton(page, /Daan de Wit/).waitFor();
	await captureScreen(page, 'directory-list');

	await getButton(page, 'Export').click();
	await captureScreen(page, 'directory-export');
	await getButton(page, 'Back').click();

	await getButton(page, /Daan de Wit/).click();
	await page.getByText('Other details').waitFor();
	await captureScreen(page, 'directory-member');
	await getButton(page, 'Back').click();

	await openAddVoters(page, 'Annual Election 2027');
	await getButton(page, 'Add 15 voters').waitFor();
	await captureScreen(page, 'add-voters-all');

	await page.getByRole('tab', { name: 'Choose' }).click();
	await page.getByRole('checkbox', { name: /Daan de Wit/ }).click();
	await captureScreen(page, 'add-voters-chosen');

	await chooseFilterValue(page, 'Building', 'Block B');
	await getButton(page, 'Add 5 voters').waitFor();
	await captureScreen(page, 'add-voters-filter');

	await getButton(page, 'Add 5 voters').click();
	await captureScreen(page, 'add-voters-confirmation');
});
