import {
	createBoardDraft,
	confirmKey,
	submitPackage,
	submitShare,
	submitSubShares,
	configureBoard,
} from '@tallyseal/dev/scenarios/board';
import { publishDraft } from '@tallyseal/dev/scenarios/elections';
import type { Locator, Page } from '@playwright/test';
import { TOTALS_SCAN_THRESHOLD, TRANSFER_CODE_LENGTH } from '@tallyseal/protocol';
import { signIn } from '../support/accounts';
import {
	castChairVotes,
	choosePassphrase,
	closeVoting,
	confirmFingerprint,
	createBoardElection,
	enterPassphrase,
	insertBallots,
	openBoardElection,
	scanQrCode,
	signInWithShare,
} from '../support/board';
import { captureConfirmation } from '../support/dialogs';
import { test } from '../support/fixtures';
import { getButton, getField, getFirstText, getRow } from '../support/locators';
import { captureScreen, type Translate } from '../support/screenshot';
import { CAPTURE_LANGUAGES } from '../support/screenshot-variants';

// A share's QR code is too dense to decode from one pixel per point.
test.use({ deviceScaleFactor: 2 });

const TITLE = 'Annual Election 2027';

type GetLocator = (t: Translate) => Locator;

function captureScrolled(page: Page, name: string, getTarget: GetLocator): Promise<void> {
	return captureScreen(page, name, { open: (t) => getTarget(t).scrollIntoViewIfNeeded() });
}

test('choosing a board', async ({ page, stack }) => {
	const { organiser, members, electionId } = await createBoardDraft(stack, { title: TITLE });
	await signIn(page, stack, organiser);
	await getButton(page, new RegExp(TITLE)).click();
	await captureScrolled(page, 'board-editor-off', (t) =>
		getFirstText(page, t('board:section.serverHoldsKey')),
	);
	await page.getByRole('switch', { name: /Protect with a board/ }).click();
	await page.getByRole('checkbox', { name: 'Helen Marsh' }).click();
	await page.getByRole('checkbox', { name: 'Idris Bello' }).click();
	await captureScreen(page, 'board-settings-members');
	await captureScreen(page, 'board-settings-everyone-needed', {
		async open(t) {
			await getField(page, t('board:settings.addressLabel')).fill('rosa');
			await getButton(page, t('board:settings.addAddress')).click();
			await getFirstText(page, t('board:settings.everyoneNeeded')).scrollIntoViewIfNeeded();
		},
	});
	await getField(page, 'Someone else’s email address').fill(
		'rosa.ferreira-albuquerque@alder-wharf.example.org',
	);
	await getButton(page, 'Add to the board').click();
	await captureConfirmation(page, 'board-settings-warning', (t) =>
		getButton(page, t('board:settings.create')),
	);
	await getButton(page, 'Start the key setup').click();
	await getButton(page, 'I understand').click();
	await getFirstText(page, '2 of 3 needed').waitFor();
	await submitPackage(members[0], electionId);
	await getButton(page, /waiting for 2 members/).scrollIntoViewIfNeeded();
	await captureScreen(page, 'board-editor-on');
	await getButton(page, /waiting for 2 members/).click();
	await getFirstText(page, 'Until you publish').waitFor();
	await captureScreen(page, 'board-progress-setup');
	await captureScrolled(page, 'board-progress-actions', (t) =>
		getRow(page, t('board:progress.restart')),
	);
	await captureConfirmation(page, 'board-progress-restart', (t) =>
		getRow(page, t('board:progress.restart')),
	);
});

