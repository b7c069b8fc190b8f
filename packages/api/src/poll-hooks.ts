import { v4 as createUuid } from 'uuid';
import { api, type PollView, useAnswerPollMutation, useGetPollQuery } from './generated';
import { hasErrorCode } from './request-error';

const REFRESH_INTERVAL_MS = 5000;

interface LivePoll {
	currentData?: PollView;
	error?: unknown;
	isFetching: boolean;
	refetch: () => unknown;
}

/** Refetches the poll while it is open: a respondent has no session, and so no WebSocket. */
export function useLivePoll(slug: string): LivePoll {
	const isOpen = api.endpoints.getPoll.useQueryState({ slug }).data?.isOpen;
	return useGetPollQuery(
		{ slug },
		{ pollingInterval: isOpen ? REFRESH_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
	);
}

/** What a device stores for each poll that it answered. */
export interface SavedPollAnswer {
	/** Random for each poll, so that the server cannot link a device's answers. */
	deviceToken: string;
	/** Null until the server confirms the vote. */
	optionIndex: number | null;
}

interface PollAnswerState {
	hasAnswered: boolean;
	/** Null also when the reply to the stored vote was lost. */
	ownOptionIndex: number | null;
	isSending: boolean;
	error: unknown;
	sendAnswer: (optionIndex: number) => Promise<void>;
}

export function usePollAnswer(
	slug: string,
	savedAnswer: SavedPollAnswer | undefined,
	saveAnswer: (answer: SavedPollAnswer) => void,
): PollAnswerState {
	const [answerPoll, { isLoading, error }] = useAnswerPollMutation();
	const ownOptionIndex = savedAnswer?.optionIndex ?? null;
	const isRepeated = hasErrorCode(error, 'poll_already_answered');

	const sendAnswer = async (optionIndex: number): Promise<void> => {
		// The token is saved first, so that a retry after a lost reply cannot count twice.
		const deviceToken = savedAnswer?.deviceToken ?? createUuid();
		saveAnswer({ deviceToken, optionIndex: null });
		const { data } = await answerPoll({ slug, pollVoteInput: { optionIndex, deviceToken } });
		if (data) {
			saveAnswer({ deviceToken, optionIndex });
		}
	};

	return {
		hasAnswered: ownOptionIndex !== null || isRepeated,
		ownOptionIndex,
		isSending: isLoading,
		error: isRepeated ? undefined : error,
		sendAnswer,
	};
}
