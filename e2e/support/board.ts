import type { Locator, Page } from '@playwright/test';
import type { TestTeamMember } from '@tallyseal/dev/scenarios/accounts';
import {
	createBoardDraft,
	setUpBoard,
	type ShareHolder,
	type ThreeTuple,
} from '@tallyseal/dev/scenarios/board';
import { closeVotingNow, waitForRecord } from '@tallyseal/dev/scenarios/closing';
import { type DraftOptions, publishDraft } from '@tallyseal/dev/scenarios/elections';
import { createVoters } from '@tallyseal/dev/scenarios/registration';
import { castVotes } from '@tallyseal/dev/scenarios/voting';
import { buildKeychainEntries } from '@tallyseal/dev/seed/board-shares';
import { queryDatabase } from '@tallyseal/dev/stack/database';
import type { StackAddresses } from '@tallyseal/dev/stack/test-stack';
import { openConfiguration } from '@tallyseal/protocol';
import { buildTestBallots } from '@tallyseal/protocol/testing';
import { signIn } from './accounts';
import { expect, openInApp } from './fixtures';
import { getButton, getField, getFirstText } from './locators';

export const PASSPHRASE = 'otter lantern gravel plum';

/** Past the default close time of a draft, which is in a day. */
const AFTER_CLOSE_OFFSET_MS = 25 * 3_600_000;

export interface BoardElection {
	organiser: TestTeamMember;
	electionId: string;
	holders: ThreeTuple<ShareHolder<TestTeamMember>>;
}

export function openBoardElection(page: Page, electionId: string): Promise<void> {
	return openInApp(page, `/l/board/${electionId}`);
}

/** An open election under a 2-of-3 board that was set up through the API. */
export async function createBoardElection(
	stack: StackAddresses,
	options?: DraftOptions,
): Promise<BoardElection> {
	const { organiser, members, electionId } = await createBoardDraft(stack, options);
	const holders = await setUpBoard(organiser.client, electionId, members);
	await publishDraft(organiser.client, electionId);
	return { organiser, electionId, holders: holders as BoardElection['holders'] };
}

/** Signs `holder` in on a phone that holds their share under `PASSPHRASE`, and opens the election. */
export async function signInWithShare(
	page: Page,
	stack: StackAddresses,
	holder: ShareHolder<TestTeamMember>,
): Promise<void> {
	await signIn(page, stack, holder);
	await page.evaluate(
		(entries) => {
			for (const [name, value] of Object.entries(entries)) {
				localStorage.setItem(`keychain:${name}`, value);
			}
		},
		await buildKeychainEntries(holder, PASSPHRASE),
	);
	await openBoardElection(page, holder.keyShare.state.electionId);
}

export async function choosePassphrase(
	page: Page,
	buttonName: string,
	passphrase = PASSPHRASE,
): Promise<void> {
	await getField(page, 'Choose a passphrase').fill(passphrase);
	await getField(page, 'Type it again').fill(passphrase);
	await getButton(page, buttonName).click();
}

export async function enterPassphrase(
	page: Page,
	buttonName: string,
	passphrase = PASSPHRASE,
): Promise<void> {
	await getField(page, 'Your passphrase').fill(passphrase);
	await getButton(page, buttonName).click();
}

export async function confirmFingerprint(page: Page): Promise<void> {
	await getButton(page, 'They are all the same').click();
	await getButton(page, 'Yes, confirm the key').click();
	await expect(getButton(page, 'Check my key')).toBeVisible();
}

/** Points the camera of `page` at a QR code on another page. */
export async function scanQrCode(page: Page, qrCode: Locator): Promise<void> {
	const buffer = await qrCode.screenshot();
	await getButton(page, 'Scan with the camera').click();
	await page
		.getByLabel('QR code image')
		.setInputFiles({ name: 'qr.png', mimeType: 'image/png', buffer });
}

