import { createDraft, type DraftOptions } from '@tallyseal/dev/scenarios/elections';
import { fireEvent, screen } from '@testing-library/react-native';
import { selectLocalDraft } from '../../../store/drafts-slice';
import { createTestDevice, navigateTo, renderApp } from '../../../testing';
import { signInTestDevice } from '../../account/__tests__/sign-in-test-device';

/** Signs an organiser in and opens a draft of the stand-in in the editor. */
export async function openDraft(options?: DraftOptions) {
	const device = await createTestDevice();
	const account = await signInTestDevice(device);
	const { id } = await createDraft(account.client, options);
	const app = await renderApp(device.services);
	navigateTo('ElectionEditor', { electionId: id });
	await screen.findByLabelText('Title');
	return {
		...device,
		...app,
		account,
		id,
		getLocalDraft: () => selectLocalDraft(app.store.getState(), id),
		fetchServerDraft: async () => (await account.client.getDraft({ electionId: id })).draft,
	};
}

export async function pressButton(name: string | RegExp) {
	fireEvent.press(await screen.findByRole('button', { name }));
}
