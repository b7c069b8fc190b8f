/** Names IANA time zones. The server's `core/time_zones.py` applies the same rules. */
import { tzOffset } from '@date-fns/tz';
import type { i18n } from 'i18next';
import type { Language } from './languages';

/** Returns CLDR's city for `timeZone`, or null for a zone without one, such as UTC. */
export function findTimeZoneCity(
	instance: i18n,
	language: Language,
	timeZone: string,
): string | null {
	const hasCitySegment = timeZone.includes('/') && !timeZone.startsWith('Etc/');
	const lastSegment = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
	const defaultValue = hasCitySegment ? lastSegment : '';
	return instance.t(`cities:${timeZone}`, { lng: language, defaultValue }) || null;
}

/** Returns, for example, "UTC+05:30", or "UTC" for a zero offset. */
export function formatUtcOffset(instant: number, timeZone: string): string {
	const offsetMinutes = tzOffset(timeZone, new Date(instant));
	if (offsetMinutes === 0) {
		return 'UTC';
	}
	const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
	return `UTC${offsetMinutes < 0 ? '−' : '+'}${hoursAndMinutes}`;
}
