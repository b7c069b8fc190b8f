import type { ComponentType } from 'react';

/** A date and time without a zone, formatted `YYYY-MM-DDTHH:mm`. */
export type WallClockTime = string;

export interface DateTimePickerProps {
	/** The initial selection. */
	value: WallClockTime;
	/** The app's language, without a region. */
	languageTag: string;
	labels: { title: string; confirm: string; cancel: string };
	onConfirm: (value: WallClockTime) => void;
	onCancel: () => void;
}

/**
 * A modal picker that is open while it is mounted: unmount it in `onConfirm` and `onCancel`.
 * The device's time zone never alters the value.
 */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
