import { type ReactElement, useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
	type Barcode,
	type TargetBarcodeFormat,
	useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { ScannerViewProps } from '../services';

// A constant, because a new array would recreate the scanner output on each render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

function subscribeToAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener('change', onChange);
	return () => subscription.remove();
}

/** Replaces the library's `CodeScanner`, which throws while the camera list is still loading. */
export function ScannerView({ isActive, onScan, onError, style }: ScannerViewProps): ReactElement {
	const device = useCameraDevice('back');
	const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
	const reportedTexts = useRef(new Set<string>());
	useEffect(() => reportedTexts.current.clear(), [isActive]);

	function reportNewCode(barcodes: Barcode[]) {
		const text = barcodes
			.map((barcode) => barcode.rawValue)
			.find((rawValue) => rawValue !== undefined && !reportedTexts.current.has(rawValue));
		if (isActive && text !== undefined) {
			reportedTexts.current.add(text);
			onScan(text);
		}
	}

	const output = useBarcodeScannerOutput({
		barcodeFormats: BARCODE_FORMATS,
		// The QR code of a key share is too dense for the preview resolution.
		outputResolution: 'full',
		onBarcodeScanned: reportNewCode,
		onError,
	});

	return (
		<View style={style}>
			{device !== undefined && (
				<Camera
					style={StyleSheet.absoluteFill}
					device={device}
					outputs={[output]}
					isActive={isActive && appState === 'active'}
					onError={onError}
				/>
			)}
		</View>
	);
}
