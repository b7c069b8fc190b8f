import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../services';
import { PICKER_TIME_ZONE, toPickerDate, toWallClockTime } from './wall-clock';

/** Opens Android's date dialog and then its time dialog. */
export function AndroidDateTimePicker({
	value,
	labels,
	onConfirm,
	onCancel,
}: DateTimePickerProps): null {
	const [pickedDay, setPickedDay] = useState<Date | null>(null);
	const mode = pickedDay === null ? 'date' : 'time';

	const confirmSelection = useEffectEvent((date: Date) => onConfirm(toWallClockTime(date)));
	const cancelSelection = useEffectEvent(() => onCancel());
	// The library's own component reopens the dialog whenever a callback's identity changes.
	const openDialog = useEffectEvent(() => {
		DateTimePickerAndroid.open({
			mode,
			value: pickedDay ?? toPickerDate(value),
			timeZoneName: PICKER_TIME_ZONE,
			positiveButton: { label: labels.confirm },
			negativeButton: { label: labels.cancel },
			onValueChange: (_event, date) =>
				mode === 'date' ? setPickedDay(date) : confirmSelection(date),
			onDismiss: () => cancelSelection(),
			onError: () => cancelSelection(),
		});
	});

	useEffect(() => {
		openDialog();
		return () => void DateTimePickerAndroid.dismiss(mode);
	}, [mode]);

	return null;
}
