/** Exchanges the drafts on this phone with the server. */
import {
	api,
	type ElectionSummary,
	hasErrorCode,
	isRequestError,
	type RequestError,
} from '@tallyseal/api';
import type { AppThunk } from '../../store';
import {
	type ConflictKind,
	type DraftDocument,
	draftReceived,
	draftSynced,
	draftUpdated,
	type LocalCandidate,
	type LocalDraft,
	type LocalProblem,
	type PendingSave,
	selectLocalDraft,
	selectLocalDrafts,
} from '../../store/drafts-slice';
import { fetchAccount } from '../account/session-thunks';
import { listCandidates, listPhotoNames } from './draft-document';
import { editDraft, getDraftKey, removeLocalDraft, updateDraft } from './draft-edits';

const CONFLICT_KINDS: Partial<Record<RequestError['code'], ConflictKind>> = {
	draft_conflict: 'changed',
	election_frozen: 'published',
	not_found: 'deleted',
};
const PHOTO_REFUSALS: RequestError['code'][] = [
	'invalid_image',
	'image_too_large',
	'body_too_large',
];
const UNKNOWN_OUTCOMES: RequestError['code'][] = [
	'network_error',
	'unexpected_error',
	'service_unavailable',
];

const lastRequestByDraftId = new Map<string, Promise<unknown>>();

/** Runs the writes to one draft in order: two at once would conflict with each other. */
function enqueueRequest(id: string, sendRequest: () => Promise<void>): Promise<void> {
	const request = Promise.allSettled([lastRequestByDraftId.get(id)]).then(sendRequest);
	lastRequestByDraftId.set(id, request);
	return request;
}

/** Replaces a local photo by its hash. A refused photo is dropped and reported as a problem. */
function uploadPhoto(id: string, photoName: string): AppThunk {
	return async (dispatch, getState, { services }) => {
		const body = new FormData();
		await services.files.appendToFormData(body, 'file', services.photos.getPhoto(photoName));
		const { data, error } = await dispatch(
			api.endpoints.uploadPhoto.initiate({ bodyUploadPhoto: body as never }, { track: false }),
		);
		const refusal = isRequestError(error) && PHOTO_REFUSALS.includes(error.code) ? error : null;
		if (!data && !refusal) {
			throw error as Error;
		}
		const findCandidate = (document: DraftDocument): LocalCandidate | undefined =>
			listCandidates(document).find((candidate) => candidate.photoName === photoName);
		const local = selectLocalDraft(getState(), id);
		const candidate = local && findCandidate(local.document);
		if (!local || !candidate) {
			return;
		}
		const changes = { photoName: undefined, photoHash: data?.photoHash ?? candidate.photoHash };
		dispatch(editDraft(id, (document) => Object.assign(findCandidate(document) ?? {}, changes)));
		if (refusal) {
			const problem: LocalProblem = { ...refusal, subjectId: candidate.id, field: 'photo' };
			dispatch(updateDraft(id, { problems: [...local.problems, problem] }));
		}
	};
}

function sendSave(id: string, baseRevision: number, pendingSave: PendingSave): AppThunk {
	return async (dispatch, getState) => {
		const key = getDraftKey(getState(), id);
		dispatch(draftUpdated({ ...key, changes: { pendingSave } }));
		const draftUpdate = { baseRevision, draft: pendingSave.document };
		const { data, error } = await dispatch(
			api.endpoints.saveDraft.initiate({ electionId: id, draftUpdate }, { track: false }),
		);
		if (data) {
			dispatch(
				draftSynced({ ...key, revision: data.revision, sentEditCount: pendingSave.editCount }),
			);
			return;
		}
		if (!UNKNOWN_OUTCOMES.some((code) => hasErrorCode(error, code))) {
			dispatch(draftUpdated({ ...key, changes: { pendingSave: null } }));
		}
		throw error as Error;
	};
}

/** The server stores a first save or a photo in the account's current organisation, unchecked. */
function needsMembershipCheck(local: LocalDraft | undefined): boolean {
	return (
		local !== undefined && (local.baseRevision === 0 || listPhotoNames(local.document).length > 0)
	);
}

