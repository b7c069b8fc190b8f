/** @jest-environment node */
import { runOnHermes } from '@tallyseal/protocol/testing/hermes';

import type { IntlOutput } from '../../testing/hermes/intl-program';

let output: IntlOutput;

beforeAll(async () => {
	output = await runOnHermes(require.resolve('../../testing/hermes/intl-program'), {
		counts: [1, 2, 5, 12, 22],
		localTimes: [
			{ localTime: '2027-03-28T18:00:00', timeZone: 'Europe/Paris' },
			{ localTime: '2027-03-28T02:30:00', timeZone: 'Europe/Paris' },
			{ localTime: '2027-10-31T02:30:00', timeZone: 'Europe/Paris' },
		],
	});
}, 300_000);

test('Polish counts select the one, few and many forms in the Hermes VM', () => {
	expect(output.polishTexts).toEqual([
		'1 uchwała na karcie',
		'2 uchwały na karcie',
		'5 uchwał na karcie',
		'12 uchwał na karcie',
		'22 uchwały na karcie',
	]);
});

test('18:00 in Paris on the day that summer time starts is 16:00 UTC in the Hermes VM', () => {
	expect(output.conversions[0]).toEqual({
		instant: '2027-03-28T16:00:00.000Z',
		localTime: '2027-03-28T18:00:00',
		offset: 'UTC+02:00',
	});
});

test('a local time that summer time skips has no instant in the Hermes VM', () => {
	expect(output.conversions[1]).toBeNull();
});

test('a local time that occurs twice resolves to the first instant in the Hermes VM', () => {
	expect(output.conversions[2]?.instant).toBe('2027-10-31T00:30:00.000Z');
});
