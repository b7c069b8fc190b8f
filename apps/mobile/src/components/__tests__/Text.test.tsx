import { screen } from '@testing-library/react-native';

import { Text } from '..';
import { renderComponent } from './render-component';

const LONG_ADDRESS = 'rosa.ferreira@alder.example.org';

test('a long address can wrap before its @ and its dots', () => {
	renderComponent(<Text>{`Sent to ${LONG_ADDRESS}.`}</Text>);

	const expectedParts = ['Sent to rosa', '.ferreira', '@alder', '.example', '.org.'];
	expect(screen.getByText(expectedParts.join('\u200b'))).toBeOnTheScreen();
});

test('the screen reader gets a long address unchanged', () => {
	renderComponent(<Text>{LONG_ADDRESS}</Text>);

	expect(screen.getByLabelText(LONG_ADDRESS)).toBeOnTheScreen();
});

test('a long address that can be copied is unchanged', () => {
	renderComponent(<Text selectable>{LONG_ADDRESS}</Text>);

	expect(screen.getByText(LONG_ADDRESS)).toBeOnTheScreen();
});

test('a short address stays whole', () => {
	renderComponent(<Text>ann@example.org</Text>);

	expect(screen.getByText('ann@example.org')).toBeOnTheScreen();
});
