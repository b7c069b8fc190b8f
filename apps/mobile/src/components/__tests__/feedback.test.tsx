import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button, Countdown, ErrorBoundary, PagedList, QueryState, Text } from '..';
import { renderComponent } from './render-component';

const NETWORK_ERROR = { code: 'network_error', params: {} };

afterEach(() => {
	jest.useRealTimers();
});

test('a busy button ignores presses', () => {
	const onPress = jest.fn();
	renderComponent(<Button busy label="Save" onPress={onPress} />);
	fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
	expect(onPress).not.toHaveBeenCalled();
});

test('a failed first load offers Retry', () => {
	const refetch = jest.fn();
	renderComponent(
		<QueryState query={{ error: NETWORK_ERROR, isFetching: false, refetch }}>
			{() => null}
		</QueryState>,
	);
	fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
	expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refetch keeps the content', () => {
	const query = {
		currentData: 'Content',
		error: NETWORK_ERROR,
		isFetching: false,
		refetch: jest.fn(),
	};
	renderComponent(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
	expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('a list that failed to load does not claim to be empty', () => {
	const query = {
		items: [],
		error: NETWORK_ERROR,
		isLoading: false,
		isFetchingNextPage: false,
		hasNextPage: false,
		fetchNextPage: jest.fn(),
		refetch: jest.fn(),
	};
	renderComponent(
		<PagedList
			query={query}
			getKey={String}
			renderItem={() => null}
			empty={<Text>Nothing yet</Text>}
		/>,
	);
	expect(screen.getByText(/could not reach the server/)).toBeOnTheScreen();
	expect(screen.queryByText('Nothing yet')).toBeNull();
});

test('a countdown elapses once, by the server’s clock', () => {
	jest.useFakeTimers({ now: Date.parse('2027-03-12T19:00:00Z') });
	const onElapsed = jest.fn();
	renderComponent(
		<Countdown target="2027-03-12T20:00:03Z" clockOffsetMs={3_600_000} onElapsed={onElapsed} />,
	);
	act(() => jest.advanceTimersByTime(2000));
	expect(onElapsed).not.toHaveBeenCalled();
	act(() => jest.advanceTimersByTime(5000));
	expect(onElapsed).toHaveBeenCalledTimes(1);
});

test('the error boundary can mount a crashed subtree again', () => {
	const consoleError = jest.spyOn(console, 'error').mockImplementation();
	let shouldThrow = true;
	const UnstableContent = () => {
		if (shouldThrow) {
			throw new Error('Render failure');
		}
		return <Text>Recovered</Text>;
	};
	renderComponent(
		<ErrorBoundary>
			<UnstableContent />
		</ErrorBoundary>,
	);
	shouldThrow = false;
	fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
	expect(screen.getByText('Recovered')).toBeOnTheScreen();
	consoleError.mockRestore();
});
