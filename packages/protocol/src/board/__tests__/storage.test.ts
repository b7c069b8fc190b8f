import { scryptSync } from 'node:crypto';

import fc from 'fast-check';

import {
	BoardError,
	buildQrText,
	createPassphraseKey,
	createShareTransfer,
	type DeriveKey,
	formatCode,
	type KeyShare,
	openShareTransfer,
	parseQrText,
	sealSecrets,
	unsealSecrets,
} from '../..';
import { createRandomId } from '../../testing';

const keyShare: KeyShare = {
	share: '5e'.repeat(32),
	state: {
		electionId: createRandomId(),
		accountId: createRandomId(),
		fingerprint: 'f1'.repeat(20),
		configSeal: 'c0'.repeat(32),
		closesAt: '2026-03-10T18:00:00Z',
		isCancelled: false,
		encryptedTotalsHash: '70'.repeat(32),
	},
};

const deriveKey: DeriveKey = async (password, salt, { dkLen, ...options }) =>
	Uint8Array.from(scryptSync(password, salt, dkLen, { ...options, maxmem: 2 ** 27 }));

describe('secrets under a passphrase', () => {
	async function sealShare(passphrase: string) {
		return JSON.parse(
			JSON.stringify(sealSecrets(await createPassphraseKey(passphrase, deriveKey), keyShare)),
		);
	}

	test('open with the passphrase, composed or decomposed', async () => {
		const { secrets } = await unsealSecrets(
			await sealShare('Zo\u00eb rides a bike'),
			'Zoe\u0308 rides a bike',
			deriveKey,
		);

		expect(secrets).toEqual(keyShare);
	});

	test('do not open with another passphrase', async () => {
		const sealed = await sealShare('correct horse battery');

		await expect(unsealSecrets(sealed, 'Correct horse battery', deriveKey)).rejects.toMatchObject({
			code: 'wrong_passphrase',
		});
	});

	test('need a passphrase of 12 characters', async () => {
		await expect(sealShare('🐴'.repeat(11))).rejects.toThrow('at least 12');
	});
});

describe('a share transfer', () => {
	test('carries the share and all that the device remembers, through a QR code and a typed code', () => {
		const { transferCode, blob } = createShareTransfer(keyShare);

		const received = {
			blob: parseQrText('share', buildQrText('share', blob))!,
			transferCode: formatCode(transferCode).toLowerCase(),
		};

		expect(openShareTransfer(received)).toEqual(keyShare);
	});

	test.each([
		{ configSeal: null, closesAt: null, encryptedTotalsHash: null },
		{ isCancelled: true },
		{ closesAt: '9999-12-31T23:59:59Z' },
	])('carries a state with %j', (changes) => {
		const expected = { ...keyShare, state: { ...keyShare.state, ...changes } };

		expect(openShareTransfer(createShareTransfer(expected))).toEqual(expected);
	});

	test('fits the 321 bytes of a version 11 QR code at level L', () => {
		const { blob } = createShareTransfer(keyShare);

		expect(buildQrText('share', blob).length).toBeLessThanOrEqual(321);
	});

	test('shows neither the share nor the code in its blob', () => {
		const { transferCode, blob } = createShareTransfer(keyShare);

		const bytes = Buffer.from(blob, 'base64url');
		expect(bytes.toString('latin1') + bytes.toString('hex') + blob).not.toMatch(
			new RegExp(`${keyShare.share}|${transferCode}`),
		);
	});

	test('does not open with the code of another transfer', () => {
		const transfer = { ...createShareTransfer(keyShare), blob: createShareTransfer(keyShare).blob };

		expect(() => openShareTransfer(transfer)).toThrow('wrong_transfer_code');
	});

	test('refuses a blob that holds something else', () => {
		const transfer = createShareTransfer({ ...keyShare, share: '5e' });

		expect(() => openShareTransfer(transfer)).toThrow('invalid_transfer_blob');
	});

	test('refuses any truncated or arbitrary blob with a BoardError', () => {
		const { transferCode, blob } = createShareTransfer(keyShare);
		const blobs = fc.oneof(
			fc.string({ unit: 'binary' }),
			fc.nat(blob.length - 1).map((length) => blob.slice(0, length)),
		);

		fc.assert(
			fc.property(blobs, (text) => {
				expect(() => openShareTransfer({ transferCode, blob: text })).toThrow(BoardError);
			}),
			{ seed: 1 },
		);
	});
});
