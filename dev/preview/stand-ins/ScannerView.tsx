import jsQR from 'jsqr';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ScannerViewProps } from '../../../apps/mobile/src/services';

async function decodeQrCode(image: Blob): Promise<string | null> {
	const bitmap = await createImageBitmap(image);
	const { width, height } = bitmap;
	const context = new OffscreenCanvas(width, height).getContext('2d')!;
	context.fillStyle = 'white';
	context.fillRect(0, 0, width, height);
	context.drawImage(bitmap, 0, 0);
	return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

export function ScannerView({ isActive, onScan, style }: ScannerViewProps): ReactElement {
	const [text, setText] = useState('');
	const [isCodeMissing, setIsCodeMissing] = useState(false);

	async function scanImage(input: HTMLInputElement) {
		const image = input.files?.[0];
		if (image === undefined) {
			return;
		}
		const decodedText = await decodeQrCode(image).catch(() => null);
		input.value = '';
		setIsCodeMissing(decodedText === null);
		if (decodedText !== null) {
			onScan(decodedText);
		}
	}

	return (
		<View style={style}>
			<fieldset className="scanner" aria-label="Simulated camera" disabled={!isActive}>
				<input
					aria-label="QR code text"
					placeholder="Paste a QR code's text, then press Enter"
					value={text}
					onChange={(event) => setText(event.target.value)}
					onKeyDown={(event) => event.key === 'Enter' && onScan(text)}
				/>
				<label>
					QR code image
					<input type="file" accept="image/*" onChange={(event) => scanImage(event.target)} />
				</label>
				{isCodeMissing && <p role="alert">That image has no QR code.</p>}
			</fieldset>
		</View>
	);
}
