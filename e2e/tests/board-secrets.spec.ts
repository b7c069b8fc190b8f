import { scryptAsync } from '@noble/hashes/scrypt.js';
import type { Page } from '@playwright/test';
import { configureBoard, createBoardDraft } from '@tallyseal/dev/scenarios/board';
import { waitForResults } from '@tallyseal/dev/scenarios/closing';
import { publishDraft } from '@tallyseal/dev/scenarios/elections';
import { formatCode, type SetupSecrets, unsealSecrets } from '@tallyseal/protocol';
import { readFile } from 'node:fs/promises';
import type { StoredKeys } from '../../apps/mobile/src/screens/board/key/key-store';
import { signIn } from '../support/accounts';
import {
	castChairVotes,
	choosePassphrase,
	closeVoting,
	confirmFingerprint,
	enterPassphrase,
	finishMove,
	moveKey,
	openBoardElection,
	PASSPHRASE,
} from '../support/board';
import { dumpDatabase } from '../support/database';
import { expect, test } from '../support/fixtures';
import { getButton, getFirstText } from '../support/locators';

function recordRequests(phone: Page, requests: string[]) {
	phone.on('request', (request) =>
		requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
	);
	phone.on('websocket', (socket) => {
		requests.push(socket.url());
		socket.on('framesent', ({ payload }) => requests.push(String(payload)));
	});
}

async function readPhoneSecret<Secret>(phone: Page) {
	const entry = await phone.evaluate(() =>
		localStorage.getItem(Object.keys(localStorage).find((key) => key.includes('board-keys')) ?? ''),
	);
	const { sealed } = (JSON.parse(entry!) as StoredKeys).keysByAttempt[1]!;
	return (await unsealSecrets<Secret>(sealed, PASSPHRASE, scryptAsync)).secrets;
}

function listEncodings(secret: string) {
	const isHex = /^[0-9a-f]{64}$/.test(secret);
	const bytes = Buffer.from(secret, isHex ? 'hex' : 'utf8');
	return [
		secret,
		encodeURIComponent(secret),
		bytes.toString('hex'),
		bytes.toString('base64').replace(/=/g, ''),
		bytes.toString('base64url'),
		...(isHex ? [BigInt(`0x${secret}`).toString()] : []),
	];
}

test('no share, passphrase or transfer code reaches a request, the database or the log', async ({
	stack,
	openDevice,
}) => {
	test.slow();
	const { organiser, members, electionId } = await createBoardDraft(stack);
	await configureBoard(organiser.client, electionId, members);
	const [helen, idris, sanne, newPhone] = [
		await openDevice(),
		await openDevice(),
		await openDevice(),
		await openDevice(),
	];
	const requests: string[] = [];
	for (const [phone, member] of [
		[helen, members[0]],
		[idris, members[1]],
		[sanne, members[2]],
		[newPhone, members[0]],
	] as const) {
		recordRequests(phone, requests);
		await signIn(phone, stack, member);
		await openBoardElection(phone, electionId);
	}

	await choosePassphrase(helen, 'Create my share');
	await expect(getFirstText(helen, 'You have done your part for now')).toBeVisible();
	const setup = await readPhoneSecret<SetupSecrets>(helen);
	await choosePassphrase(idris, 'Create my share');
	await choosePassphrase(sanne, 'Create my share');
	const shares = [];
	for (const phone of [helen, idris, sanne]) {
		await confirmFingerprint(phone);
		shares.push(await readPhoneSecret<string>(phone));
	}
	await publishDraft(organiser.client, electionId);
	await castChairVotes(stack, { organiser, electionId });
	await getButton(sanne, 'Check my key').click();
	await enterPassphrase(sanne, 'Check now');
	await expect(getFirstText(sanne, 'Your key works')).toBeVisible();
	const transferCode = await moveKey(helen, newPhone, 'relay');
	const { blob } = await members[0].client.getRelayedShare({ electionId });
	const databaseDuringMove = await dumpDatabase(stack.databaseUrl);
	await finishMove(helen);
	await closeVoting(stack, electionId, [newPhone, idris]);
	await enterPassphrase(newPhone, 'Submit my share');
	await enterPassphrase(idris, 'Submit my share');
	await waitForResults(stack, electionId);

	const sources = {
		requests: requests.join('\n'),
		database: databaseDuringMove + (await dumpDatabase(stack.databaseUrl)),
		log: await readFile(stack.logFile, 'utf8'),
	};
	// The search does find what the phones are meant to send.
	for (const publicValue of [blob, setup.boardPackage.proofOfKnowledge]) {
		expect([
			sources.requests.includes(publicValue),
			sources.database.includes(publicValue),
		]).toEqual([true, true]);
	}
	const secrets = [
		...shares,
		...setup.coefficients,
		setup.transportSecretKey,
		PASSPHRASE,
		transferCode,
		formatCode(transferCode),
	];
	const leaks = Object.entries(sources).flatMap(([source, text]) => {
		const lowerCaseText = text.toLowerCase();
		return secrets
			.flatMap(listEncodings)
			.filter((encoding) => lowerCaseText.includes(encoding.toLowerCase()))
			.map((encoding) => `${source}: ${encoding}`);
	});
	expect(leaks).toEqual([]);
});
