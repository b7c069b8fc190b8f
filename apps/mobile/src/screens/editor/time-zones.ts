import { findCountryName, findTimeZoneCity, type Language } from '@tallyseal/i18n';
import { rawTimeZones } from '@vvo/tzdb';
import type { i18n } from 'i18next';
import type { SelectOption } from '../../components';

/**
 * Lists the time zones by their city in `language`, with `selectedTimeZone` first. A search also
 * matches the English names and the zone's largest cities.
 */
export function listTimeZoneOptions(
	instance: i18n,
	language: Language,
	selectedTimeZone: string,
): SelectOption<string>[] {
	const buildOption = (timeZone: string): SelectOption<string> => ({
		value: timeZone,
		label: findTimeZoneCity(instance, language, timeZone) ?? timeZone,
	});
	const collator = new Intl.Collator(language);
	const options = [
		buildOption('UTC'),
		...rawTimeZones.map(({ name, countryCode, countryName, mainCities }) => ({
			...buildOption(name),
			description: findCountryName(language, countryCode),
			keywords: [findTimeZoneCity(instance, 'en', name), countryName, ...mainCities].join(' '),
		})),
	].sort((first, second) => collator.compare(first.label, second.label));
	// A phone may report an alias that the list lacks, such as Asia/Calcutta.
	const selectedOption =
		options.find(({ value }) => value === selectedTimeZone) ?? buildOption(selectedTimeZone);
	return [selectedOption, ...options.filter((option) => option !== selectedOption)];
}
