import { invalidateServerData, sessionRejected } from '@tallyseal/api';
import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import { createTeamMember } from '@tallyseal/dev/scenarios/accounts';
import { editDraft as editOnServer } from '@tallyseal/dev/scenarios/elections';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectLocalDraft } from '../../../store/drafts-slice';
import { renderApp } from '../../../testing';
import { storeTestSession } from '../../account/__tests__/sign-in-test-device';
import { copyDraft, editDraft } from '../draft-edits';
import { deleteDraft, syncDraft } from '../draft-sync';
import { openDraft } from './open-draft';

type OpenDraft = Awaited<ReturnType<typeof openDraft>>;

function typeTitle(title: string) {
	fireEvent.changeText(screen.getByLabelText('Title'), title);
}

function addPhoto({ store, id }: OpenDraft, photoName: string) {
	act(() =>
		store.dispatch(
			editDraft(id, ({ offices }) => (offices[0]!.candidates[0]!.photoName = photoName)),
		),
	);
}

function syncNow({ store, id }: OpenDraft) {
	return act(() => store.dispatch(syncDraft(id)));
}

async function expireSession({ store, persistor }: OpenDraft) {
	act(
		() =>
			void store.dispatch(sessionRejected({ code: 'not_authenticated', message: '', params: {} })),
	);
	await act(() => persistor.flush());
	screen.unmount();
}

test('an edit made while a save is in flight stays unsynced', async () => {
	const draft = await openDraft();
	const saveDraft = draft.standIn.routes.saveDraft!;
	draft.standIn.routes.saveDraft = (...request) => {
		typeTitle('Second');
		return saveDraft(...request);
	};
	typeTitle('First');

	await syncNow(draft);

	expect(draft.getLocalDraft()).toMatchObject({
		baseRevision: 2,
		unsyncedEditCount: 1,
		document: { title: 'Second' },
	});
});

test('two syncs at once do not conflict with each other', async () => {
	const draft = await openDraft();
	typeTitle('Mine');

	await act(() => Promise.all([1, 2].map(() => draft.store.dispatch(syncDraft(draft.id)))));

	expect(draft.getLocalDraft()).toMatchObject({ baseRevision: 2, conflict: null });
});

test('a save whose reply was lost does not conflict with later edits', async () => {
	const draft = await openDraft();
	const saveDraft = draft.standIn.routes.saveDraft!;
	draft.standIn.routes.saveDraft = async (...request) => {
		await saveDraft(...request);
		throw new StandInError(503, 'service_unavailable');
	};
	typeTitle('First');
	await syncNow(draft);
	draft.standIn.routes.saveDraft = saveDraft;

	typeTitle('Second');
	await syncNow(draft);

	expect((await draft.fetchServerDraft()).title).toBe('Second');
});

test('deleting a draft whose first reply was lost deletes it on the server', async () => {
	const { standIn, store, account, getLocalDraft } = await openDraft();
	const saveDraft = standIn.routes.saveDraft!;
	standIn.routes.saveDraft = async (...request) => {
		await saveDraft(...request);
		throw new StandInError(503, 'service_unavailable');
	};
	const electionId = store.dispatch(copyDraft(getLocalDraft()!.document));
	await act(() => store.dispatch(syncDraft(electionId)));

	await act(() => store.dispatch(deleteDraft(electionId)));

	await expect(account.client.getDraft({ electionId })).rejects.toMatchObject({
		code: 'not_found',
	});
});

test('an unedited draft follows another organiser’s change', async () => {
	const { account, id, store } = await openDraft();

	await editOnServer(account.client, id, { title: 'Theirs' });
	act(() => void store.dispatch(invalidateServerData()));

	expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
});

test('unsynced edits of a draft that was deleted are kept as a conflict', async () => {
	const draft = await openDraft();
	typeTitle('Mine');
	await draft.account.client.deleteDraft({ electionId: draft.id });

	await syncNow(draft);

	expect(draft.getLocalDraft()).toMatchObject({ conflict: 'deleted', document: { title: 'Mine' } });
});

test('an uploaded photo is saved by its hash and its file is deleted', async () => {
	const draft = await openDraft();
	addPhoto(draft, 'photo-1.jpg');

	await syncNow(draft);

	expect((await draft.fetchServerDraft()).offices[0]!.candidates[0]!.photoHash).toHaveLength(64);
	expect(draft.services.photos.deletePhoto).toHaveBeenCalledWith('photo-1.jpg');
});

test('a refused photo is reported and does not hold the draft back', async () => {
	const draft = await openDraft();
	draft.standIn.routes.uploadPhoto = () => Promise.reject(new StandInError(422, 'invalid_image'));
	typeTitle('Mine');
	addPhoto(draft, 'photo-1.jpg');

	await syncNow(draft);

	expect(screen.getByText(/That file is not a photo/)).toBeOnTheScreen();
	expect((await draft.fetchServerDraft()).title).toBe('Mine');
});

test('edits outlive an expired session and are sent after the next sign-in', async () => {
	const draft = await openDraft();
	typeTitle('Mine');
	await expireSession(draft);

	await storeTestSession(draft.services, draft.account);
	await renderApp(draft.services);

	await waitFor(async () => expect((await draft.fetchServerDraft()).title).toBe('Mine'));
});

test('another account on the phone neither sees nor sends unsynced edits', async () => {
	const draft = await openDraft();
	typeTitle('Mine');
	await expireSession(draft);

	await storeTestSession(
		draft.services,
		await createTeamMember(draft.standIn, draft.account, 'organiser'),
	);
	const { store } = await renderApp(draft.services);

	await waitFor(() =>
		expect(selectLocalDraft(store.getState(), draft.id)?.document.title).toBe('Annual Election'),
	);
	expect((await draft.fetchServerDraft()).title).toBe('Annual Election');
});
