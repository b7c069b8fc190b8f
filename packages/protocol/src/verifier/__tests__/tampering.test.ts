import {
	type Amendment,
	CHECK_NAMES,
	type CheckName,
	computeConfigSeal,
	computeResultsHash,
	type Configuration,
	type EncryptedBallot,
	type Expectations,
	type Tally,
	toCanonicalJson,
	verifyRecord,
} from '../..';
import {
	alterBallot,
	buildTestBallots,
	buildTestRecord,
	createMemorySource,
	createRandomId,
	createTestCancellation,
	createTestElection,
	createTestExtension,
	createTestMotion,
	createTestOffice,
	createTestWithdrawal,
	createTestWriteIn,
	DOUBLE_VOTE,
	flipHexDigit,
	forgeBallot,
	OVERVOTE,
	type TestRecord,
	type TestRecordOptions,
} from '../../testing';

const office = createTestOffice('Committee', 2, ['Ann', 'Ben', 'Cem', 'Dee']);
const [annId, benId, cemId, deeId] = office.candidates.map(({ id }) => id) as [
	string,
	string,
	string,
	string,
];
const motion = createTestMotion('Dues');
const writeIn = createTestWriteIn(office, 'Eve');
const OTHER_HASH = 'ab'.repeat(32);

/** Ann is elected, Ben and Cem tie for the second seat, and Ben wins the settlement. */
let honestOptions: TestRecordOptions & { ballots: EncryptedBallot[] };
let honestRecord: TestRecord;

beforeAll(async () => {
	const election = await createTestElection({
		board: { threshold: 2, memberCount: 3 },
		allowWriteIns: true,
		quorum: { kind: 'count', value: 2 },
		offices: [office, motion],
	});
	honestOptions = {
		election,
		ballots: await buildTestBallots(election, [
			[['Ann', 'Ben'], ['yes']],
			[['Ann', 'Cem'], ['no']],
		]),
		writeIns: [writeIn],
		amendments: [createTestExtension()],
		tieSettlements: [
			{
				officeId: office.id,
				electedOptionIds: [benId],
				statement: 'By lot',
				settledAt: '2026-03-11T09:00:00Z',
			},
		],
	};
	honestRecord = await buildTestRecord(honestOptions);
});

type Tampering = (record: TestRecord, expectations: Expectations) => unknown;

/** Changes the tally and recomputes `resultsHash`, so that check `results_hash` passes. */
function resealTally({ header }: TestRecord, alter: (tally: Tally) => unknown) {
	const tally = JSON.parse(header.result!.tallyJson);
	alter(tally);
	header.result!.tallyJson = toCanonicalJson(tally);
	header.result!.resultsHash = computeResultsHash(
		header.result!.tallyJson,
		header.configSeal,
		header.closing!.rollSeal,
	);
}

function resealConfiguration(record: TestRecord, alter: (configuration: Configuration) => unknown) {
	const configuration = JSON.parse(record.header.configurationJson);
	alter(configuration);
	record.header.configurationJson = toCanonicalJson(configuration);
	record.header.configSeal = computeConfigSeal(record.header.configurationJson);
	resealTally(record, () => {});
}

/** Replaces the record with one whose hashes, decryptions and tally agree with `options`. */
async function rebuildRecord(record: TestRecord, options: TestRecordOptions) {
	Object.assign(
		record,
		await buildTestRecord({ ...honestOptions, tieSettlements: [], ...options }),
	);
}

/** Also adds a blank ballot, so that a double vote cannot push a total past the ballot count. */
function rebuildWithBallot(record: TestRecord, ballot: EncryptedBallot) {
	return rebuildRecord(record, {
		ballots: [...honestOptions.ballots, ballot],
		votes: [[]],
		rollSize: 9,
	});
}

function rebuildWithAmendments(...amendments: Amendment[]): Tampering {
	return (record) => rebuildRecord(record, { amendments });
}

function replaceInConfiguration(text: string, replacement: string): Tampering {
	return ({ header }) =>
		(header.configurationJson = header.configurationJson.replace(text, replacement));
}

