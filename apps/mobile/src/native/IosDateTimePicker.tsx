import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Button, Modal, PlatformColor, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DateTimePickerProps } from '../services';
import { PICKER_TIME_ZONE, toPickerDate, toWallClockTime } from './wall-clock';

/** A sheet with a draft value: the iOS picker reports every change and has no buttons. */
export function IosDateTimePicker({
	value,
	languageTag,
	labels,
	onConfirm,
	onCancel,
}: DateTimePickerProps): ReactElement {
	const [draft, setDraft] = useState(() => toPickerDate(value));
	const insets = useSafeAreaInsets();
	return (
		<Modal transparent animationType="fade" onRequestClose={onCancel}>
			<View style={styles.backdrop}>
				<View
					style={[styles.sheet, { paddingBottom: insets.bottom }]}
					onAccessibilityEscape={onCancel}
				>
					<View style={styles.toolbar}>
						<Button title={labels.cancel} onPress={onCancel} />
						<Text role="heading" style={styles.title}>
							{labels.title}
						</Text>
						<Button title={labels.confirm} onPress={() => onConfirm(toWallClockTime(draft))} />
					</View>
					<NativeDateTimePicker
						mode="datetime"
						display="inline"
						locale={languageTag}
						timeZoneName={PICKER_TIME_ZONE}
						value={draft}
						onValueChange={(_event, date) => setDraft(date)}
						style={styles.picker}
					/>
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
	sheet: {
		borderTopLeftRadius: 16,
		borderTopRightRadius: 16,
		backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
	},
	toolbar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
	title: {
		flex: 1,
		textAlign: 'center',
		fontSize: 17,
		fontWeight: '600',
		color: PlatformColor('label'),
	},
	picker: { alignSelf: 'center' },
});