function sendDraft(id: string): AppThunk {
	return async (dispatch, getState) => {
		if (needsMembershipCheck(selectLocalDraft(getState(), id))) {
			// This retains the draft if the account changed its organisation on another device.
			await dispatch(fetchAccount());
		}
		// Undefined if the draft was removed or retained, or its account signed out, during a request.
		const local = selectLocalDraft(getState(), id);
		if (!local || (local.unsyncedEditCount === 0 && local.baseRevision > 0)) {
			return;
		}
		const { baseRevision, document, pendingSave, unsyncedEditCount } = local;
		const [photoName] = listPhotoNames(document);
		if (pendingSave) {
			// The server accepts a repeated save. Sending later edits first would conflict with it.
			await dispatch(sendSave(id, baseRevision, pendingSave));
		} else if (photoName) {
			await dispatch(uploadPhoto(id, photoName));
		} else {
			return dispatch(sendSave(id, baseRevision, { document, editCount: unsyncedEditCount }));
		}
		return dispatch(sendDraft(id));
	};
}

/** Uploads a draft and its photos. Resolves to whether it did; the cause of a failure is stored. */
export function syncDraft(id: string): AppThunk<Promise<boolean>> {
	return async (dispatch, getState) => {
		const key = getDraftKey(getState(), id);
		try {
			await enqueueRequest(id, () => dispatch(sendDraft(id)));
			return selectLocalDraft(getState(), id) !== undefined;
		} catch (error) {
			const syncError: RequestError = isRequestError(error)
				? error
				: { code: 'unexpected_error', message: String(error), params: {} };
			const conflict = CONFLICT_KINDS[syncError.code];
			dispatch(
				draftUpdated({ ...key, changes: conflict ? { conflict, syncError: null } : { syncError } }),
			);
			return false;
		}
	};
}

export function syncEditedDrafts(): AppThunk {
	return async (dispatch, getState) => {
		if (getState().api.config.online) {
			await Promise.all(
				selectLocalDrafts(getState())
					.filter((draft) => draft.unsyncedEditCount > 0 && draft.conflict === null)
					.map((draft) => dispatch(syncDraft(draft.id))),
			);
		}
	};
}

/** Fetches the server's copy, and drops an unedited local copy of what is no longer a draft. */
function refreshDraft(id: string): AppThunk {
	return async (dispatch, getState) => {
		const { accountId } = getDraftKey(getState(), id);
		const { data, error } = await dispatch(
			api.endpoints.getDraft.initiate({ electionId: id }, { subscribe: false, forceRefetch: true }),
		);
		const isNoLongerDraft =
			hasErrorCode(error, 'not_found') || (data !== undefined && data.state !== 'draft');
		if (isNoLongerDraft && selectLocalDraft(getState(), id)?.unsyncedEditCount === 0) {
			await dispatch(removeLocalDraft(id));
		} else if (!error && data?.state === 'draft') {
			dispatch(draftReceived({ accountId, saved: data }));
		}
	};
}

/** Keeps a copy of every draft in `summaries`, so that each can be edited offline. */
export function mirrorDrafts(summaries: ElectionSummary[]): AppThunk {
	return async (dispatch, getState) => {
		const serverRevisions = new Map(
			summaries.filter(({ state }) => state === 'draft').map(({ id, revision }) => [id, revision]),
		);
		const missingIds = [...serverRevisions.keys()].filter(
			(id) => !selectLocalDraft(getState(), id),
		);
		const staleIds = selectLocalDrafts(getState())
			.filter(({ baseRevision, unsyncedEditCount }) => baseRevision > 0 && unsyncedEditCount === 0)
			.filter(({ id, baseRevision }) => serverRevisions.get(id) !== baseRevision)
			.map(({ id }) => id);
		await Promise.all([...missingIds, ...staleIds].map((id) => dispatch(refreshDraft(id))));
	};
}

/** Deletes a draft here and on the server. Rejects, and keeps it, if the server refuses. */
export function deleteDraft(id: string): AppThunk {
	return (dispatch, getState) =>
		enqueueRequest(id, async () => {
			const local = selectLocalDraft(getState(), id);
			if (local && (local.baseRevision > 0 || local.pendingSave !== null)) {
				const { error } = await dispatch(
					api.endpoints.deleteDraft.initiate({ electionId: id }, { track: false }),
				);
				if (error && !hasErrorCode(error, 'not_found')) {
					throw error as Error;
				}
			}
			await dispatch(removeLocalDraft(id));
		});
}
