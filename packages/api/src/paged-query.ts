import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './base-api';
import { api } from './generated';
import type { RequestError } from './request-error';

export interface Page<Item = unknown> {
	items: Item[];
	nextCursor: string | null;
}

/** The part of a generated list endpoint that paging needs. */
export interface ListEndpoint<Arguments = object, Response extends Page = Page> {
	name: string;
	initiate: (
		queryArguments: Arguments,
		options: { subscribe: false; forceRefetch: true },
	) => ThunkAction<Promise<{ data?: Response; error?: unknown }>, never, unknown, UnknownAction>;
}

interface PagedArguments {
	endpointName: string;
	queryArguments: object;
}

/** Accumulates the pages of any generated list endpoint, which the generator cannot do itself. */
export const { useListPagesInfiniteQuery } = baseApi.injectEndpoints({
	endpoints: (build) => ({
		listPages: build.infiniteQuery<Page, PagedArguments, string | null>({
			infiniteQueryOptions: {
				initialPageParam: null,
				getNextPageParam: (lastPage) => lastPage.nextCursor,
			},
			providesTags: ['ServerData'],
			queryFn: async ({ queryArg, pageParam }, { dispatch }) => {
				const endpoint = api.endpoints[queryArg.endpointName as never] as ListEndpoint;
				const { data, error } = await dispatch(
					endpoint.initiate(
						{ ...queryArg.queryArguments, cursor: pageParam ?? undefined },
						{ subscribe: false, forceRefetch: true },
					) as ThunkAction<
						Promise<{ data: Page; error?: RequestError }>,
						unknown,
						unknown,
						UnknownAction
					>,
				);
				return error === undefined ? { data } : { error };
			},
		}),
	}),
});
