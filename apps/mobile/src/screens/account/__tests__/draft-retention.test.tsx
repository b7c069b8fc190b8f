import { invalidateServerData, type Role } from '@tallyseal/api';
import { StandInError } from '@tallyseal/dev/api-stand-in/route';
import {
	createOrganiser,
	createTeamMember,
	type TestAccount,
} from '@tallyseal/dev/scenarios/accounts';
import { createDraft } from '@tallyseal/dev/scenarios/elections';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../../navigation/navigation-ref';
import { selectLocalDraft } from '../../../store/drafts-slice';
import { selectRole } from '../../../store/session-slice';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { editDraft, startDraft } from '../../editor/draft-edits';
import { syncEditedDrafts } from '../../editor/draft-sync';
import { signOut, startSession } from '../session-thunks';
import { expireSession, pressButton, pressDialogButton, submitSignIn } from './interactions';
import { storeTestSession } from './sign-in-test-device';

const EDITED_TITLE = 'Edited on this phone';
const PHOTO_NAME = 'photo-1.jpg';

/** Signs an organiser in, with one synced draft and one whose edit the server does not accept. */
async function renderWithUnsyncedDraft() {
	const { standIn, services } = await createTestDevice();
	const colleague = await createOrganiser(standIn);
	const account = await createTeamMember(standIn, colleague, 'organiser');
	const synced = await createDraft(account.client, { title: 'Synced' });
	const { id } = await createDraft(account.client);
	await storeTestSession(services, account);
	const { store, persistor } = await renderApp(services);
	await waitFor(() => {
		expect(selectLocalDraft(store.getState(), id)).toBeDefined();
		expect(selectLocalDraft(store.getState(), synced.id)).toBeDefined();
	});
	const { uploadPhoto } = standIn.routes;
	standIn.routes.uploadPhoto = () => Promise.reject(new StandInError(503, 'service_unavailable'));
	act(() =>
		store.dispatch(
			editDraft(id, (document) => {
				document.title = EDITED_TITLE;
				document.offices[0]!.candidates[0]!.photoName = PHOTO_NAME;
			}),
		),
	);
	return {
		standIn,
		services,
		store,
		persistor,
		account,
		colleague,
		allowSync: () => (standIn.routes.uploadPhoto = uploadPhoto),
		removeFromTeam: () => colleague.client.removeTeamMember({ accountId: account.accountId }),
		refetchQueries: () => act(() => void store.dispatch(invalidateServerData())),
	};
}

async function renderAfterRemoval() {
	const app = await renderWithUnsyncedDraft();
	await app.removeFromTeam();
	app.refetchQueries();
	await screen.findByText('You are not in an organisation');
	app.allowSync();
	return app;
}

async function joinTeam(account: TestAccount, inviter: TestAccount, role: Role = 'organiser') {
	const invitationRequest = { email: account.email, role };
	const { id } = await inviter.client.sendInvitation({ invitationRequest });
	await account.client.acceptInvitation({ invitationId: id });
}

/** Gives an organiser a draft that no server has, then moves their account to another organisation. */
async function renderAfterRemoteOrganisationChange() {
	const { standIn, services } = await createTestDevice();
	const colleague = await createOrganiser(standIn);
	const account = await createTeamMember(standIn, colleague, 'organiser');
	await storeTestSession(services, account);
	const { store, persistor } = await renderApp(services);
	await screen.findByText('Create your first election');
	const { saveDraft } = standIn.routes;
	standIn.routes.saveDraft = () => Promise.reject(new StandInError(503, 'service_unavailable'));
	const id = store.dispatch(startDraft());
	act(() => store.dispatch(editDraft(id, (document) => (document.title = EDITED_TITLE))));
	await act(() => store.dispatch(syncEditedDrafts()));
	await colleague.client.removeTeamMember({ accountId: account.accountId });
	const inviter = await createOrganiser(standIn, { organisationName: 'Harbour Guild' });
	await joinTeam(account, inviter);
	standIn.routes.saveDraft = saveDraft;
	return { services, store, persistor, account, inviter, id };
}

async function listTitles({ client }: TestAccount) {
	return (await client.listElections({})).items.map(({ title }) => title).sort();
}

async function expectRetainedDraft() {
	navigateTo('Account');
	expect(await screen.findByText('Unsent drafts')).toBeOnTheScreen();
	expect(screen.getByText(EDITED_TITLE)).toBeOnTheScreen();
}

test('removal from the team keeps an unsynced draft and its photo across a restart', async () => {
	const { services, persistor } = await renderAfterRemoval();
	await persistor.flush();
	screen.unmount();

	await renderApp(services);

	expect(await screen.findByText(EDITED_TITLE)).toBeOnTheScreen();
	expect(services.photos.deletePhoto).not.toHaveBeenCalled();
});

test('removal from the team deletes the copies of synced drafts', async () => {
	const { services, persistor } = await renderAfterRemoval();

	await persistor.flush();

	expect(await services.storage.getItem('persist:tallyseal')).not.toContain('Synced');
});

test('rejoining as an organiser sends the retained edits to the same draft', async () => {
	const { account, colleague, refetchQueries } = await renderAfterRemoval();

	await joinTeam(account, colleague);
	refetchQueries();

	await waitFor(async () => expect(await listTitles(colleague)).toEqual([EDITED_TITLE, 'Synced']));
	expect(screen.queryByText('Unsent drafts')).toBeNull();
});

