import { type ReactElement, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type {
	DateTimePickerProps,
	PdfViewProps,
	ScannerViewProps,
} from '../../apps/mobile/src/services';

/** Scan with `fireEvent.changeText(screen.getByLabelText('QR code text'), text)`. */
export function FakeScannerView({ isActive, onScan }: ScannerViewProps): ReactElement {
	return <TextInput aria-label="QR code text" editable={isActive} onChangeText={onScan} />;
}

/** Change the text of the input "Date and time", then press the button `labels.confirm`. */
export function FakeDateTimePicker({
	value,
	labels,
	onConfirm,
	onCancel,
}: DateTimePickerProps): ReactElement {
	const [selection, setSelection] = useState(value);
	return (
		<View>
			<TextInput aria-label="Date and time" value={selection} onChangeText={setSelection} />
			<Button title={labels.cancel} onPress={onCancel} />
			<Button title={labels.confirm} onPress={() => onConfirm(selection)} />
		</View>
	);
}

export function FakePdfView({ file, accessibilityLabel }: PdfViewProps): ReactElement {
	return <View accessible aria-label={accessibilityLabel} testID={`pdf:${file.name}`} />;
}
