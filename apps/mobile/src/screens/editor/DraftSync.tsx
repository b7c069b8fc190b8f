import { api } from '@tallyseal/api';
import { type ReactElement, useEffect } from 'react';
import { useIsOnline, usePagedQuery } from '../../hooks';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectLocalDrafts } from '../../store/drafts-slice';
import { selectAccount } from '../../store/session-slice';
import { mirrorDrafts, syncEditedDrafts } from './draft-sync';

/** Each save is an audit entry, so typing is sent after a pause. It is also the retry interval. */
const SYNC_DELAY_MS = 8000;

function OrganiserDraftSync(): null {
	const dispatch = useAppDispatch();
	const isOnline = useIsOnline();
	const isInForeground = useAppSelector((state) => state.api.config.focused);
	const unsyncedEditCount = useAppSelector((state) =>
		selectLocalDrafts(state).reduce((count, draft) => count + draft.unsyncedEditCount, 0),
	);
	const hasNewDraft = useAppSelector((state) =>
		selectLocalDrafts(state).some(
			(draft) => draft.baseRevision === 0 && draft.unsyncedEditCount > 0,
		),
	);
	const { items: summaries, firstPage } = usePagedQuery(api.endpoints.listElections, {});
	const hasSummaries = firstPage !== undefined;

	useEffect(() => {
		void dispatch(syncEditedDrafts());
	}, [dispatch, isOnline, isInForeground]);

	// Without the delay, because the editor's board section needs the draft to exist on the server.
	useEffect(() => {
		if (hasNewDraft) {
			void dispatch(syncEditedDrafts());
		}
	}, [dispatch, hasNewDraft]);

	useEffect(() => {
		if (unsyncedEditCount > 0) {
			const timer = setInterval(() => void dispatch(syncEditedDrafts()), SYNC_DELAY_MS);
			return () => clearInterval(timer);
		}
		return undefined;
	}, [dispatch, unsyncedEditCount]);

	useEffect(() => {
		if (hasSummaries) {
			void dispatch(mirrorDrafts(summaries));
		}
	}, [dispatch, hasSummaries, summaries]);

	return null;
}

/** Synchronises the signed-in organiser's drafts with the server, whichever screen is open. */
export function DraftSync(): ReactElement | null {
	const account = useAppSelector(selectAccount);
	return account?.role === 'organiser' ? <OrganiserDraftSync key={account.id} /> : null;
}
