import type { Page } from '@playwright/test';
import { createBoardDraft, submitShare } from '@tallyseal/dev/scenarios/board';
import { waitForResults } from '@tallyseal/dev/scenarios/closing';
import { publishDraft } from '@tallyseal/dev/scenarios/elections';
import { waitForLink } from '@tallyseal/dev/scenarios/inbox';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import { type Tally, TOTALS_SCAN_THRESHOLD } from '@tallyseal/protocol';
import type { Backend } from '@tallyseal/dev/scenarios/backend';
import { expectAccessible } from '../support/accessibility';
import { signIn } from '../support/accounts';
import {
	castChairVotes,
	choosePassphrase,
	closeVoting,
	confirmFingerprint,
	createBoardElection,
	enterPassphrase,
	finishMove,
	insertBallots,
	moveKey,
	openBoardElection,
	scanQrCode,
	signInWithShare,
} from '../support/board';
import { expect, openInApp, test } from '../support/fixtures';
import { getButton, getFirstText } from '../support/locators';
import { DESKTOP_VIEWPORT, expectFullyVerified } from '../support/results';

const BALLOT_CHECK_TIMEOUT_MS = 360_000;

async function waitForVotes(backend: Backend, electionId: string) {
	const { result } = await waitForResults(backend, electionId);
	const [office] = (JSON.parse(result!.tallyJson) as Tally).offices;
	return office!.totals.map(({ votes }) => votes).sort((left, right) => right - left);
}

async function submitShareInApp(phone: Page, passphrase?: string) {
	await enterPassphrase(phone, 'Submit my share', passphrase);
	await expect(getButton(phone, 'Submit my share')).toBeHidden();
}

test('acceptance check 6: with a 2-of-3 board, one share shows "1 of 2" and the second opens the results', async ({
	page,
	stack,
	openDevice,
}) => {
	test.slow();
	const { organiser, members, electionId } = await createBoardDraft(stack);
	await signIn(page, stack, organiser);
	await getButton(page, /Annual Election/).click();
	await page.getByRole('switch', { name: /Protect with a board/ }).click();
	for (const { name } of members) {
		await page.getByRole('checkbox', { name }).click();
	}
	await getButton(page, 'Start the key setup').click();
	await getButton(page, 'I understand').click();

	const phones = [await openDevice(), await openDevice(), await openDevice()] as const;
	for (const [index, phone] of phones.entries()) {
		const member = members[index]!;
		await signIn(phone, stack, member);
		await openInApp(phone, await waitForLink(stack, member.email, '/l/board/'));
		await choosePassphrase(phone, 'Create my share');
	}
	const [helen, idris] = phones;
	await scanQrCode(helen, idris.getByLabel('QR code of the board fingerprint'));
	await expect(getFirstText(helen, 'That phone shows the same fingerprint.')).toBeVisible();
	await expect(publishDraft(organiser.client, electionId)).rejects.toMatchObject({
		code: 'board_key_not_ready',
	});
	for (const phone of phones) {
		await confirmFingerprint(phone);
	}
	await expect(getFirstText(page, 'The key is ready')).toBeVisible();
	await publishDraft(organiser.client, electionId);
	await castChairVotes(stack, { organiser, electionId });
	await closeVoting(stack, electionId, [helen, idris]);

	await expect(getFirstText(helen, '3 ballots added up')).toBeVisible();
	await submitShareInApp(helen);

	await page.goto('/');
	await getButton(page, /Annual Election/).click();
	for (const device of [page, ...phones]) {
		await expect(getFirstText(device, '1 of 2 shares submitted')).toBeVisible();
		await expect(getButton(device, 'See the results')).toBeHidden();
	}
	expect((await organiser.client.getResults({ electionId })).tallyJson).toBeNull();

	await submitShareInApp(idris);

	await expect(getFirstText(page, 'The results are open')).toBeVisible();
	await getButton(helen, 'See the results').click();
	await expectFullyVerified(helen);
	expect(await waitForVotes(stack, electionId)).toEqual([2, 1]);
});

