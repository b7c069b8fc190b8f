import type { PollView } from '@tallyseal/api';
import { randomBytes } from 'node:crypto';
import { defineState, type StandInContext, StandInError, type StandInRoutes } from '../route';
import { requireActor } from './accounts';

interface StoredPoll {
	view: PollView;
	deviceTokens: Set<string>;
}

const getPolls = defineState(() => new Map<string, StoredPoll>());

function requirePoll(context: StandInContext, slug: string): StoredPoll {
	const poll = getPolls(context).get(slug);
	if (poll === undefined) {
		throw new StandInError(404, 'not_found');
	}
	return poll;
}

export const pollsRoutes: StandInRoutes = {
	listPolls(_arguments, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		return {
			items: [...getPolls(context).values()].map(({ view }) => view).reverse(),
			nextCursor: null,
		};
	},
	createPoll({ pollInput: { question, options, closesAt } }, context, sessionToken) {
		const { organisation } = requireActor(context, sessionToken, 'organiser');
		const repeatedIndex = options.findIndex((label, index) => options.indexOf(label) < index);
		if (repeatedIndex !== -1) {
			const fields = { [`options.${repeatedIndex}`]: { code: 'poll_option_repeated', params: {} } };
			throw new StandInError(422, 'invalid_input', { fields });
		}
		const slug = randomBytes(6).toString('hex');
		const view = {
			slug,
			url: `${context.serverUrl}/p/${slug}`,
			organisationName: organisation.name,
			question,
			options: options.map((label) => ({ label, voteCount: 0 })),
			voteCount: 0,
			closesAt,
			isOpen: true,
		};
		getPolls(context).set(slug, { view, deviceTokens: new Set() });
		return view;
	},
	getPoll: ({ slug }, context) => requirePoll(context, slug).view,
	closePoll({ slug }, context, sessionToken) {
		requireActor(context, sessionToken, 'organiser');
		return Object.assign(requirePoll(context, slug).view, { isOpen: false });
	},
	answerPoll({ slug, pollVoteInput: { optionIndex, deviceToken } }, context) {
		const { view, deviceTokens } = requirePoll(context, slug);
		if (!view.isOpen) {
			throw new StandInError(409, 'poll_closed');
		}
		if (deviceTokens.has(deviceToken)) {
			throw new StandInError(409, 'poll_already_answered');
		}
		view.voteCount = deviceTokens.add(deviceToken).size;
		view.options = view.options.map((option, index) =>
			index === optionIndex ? { ...option, voteCount: option.voteCount + 1 } : option,
		);
		return view;
	},
};
