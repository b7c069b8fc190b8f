import { computeConfigSeal, type Configuration, openConfiguration } from '../..';
import {
	createTestElection,
	createTestMotion,
	sealConfiguration,
	type TestElection,
} from '../../testing';

let election: TestElection;

beforeAll(async () => {
	election = await createTestElection();
});

function openText(text: string) {
	return () => openConfiguration(text, computeConfigSeal(text));
}

test('a text that differs from its seal is a mismatch', () => {
	const text = election.configurationJson.replace('Ann Lee', 'Ann Loe');

	expect(() => openConfiguration(text, election.configSeal)).toThrow('config_seal');
});

test('composed and decomposed spellings are sealed as stored', () => {
	const [composed, decomposed] = ['Zo\u00eb', 'Zoe\u0308'].map((title) =>
		sealConfiguration({ ...election.configuration, title }),
	);

	expect(composed!.configSeal).not.toBe(decomposed!.configSeal);
	expect(openText(decomposed!.configurationJson)().configuration.title).toBe('Zoe\u0308');
});

test('a repeated key is refused', () => {
	const text = election.configurationJson.replace('{', '{"title":"Decoy",');

	expect(openText(text)).toThrow('not canonical');
});

test('another format version is reported as unsupported', () => {
	expect(openText('{"formatVersion":2}')).toThrow(
		expect.objectContaining({ reason: 'unsupported_version' }),
	);
});

test.each<[string, (configuration: Configuration) => unknown]>([
	['no office', ({ offices }) => offices.pop()],
	['a repeated office', ({ offices }) => offices.push(offices[0]!)],
	[
		'a repeated candidate',
		({ offices }) => offices[0]!.candidates.push(offices[0]!.candidates[0]!),
	],
	['more seats than candidates', ({ offices }) => (offices[0]!.seats = 4)],
	['a fractional seat count', ({ offices }) => (offices[0]!.seats = 1.5)],
	[
		'a motion that needs more than all votes',
		({ offices }) => offices.push(createTestMotion('M', { numerator: 3 })),
	],
	['a board of one', ({ key }) => (key.holder = 'board')],
	[
		'a time with an offset',
		(configuration) => (configuration.closesAt = '2026-03-08T18:00:00+01:00'),
	],
	['an unknown rule', (configuration) => Object.assign(configuration, { weights: [] })],
])('a configuration with %s is malformed', (_title, alter) => {
	const configuration = JSON.parse(election.configurationJson);
	alter(configuration);

	expect(openText(sealConfiguration(configuration).configurationJson)).toThrow(
		expect.objectContaining({ reason: 'malformed' }),
	);
});
