/** Changes to the drafts on this phone. None of them needs a connection. */
import { createNextState } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { AppThunk, RootState } from '../../store';
import {
	createLocalDraft,
	draftCreated,
	type DraftDocument,
	type DraftKey,
	draftRemoved,
	draftUpdated,
	type LocalDraft,
	selectLocalDraft,
	selectLocalDrafts,
} from '../../store/drafts-slice';
import { selectAccount } from '../../store/session-slice';
import {
	copyDocument,
	createDocument,
	filterRemainingProblems,
	listPhotoNames,
} from './draft-document';

/** Mutates a draft of the document. */
export type DocumentRecipe = (document: DraftDocument) => unknown;

export function getDraftKey(state: RootState, id: string): DraftKey {
	const account = selectAccount(state);
	if (!account) {
		throw new Error(`Draft ${id} was accessed without a signed-in account`);
	}
	return { accountId: account.id, id };
}

function addDraft(document: DraftDocument, unsyncedEditCount: number): AppThunk<string> {
	return (dispatch, getState) => {
		const { accountId, id } = getDraftKey(getState(), createUuid());
		const draft = createLocalDraft(id, document, new Date().toISOString());
		dispatch(draftCreated({ accountId, draft: { ...draft, unsyncedEditCount } }));
		return id;
	};
}

/** Returns the id of a blank draft, which is neither listed nor synced until its first edit. */
export function startDraft(): AppThunk<string> {
	return (dispatch, _getState, { services }) =>
		dispatch(addDraft(createDocument(services.locale.getTimeZone()), 0));
}

/** Returns the id of a new draft with the content of `document`. */
export function copyDraft(document: DraftDocument): AppThunk<string> {
	return addDraft(copyDocument(document), 1);
}

export function isNewAndUnedited(draft: LocalDraft): boolean {
	return draft.baseRevision === 0 && draft.unsyncedEditCount === 0;
}

export function updateDraft(id: string, changes: Partial<LocalDraft>): AppThunk<void> {
	return (dispatch, getState) => {
		dispatch(draftUpdated({ ...getDraftKey(getState(), id), changes }));
	};
}

export function editDraft(id: string, recipe: DocumentRecipe): AppThunk<void> {
	return (dispatch, getState) => {
		const local = selectLocalDraft(getState(), id);
		const document = local && createNextState(local.document, (draft) => void recipe(draft));
		if (!local || !document || document === local.document) {
			return;
		}
		dispatch(
			updateDraft(id, {
				document,
				problems: filterRemainingProblems(local.problems, local.document, document),
				unsyncedEditCount: local.unsyncedEditCount + 1,
				editedAt: new Date().toISOString(),
			}),
		);
		void dispatch(deleteUnusedPhotos(local.document));
	};
}

export function removeLocalDraft(id: string): AppThunk {
	return async (dispatch, getState) => {
		const local = selectLocalDraft(getState(), id);
		if (local) {
			dispatch(draftRemoved(getDraftKey(getState(), id)));
			await dispatch(deleteUnusedPhotos(local.document));
		}
	};
}

/** No draft in the store may use `photoNames` any more. */
export function deletePhotoFiles(photoNames: string[]): AppThunk {
	return async (_dispatch, _getState, { services, flushStorage }) => {
		// Otherwise a restart could restore a draft that names a deleted file.
		await flushStorage();
		await Promise.all([...new Set(photoNames)].map((name) => services.photos.deletePhoto(name)));
	};
}

/** Deletes the photo files of `previousDocument` that no draft uses any more. */
function deleteUnusedPhotos(previousDocument: DraftDocument): AppThunk {
	return async (dispatch, getState) => {
		const usedNames = new Set(
			selectLocalDrafts(getState()).flatMap(({ document }) => listPhotoNames(document)),
		);
		const unusedNames = listPhotoNames(previousDocument).filter((name) => !usedNames.has(name));
		if (unusedNames.length > 0) {
			await dispatch(deletePhotoFiles(unusedNames));
		}
	};
}