test('a share that moves by QR while voting is open decrypts on the new phone', async ({
	page: oldPhone,
	stack,
	openDevice,
}) => {
	const election = await createBoardElection(stack);
	const { electionId, holders } = election;
	const newPassphrase = 'Żółć kettle harbour nine';
	await castChairVotes(stack, election);
	await signInWithShare(oldPhone, stack, holders[0]);
	const newPhone = await openDevice();
	await signIn(newPhone, stack, holders[0]);
	await openBoardElection(newPhone, electionId);

	await moveKey(oldPhone, newPhone, 'qr', newPassphrase);
	await finishMove(oldPhone);
	await closeVoting(stack, electionId, [newPhone]);
	await submitShareInApp(newPhone, newPassphrase);
	await submitShare(holders[1]);

	expect(await waitForVotes(stack, electionId)).toEqual([2, 1]);
});

test('a 2-of-3 board that loses a phone still opens the result', async ({
	page: replacementPhone,
	stack,
	openDevice,
}) => {
	const election = await createBoardElection(stack);
	const { electionId } = election;
	const [holderWithoutPhone, ...others] = election.holders;
	await castChairVotes(stack, election);
	const phones = [await openDevice(), await openDevice()];
	await closeVoting(stack, electionId, phones);

	await signIn(replacementPhone, stack, holderWithoutPhone);
	await openBoardElection(replacementPhone, electionId);
	await expect(getFirstText(replacementPhone, 'Your key is not on this phone')).toBeVisible();
	for (const [index, phone] of phones.entries()) {
		await signInWithShare(phone, stack, others[index]!);
		await submitShareInApp(phone);
	}

	expect(await waitForVotes(stack, electionId)).toEqual([2, 1]);
});

test('the ceremony screen meets WCAG AA', async ({ page, stack }) => {
	const { electionId, holders } = await createBoardElection(stack);
	await closeVoting(stack, electionId, [page]);

	await signInWithShare(page, stack, holders[0]);

	await expect(getFirstText(page, '0 ballots added up')).toBeVisible();
	await expectAccessible(page);
});

test("above 2,000 ballots, the web page's totals hash replaces the phone's proof check", async ({
	page: phone,
	stack,
	openDevice,
}) => {
	// It encrypts, verifies and adds up 2,001 real ballots, which takes minutes on a busy machine.
	test.setTimeout(3 * BALLOT_CHECK_TIMEOUT_MS);
	const ballotCount = TOTALS_SCAN_THRESHOLD + 1;
	const election = await createBoardElection(stack);
	const { electionId, holders } = election;
	await insertBallots(stack, election, ballotCount);
	await closeVoting(stack, electionId, [phone]);
	// Keeps 2,001 result notices out of the queue that other tests share.
	await queryDatabase(stack.databaseUrl, 'DELETE FROM registrant WHERE election_id = $1', [
		electionId,
	]);
	// The phone gets no proof, so only the scanned hash can take it to the passphrase.
	await phone.route('**/record/proofs/*', (route) => route.abort());
	await signInWithShare(phone, stack, holders[0]);

	const computer = await openDevice({ viewport: DESKTOP_VIEWPORT });
	await computer.goto(await getFirstText(phone, `/e/${electionId}`).innerText());
	const qrCode = computer.getByLabel('Hash of the encrypted totals');
	await qrCode.waitFor({ timeout: BALLOT_CHECK_TIMEOUT_MS });
	await expect(getButton(phone, 'Submit my share')).toBeDisabled();
	await scanQrCode(phone, qrCode);

	await expect(getFirstText(phone, '2,001 ballots added up')).toBeVisible({
		timeout: BALLOT_CHECK_TIMEOUT_MS,
	});
	await submitShareInApp(phone);
	await submitShare(holders[1]);
	expect(await waitForVotes(stack, electionId)).toEqual([ballotCount, 0]);
});
