/** Records that are built in memory, for states that take long to reach on the server. */
import type { Amendment } from '@tallyseal/protocol';
import {
	buildTestRecord,
	createTestElection,
	createTestMotion,
	createTestOffice,
	createTestWriteIn,
	type TestRecord,
	type TestRecordOptions,
} from '@tallyseal/protocol/testing';

const TITLE = 'Annual Election 2026';

const AMENDMENT: Amendment = {
	kind: 'cancellation',
	reason: 'The roll left out the members of Block C.',
	amendedAt: '2026-03-04T10:00:00Z',
	closesAt: null,
	officeId: null,
	optionId: null,
};

/** A meeting under a board, with a tie, a withdrawal, write-ins, a motion and a quorum of `quorumCount`. */
export async function buildMeetingRecord(
	state: TestRecordOptions['state'] = 'tallied',
	quorumCount = 4,
): Promise<TestRecord> {
	const longName = 'Maria Magdalena Brzęczyszczykiewicz-Żółć';
	const chair = createTestOffice('Chair', 1, ['Miriam Adeyemi', 'Tom Halloran', 'Ian Ford']);
	const repairs = createTestOffice('Repairs Committee', 2, [
		'Noor Haddad',
		'Callum Reid',
		longName,
	]);
	const motion = createTestMotion('Rule change', {
		text: 'That the annual meeting may also be held online.',
		numerator: 2,
		denominator: 3,
		comparison: 'at_least',
	});
	const election = await createTestElection({
		title: TITLE,
		offices: [chair, repairs, motion],
		allowWriteIns: true,
		quorum: { kind: 'count', value: quorumCount },
		board: { threshold: 2, memberCount: 3 },
	});
	return buildTestRecord({
		election,
		state,
		writeIns: [createTestWriteIn(chair, 'Ewa Sobczak')],
		amendments: [
			{
				...AMENDMENT,
				kind: 'extension',
				reason: 'Post was late.',
				closesAt: '2026-03-10T18:00:00Z',
			},
			{
				...AMENDMENT,
				kind: 'withdrawal',
				reason: 'He has moved away.',
				officeId: chair.id,
				optionId: chair.candidates[2]!.id,
			},
		],
		votes: [
			[['Miriam Adeyemi'], ['Noor Haddad', 'Callum Reid'], ['yes']],
			[['Miriam Adeyemi'], ['Noor Haddad', longName], ['yes']],
			[['Miriam Adeyemi'], ['Noor Haddad'], ['yes']],
			[['Ewa Sobczak'], ['Somebody Else'], ['yes']],
			[['Ian Ford'], ['Noor Haddad'], ['no']],
			[['Tom Halloran'], [], ['abstain']],
		],
	});
}

export async function buildCancelledRecord(): Promise<TestRecord> {
	const election = await createTestElection({ title: TITLE });
	return buildTestRecord({ election, amendments: [AMENDMENT] });
}
