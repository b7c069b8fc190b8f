import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { scalarField } from './group';

export const DOMAIN_PREFIX = 'tallyseal/v1/';

type DomainTag =
	| 'ballot-proof'
	| 'ballots'
	| 'board'
	| 'decryption'
	| 'possession'
	| 'receipt'
	| 'sub-share'
	| 'totals'
	| 'write-in';

/** `Hash(tag; …)` and `Challenge(tag; …)` of docs/protocol.md, fed one field at a time. */
export class TaggedHash {
	private readonly state = sha256.create();

	constructor(tag: DomainTag) {
		this.addString(DOMAIN_PREFIX + tag);
	}

	addUint32(value: number): this {
		this.state.update(Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value));
		return this;
	}

	addString(text: string): this {
		const bytes = utf8ToBytes(text);
		this.addUint32(bytes.length).state.update(bytes);
		return this;
	}

	addStringList(texts: readonly string[]): this {
		this.addUint32(texts.length);
		for (const text of texts) this.addString(text);
		return this;
	}

	/** Adds bytes whose length is fixed by the format or by earlier fields. */
	addHex(hex: string): this {
		this.state.update(hexToBytes(hex));
		return this;
	}

	toHex(): string {
		return bytesToHex(this.state.digest());
	}

	toChallenge(): bigint {
		return scalarField.create(BigInt(`0x${this.toHex()}`));
	}
}
