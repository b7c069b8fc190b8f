import { getAccountsState } from '@tallyseal/dev/api-stand-in/routes/accounts';
import type { StandIn } from '@tallyseal/dev/api-stand-in/server';
import { TEST_PASSWORD } from '@tallyseal/dev/scenarios/accounts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLastSocket } from './fake-web-socket';

export async function pressButton(name: string | RegExp) {
	fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressDialogButton(dialogTitle: string, name: string) {
	await screen.findByText(dialogTitle);
	fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

export async function submitSignIn(email: string, password = TEST_PASSWORD) {
	fireEvent.changeText(await screen.findByLabelText('Email address'), email);
	fireEvent.changeText(screen.getByLabelText('Password'), password);
	await pressButton('Sign in');
}

export async function expireSession(standIn: StandIn) {
	getAccountsState(standIn).sessions.clear();
	act(() => getLastSocket().onclose?.({ code: 1008 }));
	await screen.findByText('Your session has ended');
}
