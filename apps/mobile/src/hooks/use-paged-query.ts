import { type ListEndpoint, type Page, useListPagesInfiniteQuery } from '@tallyseal/api';
import { useMemo } from 'react';

export interface PagedQuery<Item, Response = Page<Item>> {
	items: Item[];
	/** The first reply, for fields beside `items`. Kept while changed arguments load. */
	firstPage: Response | undefined;
	error: unknown;
	/** True until the first page for the current arguments arrives. */
	isLoading: boolean;
	isFetchingNextPage: boolean;
	hasNextPage: boolean;
	fetchNextPage: () => void;
	refetch: () => Promise<unknown>;
}

/** Pages through a generated list endpoint: `usePagedQuery(api.endpoints.listPolls, {})`. */
export function usePagedQuery<Arguments extends object, Response extends Page>(
	endpoint: ListEndpoint<Arguments, Response>,
	queryArguments: NoInfer<Arguments>,
): PagedQuery<Response['items'][number], Response> {
	const query = useListPagesInfiniteQuery({ endpointName: endpoint.name, queryArguments });
	const pages = query.currentData?.pages;
	const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
	return {
		items,
		firstPage: query.data?.pages[0] as Response | undefined,
		error: query.error,
		isLoading: pages === undefined && query.isFetching,
		isFetchingNextPage: query.isFetchingNextPage,
		hasNextPage: query.hasNextPage,
		fetchNextPage: () => {
			if (query.hasNextPage && !query.isFetching) {
				void query.fetchNextPage();
			}
		},
		refetch: query.refetch,
	};
}
