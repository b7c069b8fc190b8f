import type {
	BoardMemberProgress,
	BoardProgress,
	BoardPublication,
	BoardStage,
	ElectionState,
	PossessionSubmission,
} from '@tallyseal/api';
import type { BoardPackage, EncryptedSubShare } from '@tallyseal/protocol';
import { verifyPossessionProof } from '@tallyseal/protocol/testing';
import { randomUUID } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { getAccountsState, requireActor } from './accounts';
import { buildOverview, getElectionsState, requireElection } from './elections';

interface StoredMember {
	id: string;
	email: string;
	boardPackage?: BoardPackage;
	subShares?: EncryptedSubShare[];
	keyCheckedAt?: string;
	checkNonce: string;
	relayedBlob?: string;
	factors?: (string | null)[];
}

/** A test moves a board past its draft by setting `state` and `publication`. */
export interface StoredBoard {
	electionId: string;
	attempt: number;
	threshold: number;
	members: StoredMember[];
	state: ElectionState;
	publication: BoardPublication | null;
}

export const getBoards = defineState(() => new Map<string, StoredBoard>());

const SETUP_STAGES = ['packages', 'sub_shares', 'confirmations'] as const;
const STAGES_AFTER_DRAFT = {
	published: 'ready',
	open: 'ready',
	closed: 'decryption',
	tallied: 'opened',
	certified: 'opened',
	cancelled: 'cancelled',
} as const;

function createMember(email: string): StoredMember {
	return { id: randomUUID(), email, checkNonce: randomUUID() };
}

function countSteps({ boardPackage, subShares, keyCheckedAt }: StoredMember): number {
	return [boardPackage, subShares, keyCheckedAt].filter(Boolean).length;
}

function getStage({ state, members }: StoredBoard): BoardStage {
	return state === 'draft'
		? (SETUP_STAGES[Math.min(...members.map(countSteps))] ?? 'ready')
		: STAGES_AFTER_DRAFT[state];
}

function getStatus(member: StoredMember, stage: BoardStage): BoardMemberProgress['status'] {
	if (member.factors) {
		return 'submitted';
	}
	if (stage === 'decryption' || stage === SETUP_STAGES[countSteps(member)]) {
		return 'due';
	}
	return SETUP_STAGES.some((setupStage) => setupStage === stage) ? 'waiting' : 'holds_share';
}

function buildProgress(context: StandInContext, board: StoredBoard): BoardProgress {
	const { electionId, attempt, threshold, state } = board;
	const election = getElectionsState(context).elections.get(electionId);
	const stage = getStage(board);
	const members = board.members.map((member): BoardMemberProgress => {
		const account = getAccountsState(context).accounts.find(
			({ details }) => details.email === member.email,
		)?.details;
		return {
			id: member.id,
			accountId: account?.id ?? null,
			name: account?.name ?? null,
			email: member.email,
			status: account ? getStatus(member, stage) : 'invited',
			completedStepCount: countSteps(member),
			keyCheckedAt: member.keyCheckedAt ?? null,
		};
	});
	const { title = '', timeZone = 'UTC' } = election?.draft ?? {};
	return {
		electionId,
		title,
		state,
		timeZone,
		closesAt: election ? buildOverview(election).closesAt : null,
		attempt,
		threshold,
		stage,
		members,
	};
}

function findOrganiserBoard(
	context: StandInContext,
	token: string | null,
	electionId: string,
): StoredBoard | undefined {
	requireActor(context, token, 'organiser');
	requireElection(context, token, electionId);
	return getBoards(context).get(electionId);
}

interface Membership {
	accountId: string;
	board: StoredBoard;
	member: StoredMember;
}

function requireMembership(
	context: StandInContext,
	token: string | null,
	electionId: string,
): Membership {
	const { account } = requireActor(context, token, 'organiser', 'board');
	const board = getBoards(context).get(electionId);
	const member = board?.members.find(({ email }) => email === account.email);
	if (!board || !member) {
		throw new StandInError(404, 'not_found');
	}
	return { accountId: account.id, board, member };
}

function requireStep({ board, member }: Membership, attempt: number, stepIndex: number): void {
	if (attempt !== board.attempt) {
		throw new StandInError(409, 'board_attempt_outdated');
	}
	if (countSteps(member) > stepIndex) {
		throw new StandInError(409, 'board_step_repeated');
	}
	if (getStage(board) !== SETUP_STAGES[stepIndex]) {
		throw new StandInError(409, 'board_step_not_open');
	}
}

function listPackages({ members }: StoredBoard): BoardPackage[] {
	const packages = members.flatMap(({ boardPackage }) => boardPackage ?? []);
	return packages.length === members.length ? packages : [];
}

