import type { SavedPollAnswer } from '@tallyseal/api';
import { useState } from 'react';
import { readStoredValue, storeValue } from '../../browser-storage';

/** Keeps this browser's device token and answer for one poll. */
export function useSavedAnswer(
	slug: string,
): [SavedPollAnswer | undefined, (answer: SavedPollAnswer) => void] {
	const key = `poll:${slug}`;
	const [answer, setAnswer] = useState(() => {
		const storedJson = readStoredValue(key);
		return storedJson === null ? undefined : (JSON.parse(storedJson) as SavedPollAnswer);
	});
	function saveAnswer(newAnswer: SavedPollAnswer): void {
		storeValue(key, JSON.stringify(newAnswer));
		setAnswer(newAnswer);
	}
	return [answer, saveAnswer];
}
