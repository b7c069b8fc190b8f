import { queryDatabase } from '@tallyseal/dev/stack/database';
import { openAuditTab } from '../support/audit';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { captureScreen } from '../support/screenshot';

test('audit', async ({ page, stack }) => {
	const { organisationId } = await openAuditTab(page, stack);
	await captureScreen(page, 'audit/list');

	await getButton(page, 'Verify chain').click();
	await page.getByText('Chain intact').waitFor();
	await captureScreen(page, 'audit/intact');

	await queryDatabase(
		stack.databaseUrl,
		`UPDATE audit_entry SET action = 'election.edited' WHERE organisation_id = $1 AND seq = 3`,
		[organisationId],
	);
	await getButton(page, 'Verify chain').click();
	await page.getByText('Recomputed').waitFor();
	await captureScreen(page, 'audit/broken');

	await getButton(page, 'Export').click();
	await captureScreen(page, 'audit/export');
	await getButton(page, 'Close').last().click();

	await page.getByText('Recomputed').click();
	await captureScreen(page, 'audit/entry');
});
