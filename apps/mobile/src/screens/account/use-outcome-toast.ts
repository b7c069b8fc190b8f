import { useToast } from '../../components';
import { useErrorMessage } from '../../hooks';

/** Returns a function that awaits `request`, and reports its outcome in a toast. */
export function useOutcomeToast(): (
	request: Promise<unknown>,
	successMessage: string,
) => Promise<void> {
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	return (request, successMessage) =>
		request.then(
			() => showToast(successMessage),
			(error) => showToast(getErrorMessage(error), 'error'),
		);
}
