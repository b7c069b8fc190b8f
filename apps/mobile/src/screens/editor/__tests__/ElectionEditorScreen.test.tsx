import { buildOffice } from '@tallyseal/dev/scenarios/elections';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { languageSelected } from '../../../store/language-slice';
import { openDraft, pressButton } from './open-draft';

const TWO_OFFICES = [
	buildOffice('Chair', 2, ['Ann Lee']),
	buildOffice('Treasurer', 1, ['Bob Ray']),
];

test('a problem that Publish marked goes away when its office is edited', async () => {
	await openDraft({ offices: TWO_OFFICES });
	await pressButton('Publish');

	await pressButton(/Office needs at least 2 candidates/);
	await pressButton('Decrease: Seats');

	expect(screen.queryByText('Office needs at least 2 candidates')).toBeNull();
});

test('Publish sends the latest edits and ends on the overview', async () => {
	const { account, id } = await openDraft();
	fireEvent.changeText(screen.getByLabelText('Title'), 'Renamed');

	await pressButton('Publish');
	await screen.findByText(/^Open for/);
	await pressButton('Publish and seal');

	await screen.findByText('Open for voting');
	expect(await account.client.getDraft({ electionId: id })).toMatchObject({
		state: 'open',
		draft: { title: 'Renamed' },
	});
});

test('offline, Publish is disabled and says "Reconnect to cast"', async () => {
	const { services } = await openDraft();

	act(() => services.connectivity.setOnline(false));

	expect(screen.getByText('Reconnect to cast')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('Publish says "Reconnect to cast" when the server is unreachable', async () => {
	await openDraft();
	const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No route'));

	await pressButton('Publish');

	const notice = await screen.findByText('Reconnect to cast').finally(() => fetchSpy.mockRestore());
	expect(notice).toBeOnTheScreen();
});

test('offices can be reordered', async () => {
	const { getLocalDraft } = await openDraft({ offices: TWO_OFFICES });

	await pressButton('Change order');
	await pressButton('Move up: Treasurer');

	expect(getLocalDraft()?.document.offices.map(({ title }) => title)).toEqual([
		'Treasurer',
		'Chair',
	]);
});

test('the rows of offices follow a change of language', async () => {
	const { store } = await openDraft({ offices: TWO_OFFICES });

	act(() => void store.dispatch(languageSelected('de')));

	expect(await screen.findByText(/^2 Sitze/)).toBeOnTheScreen();
});

test.each(['Wien', 'Vienna', 'Österreich', 'Austria'])(
	'in German, a search for "%s" finds the time zone of Vienna',
	async (search) => {
		const { store, getLocalDraft } = await openDraft();
		act(() => void store.dispatch(languageSelected('de')));
		await pressButton(/^Zeitzone/);

		fireEvent.changeText(screen.getByLabelText('Suchen'), search);
		fireEvent.press(screen.getByRole('radio', { name: /^Wien/ }));

		expect(getLocalDraft()?.document.timeZone).toBe('Europe/Vienna');
	},
);

test('an office that is left blank is dropped', async () => {
	const { getLocalDraft } = await openDraft();

	await pressButton('Add office');
	await pressButton('Done');

	expect(getLocalDraft()?.document.offices).toHaveLength(1);
});

test('removing an office asks first', async () => {
	const { getLocalDraft } = await openDraft();
	await pressButton(/^Chair/);

	await pressButton('Remove office');
	expect(getLocalDraft()?.document.offices).toHaveLength(1);
	await pressButton('Remove');

	await waitFor(() => expect(getLocalDraft()?.document.offices).toEqual([]));
});

test('control characters in pasted text are dropped and emoji are kept', async () => {
	const { getLocalDraft } = await openDraft();

	fireEvent.changeText(screen.getByLabelText('Title'), 'Vote\u000b 🗳\ud83d');

	expect(getLocalDraft()?.document.title).toBe('Vote 🗳');
});

test('a denied camera points to the photo library', async () => {
	const { services } = await openDraft();
	services.photos.pickPhoto.mockResolvedValue({ status: 'denied' });
	await pressButton(/^Chair/);
	await pressButton(/Ann Lee/);

	await pressButton('Take photo');

	expect(await screen.findByText(/You can choose a photo instead/)).toBeOnTheScreen();
});

test('deleting a draft removes it from the server and the Console', async () => {
	const { account } = await openDraft();

	await pressButton('Delete draft');
	await pressButton('Delete');

	expect(await screen.findByText('Create your first election')).toBeOnTheScreen();
	expect((await account.client.listElections({})).items).toEqual([]);
});
