import { type ReactElement, type ReactNode, useContext } from 'react';

import { ScreenBodyContext, ScrollBody } from '../layout/ScreenBody';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
	/** The result of an RTK Query hook. */
	query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
	skeleton?: ReactNode;
	children: (data: Data) => ReactNode;
}

/** Shows a skeleton, then the content or an error with Retry. A failed refetch keeps the content. */
export function QueryState<Data>({
	query,
	skeleton = <Skeleton shape="cards" />,
	children,
}: QueryStateProps<Data>): ReactElement {
	const { needsScroller } = useContext(ScreenBodyContext);
	if (query.currentData !== undefined) {
		return <>{children(query.currentData)}</>;
	}
	const placeholder =
		query.error && !query.isFetching ? (
			<ErrorState error={query.error} onRetry={query.refetch} />
		) : (
			skeleton
		);
	return needsScroller ? <ScrollBody>{placeholder}</ScrollBody> : <>{placeholder}</>;
}
