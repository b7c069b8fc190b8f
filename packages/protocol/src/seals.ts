import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';

/** RFC 8785 text of `document`. */
export function toCanonicalJson(document: object): string {
	// canonicalize returns undefined only for an undefined argument.
	return canonicalize(document) as string;
}

export function computeConfigSeal(configurationJson: string): string {
	return bytesToHex(sha256(utf8ToBytes(configurationJson)));
}

export function computeResultsHash(
	tallyJson: string,
	configSeal: string,
	rollSeal: string,
): string {
	const hash = sha256.create().update(utf8ToBytes(tallyJson));
	return bytesToHex(hash.update(hexToBytes(configSeal + rollSeal)).digest());
}
