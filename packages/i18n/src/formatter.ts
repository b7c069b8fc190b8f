import { tz } from '@date-fns/tz';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import type { i18n } from 'i18next';
import type { Language } from './languages';
import type { Namespaces } from './namespaces';
import { findTimeZoneCity, formatUtcOffset } from './time-zones';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, fr, es, de, it, pt, nl, pl };
const DURATION_UNITS = ['days', 'hours', 'minutes'] as const;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export type DateStyle = keyof Namespaces['formats']['patterns'];

/** An ISO 8601 string with an offset, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export interface Formatter {
	/** Formats `instant` in `timeZone`, by default the device's. */
	formatDate: (instant: Instant, style: DateStyle, timeZone?: string) => string;
	/** Names the time zone too: "Fri 12 March, 20:00 London time". */
	formatZonedTime: (instant: Instant, timeZone: string, style?: DateStyle) => string;
	/** Names `timeZone` with its offset at `instant`: "Paris time (UTC+01:00)". */
	formatTimeZone: (instant: Instant, timeZone: string) => string;
	/** "3 days ago" or "in 2 hours". */
	formatRelativeTime: (instant: Instant, now: Instant) => string;
	/** "4 days 11 hours", exact to the minute. */
	formatDuration: (durationMs: number) => string;
	formatNumber: (value: number) => string;
	/** Shows every digit of the decimal `amount`, which has at most 15. */
	formatAmount: (amount: string, currency: string) => string;
	/** `part` of `total` as a whole percentage; 0% when `total` is 0. */
	formatPercent: (part: number, total: number) => string;
}

function splitDuration(durationMs: number): Record<(typeof DURATION_UNITS)[number], number> {
	const totalMinutes = Math.round(durationMs / 60_000);
	return {
		days: Math.floor(totalMinutes / MINUTES_PER_DAY),
		hours: Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
		minutes: totalMinutes % MINUTES_PER_HOUR,
	};
}

export function createFormatter(instance: i18n, language: Language): Formatter {
	const locale = DATE_LOCALES[language];
	const t = instance.getFixedT(language, 'formats');
	const numberFormat = new Intl.NumberFormat(locale.code);
	const percentFormat = new Intl.NumberFormat(locale.code, { style: 'percent' });
	const formatDate: Formatter['formatDate'] = (instant, style, timeZone) =>
		format(instant, t(`patterns.${style}`), { locale, in: timeZone ? tz(timeZone) : undefined });
	return {
		formatDate,
		formatZonedTime: (instant, timeZone, style = 'dateTime') => {
			const time = formatDate(instant, style, timeZone);
			const city = findTimeZoneCity(instance, language, timeZone);
			return city
				? t('zonedTime', { time, city })
				: `${time} ${formatUtcOffset(new Date(instant).getTime(), timeZone)}`;
		},
		formatTimeZone: (instant, timeZone) => {
			const city = findTimeZoneCity(instance, language, timeZone);
			const offset = formatUtcOffset(new Date(instant).getTime(), timeZone);
			return city ? t('timeZone', { city, offset }) : offset;
		},
		formatRelativeTime: (instant, now) =>
			formatDistanceStrict(instant, now, { locale, addSuffix: true }),
		// Not date-fns's `formatDuration`, which omits the number 1 in Polish.
		formatDuration: (durationMs) => {
			const counts = splitDuration(durationMs);
			return DURATION_UNITS.filter((unit) => counts[unit] > 0)
				.map((unit) => t(`duration.${unit}`, { count: counts[unit] }))
				.join(' ');
		},
		formatNumber: (value) => numberFormat.format(value),
		formatAmount: (amount, currency) => {
			const digitCount = amount.split('.')[1]?.length ?? 0;
			return new Intl.NumberFormat(locale.code, {
				style: 'currency',
				currency,
				minimumFractionDigits: digitCount,
				maximumFractionDigits: digitCount,
			}).format(Number(amount));
		},
		formatPercent: (part, total) => percentFormat.format(total === 0 ? 0 : part / total),
	};
}
