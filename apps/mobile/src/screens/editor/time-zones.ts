import { getTimeZoneCity } from '@tallyseal/i18n';
import { rawTimeZones } from '@vvo/tzdb';
import type { SelectOption } from '../../components';

/** Lists the time zones by city, with `selectedTimeZone` first. The description aids the search. */
export function listTimeZoneOptions(selectedTimeZone: string): SelectOption<string>[] {
	const options = rawTimeZones
		.map(({ name, countryName, mainCities }) => {
			const label = getTimeZoneCity(name);
			const otherCities = mainCities.filter((city) => city !== label);
			return { value: name, label, description: [countryName, ...otherCities].join(', ') };
		})
		.concat({ value: 'UTC', label: 'UTC', description: '' })
		.sort((first, second) => (first.label < second.label ? -1 : 1));
	// A phone may report an alias that the list lacks, such as Asia/Calcutta.
	const selectedOption = options.find(({ value }) => value === selectedTimeZone) ?? {
		value: selectedTimeZone,
		label: getTimeZoneCity(selectedTimeZone),
	};
	return [selectedOption, ...options.filter((option) => option !== selectedOption)];
}