const TAMPERINGS: Record<CheckName, Record<string, Tampering>> = {
	config_seal: {
		'a changed candidate': replaceInConfiguration('"Ann"', '"Anne"'),
		'a changed motion rule': replaceInConfiguration('more_than', 'at_least'),
	},
	expected_config_seal: {
		'a configuration other than the one on a receipt': (_, expectations) =>
			(expectations.configSeal = OTHER_HASH),
	},
	election_id: {
		"another election's record": (_, expectations) => (expectations.electionId = createRandomId()),
	},
	results_hash: {
		'a changed stored tally': ({ header }) =>
			(header.result!.tallyJson = header.result!.tallyJson.replace('"votes":2', '"votes":3')),
		'a stored tally that is no longer JSON': ({ header }) => (header.result!.tallyJson = '{'),
		'a changed roll seal': ({ header }) => (header.closing!.rollSeal = OTHER_HASH),
	},
	expected_results_hash: {
		'a whole record rewritten against the hash in the QR code': (record, expectations) => {
			expectations.resultsHash = record.header.result!.resultsHash;
			return rebuildRecord(record, { ballots: [], votes: [[['Dee']], [['Dee']]] });
		},
		'a published result that was taken back': (record, expectations) => {
			expectations.resultsHash = record.header.result!.resultsHash;
			return rebuildRecord(record, { amendments: [createTestCancellation()] });
		},
	},
	election_key: {
		"a public key that is not the board's": async (record) => {
			const { publicKey } = (await createTestElection()).configuration.key;
			resealConfiguration(record, ({ key }) => (key.publicKey = publicKey));
		},
		'a missing proof of knowledge': (record) =>
			resealConfiguration(record, ({ key }) => (key.members[0]!.proofOfKnowledge = null)),
		'packages from another attempt': (record) =>
			resealConfiguration(record, ({ key }) => key.attempt++),
		"another election's server key": async (record) => {
			const { key } = (await createTestElection()).configuration;
			resealConfiguration(record, (configuration) => (configuration.key = key));
		},
	},
	write_ins: {
		'a write-in name that does not hash to its id': ({ header }) =>
			(header.closing!.writeIns[0]!.normalizedName = 'mallory'),
		'a repeated write-in': ({ header }) => header.closing!.writeIns.push(writeIn),
		'a write-in on a motion': (record) =>
			rebuildRecord(record, { writeIns: [createTestWriteIn(motion, 'Eve')] }),
		'a listed candidate approved as a write-in': (record) =>
			rebuildRecord(record, { writeIns: [createTestWriteIn(office, 'ANN')] }),
	},
	amendments: {
		'a changed amendment': ({ header }) => (header.amendments[0]!.reason = 'No reason'),
		'a dropped amendment': ({ header }) => header.amendments.pop(),
		'an extension to an earlier time': rebuildWithAmendments(
			createTestExtension('2026-03-07T18:00:00Z'),
		),
		'an extension made after close': rebuildWithAmendments({
			...createTestExtension(),
			amendedAt: '2026-03-08T18:00:01Z',
		}),
		'a withdrawal made after close': rebuildWithAmendments({
			...createTestWithdrawal(office, 'Ann'),
			amendedAt: '2026-03-08T18:00:01Z',
		}),
		'a withdrawal of an unknown candidate': rebuildWithAmendments({
			...createTestWithdrawal(office, 'Ann'),
			optionId: 'other',
		}),
		'a repeated withdrawal': rebuildWithAmendments(
			createTestWithdrawal(office, 'Ann'),
			createTestWithdrawal(office, 'Ann'),
		),
		'an amendment after a cancellation': rebuildWithAmendments(
			createTestCancellation(),
			createTestExtension(),
		),
		'a cancelled election with a result': (record) => {
			record.header.amendments.push(createTestCancellation());
			resealTally(record, (tally) => (tally.amendments = record.header.amendments));
		},
	},
	roll_seal: {
		'a changed roll': ({ roll }) => roll[0]!.credentialHashes.pop(),
		'an unsorted roll': ({ roll }) => roll[0]!.credentialHashes.reverse(),
		'an inflated roll size': ({ header }) => header.closing!.rollSize++,
	},
	receipt_hash: {
		"a ballot replaced under its voter's receipt": ({ ballots }) =>
			(ballots[0]!.ballots[0]!.offices = ballots[0]!.ballots[1]!.offices),
	},
	receipt_order: {
		'a copied ballot': (record) => rebuildWithBallot(record, honestOptions.ballots[0]!),
		'ballots out of order': ({ ballots }) => ballots[0]!.ballots.reverse(),
	},
	ballot_rules: {
		'a point off the curve': async ({ election, ballots }) => {
			const { receiptHash, ballot } = await alterBallot(
				election,
				honestOptions.ballots[0]!,
				({ offices }) => {
					offices[0]!.ciphertexts = flipHexDigit(offices[0]!.ciphertexts, -1);
				},
			);
			ballots[0]!.ballots = [{ receiptHash, offices: ballot.offices }];
		},
		'a ballot without a listed candidate': async (record) =>
			rebuildWithBallot(
				record,
				await forgeBallot(record.election, {
					alterOffice: (layout) => layout.approvedOptionIds.pop(),
				}),
			),
	},
	ballots_hash: {
		'a dropped ballot': ({ ballots }) => ballots[0]!.ballots.pop(),
		'a dropped ballot with a corrected count': ({ ballots, header }) => {
			ballots[0]!.ballots.pop();
			header.closing!.ballotCount--;
		},
		'an added ballot': async (record) => {
			const { ballots, proofs } = await buildTestRecord({ ...honestOptions, votes: [[]] });
			Object.assign(record, { ballots, proofs });
		},
	},
	turnout: {
		'more ballots than voters': (record) => rebuildRecord(record, { rollSize: 1 }),
	},
	encrypted_totals: {
		'substituted encrypted totals': ({ header }) =>
			(header.closing!.encryptedTotalsHash = OTHER_HASH),
	},
	decryption_proofs: {
		'a forged decryption': ({ header }) => {
			// The last two totals are answers to the motion.
			const { factors } = header.result!.partialDecryptions[0]!;
			const lastFactor = factors.pop()!;
			factors.push(factors.at(-1)!.slice(0, 130) + lastFactor.slice(130));
		},
		'a changed decryption response': ({ header }) => {
			const { factors } = header.result!.partialDecryptions[1]!;
			factors.push(flipHexDigit(factors.pop()!, -1));
		},
		'an omitted factor': ({ header }) => header.result!.partialDecryptions[0]!.factors.fill(null),
		'too few decryptions': ({ header }) => header.result!.partialDecryptions.pop(),
		'one member counted twice': ({ header }) => header.result!.partialDecryptions.copyWithin(1, 0),
		'a decryption by an account that is not a key holder': ({ header }) =>
			(header.result!.partialDecryptions[0]!.accountId = '00000000-0000-4000-8000-000000000000'),
	},
	totals: {
		'a changed total': (record) =>
			resealTally(record, (tally) => tally.offices[0]!.totals[0]!.votes++),
		'an omitted total': (record) => resealTally(record, (tally) => tally.offices[0]!.totals.pop()),
	},
	outcome: {
		'a loser listed as elected': (record) =>
			resealTally(record, (tally) => (tally.offices[0]!.electedOptionIds = [deeId])),
		'a changed motion outcome': (record) =>
			resealTally(record, (tally) => (tally.offices[1]!.motion!.carried = true)),
		'a changed quorum outcome': (record) =>
			resealTally(record, (tally) => (tally.quorum!.met = false)),
		'a changed address change count': ({ header }) => header.closing!.addressChangeCount++,
		'a changed write-in display name': ({ header }) =>
			(header.closing!.writeIns[0]!.name = 'Mallory'),
	},
	tie_settlements: {
		'a tie settled for a candidate who was not tied': ({ header }) =>
			(header.result!.tieSettlements[0]!.electedOptionIds = [deeId]),
		'a tie settled for too many candidates': ({ header }) =>
			(header.result!.tieSettlements[0]!.electedOptionIds = [benId, cemId].sort()),
		'a tie settled twice': ({ header }) =>
			header.result!.tieSettlements.push({
				...header.result!.tieSettlements[0]!,
				electedOptionIds: [cemId],
			}),
	},
	certificates: {
		'a certificate for a loser': ({ header }) =>
			Object.assign(header.result!.certificates[0]!, { optionId: deeId, holderName: 'Dee' }),
		'a certificate for an unsettled tie': ({ header }) => header.result!.tieSettlements.pop(),
		"a certificate in another person's name": ({ header }) =>
			(header.result!.certificates[0]!.holderName = 'Dee'),
		'two certificates for one winner': ({ header }) =>
			Object.assign(header.result!.certificates[1]!, { optionId: annId, holderName: 'Ann' }),
		'no certificate with the scanned code': (_, expectations) =>
			(expectations.verifyCode = '0000000000'),
	},
	ballot_proofs: {
		'a two-vote ballot': async (record) =>
			rebuildWithBallot(record, await forgeBallot(record.election, DOUBLE_VOTE)),
		'a ballot with more selections than seats': async (record) =>
			rebuildWithBallot(record, await forgeBallot(record.election, OVERVOTE)),
		'a ballot without proofs': ({ proofs }) => proofs[0]!.proofs.pop(),
	},
};

test('the record matches before it is tampered with', async () => {
	expect((await verifyRecord(createMemorySource(honestRecord))).status).toBe('match');
});

describe.each(CHECK_NAMES)('check %s', (check) => {
	test.each(Object.entries(TAMPERINGS[check]))('fails for %s', async (_title, tamper) => {
		const record: TestRecord = JSON.parse(JSON.stringify(honestRecord));
		const expectations: Expectations = {};
		await tamper(record, expectations);

		const verdict = await verifyRecord(createMemorySource(record), { expectations });

		expect(verdict).toMatchObject({ status: 'mismatch', mismatch: { check } });
	});
});
