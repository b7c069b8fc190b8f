import { useRef, useState } from 'react';

interface Action<Arguments extends unknown[]> {
	/** Never rejects, and does nothing while an earlier run is in progress. */
	run: (...actionArguments: Arguments) => Promise<void>;
	isRunning: boolean;
	/** Why the last run failed. */
	error: unknown;
}

/** Tracks the progress and the error of asynchronous work that is more than one mutation. */
export function useAction<Arguments extends unknown[]>(
	performAction: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
	const isRunningRef = useRef(false);
	const [state, setState] = useState<Omit<Action<Arguments>, 'run'>>({
		isRunning: false,
		error: undefined,
	});

	async function run(...actionArguments: Arguments): Promise<void> {
		if (isRunningRef.current) {
			return;
		}
		isRunningRef.current = true;
		setState({ isRunning: true, error: undefined });
		const error = await performAction(...actionArguments).then(
			() => undefined,
			(reason: unknown) => reason,
		);
		isRunningRef.current = false;
		setState({ isRunning: false, error });
	}

	return { ...state, run };
}
