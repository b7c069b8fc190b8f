import type { DraftOffice } from '@tallyseal/api';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { TestTeamMember } from '../scenarios/accounts';
import type { ApiClient } from '../scenarios/api-client';
import type { Backend } from '../scenarios/backend';
import { setUpBoard } from '../scenarios/board';
import {
	buildField,
	buildMotion,
	createDraft,
	createElection,
	editDraft,
	publishDraft,
	toLocalTime,
} from '../scenarios/elections';
import { createVoters, registerVoter } from '../scenarios/registration';
import { castVotes, type Votes } from '../scenarios/voting';
import { saveSeededShares } from './board-shares';
import { buildIllustratedOffice, MEMBERS } from './people';

const TIME_ZONE = 'Europe/London';
const YEAR = new Date().getFullYear();
const MOTION_TITLE = 'Rule change: pets';
// Long enough to approve and cast for the elections that close while the seed runs.
const SHORT_VOTING_PERIOD_MS = 45_000;

export interface SeedContext {
	backend: Backend;
	organiser: ApiClient;
}

function getTimeInDays(dayCount: number, hour: number): Date {
	return setHours(startOfDay(addDays(Date.now(), dayCount)), hour);
}

function buildAnnualOffices(organiser: ApiClient): Promise<DraftOffice[]> {
	return Promise.all([
		buildIllustratedOffice(organiser, 'Chair', 1, ['Miriam Adeyemi', 'Tom Halloran']),
		buildIllustratedOffice(organiser, 'Repairs Committee', 2, [
			'Noor Haddad',
			'Callum Reid',
			'Ewa Sobczak',
		]),
		buildIllustratedOffice(organiser, 'Treasurer', 1, ['Denise Kwan', 'Owen Pritchard']),
	]);
}

function buildAnnualVotes(voterIndex: number): Votes {
	return {
		Chair: [voterIndex % 3 === 0 ? 'Tom Halloran' : 'Miriam Adeyemi'],
		'Repairs Committee': ['Noor Haddad', voterIndex % 3 === 1 ? 'Ewa Sobczak' : 'Callum Reid'],
		Treasurer: [voterIndex % 4 === 0 ? 'Owen Pritchard' : 'Denise Kwan'],
	};
}

/** Approves the first `voterCount` members, and returns their codes. */
async function approveMembers(
	{ backend, organiser }: SeedContext,
	electionId: string,
	voterCount: number,
	fieldId?: string,
): Promise<string[]> {
	const registrations = MEMBERS.slice(0, voterCount).map(({ name, email, membershipNumber }) => ({
		name,
		email,
		answers: fieldId ? { [fieldId]: membershipNumber } : {},
	}));
	return (await createVoters(backend, organiser, electionId, registrations)).map(
		({ code }) => code,
	);
}

export async function seedDraft({ organiser }: SeedContext): Promise<void> {
	await createDraft(organiser, {
		title: `Garden Committee ${YEAR}`,
		timeZone: TIME_ZONE,
		opensAt: getTimeInDays(40, 9),
		closesAt: getTimeInDays(44, 20),
		offices: [
			await buildIllustratedOffice(organiser, 'Convenor', 1, ['Miriam Adeyemi', 'Callum Reid']),
			await buildIllustratedOffice(organiser, 'Plot stewards', 2, ['Ewa Sobczak']),
		],
	});
}

export async function seedPublishedElection(context: SeedContext): Promise<void> {
	const { id } = await createElection(context.organiser, {
		title: 'Block C Representative',
		timeZone: TIME_ZONE,
		opensAt: getTimeInDays(30, 9),
		closesAt: getTimeInDays(37, 20),
		offices: [
			await buildIllustratedOffice(context.organiser, 'Representative', 1, [
				'Denise Kwan',
				'Tom Halloran',
			]),
		],
	});
	await approveMembers(context, id, 5);
}

/** Returns the codes of the voters who have not voted. */
export async function seedOpenElection(context: SeedContext): Promise<string[]> {
	const { backend, organiser } = context;
	const field = buildField('Membership number', { pattern: 'AW-\\d{4}' });
	const { id } = await createElection(organiser, {
		title: `Annual Election ${YEAR}`,
		timeZone: TIME_ZONE,
		closesAt: getTimeInDays(19, 20),
		allowWriteIns: true,
		registrationFields: [field],
		offices: await buildAnnualOffices(organiser),
	});
	const codes = await approveMembers(context, id, 12, field.id);
	for (const [index, code] of codes.splice(0, 8).entries()) {
		await castVotes(backend, code, {
			...buildAnnualVotes(index),
			...(index === 0 && { Treasurer: ['Priya Raman'] }),
		});
	}
	for (const { name, email, membershipNumber } of MEMBERS.slice(12, 15)) {
		await registerVoter(backend, id, { name, email, answers: { [field.id]: membershipNumber } });
	}
	await organiser.extendElection({
		electionId: id,
		extensionRequest: {
			reason: 'Block C had no internet for two days.',
			localClosesAt: toLocalTime(getTimeInDays(21, 20), TIME_ZONE),
		},
	});
	return codes;
}

/** Returns the election's id; it closes and is tallied by the clock. */
export async function seedMeeting(context: SeedContext): Promise<string> {
	const { backend, organiser } = context;
	const { id } = await createElection(organiser, {
		title: 'General Meeting',
		timeZone: TIME_ZONE,
		closesAt: Date.now() + SHORT_VOTING_PERIOD_MS,
		quorum: { kind: 'percentage', value: 50 },
		offices: [
			...(await buildAnnualOffices(organiser)),
			buildMotion(MOTION_TITLE, 'Members may keep one cat or one dog in their flat.'),
		],
	});
	const codes = await approveMembers(context, id, 14);
	for (const [index, code] of codes.slice(0, 11).entries()) {
		await castVotes(backend, code, {
			...buildAnnualVotes(index),
			[MOTION_TITLE]: [index < 8 ? 'yes' : index < 10 ? 'no' : 'abstain'],
		});
	}
	return id;
}

/** Leaves a closed election that waits for two of the three board members. */
export async function seedBoardElection(
	context: SeedContext,
	members: TestTeamMember[],
): Promise<void> {
	const { backend, organiser } = context;
	const { id } = await createDraft(organiser, {
		title: 'Special Election',
		timeZone: TIME_ZONE,
		offices: [
			await buildIllustratedOffice(organiser, 'Secretary', 1, ['Noor Haddad', 'Owen Pritchard']),
		],
	});
	await saveSeededShares(await setUpBoard(organiser, id, members, 2));
	await editDraft(organiser, id, {
		localClosesAt: toLocalTime(Date.now() + SHORT_VOTING_PERIOD_MS, TIME_ZONE),
	});
	await publishDraft(organiser, id);
	for (const [index, code] of (await approveMembers(context, id, 5)).entries()) {
		await castVotes(backend, code, { Secretary: [index < 3 ? 'Noor Haddad' : 'Owen Pritchard'] });
	}
}
