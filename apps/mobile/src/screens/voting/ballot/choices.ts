import { matchWriteIn, type OfficeSelection } from '@tallyseal/protocol';

import type { Contest } from './ballot-form';

/** What the voter tapped and typed in one contest. */
export interface Choice {
	optionIds: string[];
	writeInName: string;
}

/** By office id. */
export type Choices = Partial<Record<string, Choice>>;

export type ChoiceProblem = 'tooMany' | 'withdrawn' | 'invalidName';

/** What a `Choice` means on the ballot. */
export interface ResolvedChoice {
	/** The tapped options and the candidate that the typed name selects, each once. */
	optionIds: string[];
	/** The candidate that the typed name selects. */
	matchedOptionId: string | null;
	/** A typed name that is not on the ballot. */
	writeIn: { name: string; kind: 'new' | 'pending' | 'rejected' } | null;
	voteCount: number;
	problem: ChoiceProblem | null;
}

export const BLANK_CHOICE: Choice = { optionIds: [], writeInName: '' };

export function isBlank({ optionIds, writeInName }: Choice): boolean {
	return optionIds.length === 0 && writeInName.trim() === '';
}

export function resolveChoice(
	{ office, candidates, writeIns }: Contest,
	choice: Choice,
): ResolvedChoice {
	const name = choice.writeInName.trim();
	const match = matchWriteIn(office, writeIns, name);
	const candidate =
		match.kind === 'candidate' ? candidates.find(({ id }) => id === match.optionId) : undefined;
	const matchedOptionId = candidate && !candidate.isWithdrawn ? candidate.id : null;
	const optionIds = [
		...new Set(matchedOptionId ? [...choice.optionIds, matchedOptionId] : choice.optionIds),
	];
	const writeIn =
		match.kind === 'new' || match.kind === 'pending' || match.kind === 'rejected'
			? { name, kind: match.kind }
			: null;
	const voteCount = optionIds.length + (writeIn ? 1 : 0);

	let problem: ChoiceProblem | null = null;
	if (match.kind === 'invalid') {
		problem = 'invalidName';
	} else if (candidate?.isWithdrawn) {
		problem = 'withdrawn';
	} else if (voteCount > office.seats) {
		problem = 'tooMany';
	}
	return { optionIds, matchedOptionId, writeIn, voteCount, problem };
}

/** Returns `choice` itself when every seat is taken and the office has more than one. */
export function toggleOption(contest: Contest, choice: Choice, optionId: string): Choice {
	const { optionIds, matchedOptionId, voteCount } = resolveChoice(contest, choice);
	if (optionIds.includes(optionId)) {
		return {
			optionIds: choice.optionIds.filter((id) => id !== optionId),
			writeInName: matchedOptionId === optionId ? '' : choice.writeInName,
		};
	}
	if (contest.office.seats === 1) {
		return { optionIds: [optionId], writeInName: '' };
	}
	return voteCount < contest.office.seats
		? { ...choice, optionIds: [...choice.optionIds, optionId] }
		: choice;
}

/** In a one-seat office, a typed name replaces the tapped candidate. */
export function changeWriteInName(contest: Contest, choice: Choice, writeInName: string): Choice {
	const replacesSelection = contest.office.seats === 1 && writeInName.trim() !== '';
	return { optionIds: replacesSelection ? [] : choice.optionIds, writeInName };
}

export function buildSelections(contests: Contest[], choices: Choices): OfficeSelection[] {
	return contests.map((contest) => {
		const { optionIds, writeIn } = resolveChoice(
			contest,
			choices[contest.office.id] ?? BLANK_CHOICE,
		);
		return {
			officeId: contest.office.id,
			optionIds: [...optionIds].sort(),
			writeInName: writeIn?.name,
		};
	});
}
