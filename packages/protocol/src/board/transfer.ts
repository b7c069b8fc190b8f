/** Moves a share to another device under a one-time code of 100 bits. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

import { createRandomCode, normalizeCode, TRANSFER_CODE_LENGTH } from '../codes';
import { decryptBytes, encryptBytes, ENCRYPTION_KEY_BYTE_LENGTH } from '../crypto/encryption';
import { DOMAIN_PREFIX } from '../crypto/hash';
import { BoardError } from './errors';
import { decodeKeyShare, encodeKeyShare, KEY_SHARE_BYTE_LENGTH } from './share-encoding';
import type { KeyShare } from './share-state';

const SALT_BYTE_LENGTH = 16;

export interface ShareTransfer {
	/** Shown on the old device and typed on the new one. Never put it in a QR code or a request. */
	transferCode: string;
	/** For `buildQrText('share', blob)` or the relay. */
	blob: string;
}

function deriveTransferKey(transferCode: string, salt: Uint8Array): Uint8Array {
	const info = utf8ToBytes(`${DOMAIN_PREFIX}transfer`);
	const code = utf8ToBytes(normalizeCode(transferCode));
	return hkdf(sha256, code, salt, info, ENCRYPTION_KEY_BYTE_LENGTH);
}

export function createShareTransfer(keyShare: KeyShare): ShareTransfer {
	const transferCode = createRandomCode(TRANSFER_CODE_LENGTH);
	const salt = randomBytes(SALT_BYTE_LENGTH);
	const ciphertext = encryptBytes(deriveTransferKey(transferCode, salt), encodeKeyShare(keyShare));
	return { transferCode, blob: base64urlnopad.encode(concatBytes(salt, ciphertext)) };
}

function decodeBlob(blob: string): Uint8Array {
	try {
		return base64urlnopad.decode(blob);
	} catch {
		throw new BoardError('invalid_transfer_blob', 'blob is not base64url');
	}
}

/**
 * Decrypts a moved share. Check it with `verifyKeyShare` before the old device deletes its copy.
 * @throws BoardError `wrong_transfer_code` or `invalid_transfer_blob`.
 */
export function openShareTransfer({ transferCode, blob }: ShareTransfer): KeyShare {
	const bytes = decodeBlob(blob);
	const key = deriveTransferKey(transferCode, bytes.subarray(0, SALT_BYTE_LENGTH));
	const plaintext = decryptBytes(key, bytes.subarray(SALT_BYTE_LENGTH));
	if (plaintext === null) {
		throw new BoardError('wrong_transfer_code', 'transferCode does not decrypt blob');
	}
	if (plaintext.length !== KEY_SHARE_BYTE_LENGTH) {
		throw new BoardError('invalid_transfer_blob', 'blob does not hold a key share');
	}
	return decodeKeyShare(plaintext);
}
