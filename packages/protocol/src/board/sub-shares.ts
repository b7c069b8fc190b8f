/** Encrypts sub-shares between the transport keys of two members. */
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { keyAgreement } from '../crypto/curve';
import { decryptBytes, encryptBytes, ENCRYPTION_KEY_BYTE_LENGTH } from '../crypto/encryption';
import { TaggedHash } from '../crypto/hash';
import type { EncryptedSubShare } from '../types/board';

export interface SubShareChannel {
	/** The x coordinate of the ECDH of the two transport keys, as hex. */
	sharedSecret: string;
	transcriptHash: string;
	senderAccountId: string;
	recipientAccountId: string;
}

export function computeSharedSecret(transportSecretKey: string, peerPublicKey: string): string {
	const point = keyAgreement.getSharedSecret(
		hexToBytes(transportSecretKey),
		hexToBytes(peerPublicKey),
	);
	return bytesToHex(point.subarray(1));
}

function deriveChannelKey(channel: SubShareChannel): Uint8Array {
	const info = new TaggedHash('sub-share')
		.addString(channel.senderAccountId)
		.addString(channel.recipientAccountId)
		.toHex();
	return hkdf(
		sha256,
		hexToBytes(channel.sharedSecret),
		hexToBytes(channel.transcriptHash),
		hexToBytes(info),
		ENCRYPTION_KEY_BYTE_LENGTH,
	);
}

export function encryptSubShare(channel: SubShareChannel, subShare: Uint8Array): EncryptedSubShare {
	const { senderAccountId, recipientAccountId } = channel;
	const ciphertext = bytesToHex(encryptBytes(deriveChannelKey(channel), subShare));
	return { senderAccountId, recipientAccountId, ciphertext };
}

/** Returns null unless `ciphertext` is a 32-byte value that was encrypted for this channel. */
export function decryptSubShare(channel: SubShareChannel, ciphertext: string): Uint8Array | null {
	if (!/^[0-9a-f]{144}$/.test(ciphertext)) return null;
	return decryptBytes(deriveChannelKey(channel), hexToBytes(ciphertext));
}
