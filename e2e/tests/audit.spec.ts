import { queryDatabase } from '@tallyseal/dev/stack/database';
import { readFile } from 'node:fs/promises';
import { openAuditTab } from '../support/audit';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('acceptance check 11: Verify chain reports the sequence number of an edited entry', async ({
	page,
	stack,
}) => {
	const { organisationId } = await openAuditTab(page, stack);
	await queryDatabase(
		stack.databaseUrl,
		`UPDATE audit_entry SET payload = replace(payload, 'board', 'observer') WHERE organisation_id = $1 AND seq = 4`,
		[organisationId],
	);

	await getButton(page, 'Verify chain').click();

	await expect(page.getByText('Chain broken at entry 4')).toBeVisible();
});

test('a cut-off tail is reported by a phone that verified it before a restart', async ({
	page,
	stack,
}) => {
	const { organisationId } = await openAuditTab(page, stack);
	await getButton(page, 'Verify chain').click();
	await expect(page.getByText('Chain intact')).toBeVisible();
	await queryDatabase(
		stack.databaseUrl,
		'DELETE FROM audit_entry WHERE organisation_id = $1 AND seq > 4',
		[organisationId],
	);

	await page.reload();
	await page.getByRole('tab', { name: 'Audit' }).click();
	await getButton(page, 'Verify chain').click();

	await expect(page.getByText('Chain broken at entry 5')).toBeVisible();
});

test('the chain is saved as a CSV file', async ({ page, stack }) => {
	await openAuditTab(page, stack);
	await getButton(page, 'Export').click();

	const [download] = await Promise.all([
		page.waitForEvent('download'),
		getButton(page, 'Save').click(),
	]);

	expect(await readFile(await download.path(), 'utf8')).toContain('"election.published"');
});
