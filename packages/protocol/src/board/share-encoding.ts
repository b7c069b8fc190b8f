/** A share and its state in a fixed binary layout, which keeps a transfer's QR code sparse. */
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { SCALAR_HEX_LENGTH } from '../crypto/group';
import { HexReader } from '../crypto/hex-reader';
import type { KeyShare } from './share-state';
import { FINGERPRINT_HEX_LENGTH } from './transcript';

export const KEY_SHARE_BYTE_LENGTH = 154;

const HASH_HEX_LENGTH = 64;
const ID_HEX_LENGTH = 32;
const TIME_HEX_LENGTH = 10;
const FLAG_HEX_LENGTH = 2;
const ABSENT_HASH = '0'.repeat(HASH_HEX_LENGTH);

export function encodeKeyShare({ share, state }: KeyShare): Uint8Array {
	const closesAtSeconds = state.closesAt === null ? 0 : Date.parse(state.closesAt) / 1000;
	const fields = [
		share,
		state.electionId.replace(/-/g, ''),
		state.accountId.replace(/-/g, ''),
		state.fingerprint,
		state.configSeal ?? ABSENT_HASH,
		closesAtSeconds.toString(16).padStart(TIME_HEX_LENGTH, '0'),
		state.isCancelled ? '01' : '00',
		state.encryptedTotalsHash ?? ABSENT_HASH,
	];
	return hexToBytes(fields.join(''));
}

function readId(reader: HexReader): string {
	return reader.readHex(ID_HEX_LENGTH).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function readOptionalHash(reader: HexReader): string | null {
	const hash = reader.readHex(HASH_HEX_LENGTH);
	return hash === ABSENT_HASH ? null : hash;
}

function readOptionalTime(reader: HexReader): string | null {
	const seconds = parseInt(reader.readHex(TIME_HEX_LENGTH), 16);
	return seconds === 0 ? null : new Date(seconds * 1000).toISOString().replace('.000Z', 'Z');
}

/** `bytes` must have `KEY_SHARE_BYTE_LENGTH` bytes. */
export function decodeKeyShare(bytes: Uint8Array): KeyShare {
	const reader = new HexReader(bytesToHex(bytes));
	return {
		share: reader.readHex(SCALAR_HEX_LENGTH),
		state: {
			electionId: readId(reader),
			accountId: readId(reader),
			fingerprint: reader.readHex(FINGERPRINT_HEX_LENGTH),
			configSeal: readOptionalHash(reader),
			closesAt: readOptionalTime(reader),
			isCancelled: reader.readHex(FLAG_HEX_LENGTH) !== '00',
			encryptedTotalsHash: readOptionalHash(reader),
		},
	};
}
