import { useGetResultsQuery } from '@tallyseal/api';
import { useLocalizer } from '@tallyseal/verification';
import { useMemo } from 'react';
import { readStoredResult, type StoredResult } from './stored-result';

interface StoredResultQuery {
	currentData?: StoredResult;
	error?: unknown;
	isFetching: boolean;
	refetch: () => unknown;
}

export function useStoredResult(electionId: string): StoredResultQuery {
	const localizer = useLocalizer();
	const { currentData: results, error, isFetching, refetch } = useGetResultsQuery({ electionId });
	const currentData = useMemo(
		() => results && readStoredResult(results, localizer),
		[results, localizer],
	);
	return { currentData, error, isFetching, refetch };
}
