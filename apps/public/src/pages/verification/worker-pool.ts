import type { ProofBatch, verifyProofBatch } from '@tallyseal/protocol';
import { wrap } from 'comlink';

type BatchVerifier = (batch: ProofBatch) => Promise<string | null>;

const MAX_WORKER_COUNT = 8;

export const WORKER_COUNT = Math.min(MAX_WORKER_COUNT, navigator.hardwareConcurrency);

const idleVerifiers: BatchVerifier[] = [];

function startWorker(): BatchVerifier {
	const worker = new Worker(new URL('./proof-worker.ts', import.meta.url), { type: 'module' });
	const verifyRemotely = wrap<typeof verifyProofBatch>(worker);
	return (batch) =>
		new Promise((resolve, reject) => {
			// Comlink's call never settles if the worker's script fails to load.
			worker.onerror = () => {
				worker.terminate();
				reject(new Error('The proof worker failed'));
			};
			verifyRemotely(batch).then(resolve, reject);
		});
}

/** Starts workers on demand, so the caller's concurrency bounds their number. */
export async function verifyBatchInWorker(batch: ProofBatch): Promise<string | null> {
	const verifyBatch = idleVerifiers.pop() ?? startWorker();
	const invalidReceiptHash = await verifyBatch(batch);
	idleVerifiers.push(verifyBatch);
	return invalidReceiptHash;
}