/** Moves a share between two phones that show the election, and returns the transfer code. */
export async function moveKey(
	oldPhone: Page,
	newPhone: Page,
	channel: 'qr' | 'relay',
	newPassphrase = PASSPHRASE,
): Promise<string> {
	await getButton(oldPhone, /^Move key/).click();
	await enterPassphrase(oldPhone, 'Show the codes');
	const transferCode = (await oldPhone.getByTestId('transfer-code').innerText()).replace(/\s/g, '');
	await getButton(newPhone, 'Move my key to this phone').click();
	if (channel === 'qr') {
		await scanQrCode(newPhone, oldPhone.getByLabel('QR code of your encrypted share'));
	} else {
		await getButton(oldPhone, 'Can’t scan it?').click();
		await getButton(oldPhone, 'Send it').click();
		await expect(getFirstText(oldPhone, /^Sent\./)).toBeVisible();
		await getButton(newPhone, 'Fetch it from the server').click();
	}
	await getField(newPhone, 'Transfer code').fill(transferCode);
	await getButton(newPhone, 'Continue').click();
	await choosePassphrase(newPhone, 'Save my share', newPassphrase);
	await expect(getFirstText(newPhone, 'Share verified')).toBeVisible();
	await getButton(newPhone, 'Done').click();
	return transferCode;
}

export async function finishMove(oldPhone: Page): Promise<void> {
	await getButton(oldPhone, 'Finish the move').click();
	await getButton(oldPhone, 'Yes, delete it here').click();
	await expect(getFirstText(oldPhone, 'Your key is not on this phone')).toBeVisible();
}

/** Registers one voter per name in `choices`, and casts their vote for Chair. */
export async function castChairVotes(
	stack: StackAddresses,
	{ organiser, electionId }: Omit<BoardElection, 'holders'>,
	choices = ['Ann Lee', 'Ann Lee', 'Bob Ray'],
): Promise<void> {
	const voters = await createVoters(stack, organiser.client, electionId, choices.length);
	for (const [index, { code }] of voters.entries()) {
		await castVotes(stack, code, { Chair: choices.slice(index, index + 1) });
	}
}

/** Stores real ballots for Ann Lee and a roll of the same size, without mailing a code for each. */
export async function insertBallots(
	stack: StackAddresses,
	{ organiser, electionId, holders }: BoardElection,
	ballotCount: number,
): Promise<void> {
	const { publication } = await holders[0].client.getBoardMembership({ electionId });
	if (publication === null) {
		throw new Error(`Election ${electionId} is not published`);
	}
	const sealed = openConfiguration(publication.configurationJson, publication.configSeal);
	const ballots = await buildTestBallots(
		sealed,
		Array.from({ length: ballotCount }, () => [['Ann Lee']]),
	);
	await queryDatabase(
		stack.databaseUrl,
		`INSERT INTO registrant (organisation_id, election_id, position, roll_index, email, name, locale, status, credential_hash)
		SELECT $1, $2, index, index, 'voter' || index || '@example.org', 'Voter', 'en', 'approved', md5(random()::text) || md5(random()::text)
		FROM generate_series(0, $3::integer - 1) AS index`,
		[organiser.organisationId, electionId, ballotCount],
	);
	await queryDatabase(
		stack.databaseUrl,
		`INSERT INTO ballot (id, election_id, receipt_hash, encrypted_choices, proofs, cast_at)
		SELECT gen_random_uuid(), $1, item->>'receiptHash', item->'ballot'->>'offices', decode(item->'ballot'->>'proofs', 'hex'), date_trunc('hour', now())
		FROM json_array_elements($2::json) AS item`,
		[electionId, JSON.stringify(ballots)],
	);
}

/** Closes voting on the server, and moves the clocks of `phones` past the sealed close time. */
export async function closeVoting(
	stack: StackAddresses,
	electionId: string,
	phones: Page[],
): Promise<void> {
	for (const phone of phones) {
		await phone.clock.setSystemTime(Date.now() + AFTER_CLOSE_OFFSET_MS);
	}
	await closeVotingNow(stack.databaseUrl, electionId);
	await waitForRecord(stack, electionId);
}
