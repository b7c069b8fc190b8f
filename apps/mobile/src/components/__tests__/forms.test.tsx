import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import {
	Button,
	FormError,
	FormTextField,
	matchesSearch,
	sanitiseCodeInput,
	SelectField,
	TextField,
	useServerErrors,
} from '..';
import { renderComponent } from './render-component';

function FailingForm({ error }: { error: object }) {
	const form = useForm({ defaultValues: { code: 'typed' } });
	const showErrors = useServerErrors(form, { unknown_credential: 'code' });
	return (
		<>
			<FormTextField control={form.control} name="code" label="Code" />
			<FormError control={form.control} />
			<Button label="Send" onPress={form.handleSubmit(() => showErrors(error))} />
		</>
	);
}

async function submitWithError(code: string, params = {}) {
	renderComponent(<FailingForm error={{ code, params }} />);
	fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a field error of the server appears on that field, which keeps its text', async () => {
	await submitWithError('invalid_input', {
		fields: { code: { code: 'already_voted', params: {} } },
	});
	expect(await screen.findByHintText(/already voted/)).toHaveDisplayValue('typed');
});

test('an error code that is mapped to a field appears on that field', async () => {
	await submitWithError('unknown_credential');
	expect(await screen.findByHintText(/do not recognise/)).toBeOnTheScreen();
});

test('an error that belongs to no field appears in FormError', async () => {
	await submitWithError('network_error');
	expect(await screen.findByText(/could not reach the server/)).toBeOnTheScreen();
	expect(screen.queryByHintText(/could not reach/)).toBeNull();
});

test('a password is hidden until it is revealed', () => {
	renderComponent(<TextField label="Password" kind="password" value="secret" />);
	expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
	fireEvent.press(screen.getByRole('button', { name: 'Show what you typed' }));
	expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a long select list can be searched', () => {
	const onChange = jest.fn();
	const options = Array.from({ length: 400 }, (_, value) => ({ value, label: `Zone ${value}` }));
	renderComponent(<SelectField label="Zone" options={options} value={null} onChange={onChange} />);
	fireEvent.press(screen.getByRole('button', { name: /Zone/ }));
	fireEvent.changeText(screen.getByLabelText('Search'), 'zone 399');
	fireEvent.press(screen.getByRole('radio'));
	expect(onChange).toHaveBeenCalledWith(399);
});

test.each([
	{ text: 'Zürich', search: 'zurich', expected: true },
	{ text: 'Zurich', search: 'ZÜR', expected: true },
	{ text: 'Małgorzata Żak', search: ' zak malg ', expected: true },
	{ text: "Siobhán O'Brien", search: 'O’Brien', expected: true },
	{ text: 'Siobhán O’Brien', search: 'obrien', expected: true },
	{ text: 'Jean Pierre Roy', search: 'Roy, Jean-Pierre', expected: true },
	{ text: 'Søren Weiß', search: 'soren weiss', expected: true },
	{ text: 'Aylin Yılmaz', search: 'yilmaz', expected: true },
	{ text: 'Zürich', search: '', expected: true },
	{ text: 'Zürich', search: 'zurich bern', expected: false },
])('$text matches the search $search: $expected', ({ text, search, expected }) => {
	expect(matchesSearch(text, search)).toBe(expected);
});

test.each([
	{ text: ' 7kqm-4xd9 r2tw\n', expected: '7KQM4XD9R2TW' },
	{ text: 'oOiIlL', expected: '001111' },
	{ text: '7KQM4XD9R2TWEXTRA', expected: '7KQM4XD9R2TW' },
	{ text: 'u!é7', expected: '7' },
])('the code input $text becomes $expected', ({ text, expected }) => {
	expect(sanitiseCodeInput(text, 12)).toBe(expected);
});
