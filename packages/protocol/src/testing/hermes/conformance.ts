/** The program that the Hermes test runs in the VM. */
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { getItem } from '../../arrays';
import { approveTotals } from '../../board/ceremony';
import {
	createPassphraseKey,
	type DeriveKey,
	sealSecrets,
	unsealSecrets,
} from '../../board/passphrase';
import type { KeyShare } from '../../board/share-state';
import { createShareTransfer, openShareTransfer } from '../../board/transfer';
import { buildTestBallots } from '../ballots';
import { createMemorySource, serializeRecord } from '../documents';
import { createTestElection } from '../election';
import { buildTestRecord } from '../record';
import { listVectorCases } from '../vectors/cases';
import type { TestVectors } from '../vectors/types';

export interface ConformanceOutput {
	actualValues: unknown[];
	/** The download of a board election that was run wholly in the VM. */
	recordText: string;
}

const deriveKey: DeriveKey = (password, salt) =>
	Promise.resolve(sha256(concatBytes(password, salt)));

async function moveAndStoreShare(keyShare: KeyShare): Promise<KeyShare> {
	const passphrase = 'zażółć gęślą jaźń';
	const movedShare = openShareTransfer(createShareTransfer(keyShare));
	const sealed = sealSecrets(await createPassphraseKey(passphrase, deriveKey), movedShare);
	return (await unsealSecrets<KeyShare>(sealed, passphrase, deriveKey)).secrets;
}

async function runBoardElection(): Promise<string> {
	const election = await createTestElection({ board: { threshold: 2, memberCount: 2 } });
	const ballots = await buildTestBallots(election, [[['Łukasz Żółć']]]);
	const source = createMemorySource(await buildTestRecord({ election, ballots, state: 'closed' }));
	const now = new Date(election.configuration.closesAt);
	const totals = await approveTotals({ source, now, state: getItem(election.keyShares, 0).state });
	const partialDecryptions = [];
	for (const keyShare of election.keyShares) {
		partialDecryptions.push(
			(await totals.decrypt(await moveAndStoreShare(keyShare))).partialDecryption,
		);
	}
	return serializeRecord(await buildTestRecord({ election, ballots, partialDecryptions }));
}

export async function main(vectors: TestVectors): Promise<ConformanceOutput> {
	const actualValues: unknown[] = [];
	for (const { computeActual } of listVectorCases(vectors))
		actualValues.push(await computeActual());
	return { actualValues, recordText: await runBoardElection() };
}
