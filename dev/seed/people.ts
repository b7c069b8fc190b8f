import type { DraftOffice } from '@tallyseal/api';
import { readFile } from 'node:fs/promises';
import type { ApiClient } from '../scenarios/api-client';
import { buildOffice, uploadPhoto } from '../scenarios/elections';

// Everyone here is invented.
const STATEMENTS = {
	'Miriam Adeyemi':
		'I have chaired the tenants’ forum for three years. I will publish every decision within a week.',
	'Tom Halloran': 'Meetings should be shorter, and held when parents and shift workers can come.',
	'Noor Haddad':
		'I have lived in Block B for nine years and work as a building surveyor. I want every repair logged where members can see it, and the roof fixed before next winter.',
	'Callum Reid': 'I am an electrician. I will get three quotes for every large job.',
	'Ewa Sobczak':
		'The lifts and the door entry system matter most to our older members. They come first.',
	'Denise Kwan':
		'I am a bookkeeper, and I will send a one-page account of our money every quarter.',
	'Owen Pritchard': 'We should build a reserve, so that no large repair ever needs a special levy.',
};

const MEMBER_NAMES = [
	'Imogen Clarke',
	'Yusuf Demir',
	'Rosa Ferreira',
	'Łukasz Żółć',
	'Zoë Lefèvre',
	'Kwame Osei',
	'Joan Mercer',
	'Hanna Lindqvist',
	'Gianni Moretti',
	'Simone Baptiste',
	'Priya Raman',
	'Daan de Wit',
	'Aoife Byrne',
	'Mateo Ruiz',
	'Greta Vogel',
	'Samir Khalil',
];

export const MEMBERS = MEMBER_NAMES.map((name, index) => ({
	name,
	email: `member${index + 1}@example.org`,
	membershipNumber: `AW-${String(101 + index * 7).padStart(4, '0')}`,
	building: `Block ${'ABC'[index % 3]}`,
}));

/** Builds an office whose candidates have a statement and an uploaded portrait. */
export async function buildIllustratedOffice(
	organiser: ApiClient,
	title: string,
	seats: number,
	names: (keyof typeof STATEMENTS)[],
): Promise<DraftOffice> {
	const candidates = names.map(async (name) => {
		const portrait = await readFile(
			new URL(`portraits/${name.split(' ')[0]?.toLowerCase()}.png`, import.meta.url),
		);
		return {
			name,
			statement: STATEMENTS[name],
			photoHash: await uploadPhoto(organiser, new Uint8Array(portrait)),
		};
	});
	return buildOffice(title, seats, await Promise.all(candidates));
}
