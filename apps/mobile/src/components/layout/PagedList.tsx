import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '../../hooks';
import { ErrorBanner, ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';
import { Spinner } from '../feedback/Spinner';
import { List, type ListProps } from './List';

interface PagedListProps<Item> extends Omit<
	ListProps<Item>,
	'items' | 'onEndReached' | 'onRefresh'
> {
	query: Omit<PagedQuery<Item>, 'firstPage'>;
	empty: ReactNode;
}

/** A `List` over `usePagedQuery`, with its loading, error, refresh and next-page states. */
export function PagedList<Item>({
	query,
	empty,
	footer,
	...props
}: PagedListProps<Item>): ReactElement {
	const { items, error, isLoading, isFetchingNextPage, fetchNextPage, refetch } = query;
	const renderEmpty = (): ReactNode => {
		if (isLoading) {
			return <Skeleton />;
		}
		return error ? <ErrorState error={error} onRetry={refetch} /> : empty;
	};
	return (
		<List
			{...props}
			items={items}
			onEndReached={error ? undefined : fetchNextPage}
			onRefresh={refetch}
			empty={renderEmpty()}
			footer={
				<>
					{isFetchingNextPage && <Spinner />}
					{items.length > 0 && <ErrorBanner error={error} onRetry={refetch} />}
					{footer}
				</>
			}
		/>
	);
}
