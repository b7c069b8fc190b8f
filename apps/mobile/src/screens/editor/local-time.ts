import { tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the wall-clock time of `instant` in `timeZone`, formatted `YYYY-MM-DDTHH:mm:ss`. */
export function toLocalTime(instant: number, timeZone: string): string {
	return new Date(instant + getOffsetMs(instant, timeZone)).toISOString().slice(0, 19);
}

/** Reads a wall-clock time as if it were UTC, for arithmetic and display that ignore zones. */
export function parseAsUtc(localTime: string): number {
	return Date.parse(`${localTime}Z`);
}

/**
 * Returns the first instant at which clocks in `timeZone` show `localTime`, as the server does, or
 * null if a daylight saving transition skips it.
 */
export function resolveLocalTime(localTime: string, timeZone: string): number | null {
	const wallClockMs = parseAsUtc(localTime);
	// The offsets of the day before and the day after cover both sides of any transition.
	const instants = [-DAY_MS, DAY_MS].map(
		(shift) => wallClockMs - getOffsetMs(wallClockMs + shift, timeZone),
	);
	return (
		instants.find((instant) => instant + getOffsetMs(instant, timeZone) === wallClockMs) ?? null
	);
}

function getOffsetMs(instant: number, timeZone: string): number {
	return Math.round(tzOffset(timeZone, new Date(instant)) * MINUTE_MS);
}
