/** A child process of `ProofWorkerPool`: answers each `ProofBatch` with its result. */
import { type ProofBatch, verifyProofBatch } from '../src/ballot/verify-proofs';

process.on('message', (batch: ProofBatch) => {
	// A rejection ends the process, which the pool reports.
	void verifyProofBatch(batch).then((invalidReceiptHash) => process.send?.({ invalidReceiptHash }));
});