test('rejoining as an observer keeps the drafts retained', async () => {
	const { store, account, colleague, removeFromTeam, refetchQueries } =
		await renderWithUnsyncedDraft();

	await removeFromTeam();
	await joinTeam(account, colleague, 'observer');
	refetchQueries();
	await waitFor(() => expect(selectRole(store.getState())).toBe('observer'));

	await expectRetainedDraft();
	expect(screen.queryByRole('button', { name: 'Move here' })).toBeNull();
});

test('another organisation receives retained drafts only on request', async () => {
	const { standIn, account, refetchQueries } = await renderAfterRemoval();
	const inviter = await createOrganiser(standIn, { organisationName: 'Harbour Guild' });
	await joinTeam(account, inviter);
	refetchQueries();
	await screen.findByRole('tab', { name: 'Polls' });
	await expectRetainedDraft();
	expect(await listTitles(inviter)).toEqual([]);

	await pressButton('Move here');

	await waitFor(async () => expect(await listTitles(inviter)).toEqual([EDITED_TITLE]));
});

test('a new draft is not sent to an organisation that was joined on another device', async () => {
	const { store, inviter } = await renderAfterRemoteOrganisationChange();

	await act(() => store.dispatch(syncEditedDrafts()));

	expect(await listTitles(inviter)).toEqual([]);
	await expectRetainedDraft();
});

test("the former organisation's screens close when a sync finds the change", async () => {
	const { store, id } = await renderAfterRemoteOrganisationChange();
	navigateTo('ElectionEditor', { electionId: id });

	await act(() => store.dispatch(syncEditedDrafts()));

	await screen.findByText('Harbour Guild');
	expect(navigationRef.getCurrentRoute()?.name).toBe('Elections');
});

test('a new draft is retained if the keychain lost the former session', async () => {
	const { services, persistor, account, inviter } = await renderAfterRemoteOrganisationChange();
	await persistor.flush();
	screen.unmount();
	await services.keychain.deleteSecret('session');
	await renderApp(services);
	navigateTo('SignIn');

	await submitSignIn(account.email);

	await screen.findByText('Harbour Guild');
	await expectRetainedDraft();
	expect(await listTitles(inviter)).toEqual([]);
});

test('a change of organisation during an expired session retains the drafts', async () => {
	const { standIn, account, removeFromTeam } = await renderWithUnsyncedDraft();
	await removeFromTeam();
	await joinTeam(account, await createOrganiser(standIn, { organisationName: 'Harbour Guild' }));
	await expireSession(standIn);

	await submitSignIn(account.email);

	await screen.findByText('Harbour Guild');
	await expectRetainedDraft();
});

test("drafts are hidden from another account, and sent on their own account's return", async () => {
	const { store, account, colleague, allowSync } = await renderWithUnsyncedDraft();
	const switchAccount = async ({ sessionToken, client }: TestAccount) => {
		const session = { token: sessionToken, account: await client.getAccount() };
		await act(() => store.dispatch(startSession(session)));
	};
	await switchAccount(colleague);
	allowSync();
	navigateTo('Account');
	await screen.findByLabelText(colleague.email);
	expect(screen.queryByText(EDITED_TITLE, { includeHiddenElements: true })).toBeNull();

	await switchAccount(account);

	await waitFor(async () => expect(await listTitles(colleague)).toContain(EDITED_TITLE));
});

test('deleting retained drafts after the confirmation deletes their photos', async () => {
	const { services } = await renderAfterRemoval();

	await pressButton('Delete');
	await pressDialogButton('Delete your unsent changes?', 'Delete for good');

	await waitFor(() => expect(services.photos.deletePhoto).toHaveBeenCalledWith(PHOTO_NAME));
	expect(screen.queryByText(EDITED_TITLE)).toBeNull();
});

test.each([
	{ kind: 'an unsynced', render: renderWithUnsyncedDraft, expectedEnd: 'to keep them.' },
	{ kind: 'a retained', render: renderAfterRemoval, expectedEnd: 'deletes them.' },
])('Sign out warns about $kind draft', async ({ render, expectedEnd }) => {
	await render();
	navigateTo('Account');

	await pressButton('Sign out');

	const expectedMessage = new RegExp(`^1 draft has changes .* ${expectedEnd}$`);
	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a confirmed sign-out deletes retained drafts', async () => {
	const { services } = await renderAfterRemoval();
	navigateTo('Account');

	await pressButton('Sign out');
	await pressDialogButton('Sign out?', 'Sign out');

	await waitFor(() => expect(services.photos.deletePhoto).toHaveBeenCalledWith(PHOTO_NAME));
	expect(await services.storage.getItem('persist:tallyseal')).not.toContain(EDITED_TITLE);
});

test('a sign-out deletes the drafts and their photos after the session has ended', async () => {
	const { standIn, services, store, account } = await renderWithUnsyncedDraft();
	await expireSession(standIn);

	await act(() => store.dispatch(signOut(account.accountId)));

	expect(services.photos.deletePhoto).toHaveBeenCalledWith(PHOTO_NAME);
	expect(await services.storage.getItem('persist:tallyseal')).not.toContain(EDITED_TITLE);
});

test('Delete account lists unsynced drafts under what is deleted', async () => {
	const { standIn } = await renderWithUnsyncedDraft();
	standIn.routes.getDeletionPlan = () => ({ deletesOrganisation: false, obstacle: null });

	navigateTo('DeleteAccount');

	expect(await screen.findByText(/^The changes to 1 draft/)).toBeOnTheScreen();
});
