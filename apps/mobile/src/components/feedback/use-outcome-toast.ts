import { useErrorMessage } from '../../hooks';
import { useToast } from './OverlayProvider';

type ShowOutcome = <Result>(
	request: Promise<Result>,
	getSuccessMessage: (result: Result) => string,
) => Promise<void>;

/** Returns a function that awaits `request`, and shows its success or error in a toast. */
export function useOutcomeToast(): ShowOutcome {
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	return (request, getSuccessMessage) =>
		request.then(
			(result) => showToast(getSuccessMessage(result)),
			(error: unknown) => showToast(getErrorMessage(error), 'error'),
		);
}
