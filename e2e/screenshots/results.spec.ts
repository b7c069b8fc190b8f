import { createOrganiser } from '@tallyseal/dev/scenarios/accounts';
import { buildMotion } from '@tallyseal/dev/scenarios/elections';
import { runElection } from '@tallyseal/dev/scenarios/results';
import { buildIllustratedOffice, MEMBERS } from '@tallyseal/dev/seed/people';
import { getButton, getField } from '../support/accounts';
import { getRow, getText } from '../support/elections';
import { openInApp, test } from '../support/fixtures';
import { alterStoredTally, getHeading, openResults, serveRecord } from '../support/results';
import { buildCancelledRecord, buildMeetingRecord } from '../support/sample-records';
import { captureScreen } from '../support/screenshot';

const TITLE = 'Annual Election 2027';
const REPAIRS_VOTES = [
	['Noor Haddad', 'Callum Reid'],
	['Noor Haddad', 'Callum Reid'],
	['Noor Haddad', 'Callum Reid'],
	['Noor Haddad', 'Ewa Sobczak'],
	['Noor Haddad', 'Somebody Else'],
	['Ewa Sobczak', 'Callum Reid'],
];

test('results, certificates and verification', async ({ page, stack }) => {
	test.slow();
	const organiser = await createOrganiser(stack, { organisationName: 'Alder Wharf' });
	const { client } = organiser;
	const { electionId, certificates } = await runElection(stack, {
		organiser,
		title: TITLE,
		timeZone: 'Europe/London',
		allowWriteIns: true,
		offices: [
			await buildIllustratedOffice(client, 'Repairs Committee', 2, [
				'Noor Haddad',
				'Callum Reid',
				'Ewa Sobczak',
			]),
			await buildIllustratedOffice(client, 'Chair', 1, ['Miriam Adeyemi', 'Tom Halloran']),
			buildMotion('Rule change', 'That the annual meeting may also be held online.'),
		],
		voterNames: MEMBERS.slice(0, 8).map(({ name }) => name),
		votes: REPAIRS_VOTES.map((names, index) => ({
			'Repairs Committee': names,
			Chair: [index % 2 === 0 ? 'Miriam Adeyemi' : 'Tom Halloran'],
			'Rule change': [index === 0 ? 'no' : 'yes'],
		})),
	});

	await openResults(page, stack, organiser, TITLE);
	await captureScreen(page, 'results');
	await page.getByRole('tab', { name: 'Chair' }).click();
	await captureScreen(page, 'results-tie');
	await page.getByRole('tab', { name: 'Rule change' }).click();
	await captureScreen(page, 'results-motion');
	await getRow(page, 'Who voted').scrollIntoViewIfNeeded();
	await captureScreen(page, 'results-documents');
	await getRow(page, 'Who voted').click();
	await getText(page, 'Imogen Clarke').waitFor();
	await captureScreen(page, 'results-participants');
	await getButton(page, 'Back').click();
	await getRow(page, 'Certificates of Election').click();
	await getRow(page, 'View the certificate of Noor Haddad').waitFor();
	await captureScreen(page, 'certificates');
	await getRow(page, 'View the certificate of Noor Haddad').click();
	await page.locator('.pdf-view').waitFor();
	await captureScreen(page, 'certificate-pdf');
	await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
	await getButton(page, 'Settle the tie').click();
	await page.getByRole('radio', { name: /Tom Halloran/ }).click();
	await getButton(page, 'Record the outcome').click();
	await captureScreen(page, 'certificates-settle-tie');

	await page.route(/\/results$/, (route) => route.abort());
	await page.goto('/');
	await getRow(page, TITLE).click();
	await getButton(page, 'See the results').click();
	await getButton(page, 'Retry').waitFor();
	await captureScreen(page, 'results-error');

	const certificatePath = `/v/${certificates[0]!.verifyCode}`;
	await page.route(/record\/proofs/, () => undefined, { times: 1 });
	await openInApp(page, certificatePath);
	await getHeading(page, 'All 3 seals match').waitFor();
	await captureScreen(page, 'verification-checking');
	await openInApp(page, certificatePath);
	await getHeading(page, 'Fully verified').waitFor();
	await captureScreen(page, 'verification-verified');
	await getButton(page, 'Look up my receipt').click();
	await getField(page, 'Your receipt').fill('0'.repeat(64));
	await getButton(page, 'Look up').click();
	await captureScreen(page, 'verification-receipt');

	await page.setViewportSize({ width: 1024, height: 900 });
	await page.goto(`${stack.serverUrl}${certificatePath}`);
	await getHeading(page, 'Fully verified').waitFor();
	await captureScreen(page, 'web-certificate');

	await page.setViewportSize({ width: 390, height: 844 });
	await alterStoredTally(stack, electionId, 2, 6);
	await openInApp(page, certificatePath);
	await getHeading(page, 'Mismatch').waitFor();
	await captureScreen(page, 'verification-mismatch');
});

test('scanning, and records without a result, on a narrow phone', async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 640 });
	await page.goto('/');
	await getButton(page, /^Scan certificate/).click();
	await captureScreen(page, 'scan-certificate');
	await getButton(page, 'Scan with the camera').click();
	await page.getByLabel('QR code text').fill('https://example.org/menu');
	await page.getByLabel('QR code text').press('Enter');
	await captureScreen(page, 'scan-certificate-foreign');

	await openInApp(page, '/v/ZZZZZZZZZZ');
	await getHeading(page, 'No certificate has this code').waitFor();
	await captureScreen(page, 'verification-unknown-code');

	await openInApp(page, await serveRecord(page, await buildCancelledRecord()));
	await getHeading(page, 'This election was cancelled').waitFor();
	await captureScreen(page, 'verification-cancelled');

	await openInApp(page, await serveRecord(page, await buildMeetingRecord('closed')));
	await getText(page, 'every ballot is valid').waitFor();
	await captureScreen(page, 'verification-closed');

	const meetingPath = await serveRecord(page, await buildMeetingRecord());
	await page.route(/record\/ballots/, () => undefined, { times: 1 });
	await openInApp(page, meetingPath);
	await getText(page, 'Adding up the ballots').waitFor();
	await captureScreen(page, 'verification-recounting');
	await openInApp(page, meetingPath);
	await getText(page, 'Board fingerprint').scrollIntoViewIfNeeded();
	await captureScreen(page, 'verification-details');
	await getRow(page, 'Recounted totals').click();
	await page.getByRole('tab', { name: 'Repairs Committee' }).click();
	await captureScreen(page, 'verification-totals');
});
