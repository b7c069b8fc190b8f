import { useEffect, useState } from 'react';
import {
	runVerification,
	type VerificationEnvironment,
	type VerificationTarget,
} from './run-verification';
import type { VerificationState } from './state';

const INITIAL_STATE: VerificationState = { status: 'recounting', progress: null };

export interface Verification {
	state: VerificationState;
	restart: () => void;
}

/** Verifies `target` while the component is mounted. A new `environment` object restarts the run. */
export function useVerification(
	{ electionId, verifyCode, resultsHash }: VerificationTarget,
	environment: VerificationEnvironment,
): Verification {
	const [attemptCount, setAttemptCount] = useState(0);
	const runKey = JSON.stringify([electionId, verifyCode, resultsHash, attemptCount]);
	const [report, setReport] = useState<{ runKey: string; state: VerificationState } | null>(null);

	useEffect(() => {
		const controller = new AbortController();
		const { signal } = controller;
		const showState = (state: VerificationState | null): void => {
			if (state && !signal.aborted) {
				setReport({ runKey, state });
			}
		};
		runVerification({ electionId, verifyCode, resultsHash }, environment, signal, showState).then(
			showState,
			(error: unknown) => {
				console.error('Verification stopped with an exception', error);
				showState({ status: 'failed', reason: 'device_error' });
			},
		);
		return () => controller.abort();
	}, [electionId, verifyCode, resultsHash, environment, runKey]);

	return {
		// The verdict of an earlier target must never appear under a new one.
		state: report?.runKey === runKey ? report.state : INITIAL_STATE,
		restart: () => setAttemptCount(attemptCount + 1),
	};
}