async function acceptProof(
	{ accountId, board, member }: Membership,
	proofContext: string,
	{ proof }: PossessionSubmission,
): Promise<void> {
	const transcript = { ...board, members: listPackages(board) };
	if (!(await verifyPossessionProof(transcript, accountId, proofContext, proof))) {
		throw new StandInError(422, 'invalid_possession_proof');
	}
	Object.assign(member, { keyCheckedAt: new Date().toISOString(), checkNonce: randomUUID() });
}

export const boardRoutes: StandInRoutes = {
	getBoard({ electionId }, context, token) {
		const board = findOrganiserBoard(context, token, electionId);
		return board ? buildProgress(context, board) : null;
	},
	configureBoard(
		{ electionId, boardSettings: { threshold, emails, allowRestart } },
		context,
		token,
	) {
		const previous = findOrganiserBoard(context, token, electionId);
		if (threshold > emails.length) {
			const fields = { threshold: { code: 'too_large', params: { limit: emails.length } } };
			throw new StandInError(422, 'invalid_input', { fields });
		}
		if (previous?.members.some(countSteps) && !allowRestart) {
			throw new StandInError(409, 'board_restart_required');
		}
		const attempt = (previous?.attempt ?? 0) + 1;
		const members = emails.map(createMember);
		const board: StoredBoard = {
			electionId,
			attempt,
			threshold,
			members,
			state: 'draft',
			publication: null,
		};
		getBoards(context).set(electionId, board);
		return buildProgress(context, board);
	},
	removeBoard({ electionId }, context, token) {
		findOrganiserBoard(context, token, electionId);
		getBoards(context).delete(electionId);
	},
	restartBoard({ electionId }, context, token) {
		const board = findOrganiserBoard(context, token, electionId);
		if (!board) {
			throw new StandInError(404, 'not_found');
		}
		board.attempt += 1;
		board.members = board.members.map(({ email }) => createMember(email));
	},
	remindBoardMember: ({ electionId }, context, token) =>
		void findOrganiserBoard(context, token, electionId),

	listBoardMemberships(_arguments, context, token) {
		const { account } = requireActor(context, token, 'organiser', 'board');
		const items = [...getBoards(context).values()]
			.filter(({ members }) => members.some(({ email }) => email === account.email))
			.map((board) => buildProgress(context, board));
		return { items, nextCursor: null };
	},
	getBoardMembership({ electionId }, context, token) {
		const { accountId, board, member } = requireMembership(context, token, electionId);
		return {
			board: buildProgress(context, board),
			packages: listPackages(board),
			subShares: board.members
				.flatMap(({ subShares }) => subShares ?? [])
				.filter(({ recipientAccountId }) => recipientAccountId === accountId),
			checkNonce: member.checkNonce,
			publication: board.publication,
		};
	},
	submitBoardPackage({ electionId, packageSubmission: { attempt, ...fields } }, context, token) {
		const membership = requireMembership(context, token, electionId);
		requireStep(membership, attempt, 0);
		if (fields.commitments.length !== membership.board.threshold) {
			throw new StandInError(422, 'wrong_commitment_count');
		}
		membership.member.boardPackage = { ...fields, accountId: membership.accountId };
	},
	submitSubShares({ electionId, subShareSubmission: { attempt, subShares } }, context, token) {
		const membership = requireMembership(context, token, electionId);
		requireStep(membership, attempt, 1);
		const senderAccountId = membership.accountId;
		membership.member.subShares = subShares.map((subShare) => ({ ...subShare, senderAccountId }));
	},
	confirmBoardKey({ electionId, possessionSubmission }, context, token) {
		const membership = requireMembership(context, token, electionId);
		requireStep(membership, possessionSubmission.attempt, 2);
		return acceptProof(membership, 'confirm', possessionSubmission);
	},
	checkBoardKey({ electionId, possessionSubmission }, context, token) {
		const membership = requireMembership(context, token, electionId);
		return acceptProof(membership, `check:${membership.member.checkNonce}`, possessionSubmission);
	},
	relayShare({ electionId, relayedShare }, context, token) {
		requireMembership(context, token, electionId).member.relayedBlob = relayedShare.blob;
	},
	getRelayedShare({ electionId }, context, token) {
		const blob = requireMembership(context, token, electionId).member.relayedBlob;
		if (blob === undefined) {
			throw new StandInError(404, 'transfer_not_found');
		}
		return { blob };
	},
	deleteRelayedShare({ electionId }, context, token) {
		delete requireMembership(context, token, electionId).member.relayedBlob;
	},
	submitBoardDecryption({ electionId, decryptionSubmission }, context, token) {
		const { board, member } = requireMembership(context, token, electionId);
		if (board.state !== 'closed') {
			throw new StandInError(409, 'record_not_published');
		}
		member.factors = decryptionSubmission.factors;
		if (board.members.filter(({ factors }) => factors).length === board.threshold) {
			board.state = 'tallied';
		}
	},
};
