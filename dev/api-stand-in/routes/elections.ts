import type {
	ElectionOverview,
	ElectionState,
	PublicationSummary,
	SavedDraft,
} from '@tallyseal/api';
import { TZDate } from '@date-fns/tz';
import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';

export interface StoredElection extends Omit<SavedDraft, 'state'> {
	organisationId: string;
	publishedAt: string | null;
	configSeal: string | null;
}

export const getElectionsState = defineState(() => ({
	elections: new Map<string, StoredElection>(),
}));

const NO_BADGES = { pendingRegistrationCount: 0, pendingWriteInCount: 0, undeliveredCount: 0 };

function resolveTime(localTime: string | null, timeZone: string): string | null {
	if (localTime === null) {
		return null;
	}
	const [year = 0, month = 1, day = 1, hour = 0, minute = 0, second = 0] = localTime
		.split(/\D/)
		.map(Number);
	return new Date(
		new TZDate(year, month - 1, day, hour, minute, second, timeZone).getTime(),
	).toISOString();
}

export function buildOverview({ draft, ...election }: StoredElection): ElectionOverview {
	const now = new Date().toISOString();
	const opensAt = resolveTime(draft.localOpensAt, draft.timeZone);
	const closesAt = resolveTime(draft.localClosesAt, draft.timeZone);
	const states: ElectionState[] = ['published', 'open', 'closed'];
	const passedTimeCount = [opensAt, closesAt].filter((time) => time !== null && time <= now).length;
	const motionCount = draft.offices.filter(({ motion }) => motion).length;
	return {
		...election,
		...draft,
		...NO_BADGES,
		state: election.publishedAt === null ? 'draft' : states[passedTimeCount]!,
		opensAt,
		closesAt,
		serverTime: now,
		createdAt: election.editedAt,
		talliedAt: null,
		certifiedAt: null,
		cancelledAt: null,
		officeCount: draft.offices.length - motionCount,
		motionCount,
		voterCount: 0,
		ballotCount: 0,
		requiredBallotCount: null,
		boardThreshold: null,
		boardSize: null,
	};
}

function toSavedDraft(election: StoredElection): SavedDraft {
	return { ...election, state: buildOverview(election).state };
}

function listReadableElections(context: StandInContext, token: string | null): StoredElection[] {
	const { organisation, role } = requireActor(context, token, 'organiser', 'observer');
	return [...getElectionsState(context).elections.values()].filter(
		({ organisationId, publishedAt }) =>
			organisationId === organisation.id && (role === 'organiser' || publishedAt !== null),
	);
}

export function requireElection(
	context: StandInContext,
	token: string | null,
	electionId: string,
): StoredElection {
	const election = listReadableElections(context, token).find(({ id }) => id === electionId);
	if (!election) {
		throw new StandInError(404, 'not_found');
	}
	return election;
}

function requireDraft(
	context: StandInContext,
	token: string | null,
	electionId: string,
	revision?: number,
): StoredElection {
	requireActor(context, token, 'organiser');
	const election = requireElection(context, token, electionId);
	if (election.publishedAt !== null) {
		throw new StandInError(409, 'election_frozen');
	}
	if (revision !== undefined && revision !== election.revision) {
		throw new StandInError(409, 'draft_conflict', { revision: election.revision });
	}
	return election;
}

/** Applies one of the server's rules: an office needs as many candidates as seats. */
function buildPublicationSummary(election: StoredElection): PublicationSummary {
	const overview = buildOverview(election);
	const problems = election.draft.offices
		.filter(({ motion, seats, candidates }) => !motion && candidates.length < seats)
		.map(
			({ id, seats }) =>
				({
					subjectId: id,
					field: 'candidates',
					code: 'office_needs_candidates',
					params: { count: seats },
				}) as const,
		);
	return { ...overview, problems, checkedAt: overview.serverTime };
}

export const electionsRoutes: StandInRoutes = {
	listElections: (_arguments, context, token) => ({
		items: listReadableElections(context, token).map(buildOverview),
		nextCursor: null,
	}),
	getConsoleBadges: () => NO_BADGES,
	getElectionOverview: ({ electionId }, context, token) =>
		buildOverview(requireElection(context, token, electionId)),
	getDraft: ({ electionId }, context, token) =>
		toSavedDraft(requireElection(context, token, electionId)),
	saveDraft({ electionId, draftUpdate: { baseRevision, draft } }, context, token) {
		const { organisation } = requireActor(context, token, 'organiser');
		const { elections } = getElectionsState(context);
		if (baseRevision > 0 || elections.has(electionId)) {
			const stored = requireElection(context, token, electionId);
			if (isDeepStrictEqual(stored.draft, draft)) {
				return toSavedDraft(stored);
			}
			requireDraft(context, token, electionId, baseRevision);
		}
		const election: StoredElection = {
			id: electionId,
			organisationId: organisation.id,
			revision: baseRevision + 1,
			editedAt: new Date().toISOString(),
			publishedAt: null,
			configSeal: null,
			draft,
		};
		elections.set(electionId, election);
		return toSavedDraft(election);
	},
	deleteDraft({ electionId }, context, token) {
		getElectionsState(context).elections.delete(requireDraft(context, token, electionId).id);
	},
	uploadPhoto: () => ({ photoHash: randomBytes(32).toString('hex') }),
	getPublicationSummary: ({ electionId }, context, token) =>
		buildPublicationSummary(requireDraft(context, token, electionId)),
	publishElection({ electionId, publicationRequest }, context, token) {
		const election = requireDraft(context, token, electionId, publicationRequest.revision);
		const [problem] = buildPublicationSummary(election).problems;
		if (problem) {
			throw new StandInError(422, problem.code, problem.params);
		}
		election.publishedAt = new Date().toISOString();
		election.configSeal = randomBytes(32).toString('hex');
		return { id: electionId, configSeal: election.configSeal };
	},
};
