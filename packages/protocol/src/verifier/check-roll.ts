import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { assertSameValue, MismatchError } from '../errors';
import { runSliced, type Sliced } from '../slices';
import type { RecordClosing } from '../types/record';
import type { RecordReader } from './record-reader';

export async function checkRoll(reader: RecordReader, closing: RecordClosing): Promise<void> {
	const rollHash = sha256.create();
	let rollSize = 0;
	let previousHash = '';

	function* addPage(credentialHashes: string[]): Sliced<void> {
		for (const credentialHash of credentialHashes) {
			if (credentialHash <= previousHash) {
				throw new MismatchError('roll_seal', `credential hash ${rollSize} is out of order`);
			}
			rollHash.update(hexToBytes(credentialHash));
			previousHash = credentialHash;
			rollSize++;
			yield;
		}
	}

	for (let pageIndex = 0; pageIndex < closing.rollPageCount; pageIndex++) {
		await runSliced(addPage(await reader.readCredentialHashes(pageIndex)), reader.signal);
	}
	assertSameValue('roll_seal', 'rollSeal', closing.rollSeal, bytesToHex(rollHash.digest()));
	assertSameValue('roll_seal', 'rollSize', closing.rollSize, rollSize);
}
