import { type ChildProcess, fork } from 'node:child_process';

import type { ProofBatch } from '../src/ballot/verify-proofs';

/** Starts one child process per concurrent batch, and reuses it for later batches. */
export class ProofWorkerPool {
	private readonly workers: ChildProcess[] = [];
	private readonly idleWorkers: ChildProcess[] = [];

	verifyBatch(batch: ProofBatch): Promise<string | null> {
		const worker = this.idleWorkers.pop() ?? this.startWorker();
		return new Promise((resolve, reject) => {
			const handleExit = (): void => reject(new Error(`proof worker ${worker.pid} exited`));
			worker.once('exit', handleExit);
			// Emitted if the process cannot be spawned. Unhandled, it would exit with a mismatch's status.
			worker.once('error', reject);
			worker.once('message', (reply: { invalidReceiptHash: string | null }) => {
				worker.off('exit', handleExit).off('error', reject);
				this.idleWorkers.push(worker);
				resolve(reply.invalidReceiptHash);
			});
			worker.send(batch, (error) => {
				if (error) reject(error);
			});
		});
	}

	close(): void {
		for (const worker of this.workers) {
			// Without a pid the spawn failed, and `kill` would signal this process's whole group.
			if (worker.pid !== undefined) worker.kill();
		}
	}

	private startWorker(): ChildProcess {
		const worker = fork(new URL('proof-worker.ts', import.meta.url), { serialization: 'advanced' });
		this.workers.push(worker);
		return worker;
	}
}