test('key setup', async ({ page, stack }) => {
	const { organiser, members, electionId } = await createBoardDraft(stack, { title: TITLE });
	const [helen, ...peers] = members;
	await signIn(page, stack, helen);
	await getFirstText(page, 'You are not on a board yet').waitFor();
	await captureScreen(page, 'board-home-empty');
	await openBoardElection(page, electionId);
	await getFirstText(page, 'You are not on this board').waitFor();
	await captureScreen(page, 'board-not-member');
	await getButton(page, 'Back').click();
	await configureBoard(organiser.client, electionId, members);
	await getFirstText(page, 'Set up your key').waitFor();
	await captureScreen(page, 'board-home');
	await getButton(page, new RegExp(TITLE)).click();
	await getField(page, 'Choose a passphrase').waitFor();
	await captureScreen(page, 'board-setup-passphrase');
	await captureScreen(page, 'board-setup-passphrase-errors', {
		async open(t) {
			await getField(page, t('board:passphrase.newLabel')).fill('otter');
			await getButton(page, t('board:setup.create')).click();
			await getFirstText(page, t('board:passphrase.differs')).scrollIntoViewIfNeeded();
		},
	});
	await choosePassphrase(page, 'Create my share');
	await getFirstText(page, /Stay here/).waitFor();
	await captureScreen(page, 'board-setup-waiting');

	await openBoardElection(page, electionId);
	const afterStepOne = await Promise.all(peers.map((peer) => submitPackage(peer, electionId)));
	const afterStepTwo = await Promise.all(
		peers.map((peer, index) => submitSubShares(peer, afterStepOne[index]!)),
	);
	await getField(page, 'Your passphrase').waitFor();
	await captureScreen(page, 'board-setup-unlock');
	await enterPassphrase(page, 'Continue');
	await page.getByTestId('board-fingerprint').waitFor();
	await captureScreen(page, 'board-setup-fingerprint');
	await captureConfirmation(page, 'board-setup-fingerprint-confirm', (t) =>
		getButton(page, t('board:fingerprint.confirm')),
	);
	await getButton(page, 'They are different').click();
	await captureScreen(page, 'board-setup-fingerprint-differs');
	await getButton(page, 'Compare again').click();
	await confirmFingerprint(page);
	await Promise.all(peers.map((peer, index) => confirmKey(peer, afterStepTwo[index]!)));
	await publishDraft(organiser.client, electionId);
	await getFirstText(page, /Voting closes/).waitFor();
	await captureScreen(page, 'board-key');
	await captureScreen(page, 'board-key-fingerprint', {
		open: (t) => getRow(page, t('board:fingerprint.show')).click(),
		close: (t) => getButton(page, t('common:actions.close')).last().click(),
	});

	await getButton(page, 'Check my key').click();
	await captureScreen(page, 'board-key-check');
	await enterPassphrase(page, 'Check now');
	await getFirstText(page, 'Your key works').waitFor();
	await captureScreen(page, 'board-key-checked');
	await getButton(page, 'Done').click();
	await getButton(page, 'Check my key').click();
	await captureScreen(page, 'board-key-wrong-passphrase', {
		async open(t) {
			await getField(page, t('board:passphrase.label')).fill('wrong passphrase');
			await getButton(page, t('board:check.submit')).click();
			await getFirstText(page, t('board:refusals.wrong_passphrase')).waitFor();
		},
	});
	// The capture made one attempt for each language.
	for (let failureCount = CAPTURE_LANGUAGES.length; failureCount < 5; failureCount += 1) {
		await enterPassphrase(page, 'Check now', `wrong passphrase ${failureCount}`);
		await getFirstText(page, 'That passphrase is wrong.').waitFor();
	}
	await getFirstText(page, /Try again in/).waitFor();
	// Reopening clears the English field error.
	await getButton(page, 'Close').click();
	await getButton(page, 'Check my key').click();
	await captureScreen(page, 'board-key-lockout');

	await organiser.client.cancelElection({
		electionId,
		cancellationRequest: { reason: 'The roll left out the members of Block C.' },
	});
	await openBoardElection(page, electionId);
	await getRow(page, 'Delete my key').waitFor();
	await captureScreen(page, 'board-key-cancelled');
	await captureConfirmation(page, 'board-key-delete', (t) =>
		getRow(page, t('board:finished.delete')),
	);
});

