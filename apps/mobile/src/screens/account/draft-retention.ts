/** Keeps unsynced drafts on the phone after their account loses access to their organisation. */
import type { AccountDetails } from '@tallyseal/api';
import type { AppThunk } from '../../store';
import { selectDraftOrganisation } from '../../store/draft-organisations-slice';
import {
	accountDraftsRemoved,
	draftCreated,
	type LocalDraft,
	selectAccountDrafts,
} from '../../store/drafts-slice';
import {
	draftsRetained,
	type RetainedDraftGroup,
	retainedDraftsRemoved,
} from '../../store/retained-drafts-slice';
import { listPhotoNames } from '../editor/draft-document';
import { copyDraft, deletePhotoFiles } from '../editor/draft-edits';

/** Moves the unsynced drafts of `account` out of the editor and the sync, and removes the others. */
export function retainDrafts({ id: accountId, organisation }: AccountDetails): AppThunk<void> {
	return (dispatch, getState) => {
		if (organisation === null) {
			return;
		}
		const drafts = selectAccountDrafts(getState(), accountId).filter(
			({ unsyncedEditCount }) => unsyncedEditCount > 0,
		);
		if (drafts.length > 0) {
			dispatch(draftsRetained({ accountId, group: { organisation, drafts } }));
		}
		dispatch(accountDraftsRemoved(accountId));
	};
}

/** Retains the drafts of `account` if they were written for another organisation than its own. */
export function retainDraftsOfFormerOrganisation(account: AccountDetails): AppThunk<void> {
	return (dispatch, getState) => {
		const organisation = selectDraftOrganisation(getState(), account.id);
		if (organisation && organisation.id !== account.organisation?.id) {
			dispatch(retainDrafts({ ...account, organisation }));
		}
	};
}

/** Reverses `retainDrafts` if `account` is an organiser of the drafts' organisation again. */
export function restoreDrafts({
	id: accountId,
	organisation,
	role,
}: AccountDetails): AppThunk<void> {
	return (dispatch, getState) => {
		const group = getState().retainedDrafts[accountId]?.find(
			(candidate) => candidate.organisation.id === organisation?.id,
		);
		if (group && role === 'organiser') {
			for (const draft of group.drafts) {
				// The loss of access may have caused either failure. The next sync detects a real one.
				dispatch(draftCreated({ accountId, draft: { ...draft, conflict: null, syncError: null } }));
			}
			dispatch(retainedDraftsRemoved({ accountId, organisationId: group.organisation.id }));
		}
	};
}

/** Turns `group` into new drafts of the account's current organisation, with the same photo files. */
export function moveRetainedDrafts(accountId: string, group: RetainedDraftGroup): AppThunk<void> {
	return (dispatch) => {
		for (const { document } of group.drafts) {
			dispatch(copyDraft(document));
		}
		dispatch(retainedDraftsRemoved({ accountId, organisationId: group.organisation.id }));
	};
}

/** `removedDrafts` must already be out of the store. */
function deletePhotos(removedDrafts: LocalDraft[]): AppThunk {
	return deletePhotoFiles(removedDrafts.flatMap(({ document }) => listPhotoNames(document)));
}

export function deleteRetainedDrafts(accountId: string, group: RetainedDraftGroup): AppThunk {
	return async (dispatch) => {
		dispatch(retainedDraftsRemoved({ accountId, organisationId: group.organisation.id }));
		await dispatch(deletePhotos(group.drafts));
	};
}

/** Deletes every draft of `accountId`, retained or not. Its session may have ended already. */
export function deleteAccountDrafts(accountId: string): AppThunk {
	return async (dispatch, getState) => {
		const drafts = selectAccountDrafts(getState(), accountId);
		const groups = getState().retainedDrafts[accountId] ?? [];
		dispatch(accountDraftsRemoved(accountId));
		await Promise.all([
			dispatch(deletePhotos(drafts)),
			...groups.map((group) => dispatch(deleteRetainedDrafts(accountId, group))),
		]);
	};
}
