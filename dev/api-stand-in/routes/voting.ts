import type { ElectionState, WriteInItem, WriteInStatus } from '@tallyseal/api';
import {
	type Amendment,
	computeWriteInId,
	createProofBatch,
	createRandomCode,
	CREDENTIAL_LENGTH,
	type EncryptedBallot,
	normalizeWriteInName,
	type OfficeWriteIns,
	type ProposedWriteIn,
	takesWriteIns,
	verifyProofBatch,
} from '@tallyseal/protocol';
import { hashBallot, type TestElection } from '@tallyseal/protocol/testing';
import { randomUUID } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';

/** A published election. A test may change any field. */
export interface StandInBallotBox {
	election: TestElection;
	state: ElectionState;
	closesAt: string;
	amendments: Amendment[];
	hasVotedByCredential: Map<string, boolean>;
	ballots: EncryptedBallot[];
	writeIns: WriteInItem[];
}

const getBallotBoxes = defineState((): StandInBallotBox[] => []);

const REFUSAL_CODES = { published: 'election_not_open', cancelled: 'election_cancelled' } as const;

/** Opens `election` for voting until its sealed close time. */
export function addBallotBox(context: StandInContext, election: TestElection): StandInBallotBox {
	const box: StandInBallotBox = {
		election,
		state: 'open',
		closesAt: election.configuration.closesAt,
		amendments: [],
		hasVotedByCredential: new Map(),
		ballots: [],
		writeIns: [],
	};
	getBallotBoxes(context).push(box);
	return box;
}

export function issueCredential(box: StandInBallotBox): string {
	const credential = createRandomCode(CREDENTIAL_LENGTH);
	box.hasVotedByCredential.set(credential, false);
	return credential;
}

export function proposeWriteIn(
	box: StandInBallotBox,
	{ officeId, name }: ProposedWriteIn,
	status: WriteInStatus = 'pending',
): void {
	const optionId = computeWriteInId(officeId, normalizeWriteInName(name));
	const officeTitle =
		box.election.configuration.offices.find(({ id }) => id === officeId)?.title ?? '';
	if (!box.writeIns.some((writeIn) => writeIn.optionId === optionId)) {
		box.writeIns.push({
			id: randomUUID(),
			officeId,
			officeTitle,
			optionId,
			name,
			status,
			rejectionReason: null,
		});
	}
}

function getBoxByCredential(context: StandInContext, credential: string): StandInBallotBox {
	const box = getBallotBoxes(context).find(({ hasVotedByCredential }) =>
		hasVotedByCredential.has(credential),
	);
	if (box === undefined) {
		throw new StandInError(404, 'unknown_credential');
	}
	return box;
}

function getBoxById(context: StandInContext, electionId: string): StandInBallotBox {
	const box = getBallotBoxes(context).find(
		({ election }) => election.configuration.electionId === electionId,
	);
	if (box === undefined) {
		throw new StandInError(404, 'not_found');
	}
	return box;
}

function listOfficeWriteIns({
	election: { configuration },
	writeIns,
}: StandInBallotBox): OfficeWriteIns[] {
	return configuration.offices
		.filter((office) => takesWriteIns(configuration, office))
		.map(({ id }) => {
			const listByStatus = (status: WriteInStatus): WriteInItem[] =>
				writeIns.filter((writeIn) => writeIn.officeId === id && writeIn.status === status);
			return {
				officeId: id,
				approved: listByStatus('approved').map(({ optionId, name }) => ({ optionId, name })),
				pendingOptionIds: listByStatus('pending').map(({ optionId }) => optionId),
				rejectedOptionIds: listByStatus('rejected').map(({ optionId }) => optionId),
			};
		});
}

function moderateWriteIn(
	box: StandInBallotBox,
	writeInId: string,
	decision: Partial<WriteInItem>,
): WriteInItem {
	const writeIn = box.writeIns.find(({ id }) => id === writeInId);
	if (writeIn === undefined) {
		throw new StandInError(404, 'not_found');
	}
	if (writeIn.status !== 'pending') {
		throw new StandInError(409, 'write_in_already_moderated');
	}
	return Object.assign(writeIn, decision);
}

export const votingRoutes: StandInRoutes = {
	lookUpCredential({ credentialLookup: { credential } }, context) {
		const box = getBoxByCredential(context, credential);
		const { configuration, configurationJson, configSeal } = box.election;
		return {
			electionId: configuration.electionId,
			state: box.state,
			hasVoted: box.hasVotedByCredential.get(credential) === true,
			configurationJson,
			configSeal,
			closesAt: box.closesAt,
			serverTime: new Date().toISOString(),
			amendments: box.amendments,
			writeIns: listOfficeWriteIns(box),
		};
	},

	async castBallot({ ballotSubmission: { credential, ballot } }, context) {
		const box = getBoxByCredential(context, credential);
		if (box.hasVotedByCredential.get(credential)) {
			throw new StandInError(409, 'already_voted');
		}
		if (box.state !== 'open') {
			throw new StandInError(
				409,
				box.state === 'published' || box.state === 'cancelled'
					? REFUSAL_CODES[box.state]
					: 'election_closed',
			);
		}
		const receiptHash = await hashBallot(box.election.configSeal, ballot.offices);
		if (
			(await verifyProofBatch(createProofBatch(box.election, [{ ...ballot, receiptHash }]))) !==
			null
		) {
			throw new StandInError(422, 'invalid_ballot');
		}
		box.hasVotedByCredential.set(credential, true);
		box.ballots.push({ receiptHash, ballot });
		ballot.writeIns.forEach((writeIn) => proposeWriteIn(box, writeIn));
		return { receiptHash };
	},

	lookUpReceipt: ({ electionId, receiptLookup }, context) => ({
		stored: getBoxById(context, electionId).ballots.some(
			({ receiptHash }) => receiptHash === receiptLookup.receiptHash,
		),
	}),

	listWriteIns({ electionId, status, search = '' }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		const items = getBoxById(context, electionId).writeIns.filter(
			(writeIn) =>
				(!status || writeIn.status === status) &&
				writeIn.name.toLowerCase().includes(search.toLowerCase()),
		);
		return { items, nextCursor: null };
	},

	getWriteInSummary({ electionId }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		const { writeIns, state } = getBoxById(context, electionId);
		const countByStatus = (status: WriteInStatus): number =>
			writeIns.filter((writeIn) => writeIn.status === status).length;
		return {
			pendingCount: countByStatus('pending'),
			approvedCount: countByStatus('approved'),
			rejectedCount: countByStatus('rejected'),
			isModerationOpen: state === 'open',
		};
	},

	approveWriteIn({ electionId, writeInId }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		return moderateWriteIn(getBoxById(context, electionId), writeInId, { status: 'approved' });
	},

	rejectWriteIn({ electionId, writeInId, writeInRejection }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		return moderateWriteIn(getBoxById(context, electionId), writeInId, {
			status: 'rejected',
			rejectionReason: writeInRejection.reason,
		});
	},
};
