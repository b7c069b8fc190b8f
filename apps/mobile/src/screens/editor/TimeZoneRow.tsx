import { findTimeZoneCity, formatUtcOffset } from '@tallyseal/i18n';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SelectSheet } from '../../components';
import { useLanguage } from '../../hooks';
import { listTimeZoneOptions } from './time-zones';

interface TimeZoneRowProps {
	timeZone: string;
	/** The row shows the zone's UTC offset at this instant. */
	instant: number;
	onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ timeZone, instant, onChange }: TimeZoneRowProps): ReactElement {
	const { t, i18n } = useTranslation('editor');
	const language = useLanguage();
	const [isPicking, setIsPicking] = useState(false);
	const options = useMemo(
		() => listTimeZoneOptions(i18n, language, timeZone),
		[i18n, language, timeZone],
	);
	const city = findTimeZoneCity(i18n, language, timeZone);
	const offset = formatUtcOffset(instant, timeZone);
	return (
		<>
			<ListRow
				title={t('schedule.timeZone')}
				value={city ? t('schedule.timeZoneValue', { city, offset }) : offset}
				onPress={() => setIsPicking(true)}
			/>
			<SelectSheet
				visible={isPicking}
				title={t('schedule.timeZone')}
				options={options}
				value={timeZone}
				onChange={onChange}
				onClose={() => setIsPicking(false)}
			/>
		</>
	);
}
