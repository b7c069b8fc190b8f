import './intl-base';
import '../../native/intl-polyfills';

import { createI18n, formatUtcOffset } from '@tallyseal/i18n';

import { resolveLocalTime, toLocalTime } from '../../screens/editor/local-time';

interface IntlInput {
	counts: number[];
	localTimes: { localTime: string; timeZone: string }[];
}

export interface IntlOutput {
	polishTexts: string[];
	conversions: ({ instant: string; localTime: string; offset: string } | null)[];
}

function convertLocalTime(localTime: string, timeZone: string): IntlOutput['conversions'][number] {
	const instant = resolveLocalTime(localTime, timeZone);
	return instant === null
		? null
		: {
				instant: new Date(instant).toISOString(),
				localTime: toLocalTime(instant, timeZone),
				offset: formatUtcOffset(instant, timeZone),
			};
}

/** The entry point for `runOnHermes`. */
export function main({ counts, localTimes }: IntlInput): Promise<IntlOutput> {
	const i18n = createI18n('pl');
	return Promise.resolve({
		polishTexts: counts.map((count) => i18n.t('voting:election.motionCount', { count })),
		conversions: localTimes.map(({ localTime, timeZone }) => convertLocalTime(localTime, timeZone)),
	});
}
