import type { WallClockTime } from '../services';

/** The pickers run in this zone, which has no clock changes, so every wall-clock time exists once. */
export const PICKER_TIME_ZONE = 'GMT';

export function toPickerDate(value: WallClockTime): Date {
	return new Date(`${value}:00Z`);
}

export function toWallClockTime(pickerDate: Date): WallClockTime {
	return pickerDate.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
