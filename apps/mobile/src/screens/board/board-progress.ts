import type { BoardMemberProgress, BoardProgress, BoardStage } from '@tallyseal/api';

export const SETUP_STAGES = ['packages', 'sub_shares', 'confirmations'] as const;

export type SetupStage = (typeof SETUP_STAGES)[number];

export function isSetupStage(stage: BoardStage): stage is SetupStage {
	return (SETUP_STAGES as readonly string[]).includes(stage);
}

export function findMember(
	{ members }: BoardProgress,
	accountId: string | null | undefined,
): BoardMemberProgress | undefined {
	return members.find((member) => accountId && member.accountId === accountId);
}

export function countSubmittedShares({ members }: BoardProgress): number {
	return members.filter(({ status }) => status === 'submitted').length;
}

/** Counts the members who have yet to do the current setup step. */
export function countAwaitedMembers({ members }: BoardProgress): number {
	return members.filter(({ status }) => status !== 'waiting').length;
}

export type MemberTask = BoardStage | 'waiting' | 'submitted';

/** What the member has to do or wait for. A setup or decryption stage means that it is their turn. */
export function getMemberTask(board: BoardProgress, accountId: string | undefined): MemberTask {
	const status = findMember(board, accountId)?.status;
	if (status === 'waiting' || (status === 'submitted' && board.stage === 'decryption')) {
		return status;
	}
	return board.stage;
}

export function isTaskDue(board: BoardProgress, accountId: string | undefined): boolean {
	return findMember(board, accountId)?.status === 'due';
}
