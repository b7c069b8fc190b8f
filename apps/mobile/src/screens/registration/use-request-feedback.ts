import { useToast } from '../../components';
import { useErrorMessage } from '../../hooks';

type ReportRequest = <Result>(
	request: { unwrap: () => Promise<Result> },
	getSuccessMessage: (result: Result) => string,
) => Promise<void>;

/** Returns a function that awaits a mutation and shows its success or error as a toast. */
export function useRequestFeedback(): ReportRequest {
	const showToast = useToast();
	const getErrorMessage = useErrorMessage();
	return (request, getSuccessMessage) =>
		request.unwrap().then(
			(result) => showToast(getSuccessMessage(result)),
			(error: unknown) => showToast(getErrorMessage(error), 'error'),
		);
}
