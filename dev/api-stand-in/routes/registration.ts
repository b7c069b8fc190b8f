import type {
	DraftField,
	ElectionOverview,
	RegistrantItem,
	RegistrantStatus,
} from '@tallyseal/api';
import { randomUUID } from 'node:crypto';
import type { EndpointArguments } from '../../scenarios/api-client';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { getAccountsState } from './accounts';
import { sendNotice } from './deliveries';
import {
	buildOverview,
	getElectionsState,
	requireElection,
	type StoredElection,
} from './elections';

export const getRegistrationState = defineState(() => ({
	/** In order of arrival. */
	registrants: [] as (RegistrantItem & { electionId: string })[],
	/** The tokens of unused lost-code links. */
	newCodeLinks: new Map<string, { electionTitle: string; email: string }>(),
}));

function listRoll(context: StandInContext, electionId: string): RegistrantItem[] {
	return getRegistrationState(context).registrants.filter((item) => item.electionId === electionId);
}

function requirePublished(context: StandInContext, electionId: string): StoredElection {
	const election = getElectionsState(context).elections.get(electionId);
	if (!election?.publishedAt) {
		throw new StandInError(404, 'not_found');
	}
	return election;
}

function requireRegistrant(
	context: StandInContext,
	token: string | null,
	{ electionId, registrantId }: { electionId: string; registrantId: string },
): [RegistrantItem, ElectionOverview] {
	const election = requireElection(context, token, electionId);
	const registrant = listRoll(context, electionId).find(({ id }) => id === registrantId);
	if (!registrant) {
		throw new StandInError(404, 'not_found');
	}
	return [registrant, buildOverview(election)];
}

function checkAnswers(fields: DraftField[], answers: Record<string, string>): void {
	const errors = fields.flatMap(({ id, required, pattern }) => {
		const answer = answers[id] ?? '';
		const isValid = answer ? new RegExp(`^(?:${pattern ?? '.*'})$`).test(answer) : !required;
		const code = answer ? 'pattern_mismatch' : 'required';
		return isValid ? [] : [[`answers.${id}`, { code, params: {} }]];
	});
	if (errors.length > 0) {
		throw new StandInError(422, 'invalid_input', { fields: Object.fromEntries(errors) });
	}
}

function reviewRegistrant(
	context: StandInContext,
	electionId: string,
	registrant: RegistrantItem,
	status: 'approved' | 'rejected',
): void {
	if (registrant.status === 'approved' || registrant.status === status) {
		throw new StandInError(409, 'already_reviewed');
	}
	registrant.status = status;
	const kind = status === 'approved' ? 'credential' : 'rejection';
	sendNotice(context, {
		electionId,
		kind,
		recipient: registrant.email,
		recipientName: registrant.name,
	});
}

/** Returns the number of registrants reviewed. The stand-in detects no duplicates. */
function reviewPending(
	{ electionId, bulkReviewRequest }: EndpointArguments<'approveAllRegistrants'>,
	context: StandInContext,
	token: string | null,
	status: 'approved' | 'rejected',
): number {
	requireElection(context, token, electionId);
	const shown = listRoll(context, electionId).slice(0, bulkReviewRequest.registrantCount);
	const pending = shown.filter((registrant) => registrant.status === 'pending');
	pending.forEach((registrant) => reviewRegistrant(context, electionId, registrant, status));
	return pending.length;
}

export const registrationRoutes: StandInRoutes = {
	getRegistrationForm({ electionId }, context) {
		const election = requirePublished(context, electionId);
		const overview = buildOverview(election);
		const organiser = getAccountsState(context).accounts.find(
			({ details }) => details.organisation?.id === election.organisationId,
		);
		return {
			...overview,
			organisationName: organiser?.details.organisation?.name ?? '',
			opensAt: overview.opensAt!,
			closesAt: overview.closesAt!,
			fields: election.draft.registrationFields,
		};
	},
	registerVoter({ electionId, registrationRequest: { name, answers, ...request } }, context) {
		const { draft } = requirePublished(context, electionId);
		const email = request.email.trim().toLowerCase();
		if (!draft.allowSelfRegistration) {
			throw new StandInError(409, 'self_registration_off');
		}
		checkAnswers(draft.registrationFields, answers);
		if (listRoll(context, electionId).some((registrant) => registrant.email === email)) {
			throw new StandInError(409, 'already_registered');
		}
		getRegistrationState(context).registrants.push({
			id: randomUUID(),
			electionId,
			name,
			email,
			status: 'pending',
			answers: draft.registrationFields.flatMap(({ id, label }) =>
				answers[id] ? [{ label, value: answers[id] }] : [],
			),
			hints: [],
		});
	},
	getRollSummary({ electionId }, context, token) {
		const roll = listRoll(context, electionId);
		const countStatus = (status: RegistrantStatus): number =>
			roll.filter((registrant) => registrant.status === status).length;
		return {
			...buildOverview(requireElection(context, token, electionId)),
			registrationUrl: `${context.serverUrl}/r/${electionId}`,
			registrantCount: roll.length,
			pendingCount: countStatus('pending'),
			approvedCount: countStatus('approved'),
			rejectedCount: countStatus('rejected'),
			removedCount: countStatus('removed'),
		};
	},
	updateSelfRegistration({ electionId, selfRegistrationUpdate: { isAllowed } }, context, token) {
		requireElection(context, token, electionId).draft.allowSelfRegistration = isAllowed;
	},
	listRegistrants({ electionId, status = 'pending', search = '' }, context, token) {
		requireElection(context, token, electionId);
		const items = listRoll(context, electionId).filter(
			(item) => item.status === status && `${item.name} ${item.email}`.includes(search),
		);
		return { items, nextCursor: null };
	},
	approveAllRegistrants: (...call) => ({
		count: reviewPending(...call, 'approved'),
		duplicateCount: 0,
	}),
	rejectAllRegistrants: (...call) => ({ count: reviewPending(...call, 'rejected') }),
	approveRegistrant(ids, context, token) {
		reviewRegistrant(
			context,
			ids.electionId,
			requireRegistrant(context, token, ids)[0],
			'approved',
		);
	},
	rejectRegistrant(ids, context, token) {
		reviewRegistrant(
			context,
			ids.electionId,
			requireRegistrant(context, token, ids)[0],
			'rejected',
		);
	},
	removeVoter(ids, context, token) {
		const [registrant, { state }] = requireRegistrant(context, token, ids);
		if (state === 'open') {
			throw new StandInError(409, 'roll_final');
		}
		registrant.status = 'removed';
	},
	requestLostCode({ lostCodeRequest: { email } }, context) {
		const { registrants, newCodeLinks } = getRegistrationState(context);
		const voters = registrants.filter((item) => item.email === email && item.status === 'approved');
		for (const { electionId, name } of voters) {
			const token = randomUUID();
			newCodeLinks.set(token, {
				electionTitle: requirePublished(context, electionId).draft.title,
				email,
			});
			const notice = {
				electionId,
				kind: 'lost_code',
				recipient: email,
				recipientName: name,
			} as const;
			sendNotice(context, notice, `${context.serverUrl}/l/new-code#${token}`);
		}
	},
	confirmNewCode({ newCodeConfirmation: { token } }, context) {
		const { newCodeLinks } = getRegistrationState(context);
		const result = newCodeLinks.get(token);
		if (!result) {
			throw new StandInError(400, 'new_code_link_invalid');
		}
		newCodeLinks.delete(token);
		return result;
	},
};
