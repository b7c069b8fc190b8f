import NativeDateTimePicker, {
	DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
	__esModule: true,
	default: () => null,
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ getCountry: () => 'GB' }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

const props = {
	// This time does not exist in Los Angeles.
	value: '2027-03-14T02:30',
	languageTag: 'en',
	labels: { title: 'Voting opens', confirm: 'Done', cancel: 'Cancel' },
	onConfirm: jest.fn(),
	onCancel: jest.fn(),
};
const INITIAL_OPTIONS = { value: new Date('2027-03-14T02:30Z'), timeZoneName: 'GMT' };

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
	const getDialog = () => (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
	const pickValue = (instant: string) =>
		act(() => getDialog().onValueChange({}, new Date(instant)));

	test('opens the date dialog in a zone without clock changes', () => {
		render(<AndroidDateTimePicker {...props} />);

		expect(getDialog()).toMatchObject({ mode: 'date', ...INITIAL_OPTIONS });
	});

	test('confirms after the date and then the time were picked', () => {
		render(<AndroidDateTimePicker {...props} />);

		pickValue('2027-03-28T02:30Z');
		expect(getDialog()).toMatchObject({ mode: 'time', value: new Date('2027-03-28T02:30Z') });
		pickValue('2027-03-28T18:00Z');

		expect(props.onConfirm.mock.calls).toEqual([['2027-03-28T18:00']]);
	});

	test('dismissing the time dialog discards the picked date', () => {
		render(<AndroidDateTimePicker {...props} />);
		pickValue('2027-03-28T02:30Z');

		getDialog().onDismiss();

		expect(props.onCancel).toHaveBeenCalledTimes(1);
		expect(props.onConfirm).not.toHaveBeenCalled();
	});

	test('new callbacks do not reopen the dialog', () => {
		render(<AndroidDateTimePicker {...props} />);

		screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

		expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
	});
});

describe('iOS', () => {
	const getPicker = () => screen.UNSAFE_getByType(NativeDateTimePicker);

	test('opens the picker in a zone without clock changes', () => {
		render(<IosDateTimePicker {...props} />);

		expect(getPicker().props).toMatchObject(INITIAL_OPTIONS);
	});

	test("combines the app's language with the device's region", () => {
		render(<IosDateTimePicker {...props} />);

		expect(getPicker().props.locale).toBe('en-GB');
	});

	test.each([
		{ label: 'Done', expected: [['2027-03-28T18:00']] },
		{ label: 'Cancel', expected: [] },
	])('$label after a change confirms $expected', ({ label, expected }) => {
		render(<IosDateTimePicker {...props} />);
		fireEvent(getPicker(), 'valueChange', {}, new Date('2027-03-28T18:00Z'));

		fireEvent.press(screen.getByRole('button', { name: label }));

		expect(props.onConfirm.mock.calls).toEqual(expected);
	});
});
