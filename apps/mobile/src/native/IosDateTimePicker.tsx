import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Button, Modal, PlatformColor, ScrollView, StyleSheet, Text, View } from 'react-native';
import { getCountry } from 'react-native-localize';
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
		<Modal
			transparent
			animationType="fade"
			supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
			onRequestClose={onCancel}
		>
			<View style={styles.backdrop}>
				<View
					style={[
						styles.sheet,
						{
							marginTop: insets.top,
							paddingBottom: insets.bottom,
							paddingLeft: insets.left,
							paddingRight: insets.right,
						},
					]}
					onAccessibilityEscape={onCancel}
				>
					<View style={styles.toolbar}>
						<Button title={labels.cancel} onPress={onCancel} />
						<Text role="heading" style={styles.title}>
							{labels.title}
						</Text>
						<Button title={labels.confirm} onPress={() => onConfirm(toWallClockTime(draft))} />
					</View>
					{/* The calendar is taller than an iPhone in landscape. */}
					<ScrollView alwaysBounceVertical={false}>
						<NativeDateTimePicker
							mode="datetime"
							display="inline"
							// A bare "en" would select the 12-hour clock and weeks that start on Sunday.
							locale={`${languageTag}-${getCountry()}`}
							timeZoneName={PICKER_TIME_ZONE}
							value={draft}
							onValueChange={(_event, date) => setDraft(date)}
							style={styles.picker}
						/>
					</ScrollView>
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
	sheet: {
		flexShrink: 1,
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