test('moving a key', async ({ page, stack, openDevice }) => {
	const { electionId, holders } = await createBoardElection(stack, { title: TITLE });
	await signInWithShare(page, stack, holders[1]);
	await getButton(page, /^Move key/).click();
	await captureScreen(page, 'board-move-unlock');
	await enterPassphrase(page, 'Show the codes');
	const transferCode = await page.getByTestId('transfer-code').innerText();
	await captureScreen(page, 'board-move');
	await captureScrolled(page, 'board-move-code', (t) =>
		getButton(page, t('board:move.alreadyVerified')),
	);
	await captureConfirmation(page, 'board-move-relay', (t) =>
		getButton(page, t('board:move.cannotScan')),
	);

	const newPhone = await openDevice();
	await signIn(newPhone, stack, holders[1]);
	await openBoardElection(newPhone, electionId);
	await getFirstText(newPhone, 'Your key is not on this phone').waitFor();
	await captureScreen(newPhone, 'board-key-missing');
	await getButton(newPhone, 'Move my key to this phone').click();
	await captureScreen(newPhone, 'board-receive');
	await scanQrCode(newPhone, page.getByLabel('QR code of your encrypted share'));
	await getField(newPhone, 'Transfer code').fill('0'.repeat(TRANSFER_CODE_LENGTH));
	await getButton(newPhone, 'Continue').click();
	await getFirstText(newPhone, /That code does not unlock/).waitFor();
	await captureScreen(newPhone, 'board-receive-wrong-code');
	await getField(newPhone, 'Transfer code').fill(transferCode.replace(/\s/g, ''));
	await getButton(newPhone, 'Continue').click();
	await getField(newPhone, 'Choose a passphrase').waitFor();
	await captureScreen(newPhone, 'board-receive-passphrase');
	await choosePassphrase(newPhone, 'Save my share');
	await getFirstText(newPhone, 'Share verified').waitFor();
	await captureScreen(newPhone, 'board-receive-verified');
	await getButton(page, 'Finish the move').waitFor();
	await captureScreen(page, 'board-move-received');
	await captureScreen(page, 'board-move-delete', {
		open: (t) => getButton(page, t('board:move.finish')).click(),
		close: (t) => getButton(page, t('board:move.keep')).click(),
	});

	const membership = await holders[1].client.getBoardMembership({ electionId });
	await page.route(`${stack.serverUrl}/board-memberships/${electionId}`, (route) =>
		route.fulfill({
			headers: { 'Access-Control-Allow-Origin': '*' },
			json: { ...membership, publication: null },
		}),
	);
	await openBoardElection(page, electionId);
	await getFirstText(page, 'Something does not add up').waitFor();
	await captureScreen(page, 'board-key-conflict');
});

test('the ceremony', async ({ page, stack, openDevice }) => {
	const election = await createBoardElection(stack, { title: TITLE });
	const { organiser, electionId, holders } = election;
	await castChairVotes(stack, election);
	const organiserPhone = await openDevice();
	await signIn(organiserPhone, stack, organiser);
	await getButton(organiserPhone, new RegExp(TITLE)).click();
	await getButton(organiserPhone, /The key is ready/).click();
	await getButton(organiserPhone, /key check from Helen/).waitFor();
	await captureScreen(organiserPhone, 'board-progress-ready');

	await closeVoting(stack, electionId, []);
	await submitShare(holders[0]);
	await signInWithShare(page, stack, holders[1]);
	await getFirstText(page, /voting has not closed yet/).waitFor();
	await captureScreen(page, 'board-ceremony-refused');
	await captureScreen(organiserPhone, 'board-progress-ceremony');
	await getButton(organiserPhone, 'Back').click();
	await captureScreen(organiserPhone, 'overview-closed');
	await closeVoting(stack, electionId, [page]);
	await getButton(page, 'Retry').click();
	await getField(page, 'Your passphrase').fill('sixteen letters.');
	await captureScreen(page, 'board-ceremony');
	await enterPassphrase(page, 'Submit my share');
	await getButton(page, 'See the results').waitFor();
	await captureScreen(page, 'board-ceremony-opened');
});

test('the ceremony of a large election', async ({ page, stack }) => {
	test.slow();
	const election = await createBoardElection(stack, { title: TITLE });
	await insertBallots(stack, election, TOTALS_SCAN_THRESHOLD + 1);
	await closeVoting(stack, election.electionId, [page]);
	// The request stays pending, so that the check cannot finish before it is paused.
	await page.route(/record\/proofs/, () => undefined);
	await signInWithShare(page, stack, election.holders[1]);
	await getFirstText(page, 'Checking every ballot').waitFor({ timeout: 120_000 });
	await getButton(page, 'Pause').click();
	await captureScreen(page, 'board-ceremony-paused');
	await captureScrolled(page, 'board-ceremony-scan', (t) =>
		getFirstText(page, t('board:totals.ownComputer')),
	);
	await getButton(page, 'Type the totals hash instead').click();
	await captureScreen(page, 'board-ceremony-invalid-hash', {
		open: (t) => getButton(page, t('board:totals.useHash')).click(),
	});
});
