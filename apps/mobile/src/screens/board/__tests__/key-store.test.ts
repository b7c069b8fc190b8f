import { createFakeServices } from '@tallyseal/dev/fakes';
import { startKeyGeneration } from '@tallyseal/protocol';
import { createRandomId, generateBoardKey } from '@tallyseal/protocol/testing';
import { KeyStore } from '../key/key-store';
import { getLockoutSeconds, LockoutError } from '../key/lockout';

const PASSPHRASE = 'otter lantern gravel plum';

async function createStoreWithShare() {
	const services = createFakeServices();
	const setSecret = jest.spyOn(services.keychain, 'setSecret');
	const { keyShares } = await generateBoardKey(createRandomId(), 2, [
		createRandomId(),
		createRandomId(),
	]);
	const keyShare = keyShares[0]!;
	const { electionId, accountId } = keyShare.state;
	const keyStore = new KeyStore(services, keyShare.state);
	const passphraseKey = await keyStore.deriveNewKey(PASSPHRASE);
	await keyStore.saveShare(1, passphraseKey, keyShare, { isConfirmed: true });
	const saveSetup = async (attempt: number) =>
		keyStore.saveSetup(
			passphraseKey,
			await startKeyGeneration({ electionId, accountId, attempt, threshold: 2, memberCount: 2 }),
		);
	return { services, setSecret, keyStore, keyShare, passphraseKey, saveSetup };
}

async function failToUnlock(keyStore: KeyStore, failureCount: number) {
	for (let index = 0; index < failureCount; index += 1) {
		await expect(keyStore.unlockKey(1, 'not the passphrase')).rejects.toMatchObject({
			code: 'wrong_passphrase',
		});
	}
}

afterEach(() => jest.restoreAllMocks());

test('the keychain holds neither the share nor the passphrase in the clear', async () => {
	const { setSecret, keyShare } = await createStoreWithShare();

	const written = JSON.stringify(setSecret.mock.calls);

	expect(written).toContain(keyShare.state.fingerprint);
	expect(written).not.toContain(keyShare.share);
	expect(written).not.toContain(PASSPHRASE);
});

test('a new attempt discards an unfinished setup and keeps a share', async () => {
	const { keyStore, keyShare, passphraseKey, saveSetup } = await createStoreWithShare();

	await saveSetup(2);
	await saveSetup(3);

	expect(Object.keys((await keyStore.readKeys()).keysByAttempt)).toEqual(['1', '3']);
	expect(await keyStore.readShare(1, passphraseKey)).toEqual(keyShare);
});

test('a setup of the same attempt cannot replace a share', async () => {
	const { saveSetup } = await createStoreWithShare();

	await expect(saveSetup(1)).rejects.toThrow('already has a share');
});

test('concurrent updates all take effect', async () => {
	const { keyStore } = await createStoreWithShare();

	await Promise.all([
		keyStore.updateShare(1, ({ state }) => ({ state: { ...state, isCancelled: true } })),
		keyStore.updateShare(1, () => ({ isConfirmed: false })),
	]);

	expect((await keyStore.readKeys()).keysByAttempt[1]).toMatchObject({
		isConfirmed: false,
		state: { isCancelled: true },
	});
});

test('after five failures even the right passphrase is refused for 30 seconds', async () => {
	const { keyStore, passphraseKey } = await createStoreWithShare();
	const getNow = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
	await failToUnlock(keyStore, 5);

	getNow.mockReturnValue(1_029_999);
	await expect(keyStore.unlockKey(1, PASSPHRASE)).rejects.toBeInstanceOf(LockoutError);
	getNow.mockReturnValue(1_030_000);
	expect(await keyStore.unlockKey(1, PASSPHRASE)).toEqual(passphraseKey);
});

test('the right passphrase resets the failure count', async () => {
	const { keyStore } = await createStoreWithShare();
	await failToUnlock(keyStore, 4);

	await keyStore.unlockKey(1, PASSPHRASE);

	await failToUnlock(keyStore, 5);
});

test.each([
	{ failureCount: 4, elapsedMs: 0, expected: 0 },
	{ failureCount: 5, elapsedMs: 0, expected: 30 },
	{ failureCount: 5, elapsedMs: 29_001, expected: 1 },
	{ failureCount: 10, elapsedMs: 10_000, expected: 20 },
	{ failureCount: 5, elapsedMs: -86_400_000, expected: 0 },
])(
	'$failureCount failures, $elapsedMs ms ago, lock for $expected s',
	({ failureCount, elapsedMs, expected }) => {
		expect(getLockoutSeconds({ failureCount, failedAt: 0 }, elapsedMs)).toBe(expected);
	},
);
