import {
	type ApprovedTotals,
	approveTotals,
	type ShareState,
	type VerificationProgress,
} from '@tallyseal/protocol';
import { createHttpRecordSource } from '@tallyseal/verification';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../services';
import { useAppStore } from '../../../store';
import { checkpointReached, selectCheckpoint } from '../../../store/ceremony-slice';

export interface BallotCheck {
	/** Null until the ballot count is known. */
	progress: VerificationProgress | null;
	totals?: ApprovedTotals;
	error?: unknown;
	isPaused: boolean;
	pause: () => void;
	/** Resumes from the stored checkpoint. With `scannedTotalsHash` it skips the proofs. */
	start: (scannedTotalsHash?: string) => void;
}

/** Adds up and verifies the ballots on this device, from mount until unmount or `pause`. */
export function useBallotCheck(state: ShareState): BallotCheck {
	const { serverUrl } = useServices();
	const store = useAppStore();
	const [run, setRun] = useState<{ scannedTotalsHash?: string } | null>({});
	const [progress, setProgress] = useState<VerificationProgress | null>(null);
	const [outcome, setOutcome] = useState<Pick<BallotCheck, 'totals' | 'error'>>({});

	// An event, so that a stored change of `state` does not restart the check: `decrypt` rereads it.
	const checkBallots = useEffectEvent((signal: AbortSignal, scannedTotalsHash?: string) => {
		const { electionId } = state;
		return approveTotals({
			source: createHttpRecordSource(serverUrl, electionId, signal),
			state,
			now: new Date(),
			checkpoint: selectCheckpoint(store.getState(), electionId),
			scannedTotalsHash,
			signal,
			onProgress: (value) => signal.aborted || setProgress(value),
			onCheckpoint: (checkpoint) => store.dispatch(checkpointReached({ electionId, checkpoint })),
		});
	});
	useEffect(() => {
		if (run === null) {
			return;
		}
		const controller = new AbortController();
		const { signal } = controller;
		checkBallots(signal, run.scannedTotalsHash).then(
			(totals) => signal.aborted || setOutcome({ totals }),
			(error: unknown) => signal.aborted || setOutcome({ error }),
		);
		return () => controller.abort();
	}, [run]);

	return {
		...outcome,
		progress,
		isPaused: run === null,
		pause: () => setRun(null),
		start(scannedTotalsHash) {
			setOutcome({});
			setRun({ scannedTotalsHash });
		},
	};
}
