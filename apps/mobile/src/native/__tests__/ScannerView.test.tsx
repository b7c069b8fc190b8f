import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { ScannerView } from '../ScannerView';

jest.mock('react-native-vision-camera', () => ({ Camera: () => null, useCameraDevice: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
	useBarcodeScannerOutput: jest.fn(),
}));

const onScan = jest.fn();
const createScanner = (isActive = true) => (
	<ScannerView isActive={isActive} onScan={onScan} onError={jest.fn()} />
);

function emitFrame(...rawValues: (string | undefined)[]) {
	const [options] = (useBarcodeScannerOutput as jest.Mock).mock.lastCall;
	options.onBarcodeScanned(rawValues.map((rawValue) => ({ rawValue })));
}

beforeEach(() => {
	jest.clearAllMocks();
	(useCameraDevice as jest.Mock).mockReturnValue({ id: 'back' });
	AppState.currentState = 'active';
});

test('reports each code once while it stays in view, and skips codes without text', () => {
	render(createScanner());

	[1, 2, 3].forEach(() => emitFrame(undefined, 'first', 'second'));

	expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('reports the same code again after a pause', () => {
	render(createScanner());
	emitFrame('code');

	screen.rerender(createScanner(false));
	screen.rerender(createScanner(true));
	emitFrame('code');

	expect(onScan).toHaveBeenCalledTimes(2);
});

test('ignores a frame that arrives after a pause began', () => {
	render(createScanner(false));

	emitFrame('code');

	expect(onScan).not.toHaveBeenCalled();
});

test('pauses the camera in the background', () => {
	render(createScanner());
	expect(screen.UNSAFE_getByType(Camera).props.isActive).toBe(true);

	AppState.currentState = 'background';
	act(() => jest.mocked(AppState.addEventListener).mock.lastCall![1]('background'));

	expect(screen.UNSAFE_getByType(Camera).props.isActive).toBe(false);
});

test('shows no camera while the device list is loading', () => {
	jest.mocked(useCameraDevice).mockReturnValue(undefined);

	render(createScanner());

	expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});
